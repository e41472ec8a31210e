import { getDatabase } from '@server/platform/firebase';
import { createDashboard, createDataset } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

const DOLLARS = { style: 'currency', currency: 'USD' };
const BUDGET = {
  fields: [
    { name: 'Month', type: 'date' },
    { name: 'Region', type: 'text' },
    { name: 'Plan', type: 'number' },
  ],
  rows: [
    { Month: '2026-06-01', Region: 'North', Plan: 30 },
    { Month: '2026-06-01', Region: 'West', Plan: 60 },
  ],
};

let team;
let datasetId;

const call = (name, input) => team.analyst.call(name, { datasetId, ...input });
const saveRevenue = (changes = {}) =>
  call('saveMetric', { name: 'Revenue', formula: 'sum([amount])', ...changes });
const query = (metrics, request = {}) => call('aggregate', { kind: 'query', metrics, ...request });
const queryTotal = async (formula) => (await query([formula])).totals[0];
const readVersion = async () => (await getDatabase().doc(`datasetVersions/${datasetId}`).get()).data();

function expectRefusal(promise, reason) {
  return expect(promise).rejects.toMatchObject({ details: { reason } });
}

/** Returns a function that queries the published KPI of `metric` as a viewer. */
async function publishKpi(metric) {
  const widgets = [{ type: 'kpi', datasetId, options: { metric } }];
  const viewerFields = { [datasetId]: ['region', 'day'] };
  const { widgetIds } = await createDashboard(team.analyst, team.workspaceId, { widgets, viewerFields });
  return (request = {}) => team.viewer.call('aggregate', { widgetId: widgetIds[0], ...request });
}

beforeAll(async () => {
  team = await createTeam();
});

beforeEach(async () => {
  datasetId = await createDataset(team.analyst, team.workspaceId);
  await saveRevenue({ format: DOLLARS, goodDirection: 'down' });
});

describe('saveMetric', () => {
  it('changes every widget, and keeps the settings that it omits', async () => {
    const queryKpi = await publishKpi('Revenue');
    await saveRevenue({ formula: 'avg([amount]) * 3' });
    expect(await queryKpi()).toMatchObject({
      total: 22,
      format: DOLLARS,
      metric: { goodDirection: 'down', isAdditive: false },
    });
  });

  it('raises the version that devices listen to', async () => {
    const { version } = await readVersion();
    await saveRevenue({ format: null });
    expect((await readVersion()).version).toBe(version + 1);
  });

  it('keeps widgets and formulas on a renamed metric, although another takes its name', async () => {
    await call('saveMetric', { name: 'Double', formula: '[Revenue] * 2' });
    const queryKpi = await publishKpi('Revenue');
    await saveRevenue({ newName: 'Gross' });
    await saveRevenue({ formula: 'count()' });
    expect(await queryKpi()).toMatchObject({ total: 22, metric: { name: 'Gross' } });
    expect((await query(['[Double]', '[Revenue]'])).totals).toEqual([44, 3]);
  });

  it('follows the rename of a field that has the name of a metric', async () => {
    await call('saveMetric', { name: 'amount', formula: 'max([amount])' });
    await call('saveMetric', { name: 'Both', formula: '[amount] + sum([amount])' });
    await call('saveField', { name: 'amount', newName: 'net' });
    expect(await queryTotal('[Both]')).toBe(32);
  });

  it('locates the reference that closes a cycle', async () => {
    await call('saveMetric', { name: 'Double', formula: '[Revenue] * 2' });
    await expect(saveRevenue({ formula: '1 + [Double]' })).rejects.toMatchObject({
      details: { parameters: { path: 'Revenue → Double → Revenue', start: 4, end: 12 } },
    });
  });

  it.each([
    ['metricNameTaken', { name: 'REVENUE', isNew: true }],
    ['metricNotFound', { name: 'Profit', newName: 'Gain' }],
    ['formulaNeedsAggregate', { formula: '[amount]' }],
    ['targetNeedsTotal', { formula: 'avg([amount])', target: { value: 5, period: 'month' } }],
    ['invalidInput', { target: { period: 'month' } }],
  ])('refuses with %s and changes nothing', async (reason, changes) => {
    await expectRefusal(saveRevenue(changes), reason);
    expect(await queryTotal('[Revenue]')).toBe(22);
  });
});

describe('deleting', () => {
  it('a metric that another uses is refused', async () => {
    await call('saveMetric', { name: 'Double', formula: '[Revenue] * 2' });
    await expectRefusal(call('removeMetric', { name: 'Revenue' }), 'metricInUse');
  });

  it('a field that a metric uses is refused', async () => {
    await call('saveCalculatedField', { name: 'tax', formula: '[amount] * 0.1' });
    await saveRevenue({ formula: 'sum([tax])' });
    await expectRefusal(call('removeCalculatedField', { name: 'tax' }), 'metricInUse');
  });

  it('a metric breaks the widgets that were named beforehand', async () => {
    const queryKpi = await publishKpi('Revenue');
    expect((await call('listBrokenWidgets', { name: 'Revenue', isMetric: true })).widgets).toHaveLength(1);
    await call('removeMetric', { name: 'Revenue' });
    await expectRefusal(queryKpi(), 'formulaUnknownMetric');
  });
});

describe('a viewer', () => {
  it('cannot ask for a metric that no published widget shows', async () => {
    const widget = { type: 'kpi', datasetId, options: { metric: 'Revenue' } };
    await expectRefusal(team.viewer.call('aggregate', { widget }), 'roleNotAllowed');
  });

  it('cannot replace the formula of a published widget', async () => {
    const queryKpi = await publishKpi('Revenue');
    expect((await queryKpi({ metrics: ['max([amount])'], formula: 'max([amount])' })).total).toBe(22);
  });

  it('learns the new name of a published metric only', async () => {
    await call('saveMetric', { name: 'Payroll', formula: 'count()' });
    await publishKpi('Revenue');
    await call('saveMetric', { name: 'Payroll', newName: 'Layoffs', formula: 'count()' });
    await saveRevenue({ newName: 'Gross' });
    const { datasets } = await team.viewer.call('aggregate', {
      kind: 'renames',
      workspaceId: team.workspaceId,
      datasetIds: [datasetId],
    });
    expect(datasets[0].renames).toMatchObject([{ name: expect.stringContaining('Gross') }]);
  });
});

it('lists only the rows that a metric reads', async () => {
  await saveRevenue({ formula: 'where(sum([amount]), [region] = "South")' });
  const widget = { type: 'kpi', datasetId, options: { metric: 'Revenue' } };
  expect((await team.analyst.call('aggregate', { kind: 'rows', widget })).rowCount).toBe(1);
});

it('lists the rows behind a figure with its value', async () => {
  await saveRevenue({ formula: 'where(sum([amount]), [region] = "North")' });
  const figure = {
    measure: { metric: 'Revenue' },
    filters: [{ field: 'amount', op: 'between', values: [6, null] }],
  };
  expect(await team.analyst.call('aggregate', { kind: 'rows', datasetId, figure })).toMatchObject({
    rowCount: 1,
    figure: { value: 10 },
  });
});

describe('a budget', () => {
  let budgetId;

  beforeEach(async () => {
    budgetId = await createDataset(team.analyst, team.workspaceId, BUDGET);
    await saveRevenue({ target: { datasetId: budgetId, formula: 'sum([Plan])' } });
  });

  it('answers target() in a query', async () => {
    expect(
      await query(['[Revenue]', 'target([Revenue])'], { dimensions: [{ field: 'region' }] }),
    ).toMatchObject({
      rows: [
        { labels: ['North'], values: [15, 30] },
        { labels: ['South'], values: [7, null] },
        { labels: ['West'], values: [null, 60] },
      ],
      totals: [22, 90],
    });
  });

  it('reaches the breakdown of a viewer', async () => {
    const queryKpi = await publishKpi('Revenue');
    expect((await queryKpi({ breakdownBy: 'region' })).groups[0]).toMatchObject({
      value: 15,
      target: { value: 30 },
    });
  });

  describe('in What changed', () => {
    /** The budget is 1 a day in the North and 2 in the West. The South has none. */
    async function explainChange(formula, filters = []) {
      await call('saveMetric', { name: 'Against budget', formula });
      const queryKpi = await publishKpi('Against budget');
      const [previous, current] = ['2026-06-02', '2026-06-03'].map((day) => ({ from: day, to: day }));
      return queryKpi({ kind: 'change', previous, current, filters });
    }

    it('splits the change of a variance into contributions that add up', async () => {
      expect(await explainChange('[Revenue] - target([Revenue])')).toMatchObject({
        previous: { value: 2 },
        current: { value: 4 },
        method: 'additive',
        breakdowns: [
          {
            contributors: expect.arrayContaining([
              { label: 'North', previous: 4, current: -1, contribution: -5 },
              { label: 'South', previous: 0, current: 7, contribution: 7 },
            ]),
          },
        ],
      });
    });

    it('splits the change of an attainment into mix and rate', async () => {
      expect((await explainChange('[Revenue] / target([Revenue])')).method).toBe('mix-rate');
    });

    it('follows a filter', async () => {
      const filters = [{ field: 'region', op: 'in', values: ['North'] }];
      expect(await explainChange('[Revenue] - target([Revenue])', filters)).toMatchObject({
        previous: { value: 4 },
        current: { value: -1 },
      });
    });
  });

  it('makes devices query again when it changes', async () => {
    const { lookupVersions } = await query(['target([Revenue])']);
    expect([(await readVersion()).lookupDatasetIds, Object.keys(lookupVersions)]).toEqual([
      [budgetId],
      [budgetId],
    ]);
  });

  it('follows the rename of its own field', async () => {
    await call('saveField', { datasetId: budgetId, name: 'Plan', newName: 'Planned' });
    expect(await queryTotal('target([Revenue])')).toBe(90);
  });

  it('leaves the widget working once it is deleted', async () => {
    const queryKpi = await publishKpi('Revenue');
    await call('archiveDataset', { datasetId: budgetId });
    expect(await queryKpi()).toMatchObject({ total: 22, target: { value: null, isUnavailable: true } });
  });

  it('must be a dataset of the same workspace', async () => {
    const { workspaceId } = await team.analyst.call('createWorkspace', { name: 'Elsewhere' });
    const target = {
      datasetId: await createDataset(team.analyst, workspaceId, BUDGET),
      formula: 'sum([Plan])',
    };
    await expectRefusal(saveRevenue({ target }), 'budgetNotFound');
  });
});
