// Distinguishes a row of column names from a row of data.
import { type CellType, classifyCell, isValueType } from '../cells/cell-type';
import { suggestsMeasure } from '../cells/column-names';
import { isYear, parsePeriod } from '../cells/period-text';
import { formatRawCell, isFilled, type RawCell, type RawRow } from '../sources/row-source';

const LEADING_DIGIT = /^[^\p{L}\d]*\d/u;

/** A year, a date or a period such as `202603` names a column whose values are something else. */
function isPeriodTitle(cell: RawCell, type: CellType, cellBelow: RawCell): boolean {
  if (type === 'date') return classifyCell(cellBelow) !== 'date';
  const text = formatRawCell(cell);
  return isYear(text) || (parsePeriod(text) !== undefined && !parsePeriod(formatRawCell(cellBelow)));
}

/** Whether `row` holds only names, at least one of them where `dataRow` has a number or a date. */
export function namesValuesOf(row: RawRow, dataRow: RawRow): boolean {
  const periodTitles: string[] = [];
  let hasNamedValue = false;
  for (const [index, cell] of row.cells.entries()) {
    if (!isFilled(cell)) continue;
    const type = classifyCell(cell);
    const dataCell = dataRow.cells[index] ?? '';
    if (isValueType(type)) {
      if (!isPeriodTitle(cell, type, dataCell)) return false;
      periodTitles.push(formatRawCell(cell));
    }
    const isYearAboveYear = type === 'number' && isYear(formatRawCell(dataCell));
    hasNamedValue ||= type !== 'blank' && !isYearAboveYear && isValueType(classifyCell(dataCell));
  }
  const years = periodTitles.filter(isYear).map(Number);
  // One year, or years far apart, are more likely amounts.
  const hasStrayYear = years.some((year) => !years.includes(year - 1) && !years.includes(year + 1));
  return hasNamedValue && !hasStrayYear && periodTitles.length !== 1;
}

/** A section's heading has a few labels, but a header names every number and date, except perhaps the first column. */
export function isHeaderOf(row: RawRow, dataRow: RawRow): boolean {
  return (
    namesValuesOf(row, dataRow) &&
    dataRow.cells.every(
      (cell, index) => index === 0 || isFilled(row.cells[index]) || !isValueType(classifyCell(cell)),
    )
  );
}

/** Runs on every row, for which `classifyCell` is too slow. */
function resemblesValue(cell: RawCell): boolean {
  return typeof cell !== 'string' || LEADING_DIGIT.test(cell);
}

/** Whether `row`, directly below `dataRow` of the table under `headerRow`, holds the names of another table. */
export function isAdjoiningHeader(row: RawRow, dataRow: RawRow, headerRow: RawRow = dataRow): boolean {
  if (row.cells.some(resemblesValue)) return false;
  const valueNames = row.cells.filter((_cell, index) => resemblesValue(dataRow.cells[index] ?? ''));
  if (valueNames.length === 0) return false;
  const names = row.cells.filter(isFilled);
  if (names.length < 2 || new Set(names).size < names.length) return false;
  // One word in place of a value may be a note on its row, such as "pending".
  const hasEvidence =
    valueNames.length > 1 ||
    valueNames.map(formatRawCell).some(suggestsMeasure) ||
    names.length > Math.max(headerRow.cells.length, dataRow.cells.length) ||
    row.cells.some((cell, index) => isFilled(cell) && cell === headerRow.cells[index]);
  return hasEvidence && names.every((name) => classifyCell(name) === 'text') && isHeaderOf(row, dataRow);
}
