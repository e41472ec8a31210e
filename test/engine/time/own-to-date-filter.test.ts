import { createPeriodFilter } from '@core/queries/period-filters';
import { DATE_PRESETS } from '@core/time/date-presets';
import { createScanCache } from '@server/engine/memoize';
import { executeQuery } from '@server/queries/execute-query';
import { describe, expect, it } from 'vitest';

import { createRows, LAST_MONTH, listDates, TODAY } from '../support/dated-rows';
import { createFilterSource } from '../support/filter-source';
import { createTable, createWidgetQuery, filterIn, filterRelative } from '../support/run-widget';

const DAYS = createTable(
  { day: 'date', amount: 'number' },
  createRows(listDates('2025-01-01', '2027-01-08'), 1),
);
const LAST_MONTH_PERIOD = createPeriodFilter(DATE_PRESETS.lastMonth);
const EARLIER_PERIOD = createPeriodFilter({ from: '2025-06-01', to: '2025-06-30' });
const YEAR_TO_DATE = filterRelative('day', DATE_PRESETS.yearToDate);
const ONES = filterIn('amount', 1);
const REVENUE = { type: 'kpi', measure: 'amount', aggregation: 'sum' };

/** Every date has the amount 1, and the fiscal year starts in April. */
function queryKpi(filter, ownRange = DATE_PRESETS.yearToDate, sourceOptions = {}) {
  const query = createWidgetQuery({ type: 'kpi', localFilters: [filterRelative('day', ownRange)] });
  const source = createFilterSource(DAYS, { today: TODAY, fiscalYearStartMonth: 4, ...sourceOptions });
  return executeQuery(query, source, [filter], { scans: createScanCache() });
}

describe("a widget's own year-to-date filter", () => {
  it('ends with the period, and is compared with the same months of the year before', async () => {
    expect(await queryKpi(LAST_MONTH_PERIOD)).toMatchObject({
      total: 275,
      comparison: { previous: { from: '2025-04-01', to: '2025-12-31' } },
    });
  });

  it('follows the period into an earlier year', async () => {
    expect(await queryKpi(EARLIER_PERIOD)).toMatchObject({ total: 91 });
  });

  it.each([
    ['follows it for a viewer to whom another widget shows the measure for all dates', {}, {}, 91],
    [
      'follows it under a filter that both widgets have',
      { localFilters: [ONES] },
      { localFilters: [ONES] },
      91,
    ],
    ['withholds earlier years if every widget has it', {}, { localFilters: [YEAR_TO_DATE] }, 0],
    ['withholds them if the other widget shows only some rows', {}, { localFilters: [ONES] }, 0],
    ['withholds them if the other widget shows another measure', {}, { aggregation: 'count' }, 0],
    ['withholds them under a filter on a closed field', { localFilters: [ONES] }, {}, 0],
    ['withholds their breakdown by a closed field', { type: 'bar', dimension: 'amount' }, {}, 0],
    ['withholds their single rows', { type: 'table', options: { columns: ['day', 'amount'] } }, {}, 0],
  ])('%s', async (_name, own, other, expectedRowCount) => {
    const widget = { ...REVENUE, ...own, localFilters: [YEAR_TO_DATE, ...(own.localFilters ?? [])] };
    const widgets = [widget, { ...REVENUE, ...other }];
    const source = createFilterSource(DAYS, {
      today: TODAY,
      fiscalYearStartMonth: 4,
      openNames: ['day'],
      widgets,
    });
    const result = await executeQuery(createWidgetQuery(widget), source, [EARLIER_PERIOD], {
      scans: createScanCache(),
    });
    expect(result.rowCount).toBe(expectedRowCount);
  });

  it('ends with the period where it withholds earlier years', async () => {
    expect((await queryKpi(LAST_MONTH_PERIOD, undefined, { openNames: ['day'] })).total).toBe(275);
  });

  it.each([
    ['a range that names the field', LAST_MONTH],
    ['a drill-down', { ...LAST_MONTH_PERIOD, scope: 'drill' }],
  ])('is narrowed by %s', async (_name, filter) => {
    expect((await queryKpi(filter)).total).toBe(31);
  });
});

it.each(['thisYear', 'last90Days'])("the period narrows a widget's own filter %s", async (preset) => {
  expect((await queryKpi(LAST_MONTH_PERIOD, DATE_PRESETS[preset])).total).toBe(31);
});
