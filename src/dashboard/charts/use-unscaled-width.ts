import { useWindowDimensions } from 'react-native';

import { useChartFontScale } from '@/hooks/use-chart-font-scale';
import { spacing } from '@/theme/tokens';

/** The page's and the tile's padding on both sides. */
const WINDOW_INSET = 2 * (spacing.lg + spacing.md);

/** The width of a chart in a tile that spans the window, divided by the text scale. It needs no layout pass. */
export function useUnscaledWidth(): number {
  return (useWindowDimensions().width - WINDOW_INSET) / useChartFontScale();
}
