import IconChartBarOff from '@tabler/icons-react-native/IconChartBarOff';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { crosstabOrderSchema } from '@core/queries/crosstab';
import { rowSortSchema } from '@core/queries/query';
import { isSupported } from '@core/widgets/stored-widgets';
import { hasQuery } from '@core/widgets/widgets';

import { Screen } from '@/components/screen/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { AnalysisProvider } from '@/dashboard/analysis/analysis-provider';
import { DashboardBoundary } from '@/dashboard/components/dashboard-boundary';
import { FullScreenWidget } from '@/dashboard/components/full-screen-widget';
import { RotateButton, useIsPhoneLandscape } from '@/dashboard/components/rotate-button';
import type { WidgetPage } from '@/dashboard/hooks/use-widget-read';
import { useWidgetTitle } from '@/dashboard/hooks/use-widget-title';
import { DashboardFilterBar } from '@/dashboard/view/dashboard-filter-bar';
import { useDashboardView } from '@/dashboard/view/use-dashboard-view';
import { useViewReads } from '@/dashboard/view/use-view-reads';
import { useDashboard } from '@/hooks/use-dashboard';
import type { RouteParams, ScreenProps } from '@/lib/routes';

const indexSchema = z.coerce.number().int().min(0);

function parsePage({
  pageIndex,
  sortField,
  sortColumn,
  sortHeader,
  sortDirection: direction,
}: RouteParams['Widget']): Partial<WidgetPage> {
  const groupSort = { columnIndex: indexSchema.safeParse(sortColumn).data, headerKey: sortHeader, direction };
  return {
    pageIndex: indexSchema.safeParse(pageIndex).data,
    rowSort: rowSortSchema.safeParse({ field: sortField, direction }).data,
    groupSort: sortField ? undefined : crosstabOrderSchema.safeParse(groupSort).data,
  };
}

export function WidgetScreen({ route, navigation }: ScreenProps<'Widget'>) {
  const { dashboardId, widgetKey, mode } = route.params;
  const { t } = useTranslation('charts');
  const getWidgetTitle = useWidgetTitle();
  const read = useDashboard(dashboardId);
  const view = useDashboardView(dashboardId, read.data);
  // The chart then needs the filter bar's height, and its own toolbar names the filters.
  const isLandscape = useIsPhoneLandscape();
  // An image opens in the image viewer instead.
  const widget = read.data?.widgets
    .filter(isSupported)
    .filter(hasQuery)
    .find(({ key }) => key === widgetKey);
  const widgets = useMemo(() => widget && [widget], [widget]);
  const { mainDateNames } = useViewReads(widgets, widgets, view);

  return (
    <Screen
      title={widget ? getWidgetTitle(widget) : t('dashboard.title')}
      isScrollable={false}
      headerAction={<RotateButton onRotate={(orientation) => navigation.setOptions({ orientation })} />}
      toolbar={
        read.data &&
        widget &&
        !isLandscape && <DashboardFilterBar content={read.data} view={view} mainDateNames={mainDateNames} />
      }
    >
      <DashboardBoundary read={read} isViewReady={view.isReady}>
        {() =>
          widget ? (
            <AnalysisProvider dashboardId={dashboardId} onDrill={view.addDrill}>
              <FullScreenWidget
                widget={widget}
                view={view}
                initialPage={parsePage(route.params)}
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
