import type { IsoDate } from '@core/calendar';
import { type CellValue, type Field, getFieldKey } from '@core/fields';
import type { Filter } from '@core/filters';
import { MAX_VALUES_PER_FILTER } from '@core/limits';
import type { RelativeRange } from '@core/relative-range';

export function isFilterOnField(filter: Filter, field: Field): boolean {
  return getFieldKey(filter.field) === getFieldKey(field.name) && (filter.type ?? field.type) === field.type;
}

/** The filter that the control of `field` edits. */
export function findSelection(selections: readonly Filter[], field: Field): Filter | undefined {
  return selections.find((filter) => isFilterOnField(filter, field));
}

/** Replaces the selection of `field` in place, appends it, or removes it when `selection` is undefined. */
export function setSelection(
  selections: readonly Filter[],
  field: Field,
  selection: Filter | undefined,
): Filter[] {
  const current = findSelection(selections, field);
  if (!selection) return selections.filter((filter) => filter !== current);
  if (!current) return [...selections, selection];
  return selections.map((filter) => (filter === current ? selection : filter));
}

/** False for "Exclude" before any value is picked, which a draft holds but never applies. */
export function isEffective(filter: Filter): boolean {
  return filter.op === 'between' || filter.values.length > 0;
}

export function createValueSelection(
  field: Field,
  values: readonly CellValue[],
  isExcluding: boolean,
): Filter | undefined {
  if (values.length === 0 && !isExcluding) return undefined;
  return {
    field: field.name,
    type: field.type,
    op: 'in',
    values: [...new Set(values)].slice(0, MAX_VALUES_PER_FILTER),
    ...(isExcluding && { exclude: true }),
  };
}

export function toggleValue(field: Field, selection: Filter | undefined, value: CellValue): Filter | undefined {
  const values = selection?.values ?? [];
  return createValueSelection(
    field,
    values.includes(value) ? values.filter((picked) => picked !== value) : [...values, value],
    selection?.exclude ?? false,
  );
}

/** A null bound is open. Two open bounds select nothing. */
export function createRangeSelection<Bound extends number | IsoDate>(
  field: Field,
  from: Bound | null,
  to: Bound | null,
): Filter | undefined {
  if (from === null && to === null) return undefined;
  return { field: field.name, type: field.type, op: 'between', values: [from, to] };
}

export function createRelativeSelection(field: Field, relative: RelativeRange): Filter {
  return { field: field.name, type: field.type, op: 'between', values: [], relative };
}
