import { expect, test } from 'vitest';

import { setValueGroup } from '@/components/datasets/formulas/value-group-edits';

const WEST = { name: 'West', values: ['Bonn', 'Köln'] };
const NORTH = { name: 'North', values: ['Kiel'] };

test('a new group takes its values from their groups', () => {
  const rhine = { name: 'Rhine', values: ['Bonn'] };
  expect(setValueGroup([WEST], 1, rhine)).toEqual([{ name: 'West', values: ['Köln'] }, rhine]);
});

test('a group that loses its last value is removed', () => {
  const all = { name: 'All', values: ['Bonn', 'Kiel'] };
  expect(setValueGroup([NORTH, WEST], 1, all)).toEqual([all]);
});
