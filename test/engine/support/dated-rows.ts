import { formatIsoDate, getPeriodEnd, ISO_CALENDAR, parseIsoDate } from '@core/time/calendar';
import { range } from 'd3-array';

import { createTable, filterRelative, runWidget } from './run-widget';

/** A Saturday. */
export const TODAY = '2027-01-09';
export const THIS_MONTH = filterRelative('day', { unit: 'month', count: 1, end: 'current-period' });
export const LAST_MONTH = filterRelative('day', { unit: 'month', count: 1, end: 'previous-period' });

/** Both ends are included. */
export function listDates(from, to) {
  return range(parseIsoDate(from), parseIsoDate(to) + 1).map(formatIsoDate);
}

export const isFriday = (date) => new Date(date).getUTCDay() === 5;
export const isWorkingDay = (date) => new Date(date).getUTCDay() % 6 !== 0;
export const isFirstOfMonth = (date) => date.endsWith('-01');

export function isLastWorkingDay(date) {
  const monthEnd = formatIsoDate(getPeriodEnd(parseIsoDate(date), 'month', ISO_CALENDAR));
  return listDates(date, monthEnd).findLast(isWorkingDay) === date;
}

/** `amount` is a number, or a function of a date and its index. */
export function createRows(dates, amount) {
  return dates.map((date, index) => [date, typeof amount === 'function' ? amount(date, index) : amount]);
}

/** Each row is `[day, amount, region?]`. */
export function runDatedWidget(rows, widget, filters = [], request = {}) {
  const table = createTable({ day: 'date', amount: 'number', region: 'text' }, rows);
  return { ...runWidget(table, widget, { ...request, filters, today: TODAY }), today: TODAY };
}

export function runKpi(rows, filters = [], options = {}) {
  return runDatedWidget(rows, { type: 'kpi', options }, filters);
}

export function runLine(rows, options = {}, filters = []) {
  return runDatedWidget(rows, { type: 'line', dimension: 'day', options }, filters);
}

export function findPeriod({ groups }, label) {
  return groups.find((group) => group.label === label);
}
