import { toQueryType } from '@core/datasets/fields';
import { namedMetricSchema } from '@core/metrics/metrics';
import { filterListSchema } from '@core/queries/filters';
import { formatIsoDate, parseIsoDate } from '@core/time/calendar';
import { parseIsoDateTime, SECONDS_PER_DAY } from '@core/time/date-time';
import { buildWidgetQuery, widgetDefinitionSchema } from '@core/widgets/widgets';
import { buildColumn } from '@server/engine/build-column';
import { createScanCache } from '@server/engine/memoize';
import { compileCallerFilters } from '@server/engine/predicates';
import { planQuery } from '@server/engine/query/plan-query';
import { compileBudget, getTargetKey } from '@server/engine/targets/budget';

const CELL_PARSERS = {
  text: (cell) => cell ?? '',
  number: (cell) => cell ?? NaN,
  date: (cell) => (cell ? parseIsoDate(cell) : NaN),
  datetime: (cell) => (cell ? parseIsoDateTime(cell) / SECONDS_PER_DAY : NaN),
};

/** `fieldTypes` maps field names to types; each row lists its cells in that order. */
export function createTable(fieldTypes, rows) {
  const fields = Object.entries(fieldTypes).map(([name, type]) => ({ name, ...toQueryType(type) }));
  const columns = Object.entries(fieldTypes).map(([name, type], index) => [
    name,
    buildColumn({ type, values: rows.map((row) => CELL_PARSERS[type](row[index])) }),
  ]);
  return { rowCount: rows.length, fields, columns: new Map(columns) };
}

export function createScope(
  { fields },
  { today = '2026-12-31', weekStart = 'monday', fiscalYearStartMonth, loadDay = today, metrics = [] } = {},
) {
  const mainDate = fields.find(({ type }) => type === 'date') ?? null;
  const namedMetrics = metrics.map((metric) =>
    namedMetricSchema.parse({ id: metric.name, isAdditive: false, ...metric }),
  );
  return {
    fields,
    mainDate,
    metrics: namedMetrics,
    calendar: { today: parseIsoDate(today), loadDay: parseIsoDate(loadDay), weekStart, fiscalYearStartMonth },
  };
}

/** `tables` holds each budget's table by dataset id. */
function createBudgets({ targets }, tables = {}) {
  const budgets = targets
    .filter(({ datasetId }) => datasetId in tables)
    .map((target) => {
      const table = tables[target.datasetId];
      return [
        getTargetKey(target),
        { ...compileBudget(target.formula, createScope(table)), table, period: target.period },
      ];
    });
  return new Map(budgets);
}

/** Runs `query` as the `aggregate` function does: on only the columns that its plan names. */
export function runQuery(table, query, request = {}) {
  const { filters = [], pageIndex = 0, includesForecast, scans = createScanCache() } = request;
  const scope = createScope(table, request);
  const { predicates, notApplied } = compileCallerFilters(
    filterListSchema.parse(filters),
    scope.fields,
    scope.calendar,
  );
  const plan = planQuery({ ...query, pageIndex, includesForecast }, scope, predicates);
  const columns = new Map(plan.fieldNames.map((name) => [name, table.columns.get(name)]));
  return {
    ...plan.execute({ ...table, columns }, scans, createBudgets(plan.alignment, request.budgets)),
    notApplied,
  };
}

/** The query of `widget`, by default a bar of the sum of `amount`. A `formula` replaces its metric. */
export function createWidgetQuery({ formula, ...widget }) {
  const defaults = { type: 'bar', datasetId: 'orders', measure: 'amount', aggregation: 'sum' };
  const query = buildWidgetQuery(widgetDefinitionSchema.parse({ ...defaults, ...widget }));
  return formula ? { ...query, metrics: [formula] } : query;
}

export function runWidget(table, widget, request = {}) {
  return runQuery(table, createWidgetQuery(widget), request);
}

/** A dimension may be given as its field's name. */
export function runSummary(table, { dimensions = [], ...query }, request = {}) {
  const toDimension = (dimension) => (typeof dimension === 'string' ? { field: dimension } : dimension);
  return runQuery(
    table,
    { shape: 'summary', filters: [], dimensions: dimensions.map(toDimension), ...query },
    request,
  );
}

export function runRows(table, query, request = {}) {
  return runQuery(table, { shape: 'rows', filters: [], ...query }, request);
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
