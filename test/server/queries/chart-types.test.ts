import { listStoreCharts, STORE_MONTHS } from '@test/support/chart-cases';
import { createDashboard, createDataset } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { beforeAll, describe, expect, it } from 'vitest';

const RETENTION = {
  type: 'retention',
  title: 'Retention',
  dimension: 'Month',
  options: { customerField: 'Store' },
};
const CHARTS = [...listStoreCharts(3).map((widget) => ({ ...widget, localFilters: [] })), RETENTION];

let team;
beforeAll(async () => {
  team = await createTeam();
});

/** `queryChart` asks as a viewer. */
async function publishCharts(charts) {
  const datasetId = await createDataset(team.analyst, team.workspaceId, STORE_MONTHS);
  const { widgetIds } = await createDashboard(team.analyst, team.workspaceId, {
    widgets: charts.map((widget) => ({ ...widget, datasetId })),
  });
  const queryChart = (chart, request) =>
    team.viewer.call('aggregate', { widgetId: widgetIds[charts.indexOf(chart)], ...request });
  return { datasetId, queryChart };
}

it.each([
  ['Combo by store', ['Month', 'Store']],
  ['Heat map by store', ['Month', 'Store']],
  ['Scatter of receipts', ['Month', 'Receipt']],
  ['Funnel', ['Month', 'Store']],
  ['Waterfall', ['Month', 'Store']],
  ['Small multiples', ['Month', 'Store']],
  ['Retention', ['Month']],
])('%s opens only %j to viewers', async (title, expected) => {
  const chart = CHARTS.find((candidate) => candidate.title === title);
  const { queryChart } = await publishCharts([chart]);
  const { openFields } = await queryChart(chart);
  // Line has so few values that it is open whatever the widget.
  expect(openFields.filter((name) => name !== 'Line')).toEqual(expected);
});

describe('after its fields are renamed', () => {
  const resultsBefore = new Map();
  let queryChart;

  const pickValues = ({ groups, split, rows, points, bins, steps, cohorts }) => [
    groups,
    split?.series,
    rows,
    points,
    bins,
    steps,
    cohorts,
  ];

  beforeAll(async () => {
    const published = await publishCharts(CHARTS);
    queryChart = published.queryChart;
    for (const chart of CHARTS) resultsBefore.set(chart, await queryChart(chart));
    for (const { name } of STORE_MONTHS.fields) {
      await team.analyst.call('saveField', { datasetId: published.datasetId, name, newName: `New ${name}` });
    }
  });

  it.each(CHARTS)('$title has the same values', async (chart) => {
    expect(pickValues(await queryChart(chart))).toEqual(pickValues(resultsBefore.get(chart)));
  });

  it.each(CHARTS)('$title follows the reporting period', async (chart) => {
    const filters = [{ field: '@period', op: 'between', values: ['2025-10-01', '2025-12-31'] }];
    expect((await queryChart(chart, { filters })).rowCount).toBe(150);
  });

  it.each(CHARTS)('$title can be broken down', async (chart) => {
    expect((await queryChart(chart, { breakdownBy: 'New Line' })).groups).toHaveLength(3);
  });
});
