import { range } from 'd3-array';
import { expect, test } from 'vitest';

import { listAnonymousCategories } from '@server/engine/anonymous-categories';

import { createTable } from './support/run-widget';

/** Each value has `rowsPerMonth` rows in each month. */
function createRows({ valueCount = 12, monthCount = 3, rowsPerMonth = 4, suffix = '' } = {}) {
  return range(monthCount * rowsPerMonth).flatMap((index) =>
    range(valueCount).map((value) => [`v${value}${suffix}`, `2026-0${1 + (index % monthCount)}-01`]),
  );
}

function isAnonymous(rows, name = 'label') {
  const table = createTable({ [name]: 'text', month: 'date' }, rows);
  return listAnonymousCategories(table, table.fields).includes(name);
}

test.each([
  [{ valueCount: 50 }, true],
  [{ valueCount: 51 }, false],
  [{ valueCount: 4, rowsPerMonth: 1 }, true],
  [{ valueCount: 5, rowsPerMonth: 1 }, false],
  [{ valueCount: 3, rowsPerMonth: 1, monthCount: 1 }, false],
  [{ suffix: '@acme.example' }, false],
])('a field with %j is an anonymous category: %s', (options, expected) => {
  expect(isAnonymous(createRows(options))).toBe(expected);
});

test('one repeated row does not disguise a field that picks out single rows', () => {
  const rows = createRows({ rowsPerMonth: 1 });
  expect(isAnonymous([...rows, rows[0]])).toBe(false);
});

test.each([
  'employee',
  'Name',
  'last_name',
  'CustomerID',
  'Sales rep',
  'Approved by',
  'Mitarbeiter',
  'Verkäufer',
  'Nombre del cliente',
])('"%s" names people, however many rows each has', (name) => {
  expect(isAnonymous(createRows(), name)).toBe(false);
});

test.each(['Region', 'Product name', 'Customer segment', 'Kundengruppe', 'Tipo de cliente'])(
  '"%s" names no people',
  (name) => {
    expect(isAnonymous(createRows(), name)).toBe(true);
  },
);
