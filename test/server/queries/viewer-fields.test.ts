import { getDatabase } from '@server/platform/firebase';
import { createDashboard, createDataset } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { beforeAll, describe, expect, it } from 'vitest';

const STAFF = {
  fields: [
    { name: 'name', type: 'text' },
    { name: 'team', type: 'text' },
    { name: 'salary', type: 'number' },
    { name: 'hours', type: 'number' },
    { name: 'hired', type: 'date' },
  ],
  rows: [
    { name: 'Ana', team: 'Sales', salary: 90, hours: 20, hired: '2026-01-05' },
    { name: 'Ben', team: 'Sales', salary: 50, hours: 40, hired: '2026-02-05' },
    { name: 'Cleo', team: 'Support', salary: 70, hours: 30, hired: '2026-03-05' },
  ],
};
const FILTERS = {
  name: { field: 'name', op: 'eq', values: ['Ana'] },
  team: { field: 'team', op: 'eq', values: ['Support'] },
  salary: { field: 'salary', op: 'between', values: [80, null] },
  hours: { field: 'hours', op: 'between', values: [35, null] },
  hired: { field: 'hired', op: 'between', values: ['2026-03-01', null] },
};

let team;
let datasetId;

beforeAll(async () => {
  team = await createTeam();
  datasetId = await createDataset(team.analyst, team.workspaceId, STAFF);
});

/** Publishes a head count and a table of hours. */
async function publishDashboard(openFieldNames?) {
  const { dashboardId, widgetIds } = await createDashboard(team.analyst, team.workspaceId, {
    widgets: [
      { type: 'kpi', datasetId },
      { type: 'table', datasetId, options: { columns: ['hours'] } },
    ],
    ...(openFieldNames && { viewerFields: { [datasetId]: openFieldNames } }),
  });
  return { dashboardId, kpiId: widgetIds[0], tableId: widgetIds[1] };
}

async function getViewerErrors(requests) {
  const { results } = await team.viewer.call('aggregate', { requests });
  return results.map(({ error }) => error?.reason);
}

describe("a viewer's filter", () => {
  it.each(['team', 'hired', 'hours'])('applies by default to %s', async (fieldName) => {
    const { kpiId } = await publishDashboard();
    const result = await team.viewer.call('aggregate', { widgetId: kpiId, filters: [FILTERS[fieldName]] });
    expect(result).toMatchObject({ total: 1, notApplied: [] });
  });

  it.each(['name', 'salary'])('does not apply by default to %s', async (fieldName) => {
    const { kpiId } = await publishDashboard();
    const filters = [{ ...FILTERS[fieldName], scope: 'local' }];
    const result = await team.viewer.call('aggregate', { widgetId: kpiId, filters });
    expect(result).toMatchObject({ total: 3, notApplied: [fieldName] });
  });

  it("applies only to the author's list, if there is one", async () => {
    const { kpiId } = await publishDashboard(['NAME']);
    const result = await team.viewer.call('aggregate', { widgetId: kpiId, filters: Object.values(FILTERS) });
    expect(result).toMatchObject({ total: 1, notApplied: ['team', 'salary', 'hours', 'hired'] });
  });

  it("does not apply to a field that only another dashboard's widget uses", async () => {
    const { dashboardId, kpiId } = await publishDashboard();
    const widgets = [{ type: 'kpi', datasetId, measure: 'salary', aggregation: 'sum' }];
    const { widgetIds } = await createDashboard(team.admin, team.workspaceId, {
      widgets,
      isPublished: false,
    });
    await getDatabase()
      .doc(`dashboards/${dashboardId}`)
      .update({ widgetIds: [kpiId, ...widgetIds] });
    const result = await team.viewer.call('aggregate', { widgetId: kpiId, filters: [FILTERS.salary] });
    expect(result.notApplied).toEqual(['salary']);
  });
});

it("applies an analyst's filter to a closed field", async () => {
  const { kpiId } = await publishDashboard([]);
  const result = await team.analyst.call('aggregate', { widgetId: kpiId, filters: [FILTERS.salary] });
  expect(result).toMatchObject({ total: 1, notApplied: [] });
});

describe("a viewer's table", () => {
  it("holds only the widget's columns, and sorts by them", async () => {
    const { tableId } = await publishDashboard([]);
    const rowSort = { field: 'hours', direction: 'desc' };
    const { table } = await team.viewer.call('aggregate', { widgetId: tableId, rowSort });
    expect(table.rows).toEqual([[40], [30], [20]]);
  });

  it('refuses a sort by a closed field just as one by a missing field', async () => {
    const { tableId } = await publishDashboard();
    const requests = ['salary', 'bonus'].map((field) => ({
      widgetId: tableId,
      rowSort: { field, direction: 'asc' },
    }));
    expect(await getViewerErrors(requests)).toEqual(['fieldNotOpen', 'fieldNotOpen']);
  });
});

describe("a viewer's breakdown", () => {
  it('works on an open field', async () => {
    const { kpiId } = await publishDashboard();
    const { groups } = await team.viewer.call('aggregate', { widgetId: kpiId, breakdownBy: 'team' });
    expect(groups.map(({ label }) => label)).toEqual(['Sales', 'Support']);
  });

  it('is refused for a table', async () => {
    const { tableId } = await publishDashboard();
    expect(await getViewerErrors([{ widgetId: tableId, breakdownBy: 'team' }])).toEqual(['invalidInput']);
  });

  it('refuses a closed field just as a missing one', async () => {
    const { kpiId } = await publishDashboard();
    const requests = ['name', 'nickname'].map((breakdownBy) => ({ widgetId: kpiId, breakdownBy }));
    expect(await getViewerErrors(requests)).toEqual(['fieldNotOpen', 'fieldNotOpen']);
  });
});
