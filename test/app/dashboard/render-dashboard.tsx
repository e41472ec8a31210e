import { useNavigation, useRoute } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';

import { createTable } from '@test/engine/support/run-widget';

import { DashboardScreen } from '@/screens/dashboard-screen';
import { useViewStore } from '@/stores/view-store';

import { renderWithProviders, WORKSPACE } from '../support/render';
import { createInMemoryServer } from './in-memory-server';

const TODAY = '2026-12-31';

export const DASHBOARD = {
  id: 'sales',
  workspaceId: WORKSPACE.id,
  title: 'Sales',
  ownerId: 'another-user',
  state: 'published',
  datasetIds: ['orders'],
  widgetIds: [],
  updatedAt: 0,
};

/** Each row is `[day, amount, region]`. */
export function createQueryHandler(widgets, rows) {
  const table = createTable({ day: 'date', amount: 'number', region: 'text' }, rows);
  return createInMemoryServer({ table, widgets, today: TODAY, dataUpdatedAt: Date.now() });
}

function RoutedScreen({ component: Component }) {
  return <Component route={useRoute()} navigation={useNavigation()} />;
}

/** Widgets default to the sum of `amount`, and have the keys `key-0`, `key-1`, … */
export function createWidgetDocuments(definitions) {
  return definitions.map((definition, order) => ({
    id: `sales_${order}`,
    key: `key-${order}`,
    dashboardId: DASHBOARD.id,
    datasetId: 'orders',
    measure: 'amount',
    aggregation: 'sum',
    order,
    ...definition,
  }));
}

/** `beforeQuery` may delay or throw. */
export function renderDashboard(
  definitions,
  rows,
  { component = DashboardScreen, params, dashboard, beforeQuery, ...options } = {},
) {
  useViewStore.setState(useViewStore.getInitialState());
  const widgets = createWidgetDocuments(definitions);
  const handleQuery = createQueryHandler(widgets, rows);
  return renderWithProviders(<RoutedScreen component={component} />, {
    params: { dashboardId: DASHBOARD.id, ...params },
    documents: {
      dashboards: [{ ...DASHBOARD, ...dashboard, widgetIds: widgets.map(({ id }) => id) }],
      widgets,
    },
    answerQuery: async (request) => {
      await beforeQuery?.(request);
      return handleQuery(request);
    },
    ...options,
  });
}

/** Gives the only plot a size, which Jest has no layout engine for. Returns its touch surface. */
export async function layOutPlot() {
  fireEvent(await screen.findByTestId('plot'), 'layout', {
    nativeEvent: { layout: { width: 330, height: 180 } },
  });
  return screen.getByRole('adjustable');
}

/** Selects the last point and then moves `stepCount` points back, as a screen reader does. */
export function selectPointFromEnd(stepCount = 0) {
  for (let step = 0; step <= stepCount; step++) {
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
  }
}
