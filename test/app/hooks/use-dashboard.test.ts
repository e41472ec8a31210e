import { waitFor } from '@testing-library/react-native';

import { useDashboard } from '@/hooks/use-dashboard';

import { renderHookWithProviders, WORKSPACE } from '../support/render';

jest.useFakeTimers();

const dashboard = {
  id: 'sales',
  workspaceId: WORKSPACE.id,
  title: 'Sales',
  ownerId: 'another-user',
  state: 'published',
  widgetIds: ['sales_1', 'sales_0'],
  updatedAt: 0,
};
const widgets = ['sales_0', 'sales_1'].map((id) => ({ id, dashboardId: 'sales', type: 'kpi', order: 0 }));

async function renderDashboard(role) {
  const view = await renderHookWithProviders(() => useDashboard('sales'), {
    role,
    documents: { dashboards: [dashboard], widgets },
  });
  await waitFor(() => expect(view.result.current.status).toBe('ready'));
  return view;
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

test('a listener that failed with a server fault restarts by itself', async () => {
  const { result, failListeners } = await renderDashboard('viewer');

  await failListeners({ collection: 'widgets' }, 'serverFault');
  expect(result.current.status).toBe('error');

  await waitFor(() => expect(result.current).toMatchObject({ status: 'ready', phase: 'synced' }));
});
