import { countDaysUntilPurge } from '@core/dashboards/dashboard-writes';
import type { Dashboard } from '@core/dashboards/dashboards';
import { useNavigation } from '@react-navigation/native';
import IconDots from '@tabler/icons-react-native/IconDots';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccentIcon } from '@/components/ui/accent-icon';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAudienceDescription } from '@/hooks/use-groups';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useNow } from '@/hooks/use-now';
import { useFormatters } from '@/i18n/use-formatters';
import { showToast } from '@/lib/toast';
import { spacing } from '@/theme/tokens';

import { getDashboardAppearance } from '../dashboard-appearance';
import { StateBadge } from './state-badge';
import { useDashboardStateChange } from './use-dashboard-writes';

function DashboardIcon({ dashboard }: { dashboard: Dashboard }) {
  const { icon, accent } = getDashboardAppearance(dashboard);
  return <AccentIcon icon={icon} accent={accent} size="large" />;
}

export function DeletedDashboardRow({ dashboard, archivedAt }: { dashboard: Dashboard; archivedAt: number }) {
  const { t } = useTranslation('editor');
  const isOffline = useIsOffline();
  const nowMs = useNow();
  const restore = useDashboardStateChange('draft', () => showToast(t('toasts.restored')));
  return (
    <Card isPadded={false}>
      <ListRow
        leading={<DashboardIcon dashboard={dashboard} />}
        title={dashboard.title}
        subtitle={t('list.daysLeft', { count: countDaysUntilPurge(archivedAt, nowMs) })}
        action={
          <Button
            label={t('list.restore')}
            accessibilityLabel={t('list.restoreDashboard', { title: dashboard.title })}
            variant="link"
            isBusy={restore.isPending}
            isDisabled={isOffline}
            onPress={() => restore.mutate(dashboard)}
          />
        }
      />
    </Card>
  );
}

interface DashboardRowProps {
  dashboard: Dashboard;
  /** Shown for someone else's dashboard. */
  ownerName?: string;
  onOpenMenu: () => void;
}

export function DashboardRow({ dashboard, ownerName, onOpenMenu }: DashboardRowProps) {
  const { id, title, state, widgetIds, updatedAt } = dashboard;
  const { t } = useTranslation('editor');
  const { formatRelativeTime } = useFormatters();
  const navigation = useNavigation();
  const audienceText = useAudienceDescription()(dashboard.audience);
  return (
    <Card isPadded={false}>
      <View style={styles.row}>
        <Touchable
          feedback="highlight"
          onPress={() => navigation.navigate('Dashboard', { dashboardId: id })}
          style={styles.link}
        >
          <DashboardIcon dashboard={dashboard} />
          <View style={styles.texts}>
            <Text weight="semibold" numberOfLines={2}>
              {title}
            </Text>
            <View style={styles.details}>
              <StateBadge state={state === 'published' ? 'published' : 'draft'} />
              <Text variant="caption" tone="muted">
                {t('list.details', { count: widgetIds.length, time: formatRelativeTime(updatedAt) })}
              </Text>
            </View>
            {state === 'published' && audienceText !== null && (
              <Text variant="caption" tone="muted" numberOfLines={1}>
                {audienceText}
              </Text>
            )}
            {ownerName ? (
              <Text variant="caption" tone="muted" numberOfLines={1}>
                {t('list.owner', { name: ownerName })}
              </Text>
            ) : null}
          </View>
        </Touchable>
        <IconButton
          icon={IconDots}
          label={t('actionsFor', { title })}
          onPress={onOpenMenu}
          style={styles.menuButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  texts: { flex: 1, gap: spacing.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  menuButton: { marginRight: spacing.xs },
});
