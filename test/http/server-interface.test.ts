import { callOverHttp, loadCsv } from '@dev/client/http';
import { getDatabase } from '@server/platform/firebase';
import { createDashboard, createDataset, createWidgetDefinition } from '@test/support/content';
import { createTeam } from '@test/support/http';
import { expect, test } from 'vitest';

test("a viewer's aggregate includes the rows that a loader posted", async () => {
  const { workspaceId, analyst, viewer } = await createTeam();
  const datasetId = await createDataset(analyst, workspaceId);
  const { widgetIds } = await createDashboard(analyst, workspaceId, {
    widgets: [createWidgetDefinition(datasetId)],
  });
  await loadCsv(analyst, datasetId, 'region,amount,day\nSouth,20,2026-06-04\n');

  expect(await viewer.call('aggregate', { widgetId: widgetIds[0] })).toMatchObject({
    groups: [
      { label: 'South', value: 27 },
      { label: 'North', value: 15 },
    ],
    notApplied: [],
  });
});

test('a trigger writes the row documents after a load', async () => {
  const { workspaceId, analyst } = await createTeam();
  const rows = getDatabase().collection(`datasets/${await createDataset(analyst, workspaceId)}/rows`);
  await expect.poll(async () => (await rows.get()).size, { timeout: 60_000, interval: 250 }).toBe(3);
});

test('a call without a session is refused', async () => {
  await expect(callOverHttp('createWorkspace', { name: 'Sales Ops' })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('a refusal carries its code and reason', async () => {
  const { workspaceId, viewer } = await createTeam();
  await expect(createDataset(viewer, workspaceId)).rejects.toMatchObject({
    code: 'permission-denied',
    details: { reason: 'roleNotAllowed' },
  });
});
