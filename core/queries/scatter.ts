import type { CrosstabDimension, ResultDimension, ResultMetric } from './crosstab';
import type { FilteredResult } from './results';

/** With more groups than this, neighbouring ones are merged into bins. */
export const MAX_SCATTER_POINTS = 300;
/** Fewer groups neither show nor rule out a relation. */
export const MIN_FIT_POINTS = 8;

/** Two metrics for each value of one dimension. */
export interface ScatterQuery {
  dimensions: [CrosstabDimension];
  metrics: [x: string, y: string];
}

export interface ScatterPoint {
  label: string | null;
  x: number;
  y: number;
  rowCount: number;
}

/** A rectangle that holds several groups. Each range includes its start and excludes its end. */
export interface ScatterBin {
  x: [number, number];
  y: [number, number];
  groupCount: number;
  /** The labels of the bin's groups, for a drill-down. Absent if they are too many, or closed to the caller. */
  labels?: (string | null)[];
}

/** The least-squares line through the groups that are no outliers. */
export interface ScatterFit {
  slope: number;
  intercept: number;
  correlation: number;
  /** The extent of those groups. */
  x: [number, number];
}

export interface ScatterResult extends FilteredResult {
  dimensions: [ResultDimension];
  metrics: [x: ResultMetric, y: ResultMetric];
  /** Each metric over all rows that pass the filters. */
  totals: [x: number | null, y: number | null];
  /** The groups that are in no bin: the outliers, furthest first, and then the others by `x`. */
  points: ScatterPoint[];
  outlierCount: number;
  bins: ScatterBin[];
  /** The groups in `points` and `bins`. */
  groupCount: number;
  /** The groups that lack either value, or are a partial period. */
  omittedCount: number;
  /** Present only if the groups follow a line more closely than chance explains. */
  fit?: ScatterFit;
}
