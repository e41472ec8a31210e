import IconChartBarOff from '@tabler/icons-react-native/IconChartBarOff';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { isSupported } from '@core/widgets/stored-widgets';
import { rowSortSchema } from '@core/queries/query';
import { hasQuery } from '@core/widgets/widgets';

import { AnalysisProvider } from '@/dashboard/analysis/analysis-provider';
import { DashboardFilterBar } from '@/dashboard/view/dashboard-filter-bar';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { DashboardBoundary } from '@/dashboard/components/dashboard-boundary';
import { FullScreenWidget } from '@/dashboard/components/full-screen-widget';
import { useWidgetTitle } from '@/dashboard/hooks/use-widget-title';
import { useDashboard } from '@/hooks/use-dashboard';
import { useDashboardView } from '@/dashboard/view/use-dashboard-view';
import type { ScreenProps } from '@/lib/routes';
import { Screen } from '@/components/screen/screen';

const pageIndexSchema = z.coerce.number().int().min(0);

export function WidgetScreen({ route, navigation }: ScreenProps<'Widget'>) {
  const { dashboardId, widgetKey, mode, pageIndex, sortField, sortDirection } = route.params;
  const { t } = useTranslation('charts');
  const getWidgetTitle = useWidgetTitle();
  const read = useDashboard(dashboardId);
  const view = useDashboardView(dashboardId);
  // An image opens in the image viewer instead.
  const widget = read.data?.widgets
    .filter(isSupported)
    .filter(hasQuery)
    .find(({ key }) => key === widgetKey);

  return (
    <Screen
      title={widget ? getWidgetTitle(widget) : t('dashboard.title')}
      isScrollable={false}
      toolbar={read.data && widget && <DashboardFilterBar content={read.data} widgetKey={widgetKey} />}
    >
      <DashboardBoundary read={read} isViewReady={view.isReady}>
        {() =>
          widget ? (
            <AnalysisProvider dashboardId={dashboardId} onDrill={view.addDrill}>
              <FullScreenWidget
                widget={widget}
                view={view}
                initialPage={{
                  pageIndex: pageIndexSchema.safeParse(pageIndex).data,
                  rowSort: rowSortSchema.safeParse({ field: sortField, direction: sortDirection }).data,
                }}
                mode={mode === 'table' ? 'table' : 'chart'}
                onModeChange={(nextMode) => navigation.setParams({ mode: nextMode })}
              />
            </AnalysisProvider>
          ) : (
            <EmptyState tone="neutral" icon={IconChartBarOff} title={t('fullScreen.removed')}>
              <Button
                label={t('fullScreen.toDashboard')}
                onPress={() => navigation.popTo('Dashboard', { dashboardId })}
              />
            </EmptyState>
          )
        }
      </DashboardBoundary>
    </Screen>
  );
}
