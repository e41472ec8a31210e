import { StyleSheet, View } from 'react-native';

import { ChartText } from '@/components/ui/chart-text';
import { spacing } from '@/theme/tokens';

import type { Outlook } from '@core/wording/kpi-outlook';

export function OutlookLines({ outlook: { heading, notes } }: { outlook: Outlook }) {
  return (
    <View style={styles.lines}>
      {heading && (
        <ChartText variant="caption" weight="semibold" tone={heading.tone}>
          {heading.text}
        </ChartText>
      )}
      {notes.map((note) => (
        <ChartText key={note} variant="micro" weight="regular" tone="muted">
          {note}
        </ChartText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { marginTop: spacing.sm } });
