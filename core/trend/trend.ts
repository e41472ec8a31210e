import type { DateRange, IsoDate } from '../time/calendar';

export type TrendDirection = 'rising' | 'falling' | 'flat';

/** The latest run of complete periods that one level or one straight line describes. */
export interface Stretch {
  /** The period of its turn or step, or else its first period. It may lie before the chart. */
  from: IsoDate;
  /** Change per period; 0 for a level. */
  slope: number;
  /** Absent if nothing different is known to precede it. */
  onset?: { kind: 'turn'; slopeBefore: number } | { kind: 'step'; levelBefore: number; levelAfter: number };
  /** Whether it describes the values without their yearly pattern. */
  isSeasonAdjusted: boolean;
}

/** The series of a split that moved most. In a 100% chart its values are shares. */
export interface Mover {
  seriesIndex: number;
  /** The period of `valueBefore`. */
  from: IsoDate;
  valueBefore: number;
  valueAfter: number;
}

/** What the complete periods of a chart support, in the light of the whole history. */
export interface Trend {
  /** Of the latest stretch. Null for too few periods, a running total, or rows that have stopped. */
  direction: TrendDirection | null;
  stretch?: Stretch;
  /** The labels of the periods that neither trend, season nor noise explains. */
  unusual: IsoDate[];
  /** Parallel to `unusual`: the value that trend and season would have given. */
  usualValues: number[];
  /** The trend line, by period. */
  fitted: (number | null)[];
  /** Runs of expected days without rows, in date order. */
  gaps: DateRange[];
  mover?: Mover;
  /** The last date of data that ended long before today, and so says nothing of the present. */
  dataEnd?: IsoDate;
}
