import { widgetDefinitionSchema } from '@core/widgets/widgets';
import { createTable, createWidgetQuery, runQuery } from '@test/engine/support/run-widget';
import { range } from 'd3-array';
import { expect, it } from 'vitest';

import { createScatterPresenter } from '@/dashboard/widgets/scatter/scatter-presenter';
import { i18n } from '@/i18n/i18n';
import { getFormatters } from '@/i18n/use-formatters';

const SCATTER = widgetDefinitionSchema.parse({
  type: 'scatter',
  datasetId: 'orders',
  dimension: 'product',
  options: { measures: ['profit', 'discount'].map((field) => ({ measure: { field, aggregation: 'sum' } })) },
});

function runScatter(productCount, { openFields, filters } = {}) {
  const rows = range(productCount).map((index) => [`Product ${index}`, index % 7, index % 11]);
  const table = createTable({ product: 'text', discount: 'number', profit: 'number' }, rows);
  return runQuery(table, { ...createWidgetQuery(SCATTER), openFields }, { filters });
}

it('a bin drills down to exactly its groups', () => {
  const result = runScatter(400);
  const wording = { t: i18n.getFixedT('en', 'charts'), formatters: getFormatters('en') };
  const [bin] = result.bins;
  const { drillFilters } = createScatterPresenter(SCATTER, result, wording).selectBin(bin);

  const { points } = runScatter(400, { filters: drillFilters });

  expect(points.map(({ x, y }) => [x, y])).toEqual(Array(bin.groupCount).fill([bin.x[0], bin.y[0]]));
});

it('no bin lists the values of a closed field', () => {
  expect(runScatter(400, { openFields: [] }).bins.filter(({ labels }) => labels)).toEqual([]);
});

it('the labels of the bins do not grow with the number of groups', () => {
  expect(JSON.stringify(runScatter(10_000).bins).length).toBeLessThan(50_000);
});
