import { buildTextColumn } from '@server/engine/build-column';
import { searchLabels } from '@server/engine/label-search';
import { runSteps } from '@server/engine/steps';
import { range } from 'd3-array';
import { describe, expect, test } from 'vitest';

describe('the search of a column that is too large to index', () => {
  const column = buildTextColumn(range(17_000).map((index) => `Café ${index}.`.padEnd(1_000, 'x')));

  test('ignores letter case and accents', () => {
    const codes = runSteps(searchLabels(column, 'CAFE 16999.'));
    expect([...codes]).toEqual([column.codes[16_999]]);
  });

  test('yields the thread several times', () => {
    expect([...searchLabels(column, 'parcel')].length).toBeGreaterThan(2);
  });
});

test('a search finds labels in every chunk, whether or not it has accents', () => {
  const column = buildTextColumn(
    range(3_000).map((index) => (index === 1_500 ? 'Café 99.' : `Cafe ${index % 1_000}.${index}`)),
  );
  expect([...runSteps(searchLabels(column, 'cafe 99.'))]).toEqual([100, 1_100, 1_501, 2_100]);
});
