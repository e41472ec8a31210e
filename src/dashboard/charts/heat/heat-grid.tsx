import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartText } from '@/components/ui/chart-text';
import { spacing, typography } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { CanvasLabels } from '../canvas-labels';
import { ChartCanvas } from '../chart-canvas';
import { MarkCursor, type MarkInteraction } from '../mark-cursor';
import { useUnscaledWidth } from '../use-unscaled-width';
import { HeatCells } from './heat-cells';
import {
  getContentScale,
  getMinHeatHeight,
  type HeatCell,
  type HeatContent,
  type HeatLayout,
  layOutHeat,
} from './heat-layout';
import { getStepColors, type HeatScale, listSteps } from './heat-scale';

/** A tooltip must fit inside the canvas. */
const MIN_HEIGHT = 130;

type FormatValue = (value: number, peers: number[]) => string;

interface HeatGridProps<Cell extends HeatCell> extends MarkInteraction<Cell> {
  content: HeatContent<Cell>;
  formatValue: FormatValue;
  /** Notes, under the legend. */
  children: ReactNode;
}

function HeatLegend({ scale, formatValue }: { scale: HeatScale; formatValue: FormatValue }) {
  const theme = useTheme();
  if (scale.min === scale.max) return null;
  const peers = [scale.min, scale.max];
  return (
    <View aria-hidden style={styles.legend}>
      <ChartText variant="micro" weight="regular" tone="muted">
        {formatValue(scale.min, peers)}
      </ChartText>
      <View style={styles.ramp}>
        {listSteps(scale).map((step) => (
          <View key={step} style={[styles.step, { backgroundColor: getStepColors(step, theme).fill }]} />
        ))}
      </View>
      <ChartText variant="micro" weight="regular" tone="muted">
        {formatValue(scale.max, peers)}
      </ChartText>
    </View>
  );
}

/** Cells that are coloured by their value, with a legend and a cursor. */
export function HeatGrid<Cell extends HeatCell>({
  content,
  formatValue,
  children,
  ...interaction
}: HeatGridProps<Cell>) {
  const theme = useTheme();
  const unscaledWidth = useUnscaledWidth();

  function renderMarks({ cells, showsTexts, fontSize }: HeatLayout<Cell>) {
    const texts = (showsTexts ? cells : []).map(({ text, step, box }) => ({
      text,
      x: box.x + box.width / 2,
      y: box.y + box.height / 2 + fontSize / 3,
      anchor: 'middle' as const,
      color: getStepColors(step, theme).text,
    }));
    return (
      <>
        <HeatCells cells={cells} />
        <CanvasLabels labels={texts} fontSize={fontSize} />
      </>
    );
  }

  return (
    <ChartCanvas
      minHeight={Math.max(MIN_HEIGHT, getMinHeatHeight(content, unscaledWidth, typography.micro.fontSize))}
      createLayout={(size) => layOutHeat(content, size)}
      renderAxes={({ labels, fontSize }) => <CanvasLabels labels={labels} fontSize={fontSize} />}
      renderMarks={renderMarks}
      renderCursor={(layout) => <MarkCursor {...interaction} size={layout} marks={layout.cells} />}
    >
      <HeatLegend scale={getContentScale(content)} formatValue={formatValue} />
      {children}
    </ChartCanvas>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  ramp: { flexDirection: 'row', width: 112, height: 8, borderRadius: 2, overflow: 'hidden' },
  step: { flex: 1 },
});
