import { widgetDefinitionSchema } from '@core/widgets/widgets';
import { profileField } from '@server/engine/profile';
import { SALES } from '@test/engine/targets/support';
import { expect, it } from 'vitest';

import { getApplicableOptions } from '@/dashboard/editor/controls/chart-edits';
import { createMetricSeed, selectMeasure } from '@/dashboard/editor/controls/measure-edits';

const DOLLARS = { style: 'currency', currency: 'USD' };
const fields = SALES.fields.map((field) => profileField(SALES, field));
const metrics = [
  { name: 'Revenue', isAdditive: true },
  { name: 'Margin', isAdditive: false },
];
const LINE = widgetDefinitionSchema.parse({
  type: 'line',
  dimension: 'day',
  measure: 'amount',
  aggregation: 'sum',
  options: { format: DOLLARS, grain: 'month', transform: 'running-total' },
});

it.each([
  ['Revenue', { grain: 'month', transform: 'running-total' }],
  ['Margin', { grain: 'month' }],
])('keeps only the options that suit the metric %s', (metric, expected) => {
  expect(selectMeasure(LINE, { metric }, { fields, metrics }).options).toEqual({ metric, ...expected });
});

it('offers no option that the metric decides or rules out', () => {
  const definition = selectMeasure(LINE, { metric: 'Margin' }, { fields, metrics });
  const options = getApplicableOptions(definition, fields, metrics[1]);
  expect(['format', 'goodDirection', 'transform'].filter((key) => options.has(key))).toEqual([]);
});

it('returns from a metric to a field and its default aggregation', () => {
  const definition = selectMeasure(LINE, { metric: 'Margin' }, { fields, metrics });
  const { measure, aggregation, options } = selectMeasure(
    definition,
    { field: 'amount', aggregation: 'sum' },
    { fields, metrics },
  );
  expect([measure, aggregation, options.metric]).toEqual(['amount', 'sum', undefined]);
});

it('starts a metric from a KPI’s title, format and target', () => {
  const kpi = widgetDefinitionSchema.parse({
    ...LINE,
    type: 'kpi',
    title: 'Sales',
    options: { format: DOLLARS, target: 500 },
  });
  expect(createMetricSeed(kpi)).toMatchObject({ name: 'Sales', format: DOLLARS, target: { value: 500 } });
});
