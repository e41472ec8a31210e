import type { CellValue, Field } from '@core/datasets/fields';

import type { Formatters } from '@/i18n/use-formatters';
import { areCodeValues } from '@core/datasets/code-values';
import { MAX_TYPED_DECIMALS, type NumberFormat } from '@core/wording/number-format';

export interface TableColumn extends Field {
  /** Without it, numbers are shown as they were typed. */
  format?: NumberFormat;
}

/** Gives a column's numbers the same decimal places, so that their decimal marks line up. */
function getAlignedFormat(values: CellValue[]): NumberFormat | undefined {
  const numbers = values.filter((value) => typeof value === 'number');
  for (let decimals = 0; decimals <= MAX_TYPED_DECIMALS; decimals++) {
    if (numbers.every((value) => Number(value.toFixed(decimals)) === value)) {
      return decimals === 0 ? undefined : { style: 'number', decimals };
    }
  }
  return undefined;
}

/** One notation for all of a column's numbers. */
function createNumberFormatter(
  column: TableColumn,
  cells: CellValue[],
  formatters: Formatters,
): (value: number) => string {
  if (!column.format && areCodeValues(column.name, cells)) return formatters.formatCode;
  const format = column.format ?? getAlignedFormat(cells);
  return format ? (value) => formatters.formatValue(value, format) : formatters.formatNumber;
}

export function formatRows(
  columns: readonly TableColumn[],
  rows: readonly CellValue[][],
  formatters: Formatters,
): string[][] {
  const columnTexts = columns.map((column, index) => {
    const cells = rows.map((row) => row[index] ?? null);
    const formatNumber = createNumberFormatter(column, cells, formatters);
    return cells.map((cell) =>
      typeof cell === 'number' ? formatNumber(cell) : formatters.formatCell(cell, column.type),
    );
  });
  return rows.map((_row, rowIndex) => columnTexts.map((texts) => texts[rowIndex] ?? ''));
}
