import { formatIsoDate, parseIsoDate } from '@core/time/calendar';
import { filterListSchema } from '@core/queries/filters';
import { widgetDefinitionSchema } from '@core/widgets/widgets';
import { buildColumn } from '@server/engine/build-column';
import { createScanCache } from '@server/engine/memoize';
import { compileCallerFilters } from '@server/engine/predicates';
import { planWidget } from '@server/engine/charts/plan-widget';

const CELL_PARSERS = {
  text: (cell) => cell ?? '',
  number: (cell) => cell ?? NaN,
  date: (cell) => (cell ? parseIsoDate(cell) : NaN),
};

/** `fieldTypes` maps field names to types; each row lists its cells in that order. */
export function createTable(fieldTypes, rows) {
  const fields = Object.entries(fieldTypes).map(([name, type]) => ({ name, type }));
  const columns = fields.map(({ name, type }, index) => [
    name,
    buildColumn({ type, values: rows.map((row) => CELL_PARSERS[type](row[index])) }),
  ]);
  return { rowCount: rows.length, fields, columns: new Map(columns) };
}

/** Runs `widget`, by default a bar of the sum of `amount`, as the `aggregate` function does. */
export function runWidget(table, widget, request = {}) {
  const { filters = [], today = '2026-12-31', weekStart = 'monday', pageIndex = 0 } = request;
  const { fields } = table;
  const calendar = { today: parseIsoDate(today), weekStart };
  const definition = widgetDefinitionSchema.parse({
    type: 'bar',
    measure: 'amount',
    aggregation: 'sum',
    ...widget,
  });
  const { predicates, notApplied } = compileCallerFilters(filterListSchema.parse(filters), fields, calendar);
  const plan = planWidget({ definition, fields, predicates, calendar, pageIndex });
  const columns = new Map(plan.fieldNames.map((name) => [name, table.columns.get(name)]));
  return {
    ...plan.run({ ...table, columns }, request.scans ?? createScanCache(), request.groupings),
    notApplied,
  };
}

export function listPairs({ groups }) {
  return groups.map(({ label, value }) => [label, value]);
}

export function listValues({ groups }) {
  return groups.map(({ value }) => value);
}

export function filterIn(field, ...values) {
  return { field, op: 'in', values };
}

export function filterBetween(field, from, to) {
  return { field, op: 'between', values: [from, to] };
}

export function filterRelative(field, relative) {
  return { field, op: 'between', values: [], relative };
}

/** One `[day, amount]` row for each of `dayCount` days. */
export function createDailyRows(firstDate, dayCount, amount) {
  return Array.from({ length: dayCount }, (_unused, index) => [
    formatIsoDate(parseIsoDate(firstDate) + index),
    amount,
  ]);
}
