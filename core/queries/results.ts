import type { FieldProfile } from '../dashboards/viewer-fields';
import type { FieldRename } from '../datasets/field-references';
import type { CellValue, Field } from '../datasets/fields';
import type { Estimate, ForecastNotes, ForecastPoint } from '../forecast/forecast';
import type { MetricDescription } from '../metrics/metrics';
import type { ChartTarget, GroupTarget, TargetNotes } from '../metrics/targets';
import type { DateRange, Grain, Interval, IsoDate } from '../time/calendar';
import type { TimeGrain } from '../time/date-time';
import type { Trend } from '../trend/trend';
import type { ComparisonChoice } from './comparisons';
import type { CrosstabResult, ResultMetric } from './crosstab';
import type { Filter } from './filters';
import type { RetentionResult } from './retention';
import type { ScatterResult } from './scatter';
import type { WaterfallResult } from './waterfall';

export const OTHER_LABEL = 'Other';
/** An answer repeats this many values of a filter. */
export const MAX_APPLIED_VALUES = 10;

export interface Group {
  /** Null for blanks, a period's first day or an hour's first second, `Other` for the remainder. */
  label: string | null;
  value: number | null;
  /** Marks the remainder, which is distinct from a real value named Other. */
  other?: true;
  rowCount: number;
  /** Fraction of the total. Present only where groups add up to the total and none is negative. */
  share?: number;
  /** The period has not ended, or the date filter or either end of the data cuts it short. */
  partial?: true;
  /** The period lies after today. It is also partial. */
  future?: true;
  /** A number bin: `from` included, `to` excluded. `last` is its inclusive end, such as 199.99 for 200. */
  bin?: { from: number; to: number; last: number };
  /** The same group, or the corresponding period, in the comparison range: like for like. */
  previous?: number | null;
  /** For a period: the days that `previous` covers. */
  previousRange?: DateRange;
  /** `previous` also takes in a day without a counterpart, such as 29 February, so that the periods add up. */
  hasLongerBase?: true;
  /** The group in `comparison.current`, which `previous` stands against. Periods compare `value` instead. */
  current?: number | null;
  /** Present if the metric has a target for this group. */
  target?: GroupTarget;
  /** The period's entry of `ChartResult.forecast`. The app sets it for drawing. */
  forecast?: Estimate;
  /** Parallel to `ChartResult.otherMetrics`. Absent in a period that is charted only for its target. */
  otherValues?: (number | null)[];
}

/** One value of `options.splitBy`. */
export interface Series {
  label: string | null;
  other?: true;
  /** Parallel to `ChartResult.groups`. */
  values: (number | null)[];
}

/** Describes `groups` when the dimension is a date: periods in date order, then Other, then blank. */
export interface Timeline {
  grain: TimeGrain;
  /** The grains that suit the filtered span, for the tile's switch. */
  grains: TimeGrain[];
  /** The days that the returned periods cover. By hour, this and `otherRange` are `IsoDateTime`s. */
  range: DateRange;
  /** The days that the groups' `previous` values cover. */
  previousRange?: DateRange;
  /** Other's first and last date, maybe on both sides of `range`. Absent if Other holds undated rows. */
  otherRange?: DateRange;
  hasEarlierPage: boolean;
  /** Present if rows come on fewer than seven weekdays. By day, only those are charted. */
  weekdayCount?: number;
}

export interface Comparison {
  dateField: string;
  /** `latest-month`: no filter gives a start, so the latest complete month, or unit of the cadence, is compared. */
  basis: 'filter' | 'latest-month';
  current: DateRange & { value: number | null };
  previous: DateRange & { value: number | null };
  /** The period is unfinished, so both ranges are cut to the same number of expected days, without today. */
  partial: boolean;
  /** The expected days of both ranges, if they differ and the metric grows with them. */
  dayCounts?: { current: number; previous: number };
}

export interface Sparkline {
  dateField: string;
  grain: Grain;
  range: DateRange;
  /** In date order. */
  groups: Group[];
  /** The last group is `comparison.current`, after ranges like it or its running total. Otherwise as in `history`. */
  isTrailing: boolean;
}

export interface TablePage {
  columns: Field[];
  rows: CellValue[][];
  pageIndex: number;
}

export interface DatasetStamp {
  datasetId: string;
  datasetVersion: number;
  /** By dataset id: the versions of the datasets that it looks up, or reads a budget or a filter's metric from. */
  lookupVersions?: Record<string, number>;
  /** When the dataset last changed, in epoch milliseconds. */
  dataUpdatedAt: number;
}

/** A filter as it was applied: under the field's exact name, and with a relative range's dates in `values`. */
export interface AppliedFilter extends Filter {
  /** The values beyond `MAX_APPLIED_VALUES`. */
  omittedCount?: number;
  /** It belongs to the widget or query, not to the caller. */
  isOwn?: true;
  /** The range is this window of the query, which replaced the reporting period. */
  window?: Interval;
}

/** What the answer to any query starts with. */
export interface ResultHeader extends DatasetStamp {
  /** The workspace's date on which relative ranges were resolved. */
  today: IsoDate;
  /** Every filter that selected the rows. */
  applied: AppliedFilter[];
  /** For a viewer: the fields that they may filter and break down by. Others may use all. */
  openFields?: string[];
  /** The main date, to which a period applies. Absent if there is none that the caller may filter by. */
  periodField?: string;
  /** Field names of the caller's filters that were skipped. */
  notApplied: string[];
  /** Rows that pass all filters. */
  rowCount: number;
}

export interface FilteredResult extends ResultHeader {
  /** `getDefinitionHash` of the widget that was answered. Empty for the rows of a dataset. */
  definitionHash: string;
}

export interface SummaryRow {
  /** Parallel to the query's dimensions; a subtotal has fewer. Each is as `Group.label`. */
  labels: (string | null)[];
  /** Parallel to the query's metrics. */
  values: (number | null)[];
}

export interface SummaryResult extends ResultHeader {
  /** One page of the groups that have rows or a target. Without dimensions there is always one group. */
  rows: SummaryRow[];
  /** If requested: the outer groups that `rows` belong to, those of the first dimension first. */
  subtotals?: SummaryRow[];
  /** Each metric over all rows that pass the filters. */
  totals: (number | null)[];
  /** Parallel to the query's metrics. */
  metrics: MetricDescription[];
  /** Present if a metric reads a budget or a target per period. */
  targetNotes?: TargetNotes;
  /** On all pages. */
  groupCount: number;
  pageIndex: number;
}

/** What a KPI, line, bar or breakdown shows. */
export interface ChartResult extends FilteredResult {
  /** One group if there is no dimension. */
  groups: Group[];
  /** The aggregation over all rows that pass the filters. */
  total: number | null;
  /** Decimal places of the measure's column. */
  decimalPlaces: number;
  /** Present for a named metric. */
  metric?: MetricDescription;
  /** The query's metrics after the first, if it has any. */
  otherMetrics?: ResultMetric[];
  /** Present if that metric has a target, even one that does not apply here. */
  target?: ChartTarget;
  /** The widget's own `options.target` also covers rows that the caller's rules or filters hide, so it does not apply. */
  omitsWidgetTarget?: true;
  /** Present instead if the metric's formula reads a budget or a target per period, as a variance does. */
  targetNotes?: TargetNotes;
  /** The format of the named metric or of the measure's field, for a widget that sets none. */
  format?: Field['format'];
  dimension: Field | null;
  timeline?: Timeline;
  /** Present with `timeline`, except by hour. */
  trend?: Trend;
  /** For `forecastPeriods`: the periods after the last complete one. Empty if `forecastNotes` has a refusal. */
  forecast?: ForecastPoint[];
  /** Present with `forecast`, and on request for a KPI in an unfinished period. */
  forecastNotes?: ForecastNotes;
  /** The same request with `includesForecast` would add `forecastNotes`. */
  omitsForecast?: true;
  /** Present when the widget compares and the dataset's dates reach back to the previous range. */
  comparison?: Comparison;
  /** For `addsPreviousYear`, unless `comparison` has the same base. */
  yearComparison?: Comparison;
  /** The request's `comparison`, if it replaced the widget's own. */
  comparisonChoice?: ComparisonChoice;
  sparkline?: Sparkline;
  /** A KPI's value in each period within its filters. */
  history?: { dateField: string; groups: Group[]; timeline: Timeline; trend: Trend };
  split?: { field: Field; series: Series[] };
}

export type WidgetResult =
  ChartResult | RowsResult | CrosstabResult | ScatterResult | WaterfallResult | RetentionResult;

export interface RowsResult extends FilteredResult {
  table: TablePage;
  /** The value of the request's `figure`. Exports omit it. */
  figure?: { value: number | null; metric: ResultMetric };
}

export interface ProfileResult extends DatasetStamp {
  rowCount: number;
  /** Stored fields, then calculated ones, then looked-up ones. */
  fields: FieldProfile[];
  /** The names of the text fields that Publish proposes to open to viewers. */
  anonymousCategories: string[];
}

export interface RenamesResult {
  datasets: (DatasetStamp & { renames: FieldRename[] })[];
}
