import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/error-state';
import { Spinner } from '@/components/ui/spinner';
import { DashboardEditor } from '@/dashboard/editor/dashboard-editor';
import { useStoredDashboard } from '@/dashboard/editor/use-stored-dashboard';
import { useErrorMessage } from '@/hooks/use-error-message';
import { isTransientError, toDomainError } from '@/lib/errors';
import type { ScreenProps } from '@/lib/routes';
import { Screen } from '@/components/screen/screen';

function StoredDashboardEditor({
  dashboardId,
  isPublishRequested,
}: {
  dashboardId: string;
  isPublishRequested: boolean;
}) {
  const { t } = useTranslation('editor');
  const getErrorMessage = useErrorMessage();
  const { data, error, isFetching, refetch } = useStoredDashboard(dashboardId);
  const canRetry = isTransientError(toDomainError(error));

  if (data) return <DashboardEditor stored={data} isPublishRequested={isPublishRequested} />;
  return (
    <Screen title={t('editDashboard')}>
      {isFetching ? (
        <Spinner isCentered size="large" />
      ) : (
        <ErrorState
          title={t('cannotEdit')}
          message={getErrorMessage(error)}
          onRetry={canRetry ? () => void refetch() : undefined}
        />
      )}
    </Screen>
  );
}

export function EditorScreen({ route }: ScreenProps<'Editor'>) {
  const { dashboardId, datasetId, budgetMetric, action } = route.params ?? {};
  return dashboardId ? (
    <StoredDashboardEditor
      key={dashboardId}
      dashboardId={dashboardId}
      isPublishRequested={action === 'publish'}
    />
  ) : (
    <DashboardEditor stored={null} datasetId={datasetId} budgetMetric={budgetMetric} />
  );
}
