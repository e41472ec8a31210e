import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing, typography } from '@/theme/tokens';
import { createThemedStyles, useIsPrinted } from '@/theme/use-theme';

import { ChartText } from '@/components/ui/chart-text';
import { useChartFontScale } from '@/hooks/use-chart-font-scale';
import { estimateMaxTextWidth } from '@/utils/text-width';
import { truncateText } from '@core/common/truncate-text';
import type { ChangeDescription } from '@core/wording/widget-presenter';
import { ChangeIndicator } from '../details/change-indicator';
import { BarTrack } from './bar-track';
import type { BarSegment } from './chart-series';
import { DrillTarget } from './drill-target';
import { usePageBreakRef } from './page-breaks';
import { getSpokenLabel } from './spoken-label';
import { useChartWindowWidth } from './use-unscaled-width';

export interface RankedBar {
  key: string;
  label: string;
  /** A quiet line under the label. */
  caption?: string;
  valueText: string;
  /** Quiet text after the value, such as a share. */
  detailText?: string;
  change?: ChangeDescription | null;
  /** A plain bar has one segment, from zero to its value. */
  segments: BarSegment[];
  /** Drawn as a tick across the bar. */
  target?: number;
  /** A quiet line under the bar, such as "94% of budget". */
  targetText?: string;
  /** Drawn under a rule and left out of the scale, so that a large remainder cannot flatten the rest. */
  isRemainder?: boolean;
  /** Mutes the label, which sets the blanks apart from a value that reads the same. */
  isBlank?: boolean;
}

interface RankedBarsProps<Bar extends RankedBar> {
  bars: readonly Bar[];
  /** Draws a bar's segments in lanes instead of end to end. */
  isGrouped?: boolean;
  /** Makes the rows radio buttons, of which the bar with this key is checked. */
  selectedKey?: string;
  onPress: (bar: Bar) => void;
  onLongPress?: (bar: Bar) => void;
  onDrillIntent?: (bar: Bar) => void;
  /** Content laid over a bar's row, such as its tooltip. */
  renderOverlay?: (bar: Bar) => ReactNode;
}

/** When text would take more of the window's width than this, each bar moves under its text. */
const MAX_TEXT_WIDTH_FRACTION = 0.48;
const MAX_TEXT_WIDTH = 320;
/** When the numbers would take more of the window's width than this, they move under the label. */
const MAX_NUMBERS_WIDTH_FRACTION = 0.5;
const ARROW_WIDTH = 16;
/** About two lines. */
const MAX_LABEL_LENGTH = 64;

function getDomain(bars: readonly RankedBar[]): [number, number] {
  const getEnds = (scaledBars: readonly RankedBar[]) =>
    scaledBars.flatMap((bar) => [...bar.segments.map(({ to }) => to), bar.target ?? 0]);
  const namedEnds = getEnds(bars.filter((bar) => !bar.isRemainder));
  // A remainder sets the scale only on a side of zero that no other bar uses.
  const min = Math.min(0, ...namedEnds) || Math.min(0, ...getEnds(bars));
  const max = Math.max(0, ...namedEnds) || Math.max(0, ...getEnds(bars));
  return min === max ? [0, 1] : [min, max];
}

/** The row's text in reading order, which is what voice control matches. */
function describeBar({ label, caption, valueText, detailText, change, targetText }: RankedBar): string {
  const details = [caption, valueText, detailText, change?.signedText, targetText].filter(Boolean);
  return getSpokenLabel(`${truncateText(label, MAX_LABEL_LENGTH)}: ${details.join(', ')}`, label);
}

/** Horizontal bars from a common zero, one pressable row each. Rows have their own side padding. */
export function RankedBars<Bar extends RankedBar>({
  bars,
  isGrouped = false,
  selectedKey,
  onPress,
  onLongPress,
  onDrillIntent,
  renderOverlay,
}: RankedBarsProps<Bar>) {
  const styles = useStyles();
  const pageBreakRef = usePageBreakRef();
  const isPrinted = useIsPrinted();
  const windowWidth = useChartWindowWidth();
  const inlineThickness = isPrinted ? 14 : 20;
  const fontSize = typography.small.fontSize * useChartFontScale();
  const measureColumn = (getText: (bar: Bar) => string | undefined) =>
    estimateMaxTextWidth(
      bars.map((bar) => getText(bar) ?? ''),
      fontSize,
    );
  const labelWidth = Math.max(
    measureColumn((bar) => bar.label),
    measureColumn((bar) => bar.caption),
  );
  const valueWidth = measureColumn((bar) => bar.valueText);
  const detailWidth = measureColumn((bar) => bar.detailText);
  const changeWidth = measureColumn((bar) => bar.change?.text);
  const isInline =
    changeWidth === 0 &&
    !bars.some((bar) => bar.targetText) &&
    labelWidth + valueWidth + detailWidth <= Math.min(windowWidth * MAX_TEXT_WIDTH_FRACTION, MAX_TEXT_WIDTH);
  const hasLabelLine = valueWidth + detailWidth + changeWidth > windowWidth * MAX_NUMBERS_WIDTH_FRACTION;
  const getColumnStyle = (minWidth: number) => !hasLabelLine && { minWidth };
  const domain = getDomain(bars);

  return bars.map((bar) => {
    const track = (
      <BarTrack
        segments={bar.segments}
        target={bar.target}
        domain={domain}
        thickness={isInline ? inlineThickness : 10}
        isGrouped={isGrouped}
      />
    );
    return (
      <View key={bar.key} ref={pageBreakRef} style={bar.isRemainder && styles.remainder}>
        <DrillTarget
          aria-label={describeBar(bar)}
          {...(selectedKey !== undefined && { role: 'radio', 'aria-checked': bar.key === selectedKey })}
          feedback="highlight"
          onPress={() => onPress(bar)}
          onLongPress={onLongPress && (() => onLongPress(bar))}
          onDrillIntent={() => onDrillIntent?.(bar)}
          style={[
            styles.row,
            isPrinted && isInline && styles.printedRow,
            bar.key === selectedKey && styles.selectedRow,
          ]}
        >
          <View style={[styles.line, hasLabelLine && styles.wrappedLine]}>
            <View style={[isInline ? { width: labelWidth } : styles.fill, hasLabelLine && styles.labelLine]}>
              <ChartText variant="small" tone={bar.isRemainder || bar.isBlank ? 'muted' : 'default'}>
                {truncateText(bar.label, MAX_LABEL_LENGTH)}
              </ChartText>
              {bar.caption ? (
                <ChartText variant="caption" tone="muted">
                  {bar.caption}
                </ChartText>
              ) : null}
            </View>

            {isInline && <View style={styles.fill}>{track}</View>}
            <ChartText
              variant="small"
              weight="semibold"
              align="right"
              isTabular
              style={getColumnStyle(valueWidth)}
            >
              {bar.valueText}
            </ChartText>
            {detailWidth > 0 && (
              <ChartText
                variant="caption"
                tone="muted"
                align="right"
                isTabular
                style={getColumnStyle(detailWidth)}
              >
                {bar.detailText}
              </ChartText>
            )}
            {changeWidth > 0 && (
              <View style={[styles.change, getColumnStyle(changeWidth + ARROW_WIDTH)]}>
                {bar.change && <ChangeIndicator change={bar.change} />}
              </View>
            )}
          </View>
          {!isInline && track}
          {bar.targetText ? (
            <ChartText variant="micro" weight="regular" tone="muted">
              {bar.targetText}
            </ChartText>
          ) : null}
        </DrillTarget>
        {renderOverlay?.(bar)}
      </View>
    );
  });
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: 6, userSelect: 'none' },
  printedRow: { minHeight: 0, paddingVertical: 1 },
  selectedRow: {
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `inset 0 0 0 1px ${colors.borderStrong}`,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappedLine: { flexWrap: 'wrap', rowGap: 0 },
  labelLine: { minWidth: '100%' },
  fill: { flex: 1 },
  change: { alignItems: 'flex-end', marginLeft: 'auto' },
  remainder: { marginTop: spacing.xs, paddingTop: spacing.xxs, borderTopWidth: 1, borderColor: colors.rule },
}));
