import type { ComponentProps } from 'react';

import { Text } from './text';

import { MAX_CHART_FONT_SCALE } from '@/hooks/use-chart-font-scale';

/** Text in a space whose size is computed with `useChartFontScale`. */
export function ChartText(props: ComponentProps<typeof Text>) {
  return <Text maxFontSizeMultiplier={MAX_CHART_FONT_SCALE} {...props} />;
}
