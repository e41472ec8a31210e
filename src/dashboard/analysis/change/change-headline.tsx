import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { ChangeIndicator } from '@/dashboard/details/change-indicator';
import { spacing } from '@/theme/tokens';

import type { ChangePresenter } from './change-presenter';

export function ChangeHeadline({ presenter }: { presenter: ChangePresenter }) {
  const { t } = useTranslation('analysis');
  const { measure, result } = presenter;
  const { current, previous, change } = result;
  const description = measure.describeChange(current.value, previous.value);
  // A rate changes in points and a zero base has no percentage, so the indicator would repeat the headline.
  const hasPercentage = measure.format.style !== 'percent' && previous.value !== 0;

  return (
    <View style={styles.headline}>
      <Text variant="caption" tone="muted">
        {presenter.caption}
      </Text>
      <View style={styles.line}>
        <View style={[styles.line, styles.difference]}>
          <Text variant="display">{presenter.formatDifference(change)}</Text>
          {description && hasPercentage && <ChangeIndicator change={description} />}
        </View>
        <Text variant="small" tone="muted">
          {t('change.fromTo', {
            previous: measure.formatShort(previous.value, [current.value]),
            current: measure.formatShort(current.value, [previous.value]),
          })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  difference: { flexGrow: 1, flexShrink: 1 },
});
