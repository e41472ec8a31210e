import { MEBIBYTE } from '@core/common/limits';
import { MS_PER_DAY } from '@core/time/calendar';
import { getDatabase } from '@server/platform/firebase';
import { createDashboard } from '@test/support/content';
import { createTeam, createUser, server } from '@test/support/server';
import { range } from 'd3-array';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

const expectRefusal = (call, reason) => expect(call).rejects.toMatchObject({ details: { reason } });

async function seedDocuments(collection, count, data) {
  const batch = getDatabase().batch();
  for (let index = 0; index < count; index++) batch.create(getDatabase().collection(collection).doc(), data);
  await batch.commit();
}

test('every function has maxInstances', () => {
  const unboundedNames = Object.keys(server).filter(
    (name) => typeof server[name].__endpoint.maxInstances !== 'number',
  );
  expect(unboundedNames).toEqual([]);
});

describe('workspaces per account', () => {
  const createWorkspaces = (user, count) =>
    Promise.allSettled(range(count).map(() => user.call('createWorkspace', { name: 'Sales Ops' })));

  test('a burst creates exactly ten', async () => {
    const outcomes = await createWorkspaces(await createUser(), 13);
    const errors = outcomes.flatMap(({ reason }) => reason ?? []);
    expect(errors.map(({ details }) => details.reason)).toEqual(Array(3).fill('tooManyWorkspaces'));
  });

  test('a deleted workspace does not count', async () => {
    const user = await createUser();
    const [{ value }] = await createWorkspaces(user, 10);
    await user.call('deleteWorkspace', value);
    expect(await createWorkspaces(user, 1)).toMatchObject([{ status: 'fulfilled' }]);
  });
});

test('a workspace has at most 500 open invites, besides its used ones', async () => {
  const { admin, workspaceId } = await createTeam();
  const input = { workspaceId, role: 'viewer' };
  await seedDocuments('invites', 498, {
    ...input,
    code: '',
    usedCount: 0,
    expiresAt: new Date(Date.now() + MS_PER_DAY),
  });
  await admin.call('createInvite', input);
  await expectRefusal(admin.call('createInvite', input), 'tooManyInvites');
});

test('a workspace has at most 1,000 dashboards', async () => {
  const { analyst, workspaceId } = await createTeam();
  await seedDocuments('dashboards', 999, { workspaceId });
  await createDashboard(analyst, workspaceId);
  await expectRefusal(createDashboard(analyst, workspaceId), 'tooManyDashboards');
});

test('the images of all dashboards of a workspace share 2,000 MiB', async () => {
  const { analyst, workspaceId } = await createTeam();
  async function saveImage() {
    const { dashboardId } = await createDashboard(analyst, workspaceId);
    const part = { imageId: 'photo', partIndex: 0, partCount: 1, base64: 'AAAA' };
    await analyst.call('saveImagePart', { dashboardId, part });
    return getDatabase().doc(`dashboards/${dashboardId}/images/photo_0`);
  }
  await (await saveImage()).update({ byteCount: 2_000 * MEBIBYTE - 4 });
  await saveImage();
  await expectRefusal(saveImage(), 'imageStorageFull');
});

test("an account's 10,001st query in ten minutes is refused", async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());
  const user = await createUser();
  for (let count = 0; count < 10_000; count++) await user.call('aggregate', { requests: [] });
  await expectRefusal(user.call('aggregate', { requests: [] }), 'rateLimited');
});
