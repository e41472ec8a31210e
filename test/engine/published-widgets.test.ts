import { dashboardSchema } from '@core/dashboards/dashboards';
import { createQueryDocuments } from '@server/queries/query-documents';
import { expect, it, vi } from 'vitest';

/** By path. */
const storedDocuments = vi.hoisted(() => new Map());

vi.mock('@server/platform/firebase', async (importOriginal) => ({
  ...(await importOriginal()),
  getDatabase: () => ({
    collection: (name) => ({ doc: (id) => ({ id, path: `${name}/${id}` }) }),
    getAll: async (...refs) =>
      refs.map(({ id, path }) => ({
        id,
        exists: storedDocuments.has(path),
        data: () => storedDocuments.get(path),
      })),
  }),
}));

function saveDashboard(id, revision, state) {
  const data = {
    workspaceId: 'acme',
    title: id,
    ownerId: 'owner',
    state,
    widgetIds: [`${id}_0`],
    revision,
    updatedAt: revision,
  };
  storedDocuments.set(`dashboards/${id}`, data);
  storedDocuments.set(`widgets/${id}_0`, { title: `Revision ${revision}` });
  return dashboardSchema.parse({ ...data, id });
}

function readWidget(dashboard) {
  return createQueryDocuments({ userId: 'viewer' }).readWidget(dashboard, dashboard.widgetIds[0]);
}

it('gives the widget of the revision that authorised the call', async () => {
  await readWidget(saveDashboard('sales', 1, 'published'));
  expect(await readWidget(saveDashboard('sales', 2, 'published'))).toEqual({ title: 'Revision 2' });
});

it.each(['draft', 'published'])(
  'refuses a widget that was saved as %s after its dashboard was read',
  async (state) => {
    const dashboard = saveDashboard(state, 1, 'published');
    saveDashboard(dashboard.id, 2, state);
    await expect(readWidget(dashboard)).rejects.toMatchObject({ reason: 'serverBusy' });
  },
);

it('refuses a widget whose dashboard was purged after it was read', async () => {
  const dashboard = saveDashboard('purged', 1, 'published');
  storedDocuments.delete('dashboards/purged');
  await expect(readWidget(dashboard)).rejects.toMatchObject({ reason: 'serverBusy' });
});
