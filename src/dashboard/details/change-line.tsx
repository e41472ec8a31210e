import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Comparison } from '@core/queries/results';

import { spacing } from '@/theme/tokens';

import { ChartText } from '@/components/ui/chart-text';
import type { ChangeDescription } from '../widget-presenter';
import { ChangeIndicator } from './change-indicator';

/** The change under a headline value. It says so when it is the latest month's change and not that value's. */
export function ChangeLine({
  change,
  comparison,
}: {
  change: ChangeDescription;
  comparison: Comparison | undefined;
}) {
  const { t } = useTranslation('charts');
  return (
    <View style={styles.line}>
      <ChangeIndicator change={change} />
      {comparison?.basis === 'latest-month' && (
        <ChartText variant="micro" weight="regular" tone="muted">
          {t('kpi.latestMonth')}
        </ChartText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    marginBottom: spacing.xxs,
  },
});
