import IconLayoutDashboard from '@tabler/icons-react-native/IconLayoutDashboard';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import { useTranslation } from 'react-i18next';

import { canModify } from '@core/permissions';

import { AnalysisProvider } from '@/components/analysis/analysis-provider';
import { DashboardFilterBar } from '@/components/filters/dashboard-filter-bar';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { useWorkspace } from '@/contexts/workspace-context';
import { DashboardBoundary } from '@/dashboard/components/dashboard-boundary';
import { DataAge } from '@/dashboard/components/data-age';
import { WidgetStack } from '@/dashboard/components/widget-stack';
import { useDashboard } from '@/hooks/use-dashboard';
import { useDashboardView } from '@/hooks/use-dashboard-view';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/navigation/screen';

export function DashboardScreen({ route, navigation }: ScreenProps<'Dashboard'>) {
  const { dashboardId } = route.params;
  const { t } = useTranslation('charts');
  const actor = useWorkspace();
  const isOffline = useIsOffline();
  const read = useDashboard(dashboardId);
  const view = useDashboardView(dashboardId);
  const dashboard = read.data?.dashboard;
  const canEdit = dashboard !== undefined && canModify(actor, dashboard);

  return (
    <Screen
      title={dashboard?.title ?? t('dashboard.title')}
      isScrollable={false}
      toolbar={dashboard && <DashboardFilterBar dashboardId={dashboardId} />}
      headerAction={
        canEdit && (
          <IconButton
            icon={IconPencil}
            label={t('edit', { ns: 'common' })}
            isDisabled={isOffline}
            onPress={() => navigation.navigate('Editor', { dashboardId })}
          />
        )
      }
    >
      <DashboardBoundary read={read} isViewReady={view.isReady}>
        {({ widgets }) =>
          widgets.length > 0 ? (
            <AnalysisProvider dashboardId={dashboardId} onDrill={view.addDrill}>
              <WidgetStack widgets={widgets} view={view} header={<DataAge widgets={widgets} view={view} />} />
            </AnalysisProvider>
          ) : (
            <EmptyState
              icon={IconLayoutDashboard}
              title={t('dashboard.empty')}
              message={t(canEdit ? 'dashboard.emptyEditorHint' : 'dashboard.emptyViewerHint')}
            />
          )
        }
      </DashboardBoundary>
    </Screen>
  );
}
