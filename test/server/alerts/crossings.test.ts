import { createPeriodFilter } from '@core/queries/period-filters';
import { DATE_PRESETS } from '@core/time/date-presets';
import { getLoadCollection } from '@server/datasets/stored-dataset';
import { createDataset } from '@test/support/content';
import { mailer } from '@test/support/server';
import { randomLcg, randomNormal } from 'd3-random';
import { describe, expect, test } from 'vitest';

import {
  createRows,
  KPI,
  MONTHLY,
  NORTH,
  readAlert,
  runSchedule,
  setUpSales,
  setUpSchedule,
} from './support';

setUpSchedule();

const LOW = { North: 10, South: 40 };
const BELOW_80 = { kind: 'below', threshold: 80 };
const BEHIND_TARGET = { kind: 'behind-target' };
const METRIC_KPI = { type: 'kpi', options: { metric: 'Sales' } };
const SALES = { name: 'Sales', formula: 'sum([amount])', target: { value: 3000, period: 'month' } };

describe('a threshold', () => {
  test('fires after the load that crosses it, with the period and both numbers', async () => {
    const { createAlert, loadRows, viewer } = await setUpSales();
    await createAlert(BELOW_80);
    await loadRows('06-11T02:00', createRows('06-10', '06-10', LOW));

    expect(await runSchedule('06-11T02:10')).toMatchObject([
      {
        to: viewer.email,
        subject: 'Revenue below 80 · Sales Ops',
        text: expect.stringContaining('Revenue · Jun 10: 50\n  Below 80'),
      },
    ]);
  });

  test('fires once per crossing', async () => {
    const { createAlert, loadRows } = await setUpSales();
    const alertId = await createAlert(BELOW_80);
    const mailCounts = [];
    for (const [day, amounts] of [
      [10, LOW],
      [11, LOW],
      [12, undefined],
      [13, LOW],
    ]) {
      await loadRows(`06-${day + 1}T02:00`, createRows(`06-${day}`, `06-${day}`, amounts));
      mailCounts.push(
        (await runSchedule(`06-${day + 1}T02:10`)).length + (await runSchedule(`06-${day + 1}T06:00`)).length,
      );
    }

    expect(mailCounts).toEqual([1, 0, 0, 1]);
    expect((await readAlert(alertId)).events.map(({ range }) => range.from)).toEqual([
      '2026-06-13',
      '2026-06-10',
    ]);
  });

  test('fires for a day in the middle of a load', async () => {
    const { createAlert, loadRows } = await setUpSales();
    await createAlert(BELOW_80);
    await loadRows('06-13T02:00', [...createRows('06-10', '06-10', LOW), ...createRows('06-11', '06-12')]);

    expect((await runSchedule('06-13T02:10'))[0].text).toContain('Jun 10: 50');
  });

  test('does not fire if it was crossed before the alert was created', async () => {
    const { createAlert } = await setUpSales();
    await createAlert({ kind: 'above', threshold: 80 });

    expect(await runSchedule('06-10T06:00')).toEqual([]);
  });

  test('applies the filters, and follows the periods after the one that was viewed', async () => {
    const { createAlert, loadRows } = await setUpSales();
    await createAlert(
      { kind: 'below', threshold: 50 },
      { filters: [NORTH, createPeriodFilter({ from: '2026-05-01', to: '2026-05-31' })] },
    );
    await loadRows('06-11T02:00', createRows('06-10', '06-10', { North: 10, South: 500 }));

    expect((await runSchedule('06-11T02:10'))[0].text).toMatch(/Jun 10: 10\n.*\nregion: North\n/);
  });

  test('fires when a region stops selling while the others go on', async () => {
    const { createAlert, loadRows } = await setUpSales();
    await createAlert(
      { kind: 'below', threshold: 300 },
      { filters: [NORTH], span: { unit: 'week', count: 1 } },
    );
    await loadRows('06-15T02:00', createRows('06-10', '06-14', { South: 40 }));

    expect((await runSchedule('06-15T02:10'))[0].text).toContain('Jun 8–14: 120');
  });

  test('judges a rolling range by its complete days', async () => {
    const { createAlert, loadRows } = await setUpSales();
    await createAlert({ kind: 'below', threshold: 700 }, { span: { unit: 'day', count: 7 } });
    await loadRows('06-11T12:00', createRows('06-10', '06-11', LOW));

    expect((await runSchedule('06-11T12:10'))[0].text).toContain('Jun 4–10: 650');
  });

  test('judges the total of all dates without a span', async () => {
    const { createAlert, loadRows } = await setUpSales();
    await createAlert({ kind: 'above', threshold: 10_150 }, { span: null });
    await loadRows('06-10T12:00', createRows('06-10', '06-10'));

    expect((await runSchedule('06-10T12:10'))[0].text).toContain('All dates: 10,200');
  });

  test("follows a KPI's own filter This month into the month that has ended", async () => {
    const localFilters = [{ field: 'day', op: 'between', values: [], relative: DATE_PRESETS.thisMonth }];
    const { createAlert, loadRows } = await setUpSales({ widgets: [{ ...KPI, localFilters }] });
    await createAlert({ kind: 'below', threshold: 2500 }, { span: MONTHLY });
    await loadRows('07-01T02:00', createRows('06-10', '06-30', LOW));

    expect((await runSchedule('07-01T02:10'))[0].text).toContain('Jun 2026: 1,950');
  });
});

describe('an unfinished period', () => {
  test('is no fall, neither while it runs nor while its last days are not loaded', async () => {
    const { createAlert, loadRows } = await setUpSales();
    await createAlert({ kind: 'below', threshold: 2900 }, { span: MONTHLY });
    await loadRows('06-27T02:00', createRows('06-10', '06-26'));

    expect([...(await runSchedule('06-27T02:10')), ...(await runSchedule('07-02T06:00'))]).toEqual([]);
  });

  test('is no fall when a night load brought its first hours and the next load is missing', async () => {
    const { createAlert, loadRows } = await setUpSales();
    await createAlert(BELOW_80);
    await loadRows('06-10T04:00', createRows('06-10', '06-10', { North: 1 }));

    expect(await runSchedule('06-11T06:00')).toEqual([]);
  });

  test('is no fall when the load that completed it is undone', async () => {
    const { createAlert, loadRows, analyst, datasetId } = await setUpSales();
    const readLatestLoad = async () =>
      (await getLoadCollection(datasetId).orderBy('version', 'desc').get()).docs[0];
    await createAlert(BELOW_80);
    await loadRows('06-10T04:00', createRows('06-10', '06-10', { North: 1 }));
    await loadRows('06-11T04:00', createRows('06-10', '06-10', { South: 99 }));
    await analyst.call('undoLoad', { datasetId, loadId: (await readLatestLoad()).id });

    expect(await runSchedule('06-11T06:00')).toEqual([]);
  });

  test('is no fall between the batches of a load', async () => {
    const { createAlert, loadRows } = await setUpSales();
    await createAlert(BELOW_80);
    await loadRows('06-11T02:09', createRows('06-10', '06-10', { North: 60 }));
    const earlyMails = await runSchedule('06-11T02:10');
    await loadRows('06-11T02:11', createRows('06-10', '06-10', { South: 40 }));

    expect([...earlyMails, ...(await runSchedule('06-11T02:20'))]).toEqual([]);
  });

  test('is judged when it ends, if its last evening was loaded', async () => {
    const { createAlert, loadRows } = await setUpSales();
    await createAlert({ kind: 'below', threshold: 2500 }, { span: MONTHLY });
    await loadRows('06-30T22:00', createRows('06-10', '06-30', LOW));

    expect(await runSchedule('06-30T22:10')).toEqual([]);
    expect((await runSchedule('07-01T06:00'))[0].text).toContain('Jun 2026: 1,950');
  });

  test('fires as soon as a sum has passed a threshold, and not again at its end', async () => {
    const { createAlert, loadRows } = await setUpSales();
    await createAlert({ kind: 'above', threshold: 4000 }, { span: MONTHLY });
    await loadRows('06-11T02:00', createRows('06-10', '06-10', { North: 5000 }));
    expect((await runSchedule('06-11T02:10'))[0].text).toContain('Jun 2026 so far: 5,900');

    await loadRows('07-01T02:00', createRows('06-11', '06-30'));
    expect(await runSchedule('07-01T02:10')).toEqual([]);
  });

  test('is not judged for an average', async () => {
    const { createAlert, loadRows } = await setUpSales({ widgets: [{ ...KPI, aggregation: 'avg' }] });
    await createAlert({ kind: 'above', threshold: 60 }, { span: MONTHLY });
    await loadRows('06-11T02:00', createRows('06-10', '06-10', { North: 500 }));

    expect(await runSchedule('06-11T02:10')).toEqual([]);
  });
});

describe('a target', () => {
  test('is judged by its pace while the month runs', async () => {
    const { createAlert, loadRows } = await setUpSales({ metric: SALES, widgets: [METRIC_KPI] });
    const alertId = await createAlert(BEHIND_TARGET, { span: MONTHLY });
    expect((await readAlert(alertId)).latest).toMatchObject({ value: 900, base: 900, side: null });
    await loadRows('06-11T02:00', createRows('06-10', '06-10', LOW));

    expect((await runSchedule('06-11T02:10'))[0].text).toContain(
      'Jun 2026 so far: 950\n  Short of the 1,000 due so far',
    );
  });

  test('is checked after a load of its budget', async () => {
    const { createAlert, analyst, workspaceId, datasetId } = await setUpSales({
      metric: SALES,
      widgets: [METRIC_KPI],
    });
    const rows = ['03', '04', '05', '06'].map((month) => ({
      region: 'North',
      day: `2026-${month}-01`,
      amount: 2700,
    }));
    const budgetId = await createDataset(analyst, workspaceId, { name: 'Budget', rows });
    await analyst.call('saveMetric', {
      datasetId,
      ...SALES,
      target: { datasetId: budgetId, formula: SALES.formula },
    });
    await createAlert(BEHIND_TARGET, { span: MONTHLY });
    await runSchedule('06-10T12:00');
    await analyst.call('appendRows', {
      datasetId: budgetId,
      rows: [{ region: 'South', day: '2026-06-01', amount: 3300 }],
    });

    expect((await runSchedule('06-10T12:10'))[0].text).toContain('Short of the 1,800 due so far');
  });

  test("of a KPI's own is judged when the period is complete", async () => {
    const { createAlert, loadRows } = await setUpSales({ widgets: [{ ...KPI, options: { target: 2500 } }] });
    await createAlert(BEHIND_TARGET, { span: MONTHLY });
    await loadRows('07-01T02:00', createRows('06-10', '06-30', LOW));

    expect((await runSchedule('07-01T02:10'))[0].text).toContain('Short of the target of 2,500');
  });

  test('for all rows is refused to a member who sees some', async () => {
    const { createAlert, limitViewerToNorth } = await setUpSales({ metric: SALES, widgets: [METRIC_KPI] });
    await limitViewerToNorth();

    await expect(createAlert(BEHIND_TARGET, { span: MONTHLY })).rejects.toMatchObject({
      details: { reason: 'alertNeedsTarget' },
    });
  });
});

test('an unusual day fires, and an ordinary one does not', async () => {
  const getAmount = randomNormal.source(randomLcg(1))(100, 5);
  const rows = createRows('03-01', '06-09', { North: 0 }).map((row) => ({
    ...row,
    amount: Math.round(getAmount()),
  }));
  const { createAlert, loadRows } = await setUpSales({
    rows,
    widgets: [{ ...KPI, type: 'line', dimension: 'day' }],
  });
  await createAlert({ kind: 'unusual' });
  await loadRows('06-11T02:00', createRows('06-10', '06-10', { North: 104 }));
  expect(await runSchedule('06-11T02:10')).toEqual([]);

  await loadRows('06-12T02:00', createRows('06-11', '06-11', { North: 30 }));
  expect((await runSchedule('06-12T02:10'))[0].text).toMatch(
    /Jun 11: 30\n {2}Well below the usual (9\d|10\d)/,
  );
});

describe('a waiting mail whose load is undone', () => {
  async function undoQueuedCrossing() {
    const sales = await setUpSales();
    const { analyst, datasetId } = sales;
    await sales.createAlert(BELOW_80);
    await sales.loadRows('06-11T02:00', createRows('06-10', '06-10', LOW));
    mailer.send.mockRejectedValueOnce(new Error('Unavailable'));
    expect(await runSchedule('06-11T02:10')).toHaveLength(1);
    const { docs } = await getLoadCollection(datasetId).orderBy('version', 'desc').get();
    await analyst.call('undoLoad', { datasetId, loadId: docs[0].id });
    return sales;
  }

  test('is not sent', async () => {
    await undoQueuedCrossing();
    expect(await runSchedule('06-11T03:00')).toEqual([]);
  });

  test('leaves the period free to cross with the corrected load', async () => {
    const { loadRows } = await undoQueuedCrossing();
    await runSchedule('06-11T03:00');
    await loadRows('06-11T04:00', createRows('06-10', '06-10', { North: 70 }));
    expect(await runSchedule('06-11T06:00')).toHaveLength(1);
  });
});
