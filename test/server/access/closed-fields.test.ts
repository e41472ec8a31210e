// Every way in which a viewer can vary a request, on a payroll of which only the department is open.
import { createDashboard, createDataset } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { beforeAll, expect, test } from 'vitest';

const PAYROLL = {
  fields: [
    { name: 'employee', type: 'text' },
    { name: 'department', type: 'text' },
    { name: 'hired', type: 'date' },
    { name: 'salary', type: 'number' },
  ],
  rows: [
    ['Adelheid', 'Sales', '2020-03-02', 51_137],
    ['Bartholomew', 'Sales', '2020-03-17', 62_249],
    ['Clementine', 'Finance', '2024-05-06', 73_351],
    ['Dagobert', 'Finance', '2024-05-21', 84_463],
  ],
};
const CLOSED_VALUES = new RegExp(
  `\\b(${PAYROLL.rows.flatMap(([name, , , salary]) => [name, salary]).join('|')})\\b`,
);
const SALARY_SUM = { field: 'salary', aggregation: 'sum' };
const MEASURES = [{ measure: SALARY_SUM }, { measure: { field: null, aggregation: 'count' } }];
const BY_DEPARTMENT = { dimension: 'department', measure: 'salary', aggregation: 'sum' };
const ACROSS = { columnDimension: { field: 'department' } };
const WIDGETS = [
  { type: 'kpi', measure: 'salary', aggregation: 'sum' },
  { type: 'kpi', options: { metric: 'Payroll' } },
  ...['bar', 'waterfall'].map((type) => ({ type, ...BY_DEPARTMENT })),
  { type: 'line', ...BY_DEPARTMENT, dimension: 'hired', options: { grain: 'year' } },
  {
    type: 'pivot',
    dimension: 'department',
    options: { measures: MEASURES, columnDimension: { field: 'hired', grain: 'year' } },
  },
  { type: 'heatmap', ...BY_DEPARTMENT, options: ACROSS },
  ...['summary', 'pivot', 'combo', 'scatter', 'funnel'].map((type) => ({
    type,
    dimension: 'department',
    options: { measures: MEASURES, ...ACROSS },
  })),
  { type: 'retention', dimension: 'hired', options: { customerField: 'employee' } },
];

const filterByMetric = (field, measure, kind = 'top', filters = []) => ({
  field,
  op: 'metric',
  values: [],
  condition: { kind, value: 1, metric: { measure, filters } },
});
const ONE_EMPLOYEE = { field: 'employee', op: 'contains', values: ['adel'] };
const ALL_SALARIES = { field: 'salary', op: 'between', values: [1, null] };

let team;
let datasetId;
let dashboard;

beforeAll(async () => {
  team = await createTeam();
  datasetId = await createDataset(team.analyst, team.workspaceId, PAYROLL);
  await team.analyst.call('saveMetric', { datasetId, name: 'Payroll', formula: 'sum([salary])' });
  dashboard = await createDashboard(team.analyst, team.workspaceId, {
    widgets: WIDGETS.map((widget) => ({ ...widget, datasetId })),
    viewerFields: { [datasetId]: ['department'] },
    defaultView: { filters: [ALL_SALARIES] },
  });
});

/** The viewer's answers to `variation` of each widget's request, and of the filter sheets' and findings' requests. */
async function queryAll(variation) {
  const { workspaceId } = team;
  const requests = [
    ...dashboard.widgetIds.map((widgetId) => ({ widgetId })),
    ...[{ dashboardId: dashboard.dashboardId }, { workspaceId }].flatMap((source) => [
      { kind: 'facets', source, metric: 'lead', includeSuggested: true, includePeriod: true },
      { kind: 'values', source, metric: 'lead', field: 'department' },
    ]),
    { kind: 'findings', workspaceId },
  ];
  const batch = { requests: requests.map((request) => ({ ...request, ...variation })) };
  return (await team.viewer.call('aggregate', batch)).results;
}

test('every request is answered without a variation', async () => {
  expect((await queryAll({})).filter(({ error }) => error)).toEqual([]);
});

test.each([
  ['a text search', { filters: [ONE_EMPLOYEE] }],
  ['a period', { filters: [{ field: '@period', op: 'between', values: ['2020-03-02', '2020-03-02'] }] }],
  ['a default filter with other values', { filters: [{ ...ALL_SALARIES, values: [80_000, null] }] }],
  ['a top list of a closed field', { filters: [filterByMetric('employee', SALARY_SUM)] }],
  ['a finer grain', { grain: 'day' }],
  ['comparison dates', { comparison: { from: '2020-03-02', to: '2020-03-02' } }],
  ['a breakdown', { breakdownBy: 'employee' }],
  ['an export', { rowOffset: 0 }],
  ['a metric that no widget shows', { metric: { measure: { ...SALARY_SUM, aggregation: 'max' } } }],
  ['a shown metric with a filter', { metric: { measure: SALARY_SUM, filters: [ONE_EMPLOYEE] } }],
  ['a request for closed fields', { fields: PAYROLL.fields, field: 'employee' }],
])('%s reveals no name and no single salary', async (_description, variation) => {
  expect(JSON.stringify(await queryAll(variation))).not.toMatch(CLOSED_VALUES);
});

test('a filter that is pinned to a closed field under an open name is skipped', async () => {
  const [kpi] = await queryAll({
    filters: [{ ...ONE_EMPLOYEE, field: 'department', fieldIds: { [datasetId]: 'employee' } }],
  });
  expect(kpi).toMatchObject({ rowCount: 4, notApplied: ['department'] });
});

test.each([
  ['a metric that no widget shows', filterByMetric('department', { ...SALARY_SUM, aggregation: 'max' })],
  ['a shown metric of one employee', filterByMetric('department', SALARY_SUM, 'above', [ONE_EMPLOYEE])],
  ['the closed main date', filterByMetric('department', SALARY_SUM, 'inactive')],
])('a filter of an open field by %s is skipped', async (_description, filter) => {
  const [kpi] = await queryAll({ filters: [filter] });
  expect(kpi).toMatchObject({ rowCount: 4, notApplied: ['department'] });
});

test('saveDashboard opens the field that has a name now, not the one that was created with it', async () => {
  const { analyst, workspaceId } = team;
  const renamedId = await createDataset(analyst, workspaceId, PAYROLL);
  await analyst.call('saveField', { datasetId: renamedId, name: 'employee', newName: 'person' });
  await analyst.call('saveField', { datasetId: renamedId, name: 'department', newName: 'employee' });
  const { widgetIds } = await createDashboard(analyst, workspaceId, {
    widgets: [{ ...WIDGETS[0], datasetId: renamedId }],
    viewerFields: { [renamedId]: ['employee'] },
  });

  const result = await team.viewer.call('aggregate', { widgetId: widgetIds[0], breakdownBy: 'employee' });
  expect(result).toMatchObject({
    openFields: ['employee'],
    groups: [{ label: 'Finance' }, { label: 'Sales' }],
  });
});
