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
