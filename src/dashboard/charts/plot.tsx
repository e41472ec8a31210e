import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { MIN_TOUCH_SIZE, spacing, typography } from '@/theme/tokens';

import { useChartFontScale } from '@/hooks/use-chart-font-scale';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { PlotAxes } from './plot-axes';
import { PlotCursor, type PlotInteraction } from './plot-cursor';
import { createPlotLayout, type PlotContent, type PlotLayout } from './plot-layout';
import { getGroupKey } from '@core/queries/group-key';

interface PlotProps {
  content: PlotContent;
  interaction: PlotInteraction;
  /** The plot grows beyond this when its parent has room. */
  minHeight: number;
  renderMarks: (layout: PlotLayout) => ReactNode;
  /** The legend and captions. The selected point's actions cover them. */
  children: ReactNode;
}

/** Axes, marks and a cursor. The selection is the cursor's state, so scrubbing never redraws the marks. */
export function Plot({ content, interaction, minHeight, renderMarks, children }: PlotProps) {
  const { width, height, layoutProps } = useLayoutSize();
  const fontScale = useChartFontScale();
  const fontSize = typography.micro.fontSize * fontScale;
  const layout = width > 0 ? createPlotLayout(content, { width, height, fontSize }) : null;

  return (
    <View style={styles.plot}>
      <View testID="plot" {...layoutProps} style={[styles.grow, { minHeight: minHeight * fontScale }]}>
        {layout && (
          <View aria-hidden style={styles.drawing}>
            <Svg width={width} height={height}>
              <PlotAxes layout={layout} />
              {renderMarks(layout)}
            </Svg>
          </View>
        )}
      </View>
      <View style={styles.legend}>{children}</View>
      {/* A selection outlives new values, but not new points. */}
      {layout && (
        <PlotCursor key={interaction.groups.map(getGroupKey).join()} frame={layout.frame} {...interaction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flexGrow: 1, marginTop: spacing.xs },
  grow: { flexGrow: 1 },
  drawing: { position: 'absolute', pointerEvents: 'none' },
  legend: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
