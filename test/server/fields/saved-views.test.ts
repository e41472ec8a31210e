import { randomUUID } from 'node:crypto';

import { getDatabase } from '@server/platform/firebase';
import { createDashboard, createDataset } from '@test/support/content';
import { beforeEach, expect, test } from 'vitest';

import { ENGLISH, KPI, NORTH } from '../alerts/support';
import { setUpOrders } from './support';

const CONDITION = { kind: 'above', threshold: 100 };

let orders;
let dashboard;

beforeEach(async () => {
  orders = await setUpOrders();
  const { analyst, workspaceId, datasetId } = orders;
  dashboard = await createDashboard(analyst, workspaceId, {
    widgets: [{ ...KPI, datasetId }],
    viewerFields: { [datasetId]: ['region'] },
    defaultView: { filters: [NORTH], pinnedFields: [] },
  });
});

function saveBookmark({ userId }, name, filters) {
  return getDatabase()
    .collection('bookmarks')
    .add({ dashboardId: dashboard.dashboardId, userId, name, filters });
}

function saveAlert(user, filters) {
  const source = { widgetId: dashboard.widgetIds[0], filters };
  const { workspaceId } = orders;
  return user.call('saveAlert', {
    ...ENGLISH,
    workspaceId,
    alertId: randomUUID(),
    source,
    condition: CONDITION,
  });
}

async function findAffectedViews(change) {
  return (await orders.call('listBrokenWidgets', change)).views;
}

test('a deletion names the caller’s bookmarks and alerts, and only counts those of others', async () => {
  for (const user of [orders.analyst, orders.viewer]) {
    await saveBookmark(user, user.email, [NORTH]);
    await saveBookmark(user, 'Unfiltered', []);
    await saveAlert(user, [NORTH]);
    await saveAlert(user, []);
  }
  expect(await findAffectedViews({ name: 'region' })).toEqual({
    defaultViewTitles: ['Sales'],
    bookmarkNames: [orders.analyst.email],
    otherBookmarkCount: 1,
    alerts: [{ subject: expect.objectContaining({ title: 'Revenue' }), condition: CONDITION }],
    otherAlertCount: 1,
  });
});

test('an alert counts if its widget breaks', async () => {
  await saveAlert(orders.viewer, []);
  expect((await findAffectedViews({ name: 'amount' })).otherAlertCount).toBe(1);
});

test('a bookmark is found after its field was renamed', async () => {
  await saveBookmark(orders.analyst, 'North', [NORTH]);
  await orders.saveField('region', { newName: 'area' });
  expect((await findAffectedViews({ name: 'area' })).bookmarkNames).toEqual(['North']);
});

test('a bookmark is found by the measure that it ranks by', async () => {
  const metric = { datasetId: orders.datasetId, measure: { field: 'amount', aggregation: 'sum' } };
  const ranking = { field: 'region', op: 'metric', values: [], condition: { kind: 'top', value: 1, metric } };
  await saveBookmark(orders.analyst, 'Best region', [ranking]);
  expect((await findAffectedViews({ name: 'amount' })).bookmarkNames).toEqual(['Best region']);
});

test.each([
  ['text', ['June']],
  ['datetime', []],
])('changing a date to %s affects the bookmarks %j', async (type, expectedNames) => {
  await saveBookmark(orders.analyst, 'June', [{ field: 'day', op: 'between', values: ['2026-06-01', null] }]);
  expect((await findAffectedViews({ name: 'day', type })).bookmarkNames).toEqual(expectedNames);
});

test('a bookmark on a looked-up field is named when its source is deleted', async () => {
  const fields = ['region', 'manager'].map((name) => ({ name, type: 'text' }));
  const lookupDatasetId = await createDataset(orders.analyst, orders.workspaceId, { fields });
  await orders.call('saveLookup', {
    field: 'region',
    lookupDatasetId,
    lookupField: 'region',
    fields: ['manager'],
  });
  await saveBookmark(orders.analyst, 'Ana', [{ field: 'manager', op: 'eq', values: ['Ana'] }]);
  expect((await findAffectedViews({ datasetId: lookupDatasetId, name: 'manager' })).bookmarkNames).toEqual([
    'Ana',
  ]);
});
