import { sum } from 'd3-array';

import type { Field } from '@core/datasets/fields';

import { spacing } from '@/theme/tokens';

import { estimateMaxTextWidth, estimateTextWidth } from '@/utils/text-width';

export const CELL_PADDING = spacing.md;
const SORT_ICON_WIDTH = 16;
const MAX_COLUMN_WIDTH = 240;
/** The pinned column leaves the rest of the table's width to the columns that scroll. */
const MAX_PINNED_FRACTION = 0.45;
const MEASURED_TEXT_LENGTH = 40;

/** Each column is as wide as its content, within limits. Together they fill at least `tableWidth`. */
export function getColumnWidths(
  columns: readonly Field[],
  cellTexts: readonly string[][],
  tableWidth: number,
  fontSize: number,
): number[] {
  const widths = columns.map((column, index) => {
    const texts = cellTexts.map((row) => row[index]?.slice(0, MEASURED_TEXT_LENGTH) ?? '');
    const headerWidth = estimateTextWidth(column.name, fontSize) + SORT_ICON_WIDTH + CELL_PADDING;
    const cellWidth = estimateMaxTextWidth(texts, fontSize) + 2 * CELL_PADDING;
    const maxWidth =
      index === 0 ? Math.min(tableWidth * MAX_PINNED_FRACTION, MAX_COLUMN_WIDTH) : MAX_COLUMN_WIDTH;
    // Text may wrap; a number or a date may not.
    return Math.max(
      Math.min(headerWidth + spacing.sm, maxWidth),
      column.type === 'text' ? Math.min(cellWidth, maxWidth) : cellWidth,
    );
  });
  const stretchFactor = Math.max(1, tableWidth / sum(widths));
  return widths.map((width) => width * stretchFactor);
}

/** Column indexes in groups that fit `tableWidth`. Each starts with column 0, and has another if there is one. */
export function splitIntoBands(widths: readonly number[], tableWidth: number): number[][] {
  const bands = [[0]];
  for (let index = 1; index < widths.length; index++) {
    const band = bands.at(-1)!;
    // Rounded, since stretched columns add up to `tableWidth` only approximately.
    const isFitting = Math.round(sum([...band, index], (column) => widths[column]) - tableWidth) <= 0;
    if (isFitting || band.length === 1) band.push(index);
    else bands.push([0, index]);
  }
  return bands;
}

/** Narrows the text columns until all columns fit `tableWidth`. */
export function shrinkTextColumns(
  columns: readonly Field[],
  widths: readonly number[],
  tableWidth: number,
): number[] {
  const isText = (index: number) => columns[index]?.type === 'text';
  const excess = Math.max(0, sum(widths) - tableWidth);
  const textWidth = sum(widths, (width, index) => (isText(index) ? width : 0));
  return widths.map((width, index) => (isText(index) ? width * Math.max(0, 1 - excess / textWidth) : width));
}
