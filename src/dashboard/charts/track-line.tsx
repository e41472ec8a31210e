import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChartText } from '@/components/ui/chart-text';
import { useChartFontScale } from '@/hooks/use-chart-font-scale';
import { spacing, typography } from '@/theme/tokens';
import { estimateMaxTextWidth } from '@/utils/text-width';

/** Of the window's width. */
const MAX_LABEL_FRACTION = 0.3;

interface TrackColumns {
  labelWidth: number;
  valueWidth: number;
}

/** The widths that keep the tracks of all lines aligned. */
export function useTrackColumns(labels: readonly string[], valueTexts: readonly string[]): TrackColumns {
  const fontSize = typography.small.fontSize * useChartFontScale();
  const maxLabelWidth = useWindowDimensions().width * MAX_LABEL_FRACTION;
  return {
    labelWidth: Math.min(estimateMaxTextWidth(labels, fontSize), maxLabelWidth),
    valueWidth: estimateMaxTextWidth(valueTexts, fontSize),
  };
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
  columns: { labelWidth, valueWidth },
  label = '',
  valueText,
  valueTone,
  isTotal,
  children,
}: TrackLineProps) {
  return (
    <View style={styles.line}>
      <ChartText
        variant="small"
        weight={isTotal ? 'semibold' : 'regular'}
        numberOfLines={1}
        ellipsizeMode="middle"
        style={{ width: labelWidth }}
      >
        {label}
      </ChartText>
      <View style={styles.track}>{children}</View>
      <ChartText
        variant="small"
        weight="semibold"
        align="right"
        tone={valueTone}
        isTabular
        numberOfLines={1}
        style={{ width: valueWidth + spacing.xxs }}
      >
        {valueText}
      </ChartText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { flex: 1, alignSelf: 'stretch' },
});
