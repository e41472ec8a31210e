import { ascending } from 'd3-array';

import { MAX_VALUES_PER_FILTER } from '@core/common/limits';
import { type CellValue, type Field, getFieldKey } from '@core/datasets/fields';
import { type Filter, filterSchema } from '@core/queries/filters';
import type { IsoDate } from '@core/time/calendar';
import type { RelativeRange } from '@core/time/relative-range';

/** The props of every control that edits one field's filter. */
export interface SelectionProps {
  selection: Filter | undefined;
  /** Undefined clears the field. */
  onChange: (selection: Filter | undefined) => void;
}

export function isFilterOnField(filter: Filter, field: Field): boolean {
  return getFieldKey(filter.field) === getFieldKey(field.name) && (filter.type ?? field.type) === field.type;
}

/** The filter that the control of `field` edits. */
export function findSelection(selections: readonly Filter[], field: Field): Filter | undefined {
  return selections.find((filter) => isFilterOnField(filter, field));
}

/** `query` without the selection of `field`. That changes none of the field's figures, and spares a request per tap. */
export function omitSelection<Query extends { selections: Filter[] }>(query: Query, field: Field): Query {
  return { ...query, selections: query.selections.filter((filter) => !isFilterOnField(filter, field)) };
}

/**
 * Replaces, adds or, when `selection` is undefined, removes the selection of `field`. Selections and their
 * values are sorted, so that the same choices made in another order find the same cached results.
 */
export function setSelection(
  selections: readonly Filter[],
  field: Field,
  selection: Filter | undefined,
): Filter[] {
  const current = findSelection(selections, field);
  return [...selections.filter((filter) => filter !== current), ...(selection ? [selection] : [])].sort(
    (left, right) => ascending(left.type, right.type) || ascending(left.field, right.field),
  );
}

export function isValueList({ op }: Filter): boolean {
  return op === 'in' || op === 'eq';
}

/** Whether the controls on the overview can show `selection`: the values of a text, or the range of a number. */
export function hasInlineControl(field: Field, selection: Filter): boolean {
  return field.type === 'text' ? isValueList(selection) : field.type === 'date' || selection.op === 'between';
}

/** False for "Exclude" before any value is picked, which a draft holds but never applies. */
export function isEffective(filter: Filter): boolean {
  return !isValueList(filter) || filter.values.length > 0 || !filter.exclude;
}

export function isReversedRange({ op, values: [from = null, to = null] }: Filter): boolean {
  return op === 'between' && from !== null && to !== null && from > to;
}

/** False while a typed bound or period count is unusable. The draft holds such input as NaN. */
export function isValidSelection(filter: Filter): boolean {
  return filterSchema.safeParse(filter).success && !isReversedRange(filter);
}

export function createValueSelection(
  field: Field,
  values: readonly CellValue[],
  isExcluding = false,
): Filter | undefined {
  if (values.length === 0 && !isExcluding) return undefined;
  return {
    field: field.name,
    type: field.type,
    op: 'in',
    values: [...new Set(values)].slice(0, MAX_VALUES_PER_FILTER).sort(),
    ...(isExcluding && { exclude: true }),
  };
}

export function getPickedValues(selection: Filter | undefined): CellValue[] {
  return selection && isValueList(selection) ? selection.values : [];
}

/** Firestore rejects an undefined property, and a false one would change the cache key. */
export function setExclusion({ exclude: _exclude, ...selection }: Filter, isExcluding = false): Filter {
  return isExcluding ? { ...selection, exclude: true } : selection;
}

export function toggleValue(
  field: Field,
  selection: Filter | undefined,
  value: CellValue,
): Filter | undefined {
  const values = getPickedValues(selection);
  return createValueSelection(
    field,
    values.includes(value) ? values.filter((picked) => picked !== value) : [...values, value],
    selection?.exclude,
  );
}

/** A null bound is open. Two open bounds clear the field. */
export function createRangeSelection<Bound extends number | IsoDate>(
  field: Field,
  from: Bound | null,
  to: Bound | null,
): Filter | undefined {
  if (from === null && to === null) return undefined;
  return { field: field.name, type: field.type, op: 'between', values: [from, to] };
}

export function getRangeBounds(selection: Filter | undefined): [CellValue, CellValue] {
  const [from = null, to = null] = selection?.op === 'between' && !selection.relative ? selection.values : [];
  return [from, to];
}

export function createRelativeSelection(field: Field, relative: RelativeRange): Filter {
  return { field: field.name, type: field.type, op: 'between', values: [], relative };
}
