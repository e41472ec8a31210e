// A budget is first grouped into cells, one for each combination of the fields that a query uses. Each cell is
// then spread over the days of its period, so that the actuals' filters and groupings apply to it unchanged.
import { DomainError } from '@core/errors/domain-error';
import type { Calendar, EpochDay } from '@core/time/calendar';
import { range, rollups, sum } from 'd3-array';

import { buildDateColumn } from '../build-column';
import { getOrEncode } from '../memoize';
import { getEnclosingRange, type Range } from '../ranges';
import { nestColumns } from '../summary/levels';
import type { Column, DateColumn, Grouping } from '../table';
import type { Budget } from './budget';
import { createDateMapper, listBudgetPeriods } from './budget-periods';

/** About 100,000 monthly cells. */
const MAX_SPREAD_ROW_COUNT = 3_100_000;

export interface SpreadBudget {
  /** Gives each budget row its cell. */
  byCell: Grouping;
  /** By cell: the length of its period, or 1 without a date. */
  periodLengths: Int32Array;
  /** By cell: the number of its spread rows, which are adjacent and in date order. */
  spreadRowCounts: Int32Array;
  /** By spread row: its cell, one budget row of that cell, and how many of the cell's days it holds. */
  cells: Int32Array;
  budgetRows: Int32Array;
  dayCounts: Int32Array;
  /** By spread row: the value of the actuals' main date. */
  dates: DateColumn;
  /** The first and last day that the budget covers. Null if it has no dates. */
  extent: Range | null;
}

interface SpreadOptions {
  /** The budget's columns that the query filters or groups by, apart from the main date. */
  columns: Column[];
  /** Null unless both datasets have a main date. */
  mainDates: { budget: DateColumn; actual: DateColumn } | null;
  calendar: Calendar;
}

type DateShare = [date: EpochDay, dayCount: number];

function createSpread(
  { table, period }: Budget,
  { columns, mainDates, calendar }: SpreadOptions,
): SpreadBudget {
  const { byRow } = nestColumns(mainDates ? [...columns, mainDates.budget] : columns, table.rowCount);
  const byCell = { ...byRow, columns: undefined };
  const rowByCell = new Map<number, number>();
  byCell.codes.forEach((cell, row) => rowByCell.set(cell, row));

  const periods = mainDates ? listBudgetPeriods(mainDates.budget, period, calendar) : [null];
  const toActualDate = mainDates && createDateMapper(mainDates.actual);
  const sharesByDateCode = periods.map((days): DateShare[] =>
    days && toActualDate
      ? rollups(range(days.from, days.to + 1), ({ length }) => length, toActualDate)
      : [[NaN, 1]],
  );
  const getShares = (row: number) => sharesByDateCode[mainDates?.budget.codes[row] ?? 0]!;
  const rowCount = sum(rowByCell.values(), (row) => getShares(row).length);
  if (rowCount > MAX_SPREAD_ROW_COUNT) throw new DomainError('budgetTooLarge');

  const periodLengths = new Int32Array(byCell.groupCount);
  const spreadRowCounts = new Int32Array(byCell.groupCount);
  const cells = new Int32Array(rowCount);
  const budgetRows = new Int32Array(rowCount);
  const dayCounts = new Int32Array(rowCount);
  const dates: EpochDay[] = [];
  for (const [cell, budgetRow] of rowByCell) {
    for (const [date, dayCount] of getShares(budgetRow)) {
      const row = dates.push(date) - 1;
      cells[row] = cell;
      budgetRows[row] = budgetRow;
      dayCounts[row] = dayCount;
      periodLengths[cell]! += dayCount;
      spreadRowCounts[cell]!++;
    }
  }
  const datedPeriods = periods.filter((days) => days !== null);
  const extent = datedPeriods.length > 0 ? getEnclosingRange(datedPeriods) : null;
  return {
    byCell,
    periodLengths,
    spreadRowCounts,
    cells,
    budgetRows,
    dayCounts,
    dates: buildDateColumn(dates),
    extent,
  };
}

/** It holds no amounts, so it is kept like a column's encoding and serves every formula and filter value. */
export function spreadBudget(budget: Budget, options: SpreadOptions): SpreadBudget {
  const { columns, mainDates, calendar } = options;
  const key = JSON.stringify(['spread', budget.table.rowCount, budget.period, columns.length, calendar]);
  const inputs = mainDates ? [...columns, mainDates.budget, mainDates.actual] : columns;
  return getOrEncode(key, inputs, () => createSpread(budget, options));
}
