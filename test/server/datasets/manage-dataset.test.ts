import { MS_PER_DAY } from '@core/time/calendar';
import { getVersionRef } from '@server/datasets/dataset-access';
import { getLoaderKeysQuery } from '@server/datasets/loader/loader-keys';
import { getDatasetRef } from '@server/datasets/stored-dataset';
import { createDashboard, createDataset, createWidgetDefinition } from '@test/support/content';
import { createTeam, createUser } from '@test/support/server';
import { Timestamp } from 'firebase-admin/firestore';
import { describe, expect, test } from 'vitest';

import {
  countDocuments,
  expectRefusal,
  readAmounts,
  readDataset,
  runJobs,
  runScheduledPurge,
  setUpAmounts,
} from './support';

test.each([
  ['appendRows', { rows: [] }],
  ['getEditableRows', {}],
  ['editRows', { corrections: [] }],
  ['undoLoad', { loadId: 'any' }],
  ['renameDataset', { name: 'Renamed' }],
  ['getDatasetUsage', {}],
  ['archiveDataset', {}],
  ['restoreDataset', {}],
  ['createLoaderKey', {}],
  ['listLoaderKeys', {}],
  ['revokeLoaderKey', { keyId: 'any' }],
])('%s is refused to everyone but the owner and admins', async (name, properties) => {
  const { admin, analyst, viewer, workspaceId } = await createTeam();
  const input = { ...properties, datasetId: await createDataset(admin, workspaceId) };
  await expectRefusal(analyst.call(name, input), 'notOwner');
  await expectRefusal(viewer.call(name, input), 'roleNotAllowed');
  await expectRefusal((await createUser()).call(name, input), 'notMember');
});

test('an admin renames an analyst’s dataset without changing its last refresh', async () => {
  const { admin, datasetId } = await setUpAmounts([1]);
  const original = await readDataset(datasetId);
  await admin.call('renameDataset', { datasetId, name: 'Invoices' });
  expect(await readDataset(datasetId)).toEqual({ ...original, name: 'Invoices' });
});

test('getDatasetUsage counts the widgets of drafts and published dashboards, not of deleted ones', async () => {
  const { admin, analyst, workspaceId } = await createTeam();
  const datasetId = await createDataset(analyst, workspaceId);
  const widget = createWidgetDefinition(datasetId);
  const unrelatedWidget = createWidgetDefinition(await createDataset(analyst, workspaceId));
  await createDashboard(analyst, workspaceId, { widgets: [widget, widget, unrelatedWidget] });
  await createDashboard(admin, workspaceId, { widgets: [widget], isPublished: false });
  const { dashboardId } = await createDashboard(admin, workspaceId, { widgets: [widget] });
  await admin.call('setDashboardState', { dashboardId, state: 'archived' });
  expect(await analyst.call('getDatasetUsage', { datasetId })).toEqual({ widgetCount: 3, dashboardCount: 2 });
});

describe('a deleted dataset', () => {
  async function setUpArchivedDataset(ageDays) {
    const { admin, analyst, workspaceId, datasetId } = await setUpAmounts([1, 2]);
    await runJobs(datasetId);
    await analyst.call('createLoaderKey', { datasetId });
    await analyst.call('archiveDataset', { datasetId });
    await getDatasetRef(datasetId).update({
      archivedAt: Timestamp.fromMillis(Date.now() - ageDays * MS_PER_DAY),
    });
    return { admin, analyst, workspaceId, datasetId };
  }

  test('raises its version, so that open dashboards notice', async () => {
    const { datasetId } = await setUpArchivedDataset(0);
    expect((await getVersionRef(datasetId).get()).get('version')).toBe(2);
  });

  test('is restored with its rows on day 29', async () => {
    const { analyst, datasetId } = await setUpArchivedDataset(29);
    await runScheduledPurge();
    await analyst.call('restoreDataset', { datasetId });
    expect((await readDataset(datasetId)).archivedAt).toBeNull();
    expect(await readAmounts(datasetId)).toEqual([1, 2]);
  });

  test('cannot be restored on day 31, even before the purge', async () => {
    const { analyst, datasetId } = await setUpArchivedDataset(31);
    await expectRefusal(analyst.call('restoreDataset', { datasetId }), 'datasetNotFound');
  });

  test('frees the time zone as soon as it is deleted for good', async () => {
    const { admin, analyst, workspaceId, datasetId } = await setUpArchivedDataset(0);
    const changeTimeZone = () => admin.call('updateWorkspace', { workspaceId, timeZone: 'Asia/Tokyo' });
    await expectRefusal(changeTimeZone(), 'timeZoneFixed');
    await analyst.call('deleteArchivedDataset', { datasetId });
    await expect(changeTimeZone()).resolves.toBeNull();
  });

  test('cannot be restored once it is deleted for good', async () => {
    const { analyst, datasetId } = await setUpArchivedDataset(0);
    await analyst.call('deleteArchivedDataset', { datasetId });
    await expectRefusal(analyst.call('restoreDataset', { datasetId }), 'datasetNotFound');
  });

  test('is purged by a job once it is deleted for good', async () => {
    const { analyst, datasetId } = await setUpArchivedDataset(0);
    await analyst.call('deleteArchivedDataset', { datasetId });
    await runJobs(datasetId);
    expect(await getDatasetRef(datasetId).listCollections()).toEqual([]);
  });

  test('is not deleted for good after someone has restored it', async () => {
    const { admin, analyst, datasetId } = await setUpArchivedDataset(0);
    await admin.call('restoreDataset', { datasetId });
    await expectRefusal(analyst.call('deleteArchivedDataset', { datasetId }), 'datasetNotArchived');
  });

  test('is purged with its rows, segments, history and keys on day 31', async () => {
    const { datasetId } = await setUpArchivedDataset(31);
    await runScheduledPurge();
    expect(await getDatasetRef(datasetId).listCollections()).toEqual([]);
    expect(await countDocuments(getLoaderKeysQuery(datasetId))).toBe(0);
    expect((await getDatasetRef(datasetId).get()).exists).toBe(false);
    expect((await getVersionRef(datasetId).get()).exists).toBe(false);
  });
});
