import { formatFieldReference } from '@core/datasets/formulas';
import { expect, test } from 'vitest';

import { createTable, runWidget } from '../support/run-widget';
import { listCells, runFormula } from './run-formula';

const ORDERS = createTable(
  { price: 'number', quantity: 'number', cost: 'number', region: 'text', ordered: 'date', delivered: 'date' },
  [
    [1.1, 3, 0.3, 'North', '2026-02-27', '2026-03-02'],
    [0.2, 0, null, null, '2026-03-01', null],
  ],
);

function calculate(formula, table = ORDERS) {
  return listCells(formula, table);
}

test.each([
  ['[price] * [quantity] - [cost]', [3, null]],
  ['[PRICE] + 0.1', [1.2, 0.3]],
  ['-[quantity] * (1 + 1)', [-6, 0]],
  ['10 - 3 - 2', [5, 5]],
  ['[cost] / 0.1', [3, null]],
  ['6 / [quantity]', [2, null]],
  ['[price] + 0.1 = 0.3', [0, 1]],
  ['[cost] / 0.1 >= 3', [1, null]],
  ['if([price] > 1, "Large", "Small")', ['Large', 'Small']],
  ['IF([cost] > 1, “Large”, “Small”)', ['Small', null]],
  ['if([price] > 1, [region], "North")', ['North', 'North']],
  ['if([price] > 1, "", "Small")', [null, 'Small']],
  ['[region] = "north"', [1, 0]],
  ['[region] <> "North"', [0, 1]],
  ['[price] > 1 and [cost] > 0', [1, 0]],
  ['[price] > 1 OR [cost] > 0', [1, null]],
  ['not([price] > 1)', [0, 1]],
  ['if(isblank([cost]), 0, [cost])', [0.3, 0]],
  ['isblank([region])', [0, 1]],
  ['days([ordered], [delivered])', [3, null]],
  ['[delivered] - [ordered]', [3, null]],
  ['[ordered] + 2', ['2026-03-01', '2026-03-03']],
  ['[ordered] + 99999999', [null, null]],
  ['[ordered] >= "2026-03-01"', [0, 1]],
  ['round(1.005, 2)', [1.01, 1.01]],
  ['round(-2.5)', [-3, -3]],
  ['round(1250, -2)', [1300, 1300]],
  ['round(2.675 * [quantity] / 3, 2)', [2.68, 0]],
  ['round(1.00499999999999, 2)', [1, 1]],
  ['round(999999999999999)', [999999999999999, 999999999999999]],
  ['round([price], [cost])', [1, null]],
  ['round([price], -400)', [0, 0]],
  ['abs(1 - [quantity])', [2, 1]],
])('%s gives %j', (formula, expected) => {
  expect(calculate(formula)).toEqual(expected);
});

test.each([
  ['[price] * [qty]', 'formulaUnknownField', 10, 15],
  ['2 * price', 'formulaBareWord', 4, 9],
  ['[price] [cost]', 'formulaUnexpected', 8, 14],
  ['[price] % 2', 'formulaUnexpected', 8, 9],
  ['[price] * 1,5', 'formulaUnexpected', 12, 13],
  ['[price] *', 'formulaIncomplete', 9, 9],
  ['([price] + 1', 'formulaIncomplete', 12, 12],
  ['', 'formulaIncomplete', 0, 0],
  ['1 + [region] * 2', 'formulaWrongOperands', 4, 16],
  ['if([price] > 1, 1, "no")', 'formulaWrongOperands', 0, 23],
  ['constructor(1)', 'formulaUnknownFunction', 0, 13],
  ['process.exit(1)', 'formulaUnexpected', 0, 15],
])('%j is refused as %s at %d–%d', (formula, reason, start, end) => {
  const parameters = expect.objectContaining({ start, end });
  expect(() => calculate(formula)).toThrow(expect.objectContaining({ reason, parameters }));
});

test('nesting beyond the limit is refused', () => {
  expect(() => calculate(`${'abs('.repeat(21)}1${')'.repeat(21)}`)).toThrow('at most 20 levels');
});

test('a long sum does not count as nesting', () => {
  expect(calculate(Array(100).fill('1').join('+'))).toEqual([100, 100]);
});

test('a field name may contain brackets', () => {
  const table = createTable({ 'net [EUR]': 'number' }, [[4]]);
  expect(calculate(`${formatFieldReference('net [EUR]')} * 2`, table)).toEqual([8]);
});

test('a dataset without rows gives an empty column', () => {
  expect(calculate('if([a] > 1, "x", "y")', createTable({ a: 'number' }, []))).toEqual([]);
});

test('three thirds sum to one', () => {
  const table = createTable({ amount: 'number' }, [[1], [1], [1]]);
  const thirds = runFormula('[amount] / 3', table);
  expect(runWidget({ ...table, columns: new Map([['amount', thirds]]) }, { type: 'kpi' }).total).toBe(1);
});

test('a product has no more decimal places than a double', () => {
  const table = createTable({ rate: 'number' }, [[1e-200], [1]]);
  expect(runFormula('[rate] * [rate]', table).decimalPlaces).toBe(324);
});
