import IconBell from '@tabler/icons-react-native/IconBell';
import { sort } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Alert, alertSchema, getAccessKey, NO_FIGURES } from '@core/alerts/alerts';
import { describeRule, describeSpan } from '@core/alerts/describe-alert';

import { ExpandableRows } from '@/components/datasets/expandable-rows';
import { ReadBoundary } from '@/components/screen/read-boundary';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useWorkspace } from '@/contexts/workspace-context';
import { useLiveQuery } from '@/hooks/use-live-read';
import { useSheetState } from '@/hooks/use-sheet-state';
import { spacing } from '@/theme/tokens';

import { useWording } from '../hooks/use-wording';
import { AlertSheet } from './alert-sheet';
import { useReadingDescription } from './reading-panel';
import { useAlertFilters } from './use-alert-filters';

function AlertRow({ alert, onPress }: { alert: Alert; onPress: () => void }) {
  const { t } = useTranslation('alerts');
  const wording = useWording();
  const describeReading = useReadingDescription(alert);
  const scope = [describeSpan(alert.span, wording.t), useAlertFilters(alert), alert.dashboardTitle];
  const reading = alert.latest && !alert.problem ? describeReading(alert.latest) : null;
  return (
    <Touchable feedback="highlight" onPress={onPress} style={styles.row}>
      <Text weight="semibold">{describeRule(alert, wording)}</Text>
      <Text variant="caption" tone="muted" numberOfLines={2}>
        {scope.filter(Boolean).join(' · ')}
      </Text>
      <View style={styles.status}>
        {alert.problem && <Badge tone="warning" label={t('states.paused')} />}
        {!alert.problem && !reading && <Badge label={t('states.waiting')} />}
        {reading && (
          <Badge
            tone={reading.verdict ? reading.tone : 'neutral'}
            label={t(reading.verdict ? 'states.triggered' : 'states.watching')}
          />
        )}
        {reading && (
          <Text variant="small" tone="muted">
            <Text weight="bold">{reading.valueText}</Text> · {reading.period}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** `linkedAlertId` opens that alert once it is listed. */
export function AlertsCard({ linkedAlertId }: { linkedAlertId: string | undefined }) {
  const { t } = useTranslation('alerts');
  const { workspaceId, userId, member } = useWorkspace();
  const read = useLiveQuery({ collection: 'alerts', where: { workspaceId, userId }, schema: alertSchema });
  const alerts = (read.data ?? []).map((alert) =>
    alert.accessKey === getAccessKey(member) ? alert : { ...alert, ...NO_FIGURES },
  );
  const sheet = useSheetState<Alert>();
  const [openedLinkId, setOpenedLinkId] = useState<string>();
  const findAlert = (alertId: string | undefined) => alerts.find(({ id }) => id === alertId);
  const linkedAlert = findAlert(linkedAlertId);
  if (linkedAlert && linkedAlert.id !== openedLinkId) {
    setOpenedLinkId(linkedAlert.id);
    sheet.open(linkedAlert);
  }

  function renderAlerts() {
    if (alerts.length === 0)
      return <EmptyState isCompact icon={IconBell} title={t('empty.title')} message={t('empty.message')} />;
    const sortedAlerts = sort(
      alerts,
      ({ problem, latest }) => !problem && !latest?.side,
      ({ savedAt }) => -savedAt,
    );
    return (
      <ExpandableRows collapsedCount={5}>
        {sortedAlerts.map((alert) => (
          <AlertRow key={alert.id} alert={alert} onPress={() => sheet.open(alert)} />
        ))}
      </ExpandableRows>
    );
  }

  return (
    <Card icon={IconBell} title={t('listTitle')} isPadded={false}>
      <ReadBoundary read={read} isCompact>
        {renderAlerts}
      </ReadBoundary>
      {sheet.subject && (
        <AlertSheet key={sheet.key} {...sheet.control} alert={findAlert(sheet.subject.id) ?? sheet.subject} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
