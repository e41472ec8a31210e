import { isDateType } from '@core/datasets/fields';
import type { RowExcerpt } from '@core/datasets/file-reading';
import { range } from 'd3-array';

import type { ReadColumn } from '../columns/read-column';
import { type QuestionLog, quoteText } from '../questions';
import { Block } from './block';
import { findTotals, type FoundTotals } from './find-totals';
import { hasTotalWord } from './row-marks';
import { findTotalOfTwoRows } from './total-of-two';
import { prepareTotalsInput, type TotalsInput } from './totals-input';

export interface CollectedRows {
  /** The columns of the fields, and any other that may hold a row's label. */
  columns: ReadColumn[];
  rowNumbers: number[];
  /** By row index: whether a row that holds one text and nothing else was written without separators. */
  loneTextRows: Map<number, { isUnseparated: boolean }>;
}

/** The rows that describe the data and are not part of it. */
export interface SummaryRows {
  totals: FoundTotals;
  /** Labelled as totals at either end of the table, although their numbers do not add up. */
  unprovenRowIndexes: number[];
  /** The rows that are left out, footnotes included. */
  omittedRowIndexes: number[];
}

const MAX_FOOTER_ROWS = 50;
const MAX_LISTED_SUMMARY_ROWS = 200;
const MAX_EXCERPT_NUMBERS = 3;
/** Below this many rows, one of them is often larger than all others together. */
const MIN_OUTLIER_ROW_COUNT = 5;

/** A filtered or cut-off export keeps the total of all rows, and a count or a maximum may follow a total. */
function findUnprovenTotals(
  { numberColumns, days, marks, rowIndexes }: TotalsInput,
  totals: FoundTotals,
  footerStart: number,
): number[] {
  const edgeRowIndexes = [...new Set([0, ...range(footerStart, marks.length)])].filter(
    (rowIndex) => marks[rowIndex] && !totals.has(rowIndex),
  );
  const grandRowIndex = [...totals].find(([, total]) => total.isGrand && total.kind === 'sum')?.[0];
  if (grandRowIndex !== undefined && grandRowIndex >= footerStart) {
    return edgeRowIndexes.filter((rowIndex) => rowIndex > grandRowIndex);
  }
  const wordedRowIndexes = edgeRowIndexes.filter((rowIndex) => hasTotalWord(marks[rowIndex]));
  if (wordedRowIndexes.length === 0) return [];

  const block = new Block(numberColumns);
  for (const rowIndex of rowIndexes)
    if (!totals.has(rowIndex) && !wordedRowIndexes.includes(rowIndex)) block.addRow(rowIndex);
  return wordedRowIndexes.filter((rowIndex) => {
    const { isBareWord = false, missingLabels = 0 } = marks[rowIndex] ?? {};
    const exceedsSum = block.columns.some(
      ({ values, sum, count }) => count > 1 && (values[rowIndex] ?? NaN) / sum >= 0.9,
    );
    const hasNumber = numberColumns.some((values) => !Number.isNaN(values[rowIndex]));
    if (missingLabels !== 0 || (!hasNumber && numberColumns.length > 0))
      return exceedsSum || ((isBareWord || Number.isNaN(days?.[rowIndex])) && rowIndex > 0);
    return (
      isBareWord &&
      exceedsSum &&
      (block.rowCount >= MIN_OUTLIER_ROW_COUNT || (totals.size > 0 && rowIndex > 0))
    );
  });
}

/** Below the last row of data: lone texts, remarks in a number or date column, and undated balances, once set apart. */
function findFootnotes(
  { columns, rowNumbers, loneTextRows }: CollectedRows,
  totalRowIndexes: Set<number>,
): number[] {
  const countValues = (rowIndex: number) =>
    columns.filter(({ parsed }) => parsed.type !== 'text' && !Number.isNaN(parsed.values[rowIndex])).length;
  const isRemark = (rowIndex: number) =>
    columns.some(({ invalidTexts }) => invalidTexts?.has(rowIndex)) && countValues(rowIndex) <= 1;
  // A statement starts each row with its date, so a word there, without any amount, is no transaction.
  const hasAmounts = columns.some(({ parsed }) => parsed.type === 'number');
  const leadingDateColumn =
    hasAmounts && columns[0] && isDateType(columns[0].parsed.type) ? columns[0] : undefined;
  // The first column and the date identify a row. A closing balance has neither.
  const dateColumn = hasAmounts ? columns.find(({ parsed }) => isDateType(parsed.type)) : undefined;
  const keyColumns = dateColumn ? [columns[0]!, dateColumn] : [];
  const isBlank = (value: string | number | undefined) => value === '' || Number.isNaN(value);
  const isUndated = (rowIndex: number) =>
    keyColumns.length > 0 &&
    keyColumns.every(({ parsed: { values } }) => isBlank(values[rowIndex]) && !isBlank(values[0]));
  const firstUndatedIndex = rowNumbers.findIndex((_rowNumber, rowIndex) => isUndated(rowIndex));
  // Some files have a blank line after every row.
  const rowStep = rowNumbers.length > 2 ? (rowNumbers[1] ?? 0) - (rowNumbers[0] ?? 0) : 1;
  const isSetApart = (rowIndex: number) =>
    totalRowIndexes.has(rowIndex - 1) ||
    (!leadingDateColumn && rowIndex === firstUndatedIndex && rowIndex > 2) ||
    (countValues(rowIndex) === 0 && leadingDateColumn?.invalidTexts?.has(rowIndex) === true) ||
    (rowNumbers[rowIndex] ?? 0) > (rowNumbers[rowIndex - 1] ?? Infinity) + rowStep ||
    (loneTextRows.has(rowIndex) &&
      (loneTextRows.get(rowIndex)?.isUnseparated === true || isRemark(rowIndex)));

  const lastRowIndexes = range(Math.max(1, rowNumbers.length - MAX_FOOTER_ROWS), rowNumbers.length);
  const lastDataPosition = lastRowIndexes.findLastIndex(
    (rowIndex) =>
      !totalRowIndexes.has(rowIndex) &&
      !loneTextRows.has(rowIndex) &&
      !isRemark(rowIndex) &&
      !isUndated(rowIndex),
  );
  const footer = lastRowIndexes
    .slice(lastDataPosition + 1)
    .filter((rowIndex) => !totalRowIndexes.has(rowIndex));
  const firstPosition = footer.findIndex(isSetApart);
  const headings = [...loneTextRows.keys()].filter((rowIndex) => columns.length > 2 && isRemark(rowIndex));
  return [...headings, ...(firstPosition === -1 ? [] : footer.slice(firstPosition))];
}

function getLabel({ parsed, invalidTexts }: ReadColumn, rowIndex: number): string {
  const text = (parsed.type === 'text' ? parsed.values[rowIndex] : invalidTexts?.get(rowIndex)) ?? '';
  return /\p{L}/u.test(text) ? text : '';
}

function excerptSummaryRow(
  { columns, rowNumbers }: CollectedRows,
  numberColumns: number[][],
  rowIndex: number,
): Required<RowExcerpt> {
  return {
    row: rowNumbers[rowIndex] ?? 0,
    text: quoteText(
      columns
        .map((column) => getLabel(column, rowIndex))
        .filter(Boolean)
        .join(' '),
    ),
    numbers: numberColumns
      .map((values) => values[rowIndex] ?? NaN)
      .filter((value) => !Number.isNaN(value))
      .slice(0, MAX_EXCERPT_NUMBERS),
  };
}

/** Finds totals rows and footnotes, and asks whether to leave them out. They are left out while that is open. */
export function resolveSummaryRows(rows: CollectedRows, log: QuestionLog): SummaryRows {
  const input = prepareTotalsInput(rows.columns, rows.rowNumbers.length);
  const { marks, numberColumns } = input;
  const provenTotals = findTotals(input);
  const totals = provenTotals.size > 0 ? provenTotals : findTotalOfTwoRows(input);
  const lastDataRowIndex = marks.findLastIndex(
    (mark, rowIndex) => !mark && !totals.has(rowIndex) && !rows.loneTextRows.has(rowIndex),
  );
  const unprovenRowIndexes = findUnprovenTotals(
    input,
    totals,
    Math.max(lastDataRowIndex + 1, marks.length - MAX_FOOTER_ROWS),
  );
  const totalRowIndexes = new Set([...totals.keys(), ...unprovenRowIndexes]);
  const rowIndexes = [...new Set([...totalRowIndexes, ...findFootnotes(rows, totalRowIndexes)])].sort(
    (left, right) => left - right,
  );
  const [firstRowIndex] = rowIndexes;
  if (firstRowIndex === undefined) return { totals, unprovenRowIndexes, omittedRowIndexes: [] };

  /** An answer on totals that both add up and look like totals covers any such; other rows go by their label. */
  function getSubject(rowIndex: number): string {
    if (totals.has(rowIndex) && hasTotalWord(marks[rowIndex])) return 'labelled total';
    if (rows.loneTextRows.has(rowIndex)) return 'note';
    return `label ${excerptSummaryRow(rows, numberColumns, rowIndex).text.replace(/\d+/g, '')}`;
  }

  const first = excerptSummaryRow(rows, numberColumns, firstRowIndex);
  const column =
    rows.columns.find((candidate) => getLabel(candidate, firstRowIndex)) ??
    rows.columns.find(({ parsed }) => parsed.values[firstRowIndex] === first.numbers[0]);
  const keptRowNumbers = new Set(log.options.keepRows);
  const omittedRowIndexes = rowIndexes.filter(
    (rowIndex) => !keptRowNumbers.has(rows.rowNumbers[rowIndex] ?? 0),
  );
  const choice = log.askQuestion({
    option: 'totalsRow',
    reason: 'totalsRowFound',
    parameters: {
      row: first.row,
      column: column?.field.name ?? '',
      value: first.text || String(first.numbers[0] ?? ''),
    },
    count: rowIndexes.length,
    rows: rowIndexes
      .slice(0, MAX_LISTED_SUMMARY_ROWS)
      .map((rowIndex) => excerptSummaryRow(rows, numberColumns, rowIndex)),
    choices: ['skip', 'keep'],
    subjects: rowIndexes.map(getSubject),
    // Exceptions are row numbers, which the next file does not share.
    storeChoice: (answer) => (omittedRowIndexes.length === rowIndexes.length ? answer : undefined),
  });
  return { totals, unprovenRowIndexes, omittedRowIndexes: choice === 'keep' ? [] : omittedRowIndexes };
}
