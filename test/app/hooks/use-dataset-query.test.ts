import { act, waitFor } from '@testing-library/react-native';

import { DomainError } from '@core/errors/domain-error';
import { getDefinitionHash, widgetDefinitionSchema } from '@core/widgets/widgets';

import { useDatasetQueries, useDatasetQuery } from '@/hooks/use-dataset-query';
import { useRefresh } from '@/hooks/use-refresh';

import { createMember, renderHookWithProviders, setOffline, WORKSPACE } from '../support/render';

jest.useFakeTimers();

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

const definition = widgetDefinitionSchema.parse({ type: 'kpi', datasetId: 'orders' });
const options = { datasetIds: ['orders'], definition };
const DASHBOARD = {
  id: 'sales',
  workspaceId: WORKSPACE.id,
  title: 'Sales',
  ownerId: 'grace',
  state: 'published',
  widgetIds: ['widget-1'],
  updatedAt: 1,
};

function createRequest(region, widgetId = 'widget-1') {
  return { kind: 'widget', widgetId, filters: [{ field: 'region', op: 'eq', values: [region] }] };
}

function createResult(total, overrides) {
  return {
    total,
    datasetId: 'orders',
    datasetVersion: 1,
    definitionHash: getDefinitionHash(definition),
    ...overrides,
  };
}

function createVersions(version) {
  return [{ id: 'orders', workspaceId: WORKSPACE.id, version, updatedAt: 0 }];
}

/** A server whose answers the test releases one by one, in any order. */
function createManualServer() {
  const resolvers = [];
  const waitForRequests = (count) =>
    waitFor(() => expect(resolvers.length).toBeGreaterThanOrEqual(count), { timeout: 5_000 });
  return {
    answerQuery: () => new Promise((resolve) => resolvers.push(resolve)),
    waitForRequests,
    async answerRequest(requestIndex, total, overrides) {
      await waitForRequests(requestIndex + 1);
      resolvers[requestIndex](createResult(total, overrides));
      // Observers are notified on a timer.
      await advanceTime(20);
    },
  };
}

function renderQuery(renderOptions) {
  return renderHookWithProviders((region) => useDatasetQuery(createRequest(region), options), {
    initialProps: 'North',
    ...renderOptions,
  });
}

async function cacheTotal(total) {
  const { result, unmount } = await renderQuery({ answerQuery: () => createResult(total) });
  await waitFor(() => expect(result.current.data?.total).toBe(total));
  unmount();
}

test('requests made together go out as one call without duplicates', async () => {
  const requests = ['a', 'b'].map((widgetId) => createRequest('North', widgetId));
  const { result, callServer } = await renderHookWithProviders(
    () => [
      ...useDatasetQueries(requests.map((request) => ({ request, ...options }))),
      useDatasetQuery(createRequest('North', 'a'), options),
    ],
    { answerQuery: ({ widgetId }) => createResult(widgetId === 'a' ? 1 : 2) },
  );

  await waitFor(() => expect(result.current.map((query) => query.data?.total)).toEqual([1, 2, 1]));
  expect(callServer.mock.calls).toEqual([['aggregate', { requests }]]);
});

test('a refused request of a batch fails alone', async () => {
  const { result } = await renderHookWithProviders(
    () => useDatasetQueries(['a', 'b'].map((id) => ({ request: createRequest('North', id), ...options }))),
    {
      answerQuery: ({ widgetId }) =>
        widgetId === 'a' ? Promise.reject(new DomainError('dataSourceRemoved')) : createResult(2),
    },
  );

  await waitFor(() => expect(result.current.map((query) => query.status)).toEqual(['error', 'ready']));
});

test('a miss on the device does not render a loading query again', async () => {
  const server = createManualServer();
  const { result, rerender } = await renderQuery(server);
  await server.answerRequest(0, 15);
  rerender('South');
  const loadingState = result.current;

  await server.waitForRequests(2);
  await advanceTime(20);

  expect(result.current).toBe(loadingState);
});

test('the previous result is marked stale while new filters load', async () => {
  const server = createManualServer();
  const { result, rerender } = await renderQuery(server);
  await server.answerRequest(0, 15);

  rerender('South');
  expect(result.current).toMatchObject({ isStale: true, data: { total: 15 } });

  await server.answerRequest(1, 7);
  expect(result.current).toMatchObject({ isStale: false, data: { total: 7 } });
});

test('an answer that a load overtook is shown as outdated, then replaced', async () => {
  const server = createManualServer();
  const { result, setDocuments } = await renderQuery({
    ...server,
    documents: { datasetVersions: createVersions(1) },
  });
  await server.waitForRequests(1);
  await setDocuments('datasetVersions', createVersions(2));
  await advanceTime(2_000);

  await server.answerRequest(0, 15);
  expect(result.current).toMatchObject({ isOutdated: true, data: { total: 15 } });

  await server.answerRequest(1, 20, { datasetVersion: 2 });
  expect(result.current).toMatchObject({ isOutdated: false, data: { total: 20 } });
});

test('a burst of ten loads causes at most two refetches, and the last load is shown', async () => {
  let version = 1;
  const { result, callServer, setDocuments } = await renderQuery({
    answerQuery: () => createResult(version),
    documents: { datasetVersions: createVersions(version) },
  });
  await waitFor(() => expect(result.current.data?.total).toBe(1));

  while (version < 11) await setDocuments('datasetVersions', createVersions(++version));

  await waitFor(() => expect(result.current.data.total).toBe(11), { timeout: 5_000 });
  expect(callServer.mock.calls.length).toBeLessThanOrEqual(3);
});

test('after a restart the cached result is shown before the server answers', async () => {
  await cacheTotal(15);
  const server = createManualServer();
  const { result } = await renderQuery(server);

  await waitFor(() => expect(result.current).toMatchObject({ isFetching: true, data: { total: 15 } }));
  await server.answerRequest(0, 16);
  expect(result.current.data.total).toBe(16);
});

test('a result cached on an earlier day still opens offline', async () => {
  await cacheTotal(15);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3 * 86_400_000);
  const { result } = await renderQuery({ isOffline: true });
  clock.mockRestore();

  await waitFor(() => expect(result.current).toMatchObject({ status: 'ready', data: { total: 15 } }));
});

test('filters never seen have no data offline, and load on reconnection', async () => {
  const { result, rerender } = await renderQuery({
    answerQuery: ({ filters }) => createResult(filters[0].values[0] === 'North' ? 15 : 7),
  });
  await waitFor(() => expect(result.current.status).toBe('ready'));
  await setOffline(true);

  rerender('South');
  await waitFor(() => expect(result.current).toMatchObject({ status: 'offline', data: undefined }));

  await setOffline(false);
  await waitFor(() => expect(result.current.data?.total).toBe(7));
});

test('an answer for another definition is not shown', async () => {
  const { result } = await renderQuery({ answerQuery: () => createResult(15, { definitionHash: 'other' }) });

  await waitFor(() => expect(result.current.error?.reason).toBe('definitionMismatch'));
  expect(result.current.data).toBeUndefined();
});

test.each([
  ['dataSourceRemoved', undefined],
  ['serverFault', 15],
])('after the error %s the cached total is %s', async (reason, expectedTotal) => {
  await cacheTotal(15);
  const { result } = await renderQuery({ answerQuery: () => Promise.reject(new DomainError(reason)) });

  await waitFor(() => expect(result.current.error?.reason).toBe(reason));
  expect(result.current.data?.total).toBe(expectedTotal);
});

test.each(['viewer', 'analyst'])('an admin who was demoted to %s keeps no earlier result', async (role) => {
  await cacheTotal(15);
  const { result } = await renderQuery({ isOffline: true, documents: { members: [createMember(role)] } });

  await waitFor(() => expect(result.current.status).toBe('offline'));
});

test('a refresh repeats the mounted query', async () => {
  let total = 15;
  const { result } = await renderHookWithProviders(
    () => ({ query: useDatasetQuery(createRequest('North'), options), ...useRefresh() }),
    { answerQuery: () => createResult(total) },
  );
  await waitFor(() => expect(result.current.query.data?.total).toBe(15));

  total = 16;
  act(() => result.current.refresh());

  await waitFor(() =>
    expect(result.current).toMatchObject({ isRefreshing: false, query: { data: { total: 16 } } }),
  );
});

test.each([
  [1, false],
  [2, true],
])(
  'offline, with the known dataset version %d, a result of version 1 is outdated: %s',
  async (version, isOutdated) => {
    await cacheTotal(15);
    const { result } = await renderQuery({
      isOffline: true,
      documents: { datasetVersions: createVersions(version) },
    });
    await advanceTime(100);

    expect(result.current).toMatchObject({ isOutdated, data: { total: 15 } });
  },
);

test('a failed refresh keeps the fetch time of the cached result', async () => {
  await cacheTotal(15);
  const cachedAt = Date.now();
  await advanceTime(60_000);
  const { result } = await renderQuery({ answerQuery: () => Promise.reject(new DomainError('serverFault')) });

  await waitFor(() => expect(result.current.hasRefreshFailed).toBe(true));
  expect(result.current.fetchedAt).toBeLessThanOrEqual(cachedAt);
});

test.each([
  ['serverFault', 4],
  ['fieldNotOpen', 1],
])('a query that fails with %s is sent %d times in 30 seconds', async (reason, expectedCount) => {
  const { result, callServer } = await renderQuery({
    answerQuery: () => Promise.reject(new DomainError(reason)),
  });
  await waitFor(() => expect(result.current.status).toBe('error'));

  await advanceTime(30_000);

  expect(callServer).toHaveBeenCalledTimes(expectedCount);
});

test('one retry repeats every failed query', async () => {
  const answerQuery = jest.fn().mockRejectedValue(new DomainError('resultOutOfRange'));
  const { result } = await renderHookWithProviders(
    () => useDatasetQueries(['a', 'b'].map((id) => ({ request: createRequest('North', id), ...options }))),
    { answerQuery },
  );
  const getStatuses = () => result.current.map((query) => query.status);
  await waitFor(() => expect(getStatuses()).toEqual(['error', 'error']));

  answerQuery.mockResolvedValue(createResult(15));
  act(() => result.current[0].retry());

  await waitFor(() => expect(getStatuses()).toEqual(['ready', 'ready']));
});

test("a change of the dashboard's viewer fields repeats the query", async () => {
  const answerQuery = jest.fn().mockResolvedValueOnce(createResult(15)).mockResolvedValue(createResult(22));
  const { result, setDocuments } = await renderQuery({ answerQuery, documents: { dashboards: [DASHBOARD] } });
  await waitFor(() => expect(result.current.data?.total).toBe(15));

  await setDocuments('dashboards', [{ ...DASHBOARD, viewerFields: { orders: [] }, updatedAt: 2 }]);

  await waitFor(() => expect(result.current.data.total).toBe(22));
});

test.each([
  ['region', ['day'], 'offline'],
  ['day', ['region'], 'ready'],
])(
  "once %s is closed, leaving %j, a viewer's cached result for North is %s",
  async (_name, openFields, status) => {
    const createDashboards = (orders) => [{ ...DASHBOARD, viewerFields: { orders } }];
    const { result, setDocuments } = await renderQuery({
      role: 'viewer',
      answerQuery: () => createResult(15),
      documents: { dashboards: createDashboards(['day', 'region']) },
    });
    await waitFor(() => expect(result.current.data?.total).toBe(15));
    await setOffline(true);

    await setDocuments('dashboards', createDashboards(openFields));
    await advanceTime(100);

    expect([result.current.status, result.current.data?.total]).toEqual([
      status,
      status === 'ready' ? 15 : undefined,
    ]);
  },
);
