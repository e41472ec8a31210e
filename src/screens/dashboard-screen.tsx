import IconLayoutDashboard from '@tabler/icons-react-native/IconLayoutDashboard';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconShare from '@tabler/icons-react-native/IconShare';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { canModify } from '@core/workspaces/permissions';

import { Screen } from '@/components/screen/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { useWorkspace } from '@/contexts/workspace-context';
import { DashboardBoundary } from '@/dashboard/components/dashboard-boundary';
import { DashboardWidgets } from '@/dashboard/components/dashboard-widgets';
import { DashboardShareSheet } from '@/dashboard/share/dashboard-share-sheet';
import { useLinkedView } from '@/dashboard/share/use-linked-view';
import { DashboardFilterBar } from '@/dashboard/view/dashboard-filter-bar';
import { useDashboardView } from '@/dashboard/view/use-dashboard-view';
import { useViewReads } from '@/dashboard/view/use-view-reads';
import { useWidgetLayout } from '@/dashboard/widget-rows';
import { useDashboard } from '@/hooks/use-dashboard';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useRecordDashboardVisit } from '@/hooks/use-recent-dashboards';
import { useSheetState } from '@/hooks/use-sheet-state';
import type { ScreenProps } from '@/lib/routes';

export function DashboardScreen({ route, navigation }: ScreenProps<'Dashboard'>) {
  const { dashboardId, view: linkedView } = route.params;
  const { t } = useTranslation('charts');
  const actor = useWorkspace();
  const isOffline = useIsOffline();
  const read = useDashboard(dashboardId);
  const view = useDashboardView(dashboardId, read.data);
  const isViewReady = view.isReady && linkedView === undefined;
  const widgets = isViewReady ? read.data?.widgets : undefined;
  const layout = useWidgetLayout(widgets);
  const { mainDateNames, ...viewReads } = useViewReads(widgets, layout.firstWidgets, view);
  const shareSheet = useSheetState<true>();
  const dashboard = read.data?.dashboard;
  const canEdit = dashboard !== undefined && canModify(actor, dashboard);
  useLinkedView(read.data, view, linkedView, () => navigation.setParams({ view: undefined }));
  // After the tiles are drawn, because it renders the portal underneath.
  useRecordDashboardVisit(viewReads.answeredView ? dashboard?.id : undefined);

  const canShare = dashboard !== undefined && isViewReady;
  const openShareSheet = shareSheet.open;
  // Memoised, so that a change of the view does not render the header.
  const headerAction = useMemo(
    () => (
      <>
        {canEdit && (
          <IconButton
            icon={IconPencil}
            label={t('edit', { ns: 'common' })}
            isDisabled={isOffline}
            onPress={() => navigation.navigate('Editor', { dashboardId })}
          />
        )}
        {canShare && (
          <IconButton
            icon={IconShare}
            label={t('dashboard.title', { ns: 'sharing' })}
            onPress={() => openShareSheet(true)}
          />
        )}
      </>
    ),
    [canEdit, canShare, isOffline, dashboardId, navigation, openShareSheet, t],
  );

  return (
    <Screen
      title={dashboard?.title ?? t('dashboard.title')}
      isScrollable={false}
      toolbar={
        read.data && <DashboardFilterBar content={read.data} view={view} mainDateNames={mainDateNames} />
      }
      headerAction={headerAction}
    >
      <DashboardBoundary read={read} isViewReady={isViewReady}>
        {() =>
          layout.rows.length > 0 ? (
            <DashboardWidgets {...viewReads} dashboardId={dashboardId} layout={layout} view={view} />
          ) : (
            <EmptyState
              icon={IconLayoutDashboard}
              title={t('dashboard.empty')}
              message={t(canEdit ? 'dashboard.emptyEditorHint' : 'dashboard.emptyViewerHint')}
            />
          )
        }
      </DashboardBoundary>
      {read.data && shareSheet.subject && (
        <DashboardShareSheet {...shareSheet.control} content={read.data} view={view} />
      )}
    </Screen>
  );
}
