import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartText } from '@/components/ui/chart-text';
import { useChartFontScale } from '@/hooks/use-chart-font-scale';
import { spacing, typography } from '@/theme/tokens';
import { fitText, fitTwoLines } from '@/utils/fit-text';
import { estimateMaxTextWidth } from '@/utils/text-width';

import { useUnscaledWidth } from './use-unscaled-width';

const { fontSize: FONT_SIZE } = typography.small;
/** Of the chart's width. */
const MAX_LABEL_FRACTION = 0.35;
const MIN_TRACK_FRACTION = 0.36;

interface TrackColumns {
  /** At the default text size. */
  widths: { label: number; track: number; value: number };
  /** The track between label and value is too short to show small differences. */
  isNarrow: boolean;
}

/** The widths that keep the tracks of all lines aligned. */
export function useTrackColumns(labels: readonly string[], valueTexts: readonly string[]): TrackColumns {
  const width = useUnscaledWidth();
  const label = Math.min(estimateMaxTextWidth(labels, FONT_SIZE), width * MAX_LABEL_FRACTION);
  const value = estimateMaxTextWidth(valueTexts, FONT_SIZE) + spacing.xxs;
  const track = width - label - value - 2 * spacing.sm;
  return { widths: { label, track, value }, isNarrow: track < width * MIN_TRACK_FRACTION };
}

interface TrackLineProps {
  columns: TrackColumns;
  label?: string;
  valueText?: string;
  valueTone?: ComponentProps<typeof ChartText>['tone'];
  isTotal?: boolean;
  /** Puts the track under the texts, at the full width. */
  isStacked?: boolean;
  children: ReactNode;
}

/** A label, a track for marks, and a value. */
export function TrackLine({
  columns: { widths },
  label = '',
  valueText,
  valueTone,
  isTotal,
  isStacked = false,
  children,
}: TrackLineProps) {
  const fontScale = useChartFontScale();
  return (
    <>
      <View style={styles.line}>
        <ChartText
          variant="small"
          weight={isTotal ? 'semibold' : 'regular'}
          numberOfLines={2}
          style={isStacked ? styles.track : { width: widths.label * fontScale }}
        >
          {isStacked
            ? fitText(label, widths.label + widths.track, FONT_SIZE)
            : fitTwoLines(label, widths.label, FONT_SIZE)}
        </ChartText>
        {!isStacked && <View style={styles.track}>{children}</View>}
        <ChartText
          variant="small"
          weight="semibold"
          align="right"
          tone={valueTone}
          isTabular
          numberOfLines={1}
          style={{ width: widths.value * fontScale }}
        >
          {valueText}
        </ChartText>
      </View>
      {isStacked && children}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { flex: 1, alignSelf: 'stretch' },
});
