// The fixture holds every document of a workspace as release 1.1.1 wrote it, and the answers that 1.1.1 gave.
// Customers' databases hold the same, so never edit it: a release that changes a format keeps these tests passing.
import { getImagePartPaths, imagePartSchema, parseImageUrl } from '@core/dashboards/dashboard-images';
import { dashboardSchema } from '@core/dashboards/dashboards';
import { datasetSchema } from '@core/datasets/datasets';
import { MS_PER_DAY } from '@core/time/calendar';
import { widgetSchema } from '@core/widgets/widgets';
import { inviteSchema } from '@core/workspaces/invites';
import { memberSchema, workspaceSchema } from '@core/workspaces/workspaces';
import { createUser, serveHttpFunction, server } from '@test/support/server';
import { beforeAll, describe, expect, test, vi } from 'vitest';

import { bookmarkSchema } from '@/schemas/bookmarks';
import { globalFilterSchema } from '@/schemas/global-filter';

import { readPreviewRows, runJobs } from '../datasets/support';
import fixture from './fixtures/1.1.1.json';
import { allowRounding, createAppReader, extractValues, restoreDocuments } from './support';

const { workspaceId, datasetIds, dashboardIds, answers } = fixture;
const users = {};

beforeAll(async () => {
  // The invite expires, and the global filter is relative to today.
  const now = Date.parse(fixture.writtenAt) + MS_PER_DAY;
  vi.useFakeTimers({ toFake: ['Date'], now, shouldAdvanceTime: true });
  await restoreDocuments(fixture.documents);
  for (const uid of ['admin', 'analyst', 'viewer']) {
    users[uid] = {
      ...(await createUser(uid, { uid, email: `${uid}@acme.example` })),
      ...createAppReader(uid),
    };
  }
});

async function expectSameAnswer({ name, userId, request, values }) {
  expect(extractValues(await users[userId].call('aggregate', request)), name).toEqual(allowRounding(values));
}

async function sumAmounts(datasetId) {
  const widget = { type: 'kpi', datasetId, measure: 'Amount', aggregation: 'sum' };
  return (await users.analyst.call('aggregate', { widget })).total;
}

async function postReturns(batchId, body) {
  const url = `${await serveHttpFunction(server.load)}?datasetId=${datasetIds.returns}&batchId=${batchId}`;
  const headers = { Authorization: `Bearer ${fixture.loaderKey}`, 'Content-Type': 'text/csv' };
  return (await fetch(url, { method: 'POST', headers, body })).json();
}

test.each(answers)('the numbers are the same for $name', expectSameAnswer);

describe('the app reads', () => {
  test('the workspace settings', async () => {
    expect(await users.viewer.readDocument(workspaceSchema, `workspaces/${workspaceId}`)).toMatchObject({
      name: 'Sales Ops',
      timeZone: 'Europe/Berlin',
      weekStart: 'sunday',
    });
  });

  test('a member', async () => {
    expect(await users.admin.readDocument(memberSchema, `members/${workspaceId}_admin`)).toMatchObject({
      role: 'admin',
      displayName: 'Ada Okafor',
    });
  });

  test('the open invite', async () => {
    expect(await users.admin.readList(inviteSchema, 'invites', { workspaceId })).toContainEqual(
      expect.objectContaining({ code: fixture.inviteCode, role: 'analyst' }),
    );
  });

  test('a dataset with its calculated fields', async () => {
    const path = `datasets/${datasetIds.orders}`;
    const { fields, calculatedFields } = fixture.documents[path];
    expect(await users.analyst.readDocument(datasetSchema, path)).toMatchObject({
      name: 'Orders',
      rowCount: 61,
      fields,
      calculatedFields,
    });
  });

  test.each(Object.entries(dashboardIds))(
    'the %s dashboard with every widget option',
    async (_name, dashboardId) => {
      const path = `dashboards/${dashboardId}`;
      const { title, state, widgetIds, leadWidget } = fixture.documents[path];
      expect(await users.analyst.readDocument(dashboardSchema, path)).toMatchObject({
        title,
        state,
        widgetIds,
        leadWidget: { title: leadWidget.title },
      });
      for (const widgetPath of widgetIds.map((widgetId) => `widgets/${widgetId}`)) {
        const { key, type, title, options } = fixture.documents[widgetPath];
        expect(await users.analyst.readDocument(widgetSchema, widgetPath)).toMatchObject({
          key,
          type,
          title,
          options,
        });
      }
    },
  );

  test('the image', async () => {
    const widgets = await users.viewer.readList(widgetSchema, 'widgets', {
      dashboardId: dashboardIds.overview,
    });
    const paths = getImagePartPaths(parseImageUrl(widgets.find(({ type }) => type === 'image').imageUrl));
    const parts = await Promise.all(paths.map((path) => users.viewer.readDocument(imagePartSchema, path)));
    expect(parts.map((part) => part.base64).join('')).toBe(fixture.imageBase64);
  });

  test('the bookmarks', async () => {
    const owner = { workspaceId, dashboardId: dashboardIds.overview, userId: 'viewer' };
    expect(await users.viewer.readList(bookmarkSchema, 'bookmarks', owner)).toMatchObject(fixture.bookmarks);
  });

  test('the global filter', async () => {
    const { filters } = await users.viewer.readDocument(
      globalFilterSchema,
      `globalFilters/${workspaceId}_viewer`,
    );
    expect(filters).toMatchObject(fixture.globalFilters);
  });
});

test('the invite admits a new analyst', async () => {
  const guest = await createUser('guest');
  await guest.call('redeemInvite', { code: fixture.inviteCode });
  const member = await users.admin.readDocument(memberSchema, `members/${workspaceId}_${guest.userId}`);
  expect(member.role).toBe('analyst');
});

test('a repeat of a batch that was loaded before the upgrade adds nothing', async () => {
  expect(await postReturns('monday', 'Reason,Amount\nDamaged,12.5\nLate,30\n')).toMatchObject({
    duplicate: true,
  });
});

test('the loader key appends rows', async () => {
  await postReturns('tuesday', 'Reason,Amount\nLate,7\n');
  expect(await sumAmounts(datasetIds.returns)).toBe(49.5);
});

test('a replacement from before the upgrade is undone', async () => {
  const { undoableLoadId } = await users.analyst.readDocument(datasetSchema, `datasets/${datasetIds.budget}`);
  await users.analyst.call('undoLoad', { datasetId: datasetIds.budget, loadId: undoableLoadId });
  expect(await sumAmounts(datasetIds.budget)).toBe(300);
});

test('a deleted dataset is restored', async () => {
  await users.analyst.call('restoreDataset', { datasetId: datasetIds.leads });
  expect(await sumAmounts(datasetIds.leads)).toBe(8);
});

describe('after the pending job and every scheduled function have run', () => {
  beforeAll(async () => {
    await runJobs(datasetIds.orders);
    const scheduledFunctions = Object.values(server).filter(({ __endpoint }) => __endpoint.scheduleTrigger);
    for (const scheduledFunction of scheduledFunctions) await scheduledFunction.run({});
  });

  test('the row preview is complete', async () => {
    expect(await readPreviewRows(datasetIds.orders)).toEqual(fixture.orderRows);
  });

  test('every number is still the same', async () => {
    for (const answer of answers) await expectSameAnswer(answer);
  });
});
