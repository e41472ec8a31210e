import { z } from 'zod';

import { fieldNameSchema } from '../datasets/fields';
import type { Interval } from '../time/calendar';
import type { TimeGrain } from '../time/date-time';
import type { ComparisonBase } from './comparisons';
import type { CrosstabQuery } from './crosstab';
import type { Filter } from './filters';
import type { RetentionQuery } from './retention';
import type { ScatterQuery } from './scatter';
import type { WaterfallQuery } from './waterfall';

export const MAX_DIMENSIONS = 3;
export const MAX_METRICS = 10;

const directionSchema = z.enum(['asc', 'desc']);

export const rowSortSchema = z.object({ field: fieldNameSchema, direction: directionSchema });
export type RowSort = z.infer<typeof rowSortSchema>;

/** Orders groups by the labels of `dimensions[index]` or by the values of `metrics[index]`. */
export const groupOrderSchema = z.object({
  by: z.enum(['dimension', 'metric']),
  index: z.int().min(0),
  direction: directionSchema,
});
export type GroupOrder = z.infer<typeof groupOrderSchema>;

export const transformSchema = z.enum(['running-total', 'share-of-total']);

interface Dimension {
  field: string;
  /** For a date field. Default: days in a summary, automatic in a chart. */
  grain?: TimeGrain;
}

export interface ChartDimension extends Dimension {
  /** Groups numbers in round bins, not by distinct value. */
  isBinned?: boolean;
  /** Groups kept by name; the rest become Other. */
  topCount?: number;
  /** Without an `order`, numbers such as years run in their own order instead of by the metric. */
  isSequential?: boolean;
}

interface QueryBase {
  datasetId: string;
  /** The query's own filters, all of which must apply. A caller's filters narrow them further. */
  filters: Filter[];
  /** In place of the reporting period: this many periods, the last of which ends with it. */
  window?: Interval;
  /** The names of the fields that are open to the caller. Default: all. */
  openFields?: string[];
  pageIndex: number;
}

/** Every combination of dimension values that has rows, in pages. */
interface SummaryQuery extends QueryBase {
  shape: 'summary';
  dimensions: Dimension[];
  /** Metric formulas. */
  metrics: string[];
  /** Default: dates ascending, and other dimensions by the first metric, descending. */
  order?: GroupOrder;
  includeSubtotals: boolean;
}

/** At most `MAX_GROUPS` groups, the rest merged into Other, and periods without gaps. */
interface ChartQuery extends QueryBase {
  shape: 'chart';
  /** None for a single value. The first is the axis, and the second splits it into series. */
  dimensions: ChartDimension[];
  /** All but the first only add `otherValues` to its groups. */
  metrics: [string, ...string[]];
  /** Default: by the metric, descending. */
  order?: GroupOrder;
  comparison: ComparisonBase | 'none';
  /** Without dimensions: also compares with the year before. */
  addsPreviousYear?: boolean;
  omitsTarget?: boolean;
  /** The field that comparisons and the sparkline use. Default: a date on the axis, else the main date. */
  dateField?: string;
  transform?: z.infer<typeof transformSchema>;
  /** The series are read as shares of their period, so the trend names the one whose share moved most. */
  isMix?: boolean;
  /** Without dimensions: the axis on which the value is also given per period. */
  sparkline?: Partial<Dimension>;
  /** For a date axis: the periods to forecast after the last complete one. */
  forecastPeriods?: number;
  /** Default: whether `forecastPeriods` is set. */
  includesForecast?: boolean;
}

/** Single rows, in pages. */
interface RowsQuery extends QueryBase {
  shape: 'rows';
  /** In place of a page: as many rows from this one as fit an answer. */
  rowOffset?: number;
  columns: string[];
  /** Default: load order. */
  order?: RowSort;
  /** A metric formula. Only the rows that it reads are listed. */
  metric?: string;
}

interface QueriesByShape {
  summary: SummaryQuery;
  chart: ChartQuery;
  rows: RowsQuery;
  crosstab: QueryBase & CrosstabQuery;
  scatter: QueryBase & ScatterQuery;
  waterfall: QueryBase & WaterfallQuery;
  retention: QueryBase & RetentionQuery;
}

export type QueryShape = keyof QueriesByShape;
/** What to compute from a dataset. It says nothing of how the result is drawn. */
export type Query<Shape extends QueryShape = QueryShape> = QueriesByShape[Shape] & { shape: Shape };
