import { getDashboardCollection } from '@server/dashboards/dashboard-access';
import { createDashboard, createDataset, SMALL_ORDERS } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { range } from 'd3-array';
import { beforeAll, describe, expect, test } from 'vitest';

let workspaceId, analyst, viewer;

beforeAll(async () => {
  ({ workspaceId, analyst, viewer } = await createTeam());
});

function createPayrollRows(employeeCount, months) {
  return months.flatMap((month) =>
    range(employeeCount).map((index) => ({
      employee: `Person ${index}`,
      department: index % 2 ? 'Sales' : 'Support',
      month: `2026-0${month}-01`,
      salary: 3_000 + 100 * index,
    })),
  );
}

function createPayroll(employeeCount, months = [1]) {
  const fields = [
    { name: 'employee', type: 'text' },
    { name: 'department', type: 'text' },
    { name: 'month', type: 'date' },
    { name: 'salary', type: 'number' },
  ];
  return createDataset(analyst, workspaceId, { fields, rows: createPayrollRows(employeeCount, months) });
}

const createKpi = (datasetId, measure = 'salary') => ({
  type: 'kpi',
  datasetId,
  measure,
  aggregation: 'sum',
});
const saveWidgets = (widgets, options = {}) => createDashboard(analyst, workspaceId, { widgets, ...options });
const getDashboardRef = ({ dashboardId }) => getDashboardCollection().doc(dashboardId);
const readLists = async (dashboard) => (await getDashboardRef(dashboard).get()).get('viewerFields');

async function listOpenFields({ dashboardId }) {
  const { fields } = await viewer.call('aggregate', { kind: 'facets', source: { dashboardId } });
  return fields.map(({ name }) => name).sort();
}

describe('the stored proposal', () => {
  test.each([
    [12, [1]],
    [12, [1, 2]],
    [5, [1, 2, 3]],
    [300, [1, 2, 3, 4]],
  ])('has neither employee nor salary for %d employees in the months %j', async (employeeCount, months) => {
    const datasetId = await createPayroll(employeeCount, months);
    expect(await readLists(await saveWidgets([createKpi(datasetId)]))).toEqual({
      [datasetId]: ['department', 'month'],
    });
  });

  test.each([
    [{ type: 'bar', dimension: 'employee' }, ['employee', 'department', 'month']],
    [{ type: 'table', options: { columns: ['salary'] } }, ['department', 'month', 'salary']],
    [{ type: 'table', options: { columns: ['month'] } }, ['department', 'month']],
    [{ type: 'kpi', dimension: 'employee' }, ['department', 'month']],
    [{ localFilters: [{ field: 'salary', op: 'between', values: [1, null] }] }, ['department', 'month']],
  ])('adds only what %j shows', async (changes, expected) => {
    const datasetId = await createPayroll(12);
    expect(await readLists(await saveWidgets([{ ...createKpi(datasetId), ...changes }]))).toEqual({
      [datasetId]: expected,
    });
  });

  test('lets a viewer filter three orders by region', async () => {
    const { widgetIds } = await saveWidgets([createKpi(await createDataset(analyst, workspaceId), 'amount')]);
    const filters = [{ field: 'region', op: 'eq', values: ['North'] }];
    expect(await viewer.call('aggregate', { widgetId: widgetIds[0], filters })).toMatchObject({
      total: 15,
      notApplied: [],
    });
  });

  test("names no field of another workspace's dataset", async () => {
    const other = await viewer.call('createWorkspace', { name: 'Other' });
    const datasetId = await createDataset(viewer, other.workspaceId, SMALL_ORDERS);
    expect(await readLists(await saveWidgets([createKpi(datasetId, 'amount')]))).toEqual({});
  });
});

// Three employees become a category with the second month, so a list that followed the data would open them.
describe('a later append opens no field', () => {
  const appendMonth = (datasetId) =>
    analyst.call('appendRows', { datasetId, rows: createPayrollRows(3, [2]) });

  test.each([
    ['saveDashboard', ({ dashboardId }, widgets) => saveWidgets(widgets, { dashboardId, baseRevision: 1 })],
    [
      'setDashboardState',
      ({ dashboardId }) => analyst.call('setDashboardState', { dashboardId, state: 'published' }),
    ],
    ['a write without a list', (dashboard) => getDashboardRef(dashboard).update({ state: 'published' })],
  ])('of a dashboard published by %s', async (_description, publish) => {
    const datasetId = await createPayroll(3);
    const dashboard = await saveWidgets([createKpi(datasetId)], { isPublished: false });
    await publish(dashboard, [createKpi(datasetId)]);
    await appendMonth(datasetId);
    expect(await listOpenFields(dashboard)).toEqual(['department', 'month']);
  });

  test('of a dashboard that is then saved without viewerFields', async () => {
    const datasetId = await createPayroll(3);
    const { dashboardId } = await saveWidgets([createKpi(datasetId)]);
    await appendMonth(datasetId);
    await saveWidgets([createKpi(datasetId)], { dashboardId, baseRevision: 1 });
    expect(await listOpenFields({ dashboardId })).toEqual(['department', 'month']);
  });
});

test('setDashboardState stores the list', async () => {
  const datasetId = await createPayroll(12);
  const { dashboardId } = await saveWidgets([createKpi(datasetId)], { isPublished: false });
  await analyst.call('setDashboardState', { dashboardId, state: 'published' });
  expect(await readLists({ dashboardId })).toEqual({ [datasetId]: ['department', 'month'] });
});

test("a viewer's first queries store the list that a published dashboard lacks", async () => {
  const datasetId = await createPayroll(12, [1, 2]);
  const dashboard = await saveWidgets([createKpi(datasetId)]);
  await getDashboardRef(dashboard).update({ viewerFields: {} });
  await Promise.all([listOpenFields(dashboard), listOpenFields(dashboard)]);
  expect(await readLists(dashboard)).toEqual({ [datasetId]: ['department', 'month'] });
});

test('a dataset that is added to a published dashboard gets a list', async () => {
  const datasetId = await createPayroll(12);
  const { dashboardId } = await saveWidgets([]);
  await analyst.call('saveDashboard', {
    workspaceId,
    dashboardId,
    baseRevision: 1,
    title: 'Pay',
    widgets: [createKpi(datasetId)],
  });
  expect(await readLists({ dashboardId })).toEqual({ [datasetId]: ['department', 'month'] });
});
