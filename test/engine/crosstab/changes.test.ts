import { formatIsoDate, getPeriodEnd, ISO_CALENDAR, parseIsoDate } from '@core/time/calendar';
import { cross } from 'd3-array';
import { describe, expect, it } from 'vitest';

import {
  isFirstOfMonth,
  isWorkingDay,
  LAST_MONTH,
  listDates,
  THIS_MONTH,
  TODAY,
} from '../support/dated-rows';
import { createTable, filterBetween, filterIn, runWidget } from '../support/run-widget';
import { findRow, runCrosstab } from './run-crosstab';

const FIELD_TYPES = { day: 'date', amount: 'number', region: 'text' };
const COMPARISONS = ['previous-period', 'previous-year'];
const ALL_DATES = listDates('2025-10-01', TODAY);
const CADENCES = {
  daily: ALL_DATES,
  'Monday to Friday': ALL_DATES.filter(isWorkingDay),
  monthly: ALL_DATES.filter(isFirstOfMonth),
};

/** The South sells nothing after November 2026. */
function createSales(dates) {
  const rows = dates.flatMap((day, index) => [
    [day, 10 + (index % 7), 'North'],
    ...(day < '2026-12-01' ? [[day, 5 + (index % 3), 'South']] : []),
  ]);
  return createTable(FIELD_TYPES, rows);
}

function runChanges(table, query, filters = []) {
  return runCrosstab(table, { calculations: ['previous-period'], ...query }, { filters, today: TODAY });
}

/** The values that a KPI compares under `filters`, as a cell's operands. */
function getKpiOperands(table, comparison, filters) {
  const compared = runWidget(
    table,
    { type: 'kpi', options: { comparison } },
    { filters, today: TODAY },
  ).comparison;
  return compared
    ? expect.objectContaining({ current: compared.current.value, base: compared.previous.value })
    : null;
}

describe.each(cross(Object.keys(CADENCES), COMPARISONS))(
  'on %s data, a change on the %s',
  (cadence, comparison) => {
    const table = createSales(CADENCES[cadence]);
    const calculations = [comparison];

    it.each([
      ['no period', []],
      ['this month', [THIS_MONTH]],
      ['last month', [LAST_MONTH]],
    ])('under %s is that of a KPI on the same group', (_name, filters) => {
      const { operands } = findRow(
        runChanges(table, { dimensions: ['region'], calculations }, filters),
        'North',
      );
      expect(operands).toEqual([
        getKpiOperands(table, comparison, [...filters, filterIn('region', 'North')]),
      ]);
    });

    it.each(['day', 'week', 'month', 'quarter'])(
      'by %s is that of a KPI on the same cell',
      (requestedGrain) => {
        const result = runChanges(table, {
          dimensions: ['region'],
          pivot: { field: 'day', grain: requestedGrain },
          calculations,
        });
        const { headers, dimension } = result.pivot;
        const getPeriodFilter = (label) =>
          filterBetween(
            'day',
            label,
            formatIsoDate(getPeriodEnd(parseIsoDate(label), dimension.grain, ISO_CALENDAR)),
          );
        expect(findRow(result, 'South').cells.map(({ operands }) => operands[0])).toEqual(
          headers.map(({ label, other }) =>
            other
              ? null
              : getKpiOperands(table, comparison, [getPeriodFilter(label), filterIn('region', 'South')]),
          ),
        );
      },
    );
  },
);

describe('a change', () => {
  const SALES = createSales(ALL_DATES);
  const BY_MONTH = { field: 'day', grain: 'month' };

  it('lists a group that has rows only in the earlier period', () => {
    expect(findRow(runChanges(SALES, { dimensions: ['region'] }, [LAST_MONTH]), 'South')).toMatchObject({
      rowCount: 0,
      values: [-1],
    });
  });

  it('adds no earlier period to the rows', () => {
    expect(runChanges(SALES, { dimensions: [BY_MONTH] }, [LAST_MONTH]).groupCount).toBe(1);
  });

  it('names the equal days that an unfinished month compares', () => {
    expect(findRow(runChanges(SALES, { dimensions: [BY_MONTH] }), '2027-01-01').operands[0].ranges).toEqual({
      current: { from: '2027-01-01', to: '2027-01-08' },
      previous: { from: '2026-12-01', to: '2026-12-08' },
    });
  });

  it('reaches from a month into the year before its outer group', () => {
    const result = runChanges(SALES, { dimensions: [{ field: 'day', grain: 'year' }, BY_MONTH] });
    const december = runCrosstab(SALES, {}, { filters: [filterBetween('day', '2025-12-01', '2025-12-31')] });
    expect(findRow(result, '2026-01-01', '2026-01-01').operands[0].base).toBe(december.total.values[0]);
  });

  it('is absent from the total of all periods', () => {
    expect(runChanges(SALES, { dimensions: [BY_MONTH] }).total.values).toEqual([null]);
  });

  it('orders the rows', () => {
    const { rows } = runChanges(
      SALES,
      { dimensions: ['region'], order: { columnIndex: 0, direction: 'asc' } },
      [LAST_MONTH],
    );
    expect(rows.map(({ labels }) => labels)).toEqual([['South'], ['North']]);
  });

  it('is a difference for a rate', () => {
    const table = createTable(
      FIELD_TYPES,
      ALL_DATES.map((day) => [day, day < '2026-12-01' ? 0.5 : 0.75, 'North']),
    );
    const columns = [{ metricIndex: 0, calculation: 'previous-period', isRate: true }];
    expect(runChanges(table, { metrics: ['avg([amount])'], columns }, [LAST_MONTH]).total.values).toEqual([
      0.25,
    ]);
  });

  it('is blank in a dataset without dates', () => {
    const table = createTable({ region: 'text', amount: 'number' }, [['North', 1]]);
    expect(runChanges(table, { dimensions: ['region'] }).rows[0].values).toEqual([null]);
  });
});
