import { addPeriods, formatIsoDate, parseIsoDate } from '@core/time/calendar';
import { range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';

const getNoise = randomNormal.source(randomLcg(3))();
const STORE_NAMES = range(50).map((index) =>
  index % 4 === 0 ? `Niederlassung Mönchengladbach-Rheydt Hauptbahnhof ${index}` : `Store ${index}`,
);

/** Fifty stores over twelve months. Every fourth has a long name, and every third makes losses. */
export const STORE_MONTHS = {
  fields: [
    { name: 'Month', type: 'date' },
    { name: 'Store', type: 'text' },
    { name: 'Line', type: 'text' },
    { name: 'Receipt', type: 'text' },
    { name: 'Sales', type: 'number', format: { style: 'currency', currency: 'EUR' } },
    { name: 'Profit', type: 'number', format: { style: 'currency', currency: 'EUR' } },
  ],
  rows: range(12).flatMap((month) =>
    STORE_NAMES.map((name, store) => {
      const sales = Math.round(
        900_000 - 14_000 * store + 9_000 * month * ((store % 5) - 1) + 30_000 * getNoise(),
      );
      const profit = Math.round(sales * (store % 3 === 1 ? -0.12 : 0.2) + 25_000 * getNoise());
      return [
        formatIsoDate(addPeriods(parseIsoDate('2025-01-01'), 'month', month)),
        name,
        `Line ${month % 3}`,
        `R-${month}-${store}`,
        sales,
        profit,
      ];
    }),
  ),
};

const sumOf = (field) => ({ measure: { field, aggregation: 'sum' } });
const PROFIT = { measure: 'Profit', aggregation: 'sum' };
const MARGIN = {
  measure: { field: 'Profit', aggregation: 'ratio', denominator: 'Sales' },
  format: { style: 'percent' },
};

/** One of each chart over `STORE_MONTHS`, limited to the first `storeCount` stores. */
export function listStoreCharts(storeCount) {
  const localFilters = [{ field: 'Store', op: 'in', values: STORE_NAMES.slice(0, storeCount) }];
  return [
    {
      type: 'combo',
      title: 'Combo by month',
      dimension: 'Month',
      options: { measures: [sumOf('Sales'), sumOf('Profit'), MARGIN] },
    },
    {
      type: 'combo',
      title: 'Combo by store',
      dimension: 'Store',
      options: { measures: [sumOf('Sales'), sumOf('Profit'), MARGIN] },
    },
    {
      ...PROFIT,
      type: 'heatmap',
      title: 'Heat map by month',
      dimension: 'Store',
      options: { columnDimension: { field: 'Month' } },
    },
    {
      ...PROFIT,
      type: 'heatmap',
      title: 'Heat map by store',
      dimension: 'Line',
      options: { columnDimension: { field: 'Store' } },
    },
    {
      type: 'scatter',
      title: 'Scatter of stores',
      dimension: 'Store',
      options: { measures: [sumOf('Profit'), sumOf('Sales')] },
    },
    {
      type: 'scatter',
      title: 'Scatter of receipts',
      dimension: 'Receipt',
      options: { measures: [sumOf('Profit'), sumOf('Sales')] },
    },
    { type: 'funnel', title: 'Funnel', dimension: 'Store', options: { measures: [sumOf('Profit')] } },
    { ...PROFIT, type: 'waterfall', title: 'Waterfall', dimension: 'Store' },
    {
      ...PROFIT,
      type: 'multiples',
      title: 'Small multiples',
      dimension: 'Month',
      options: { splitBy: 'Store' },
    },
  ].map((widget) => ({ ...widget, localFilters }));
}
