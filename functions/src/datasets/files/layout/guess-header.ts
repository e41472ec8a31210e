import { getFieldKey } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';

import { classifyCell, isValueType } from '../cells/cell-type';
import { suggestsMeasure } from '../cells/column-names';
import { isYear } from '../cells/period-text';
import {
  countFilledCells,
  formatRawCell,
  isFilled,
  type RawRow,
  type RowSource,
} from '../sources/row-source';
import { buildHeader, getTitles, type Header, joinTitles } from './header';
import { isHeaderOf, namesValuesOf } from './header-shape';

/** Export details are a few lines. More rows above a header are a table of their own. */
const MAX_DETAIL_ROWS = 25;

function startsWithLabel({ cells }: RawRow): boolean {
  const [first = '', ...others] = cells.filter(isFilled).map(formatRawCell);
  return /[:：]$/.test(first) && !others.every((text) => text.endsWith(':'));
}

/** `Period:` beside its value, or a comment. A header, too, can start with `# Items` or `ID:`. */
function isDetailRow(row: RawRow, index: number, rows: RawRow[]): boolean {
  const nextRow = rows[index + 1] ?? row;
  if (formatRawCell(row.cells.find(isFilled) ?? '').startsWith('# ')) return !namesValuesOf(row, nextRow);
  return (
    startsWithLabel(row) &&
    (countFilledCells(row) < 3 || startsWithLabel(nextRow) || !isHeaderOf(row, nextRow))
  );
}

/** Details without colons: labels beside values of any type, where a table of two columns has mostly numbers. */
function areDetailRows(rows: RawRow[]): boolean {
  const types = rows.map(({ cells }) => cells.filter(isFilled).map(classifyCell));
  const numberCount = types.slice(1).filter(([, type]) => type === 'number' || type === 'blank').length;
  return types.every((pair) => pair.length === 2 && pair[0] === 'text') && 2 * numberCount < rows.length;
}

/** Whether the first of `rows` has a measure's name above a column of numbers. */
function namesMeasure([row, ...dataRows]: RawRow[]): boolean {
  return (row ? getTitles(row) : []).some((title, index) => {
    const types = suggestsMeasure(title) ? dataRows.map(({ cells }) => classifyCell(cells[index])) : [];
    return types[0] === 'number' && types[1] === 'number' && !types.includes('text');
  });
}

function countRepeats(titles: string[]): number {
  const keys = titles.filter(isFilled).map(getFieldKey);
  return keys.length - new Set(keys).size;
}

/** Group names belong to the header when the names below them repeat or are missing. */
function isTwoRowHeader(upperRow: RawRow, lowerRow: RawRow): boolean {
  if (lowerRow.rowNumber !== upperRow.rowNumber + 1 || countFilledCells(upperRow) < 2) return false;
  const [upperTitles, lowerTitles] = [getTitles(upperRow), getTitles(lowerRow)];
  const hasGroups =
    countRepeats(upperTitles) > 0 || lowerTitles.some((title, index) => title && !upperTitles[index]);
  if (!hasGroups || upperTitles.some((title) => title.endsWith(':'))) return false;
  const suppliesName = upperTitles.some((title, index) => title && !lowerTitles[index]);
  return suppliesName || countRepeats(joinTitles(upperRow, lowerRow)) < countRepeats(lowerTitles);
}

/** Years are common column names; any other number or date above a column of its own type is data. */
function holdsData(row: RawRow, nextRow: RawRow | undefined): boolean {
  const types = row.cells.map(classifyCell);
  const nextTypes = nextRow?.cells.map(classifyCell) ?? types;
  const dataCells = row.cells.filter(
    (cell, index) =>
      isValueType(types[index]) && types[index] === nextTypes[index] && !isYear(formatRawCell(cell)),
  );
  const names = types.filter((type, index) => type === 'text' && isValueType(nextTypes[index]));
  return dataCells.length > names.length;
}

/** The index in `rows` of the first names that stand above values, unless rows of data precede them. */
function findNamesAboveValues(rows: RawRow[]): number {
  const filledCounts = rows.map(countFilledCells);
  const isFuller = (index: number, otherIndex: number) =>
    (filledCounts[index] ?? 0) > (filledCounts[otherIndex] ?? 0);
  const isSetApart = (index: number) => rows[index]?.rowNumber !== (rows[index - 1]?.rowNumber ?? NaN) + 1;
  // In a file with a blank line after every row, a gap means nothing.
  const hasAdjacentRows = rows.some((_row, index) => !isSetApart(index));
  const startsTable = (index: number) => isFuller(index, index - 1) || (hasAdjacentRows && isSetApart(index));

  const isAboveValues = rows.map((row, index) => namesValuesOf(row, rows[index + 1] ?? row));
  let index = isAboveValues.indexOf(true);
  const nextIndex = isAboveValues.findIndex(
    (isMatch, other) => isMatch && other > index && startsTable(other),
  );
  if (nextIndex !== -1 && areDetailRows(rows.slice(0, nextIndex))) index = nextIndex;
  // The first data rows may have words where the later ones have numbers.
  while (index > 0 && !startsTable(index) && !namesMeasure(rows.slice(index))) index -= 1;
  return index > MAX_DETAIL_ROWS ? -1 : index;
}

/** Finds the header of an unknown table by its shape, below any title, export details or group names. */
export function guessHeader(source: RowSource): Header {
  const { leadingRows } = source;
  const plainRows = leadingRows.every(isDetailRow)
    ? leadingRows
    : leadingRows.filter((row, index) => !isDetailRow(row, index, leadingRows));
  const width = Math.max(...plainRows.map(countFilledCells));
  const wideRows = plainRows.filter((row) => countFilledCells(row) > width / 2);
  const [row, nextRow] = wideRows.slice(Math.max(0, findNamesAboveValues(wideRows)));
  if (!row) throw new DomainError('fileEmpty');

  const isAboveValues = nextRow !== undefined && namesValuesOf(row, nextRow);
  const rowIndex = leadingRows.indexOf(row);
  if (!isAboveValues && holdsData(row, nextRow)) {
    // A financial statement names its amounts, but not its column of labels.
    const labelIndex = row.cells.findIndex(isFilled);
    const headerRow = leadingRows
      .slice(0, rowIndex)
      .findLast((candidate) => !isFilled(candidate.cells[labelIndex]) && isHeaderOf(candidate, row));
    return buildHeader(source, headerRow ? 'one-row' : 'none', headerRow ?? row);
  }

  const rowAbove = leadingRows[rowIndex - 1];
  if (rowAbove && isTwoRowHeader(rowAbove, row)) return buildHeader(source, 'two-rows', rowAbove, row);
  return guessHeaderAt(source, [row, ...leadingRows.slice(rowIndex + 1)]);
}

/** The header of one or two rows that starts with the first of the given rows. */
export function guessHeaderAt(source: RowSource, [row, secondRow, thirdRow]: [RawRow, ...RawRow[]]): Header {
  const hasTwoRows =
    secondRow && thirdRow && namesValuesOf(secondRow, thirdRow) && isTwoRowHeader(row, secondRow);
  return buildHeader(source, hasTwoRows ? 'two-rows' : 'one-row', row, secondRow);
}
