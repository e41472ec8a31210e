import { range } from 'd3-array';
import { randomLcg, randomLogNormal } from 'd3-random';
import { expect, test } from 'vitest';

import { createTable } from '../support/run-widget';
import { runChange } from './run-change';

const ROW_COUNT = 8000;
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

  let change = 0;
  let plantedEffect = 0;
  const rows = range(ROW_COUNT).map(() => {
    const period = Number(random() < 1.03 / 2.03);
    const labels = drawLabels();
    const isAffected = period === 1 && labels[causeIndex] === cause.label;
    const usualAmount = Math.round(prices[labels.at(-2)] * drawNoise());
    const amount = isAffected ? Math.round(usualAmount * factor) : usualAmount;
    plantedEffect += amount - usualAmount;
    change += period === 1 ? amount : -amount;
    return [period, amount, ...labels];
  });
  return { cause, rows, causedFraction: plantedEffect / change };
}

/** A planted effect is the cause only if it makes up most of the change, so other trials are left out. */
function* generateCausedTrials(trialCount) {
  for (let seed = 0, count = 0; count < trialCount; seed++) {
    const trial = generateTrial(seed);
    if (trial.causedFraction <= 0.5) continue;
    count += 1;
    yield trial;
  }
}

test.each(['sum', 'avg'])(
  'a planted cause of a change in a %s ranks first in at least 95 of 100 trials',
  (aggregation) => {
    let successCount = 0;
    for (const { cause, rows } of generateCausedTrials(100)) {
      const [{ field, contributors }] = runChange(createTable(FIELD_TYPES, rows), { aggregation }).breakdowns;
      if (field.name === cause.field && contributors[0].label === cause.label) successCount += 1;
    }
    expect(successCount).toBeGreaterThanOrEqual(95);
  },
);
