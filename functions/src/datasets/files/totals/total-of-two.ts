import type { ReadColumn } from '../columns/read-column';
import { Block, isWithinRounding } from './block';
import { type FoundTotals, toGrandTotal, type TotalsInput } from './find-totals';

/** Counts below this are each other's sum all the time. */
const MIN_TOTAL = 10;
const WORD = /\p{L}{3}|\p{Lo}/u;

/** False for a label that continues those of `otherRowIndexes`, as "C" or "Store 3" do. */
function hasOwnLabel(columns: ReadColumn[], rowIndex: number, otherRowIndexes: number[]): boolean {
  return columns.some(({ parsed }) => {
    if (parsed.type !== 'text') return false;
    const getWords = (index: number) => (parsed.values[index] ?? '').replace(/\d+|\b[a-z]$/gi, '');
    return WORD.test(getWords(rowIndex)) && !otherRowIndexes.map(getWords).includes(getWords(rowIndex));
  });
}

/**
 * In a table of three rows, 100, 50 and 150 are too round for `findTotals` to tell a total from chance. Such a row
 * is still asked about unless it continues the others: by having a date, by its label, or as 30 does 10 and 20.
 */
export function findTotalOfTwoRows(
  columns: ReadColumn[],
  { numberColumns, days, rowIndexes }: TotalsInput,
): FoundTotals {
  const totals: FoundTotals = new Map();
  if (rowIndexes.length !== 3) return totals;
  for (const order of [rowIndexes, rowIndexes.toReversed()]) {
    const [first, second, last] = order as [number, number, number];
    const block = new Block(numberColumns);
    block.addRow(first);
    block.addRow(second);
    const match = block.matchSum(last, false);
    if (!match || !Number.isNaN(days?.[last] ?? NaN) || !hasOwnLabel(columns, last, [first, second]))
      continue;
    const isNotable = block.columns.some(
      ({ values, sum, nonZeroCount }) =>
        nonZeroCount === 2 &&
        Math.abs(sum) >= MIN_TOTAL &&
        isWithinRounding(values[last]!, sum, nonZeroCount) &&
        values[second] !== 2 * values[first]!,
    );
    if (isNotable) return totals.set(last, toGrandTotal(match, block.rowCount));
  }
  return totals;
}
