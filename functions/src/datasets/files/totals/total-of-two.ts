import { findMonth } from '../cells/period-text';
import { Block, isWithinRounding } from './block';
import { type FoundTotals, toGrandTotal } from './find-totals';
import { hasOwnKey, type TotalsInput } from './totals-input';

/** 1, 1, 2 and 1, 2, 3 are no evidence at all. */
const MIN_TOTAL = 4;
/** Counts below this are often each other's sum. */
const MIN_NOTABLE_TOTAL = 10;
const WORD = /\p{L}{3}|\p{Lo}/u;
const COMPASS_POINT = /^(north|south|east|west|central|nord|süd|ost|mitte|norte|sur|o?este|centro)$/i;

/** False for a label that continues those of `otherRowIndexes`, as "C", "Store 3", "March" or "East" do. */
function hasOwnLabel({ textColumns }: TotalsInput, rowIndex: number, otherRowIndexes: number[]): boolean {
  return textColumns.some((values) => {
    const getWords = (index: number) => (values[index] ?? '').replace(/\d+|\b[a-z]$/gi, '');
    const words = getWords(rowIndex);
    if (COMPASS_POINT.test(words) || findMonth(words.toLowerCase()) > 0) return false;
    return WORD.test(words) && !otherRowIndexes.map(getWords).includes(words);
  });
}

/**
 * In a table of three rows, 100, 50 and 150 are too round for `findTotals` to tell a total from chance. Such a row
 * is still asked about unless it continues the others by its key or its label. Where chance is likelier still, as
 * with 10, 20 and 30, it must be the last row, with one label, no date and only sums.
 */
export function findTotalOfTwoRows(input: TotalsInput): FoundTotals {
  const { numberColumns, textColumns, days, rowIndexes } = input;
  const totals: FoundTotals = new Map();
  if (rowIndexes.length !== 3) return totals;
  for (const order of [rowIndexes, rowIndexes.toReversed()]) {
    const [first, second, last] = order as [number, number, number];
    const block = new Block(numberColumns);
    block.addRow(first);
    block.addRow(second);
    const match = block.matchSum(last, false);
    if (!match || hasOwnKey(input, last, second) || !hasOwnLabel(input, last, [first, second])) continue;

    const filledColumns = block.columns.filter(({ values }) => values[last]);
    const summedColumns = filledColumns.filter(
      ({ values, sum, nonZeroCount }) =>
        nonZeroCount === 2 && isWithinRounding(values[last]!, sum, nonZeroCount),
    );
    const isNotable = summedColumns.some(
      ({ values, sum }) => Math.abs(sum) >= MIN_NOTABLE_TOTAL && values[second] !== 2 * values[first]!,
    );
    const isAtEnd = order === rowIndexes;
    const isUndated = Number.isNaN(days?.[last] ?? NaN);
    const hasTypicalShape =
      isAtEnd &&
      isUndated &&
      textColumns.filter((values) => values[last] && values[last] !== values[second]).length === 1 &&
      summedColumns.length === filledColumns.length &&
      summedColumns.some(({ sum }) => Math.abs(sum) >= MIN_TOTAL);
    if ((isNotable && (isAtEnd || isUndated)) || hasTypicalShape)
      return totals.set(last, toGrandTotal(match, block.rowCount));
  }
  return totals;
}
