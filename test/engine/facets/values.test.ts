import { describe, expect, it } from 'vitest';

import { filterIn } from '../support/run-widget';
import { createColumnDataset, STAFF, staff } from './fixtures';
import { createFacetDataset, runValues } from './run-facets';

describe('value search', () => {
  const cities = createColumnDataset('text', [
    'São Paulo',
    'Gießen',
    'Łódź',
    'İzmir',
    'ΑΘΉΝΑ',
    'a.c',
    'ab',
    'cd',
  ]);

  it.each([
    ['SAO', ['São Paulo']],
    ['giessen', ['Gießen']],
    ['lodz', ['Łódź']],
    ['izm', ['İzmir']],
    ['αθηνα', ['ΑΘΉΝΑ']],
    ['.', ['a.c']],
    ['bc', []],
  ])('for %j finds %j', async (search, expected) => {
    const { values } = await runValues([cities], { field: 'field', search });
    expect(values.map(({ value }) => value)).toEqual(expected);
  });

  it('ranks the few matches of a field of unique values by the metric', async () => {
    const metric = { measure: { field: 'salary', aggregation: 'median' } };
    const request = { field: 'name', search: 'd', metric, selections: [filterIn('site', 'North', 'West')] };
    expect((await runValues([createFacetDataset(STAFF)], request)).values).toEqual([
      { value: 'Ed', count: 1, metricValue: 900 },
      { value: 'Ada', count: 1, metricValue: 10 },
      { value: 'Di', count: 0, metricValue: null },
    ]);
  });

  it('refuses a field that no grant opens', async () => {
    const dataset = createFacetDataset(STAFF, { grants: [{ fieldNames: ['team'] }] });
    await expect(runValues([dataset], { field: 'name' })).rejects.toMatchObject({
      reason: 'fieldNotFilterable',
    });
  });
});

describe("the totals that a field's list keeps", () => {
  const salarySum = { measure: { field: 'salary', aggregation: 'sum' } };
  const northOnly = [filterIn('site', 'North')];

  async function searchAfterOpening(request, dataset = staff) {
    await runValues([staff], { field: 'team', metric: salarySum });
    const { values } = await runValues([dataset], {
      field: 'team',
      search: 'sal',
      metric: salarySum,
      ...request,
    });
    return values.map(({ count, metricValue }) => [count, metricValue]);
  }

  it.each([
    ['the same request', {}, [3, 60]],
    ["the field's own selection", { selections: [filterIn('team', 'Legal')] }, [3, 60]],
    ['another selection', { selections: northOnly }, [2, 30]],
    ['another filter', { filters: [{ field: 'salary', op: 'between', values: [15, null] }] }, [2, 50]],
    ['another metric', { metric: { measure: { field: 'salary', aggregation: 'max' } } }, [3, 30]],
    [
      "a metric's own filter",
      { metric: { ...salarySum, filters: [{ field: 'salary', op: 'in', values: [10] }] } },
      [3, 10],
    ],
  ])('follow %s', async (_name, request, expected) => {
    expect(await searchAfterOpening(request)).toEqual([expected]);
  });

  it("follow the widgets' own filters", async () => {
    const rowScope = [[{ field: 'salary', op: 'between', values: [null, 25] }]];
    expect(await searchAfterOpening({}, createFacetDataset(STAFF, { grants: [{ rowScope }] }))).toEqual([
      [2, 30],
    ]);
  });

  it('follow a new column', async () => {
    const salary = STAFF.columns.get('salary');
    const columns = new Map(STAFF.columns).set('salary', {
      ...salary,
      values: salary.values.map((value) => 2 * value),
    });
    expect(await searchAfterOpening({}, createFacetDataset({ ...STAFF, columns }))).toEqual([[3, 120]]);
  });
});

describe('a list of entries', () => {
  const codes = createColumnDataset('text', ['A-1', 'a-1', 'B-2', 'C-3']);

  it('matches exactly, or else in any letter case, and names the rest', async () => {
    const result = await runValues([codes], { field: 'field', entries: ['a-1', 'b-2', 'Z-9', 'C'] });
    expect(result).toMatchObject({ values: [{ value: 'B-2' }, { value: 'a-1' }], notFound: ['Z-9', 'C'] });
  });

  it('matches numbers despite leading zeros', async () => {
    const request = { field: 'field', type: 'number', entries: ['007', '8', 'seven'] };
    expect(await runValues([createColumnDataset('number', [7, 7, 9, null])], request)).toMatchObject({
      values: [{ value: 7, count: 2 }],
      notFound: ['8', 'seven'],
    });
  });

  it("does not confirm a value outside the widgets' own filters", async () => {
    const sales = createFacetDataset(STAFF, { grants: [{ rowScope: [[filterIn('team', 'Sales')]] }] });
    expect((await runValues([sales], { field: 'name', entries: ['Ada', 'Ed'] })).notFound).toEqual(['Ed']);
  });
});
