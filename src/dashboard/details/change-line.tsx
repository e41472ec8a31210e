import { StyleSheet, View } from 'react-native';

import { ChartText } from '@/components/ui/chart-text';
import { spacing } from '@/theme/tokens';

import type { ChangeStatement } from '@core/wording/change-statement';
import { ChangeIndicator } from './change-indicator';

export function ChangeLine({ statement: { change, baseText } }: { statement: ChangeStatement }) {
  return (
    <View style={styles.line}>
      <ChangeIndicator change={change} />
      <ChartText variant="micro" weight="regular" tone="muted" style={styles.base}>
        {baseText}
      </ChartText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  base: { flexShrink: 1 },
});
