import type { ReadColumn } from '../columns/read-column';
import { findTotalWord, isBareTotalWord, type TotalWord } from './total-words';

/** What sets a row apart from the rows of data, besides its numbers. */
export interface RowMark {
  word?: TotalWord;
  isBareWord: boolean;
  /** A bit for each label that most rows have and this row lacks. */
  missingLabels: number;
}

/** Indexed by row. Most rows have no mark. */
export type RowMarks = (RowMark | undefined)[];

const LABEL_BIT_COUNT = 30;
const BLANK_LABEL = /^[-–—*\s]*$/;

function findBlankRows({ parsed, invalidTexts, distinctTexts }: ReadColumn): number[] {
  // A number can be a label too, such as a store's, but only a word in its place shows that.
  if (parsed.type === 'number') return [...(invalidTexts?.keys() ?? [])];
  if (distinctTexts && ![...distinctTexts].some((text) => BLANK_LABEL.test(text))) return [];
  const rowIndexes: number[] = [];
  parsed.values.forEach((value, rowIndex) => {
    if (typeof value === 'string' ? BLANK_LABEL.test(value) : Number.isNaN(value)) rowIndexes.push(rowIndex);
  });
  return rowIndexes;
}

function forEachWordedRow(
  { parsed, invalidTexts, distinctTexts }: ReadColumn,
  visit: (label: string, rowIndex: number) => void,
): void {
  const wordedTexts = distinctTexts && new Set([...distinctTexts].filter(findTotalWord));
  if (wordedTexts?.size === 0) return;
  const labels = parsed.type === 'text' ? parsed.values : invalidTexts;
  labels?.forEach((label: string, rowIndex: number) => {
    if (wordedTexts ? wordedTexts.has(label) : findTotalWord(label)) visit(label, rowIndex);
  });
}

export function markRows(columns: ReadColumn[], rowCount: number): RowMarks {
  const marks: RowMarks = new Array<undefined>(rowCount).fill(undefined);
  const getMark = (rowIndex: number) => (marks[rowIndex] ??= { isBareWord: false, missingLabels: 0 });

  columns.forEach((column, columnIndex) => {
    const blankRowIndexes = findBlankRows(column);
    if (blankRowIndexes.length <= 0.6 * rowCount) {
      for (const rowIndex of blankRowIndexes)
        getMark(rowIndex).missingLabels |= 1 << (columnIndex % LABEL_BIT_COUNT);
    }
    const labels = new Map<number, string>();
    forEachWordedRow(column, (label, rowIndex) => labels.set(rowIndex, label));
    // A word that nearly every row has, as in "All channels", sets none apart.
    if (labels.size > 0.75 * rowCount) return;
    for (const [rowIndex, label] of labels) {
      const mark = getMark(rowIndex);
      mark.word ??= findTotalWord(label);
      mark.isBareWord ||= isBareTotalWord(label);
    }
  });
  return marks;
}

export function hasTotalWord(mark: RowMark | undefined): boolean {
  return mark?.word === 'total' || mark?.word === 'average';
}

/** Rows that are marked alike are judged together: in a report, nearly all of them add up. */
export function getFamilyKey(mark: RowMark): number {
  return 2 * mark.missingLabels + Number(hasTotalWord(mark));
}
