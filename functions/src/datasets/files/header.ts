import { DomainError } from '@core/errors/domain-error';
import { type Field, getFieldKey } from '@core/datasets/fields';
import { MAX_FIELD_NAME_LENGTH, MAX_FIELDS_PER_DATASET } from '@core/common/limits';
import { greatest } from 'd3-array';

import { createCellClassifier } from './cell-type';
import { formatRawCell, isFilled, type RawRow } from './row-source';

export interface Header extends RawRow {
  /** A valid, unique field name for each cell. */
  names: string[];
}

/** Blank and skipped columns included. */
export const MAX_COLUMNS_PER_FILE = 16_384;
const YEAR = /^(19|20)\d\d$/;

function truncateName(name: string, suffix: string): string {
  const prefix = name.slice(0, MAX_FIELD_NAME_LENGTH - suffix.length);
  return prefix.replace(/\p{Surrogate}$/u, '').trimEnd() + suffix;
}

function toHeader(row: RawRow): Header {
  if (row.cells.length > MAX_COLUMNS_PER_FILE) {
    throw new DomainError('fileTooManyColumns', { limit: MAX_FIELDS_PER_DATASET });
  }
  const useCounts = new Map<string, number>();
  const names = row.cells.map((cell, index) => {
    const text = formatRawCell(cell)
      .replace(/\s+/g, ' ')
      .slice(0, 4 * MAX_FIELD_NAME_LENGTH);
    const baseName = truncateName(text.normalize('NFC'), '') || `Column ${index + 1}`;
    let name = baseName;
    while (useCounts.has(getFieldKey(name))) {
      const useCount = (useCounts.get(getFieldKey(baseName)) ?? 1) + 1;
      useCounts.set(getFieldKey(baseName), useCount);
      name = truncateName(baseName, ` ${useCount}`);
    }
    useCounts.set(getFieldKey(name), 1);
    return name;
  });
  return { ...row, names };
}

/** For each field, the index of its column, or -1. */
export function findColumnIndexes(header: Header, fields: readonly Field[]): number[] {
  const keys = header.names.map(getFieldKey);
  return fields.map((field) => keys.indexOf(getFieldKey(field.name)));
}

/** The first of `rows` that names the most fields, and how many it names. */
export function matchHeader(rows: RawRow[], fields: readonly Field[]) {
  const candidates = rows.map(toHeader).map((header) => ({
    header,
    matchCount: findColumnIndexes(header, fields).filter((index) => index !== -1).length,
  }));
  return greatest(candidates, (candidate) => candidate.matchCount);
}

export function createNoMatchingColumnsError(fields: readonly Field[]): DomainError {
  return new DomainError('noMatchingColumns', { fields: fields.map((field) => field.name).join(', ') });
}

/** Finds the header of an unknown table by its shape, below any title, export details or group names. */
export function guessHeader(rows: RawRow[]): Header {
  const classifyCell = createCellClassifier();
  const shapes = rows.map(toHeader).map((row) => {
    const types = row.cells.map(classifyCell);
    const isAllText = types.every((type) => type === 'text');
    return { row, types, isAllText, filledCount: row.cells.filter(isFilled).length };
  });
  const width = Math.max(...shapes.map((shape) => shape.filledCount));
  const [first, ...following] = shapes.slice(shapes.findIndex((shape) => shape.filledCount > width / 2));
  if (!first) throw new DomainError('fileEmpty');

  const laterHeader = following.find((shape, index) => {
    const previous = following[index - 1] ?? first;
    const isAboveData =
      shape.isAllText && shape.filledCount === width && following[index + 1]?.isAllText === false;
    const isBelowGroupNames = index === 0 && first.filledCount < width;
    const isBelowDetails =
      shape.row.rowNumber > previous.row.rowNumber + 1 && (!first.isAllText || previous.isAllText);
    return isAboveData && (isBelowGroupNames || isBelowDetails);
  });
  if (laterHeader) return laterHeader.row;

  // Years are common column names; any other number or date above a column of its own type is data.
  const hasDataCell = first.row.cells.some(
    (cell, index) => first.types[index] !== 'text' && !YEAR.test(String(cell)),
  );
  if (hasDataCell && first.types.every((type, index) => type === following[0]?.types[index])) {
    throw new DomainError('headerMissing', { row: first.row.rowNumber });
  }
  return first.row;
}
