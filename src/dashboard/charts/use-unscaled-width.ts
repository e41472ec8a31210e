import { useWindowDimensions } from 'react-native';

import { useChartFontScale } from '@/hooks/use-chart-font-scale';
import { spacing } from '@/theme/tokens';
import { useIsPrinted } from '@/theme/use-theme';

/** The page's and the tile's padding on both sides. */
const WINDOW_INSET = 2 * (spacing.lg + spacing.md);
/** The window in which a tile is as wide as a printed page. */
const PRINTED_WINDOW_WIDTH = 770;

/** The width for which charts are laid out. On paper it does not depend on the device. */
export function useChartWindowWidth(): number {
  const { width } = useWindowDimensions();
  return useIsPrinted() ? PRINTED_WINDOW_WIDTH : width;
}

/** The width of a chart in a tile that spans the window, divided by the text scale. It needs no layout pass. */
export function useUnscaledWidth(): number {
  return (useChartWindowWidth() - WINDOW_INSET) / useChartFontScale();
}
