import { DomainError } from '@core/errors/domain-error';
import { canModify } from '@core/workspaces/permissions';
import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/error-state';
import { Spinner } from '@/components/ui/spinner';
import { useWorkspace } from '@/contexts/workspace-context';
import { DashboardEditor } from '@/dashboard/editor/dashboard-editor';
import { useErrorMessage } from '@/hooks/use-error-message';
import type { ScreenProps } from '@/lib/routes';
import { Screen } from '@/components/screen/screen';
import { fetchStoredDashboard } from '@/services/dashboards';

function StoredDashboardEditor({
  dashboardId,
  isPublishRequested,
}: {
  dashboardId: string;
  isPublishRequested: boolean;
}) {
  const { t } = useTranslation('editor');
  const getErrorMessage = useErrorMessage();
  const actor = useWorkspace();
  // Read once per editor: a live read would move the revision on which the edits are based.
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['editor', useId()],
    queryFn: async () => {
      const stored = await fetchStoredDashboard(dashboardId);
      const isEditable =
        stored.dashboard.workspaceId === actor.workspaceId && canModify(actor, stored.dashboard);
      if (!isEditable) throw new DomainError('notOwner');
      return stored;
    },
    staleTime: 'static',
    gcTime: 0,
  });

  if (data) return <DashboardEditor stored={data} isPublishRequested={isPublishRequested} />;
  return (
    <Screen title={t('editDashboard')}>
      {isFetching ? (
        <Spinner isCentered size="large" />
      ) : (
        <ErrorState title={t('cannotEdit')} message={getErrorMessage(error)} onRetry={() => void refetch()} />
      )}
    </Screen>
  );
}

export function EditorScreen({ route }: ScreenProps<'Editor'>) {
  const { dashboardId, datasetId, action } = route.params ?? {};
  return dashboardId ? (
    <StoredDashboardEditor
      key={dashboardId}
      dashboardId={dashboardId}
      isPublishRequested={action === 'publish'}
    />
  ) : (
    <DashboardEditor stored={null} datasetId={datasetId} />
  );
}
