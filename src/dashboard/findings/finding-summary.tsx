import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FindingText } from '@core/findings/describe-finding';

import { ChartText } from '@/components/ui/chart-text';
import { spacing } from '@/theme/tokens';

import { ChangeIndicator } from '../details/change-indicator';

interface FindingSummaryProps {
  text: FindingText;
  /** Above the number. */
  label?: string;
  /** Beside the number. */
  children?: ReactNode;
}

/** A finding's number with its change, and its sentence. */
export function FindingSummary({ text, label, children }: FindingSummaryProps) {
  const { valueText, change, warning, sentence, related } = text;
  const { emphasis = '' } = sentence;
  const emphasisStart = sentence.text.lastIndexOf(`${emphasis} (`);
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <View style={styles.figures}>
          {label !== undefined && (
            <ChartText variant="small" tone="muted">
              {label}
            </ChartText>
          )}
          <View style={styles.line}>
            <ChartText variant="title">{valueText}</ChartText>
            {change && (
              <View style={[styles.line, styles.change]}>
                <ChangeIndicator change={change} />
                <ChartText variant="micro" weight="regular" tone="muted">
                  {change.baseText}
                </ChartText>
              </View>
            )}
            {warning !== null && (
              <ChartText variant="small" weight="semibold" tone="warning">
                {warning}
              </ChartText>
            )}
          </View>
        </View>
        {children}
      </View>
      <ChartText variant="small">
        {sentence.text.slice(0, emphasisStart)}
        <ChartText variant="small" weight="semibold">
          {emphasis}
        </ChartText>
        {sentence.text.slice(emphasisStart + emphasis.length)}
      </ChartText>
      {related !== null && (
        <ChartText variant="caption" tone="muted">
          {related}
        </ChartText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figures: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  change: { columnGap: spacing.xs, maxWidth: '100%' },
});
