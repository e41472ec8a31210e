import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import { extent } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChartText } from '@/components/ui/chart-text';
import { Touchable } from '@/components/ui/touchable';
import { useFreshness } from '@/hooks/use-freshness';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useNow } from '@/hooks/use-now';
import { useRefresh } from '@/hooks/use-refresh';
import { useFormatters } from '@/i18n/use-formatters';
import { iconSize, MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import type { ViewReads } from '../view/use-view-reads';

/** When the rows behind the shown numbers last changed. A tap refreshes, for those who cannot pull. */
export function DataAge({ reads }: Pick<ViewReads, 'reads'>) {
  const { t } = useTranslation(['charts', 'captions']);
  const { colors } = useTheme();
  const { formatRelativeTime } = useFormatters();
  const { isRefreshing, refresh } = useRefresh();
  const isOffline = useIsOffline();
  const now = useNow();

  const freshnesses = reads.map(useFreshness());
  const [oldest, newest] = extent(reads, (read) => read.data?.dataUpdatedAt);

  function describeAge(): string | null {
    const isLoading = freshnesses.includes('renewing') || reads.some((read) => read.status === 'loading');
    if (isRefreshing || isLoading) return t('dashboard.updating');
    if (freshnesses.includes('outdated')) return t('captions:someOutdated');
    if (oldest === undefined) return null;
    const times = { oldest: formatRelativeTime(oldest, now), newest: formatRelativeTime(newest, now) };
    return t(times.oldest === times.newest ? 'dashboard.dataAge' : 'dashboard.dataAgeRange', times);
  }

  const text = describeAge();
  if (text === null) return null;
  const label = (
    <ChartText variant="caption" tone="muted" align="center" style={styles.text}>
      {text}
    </ChartText>
  );
  // As a disabled button, the text would be too faint to read.
  if (isOffline) return <View style={styles.age}>{label}</View>;
  return (
    <Touchable accessibilityHint={t('dashboard.refresh')} onPress={refresh} style={styles.age}>
      <IconRefresh size={iconSize.badge} color={colors.mutedText} />
      {label}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  age: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
  text: { flexShrink: 1, paddingVertical: spacing.sm },
});
