import { createTable, runSummary } from '@test/engine/support/run-widget';
import { BUDGET_FIELD_TYPES, createRequest, SALES } from '@test/engine/targets/support';
import { describe, expect, it } from 'vitest';

import { chooseActualMeasure } from '@/components/metrics/budget-match';
import { proposeBudgetPeriod } from '@/dashboard/targets/budget-proposal';

describe('chooseActualMeasure', () => {
  function createDataset(numberNames) {
    const fields = numberNames.map((name) => ({ id: name, name, type: 'number' }));
    return { fields, calculatedFields: [], lookups: [], metrics: [] };
  }

  it.each([
    ['Value', 'Sales_USD'],
    ['quantity', 'Quantity'],
  ])('holds a budget of %s against %s', (budgetedName, expectedField) => {
    const actuals = createDataset(['Store_Key', 'Quantity', 'Sales_USD']);
    expect(chooseActualMeasure(actuals, createDataset(['Store_Key', budgetedName]))).toEqual({
      field: expectedField,
      aggregation: 'sum',
    });
  });
});

describe('proposeBudgetPeriod', () => {
  function proposeForMonths(months) {
    const budget = createTable(
      BUDGET_FIELD_TYPES,
      months.map((month) => [`${month}-01`, 'North', 300]),
    );
    const request = createRequest({ budget });
    return proposeBudgetPeriod('sales', 'Revenue', (query) =>
      Promise.resolve({ ...runSummary(SALES, query, request), today: request.today }),
    );
  }

  it('proposes the dates of a budget that starts after the first rows', async () => {
    const period = await proposeForMonths(['2026-02', '2026-03', '2026-04']);
    expect(period.values).toEqual(['2026-02-01', '2026-04-30']);
  });

  it('proposes none for a budget that covers all rows', async () => {
    expect(await proposeForMonths(['2026-01', '2026-02', '2026-03'])).toBeNull();
  });

  it('proposes none for a budget that has not begun', async () => {
    expect(await proposeForMonths(['2027-01', '2027-02', '2027-03'])).toBeNull();
  });
});
