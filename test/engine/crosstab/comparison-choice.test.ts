import { applyCrosstabChoice } from '@server/queries/handlers/comparison-choice';
import { expect, it } from 'vitest';

import { createDailyRows, createTable, filterBetween } from '../support/run-widget';
import { runCrosstab } from './run-crosstab';

const JANUARY = { from: '2026-01-01', to: '2026-01-31' };
const createQuery = (calculations, order) => ({
  metrics: ['sum([amount])'],
  columns: calculations.map((calculation) => ({ metricIndex: 0, calculation })),
  order,
});
const listCalculations = ({ columns }) => columns.map(({ calculation }) => calculation);

it.each([
  ['none', ['value', 'share']],
  ['target', ['value', 'variance', 'share']],
  ['previous-year', ['value', 'variance', 'previous-period', 'share']],
])('the choice %s keeps the columns %j', (choice, expected) => {
  const query = createQuery(['value', 'variance', 'previous-period', 'previous-year', 'share']);
  expect(listCalculations(applyCrosstabChoice(query, choice))).toEqual(expected);
});

it('shows the value of a metric that has no column left', () => {
  expect(listCalculations(applyCrosstabChoice(createQuery(['variance']), 'none'))).toEqual(['value']);
});

it('keeps the order on its column', () => {
  const query = createQuery(['value', 'variance', 'share'], { columnIndex: 2, direction: 'asc' });
  expect(applyCrosstabChoice(query, 'none').order).toEqual({ columnIndex: 1, direction: 'asc' });
});

it('compares with the chosen dates', () => {
  const table = createTable({ day: 'date', amount: 'number' }, [
    ...createDailyRows('2026-01-01', 31, 1),
    ...createDailyRows('2026-02-01', 59, 3),
  ]);
  const query = applyCrosstabChoice(createQuery(['previous-period']), JANUARY);
  expect(
    runCrosstab(table, query, { filters: [filterBetween('day', '2026-03-01', '2026-03-31')] }).total.values,
  ).toEqual([2]);
});
