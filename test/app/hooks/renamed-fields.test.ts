import { act, waitFor } from '@testing-library/react-native';

import { useBookmarks } from '@/dashboard/bookmarks/use-bookmarks';
import { useDashboardView } from '@/dashboard/view/use-dashboard-view';
import { useDashboard } from '@/hooks/use-dashboard';
import { useDatasetQuery } from '@/hooks/use-dataset-query';
import { useViewStore } from '@/stores/view-store';

import { renderHookWithProviders, SESSION, WORKSPACE } from '../support/render';

const OWNER = { workspaceId: WORKSPACE.id, userId: SESSION.userId };
const NORTH = { field: 'region', type: 'text', op: 'in', values: ['North'] };
const RENAMED_NORTH = { field: 'area', fieldIds: { orders: 'region' }, values: ['North'] };
const DOCUMENTS = {
  dashboards: [
    {
      id: 'sales',
      workspaceId: WORKSPACE.id,
      title: 'Sales',
      ownerId: 'grace',
      state: 'published',
      datasetIds: ['orders'],
      widgetIds: ['sales_0'],
      updatedAt: 0,
    },
  ],
  widgets: [
    { id: 'sales_0', dashboardId: 'sales', order: 0, type: 'bar', datasetId: 'orders', dimension: 'region' },
  ],
  bookmarks: [
    { ...OWNER, id: 'slot', dashboardId: 'sales', key: 'key', name: 'North', filters: [NORTH], createdAt: 0 },
  ],
};

function createVersion(id, overrides = {}) {
  return { id, workspaceId: WORKSPACE.id, version: 1, updatedAt: 0, ...overrides };
}

/** `renameField` makes the server report that `region` is now `area`. */
async function renderAsViewer(useSubject, documents = {}) {
  useViewStore.setState(useViewStore.getInitialState());
  const { result, setDocuments, callServer } = await renderHookWithProviders(useSubject, {
    role: 'viewer',
    documents: { ...DOCUMENTS, datasetVersions: [createVersion('orders')], ...documents },
    answerQuery: () => ({ datasets: [{ datasetId: 'orders', renames: [{ id: 'region', name: 'area' }] }] }),
  });
  const renameField = () =>
    setDocuments('datasetVersions', [createVersion('orders', { version: 2, namesVersion: 2 })]);
  return { result, callServer, renameField };
}

test('a workspace without renames asks for none', async () => {
  const { result, callServer } = await renderAsViewer(() => useDashboard('sales'));
  await waitFor(() => expect(result.current.status).toBe('ready'));
  expect(callServer).not.toHaveBeenCalled();
});

test('an open dashboard’s widgets take the new name', async () => {
  const { result, renameField } = await renderAsViewer(() => useDashboard('sales'));
  await renameField();
  await waitFor(() => expect(result.current.data.widgets[0].dimension).toBe('area'));
});

test('a bookmark stays on its field', async () => {
  const content = { dashboard: DOCUMENTS.dashboards[0], widgets: [] };
  const { result, renameField } = await renderAsViewer(() =>
    useBookmarks(content, useDashboardView('sales'), true),
  );
  await renameField();
  await waitFor(() => expect(result.current.read.data[0].filters).toMatchObject([RENAMED_NORTH]));
});

test('the global filter and a drill stay on their field', async () => {
  const globalFilters = [{ ...OWNER, id: `${WORKSPACE.id}_${SESSION.userId}`, filters: [NORTH] }];
  const { result, renameField } = await renderAsViewer(
    () => useDashboardView('sales', useDashboard('sales').data),
    { globalFilters },
  );
  await waitFor(() => expect(result.current.isReady).toBe(true));
  act(() => result.current.addDrill([NORTH], {}));
  await renameField();
  await waitFor(() => expect(result.current.filters).toMatchObject([RENAMED_NORTH, RENAMED_NORTH]));
});

test('a query is repeated when a dataset at the end of a chain of lookups changes', async () => {
  const createVersions = (version) => [
    createVersion('orders', { lookupDatasetIds: ['products'] }),
    createVersion('products', { lookupDatasetIds: ['suppliers'] }),
    createVersion('suppliers', { version }),
  ];
  const stamp = { datasetId: 'orders', datasetVersion: 1, lookupVersions: { products: 1, suppliers: 1 } };
  const answerQuery = jest.fn(() => stamp);
  const { result, setDocuments } = await renderHookWithProviders(
    () => useDatasetQuery({ kind: 'profile', datasetId: 'orders' }, { datasetIds: ['orders'] }),
    { documents: { datasetVersions: createVersions(1) }, answerQuery },
  );
  await waitFor(() => expect(result.current).toMatchObject({ status: 'ready', isOutdated: false }));
  await setDocuments('datasetVersions', createVersions(2));
  await waitFor(() => expect(answerQuery).toHaveBeenCalledTimes(2));
  expect(result.current.isOutdated).toBe(true);
});
