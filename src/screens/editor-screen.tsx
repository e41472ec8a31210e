import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen/screen';
import { ErrorState } from '@/components/ui/error-state';
import { Spinner } from '@/components/ui/spinner';
import { DashboardEditor, type EditorRequest } from '@/dashboard/editor/dashboard-editor';
import { useStoredDashboard } from '@/dashboard/editor/use-stored-dashboard';
import { useErrorMessage } from '@/hooks/use-error-message';
import { isTransientError, toDomainError } from '@/lib/errors';
import type { ScreenProps } from '@/lib/routes';

function StoredDashboardEditor({ dashboardId, ...request }: EditorRequest & { dashboardId: string }) {
  const { t } = useTranslation('editor');
  const getErrorMessage = useErrorMessage();
  const { data, error, isFetching, refetch } = useStoredDashboard(dashboardId);
  const canRetry = isTransientError(toDomainError(error));

  if (data) return <DashboardEditor {...request} stored={data} />;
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
  const { dashboardId, action, ...params } = route.params ?? {};
  return dashboardId ? (
    <StoredDashboardEditor
      key={dashboardId}
      {...params}
      dashboardId={dashboardId}
      isPublishRequested={action === 'publish'}
    />
  ) : (
    <DashboardEditor {...params} stored={null} />
  );
}
