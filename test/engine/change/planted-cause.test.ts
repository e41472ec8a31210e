import { range } from 'd3-array';
import { randomLcg, randomLogNormal } from 'd3-random';
import { expect, test } from 'vitest';

import { createTable } from '../support/run-widget';
import { runChange } from './run-change';

const VALUE_COUNTS = { channel: 2, region: 4, segment: 5, carrier: 8, store: 20, product: 36 };
const PRODUCTS_PER_CATEGORY = 6;
const DIMENSIONS = [...Object.keys(VALUE_COUNTS), 'category'];
const FIELD_TYPES = {
  period: 'number',
  amount: 'number',
  ...Object.fromEntries(DIMENSIONS.map((name) => [name, 'text'])),
};

/** Skewed dimensions, products nested in categories, log-normal amounts, 3% growth and one changed value. */
function generateTrial(seed) {
  const random = randomLcg(seed / 1000);
  const drawNoise = randomLogNormal.source(random)(0, 0.6);
  const drawLabels = () => {
    const indexes = Object.values(VALUE_COUNTS).map((valueCount) => Math.floor(valueCount * random() ** 1.5));
    return [...indexes, Math.floor(indexes.at(-1) / PRODUCTS_PER_CATEGORY)].map(String);
  };
  const prices = range(VALUE_COUNTS.product).map(() => 50 * drawNoise());
  const causeIndex = seed % DIMENSIONS.length;
  const cause = { field: DIMENSIONS[causeIndex], label: drawLabels()[causeIndex] };
  const factor = seed % 2 === 0 ? 2 : 0.4;

  const rows = range(8000).map(() => {
    const period = Number(random() < 1.03 / 2.03);
    const labels = drawLabels();
    const isAffected = period === 1 && labels[causeIndex] === cause.label;
    return [period, Math.round(prices[labels.at(-2)] * drawNoise() * (isAffected ? factor : 1)), ...labels];
  });
  return { cause, table: createTable(FIELD_TYPES, rows) };
}

test.each(['sum', 'avg'])(
  'a planted cause of a change in a %s ranks first in at least 95 of 100 trials',
  (aggregation) => {
    const successes = range(100).filter((seed) => {
      const { cause, table } = generateTrial(seed);
      const [{ field, contributors }] = runChange(table, { aggregation }).breakdowns;
      return field.name === cause.field && contributors[0].label === cause.label;
    });
    expect(successes.length).toBeGreaterThanOrEqual(95);
  },
);
