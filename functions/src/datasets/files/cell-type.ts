import type { FieldType } from '@core/datasets/fields';

import { createDateParser } from './date-text';
import { createNumberParser } from './number-text';
import type { Readings } from './readings';
import type { RawCell } from './row-source';

function hasReading([first, second]: Readings): boolean {
  return !Number.isNaN(first) || !Number.isNaN(second);
}

/** Returns a function that gives the type a cell could have under any convention. A blank is text. */
export function createCellClassifier(): (cell: RawCell) => FieldType {
  const parseDate = createDateParser('UTC');
  return (cell) => {
    if (cell instanceof Date) return 'date';
    // A new parser for each cell, since a parser remembers its column's currency.
    if (typeof cell === 'number' || hasReading(createNumberParser()(cell))) return 'number';
    return hasReading(parseDate(cell)) ? 'date' : 'text';
  };
}
