import { StyleSheet, View } from 'react-native';

import { ChartText } from '@/components/ui/chart-text';
import { spacing } from '@/theme/tokens';

import type { ChangeStatement } from '@core/wording/change-statement';
import { ChangeIndicator } from './change-indicator';

export function ChangeLines({ statement: { period, change, baseText } }: { statement: ChangeStatement }) {
  return (
    <View>
      {period && (
        <View style={styles.line}>
          <ChartText variant="caption" tone="muted">
            {period.name}
          </ChartText>
          <ChartText variant="small" weight="semibold">
            {period.valueText}
          </ChartText>
        </View>
      )}
      <View style={styles.line}>
        <ChangeIndicator change={change} />
        <ChartText variant="micro" weight="regular" tone="muted" style={styles.base}>
          {baseText}
        </ChartText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  base: { flexShrink: 1 },
});
