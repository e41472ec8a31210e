import { useNavigation } from '@react-navigation/native';
import IconBell from '@tabler/icons-react-native/IconBell';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Alert, type AlertCondition, alertConditionSchema } from '@core/alerts/alerts';
import { describeRule, describeSpan } from '@core/alerts/describe-alert';
import { formatErrorMessage } from '@core/errors/domain-error';
import { createPeriodFilter } from '@core/queries/period-filters';

import { OfflineNotice } from '@/components/screen/offline-notice';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { DiscardDialog } from '@/components/ui/discard-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow, ListRows } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { SheetControl } from '@/hooks/use-sheet-state';
import { useWrite } from '@/hooks/use-write';
import { useLanguage } from '@/i18n/language-store';
import { useFormatters } from '@/i18n/use-formatters';
import { showToast } from '@/lib/toast';
import { deleteAlert, saveAlert } from '@/services/alerts';

import { useWording } from '../hooks/use-wording';
import { encodeView } from '../share/view-links';
import { ReadingPanel, useReadingDescription } from './reading-panel';
import { ThresholdField } from './threshold-field';
import { useAlertFilters } from './use-alert-filters';

function AlertHistory({ alert }: { alert: Alert }) {
  const { t } = useTranslation('alerts');
  const { formatRelativeTime, formatTime } = useFormatters();
  const describeReading = useReadingDescription(alert);
  return (
    <>
      <Text role="heading" weight="semibold">
        {t('history.title')}
      </Text>
      {alert.events.length > 0 && (
        <ListRows isFullBleed>
          {alert.events.map((event, index) => {
            const { period, valueText, verdict } = describeReading(event);
            return (
              <ListRow
                key={index}
                title={`${period}: ${valueText}`}
                subtitle={verdict ?? undefined}
                value={formatRelativeTime(event.firedAt)}
              />
            );
          })}
        </ListRows>
      )}
      <Text variant="caption" tone="muted">
        {t(alert.events.length > 0 ? 'history.checked' : 'history.empty', {
          time: formatTime(alert.checkedAt),
        })}
      </Text>
    </>
  );
}

export function AlertSheet({ alert, isOpen, onClose }: SheetControl & { alert: Alert }) {
  const { id: alertId, workspaceId, dashboardId, latest, condition, problem } = alert;
  const { t } = useTranslation(['alerts', 'common']);
  const navigation = useNavigation();
  const wording = useWording();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const filterText = useAlertFilters(alert);
  const storedThreshold = 'threshold' in condition ? condition.threshold : null;
  const [threshold, setThreshold] = useState(storedThreshold);
  const [dialog, setDialog] = useState<'discard' | 'delete' | null>(null);
  const { data: editedCondition } = alertConditionSchema.safeParse({ ...condition, threshold });
  const isDirty = threshold !== storedThreshold;

  function finishWith(message: string) {
    onClose();
    showToast(message);
  }

  const save = useWrite(
    (changed: AlertCondition) => saveAlert({ workspaceId, alertId, condition: changed }),
    {
      onSuccess: () => finishWith(t('saved')),
    },
  );
  const deletion = useWrite(() => deleteAlert(alertId), { onSuccess: () => finishWith(t('deleted')) });

  function openDashboard() {
    const period = latest?.range ? [createPeriodFilter(latest.range)] : [];
    const filters = [...period, ...alert.filters].map((filter) => ({ ...filter, scope: 'local' as const }));
    onClose();
    navigation.navigate('Dashboard', {
      dashboardId,
      view: encodeView({ globalFilters: [], filters, grains: {}, drillGrains: [] }),
    });
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={isDirty ? () => setDialog('discard') : onClose}
        icon={IconBell}
        title={describeRule(alert, wording)}
        subtitle={[describeSpan(alert.span, wording.t), alert.dashboardTitle].filter(Boolean).join(' · ')}
        headerAction={
          <IconButton
            icon={IconTrash}
            label={t('delete')}
            isDisabled={isOffline}
            onPress={() => setDialog('delete')}
          />
        }
        footer={
          isDirty ? (
            <Button
              label={t('common:save')}
              isDisabled={isOffline || !editedCondition}
              isBusy={save.isPending}
              onPress={() => editedCondition && save.mutate(editedCondition)}
            />
          ) : (
            <Button label={t('openDashboard')} onPress={openDashboard} />
          )
        }
      >
        <OfflineNotice />
        {problem ? (
          <Notice
            tone="warning"
            message={t('paused', { cause: formatErrorMessage(problem.reason, problem.parameters, language) })}
          />
        ) : (
          <ReadingPanel rule={alert} reading={alert.latest} caption={filterText} />
        )}
        {storedThreshold !== null && !problem && (
          <ThresholdField
            format={alert.subject.format}
            value={threshold}
            onChange={setThreshold}
            isInvalid={!editedCondition}
          />
        )}
        <AlertHistory alert={alert} />
      </Sheet>
      <DiscardDialog
        isOpen={isOpen && dialog === 'discard'}
        onDiscard={onClose}
        onCancel={() => setDialog(null)}
      />
      <ConfirmDialog
        isOpen={isOpen && dialog === 'delete'}
        title={t('deleteTitle')}
        message={t('deleteMessage')}
        confirmLabel={t('common:delete')}
        isDestructive
        isBusy={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setDialog(null)}
      />
    </>
  );
}
