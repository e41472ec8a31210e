import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartText } from '@/components/ui/chart-text';
import { useChartFontScale } from '@/hooks/use-chart-font-scale';
import { spacing, typography } from '@/theme/tokens';
import { fitText, fitTwoLines } from '@/utils/fit-text';
import { estimateMaxTextWidth } from '@/utils/text-width';

import { useUnscaledWidth } from './use-unscaled-width';

/** Fractions of the chart's width. */
const MAX_LABEL_FRACTION = 0.35;
const MIN_TRACK_FRACTION = 0.36;

interface TrackColumns {
  labelWidth: number;
  valueWidth: number;
  /** Each track lies under its texts, at the full width. */
  isStacked: boolean;
  /** Shortened to fit. */
  labels: string[];
}

/** The widths that keep the tracks of all lines aligned. With `canStack`, no track is too short for small steps. */
export function useTrackColumns(
  names: readonly string[],
  valueTexts: readonly string[],
  { canStack = false } = {},
): TrackColumns {
  const fontScale = useChartFontScale();
  const fontSize = typography.small.fontSize * fontScale;
  const width = useUnscaledWidth() * fontScale;
  const labelWidth = Math.min(estimateMaxTextWidth(names, fontSize), width * MAX_LABEL_FRACTION);
  const valueWidth = estimateMaxTextWidth(valueTexts, fontSize) + spacing.xxs;
  const trackWidth = width - labelWidth - valueWidth - 2 * spacing.sm;
  const isStacked = canStack && trackWidth < width * MIN_TRACK_FRACTION;
  const labels = names.map((name) =>
    isStacked ? fitText(name, labelWidth + trackWidth, fontSize) : fitTwoLines(name, labelWidth, fontSize),
  );
  return { labelWidth, valueWidth, isStacked, labels };
}

interface TrackLineProps {
  columns: TrackColumns;
  label?: string;
  valueText?: string;
  valueTone?: ComponentProps<typeof ChartText>['tone'];
  isTotal?: boolean;
  children: ReactNode;
}

/** A label, a track for marks, and a value. */
export function TrackLine({
  columns: { labelWidth, valueWidth, isStacked },
  label = '',
  valueText,
  valueTone,
  isTotal,
  children,
}: TrackLineProps) {
  return (
    <>
      <View style={[styles.line, isStacked && styles.stackedLine]}>
        <ChartText
          variant="small"
          weight={isTotal ? 'semibold' : 'regular'}
          numberOfLines={2}
          style={isStacked ? styles.track : { width: labelWidth }}
        >
          {label}
        </ChartText>
        {!isStacked && <View style={styles.track}>{children}</View>}
        <ChartText
          variant="small"
          weight="semibold"
          align="right"
          tone={valueTone}
          isTabular
          numberOfLines={1}
          style={{ width: valueWidth }}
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
  stackedLine: { paddingTop: spacing.xs },
  track: { flex: 1, alignSelf: 'stretch' },
});
