import { getDatabase } from '@server/platform/firebase';
import { RECENT_DOCUMENT_MS } from '@server/queries/document-reader';
import { DocumentReference } from 'firebase-admin/firestore';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { NORTH, publishOrders, setUpGroup } from '../access/support';

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

/** A team whose viewer has just queried a published total of 22 twice, which makes its documents recent. */
async function setUpRecentCall() {
  const team = await setUpGroup();
  const orders = await publishOrders(team);
  await orders.queryTotal(team.viewer);
  await orders.queryTotal(team.viewer);
  return { ...team, ...orders, queryAgain: () => orders.queryTotal(team.viewer) };
}

/** The collections in each round trip of `call`, and whether it asked for whole documents. */
async function recordRoundTrips(call) {
  const getAll = vi.spyOn(getDatabase(), 'getAll');
  await call();
  return getAll.mock.calls.map((parameters) => {
    const refs = parameters.filter((parameter) => parameter instanceof DocumentReference);
    return {
      collections: refs.map((ref) => ref.parent.id).sort(),
      isWhole: refs.length === parameters.length,
    };
  });
}

describe('the very next call', () => {
  test('is refused to a removed member', async () => {
    const { admin, viewer, workspaceId, queryAgain } = await setUpRecentCall();
    await admin.call('removeMember', { workspaceId, userId: viewer.userId });
    await expect(queryAgain()).rejects.toMatchObject({ details: { reason: 'notMember' } });
  });

  test('is refused once the dashboard is unpublished', async () => {
    const { owner, dashboardId, queryAgain } = await setUpRecentCall();
    await owner.call('setDashboardState', { dashboardId, state: 'draft' });
    await expect(queryAgain()).rejects.toMatchObject({ details: { reason: 'dashboardNotReadable' } });
  });

  test('is answered once the dashboard is published again', async () => {
    const { owner, dashboardId, queryAgain } = await setUpRecentCall();
    await owner.call('setDashboardState', { dashboardId, state: 'draft' });
    await Promise.allSettled([queryAgain()]);
    await expect(queryAgain()).rejects.toThrow();
    await owner.call('setDashboardState', { dashboardId, state: 'published' });
    expect(await queryAgain()).toBe(22);
  });

  test('applies a new row rule', async () => {
    const { limitTo, queryAgain } = await setUpRecentCall();
    await limitTo(NORTH);
    expect(await queryAgain()).toBe(15);
  });

  test('counts a new load', async () => {
    const { call, queryAgain } = await setUpRecentCall();
    await call('appendRows', { rows: [{ region: 'West', amount: 100, day: '2026-06-04' }] });
    expect(await queryAgain()).toBe(122);
  });

  test.each([
    [{ weekStart: 'sunday' }, 'week', '2026-05-31'],
    [{ fiscalYearStartMonth: 4 }, 'year', '2026-04-01'],
  ])('follows the calendar change %j', async (change, grain, expectedLabel) => {
    const { admin, analyst, workspaceId, datasetId } = await setUpRecentCall();
    const request = { kind: 'query', datasetId, dimensions: [{ field: 'day', grain }], metrics: ['count()'] };
    await analyst.call('aggregate', request);
    await admin.call('updateWorkspace', { workspaceId, ...change });
    expect((await analyst.call('aggregate', request)).rows[0].labels).toEqual([expectedLabel]);
  });

  test('follows a calendar change that preceded the caller’s first call', async () => {
    const { admin, analyst, workspaceId, datasetId } = await setUpRecentCall();
    await admin.call('updateWorkspace', { workspaceId, fiscalYearStartMonth: 4 });
    const dimensions = [{ field: 'day', grain: 'year' }];
    const { rows } = await analyst.call('aggregate', {
      kind: 'query',
      datasetId,
      dimensions,
      metrics: ['count()'],
    });
    expect(rows[0].labels).toEqual(['2026-04-01']);
  });

  test('gives no answer unless Firestore confirms its documents', async () => {
    const { queryAgain } = await setUpRecentCall();
    vi.spyOn(getDatabase(), 'getAll').mockRejectedValueOnce(new Error('Injected failure'));
    await expect(queryAgain()).rejects.toThrow('Injected failure');
  });
});

describe('round trips', () => {
  const collections = ['dashboards', 'datasets', 'members'];

  test('one confirms recent documents without their fields', async () => {
    const { queryAgain } = await setUpRecentCall();
    expect(await recordRoundTrips(queryAgain)).toEqual([{ collections, isWhole: false }]);
  });

  test('another member’s first call does not read the workspace', async () => {
    const { admin, queryTotal } = await setUpRecentCall();
    const roundTrips = await recordRoundTrips(() => queryTotal(admin));
    expect(roundTrips).toEqual([{ collections, isWhole: true }]);
  });

  test('a second reads only the document that changed', async () => {
    const { datasetId, queryAgain } = await setUpRecentCall();
    await getDatabase().doc(`datasets/${datasetId}`).update({ name: 'Renamed' });
    expect(await recordRoundTrips(queryAgain)).toEqual([
      { collections, isWhole: false },
      { collections: ['datasets'], isWhole: true },
    ]);
  });

  test('one reads the documents whole after a call that found a change', async () => {
    const { datasetId, queryAgain } = await setUpRecentCall();
    await getDatabase().doc(`datasets/${datasetId}`).update({ name: 'Renamed' });
    await queryAgain();
    expect(await recordRoundTrips(queryAgain)).toEqual([{ collections, isWhole: true }]);
  });

  test('one reads older documents whole', async () => {
    const { queryAgain } = await setUpRecentCall();
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + RECENT_DOCUMENT_MS });
    expect(await recordRoundTrips(queryAgain)).toEqual([{ collections, isWhole: true }]);
  });
});
