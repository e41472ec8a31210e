import { assertNever } from '@core/common/assert-never';
import type { Calendar } from '@core/time/calendar';
import { DomainError } from '@core/errors/domain-error';
import { type Field, findField } from '@core/datasets/fields';
import type { FilteredResult, TablePage, WidgetResult } from '@core/queries/results';
import type { WidgetDefinition } from '@core/widgets/widgets';

import type { DimensionGroupings } from '../composite-groupings';
import { getMeasureFields, type Measure, resolveMeasure } from '../measure';
import type { ScanCache } from '../memoize';
import { compileLocalFilters, type Predicate } from '../predicates';
import { selectRows } from '../selection';
import { getColumn, hasType, requireField, type Table } from '../table';
import { readTablePage } from '../table-page';
import { computeChart, computeKpi } from './chart';
import type { ChartQuery } from './chart-query';
import type { DateField } from './date-scope';

export interface WidgetQuery {
  definition: WidgetDefinition;
  /** Every field of the dataset. */
  fields: readonly Field[];
  /** The caller's filters. The widget's own are added to them. */
  predicates: readonly Predicate[];
  calendar: Calendar;
  pageIndex: number;
}

/** A validated query. It names the columns that it needs before any of them is loaded. */
export interface QueryPlan<Data> {
  fieldNames: string[];
  /** The field that it groups rows by, if it can share that scan through `groupDimensions`. */
  dimension?: Field;
  run: (table: Table, scans: ScanCache, groupings?: DimensionGroupings) => Data;
}

export type WidgetData = Omit<WidgetResult, keyof FilteredResult> & { rowCount: number };

/**
 * Filters intersect, so their order is free: the caller's come first because all widgets share
 * them, and dates last because a comparison needs the selection without them.
 */
function orderPredicates({ definition, fields, predicates, calendar }: WidgetQuery): Predicate[] {
  return [...predicates, ...compileLocalFilters(definition.localFilters, fields, calendar)].sort(
    (left, right) => Number(left.field.type === 'date') - Number(right.field.type === 'date'),
  );
}

function listFieldNames(predicates: Predicate[], fields: (Field | null | undefined)[]): string[] {
  const usedFields = [...predicates.map(({ field }) => field), ...fields];
  return [...new Set(usedFields.filter((field) => !!field).map(({ name }) => name))];
}

/** The field that comparisons and sparklines use: the chosen one, a date dimension, or the first date field. */
export function resolveDateField(definition: WidgetDefinition, fields: readonly Field[]): DateField | null {
  const { dimension, options } = definition;
  if (options.dateField) {
    const field = requireField(fields, options.dateField);
    if (!hasType(field, 'date')) throw new DomainError('dateFieldNotDate', { field: field.name });
    return field;
  }
  const dateFields = fields.filter((field) => hasType(field, 'date'));
  return (dimension ? findField(dateFields, dimension) : undefined) ?? dateFields[0] ?? null;
}

function resolveOptions({ type, options }: WidgetDefinition, dimension: Field | null): ChartQuery['options'] {
  return {
    ...options,
    comparison: options.comparison ?? (type === 'bar' ? 'none' : 'previous-period'),
    // A line over years or hours that are stored as numbers must run in their order.
    sort: options.sort ?? (type === 'line' && dimension?.type === 'number' ? 'label' : 'largest'),
    transform: dimension ? options.transform : undefined,
  };
}

function getDecimalPlaces(table: Table, measure: Measure): number {
  if (measure.aggregation === 'count' || measure.aggregation === 'distinct') return 0;
  return getColumn(table, measure.field).decimalPlaces;
}

function planChart(query: WidgetQuery, dimension: Field | null): QueryPlan<WidgetData> {
  const { definition, fields, calendar, pageIndex } = query;
  const measure = resolveMeasure(definition, fields);
  const predicates = orderPredicates(query);
  const options = resolveOptions(definition, dimension);
  const splitField = dimension && options.splitBy ? requireField(fields, options.splitBy) : null;
  const dateField = dimension && options.comparison === 'none' ? null : resolveDateField(definition, fields);
  return {
    fieldNames: listFieldNames(predicates, [dimension, splitField, dateField, ...getMeasureFields(measure)]),
    dimension: dimension && !splitField ? dimension : undefined,
    run: (table, scans, groupings) => {
      const selection = selectRows(table, predicates, scans);
      const chartQuery = { table, calendar, measure, predicates, selection, groupings, options, pageIndex };
      const data = dimension
        ? computeChart(chartQuery, { dimension, splitField, dateField })
        : computeKpi(chartQuery, dateField);
      const decimalPlaces = getDecimalPlaces(table, measure);
      return { dimension, decimalPlaces, rowCount: selection.rows.length, ...data };
    },
  };
}

/** A page of the rows that pass the caller's and the widget's filters, sorted by `options.rowSort`. */
export function planRows(
  query: WidgetQuery,
  columns: Field[],
): QueryPlan<{ rowCount: number; table: TablePage }> {
  const { rowSort } = query.definition.options;
  const predicates = orderPredicates(query);
  const sort = rowSort ? { ...rowSort, field: requireField(query.fields, rowSort.field) } : null;
  return {
    fieldNames: listFieldNames(predicates, [...columns, sort?.field]),
    run: (table, scans) => {
      const selection = selectRows(table, predicates, scans);
      const page = readTablePage(table, selection, { columns, sort, pageIndex: query.pageIndex });
      return { rowCount: selection.rows.length, table: page };
    },
  };
}

export function resolveTableColumns(definition: WidgetDefinition, fields: readonly Field[]): Field[] {
  const { dimension, measure, options } = definition;
  const fieldNames = options.columns?.length
    ? options.columns
    : [dimension, measure].filter((name) => name !== null);
  if (fieldNames.length === 0) throw new DomainError('columnsMissing');
  return [...new Set(fieldNames.map((fieldName) => requireField(fields, fieldName)))];
}

function planTable(query: WidgetQuery): QueryPlan<WidgetData> {
  const { fieldNames, run } = planRows(query, resolveTableColumns(query.definition, query.fields));
  return {
    fieldNames,
    run: (table, scans) => ({
      ...run(table, scans),
      groups: [],
      total: null,
      decimalPlaces: 0,
      dimension: null,
    }),
  };
}

/** Validates a widget against the dataset's fields; throws a `DomainError` that names what is wrong. */
export function planWidget(query: WidgetQuery): QueryPlan<WidgetData> {
  const { type, dimension } = query.definition;
  switch (type) {
    case 'kpi':
      return planChart(query, null);
    case 'line':
    case 'bar':
      if (!dimension) throw new DomainError('dimensionMissing');
      return planChart(query, requireField(query.fields, dimension));
    case 'table':
      return planTable(query);
    case 'image':
      throw new DomainError('widgetHasNoDataset');
    default:
      return assertNever(type);
  }
}
