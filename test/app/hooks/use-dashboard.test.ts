import { waitFor } from '@testing-library/react-native';

import { DomainError } from '@core/errors/domain-error';

import { useDashboard } from '@/hooks/use-dashboard';
import { useLiveQuery } from '@/hooks/use-live-read';
import { bookmarkSchema } from '@/schemas/bookmarks';

import { renderHookWithProviders, WORKSPACE } from '../support/render';

jest.useFakeTimers();

const dashboard = {
  id: 'sales',
  workspaceId: WORKSPACE.id,
  title: 'Sales',
  ownerId: 'another-user',
  state: 'published',
  widgetIds: ['sales_1', 'sales_0'],
  revision: 1,
  updatedAt: 0,
};
const widgets = ['sales_0', 'sales_1'].map((id) => ({ id, dashboardId: 'sales', type: 'kpi', order: 0 }));
const nextRevision = { ...dashboard, revision: 2 };
const nextWidgets = widgets.map((widget) => ({ ...widget, title: 'New' }));

/** Each call is a new start of the app. `shownTitles` collects the first widget's title from every render. */
async function renderDashboard(role, { documents, ...options } = {}) {
  const shownTitles = new Set();
  function useSubject() {
    const read = useDashboard('sales');
    if (read.data) shownTitles.add(read.data.widgets[0].title);
    return read;
  }
  const view = await renderHookWithProviders(useSubject, {
    role,
    documents: { dashboards: [dashboard], widgets, ...documents },
    ...options,
  });
  await waitFor(() => expect(view.result.current.status).toBe('ready'));
  return { ...view, shownTitles };
}

test("widgets come in the dashboard's order", async () => {
  const { result } = await renderDashboard('viewer');

  expect(result.current.data.widgets.map(({ id }) => id)).toEqual(['sales_1', 'sales_0']);
});

test.each([
  ['viewer', { state: 'draft' }],
  ['admin', { state: 'archived' }],
  ['admin', { workspaceId: 'another-workspace' }],
])('for the role %s a dashboard with %j is unavailable', async (role, change) => {
  const { result, setDocuments } = await renderDashboard(role);

  await setDocuments('dashboards', [{ ...dashboard, ...change }]);

  await waitFor(() => expect(result.current).toMatchObject({ status: 'ready', data: null }));
});

test('a refused dashboard is available again once it is republished', async () => {
  const { result, setDocuments, failListeners } = await renderDashboard('viewer');
  await setDocuments('dashboards', [{ ...dashboard, state: 'draft' }]);
  await waitFor(() => expect(result.current.data).toBeNull());
  await failListeners({ id: 'sales' }, 'accessDenied');

  await setDocuments('dashboards', [dashboard]);

  await waitFor(() => expect(result.current.data?.widgets).toHaveLength(2));
});

test('a dashboard on the portal needs no listener of its own', async () => {
  const { listSources } = await renderDashboard('viewer');

  expect(JSON.stringify(listSources().map(({ id, where }) => [id, where]))).not.toContain('sales');
});

test('the widgets of a revision are fetched once, also across restarts', async () => {
  (await renderDashboard('viewer')).unmount();

  const { fetchWidgets } = await renderDashboard('viewer');

  expect(fetchWidgets).not.toHaveBeenCalled();
});

test('a draft’s widgets are fetched again after a restart', async () => {
  const documents = { dashboards: [{ ...dashboard, state: 'draft' }] };
  (await renderDashboard('admin', { documents })).unmount();

  const { fetchWidgets } = await renderDashboard('admin', { documents });

  expect(fetchWidgets).toHaveBeenCalledTimes(1);
});

test('a dashboard does not open with the widgets of an earlier revision', async () => {
  (await renderDashboard('viewer')).unmount();

  const { shownTitles } = await renderDashboard('viewer', {
    documents: { dashboards: [nextRevision], widgets: nextWidgets },
  });

  expect([...shownTitles]).toEqual(['New']);
});

test('offline, a dashboard opens with the widgets that the device has', async () => {
  (await renderDashboard('viewer')).unmount();

  const { result } = await renderDashboard('viewer', {
    documents: { dashboards: [nextRevision] },
    isOffline: true,
  });

  expect(result.current.data.widgets).toHaveLength(2);
});

test('an open dashboard follows a save', async () => {
  const { result, setDocuments, setDocumentsSilently } = await renderDashboard('viewer');

  setDocumentsSilently('widgets', nextWidgets);
  await setDocuments('dashboards', [nextRevision]);

  await waitFor(() => expect(result.current.data.widgets[0].title).toBe('New'));
});

test('an open dashboard keeps its widgets while their renewal fails', async () => {
  const { result, setDocuments, fetchWidgets } = await renderDashboard('viewer');
  fetchWidgets.mockRejectedValue(new DomainError('serverFault'));

  await setDocuments('dashboards', [nextRevision]);

  await waitFor(() => expect(result.current.status).toBe('error'));
  expect(result.current.data.widgets).toHaveLength(2);
});

describe('a listener', () => {
  const source = { collection: 'bookmarks', where: { dashboardId: 'sales' }, schema: bookmarkSchema };
  const SYNCED = { status: 'ready', phase: 'synced' };

  async function renderListener() {
    const view = await renderHookWithProviders(() => ({
      read: useLiveQuery(source),
      content: useDashboard('sales').data,
    }));
    await waitFor(() => expect(view.result.current).toMatchObject({ read: SYNCED, content: null }));
    return view;
  }

  it('restarts by itself after a server fault', async () => {
    const { result, failListeners } = await renderListener();

    await failListeners({ collection: 'bookmarks' }, 'serverFault');
    expect(result.current.read.status).toBe('error');

    await waitFor(() => expect(result.current.read).toMatchObject(SYNCED));
  });

  it('restarts if its refusal arrives after the dashboard has returned to the portal', async () => {
    const { result, failListeners, setDocuments } = await renderListener();
    await setDocuments('dashboards', [dashboard]);
    await waitFor(() => expect(result.current.content).toBeTruthy());

    await failListeners({ collection: 'bookmarks' }, 'accessDenied');

    expect(result.current.read).toMatchObject(SYNCED);
  });
});
