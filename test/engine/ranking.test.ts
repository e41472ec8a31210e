import { createTable, filterIn, runWidget } from '@test/engine/support/run-widget';
import { range, sort } from 'd3-array';
import { randomInt, randomLcg } from 'd3-random';
import { expect, it } from 'vitest';

const GROUP_COUNT = 1_000;
const sampleInteger = randomInt.source(randomLcg(1));

it.each([
  { name: 'random', getAmount: sampleInteger(1_000_000) },
  { name: 'tied', getAmount: sampleInteger(5) },
  { name: 'ascending', getAmount: (index) => index },
  { name: 'mostly blank', getAmount: (index) => (index % 50 === 1 ? -index : null) },
])('keeps the largest of many $name values among the filtered rows', ({ getAmount }) => {
  const rows = range(GROUP_COUNT).map((index) => [
    `P${index}`,
    index % 3 ? 'kept' : 'other',
    getAmount(index),
  ]);
  const table = createTable({ product: 'text', status: 'text', amount: 'number' }, rows);
  const rankedRows = sort(
    rows.filter(([, status]) => status === 'kept'),
    ([, , amount]) => -(amount ?? -Infinity),
    ([product]) => product,
  );

  const { groups } = runWidget(table, { dimension: 'product' }, { filters: [filterIn('status', 'kept')] });

  expect(groups.map(({ label }) => label)).toEqual([
    ...rankedRows.slice(0, 49).map(([product]) => product),
    'Other',
  ]);
});
