/** How well a row's numbers follow from other rows. */
export interface Match {
  /** `derived` is a sum or difference of totals, such as a gross profit. */
  kind: 'sum' | 'mean' | 'derived';
  /** Roughly, the agreement happens by chance once in 10 to this power. */
  evidence: number;
  /** The row only repeats a single row, which rows of data do all the time. */
  isRepeat: boolean;
  /** The share of the row's numbers that agree. */
  matchedShare: number;
}

export interface ColumnStatistics {
  /** The whole column. NaN is the blank. */
  values: number[];
  count: number;
  nonZeroCount: number;
  first: number;
  sum: number;
  min: number;
  max: number;
}

/** Gives the evidence that `value` follows from a column of a block, or undefined if it does not. */
type Weigh = (value: number, column: ColumnStatistics) => number | undefined;

/** Rounded rows add up to a little more or less than their rounded total. */
const MAX_RELATIVE_ERROR = 0.02;
const FLOAT_ERROR = 1e-9;
const MAX_SIZE_EVIDENCE = 4;
/** Of a sum that only continues a series, as 15 does 5 and 10. */
export const PROGRESSION_EVIDENCE = 0.5;
/** Rates, prices and ids do not add up, but with less evidence than this half of a row's numbers must. */
const STANDALONE_EVIDENCE = 4;
/** A typical row of small counts or ratings equals the rounded mean in any number of columns. */
const MAX_EXTRA_MEAN_EVIDENCE = 1;

function getDigits(value: number): { digitCount: number; lastPlace: number } {
  const [mantissa = '', exponent] = Math.abs(value).toExponential(11).split('e');
  const digitCount = mantissa.replace('.', '').replace(/0+$/, '').length;
  return { digitCount, lastPlace: Math.min(1, 10 ** (Number(exponent) - digitCount + 1)) };
}

/** Whether `total` differs from the sum of `count` numbers by no more than their rounding explains. */
export function isWithinRounding(total: number, sum: number, count: number): boolean {
  const error = Math.abs(total - sum);
  if (error <= FLOAT_ERROR * Math.max(1, Math.abs(total))) return true;
  return (
    error <= MAX_RELATIVE_ERROR * Math.abs(total) && error <= getDigits(total).lastPlace * Math.sqrt(count)
  );
}

export function weighEquality(value: number, expected: number): number | undefined {
  return Math.abs(value - expected) <= FLOAT_ERROR * Math.abs(value)
    ? getDigits(value).digitCount
    : undefined;
}

function weighSum(
  value: number,
  { sum, count, nonZeroCount, first, min, max }: ColumnStatistics,
  hasWord: boolean,
): number | undefined {
  const error = Math.abs(value - sum);
  if (error > MAX_RELATIVE_ERROR * Math.abs(value)) return undefined;
  const exactEvidence = weighEquality(value, sum);
  if (nonZeroCount < 2) return exactEvidence === undefined ? undefined : 0;

  const isProgression = nonZeroCount === 2 && value === 3 * first && getDigits(value).digitCount < 3;
  if (isProgression) return PROGRESSION_EVIDENCE;
  const largestShare = Math.max(-min, max) / Math.abs(value);
  // Each number of a doubling series is one more than the sum of those before it.
  const isRounded =
    isWithinRounding(value, sum, count) &&
    largestShare !== 0.5 &&
    (!Number.isInteger(value) || largestShare < 1 - MAX_RELATIVE_ERROR);
  if (exactEvidence === undefined && !hasWord && !isRounded) return undefined;
  const digitEvidence = exactEvidence ?? Math.log10(Math.abs(value) / (2 * error));
  // A row of data is rarely as large as many others together, but mixed signs often cancel out to its size.
  return (
    digitEvidence +
    (largestShare < 1 && min * max >= 0
      ? Math.min(nonZeroCount - 2, MAX_SIZE_EVIDENCE)
      : -Math.log10(count) / 2)
  );
}

function weighMean(value: number, { sum, count, min, max }: ColumnStatistics): number | undefined {
  const error = Math.abs(value - sum / count);
  if (!(error <= 0.5 && min < max)) return undefined;
  const { digitCount, lastPlace } = getDigits(value);
  const isMean = error <= lastPlace / 2 + FLOAT_ERROR * Math.abs(value);
  return isMean ? Math.min(digitCount, Math.log10((max - min) / lastPlace)) : undefined;
}

/** Running statistics of consecutive rows of data, to which a possible totals row is compared. */
export class Block {
  rowCount = 0;
  readonly columns: ColumnStatistics[];

  constructor(numberColumns: number[][]) {
    this.columns = numberColumns.map((values) => ({
      values,
      count: 0,
      nonZeroCount: 0,
      first: NaN,
      sum: 0,
      min: Infinity,
      max: -Infinity,
    }));
  }

  addRow(rowIndex: number): void {
    this.rowCount += 1;
    for (const column of this.columns) {
      const value = column.values[rowIndex] ?? Number.NaN;
      if (Number.isNaN(value)) continue;
      if (column.count === 0) column.first = value;
      column.count += 1;
      column.sum += value;
      if (value !== 0) column.nonZeroCount += 1;
      if (value < column.min) column.min = value;
      if (value > column.max) column.max = value;
    }
  }

  matchSum(rowIndex: number, hasWord: boolean): Match | undefined {
    const isAllZero =
      hasWord &&
      this.rowCount > 0 &&
      this.columns.every(({ values, sum }) => !values[rowIndex] && (sum === 0 || values[rowIndex] !== 0));
    if (isAllZero) return { kind: 'sum', evidence: 0, isRepeat: true, matchedShare: 1 };
    return this.matchRow(rowIndex, 'sum', (value, column) => weighSum(value, column, hasWord));
  }

  matchMean(rowIndex: number): Match | undefined {
    return this.matchRow(rowIndex, 'mean', weighMean);
  }

  matchRow(rowIndex: number, kind: Match['kind'], weigh: Weigh): Match | undefined {
    let filledCount = 0;
    let matchedCount = 0;
    let bestEvidence = -Infinity;
    let isRepeat = kind === 'sum';
    for (const column of this.columns) {
      const value = column.values[rowIndex];
      if (!value) continue;
      filledCount += 1;
      const evidence = weigh(value, column);
      if (evidence === undefined) continue;
      matchedCount += 1;
      bestEvidence = Math.max(bestEvidence, evidence);
      isRepeat &&= column.nonZeroCount < 2;
    }
    if (matchedCount === 0) return undefined;
    const matchedShare = matchedCount / filledCount;
    if (isRepeat) return matchedShare === 1 ? { kind, evidence: 0, isRepeat, matchedShare } : undefined;
    // Columns often follow each other, as amounts do quantities, so a second one adds little.
    const extraEvidence = Math.min(
      (matchedCount - 1) / 2,
      kind === 'mean' ? MAX_EXTRA_MEAN_EVIDENCE : Infinity,
    );
    const evidence = bestEvidence + extraEvidence + Math.log10(matchedShare);
    return matchedShare >= 0.5 || evidence >= STANDALONE_EVIDENCE
      ? { kind, evidence, isRepeat, matchedShare }
      : undefined;
  }
}
