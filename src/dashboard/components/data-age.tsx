import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import { extent } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Widget } from '@core/widgets/widgets';

import { Touchable } from '@/components/ui/touchable';
import type { DashboardView } from '../view/use-dashboard-view';
import { useDatasetQueries } from '@/hooks/use-dataset-query';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useNow } from '@/hooks/use-now';
import { useRefresh } from '@/hooks/use-refresh';
import { iconSize, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';
import { useFormatters } from '@/i18n/use-formatters';

import { ChartText } from '@/components/ui/chart-text';
import { getDashboardQueries } from '../widget-query';

/** When the rows behind the shown numbers last changed. A tap refreshes, for those who cannot pull. */
export function DataAge({ widgets, view }: { widgets: Widget[]; view: DashboardView }) {
  const { t } = useTranslation('charts');
  const { colors } = useTheme();
  const { formatRelativeTime } = useFormatters();
  const { isRefreshing, refresh } = useRefresh();
  const isOffline = useIsOffline();
  const now = useNow();

  const widgetsByDataset = new Map(
    widgets.flatMap((widget) => (widget.datasetId ? [[widget.datasetId, widget]] : [])),
  );
  const reads = useDatasetQueries(getDashboardQueries([...widgetsByDataset.values()], view));
  const [oldest, newest] = extent(reads, (read) => read.data?.dataUpdatedAt);

  function describeAge(): string | null {
    if (isRefreshing || reads.some((read) => read.status === 'loading')) return t('dashboard.updating');
    if (oldest === undefined) return null;
    const times = { oldest: formatRelativeTime(oldest, now), newest: formatRelativeTime(newest, now) };
    return t(times.oldest === times.newest ? 'dashboard.dataAge' : 'dashboard.dataAgeRange', times);
  }

  const text = describeAge();
  if (text === null) return null;
  return (
    <Touchable
      accessibilityHint={t('dashboard.refresh')}
      isDisabled={isOffline}
      onPress={refresh}
      style={styles.age}
    >
      <IconRefresh size={iconSize.badge} color={colors.mutedText} />
      <ChartText variant="caption" tone="muted" style={styles.text}>
        {text}
      </ChartText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  age: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.xs,
  },
  text: { flexShrink: 1 },
});
