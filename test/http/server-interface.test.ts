import { callOverHttp, loadCsv, postJson } from '@dev/client/http';
import { signInOverHttp } from '@dev/client/sign-in';
import { FUNCTIONS_URL } from '@dev/stack/environment';
import {
  createDashboard,
  createDataset,
  createEmailAddress,
  createWidgetDefinition,
} from '@test/support/content';
import { createTeam, createUser } from '@test/support/http';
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

test('a token from the complete sign-in is accepted', async () => {
  const user = await signInOverHttp(createEmailAddress());
  expect(await user.call('createWorkspace', { name: 'Sales Ops' })).toHaveProperty('workspaceId');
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

test('a documented callable answers under its plain name', async () => {
  const { idToken } = await createUser();
  const body = await postJson(`${FUNCTIONS_URL}/createWorkspace`, { data: { name: 'Sales Ops' } }, idToken);
  expect(body).toHaveProperty('result.workspaceId');
});

test.each(['api', 'api/constructor', 'api/purgeDatasets', 'api/commitUpload'])(
  'the gateway has no callable at %s',
  async (path) => {
    await expect(postJson(`${FUNCTIONS_URL}/${path}`, { data: {} })).rejects.toMatchObject({
      code: 'not-found',
    });
  },
);
