import { MAX_ALERTS_PER_MEMBER } from '@core/alerts/alerts';
import { getDatabase } from '@server/platform/firebase';
import { queryByUser } from '@server/workspaces/member-documents';
import { mailer, server } from '@test/support/server';
import { range } from 'd3-array';
import { describe, expect, test } from 'vitest';

import {
  createRows,
  ENGLISH,
  KPI,
  NORTH,
  readAlert,
  runSchedule,
  setUpSales,
  setUpSchedule,
} from './support';

setUpSchedule();

const BELOW_50 = { kind: 'below', threshold: 50 };
const LOW_NORTH = createRows('06-10', '06-10', { North: 10, South: 777 });
const KEYED_KPI = { ...KPI, key: 'revenue' };

function expectRefusal(promise, reason) {
  return expect(promise).rejects.toMatchObject({ details: { reason } });
}

describe('access', () => {
  test('row rules that were set after the alert apply, and the mail names them', async () => {
    const { createAlert, limitViewerToNorth, loadRows } = await setUpSales();
    await createAlert(BELOW_50);
    await limitViewerToNorth();
    await loadRows('06-11T02:00', LOW_NORTH);

    expect((await runSchedule('06-11T02:10'))[0].text).toMatch(/Jun 10: 10\n.*\nNorth only\n/);
  });

  test('the history is dropped when rows are hidden', async () => {
    const { createAlert, limitViewerToNorth, loadRows } = await setUpSales();
    const alertId = await createAlert({ kind: 'above', threshold: 500 });
    await loadRows('06-11T02:00', LOW_NORTH);
    expect(await runSchedule('06-11T02:10')).toHaveLength(1);
    await limitViewerToNorth();
    await runSchedule('06-11T06:00');

    expect(await readAlert(alertId)).toMatchObject({ latest: { value: 10 }, events: [] });
  });

  test('the run after a change of row rules replaces the figure, without a load', async () => {
    const { createAlert, limitViewerToNorth } = await setUpSales();
    const alertId = await createAlert(BELOW_50);
    await runSchedule('06-10T06:00');
    await limitViewerToNorth();
    await runSchedule('06-10T06:10');

    expect((await readAlert(alertId)).latest.value).toBe(60);
  });

  test('the run after an unpublish removes the figure, without a load', async () => {
    const { createAlert, dashboardId } = await setUpSales();
    const alertId = await createAlert(BELOW_50);
    await runSchedule('06-10T06:00');
    await getDatabase().doc(`dashboards/${dashboardId}`).update({ state: 'draft', updatedAt: new Date() });
    await runSchedule('06-10T06:10');

    expect((await readAlert(alertId)).latest).toBeNull();
  });

  test('a waiting mail reveals no rows that were hidden since', async () => {
    const { createAlert, limitViewerToNorth, loadRows } = await setUpSales();
    await createAlert({ kind: 'above', threshold: 500 });
    await loadRows('06-11T02:00', LOW_NORTH);
    mailer.send.mockRejectedValueOnce(new Error('Unavailable'));
    expect(await runSchedule('06-11T02:10')).toHaveLength(1);
    await limitViewerToNorth();

    expect(await runSchedule('06-11T02:20')).toEqual([]);
  });

  test('outside the audience an alert pauses, says so once and keeps no figure or title', async () => {
    const { admin, workspaceId, createAlert, changeDashboard, loadRows } = await setUpSales({
      widgets: [KEYED_KPI],
    });
    const alertId = await createAlert({ kind: 'above', threshold: 500 });
    const { groupId } = await admin.call('saveGroup', { workspaceId, name: 'Board', userIds: [] });
    await changeDashboard({ audience: [groupId] });
    await loadRows('06-11T02:00', LOW_NORTH);

    expect(await runSchedule('06-11T02:10')).toMatchObject([
      { subject: expect.stringMatching(/^Alert paused: .*amount · Sales Ops$/i) },
    ]);
    expect(await runSchedule('06-13T06:00')).toEqual([]);
    expect(await readAlert(alertId)).toMatchObject({
      problem: { reason: 'dashboardNotReadable' },
      dashboardTitle: '',
      subject: { title: '' },
      latest: null,
      events: [],
    });
  });

  test("an alert pauses while its filter's field is closed, and then resumes", async () => {
    const { createAlert, changeDashboard, datasetId } = await setUpSales({ widgets: [KEYED_KPI] });
    const alertId = await createAlert(BELOW_50, { filters: [NORTH] });
    await changeDashboard({ viewerFields: { [datasetId]: ['day'] } });
    await runSchedule('06-10T06:00');
    expect((await readAlert(alertId)).problem.reason).toBe('alertFilterNotApplied');

    await changeDashboard({ viewerFields: { [datasetId]: ['day', 'region'] } });
    await runSchedule('06-11T06:00');
    expect((await readAlert(alertId)).problem).toBeNull();
  });

  test("not even an admin can change a member's alert", async () => {
    const { createAlert, admin, workspaceId } = await setUpSales();
    const alertId = await createAlert(BELOW_50);

    await expectRefusal(
      admin.call('saveAlert', { ...ENGLISH, workspaceId, alertId, condition: BELOW_50 }),
      'alertNotFound',
    );
  });

  test.each([
    [
      'the membership',
      ({ admin, viewer, workspaceId }) => admin.call('removeMember', { workspaceId, userId: viewer.userId }),
    ],
    [
      'the workspace',
      ({ admin, workspaceId }) =>
        admin.call('deleteWorkspace', { workspaceId }).then(() => server.purgeWorkspaces.run({})),
    ],
  ])('alerts, subscriptions and waiting mail end with %s', async (_label, endMembership) => {
    const sales = await setUpSales();
    await sales.createAlert(BELOW_50);
    await sales.subscribe();
    mailer.send.mockRejectedValueOnce(new Error('Unavailable'));
    await runSchedule('06-10T07:00');
    await endMembership(sales);

    for (const collection of ['alerts', 'mailSettings', 'outbox'])
      expect((await queryByUser(collection, sales.viewer.userId).get()).size, collection).toBe(0);
  });
});

describe('changes', () => {
  test('an alert survives the renaming of its measure, date and filter', async () => {
    const { createAlert, analyst, datasetId, loadRows } = await setUpSales();
    await analyst.call('saveField', { datasetId, name: 'region', newName: 'area' });
    await createAlert(BELOW_50, { filters: [{ ...NORTH, field: 'area' }] });
    await loadRows('06-11T02:00', LOW_NORTH);
    for (const [name, newName] of Object.entries({ area: 'territory', amount: 'net', day: 'booked' }))
      await analyst.call('saveField', { datasetId, name, newName });

    expect((await runSchedule('06-11T02:10'))[0].text).toMatch(/Jun 10: 10\n.*\nterritory: North\n/);
  });

  test('an alert follows its widget to another position', async () => {
    const { createAlert, changeDashboard, loadRows } = await setUpSales({ widgets: [KEYED_KPI] });
    await createAlert(BELOW_50, { filters: [NORTH] });
    await changeDashboard({ widgets: [{ type: 'kpi', aggregation: 'count', key: 'orders' }, KEYED_KPI] });
    await loadRows('06-11T02:00', LOW_NORTH);

    expect((await runSchedule('06-11T02:10'))[0].text).toContain('Revenue · Jun 10: 10');
  });

  test('an alert pauses when its widget shows another measure', async () => {
    const { createAlert, changeDashboard } = await setUpSales({ widgets: [KEYED_KPI] });
    const alertId = await createAlert(BELOW_50);
    await changeDashboard({ widgets: [{ ...KEYED_KPI, aggregation: 'count' }] });
    await runSchedule('06-10T06:00');

    expect(await readAlert(alertId)).toMatchObject({ problem: { reason: 'alertWidgetChanged' }, events: [] });
  });

  test('a new threshold keeps the filters and the history', async () => {
    const { createAlert, loadRows, viewer, workspaceId } = await setUpSales();
    const alertId = await createAlert(BELOW_50, { filters: [NORTH] });
    await loadRows('06-11T02:00', LOW_NORTH);
    await runSchedule('06-11T02:10');
    await viewer.call('saveAlert', {
      ...ENGLISH,
      workspaceId,
      alertId,
      condition: { kind: 'below', threshold: 5 },
    });

    expect(await readAlert(alertId)).toMatchObject({
      latest: { value: 10, side: null },
      events: [{ value: 10, base: 50 }],
    });
  });
});

describe('limits', () => {
  test('a burst cannot exceed the cap', async () => {
    const { createAlert, viewer, workspaceId } = await setUpSales();
    const alerts = getDatabase().collection('alerts');
    await Promise.all(
      range(MAX_ALERTS_PER_MEMBER - 1).map(() => alerts.add({ workspaceId, userId: viewer.userId })),
    );
    const outcomes = await Promise.allSettled(range(2).map(() => createAlert(BELOW_50)));

    expect(outcomes.map(({ reason }) => reason?.details.reason).sort()).toEqual(['alertLimit', undefined]);
  });

  test.each([
    ['alertUnsupported', { widgets: [{ ...KPI, type: 'bar', dimension: 'region' }] }, {}],
    [
      'alertSpanTooShort',
      { rows: createRows('01-01', '06-01').filter(({ day }) => day.endsWith('-01')) },
      {},
    ],
    [
      'alertMovingRange',
      { widgets: [{ ...KPI, options: { window: { unit: 'year', count: 1 } } }] },
      { span: null },
    ],
    [
      'alertFiltersTooLarge',
      {},
      { filters: [{ ...NORTH, values: range(300).map((index) => `${index}`.padEnd(200, 'x')) }] },
    ],
  ])('%s is refused', async (reason, setup, source) => {
    const { createAlert } = await setUpSales(setup);

    await expectRefusal(createAlert(BELOW_50, source), reason);
  });
});
