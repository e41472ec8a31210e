import { Block, type Match, weighEquality } from './block';
import { hasTotalWord, type RowMark } from './row-marks';

export interface Total extends Match {
  /** The number of data rows that it covers. */
  rowCount: number;
  /** It covers every data row that the scan has passed. */
  isCumulative: boolean;
  /** It is set against other totals, with no data row since the last. */
  followsTotal: boolean;
}

/** A result such as an operating profit is worked out from the last few totals. */
const MAX_OPERAND_COUNT = 4;
const MAX_LEVEL_COUNT = 6;

/** Walks over rows in one direction, and compares each with the blocks of data rows that end just before it. */
export class TotalsScanner {
  /** The rows since the last subtotal of each level, from the innermost outwards. */
  private levels: Block[] = [];
  private readonly allRows: Block;
  /** `levels`, then `allRows`. */
  private openBlocks: Block[];
  /** The block of the total just passed, which a mean or a second total may describe again. */
  private closedBlock: Block | undefined;
  /** The rows since the last marked row. */
  private recentRowIndexes: number[] = [];
  private totalRowIndexes: number[] = [];

  constructor(private readonly numberColumns: number[][]) {
    this.allRows = new Block(numberColumns);
    this.openBlocks = [this.allRows];
  }

  addDataRow(rowIndex: number, isMarked: boolean): void {
    for (const block of this.openBlocks) block.addRow(rowIndex);
    if (isMarked) this.recentRowIndexes = [];
    this.recentRowIndexes.push(rowIndex);
    this.closedBlock = undefined;
  }

  /**
   * Records the row as a total if it matches a block and `accept` agrees. `isEdge` rows are at the table's end,
   * where a mean needs no word.
   */
  tryTotal(
    rowIndex: number,
    mark: RowMark | undefined,
    isEdge: boolean,
    accept: (total: Total) => boolean,
  ): Total | undefined {
    const found = this.findMatch(rowIndex, mark, isEdge);
    if (!found) return undefined;
    const { match, block } = found;
    const total = {
      ...match,
      rowCount: block.rowCount,
      isCumulative: block.rowCount === this.allRows.rowCount,
      followsTotal: this.closedBlock !== undefined,
    };
    if (!accept(total)) return undefined;

    const level = block === this.allRows ? this.levels.length : Math.max(0, this.levels.indexOf(block));
    const closedCount = Math.min(level + 1, MAX_LEVEL_COUNT);
    this.levels = [
      ...Array.from({ length: closedCount }, () => new Block(this.numberColumns)),
      ...this.levels.slice(closedCount),
    ];
    this.openBlocks = [...this.levels, this.allRows];
    this.closedBlock = block;
    this.recentRowIndexes = [];
    if (match.kind !== 'mean')
      this.totalRowIndexes = [rowIndex, ...this.totalRowIndexes].slice(0, MAX_OPERAND_COUNT);
    return total;
  }

  private findMatch(rowIndex: number, mark: RowMark | undefined, isEdge: boolean) {
    const hasWord = hasTotalWord(mark);
    const blocks =
      this.closedBlock && (mark ?? isEdge) ? [...this.openBlocks, this.closedBlock] : this.openBlocks;
    let best: { match: Match; block: Block } | undefined;
    for (const block of blocks) {
      const match =
        block.matchSum(rowIndex, hasWord) ??
        (isEdge || mark?.word === 'average' ? block.matchMean(rowIndex) : undefined);
      if (match && match.evidence > (best?.match.evidence ?? -Infinity)) best = { match, block };
    }
    if (best) return best;
    return (
      (mark && this.matchRecentRows(rowIndex)) ??
      (hasWord || this.closedBlock ? this.matchDerived(rowIndex, hasWord) : undefined)
    );
  }

  /** A group need not start at a subtotal: the one before it may have none. */
  private matchRecentRows(rowIndex: number) {
    const block = new Block(this.numberColumns);
    for (const recentRowIndex of this.recentRowIndexes.toReversed()) {
      block.addRow(recentRowIndex);
      const match = block.matchSum(rowIndex, false);
      if (match) return { match: { ...match, evidence: Math.min(match.evidence, 3) }, block };
    }
    return undefined;
  }

  private matchDerived(rowIndex: number, hasWord: boolean) {
    const block = this.levels[0] ?? this.allRows;
    const match = block.matchRow(rowIndex, 'derived', (value, { values, first, sum, count }) => {
      const totals = this.totalRowIndexes.map((totalRowIndex) => values[totalRowIndex] ?? NaN);
      const [latest = NaN, ...earlier] = count > 0 ? [sum, ...totals] : totals;
      const results = earlier.flatMap((total) => [total - latest, total + latest]);
      // Revenue, less the costs that are listed below it.
      if (count > 1) results.push(2 * first - sum);
      // Net income, where nothing lies between it and operating income.
      if (count === 0 && hasWord) results.push(latest);
      return results.map((result) => weighEquality(value, result)).find((evidence) => evidence !== undefined);
    });
    return match && { match, block };
  }
}
