import { hasCodeValues } from './code-fields';
import type { CellValue } from './fields';

/** `hasCodeValues`, judged by the field's name and by those of its cells that are at hand. */
export function areCodeValues(fieldName: string, cells: readonly CellValue[]): boolean {
  const numbers = cells.filter((cell) => typeof cell === 'number');
  if (numbers.length === 0 || !numbers.every(Number.isSafeInteger)) return false;
  return hasCodeValues({
    name: fieldName,
    type: 'number',
    blankCount: cells.length - numbers.length,
    valueCount: numbers.length,
    distinctCount: new Set(numbers).size,
    min: Math.min(...numbers),
    max: Math.max(...numbers),
    decimalPlaces: 0,
  });
}
