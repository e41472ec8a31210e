import type { ChartTarget } from '../metrics/targets';
import type { DateRange } from '../time/calendar';
import type { ComparisonBase, ComparisonChoice } from './comparisons';
import type { CrosstabDimension, ResultDimension, ResultMetric } from './crosstab';
import type { Comparison, FilteredResult, Group } from './results';

/** The difference between a metric and its base, divided among the values of one dimension. */
export interface WaterfallQuery {
  dimensions: [CrosstabDimension];
  metrics: [string];
  base: ComparisonBase;
  /** A metric that has a target starts from it, and not from `base`. */
  prefersTarget: boolean;
  /** The groups with the largest differences that are kept by name. */
  topCount: number;
}

export interface WaterfallValues {
  base: number;
  current: number;
}

export interface WaterfallStep extends WaterfallValues, Pick<Group, 'label' | 'other' | 'rowCount'> {}

export interface WaterfallResult extends FilteredResult {
  dimensions: [ResultDimension];
  metric: ResultMetric;
  /** Null if there is no base. */
  total: WaterfallValues | null;
  /** From the largest rise to the largest fall, then Other. Empty unless their differences add up to the total's. */
  steps: WaterfallStep[];
  /** The days that `current` covers, if the comparison or the target chose them. */
  currentDays?: DateRange & { field: string };
  /** Present if the base is an earlier period. */
  comparison?: Comparison;
  /** Present if the base is the metric's target. */
  target?: ChartTarget;
  /** The request's `comparison`, if it replaced the widget's own. */
  comparisonChoice?: ComparisonChoice;
}
