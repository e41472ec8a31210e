import { foldSearchText } from '@core/common/search-text';
import { buildTextColumn } from '@server/engine/build-column';
import { searchLabels } from '@server/engine/label-search';
import { runSteps } from '@server/engine/steps';
import { range } from 'd3-array';
import fc from 'fast-check';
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

test('repeated searches, which use an index, find what a scan of each label finds', () => {
  // "š" folds to "s". The low byte of "ѡ" is that of "a".
  const text = (maxLength) =>
    fc.string({ unit: fc.constantFrom('a', 'A', 'b', 'š', 'ß', 'ѡ', '🌾'), minLength: 1, maxLength });
  const column = buildTextColumn(fc.sample(text(12), { seed: 1, numRuns: 12_000 }));
  const foldedLabels = column.labels.map(foldSearchText);
  expect(foldedLabels.join('').length).toBeGreaterThan(50_000);
  for (const search of fc.sample(text(4), { seed: 2, numRuns: 60 })) {
    const foldedSearch = foldSearchText(search);
    const expected = range(foldedLabels.length).filter((code) => foldedLabels[code].includes(foldedSearch));
    expect(runSteps(searchLabels(column, search)).join()).toBe(expected.join());
  }
});
