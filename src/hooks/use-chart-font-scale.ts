import { useWindowDimensions } from 'react-native';

/** Text inside a chart or table grows with the system setting up to this factor. */
export const MAX_CHART_FONT_SCALE = 1.4;

export function useChartFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_CHART_FONT_SCALE);
}
