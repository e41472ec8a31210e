import type { DatasetField } from '@core/datasets/fields';
import { findCalendarOrder } from '@core/datasets/value-order';
import { MONTHS_PER_YEAR } from '@core/time/calendar';

import { FIRST_VALUE_CODE } from './dictionary';
import { recordDerivation } from './lineage';
import { memoizeByColumn } from './memoize';
import type { Column, Table, TextColumn } from './table';

/** Encodings are cached by a column's identity, so a column keeps its ordered copy until the order changes. */
const orderedColumns = new WeakMap<TextColumn, TextColumn>();

function getOrderedColumn(column: TextColumn, valueOrder: readonly string[]): TextColumn {
  const cached = orderedColumns.get(column);
  if (cached && JSON.stringify(cached.valueOrder) === JSON.stringify(valueOrder)) return cached;
  const ordered = recordDerivation({ ...column, valueOrder }, 'ordered', [column]);
  orderedColumns.set(column, ordered);
  return ordered;
}

/** `table` with the `valueOrder` of each of `fields` on its column. */
export function applyValueOrder(table: Table, fields: readonly DatasetField[]): Table {
  const columns = new Map(table.columns);
  for (const { name, valueOrder } of fields) {
    const column = columns.get(name);
    if (valueOrder && column?.type === 'text') columns.set(name, getOrderedColumn(column, valueOrder));
  }
  return { ...table, columns };
}

/** By label: its position in the field's own order, or else in the calendar. Empty if the values have no order. */
export const getValuePositions = memoizeByColumn(({ labels, valueOrder }: TextColumn) => {
  // One label more than there are months rules out the calendar, so the rest are not copied.
  const leadingLabels = labels.slice(FIRST_VALUE_CODE, FIRST_VALUE_CODE + MONTHS_PER_YEAR + 1);
  const order = valueOrder ?? findCalendarOrder(leadingLabels) ?? [];
  return new Map(order.map((label, position) => [label, position]));
});

export function hasValueOrder(column: Column): boolean {
  return column.type === 'text' && getValuePositions(column).size > 0;
}

/** Orders labels by `positions`. Those that it lacks come last, and are equal. */
export function createPositionComparator(
  positions: ReadonlyMap<string, number>,
): (left: string, right: string) => number {
  if (positions.size === 0) return () => 0;
  return (left, right) => (positions.get(left) ?? positions.size) - (positions.get(right) ?? positions.size);
}
