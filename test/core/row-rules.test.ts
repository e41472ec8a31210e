import { hasSingleValue } from '@core/access/row-rules';
import { expect, it } from 'vitest';

const EAST = { field: 'Region', op: 'in', values: ['East'] };
const ONLINE = { field: 'Channel', op: 'in', values: ['Online'] };

it.each([
  ['a rule that names one value', [[EAST]], true],
  ['two rules that name the same value', [[ONLINE, EAST], [EAST]], true],
  ['two rules that name different values', [[EAST], [{ ...EAST, values: ['West'] }]], false],
  ['a second rule on another field', [[EAST], [ONLINE]], false],
  ['an exclusion', [[{ ...EAST, exclude: true }]], false],
  ['no rules', null, false],
])('tells whether a field has a single value under %s', (_name, filterLists, expected) => {
  expect(hasSingleValue({ filterLists, hasRestrictedSource: false }, { name: 'region' })).toBe(expected);
});
