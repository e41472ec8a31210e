import { waitFor } from '@testing-library/react-native';

import { useDashboard } from '@/hooks/use-dashboard';

import { renderHookWithProviders, WORKSPACE } from '../support/render';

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
