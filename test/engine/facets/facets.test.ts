import { range } from 'd3-array';
import { describe, expect, it } from 'vitest';

import { createTable, filterBetween, filterIn } from '../support/run-widget';
import { createColumnDataset, getFacet, STAFF, staff } from './fixtures';
import { createFacetDataset, listCounts, runFacets, runValues } from './run-facets';

describe('counts', () => {
  it('follow the selections of other fields, and keep values that have no rows left', async () => {
    const { facets } = await runFacets([staff], { selections: [filterIn('team', 'Legal')] });
    expect(listCounts(facets.site)).toEqual([
      ['South', 1],
      ['North', 0],
      ['West', 0],
    ]);
  });

  it("ignore the field's own selection", async () => {
    const { facets, rowCount } = await runFacets([staff], { selections: [filterIn('TEAM', 'Legal')] });
    expect(listCounts(facets.team)).toEqual([
      ['Sales', 3],
      ['Board', 1],
      ['Legal', 1],
    ]);
    expect(rowCount).toBe(1);
  });

  it('follow an inherited filter on the same field', async () => {
    const { facets } = await runFacets([staff], { filters: [filterIn('team', 'Legal')] });
    expect(listCounts(facets.team)).toEqual([
      ['Legal', 1],
      ['Board', 0],
      ['Sales', 0],
    ]);
  });

  it('keep blanks apart from text that reads like their label', async () => {
    expect(listCounts(await getFacet('text', [null, '', '(Blank)']))).toEqual([
      [null, 2],
      ['(Blank)', 1],
    ]);
  });

  it('include picked values and blanks that are too rare to be listed', async () => {
    const frequentValues = range(40).map((index) => `value ${index % 20}`);
    const facet = await getFacet('text', [...frequentValues, 'rare', null], {
      selections: [filterIn('field', 'rare', 'absent')],
    });
    expect(facet.pinnedValues).toEqual([
      { value: 'rare', count: 1 },
      { value: 'absent', count: 0 },
      { value: null, count: 1 },
    ]);
  });

  it.each([
    ['text', { valueCount: 0, values: [] }],
    ['number', { histogram: null }],
    ['date', { extent: null }],
  ])('of a %s field without rows are empty', async (type, expected) => {
    expect(await getFacet(type, [])).toMatchObject(expected);
  });
});

describe('histogram', () => {
  it('spreads the bulk of the values although outliers stretch the range', async () => {
    const { histogram } = await getFacet('number', [-1e6, ...range(100), 1e9]);
    expect(histogram).toEqual({
      start: 0,
      binWidth: 5,
      binCount: 20,
      min: -1e6,
      max: 1e9,
      counts: [6, ...Array(18).fill(5), 6],
    });
  });

  it('ignores an outlier of a field that is mostly zero', async () => {
    const { histogram } = await getFacet('number', [...Array(400).fill(0), ...range(1, 21), 1e9]);
    expect(histogram).toMatchObject({ start: 0, binWidth: 1, binCount: 21 });
  });

  it('has no bin narrower than the precision of the field', async () => {
    const { histogram } = await getFacet('number', [0.1, 0.3, 0.3, null]);
    expect(histogram).toMatchObject({ start: 0.1, binWidth: 0.1, counts: [1, 0, 2] });
  });

  it.each([[[7]], [[-1.7e308, 1.7e308]], [[1e-30, 3e-30]], [[1e300]], [[1e15, 1e15 + 1]], [[0.5, 1e308]]])(
    'counts every one of %j in a bounded number of bins',
    async (values) => {
      const { histogram } = await getFacet('number', values);
      expect(histogram.counts.reduce((total, count) => total + count)).toBe(values.length);
      expect(histogram.binCount).toBeLessThan(40);
      expect(Number.isFinite(histogram.start)).toBe(true);
    },
  );
});

describe('field list', () => {
  it('starts with the fields that widgets group by, then those that they use otherwise, and has numbers last', async () => {
    const widgets = [
      { type: 'bar', dimension: 'site', measure: 'salary', aggregation: 'sum' },
      { type: 'table', options: { columns: ['team'] } },
    ];
    const { fields } = await runFacets([createFacetDataset(STAFF, { widgets })]);
    expect(fields.map(({ name }) => name)).toEqual(['hired', 'site', 'team', 'name', 'salary']);
  });

  it('ends with identifiers, whether their name or their values reveal them', async () => {
    const table = createTable(
      { 'order id': 'number', note: 'text', status: 'text', weight: 'number' },
      range(20).map((index) => [index, `note ${index}`, `status ${index % 2}`, 1]),
    );
    const { fields } = await runFacets([createFacetDataset(table)]);
    expect(fields.map(({ name }) => name)).toEqual(['status', 'weight', 'order id', 'note']);
  });

  it('ends with a field that has a single value', async () => {
    const table = createTable({ country: 'text', city: 'text' }, [
      ['Germany', 'Berlin'],
      ['Germany', 'Bonn'],
    ]);
    const { fields } = await runFacets([createFacetDataset(table)]);
    expect(fields.map(({ name }) => name)).toEqual(['city', 'country']);
  });

  it('lists free text last and does not count it unasked', async () => {
    const { fields, facets } = await runFacets([createFacetDataset(STAFF, { freeTextNames: ['name'] })]);
    expect(fields.at(-1).name).toBe('name');
    expect(facets.name).toBeUndefined();
  });

  it('suggests no number that fifty datasets share', async () => {
    const { facets } = await runFacets(range(50).map(() => staff));
    expect(Object.keys(facets)).toEqual(['hired', 'name', 'team', 'site']);
  });

  it('counts the first ten fields, the selected ones and the requested ones', async () => {
    const fieldTypes = Object.fromEntries(range(100).map((index) => [`f${index}`, 'text']));
    const { fields, facets } = await runFacets([createFacetDataset(createTable(fieldTypes, []))], {
      selections: [filterIn('f50', 'x')],
      fields: [{ name: 'F99', type: 'text' }],
    });
    expect(fields).toHaveLength(100);
    expect(Object.keys(facets)).toEqual([...range(10), 50, 99].map((index) => `f${index}`));
  });
});

describe('several datasets', () => {
  const offices = createColumnDataset('text', ['West', 'West', 'East'], 'SITE');

  it('add up the counts of fields whose names differ only in case', async () => {
    const { facets, fields } = await runFacets([staff, offices]);
    expect(listCounts(facets.site)).toEqual([
      ['West', 3],
      ['North', 2],
      ['South', 2],
      ['East', 1],
    ]);
    expect(fields).toContainEqual({ name: 'site', type: 'text', datasetCount: 2 });
  });

  it('keep fields of different types apart', async () => {
    const { fields } = await runFacets([offices, createColumnDataset('number', [1], 'site')]);
    expect(fields.map(({ type }) => type)).toEqual(['text', 'number']);
  });

  it('count no row of a dataset that lacks the filtered field', async () => {
    const { rowCount } = await runFacets([staff, offices], { selections: [filterIn('team', 'Legal')] });
    expect(rowCount).toBe(1);
  });

  it('give each value the count that choosing it leads to', async () => {
    const selections = [filterIn('team', 'Sales')];
    const { facets } = await runFacets([staff, offices], { selections });

    expect(facets.site.values).toHaveLength(4);
    for (const { value, count } of facets.site.values) {
      const request = { selections: [...selections, filterIn('site', value)] };
      expect((await runFacets([staff, offices], request)).rowCount, value).toBe(count);
    }
  });

  it('have no row count if none has all the filtered fields', async () => {
    const carriers = createColumnDataset('text', ['Kestrel'], 'carrier');
    const selections = [filterIn('team', 'Legal'), filterIn('carrier', 'Kestrel')];
    expect((await runFacets([staff, carriers], { selections })).rowCount).toBeNull();
  });
});

describe('grants', () => {
  const withoutBoard = createFacetDataset(STAFF, {
    grants: [{ rowScope: [[filterIn('team', 'Sales')], [filterIn('site', 'South')]] }],
  });

  it("reveal nothing of rows outside the widgets' own filters", async () => {
    const { facets, rowCount } = await runFacets([withoutBoard]);
    expect(rowCount).toBe(4);
    expect(listCounts(facets.team)).toEqual([
      ['Sales', 3],
      ['Legal', 1],
    ]);
    expect(facets.salary.histogram.max).toBe(40);
    expect(facets.hired.extent.from).toBe('2024-01-01');
  });

  it('do not confirm a guessed value of such a row', async () => {
    const { facets } = await runFacets([withoutBoard], { selections: [filterIn('name', 'Ed')] });
    expect(facets.name.pinnedValues).toEqual([{ value: 'Ed', count: 0 }]);
    expect((await runValues([withoutBoard], { field: 'name', search: 'Ed' })).matchCount).toBe(0);
  });

  it('of two dashboards do not combine fields that neither opens together', async () => {
    const portal = createFacetDataset(STAFF, {
      grants: [{ fieldNames: ['name'] }, { fieldNames: ['salary'] }],
    });
    const highEarners = filterBetween('salary', 100, null);
    const countRowsOf = async (name) =>
      (await runFacets([portal], { selections: [highEarners, filterIn('name', name)] })).rowCount;

    const { facets } = await runFacets([portal], { selections: [highEarners] });
    expect(facets.name.values.map(({ count }) => count)).toEqual([1, 1, 1, 1, 1]);
    expect(await countRowsOf('Ed')).toBe(await countRowsOf('Ada'));
  });
});
