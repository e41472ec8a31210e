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
  const stretchFactor = Math.max(1, tableWidth / widths.reduce((total, width) => total + width, 0));
  return widths.map((width) => width * stretchFactor);
}
