import { expect, test } from 'vitest';

import { createTable, filterBetween, runSummary } from '../support/run-widget';
import { listCells } from './run-formula';

const ORDERS = createTable({ at: 'datetime', customer: 'text', store: 'number' }, [
  ['2026-01-31 23:30:00', 'Ann  Lee', 7],
  ['2026-02-01 08:00:00', 'Ann  Lee', 1.5],
  ['2026-12-31 09:00:00', null, null],
]);

test.each([
  ['[at] <= "2026-01-31"', [1, 0, 0]],
  ['[at] < "2026-01-31 23:00"', [0, 0, 0]],
  ['[at] = today()', [0, 0, 1]],
  ['days([at], today())', [334, 333, 0]],
  ['date([at])', ['2026-01-31', '2026-02-01', '2026-12-31']],
  ['([at] + 0.25) - [at] >= 0.25', [1, 1, 1]],
  ['trim([customer]) & " " & [store]', ['Ann Lee 7', 'Ann Lee 1.5', null]],
  ['isblank([customer] & " " & [store])', [0, 0, 1]],
  ['text(0.3 / 0.1)', ['3', '3', '3']],
  ['text(date([at]) + 99999999999)', [null, null, null]],
  ['right([customer], [store])', ['nn  Lee', 'e', null]],
  ['right([customer], 0)', [null, null, null]],
  ['weekdayname([at], "de")', ['Samstag', 'Sonntag', 'Donnerstag']],
])('%s gives %j', (formula, expected) => {
  expect(listCells(formula, ORDERS)).toEqual(expected);
});

test.each(['hour(date([at]))', 'today(1)', 'concat()', 'first([store], [customer])', 'upper([store])'])(
  '%s is refused',
  (formula) => {
    expect(() => listCells(formula, ORDERS)).toThrow(
      expect.objectContaining({ reason: 'formulaWrongOperands' }),
    );
  },
);

test('a filter does not move the first date of a group', () => {
  const metrics = ['min(months(first([at], [customer]), [at]))'];
  const filters = [filterBetween('at', '2026-02-01', '2026-02-28')];
  expect(runSummary(ORDERS, { metrics }, { filters }).totals).toEqual([1]);
});

test.each(['max(days([at], today()))', 'days(min([at]), today())'])('%s follows the calendar', (formula) => {
  const getAge = (today) => runSummary(ORDERS, { metrics: [formula] }, { today }).totals[0];
  expect([getAge('2026-02-10'), getAge('2026-02-11')]).toEqual([10, 11]);
});

test('a formula that multiplies long texts is refused', () => {
  const rows = Array.from({ length: 100 }, (_unused, index) => [`${index}`.padEnd(1_000, 'a')]);
  expect(() => listCells('replace([note], "a", [note])', createTable({ note: 'text' }, rows))).toThrow(
    expect.objectContaining({ reason: 'calculatedTextTooLarge' }),
  );
});
