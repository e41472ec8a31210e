import { createDashboard, createDataset, SMALL_ORDERS } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { beforeAll, expect, test } from 'vitest';

import { NORTH } from './support';

const SINGLE_AMOUNT = 7_919;
/** Two rows in each of four months. */
const PAIRED_ROWS = [1, 2, 3, 4].flatMap((month) =>
  [10, 20].map((amount) => ({ region: 'North', amount, day: `2020-0${month}-01` })),
);
const ALONE_IN_MONTH = { region: 'North', amount: SINGLE_AMOUNT, day: '2020-05-01' };
const ALONE_IN_REGION = { region: 'South', amount: SINGLE_AMOUNT, day: '2020-04-01' };
const PERIOD_PROPERTIES = ['comparison', 'history', 'sparkline'];

let team;

beforeAll(async () => {
  team = await createTeam();
});

/** Returns a function that queries the widget, of whose fields only `region` is open. */
async function publishWidget(extraRows, widget = { type: 'kpi' }) {
  const { analyst, workspaceId } = team;
  const rows = [...PAIRED_ROWS, ...extraRows];
  const datasetId = await createDataset(analyst, workspaceId, { fields: SMALL_ORDERS.fields, rows });
  const { widgetIds } = await createDashboard(analyst, workspaceId, {
    widgets: [{ ...widget, datasetId, measure: 'amount', aggregation: 'sum' }],
    viewerFields: { [datasetId]: ['region'] },
  });
  return (user, request = {}) => user.call('aggregate', { widgetId: widgetIds[0], ...request });
}

const listPeriodProperties = (result) => PERIOD_PROPERTIES.filter((name) => result[name]);

test.each([[[]], [[NORTH]]])('a KPI keeps periods of several rows under the filters %j', async (filters) => {
  const queryKpi = await publishWidget([]);
  expect(listPeriodProperties(await queryKpi(team.viewer, { filters }))).toEqual(PERIOD_PROPERTIES);
});

test('a viewer gets only the total if a period has a single row', async () => {
  const queryKpi = await publishWidget([ALONE_IN_MONTH]);
  const result = await queryKpi(team.viewer);
  expect(result.total).toBe(120 + SINGLE_AMOUNT);
  expect(listPeriodProperties(result)).toEqual([]);
});

test('an analyst gets a period that has a single row', async () => {
  const queryKpi = await publishWidget([ALONE_IN_MONTH]);
  expect((await queryKpi(team.analyst)).comparison.current.value).toBe(SINGLE_AMOUNT);
});

test('a viewer gets no periods under a filter that leaves out a single row', async () => {
  const queryKpi = await publishWidget([ALONE_IN_REGION]);
  expect(listPeriodProperties(await queryKpi(team.viewer))).toEqual(PERIOD_PROPERTIES);
  expect(listPeriodProperties(await queryKpi(team.viewer, { filters: [NORTH] }))).toEqual([]);
});

test('a line offers a viewer only its own grain', async () => {
  const queryLine = await publishWidget([], {
    type: 'line',
    dimension: 'day',
    options: { grain: 'quarter' },
  });
  expect((await queryLine(team.viewer, { grain: 'month' })).timeline).toMatchObject({
    grain: 'quarter',
    grains: ['quarter'],
  });
});
