import { MS_PER_DAY } from '@core/time/calendar';
import { getLoadCollection } from '@server/datasets/stored-dataset';
import { setUpGroup } from '@test/server/access/support';
import { createDashboard, createDataset } from '@test/support/content';
import { createEastFall, createSalesDataset, REGIONS } from '@test/support/regional-sales';
import { range } from 'd3-array';
import { Timestamp } from 'firebase-admin/firestore';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';

const TODAY = '2026-06-18';
const NOW_MS = Date.parse(`${TODAY}T09:00Z`);
const EAST_FALL = createEastFall('2026-06-08');

let team;

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: NOW_MS });
  team = await setUpGroup();
});
afterAll(() => vi.useRealTimers());

async function publishSales(dataset, { openFields = ['day', 'region'], target, ...dashboard } = {}) {
  const { owner, workspaceId } = team;
  const datasetId = await createDataset(owner, workspaceId, dataset);
  await owner.call('saveMetric', { datasetId, name: 'Revenue', formula: 'sum([amount])', target });
  const widgets = [{ type: 'kpi', datasetId, options: { metric: 'Revenue' } }];
  const viewerFields = { [datasetId]: openFields };
  return {
    datasetId,
    ...(await createDashboard(owner, workspaceId, { widgets, viewerFields, ...dashboard })),
  };
}

async function listFindings(user, request = {}) {
  return (await user.call('aggregate', { kind: 'findings', workspaceId: team.workspaceId, ...request }))
    .findings;
}

function limitToRegions(datasetId, values) {
  const rules = [{ groupId: team.groupId, filters: [{ field: 'region', op: 'in', values }] }];
  return team.owner.call('setDatasetAccess', { datasetId, rules });
}

/** Every region is to sell 3,100 in May, which the East has always missed by half. */
async function publishMissedBudget() {
  const fields = [
    { name: 'month', type: 'date' },
    { name: 'region', type: 'text' },
    { name: 'amount', type: 'number' },
  ];
  const rows = ['2026-04-01', '2026-05-01'].flatMap((month) =>
    REGIONS.map((region) => [month, region, 3_100]),
  );
  const datasetId = await createDataset(team.owner, team.workspaceId, { fields, rows });
  const sales = createSalesDataset(TODAY, (_date, region) => (region === 'East' ? 0.5 : 1));
  return publishSales(sales, { target: { datasetId, formula: 'sum([amount])' } });
}

test('a viewer gets a fall with its cause', async () => {
  await publishSales(createSalesDataset(TODAY, EAST_FALL));
  expect(await listFindings(team.viewer)).toMatchObject([
    { event: { kind: 'unusual' }, since: '2026-06-08', cause: { field: 'region', label: 'East' } },
  ]);
});

test('a field that is closed to viewers is no cause', async () => {
  await publishSales(createSalesDataset(TODAY, EAST_FALL), { openFields: ['day'] });
  const findings = await listFindings(team.viewer);
  expect(findings).toMatchObject([{ cause: null }]);
  expect(JSON.stringify(findings)).not.toMatch(/East|region/);
});

test('a viewer gets no finding over a closed date', async () => {
  await publishSales(createSalesDataset(TODAY, EAST_FALL), { openFields: ['region'] });
  expect(await listFindings(team.viewer)).toEqual([]);
});

test('a dashboard for another audience gives no finding', async () => {
  await publishSales(createSalesDataset(TODAY, EAST_FALL), { audience: [await team.saveGroup([])] });
  expect(await listFindings(team.viewer)).toEqual([]);
  expect(await listFindings(team.admin)).toHaveLength(1);
});

test('a restricted member gets the finding of a dataset of only their rows', async () => {
  const dataset = createSalesDataset(TODAY, EAST_FALL);
  const regions = ['East', 'North'];
  await limitToRegions((await publishSales(dataset)).datasetId, regions);
  await publishSales({ ...dataset, rows: dataset.rows.filter(([, region]) => regions.includes(region)) });

  const [first, { event, current, base, cause, weight, chart }] = await listFindings(team.viewer);
  expect(first).toMatchObject({ event, current, base, cause, weight, chart: { groups: chart.groups } });
});

test('a favourite’s smaller fall comes before a larger one', async () => {
  const larger = await publishSales(createSalesDataset(TODAY, (date) => (date >= '2026-06-08' ? 0.7 : 1)));
  const smaller = await publishSales(createSalesDataset(TODAY, EAST_FALL));
  const getLeadId = async (favoriteIds) => (await listFindings(team.viewer, { favoriteIds }))[0].datasetId;

  expect(await getLeadId([])).toBe(larger.datasetId);
  expect(await getLeadId([smaller.dashboardId])).toBe(smaller.datasetId);
});

test('a missed budget names the group that is short', async () => {
  await publishMissedBudget();
  expect(await listFindings(team.viewer)).toMatchObject([
    {
      event: { kind: 'target-missed', isBudget: true },
      base: { value: 12_400 },
      cause: { label: 'East', difference: expect.closeTo(-1_550, -2) },
    },
  ]);
});

test('a member who sees one region is not told that it misses the budget of all', async () => {
  await limitToRegions((await publishMissedBudget()).datasetId, ['North']);
  expect(await listFindings(team.viewer)).toEqual([]);
});

test('a nightly load that stopped three days ago is overdue, whatever was edited since', async () => {
  const { datasetId } = await publishSales(createSalesDataset('2026-06-15'));
  const loads = getLoadCollection(datasetId);
  for (const { ref } of (await loads.get()).docs)
    await ref.update({ mode: 'edit', createdAt: Timestamp.fromMillis(NOW_MS) });
  await Promise.all(
    range(3, 17).map((age) =>
      loads.add({ mode: 'append', createdAt: Timestamp.fromMillis(NOW_MS - age * MS_PER_DAY) }),
    ),
  );

  expect(await listFindings(team.viewer)).toMatchObject([{ elapsedDayCount: 3, usualDayCount: 1 }]);
});

/** The last load came at 02:00 on Sunday, with the first sales of that day. It is Monday morning. */
async function publishFirstHoursOfSunday() {
  const lastLoadMs = Date.parse('2026-06-21T02:00Z');
  vi.setSystemTime(lastLoadMs);
  const sales = createSalesDataset('2026-06-22', (date) => (date === '2026-06-21' ? 0.02 : 1));
  const { datasetId } = await publishSales(sales);
  vi.setSystemTime('2026-06-22T07:00Z');
  return { datasetId, lastLoadMs };
}

test('a week whose last day was loaded only in part is no fall', async () => {
  await publishFirstHoursOfSunday();
  expect(await listFindings(team.viewer)).toEqual([]);
});

test('the first hours of yesterday do not hide a missing nightly load', async () => {
  const { datasetId, lastLoadMs } = await publishFirstHoursOfSunday();
  const loads = getLoadCollection(datasetId);
  for (const { ref } of (await loads.get()).docs) await ref.delete();
  await Promise.all(
    range(14).map((age) =>
      loads.add({ mode: 'append', createdAt: Timestamp.fromMillis(lastLoadMs - age * MS_PER_DAY) }),
    ),
  );

  expect(await listFindings(team.viewer)).toMatchObject([{ elapsedDayCount: 1, usualDayCount: 1 }]);
});
