import { type StyleProp, StyleSheet, type TextStyle, View } from 'react-native';

import { spacing, typography } from '@/theme/tokens';

import { ChartText } from '@/components/ui/chart-text';
import { fitText } from '@/utils/fit-text';
import { estimateTextWidth } from '@/utils/text-width';
import { truncateText } from '@core/common/truncate-text';
import { Swatch, SWATCH_SIZE } from '../charts/swatch';
import { ChangeIndicator } from './change-indicator';
import type { ValueDetails } from './value-details';

const MAX_LABEL_LENGTHS = { compact: 40, full: 160 };

interface DetailsSummaryProps {
  details: ValueDetails;
  /** Its width at the default text size, if it must fit inside a plot. Each series then gets one line. */
  compactWidth?: number;
  titleStyle?: StyleProp<TextStyle>;
}

export function DetailsSummary({
  details: { title, valueText, note, rows },
  compactWidth,
  titleStyle,
}: DetailsSummaryProps) {
  const maxLabelLength = MAX_LABEL_LENGTHS[compactWidth ? 'compact' : 'full'];

  function shortenLabel({ label, swatch, valueText = '' }: ValueDetails['rows'][number]): string {
    if (!compactWidth || !swatch) return truncateText(label, maxLabelLength);
    const { fontSize } = typography.caption;
    const usedWidth = SWATCH_SIZE + 2 * spacing.xs + estimateTextWidth(valueText, fontSize);
    return fitText(label, compactWidth - usedWidth, fontSize);
  }

  return (
    <View accessible>
      <ChartText variant="caption" tone="muted" style={titleStyle}>
        {truncateText(title, maxLabelLength)}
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
            numberOfLines={compactWidth && row.swatch ? 1 : undefined}
            style={styles.label}
          >
            {shortenLabel(row)}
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
