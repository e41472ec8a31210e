import { ARCHIVE_RETENTION_DAYS } from '@core/common/limits';
import type { Dashboard } from '@core/dashboards/dashboards';
import { canModify } from '@core/workspaces/permissions';
import { useNavigation } from '@react-navigation/native';
import IconCopy from '@tabler/icons-react-native/IconCopy';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import IconWorldOff from '@tabler/icons-react-native/IconWorldOff';
import IconWorldUpload from '@tabler/icons-react-native/IconWorldUpload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useWorkspace } from '@/contexts/workspace-context';
import { useIsOffline } from '@/hooks/use-is-offline';
import { showToast } from '@/lib/toast';

import { useDashboardDuplication, useDashboardStateChange } from './use-dashboard-writes';

interface DashboardMenuProps {
  /** Null closes the menu. */
  selectedDashboard: Dashboard | null;
  onClose: () => void;
}

export function DashboardMenu({ selectedDashboard, onClose }: DashboardMenuProps) {
  const { t } = useTranslation(['editor', 'common', 'shell']);
  const navigation = useNavigation();
  const actor = useWorkspace();
  const isOffline = useIsOffline();
  const [dashboardToDelete, setDashboardToDelete] = useState<Dashboard | null>(null);

  const duplicate = useDashboardDuplication(({ dashboard }) =>
    showToast(t('toasts.copied', { title: dashboard.title })),
  );
  const unpublish = useDashboardStateChange('draft', () => showToast(t('toasts.unpublished')));
  const archive = useDashboardStateChange('archived', () => {
    setDashboardToDelete(null);
    showToast(t('toasts.deleted'));
  });

  function getActions(dashboard: Dashboard): SheetAction[] {
    const duplicateAction = {
      label: t('duplicate'),
      icon: IconCopy,
      isDisabled: duplicate.isPending,
      onPress: () => duplicate.mutate(dashboard),
    };
    if (!canModify(actor, dashboard)) return [duplicateAction];

    const dashboardId = dashboard.id;
    const isEmpty = dashboard.widgetIds.length === 0;
    const publishAction = {
      label: t('publish'),
      icon: IconWorldUpload,
      isDisabled: isEmpty,
      description: isEmpty ? t('list.needsWidget') : undefined,
      onPress: () => navigation.navigate('Editor', { dashboardId, action: 'publish' }),
    };
    const unpublishAction = {
      label: t('unpublish'),
      icon: IconWorldOff,
      onPress: () => unpublish.mutate(dashboard),
    };
    return [
      {
        label: t('common:edit'),
        icon: IconPencil,
        onPress: () => navigation.navigate('Editor', { dashboardId }),
      },
      dashboard.state === 'published' ? unpublishAction : publishAction,
      duplicateAction,
      {
        label: t('common:delete'),
        icon: IconTrash,
        isDestructive: true,
        onPress: () => setDashboardToDelete(dashboard),
      },
    ];
  }

  const actions = selectedDashboard ? getActions(selectedDashboard) : [];
  return (
    <>
      <ActionSheet
        isOpen={selectedDashboard !== null}
        title={selectedDashboard?.title ?? ''}
        subtitle={isOffline ? t('shell:offline.needsConnection') : undefined}
        actions={isOffline ? actions.map((action) => ({ ...action, isDisabled: true })) : actions}
        onClose={onClose}
      />
      {dashboardToDelete && (
        <ConfirmDialog
          isOpen
          isDestructive
          title={t('list.deleteTitle', { title: dashboardToDelete.title })}
          message={t(dashboardToDelete.state === 'published' ? 'list.deletePublished' : 'list.deleteDraft', {
            days: ARCHIVE_RETENTION_DAYS,
          })}
          confirmLabel={t('common:delete')}
          isBusy={archive.isPending}
          onConfirm={() => archive.mutate(dashboardToDelete)}
          onCancel={() => setDashboardToDelete(null)}
        />
      )}
    </>
  );
}
