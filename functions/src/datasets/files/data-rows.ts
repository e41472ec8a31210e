import { DomainError, type ErrorParameters } from '@core/errors/domain-error';
import type { ReadOptions } from '@core/datasets/file-reading';

import type { Header } from './header';
import { describeCell } from './questions';
import { isFilled, type RawRow, type RowSource } from './row-source';

const TOTAL_WORDS =
  'totals?|grand total|sub-?total|sum|summe|gesamt(summe|ergebnis)?|zwischensumme|insgesamt|suma|totales|total general';
const TOTAL_LABEL = new RegExp(`^(${TOTAL_WORDS})\\s?:?$`, 'i');
/** "North Total" and "Total 2026" can also be names, so they count only in a row with blank cells. */
const QUALIFIED_TOTAL_LABEL = new RegExp(`^(${TOTAL_WORDS})[ :]| (${TOTAL_WORDS}):?$`, 'i');
const MAX_FOOTNOTE_ROWS = 20;

function isTotalsRow({ cells }: RawRow, header: Header): boolean {
  const labelIndex = cells.findIndex(isFilled);
  const label = cells[labelIndex];
  if (typeof label !== 'string') return false;
  const hasTotalLabel =
    TOTAL_LABEL.test(label) ||
    (QUALIFIED_TOTAL_LABEL.test(label) &&
      cells.some((cell, index) => !isFilled(cell) && isFilled(header.cells[index] ?? '')));
  return hasTotalLabel && cells.slice(labelIndex + 1).some((cell) => /\d/.test(String(cell)));
}

/** Files that were joined end to end repeat their header. */
function isRepeatedHeader({ cells }: RawRow, header: Header): boolean {
  return header.cells.length > 1 && header.cells.every((name, index) => cells[index] === name);
}

/** A lone text: either written without separators or set apart by a blank row. */
function isNoteRow({ cells }: RawRow, isSetApart: boolean): boolean {
  if (cells.length > 1 && !isSetApart) return false;
  const [text, ...otherCells] = cells.filter(isFilled);
  return otherCells.length === 0 && typeof text === 'string' && !/^[-+\d]/.test(text);
}

/**
 * Visits the rows below the header, leaving out totals rows and footnotes unless `totalsRow` is `keep`.
 * Returns the first cell of the first such row.
 */
export function forEachDataRow(
  source: RowSource,
  header: Header,
  { totalsRow }: ReadOptions,
  visit: (row: RawRow) => void,
): ErrorParameters | undefined {
  const hasSeveralColumns = header.cells.filter(isFilled).length > 1;
  let firstTotalsRow: RawRow | undefined;
  // Note rows are footnotes only if no data row follows them.
  const pendingNotes: RawRow[] = [];
  let lastDataRowNumber = header.rowNumber;

  source.forEachRow((row) => {
    if (row.rowNumber <= header.rowNumber || isRepeatedHeader(row, header)) return;
    if (row.cells.findLastIndex(isFilled) >= header.cells.length) {
      throw new DomainError('rowTooWide', { row: row.rowNumber });
    }
    if (totalsRow !== 'keep') {
      if (isTotalsRow(row, header)) {
        firstTotalsRow ??= row;
        return;
      }
      if (
        hasSeveralColumns &&
        pendingNotes.length < MAX_FOOTNOTE_ROWS &&
        isNoteRow(row, row.rowNumber > lastDataRowNumber + 1)
      ) {
        pendingNotes.push(row);
        return;
      }
    }
    if (pendingNotes.length > 0) pendingNotes.splice(0).forEach(visit);
    visit(row);
    lastDataRowNumber = row.rowNumber;
  });

  const omittedRow = firstTotalsRow ?? pendingNotes[0];
  if (!omittedRow) return undefined;
  const columnIndex = omittedRow.cells.findIndex(isFilled);
  return describeCell(
    omittedRow.rowNumber,
    header.names[columnIndex] ?? '',
    omittedRow.cells[columnIndex] ?? '',
  );
}
