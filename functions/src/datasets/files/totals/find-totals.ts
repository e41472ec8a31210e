import { groups, rollup, sum } from 'd3-array';

import { Block, isWithinRounding, type Match, PROGRESSION_EVIDENCE, weighEquality } from './block';
import { getFamilyKey, hasTotalWord, type RowMark } from './row-marks';
import { hasOwnKey, haveExclusiveWord, type TotalsInput } from './totals-input';
import { type Total, TotalsScanner } from './totals-scanner';

/** `isGrand` totals cover the whole table. */
export type FoundTotals = Map<number, Total & { isGrand: boolean }>;

/** Below this, in a short table, three numbers such as 10, 20 and 30 agree by chance too often. */
const MIN_EVIDENCE = 3;
const WORD_EVIDENCE = 3;
/** The evidence that a row with a date or an id of its own needs to count as the sum of all other rows. */
const KEYED_ROW_EVIDENCE = 4;
const MAX_EDGE_ROWS = 10;
const MAX_SHORT_TABLE_ROWS = 30;
const MAX_SCAN_COUNT = 4;
/** Unmarked subtotals are looked for only in groups of up to this many rows. */
const MAX_UNMARKED_GROUP_SIZE = 2_000;
/** A family with this many rows that do not add up, and few that do, is given up during the scan. */
const MAX_FAMILY_MISS_COUNT = 50;

/** Each row is one more occasion for a chance agreement. */
function getRequiredEvidence({ rowIndexes }: TotalsInput): number {
  return MIN_EVIDENCE + Math.log10(rowIndexes.length);
}

/** The position in `rowIndexes` from which on a total can be one of the whole table. */
function findEdgeStart({ rowIndexes, marks }: TotalsInput): number {
  const lastUnmarked = rowIndexes.findLastIndex((rowIndex) => !marks[rowIndex]);
  // A mean may follow the total, but among very few rows a second candidate is too likely to agree by chance.
  const unmarkedCount = rowIndexes.length > 4 ? 2 : 1;
  return Math.max(
    Math.min(lastUnmarked + 1, rowIndexes.length - unmarkedCount),
    rowIndexes.length - MAX_EDGE_ROWS,
  );
}

function weighWord({ kind, rowCount }: Total, mark: RowMark | undefined): number {
  if (mark?.word === (kind === 'mean' ? 'average' : 'total')) return WORD_EVIDENCE;
  // A mean lies among the values, so in a long table rows of data come close to it.
  return kind === 'mean' && rowCount > MAX_SHORT_TABLE_ROWS ? -1 : 0;
}

/** Whether the row after `position` is the sum of the `rowCount` rows whose mean is at `position`. */
function precedesSum(
  { numberColumns, rowIndexes }: TotalsInput,
  position: number,
  rowCount: number,
): boolean {
  const [meanIndex = -1, sumIndex = -1] = rowIndexes.slice(position, position + 2);
  return numberColumns.some(
    (values) =>
      values[meanIndex] && isWithinRounding(values[meanIndex], (values[sumIndex] ?? NaN) / rowCount, 1),
  );
}

/** One pass in the order of `input.rowIndexes`, which takes every match of a family that is not yet ruled out. */
function scanMarkedRows(input: TotalsInput, familySizes: Map<number, number>, rejectedFamilies: Set<number>) {
  const { numberColumns, marks, rowIndexes } = input;
  const scanner = new TotalsScanner(numberColumns);
  const edgeStart = findEdgeStart(input);
  const requiredEvidence = getRequiredEvidence(input);
  const totals: FoundTotals = new Map();
  const provenRowIndexes = new Set<number>();
  const missBalances = new Map<number, number>();

  rowIndexes.forEach((rowIndex, position) => {
    const mark = marks[rowIndex];
    const family = mark ? getFamilyKey(mark) : 0;
    const isEdge = position >= edgeStart;
    const isKeyed = () => hasOwnKey(input, rowIndex, rowIndexes[position - 1] ?? -1);
    const isInFamily =
      family !== 0 &&
      !rejectedFamilies.has(family) &&
      (missBalances.get(family) ?? 0) < MAX_FAMILY_MISS_COUNT;

    const isRecurringLabel = hasTotalWord(mark) && (familySizes.get(family) ?? 0) > 1;

    function isProven(total: Total): boolean {
      const isGrand = isEdge && total.isCumulative;
      if (isGrand && total.rowCount > 2) {
        if (total.kind === 'sum' && total.matchedShare > 0.5 && total.evidence >= KEYED_ROW_EVIDENCE)
          return true;
        if (total.kind === 'mean' && precedesSum(input, position, total.rowCount)) return true;
      }
      if ((total.isRepeat || isKeyed()) && !hasTotalWord(mark)) return false;
      const evidence = total.evidence + (isKeyed() && total.isRepeat ? 0 : weighWord(total, mark));
      if (total.kind === 'derived') return total.followsTotal && evidence >= MIN_EVIDENCE;
      if (!isGrand) return !isKeyed() && total.evidence > requiredEvidence + 1;
      const hasRareBlanks = Boolean(mark?.missingLabels) && (familySizes.get(family) ?? 0) <= 3;
      return (
        total.followsTotal ||
        evidence + (hasRareBlanks ? MIN_EVIDENCE : 0) + Number(total.kind === 'sum' && total.rowCount > 2) >=
          MIN_EVIDENCE
      );
    }

    const total = scanner.tryTotal(rowIndex, isInFamily || isEdge ? mark : undefined, isEdge, (candidate) => {
      if (isProven(candidate)) provenRowIndexes.add(rowIndex);
      return provenRowIndexes.has(rowIndex) || (isInFamily && (!isKeyed() || isRecurringLabel));
    });
    if (total)
      totals.set(rowIndex, { ...total, isGrand: isEdge && total.isCumulative && total.kind !== 'derived' });
    else scanner.addDataRow(rowIndex, isInFamily);
    if (isInFamily) missBalances.set(family, (missBalances.get(family) ?? 0) + (total ? -1 : 1));
  });
  return { totals, provenRowIndexes };
}

function isConvincingFamily(members: [number, Total][], familySize: number, input: TotalsInput): boolean {
  const mark = input.marks[members[0]?.[0] ?? -1];
  const hasWord = hasTotalWord(mark);
  const sumCount = members.filter(([, total]) => !total.isRepeat).length;
  if (members.length < (hasWord ? 0.5 : 0.8) * familySize) return false;
  // Subtotals of one-row groups cover the table. Suppliers named "All Saints" repeat a row here and there.
  const coversTable = sum(members, ([, total]) => total.rowCount + 1) >= input.rowIndexes.length / 2;
  if (sumCount < familySize / 4 && !(hasWord && members.length === familySize && coversTable)) return false;
  const blankEvidence = mark?.missingLabels ? 2 : 0;
  const evidence = sum(
    members,
    ([rowIndex, total]) => total.evidence + weighWord(total, input.marks[rowIndex]) + blankEvidence,
  );
  return evidence - (familySize - members.length) >= getRequiredEvidence(input);
}

/** A chance match spoils the sums after it, so the scan is repeated without the families that do not convince. */
function findMarkedTotals(input: TotalsInput): FoundTotals {
  const getFamily = (rowIndex: number) => {
    const mark = input.marks[rowIndex];
    return mark ? getFamilyKey(mark) : 0;
  };
  const familySizes = rollup(
    input.rowIndexes.filter((rowIndex) => input.marks[rowIndex]),
    (group) => group.length,
    getFamily,
  );
  const rejectedFamilies = new Set<number>();
  for (let scanCount = 1; ; scanCount++) {
    const { totals, provenRowIndexes } = scanMarkedRows(input, familySizes, rejectedFamilies);
    const doubtfulFamilies = groups(totals, ([rowIndex]) => getFamily(rowIndex))
      .filter(([, members]) => members.some(([rowIndex]) => !provenRowIndexes.has(rowIndex)))
      .filter(([family, members]) => !isConvincingFamily(members, familySizes.get(family) ?? 0, input))
      .map(([family]) => family);
    if (doubtfulFamilies.length === 0) return totals;
    for (const family of scanCount < MAX_SCAN_COUNT ? doubtfulFamilies : familySizes.keys())
      rejectedFamilies.add(family);
  }
}

/** Subtotals that look like any other row count only if they divide the whole table into groups. */
function findUnmarkedSubtotals(input: TotalsInput, requiredEvidence: number): FoundTotals {
  const scanner = new TotalsScanner(input.numberColumns);
  const totals: FoundTotals = new Map();
  let groupSize = 0;
  for (const [position, rowIndex] of input.rowIndexes.entries()) {
    // Of two equal rows, the second is data if the next row is their sum.
    const nextRowIndex = input.rowIndexes[position + 1] ?? -1;
    const isHalfOfNext = () =>
      input.numberColumns.some((values) => values[rowIndex] && values[nextRowIndex] === 2 * values[rowIndex]);
    const total = scanner.tryTotal(
      rowIndex,
      undefined,
      false,
      ({ kind, isRepeat }) => kind === 'sum' && !(isRepeat && isHalfOfNext()),
    );
    if (total) totals.set(rowIndex, { ...total, isGrand: total.isCumulative && nextRowIndex === -1 });
    else scanner.addDataRow(rowIndex, false);
    groupSize = total ? 0 : groupSize + 1;
    if (groupSize > MAX_UNMARKED_GROUP_SIZE) break;
  }
  if (groupSize > 0 || totals.size < 2) return new Map<never, never>();
  const sums = [...totals.values()].filter(({ isRepeat }) => !isRepeat);
  const evidence = sum(sums, (total) => total.evidence - PROGRESSION_EVIDENCE);
  // Chance hardly ever ends every group with an undated sum, however round the numbers are.
  const isEveryGroupSummed = [...totals].every(
    ([rowIndex, { isRepeat }]) =>
      !isRepeat &&
      Number.isNaN(input.days?.[rowIndex] ?? NaN) &&
      !(hasOwnKey(input, rowIndex, rowIndex - 1) && hasOwnKey(input, rowIndex, rowIndex + 1)),
  );
  const isConvincing =
    (isEveryGroupSummed && evidence > 0) ||
    (sums.length >= totals.size / 3 &&
      (evidence >= requiredEvidence || haveExclusiveWord(input, [...totals.keys()])));
  return isConvincing ? totals : new Map<never, never>();
}

export function toGrandTotal(match: Match, rowCount: number) {
  return { ...match, rowCount, isCumulative: true, followsTotal: false, isGrand: true };
}

/** A labelled total that is a half or a third of the other rows shows that those hold unmarked subtotals. */
function findTotalOverSubtotals(input: TotalsInput): FoundTotals {
  const { numberColumns, marks, rowIndexes } = input;
  const totals: FoundTotals = new Map();
  const rowIndex = rowIndexes.at(-1) ?? -1;
  if (marks[rowIndex]?.word !== 'total') return totals;
  const otherRowIndexes = rowIndexes.slice(0, -1);
  const block = new Block(numberColumns);
  for (const otherRowIndex of otherRowIndexes) block.addRow(otherRowIndex);
  const match = block.matchRow(
    rowIndex,
    'sum',
    (value, column) => weighEquality(value, column.sum / 2) ?? weighEquality(value, column.sum / 3),
  );
  if (!match) return totals;

  for (const order of [otherRowIndexes.toReversed(), otherRowIndexes]) {
    const subtotals = findUnmarkedSubtotals({ ...input, days: undefined, rowIndexes: order }, 0);
    const rowCount = block.rowCount - subtotals.size;
    if (subtotals.size > 0) return subtotals.set(rowIndex, toGrandTotal(match, rowCount));
  }
  return totals;
}

/** A row that the file's grand total counts is data, even if it happens to be the sum of other rows. */
function excludeCountedRows(
  { numberColumns, marks, rowIndexes }: TotalsInput,
  totals: FoundTotals,
): FoundTotals {
  const unmarkedRowIndexes = [...totals.keys()].filter((rowIndex) => !marks[rowIndex]);
  if (unmarkedRowIndexes.length === 0) return totals;
  const markedTotals: FoundTotals = new Map([...totals].filter(([rowIndex]) => marks[rowIndex]));
  const edgeRowIndexes = [...rowIndexes.slice(-MAX_EDGE_ROWS), ...rowIndexes.slice(0, 1)];
  for (const rowIndex of edgeRowIndexes.filter((edgeRowIndex) => marks[edgeRowIndex])) {
    const block = new Block(numberColumns);
    for (const otherRowIndex of rowIndexes) {
      if (otherRowIndex !== rowIndex && !markedTotals.has(otherRowIndex)) block.addRow(otherRowIndex);
    }
    const match = block.matchRow(rowIndex, 'sum', (value, column) =>
      unmarkedRowIndexes.every((index) => column.values[index])
        ? weighEquality(value, column.sum)
        : undefined,
    );
    if (match) return markedTotals.set(rowIndex, toGrandTotal(match, block.rowCount));
  }
  return totals;
}

/** Finds the rows whose numbers are the sum or the mean of the block above or below them. */
export function findTotals(input: TotalsInput): FoundTotals {
  const totals: FoundTotals = new Map();
  const searches = [
    findMarkedTotals,
    findTotalOverSubtotals,
    (remaining: TotalsInput) => findUnmarkedSubtotals(remaining, getRequiredEvidence(remaining)),
  ];
  let { rowIndexes } = input;
  for (const search of searches) {
    for (const isUpward of [false, true]) {
      const found = search({ ...input, rowIndexes: isUpward ? rowIndexes.toReversed() : rowIndexes });
      for (const [rowIndex, total] of found) totals.set(rowIndex, total);
      if (found.size > 0) rowIndexes = rowIndexes.filter((rowIndex) => !found.has(rowIndex));
    }
  }
  return excludeCountedRows(input, totals);
}
