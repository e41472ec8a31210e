import { MAX_EDITABLE_ROWS } from '@core/common/limits';
import type { CellValue, Field } from '@core/datasets/fields';

import type { CellParser } from './cell-parser';

/** The text of each cell as typed, in field order. A missing cell is blank. */
export type GridRow = readonly string[];

export interface CellAddress {
  rowIndex: number;
  columnIndex: number;
}

export const BLANK_ROW: GridRow = [];

export function isFilledRow(row: GridRow): boolean {
  return row.some((text) => text.trim() !== '');
}

function replaceItem<Item>(items: readonly Item[], index: number, item: Item, padding: Item): Item[] {
  const length = Math.max(items.length, index + 1);
  return Array.from({ length }, (_item, itemIndex) =>
    itemIndex === index ? item : (items[itemIndex] ?? padding),
  );
}

export function removeItem<Item>(items: readonly Item[], index: number): Item[] {
  return items.filter((_item, itemIndex) => itemIndex !== index);
}

/** Other rows keep their identity, so only the changed row is drawn again. */
export function setCellText(
  rows: GridRow[],
  { rowIndex, columnIndex }: CellAddress,
  text: string,
): GridRow[] {
  return replaceItem(
    rows,
    rowIndex,
    replaceItem(rows[rowIndex] ?? BLANK_ROW, columnIndex, text, ''),
    BLANK_ROW,
  );
}

/** The cell to the right, or the first of the next row. Null after the grid's last cell. */
export function getNextCell({ rowIndex, columnIndex }: CellAddress, columnCount: number): CellAddress | null {
  if (columnIndex + 1 < columnCount) return { rowIndex, columnIndex: columnIndex + 1 };
  return rowIndex + 1 < MAX_EDITABLE_ROWS ? { rowIndex: rowIndex + 1, columnIndex: 0 } : null;
}

/** Returns the values of the filled rows, or the address of the first invalid cell. */
export function parseGridRows(
  rows: GridRow[],
  fields: Field[],
  parseCell: CellParser,
): { values: CellValue[][] } | { invalidCell: CellAddress } {
  const values: CellValue[][] = [];
  for (const [rowIndex, row] of rows.entries()) {
    if (!isFilledRow(row)) continue;
    const cells = fields.map((field, columnIndex) => parseCell(row[columnIndex] ?? '', field.type));
    if (!cells.every((cell) => cell !== undefined)) {
      return { invalidCell: { rowIndex, columnIndex: cells.indexOf(undefined) } };
    }
    values.push(cells);
  }
  return { values };
}
