import { Linter } from 'eslint';
import { expect, test } from 'vitest';

import hermesRules from '../../eslint.hermes';

const listMessages = (code) =>
  new Linter().verify(code, { rules: hermesRules }).map(({ message }) => message);

test.each([
  'rows.toSorted()',
  'Object.groupBy(rows, getKey)',
  'map.values().filter(Boolean)',
  'text.matchAll(/a/g).toArray()',
  'new Intl.ListFormat()',
  'new Intl.NumberFormat("en", { notation: "compact" })',
  'crypto.randomUUID()',
])('lint refuses %s', (code) => {
  expect(listMessages(code)).toEqual([expect.stringContaining('Hermes lacks')]);
});

test('lint refuses localeCompare, which is slow on Hermes', () => {
  expect(listMessages('first.localeCompare(second)')).toEqual([expect.stringContaining('compareNames')]);
});

test.each(['[...map.values()].filter(Boolean)', 'Object.values(row).map(String)', 'map.keys().next()'])(
  'lint accepts %s',
  (code) => {
    expect(listMessages(code)).toEqual([]);
  },
);
