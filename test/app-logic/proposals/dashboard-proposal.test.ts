import { getWidgetFieldNames } from '@core/widgets/widget-fields';
import { createTable } from '@test/engine/support/run-widget';
import { ORDER_LINES } from '@test/support/order-lines';
import { range } from 'd3-array';
import { describe, expect, it } from 'vitest';

import { proposeWidgets } from '@/dashboard/proposals/dashboard-proposal';

import { analyzeTable } from './propose-dashboard';

const summarizeWidget = ({ type, aggregation, measure, dimension }) => [
  type,
  aggregation,
  measure,
  dimension,
];
const analyzeOrderLines = () =>
  analyzeTable(createTable(ORDER_LINES.fieldTypes, ORDER_LINES.rows), '2025-07-15');

async function proposeForRows(fieldTypes, rowCount, createRow) {
  return proposeWidgets(await analyzeTable(createTable(fieldTypes, range(rowCount).map(createRow))));
}

describe('the proposal for order lines', () => {
  it('shows the accepted metrics as KPIs, a trend and a summary table', async () => {
    const analysis = await analyzeOrderLines();
    const widgets = proposeWidgets(analysis, analysis.suggestions);
    expect(widgets.map(({ type, options, dimension }) => [type, options.metric, dimension])).toEqual([
      ['kpi', 'Revenue', null],
      ['kpi', 'Margin', null],
      ['kpi', 'Orders', null],
      ['kpi', 'Average order', null],
      ['line', 'Revenue', 'Date'],
      ['summary', undefined, 'Area'],
    ]);
  });

  it('compares each month of the trend with the same month a year earlier', async () => {
    const line = proposeWidgets(await analyzeOrderLines()).find(({ type }) => type === 'line');
    expect(line.options.comparison).toBe('previous-year');
  });

  it('refers to no metric before one is accepted', async () => {
    expect(JSON.stringify(proposeWidgets(await analyzeOrderLines()))).not.toContain('"metric"');
  });

  it('leaves out a category whose groups do not differ', async () => {
    expect((await analyzeOrderLines()).breakdowns.map(({ name }) => name)).not.toContain('Packaging');
  });

  it.each(['Order ID', 'Customer'])('does not use the identifier %s', async (name) => {
    expect(proposeWidgets(await analyzeOrderLines()).flatMap(getWidgetFieldNames)).not.toContain(name);
  });
});

describe('proposeWidgets', () => {
  it('totals the values of a pipeline', async () => {
    const widgets = await proposeForRows({ Stage: 'text', 'Deal value': 'number' }, 40, (index) => [
      `Stage ${index % 4}`,
      1000 + 370 * index,
    ]);
    expect(summarizeWidget(widgets[0])).toEqual(['kpi', 'sum', 'Deal value', null]);
  });

  it('limits a long tail to its top ten', async () => {
    const widgets = await proposeForRows(
      { Region: 'text', Product: 'text', Amount: 'number' },
      600,
      (index) => [`Region ${index % 3}`, `Product ${index % 30}`, (1 + (index % 3)) * (index % 30)],
    );
    expect(widgets.at(-1)).toMatchObject({ dimension: 'Product', options: { topCount: 10 } });
  });

  it('shows one of two fields that have the same groups', async () => {
    const widgets = await proposeForRows({ Branch: 'text', City: 'text', Amount: 'number' }, 60, (index) => [
      `Branch ${index % 3}`,
      `City ${index % 3}`,
      10 * (index % 3),
    ]);
    expect(widgets.flatMap(({ dimension }) => dimension ?? [])).toEqual(['Branch']);
  });

  it('breaks down by a numeric id with few values', async () => {
    const widgets = await proposeForRows({ 'Store ID': 'number', Amount: 'number' }, 60, (index) => [
      101 + (index % 3),
      10 * (index % 3),
    ]);
    expect(widgets.at(-1).dimension).toBe('Store ID');
  });

  it('does not break down by the name of the month', async () => {
    const widgets = await proposeForRows(
      { Date: 'date', 'Month name': 'text', Amount: 'number' },
      60,
      (index) => [`2026-0${1 + (index % 3)}-01`, ['Jan', 'Feb', 'Mar'][index % 3], 10 * (index % 3)],
    );
    expect(widgets.map(({ dimension }) => dimension)).not.toContain('Month name');
  });

  it('does not total a constant', async () => {
    const widgets = await proposeForRows({ 'Standard hours': 'number' }, 20, () => [80]);
    expect(widgets.map(summarizeWidget)).toEqual([['kpi', 'count', null, null]]);
  });

  it('leads a list of events with their number', async () => {
    const widgets = await proposeForRows(
      { 'Call ID': 'text', Date: 'date', Rating: 'number' },
      20,
      (index) => [`C${index}`, '2026-01-05', index % 5],
    );
    expect(summarizeWidget(widgets[0])).toEqual(['kpi', 'count', null, null]);
  });

  it('counts rows when no field is a measure', async () => {
    const widgets = await proposeForRows({ zip: 'number', state: 'text' }, 50, (index) => [
      10_000 + 7 * index,
      `State ${index % 5}`,
    ]);
    expect(widgets.map(summarizeWidget)).toEqual([
      ['kpi', 'count', null, null],
      ['summary', 'count', null, 'state'],
    ]);
  });

  it('draws the trend over a year number when there is no date', async () => {
    const widgets = await proposeForRows({ year: 'number', sales: 'number' }, 21, (index) => [
      2000 + index,
      90 * index,
    ]);
    expect(widgets.find(({ type }) => type === 'line')).toMatchObject({
      dimension: 'year',
      options: { sort: 'label' },
    });
  });

  it.each(['Line Item', 'OrderLineNumber', 'Pos'])(
    'does not break down by the line number %s',
    async (name) => {
      const widgets = await proposeForRows(
        { 'Order ID': 'number', [name]: 'number', Sales: 'number' },
        90,
        (index) => [Math.floor(index / 3), 1 + (index % 3), 100 / (1 + (index % 3))],
      );
      expect(widgets.map(({ dimension }) => dimension)).not.toContain(name);
    },
  );

  it('does not break down by a field with one value', async () => {
    expect(await proposeForRows({ country: 'text' }, 20, () => ['Spain'])).toHaveLength(1);
  });

  it('proposes the row count for a dataset without rows', async () => {
    const widgets = await proposeForRows({ amount: 'number', day: 'date' }, 0, () => []);
    expect(widgets.map(summarizeWidget)).toEqual([['kpi', 'count', null, null]]);
  });
});
