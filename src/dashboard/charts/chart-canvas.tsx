import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useChartFontScale } from '@/hooks/use-chart-font-scale';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { MIN_TOUCH_SIZE, spacing, typography } from '@/theme/tokens';

import { PinchLayers, TimeZoomContext } from './pinch-layers';
import type { CanvasSize } from './plot-layout';

interface ChartCanvasProps<Layout> {
  /** At the default text size. The canvas grows beyond this when its parent has room. */
  minHeight: number;
  createLayout: (size: CanvasSize) => Layout;
  renderAxes: (layout: Layout) => ReactNode;
  renderMarks: (layout: Layout) => ReactNode;
  renderCursor: (layout: Layout) => ReactNode;
  /** The group at `x`. With it, a chart of periods can be pinched in full screen. */
  findGroupIndex?: (layout: Layout, x: number) => number;
  /** The legend and captions. The selected mark's actions cover them. */
  children: ReactNode;
}

/** Axes, marks and a cursor. The selection is the cursor's state, so scrubbing never redraws the marks. */
export function ChartCanvas<Layout extends object>({
  minHeight,
  createLayout,
  renderAxes,
  renderMarks,
  renderCursor,
  findGroupIndex,
  children,
}: ChartCanvasProps<Layout>) {
  const { width, height, layoutProps } = useLayoutSize();
  const fontScale = useChartFontScale();
  const zoomTime = use(TimeZoomContext);
  const layout =
    width > 0 ? createLayout({ width, height, fontSize: typography.micro.fontSize * fontScale }) : null;
  const isZoomable = zoomTime !== null && findGroupIndex !== undefined;

  const renderDrawing = (axes: ReactNode, marks: ReactNode) => (
    <View aria-hidden style={styles.drawing}>
      <Svg width={width} height={height}>
        {axes}
        {marks}
      </Svg>
    </View>
  );

  return (
    <View style={styles.canvas}>
      <View testID="plot" {...layoutProps} style={[styles.grow, { minHeight: minHeight * fontScale }]}>
        {layout && !isZoomable && renderDrawing(renderAxes(layout), renderMarks(layout))}
      </View>
      <View style={styles.legend}>{children}</View>
      {layout && !isZoomable && renderCursor(layout)}
      {layout && isZoomable && (
        <PinchLayers
          axes={renderDrawing(renderAxes(layout), null)}
          marks={renderDrawing(null, renderMarks(layout))}
          onPinch={(scale, x) => zoomTime(scale, findGroupIndex(layout, x))}
        >
          {renderCursor(layout)}
        </PinchLayers>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flexGrow: 1, marginTop: spacing.xs },
  grow: { flexGrow: 1 },
  drawing: { position: 'absolute', pointerEvents: 'none' },
  legend: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
