import type { DatasetField } from '@core/datasets/fields';

import type { Table, TextColumn } from './table';

/** Encodings are cached by a column's identity, so a column keeps its ordered copy until the order changes. */
const orderedColumns = new WeakMap<TextColumn, TextColumn>();

function getOrderedColumn(column: TextColumn, valueOrder: readonly string[]): TextColumn {
  const cached = orderedColumns.get(column);
  if (cached && JSON.stringify(cached.valueOrder) === JSON.stringify(valueOrder)) return cached;
  const ordered = { ...column, valueOrder };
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
