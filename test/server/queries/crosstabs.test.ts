import { createDashboard, createDataset } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { range } from 'd3-array';
import { beforeAll, describe, expect, it } from 'vitest';

const SALES = {
  fields: [
    { name: 'store', type: 'text' },
    { name: 'employee', type: 'text' },
    { name: 'customer', type: 'text' },
    { name: 'email', type: 'text' },
    { name: 'amount', type: 'number' },
  ],
  rows: range(120).map((index) => ({
    store: `Store ${Math.floor(index / 2)}`,
    employee: `Employee ${index}`,
    customer: `Customer ${index % 3}`,
    email: `person${index}@example.com`,
    amount: index,
  })),
};
const OPTIONS = {
  innerDimension: { field: 'employee' },
  measures: [
    { measure: { field: 'amount', aggregation: 'sum' } },
    { measure: { field: 'amount', aggregation: 'max' } },
  ],
};

let team;

/** Returns functions that query a published summary table and pivot as a viewer. */
async function publishTables(openFields) {
  const datasetId = await createDataset(team.analyst, team.workspaceId, SALES);
  const { widgetIds } = await createDashboard(team.analyst, team.workspaceId, {
    widgets: [
      { type: 'summary', datasetId, dimension: 'store', options: OPTIONS },
      {
        type: 'pivot',
        datasetId,
        dimension: 'store',
        options: { ...OPTIONS, columnDimension: { field: 'customer' } },
      },
    ],
    ...(openFields && { viewerFields: { [datasetId]: openFields } }),
  });
  const [querySummary, queryPivot] = widgetIds.map(
    (widgetId) =>
      (request = {}) =>
        team.viewer.call('aggregate', { widgetId, ...request }),
  );
  return { datasetId, querySummary, queryPivot };
}

beforeAll(async () => {
  team = await createTeam();
});

describe('a viewer of a published crosstab', () => {
  let tables;
  beforeAll(async () => {
    tables = await publishTables();
  });

  it('may filter by the fields that it shows by name, but not by its measure', async () => {
    expect((await tables.querySummary()).openFields).toEqual(['store', 'employee', 'customer']);
  });

  it('orders all pages by a column', async () => {
    const { rows } = await tables.querySummary({
      groupSort: { columnIndex: 0, direction: 'asc' },
      pageIndex: 1,
    });
    expect(rows[0]).toMatchObject({ labels: ['Store 50'], values: [201, 101] });
  });

  it('reads the inner groups of one outer group', async () => {
    const { rows } = await tables.querySummary({ parentKey: '"Store 1"' });
    expect(rows.map(({ labels }) => labels[1])).toEqual(['Employee 3', 'Employee 2']);
  });

  it('exports the groups of all pages', async () => {
    expect((await tables.queryPivot({ rowOffset: 0 })).rows).toHaveLength(60 + 120);
  });

  it('breaks its first measure down by an open field', async () => {
    const { groups } = await tables.querySummary({ breakdownBy: 'customer' });
    expect(groups[0]).toMatchObject({ label: 'Customer 2', value: 2420 });
  });

  it('breaks down the measure at metricIndex', async () => {
    const { groups } = await tables.querySummary({ breakdownBy: 'customer', metricIndex: 1 });
    expect(groups[0]).toMatchObject({ label: 'Customer 2', value: 119 });
  });

  it('cannot break a measure down by a closed field', async () => {
    await expect(tables.querySummary({ breakdownBy: 'email' })).rejects.toMatchObject({
      details: { reason: 'fieldNotOpen' },
    });
  });
});

it('ignores a drill into a dimension that the author has closed', async () => {
  const { querySummary } = await publishTables(['store']);
  const filters = [{ field: 'employee', op: 'in', values: ['Employee 3'], scope: 'drill' }];
  expect(await querySummary({ filters })).toMatchObject({ rowCount: 120, notApplied: ['employee'] });
});

it.each(['employee', 'customer', 'amount'])(
  'keeps the numbers of a pivot when %s is renamed',
  async (name) => {
    const { datasetId, queryPivot } = await publishTables();
    const { rows } = await queryPivot();
    await team.analyst.call('saveField', { datasetId, name, newName: 'renamed' });
    expect((await queryPivot()).rows).toEqual(rows);
  },
);
