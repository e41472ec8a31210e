// A date column's dictionary holds days even if its rows have times. These views expose the times.
import { type EpochSecond, SECONDS_PER_DAY, SECONDS_PER_HOUR } from '@core/time/date-time';

import { recordDerivation } from './lineage';
import { memoizeByColumn } from './memoize';
import type { Column, DateColumn, NumberColumn } from './table';

/** NaN for the blank, whose code is 0. A date without a time gives its midnight. */
export function readTime({ codes, days, seconds }: DateColumn, row: number): EpochSecond {
  return codes[row] ? days[codes[row]]! * SECONDS_PER_DAY + (seconds?.[row] ?? 0) : Number.NaN;
}

function truncateTimes(column: DateColumn, stepSeconds: number): NumberColumn {
  const values = new Float64Array(column.codes.length);
  for (let row = 0; row < values.length; row++) {
    values[row] = Math.floor(readTime(column, row) / stepSeconds) * stepSeconds;
  }
  const times: NumberColumn = { type: 'number', values, decimalPlaces: 0, isTime: true };
  return recordDerivation(times, `times:${stepSeconds}`, [column]);
}

export const getTimeColumn = memoizeByColumn((column: DateColumn) => truncateTimes(column, 1));

/** The start of each row's hour. */
export const getHourColumn = memoizeByColumn((column: DateColumn) => truncateTimes(column, SECONDS_PER_HOUR));

/** `column`, unless it has times: then the column that sorts and counts them to the second. */
export function getExactColumn(column: Column): Column {
  return column.type === 'date' && column.seconds ? getTimeColumn(column) : column;
}

export function isChronological(column: Column): boolean {
  return column.type === 'date' || (column.type === 'number' && column.isTime === true);
}
