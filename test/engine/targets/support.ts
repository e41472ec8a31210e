import { createDailyRows, createTable } from '../support/run-widget';

/** 10 a day in the North and 5 in the South, from January 1 to March 10, 2026. */
export const SALES = createTable({ day: 'date', amount: 'number', region: 'text', product: 'text' }, [
  ...createDailyRows('2026-01-01', 69, 10).map((row) => [...row, 'North', 'Tent']),
  ...createDailyRows('2026-01-01', 69, 5).map((row) => [...row, 'South', null]),
]);

export const BUDGET_FIELD_TYPES = { Month: 'date', Region: 'text', Amount: 'number' };
/** West has no sales, and April has not begun. */
const BUDGET = createTable(BUDGET_FIELD_TYPES, [
  ['2026-01-01', 'North', 310],
  ['2026-02-01', 'North', 336],
  ['2026-03-01', 'North', 620],
  ['2026-04-01', 'North', 300],
  ['2026-02-01', 'West', 56],
]);

/** A request in which `Revenue`, by default the sum of `amount`, has `BUDGET` as its target. */
export function createRequest({ budget = BUDGET, metric = {}, ...request } = {}) {
  const target = { datasetId: 'budget', formula: 'sum([Amount])' };
  return {
    today: '2026-03-11',
    metrics: [{ name: 'Revenue', formula: 'sum([amount])', target, ...metric }],
    budgets: { budget },
    ...request,
  };
}
