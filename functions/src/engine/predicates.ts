import { type CellValue, type Field, findField, getBaseType } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';
import type { Filter, MetricCondition } from '@core/queries/filters';
import { type Calendar, type Interval, isoDateSchema, parseIsoDate } from '@core/time/calendar';
import { isIsoDateTime, parseIsoDateTime, SECONDS_PER_DAY } from '@core/time/date-time';
import { type RelativeRange, resolveRelativeRange } from '@core/time/relative-range';

import { type Range, uniteRanges } from './ranges';

/** A filter that is bound to a field and has no relative part left. Blanks are null. */
export interface Predicate {
  field: Field;
  op: 'in' | 'between' | 'contains';
  values: CellValue[];
  isExcluded: boolean;
  /** What `values` were resolved from, which decides the period that precedes them. */
  relative?: RelativeRange;
  /** Of a metric filter: what `values` were found to meet. They may be any number. */
  condition?: MetricCondition;
  /** Set on a query's own filters, which a caller cannot lift. */
  isOwn?: true;
  /** The distance to the previous period, if `values` are fixed dates that come with one. */
  step?: Interval;
  /** It selects a group of a result, and so narrows a window instead of moving it. */
  isDrill?: boolean;
  /** Set on a range that the caller sent as the period: neither by its field's name, nor as a drill. */
  isPeriod?: true;
  /** Set on the range that `applyWindow` puts in place of the reporting period. */
  window?: Interval;
}

function isIsoDate(value: CellValue): boolean {
  return isoDateSchema.safeParse(value).success;
}

function fitsField(filter: Filter, values: CellValue[], { type, hasTime }: Field): boolean {
  if (filter.type && getBaseType(filter.type) !== type) return false;
  if (filter.relative) return type === 'date';
  if (filter.op === 'contains') return type === 'text';
  const operands = values.filter((value) => value !== null);
  if (type === 'date')
    return operands.every((value) => isIsoDate(value) || (hasTime && isIsoDateTime(value)));
  if (type === 'number') return operands.every((value) => typeof value === 'number');
  const isDateRange = !filter.type && filter.op === 'between' && operands.some(isIsoDate);
  return !isDateRange && operands.every((value) => typeof value === 'string');
}

function resolveValues(filter: Filter, calendar: Calendar): CellValue[] {
  if (filter.relative) {
    const { from, to } = resolveRelativeRange(filter.relative, calendar);
    return [from, to];
  }
  return filter.values.map((value) => (typeof value === 'string' ? value.normalize('NFC') || null : value));
}

/** Null unless `fields` has a field of the filter's name and type, and for a metric filter, which needs rows. */
export function compileFilter(
  filter: Filter,
  fields: readonly Field[],
  calendar: Calendar,
): Predicate | null {
  const field = findField(fields, filter.field);
  const values = resolveValues(filter, calendar);
  if (!field || filter.op === 'metric' || !fitsField(filter, values, field)) return null;
  const op = filter.op === 'eq' ? 'in' : filter.op;
  const { exclude, relative, step, scope } = filter;
  return { field, op, values, isExcluded: exclude === true, relative, step, isDrill: scope === 'drill' };
}

/** A caller's filter that cannot apply is skipped, and its field is named in `notApplied`. */
export function compileCallerFilters(
  filters: readonly Filter[],
  fields: readonly Field[],
  calendar: Calendar,
): { predicates: Predicate[]; notApplied: string[] } {
  const predicates: Predicate[] = [];
  const notApplied = new Set<string>();
  for (const filter of filters) {
    const predicate = compileFilter(filter, fields, calendar);
    if (predicate) predicates.push(predicate);
    else notApplied.add(filter.field);
  }
  return { predicates, notApplied: [...notApplied] };
}

/** A query's own filter that cannot apply is an error: skipping it would show a different number. */
export function compileOwnFilters(
  filters: readonly Filter[],
  fields: readonly Field[],
  calendar: Calendar,
): Predicate[] {
  return filters.map((filter) => {
    const predicate = compileFilter(filter, fields, calendar);
    if (!predicate) throw new DomainError('localFilterNotApplicable', { field: filter.field });
    predicate.isOwn = true;
    return predicate;
  });
}

/** The numbers or epoch days that a predicate names, ignoring `isExcluded`: disjoint and ascending. */
export function getOperandRanges({ op, values }: Pick<Predicate, 'op' | 'values'>): Range[] {
  const operands = values.map((value) => (typeof value === 'string' ? parseIsoDate(value) : value));
  if (op === 'between') {
    const range = { from: operands[0] ?? -Infinity, to: operands[1] ?? Infinity };
    return range.from <= range.to ? [range] : [];
  }
  return [...new Set(operands)]
    .filter((operand) => operand !== null)
    .sort((left, right) => left - right)
    .map((operand) => ({ from: operand, to: operand }));
}

/** Whether a predicate on a date field names a time, and so may admit part of a day. */
export function hasTimeOperand({ values }: Pick<Predicate, 'values'>): boolean {
  return values.some(isIsoDateTime);
}

function getSecondRange(operand: string): Range {
  const from = parseIsoDateTime(operand);
  return { from, to: isIsoDateTime(operand) ? from : from + SECONDS_PER_DAY - 1 };
}

/** As `getOperandRanges` for a date field, in epoch seconds. A date stands for all of its day. */
export function getOperandTimeRanges({ op, values }: Pick<Predicate, 'op' | 'values'>): Range[] {
  const operands = values.map((value) => (typeof value === 'string' ? getSecondRange(value) : null));
  if (op === 'in') return uniteRanges(operands.filter((operand) => operand !== null));
  const range = { from: operands[0]?.from ?? -Infinity, to: operands[1]?.to ?? Infinity };
  return range.from <= range.to ? [range] : [];
}
