import { type RawCell, UNCALCULATED_CELL } from '../sources/row-source';
import { createDateParser } from './date-text';
import { parseNumberText } from './number-text';
import { hasReading, isMissingValueMarker } from './readings';

export type CellType = 'blank' | 'text' | 'number' | 'date';

/** For recognising dates, where the zone makes no difference. */
export const parseUtcDate = createDateParser('UTC');

/** The type that a cell could have under any convention. A time of day is text. */
export function classifyCell(cell: RawCell | undefined): CellType {
  if (cell === undefined || cell === '') return 'blank';
  if (typeof cell !== 'string' || cell === UNCALCULATED_CELL) return 'number';
  if (!/\p{Nd}|\p{Sc}/u.test(cell)) return isMissingValueMarker(cell) ? 'blank' : 'text';
  if (!cell.includes(':') && hasReading(parseNumberText(cell))) return 'number';
  return hasReading(parseUtcDate(cell)) ? 'date' : 'text';
}

export function isValueType(type: CellType | undefined): boolean {
  return type === 'number' || type === 'date';
}
