import { getBookmarkId } from '@/schemas/bookmarks';
import { formatImageUrl, splitImage } from '@core/dashboards/dashboard-images';
import { MS_PER_DAY } from '@core/time/calendar';
import { getDatabase } from '@server/platform/firebase';
import { createDashboard, createWidgetDefinition } from '@test/support/content';
import { createTeam, server } from '@test/support/server';
import { Timestamp } from 'firebase-admin/firestore';
import { describe, expect, it } from 'vitest';

const getPastTimestamp = (dayCount) => Timestamp.fromMillis(Date.now() - dayCount * MS_PER_DAY);

/** Returns the references of a new dashboard, then of its widget, its image and a bookmark. */
async function createDashboardDocuments() {
  const { workspaceId, analyst, viewer } = await createTeam();
  const { dashboardId, widgetIds } = await createDashboard(analyst, workspaceId, {
    widgets: [createWidgetDefinition('orders')],
  });
  await analyst.call('saveImagePart', { dashboardId, part: splitImage('photo', 'AAAA')[0] });
  const bookmarkPath = `bookmarks/${getBookmarkId(dashboardId, viewer.userId, 0)}`;
  await getDatabase().doc(bookmarkPath).set({ workspaceId, dashboardId, userId: viewer.userId });
  return [
    `dashboards/${dashboardId}`,
    `widgets/${widgetIds[0]}`,
    `dashboards/${dashboardId}/images/photo_0`,
    bookmarkPath,
  ].map((path) => getDatabase().doc(path));
}

async function purgeAndCountRemaining(documentRefs) {
  await server.purgeDashboards.run({});
  return (await getDatabase().getAll(...documentRefs)).filter(({ exists }) => exists).length;
}

describe('purgeDashboards', () => {
  it('keeps everything 29 days after deletion', async () => {
    const documentRefs = await createDashboardDocuments();
    await documentRefs[0].update({ state: 'archived', archivedAt: getPastTimestamp(29) });
    expect(await purgeAndCountRemaining(documentRefs)).toBe(4);
  });

  it('deletes the dashboard, its widgets, images and bookmarks after 31 days', async () => {
    const documentRefs = await createDashboardDocuments();
    await documentRefs[0].update({ state: 'archived', archivedAt: getPastTimestamp(31) });
    expect(await purgeAndCountRemaining(documentRefs)).toBe(0);
  });

  it('keeps an old dashboard that is not archived', async () => {
    const documentRefs = await createDashboardDocuments();
    await documentRefs[0].update({ updatedAt: getPastTimestamp(400) });
    expect(await purgeAndCountRemaining(documentRefs)).toBe(4);
  });
});

describe('an image part', () => {
  it.each([
    { isUsed: false, ageDays: 2, expectedCount: 0 },
    { isUsed: false, ageDays: 0.5, expectedCount: 1 },
    { isUsed: true, ageDays: 2, expectedCount: 1 },
  ])('is purged only when unused for a day: %j', async ({ isUsed, ageDays, expectedCount }) => {
    const { workspaceId, analyst } = await createTeam();
    const dashboardId = crypto.randomUUID();
    const imageUrl = formatImageUrl({ dashboardId, imageId: isUsed ? 'photo' : 'other', partCount: 1 });
    await createDashboard(analyst, workspaceId, {
      newDashboardId: dashboardId,
      widgets: [{ type: 'image', imageUrl }],
    });
    await analyst.call('saveImagePart', { dashboardId, part: splitImage('photo', 'AAAA')[0] });
    const partRef = getDatabase().doc(`dashboards/${dashboardId}/images/photo_0`);
    await partRef.update({ uploadedAt: getPastTimestamp(ageDays) });
    expect(await purgeAndCountRemaining([partRef])).toBe(expectedCount);
  });
});

it('the daily purge counts an image part of 1.1.1 towards its workspace’s quota', async () => {
  const [dashboardRef, , partRef] = await createDashboardDocuments();
  await partRef.set(splitImage('photo', 'AAAA')[0]);
  await server.purgeDashboards.run({});

  const workspaceId = (await dashboardRef.get()).get('workspaceId');
  expect((await partRef.get()).data()).toMatchObject({ workspaceId, byteCount: 4, base64: 'AAAA' });
});
