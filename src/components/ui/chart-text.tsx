import type { ComponentProps } from 'react';

import { Text } from './text';

import { MAX_CHART_FONT_SCALE } from '@/hooks/use-chart-font-scale';

/** Text in a space whose size is computed with `useChartFontScale`. Every script has the same alignment. */
export function ChartText(props: ComponentProps<typeof Text>) {
  return <Text align="left" maxFontSizeMultiplier={MAX_CHART_FONT_SCALE} {...props} />;
}
