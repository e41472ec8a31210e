import { formatImageUrl } from '@core/dashboards/dashboard-images';
import { planDashboardSave } from '@core/dashboards/dashboard-writes';
import { MS_PER_DAY } from '@core/time/calendar';
import { createDailyRows } from '@test/engine/support/run-widget';
import { createProfile } from '@test/support/field-profiles';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ROUTE_PERMISSIONS } from '@/lib/routes';
import { RootNavigator } from '@/navigation/root-navigator';
import * as dashboardService from '@/services/dashboards';
import * as datasetService from '@/services/datasets';
import * as imageService from '@/services/images';
import { useSessionStore } from '@/stores/session-store';

import { ORDERS } from './components/datasets/support';
import { createQueryHandler } from './dashboard/render-dashboard';
import { AppProviders, createMember, prepareApp, SESSION, WORKSPACE } from './support/render';

jest.useFakeTimers();
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({ createURL: (path) => `tallgrass://${path}`, useLinkingURL: () => null }));

const REGIONS = ['North', 'South', 'West', null];
const ROWS = createDailyRows('2026-09-03', 120).map(([day], index) => [day, 10 * index, REGIONS[index % 4]]);
const IMAGE_URL = formatImageUrl({ dashboardId: 'sales', imageId: 'photo', partCount: 1 });
const AMOUNT_SUM = { datasetId: ORDERS.id, measure: 'amount', aggregation: 'sum' };

const SALES = planDashboardSave(
  {
    identity: { id: 'sales', workspaceId: WORKSPACE.id, ownerId: SESSION.userId },
    stored: null,
    state: 'published',
    draft: {
      title: 'Sales',
      widgets: [
        { ...AMOUNT_SUM, key: 'kpi', type: 'kpi', options: { target: 80_000 } },
        { ...AMOUNT_SUM, key: 'line', type: 'line', dimension: 'day' },
        { ...AMOUNT_SUM, key: 'bar', type: 'bar', dimension: 'region' },
        { ...AMOUNT_SUM, key: 'split', type: 'bar', dimension: 'day', options: { splitBy: 'region' } },
        { datasetId: ORDERS.id, key: 'table', type: 'table', options: { columns: ['day', 'amount'] } },
        { key: 'image', type: 'image', imageUrl: IMAGE_URL, options: { caption: 'Ground floor' } },
      ],
    },
  },
  0,
);

const DOCUMENTS = {
  dashboards: [SALES.dashboard],
  widgets: SALES.widgets,
  datasets: [{ ...ORDERS, rowCount: ROWS.length }],
  'datasets/orders/progress': [{ id: 'rows', syncedRowCount: ROWS.length }],
  members: [createMember('admin'), { ...createMember('viewer'), userId: 'user-2', displayName: 'Grace' }],
  invites: [
    {
      code: 'ABCD2345',
      workspaceId: WORKSPACE.id,
      role: 'viewer',
      expiresAt: Date.now() + MS_PER_DAY,
      usedCount: 0,
    },
  ],
};

/** The route name, the path of its link, and a text that the loaded screen shows. */
const SCREENS = [
  ['SignIn', 'welcome', 'See how your business grows'],
  ['WorkspacePicker', 'workspaces', 'Sales Ops'],
  ['JoinWorkspace', 'join', 'Invite code'],
  ['Settings', 'settings', 'Deutsch'],
  ['Account', 'account', SESSION.email],
  ['Portal', '', '71,400'],
  ['Alerts', 'alerts', 'No alerts yet'],
  ['Dashboard', 'dashboards/sales', 'Ground floor'],
  ['Widget', 'dashboards/sales/widgets/bar', '17,400'],
  ['ImageViewer', `image?title=Plan&imageUrl=${encodeURIComponent(IMAGE_URL)}`, 'Plan'],
  ['WorkspaceSettings', 'workspace', 'UTC'],
  ['Dashboards', 'dashboards', /6 widgets/],
  ['Editor', 'editor?dashboardId=sales', '17,400'],
  ['Explore', 'explore', '17,400'],
  ['Datasets', 'datasets', /120 rows/],
  ['Dataset', 'datasets/orders', 'North'],
  ['DatasetAccess', 'datasets/orders/access', 'Grace'],
  ['DatasetCreate', 'datasets/new', 'Add field'],
  ['DatasetRows', 'datasets/orders/rows/edit', '120 rows'],
  ['DatasetImport', 'datasets/import', /200,000 rows/],
  ['Members', 'members', 'Grace'],
];

const STORED_ROWS = ROWS.map(([day, amount, region]) => [region, amount, day]);
const answerWidgetQuery = createQueryHandler(SALES.widgets, ROWS);

function answerQuery(request) {
  if (request.kind === 'widget') return answerWidgetQuery(request);
  return {
    datasetId: ORDERS.id,
    datasetVersion: 1,
    fields: ORDERS.fields.map(({ name, type }) => createProfile(name, type)),
  };
}

/** Each round lets one dependent step finish: the link, the listeners, the queries, the deferred tiles. */
async function flushUpdates() {
  for (let round = 0; round < 8; round++) await act(() => jest.advanceTimersByTimeAsync(600));
}

/** Jest performs no layout, and a chart draws nothing until it has a size. */
function layOutCharts() {
  for (const chart of screen.queryAllByTestId(/^(plot|sparkline)$/, { hidden: true })) {
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 330, height: 180 } } });
  }
}

/** A browser draws such a string; a phone does not. */
function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listStringsOutsideText);
}

async function renderScreen(routeName, path) {
  prepareApp({
    documents: DOCUMENTS,
    answerQuery,
    callables: {
      listDatasetMembers: () => ({ members: DOCUMENTS.members }),
      listLoaderKeys: () => ({ keys: [] }),
      getDatasetLimits: () => ({ maxRowCount: 200_000, maxByteCount: 2 ** 29 }),
      getEditableRows: () => ({ version: ORDERS.version, rows: STORED_ROWS }),
    },
  });
  const isSignedIn = routeName !== 'SignIn';
  if (!isSignedIn) useSessionStore.setState({ session: null, selection: null });
  Linking.getInitialURL.mockResolvedValue(`tallgrass://${path}`);
  render(<RootNavigator isSignedIn={isSignedIn} onReady={jest.fn()} />, { wrapper: AppProviders });
  await flushUpdates();
  layOutCharts();
}

beforeEach(() => {
  jest.spyOn(dashboardService, 'fetchStoredDashboard').mockResolvedValue(SALES);
  jest.spyOn(datasetService, 'readRowPage').mockResolvedValue(STORED_ROWS.slice(0, 50));
  jest.spyOn(datasetService, 'readLoads').mockResolvedValue([]);
  jest.spyOn(datasetService, 'buildLoaderCommand').mockReturnValue('curl');
  jest.spyOn(imageService, 'readImage').mockResolvedValue('AAAA');
});

test('every route has a case', () => {
  expect(SCREENS.map(([routeName]) => routeName).sort()).toEqual(Object.keys(ROUTE_PERMISSIONS).sort());
});

test.each(SCREENS)('%s renders its data without a warning', async (routeName, path, expectedText) => {
  // An error boundary hides a failed render, which React still logs.
  const logSpies = ['warn', 'error'].map((level) => jest.spyOn(console, level).mockClear());

  await renderScreen(routeName, path);

  expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
  expect([screen.toJSON()].flat().flatMap(listStringsOutsideText)).toEqual([]);
  expect(logSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
