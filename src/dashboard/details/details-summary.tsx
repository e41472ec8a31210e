import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { ChartText } from '@/components/ui/chart-text';
import { Swatch } from '../charts/swatch';
import { ChangeIndicator } from './change-indicator';
import type { ValueDetails } from './value-details';

interface DetailsSummaryProps {
  details: ValueDetails;
  /** Cuts long labels short, where the tooltip must fit inside a plot. */
  isCompact?: boolean;
}

export function DetailsSummary({
  details: { title, valueText, note, rows },
  isCompact,
}: DetailsSummaryProps) {
  return (
    <View accessible>
      <ChartText variant="caption" tone="muted" numberOfLines={isCompact ? 2 : undefined}>
        {title}
      </ChartText>
      <ChartText variant="subheading" weight="bold">
        {valueText}
      </ChartText>
      {note ? (
        <ChartText variant="caption" weight="medium" tone="warning" style={styles.note}>
          {note}
        </ChartText>
      ) : null}
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          {row.swatch && <Swatch {...row.swatch} />}
          <ChartText
            variant="caption"
            tone="muted"
            numberOfLines={isCompact && row.swatch ? 1 : 2}
            style={styles.label}
          >
            {row.label}
          </ChartText>
          {row.valueText ? (
            <ChartText variant="caption" weight="medium" isTabular>
              {row.valueText}
            </ChartText>
          ) : null}
          {row.change && <ChangeIndicator change={row.change} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { marginBottom: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 19 },
  label: { flex: 1 },
});
