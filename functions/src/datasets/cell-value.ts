import { formatIsoDate } from '@core/calendar';
import type { CellValue } from '@core/fields';

import type { Column } from '../engine/table';

export function getCellValue(column: Column, rowIndex: number): CellValue {
  if (column.type === 'number') {
    const value = column.values[rowIndex]!;
    return Number.isNaN(value) ? null : value;
  }
  const code = column.codes[rowIndex]!;
  if (code === 0) return null;
  return column.type === 'text' ? column.labels[code]! : formatIsoDate(column.days[code]!);
}
