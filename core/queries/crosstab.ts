// A crosstab has metrics by nested row dimensions, with subtotals, and maybe a pivot dimension across the top.
import { z } from 'zod';

import type { Field } from '../datasets/fields';
import type { MetricDescription } from '../metrics/metrics';
import type { ChartTarget } from '../metrics/targets';
import type { DateRange, Grain } from '../time/calendar';
import type { ComparisonBase, ComparisonChoice } from './comparisons';
import type { Comparison, FilteredResult, Group } from './results';

export const CHANGE_CALCULATIONS = ['previous-period', 'previous-year'] as const;

/** What a column shows of its metric, in the order in which a metric's columns appear. */
export const CALCULATIONS = ['value', 'target', 'variance', ...CHANGE_CALCULATIONS, 'share'] as const;
export type Calculation = (typeof CALCULATIONS)[number];

export function isChangeCalculation(calculation: Calculation): boolean {
  return CHANGE_CALCULATIONS.some((change) => change === calculation);
}

export function isTargetCalculation(calculation: Calculation): boolean {
  return calculation === 'target' || calculation === 'variance';
}

export const crosstabOrderSchema = z.object({
  /** Absent to order by label. */
  columnIndex: z.int().min(0).optional(),
  /** The `getGroupKey` of a pivot header. Absent, or no longer among the headers: the rows' totals. */
  headerKey: z.string().optional(),
  direction: z.enum(['asc', 'desc']),
});
export type CrosstabOrder = z.infer<typeof crosstabOrderSchema>;

export interface CrosstabColumn {
  metricIndex: number;
  calculation: Calculation;
  /** Whether a change is a difference in points. Default: whether the metric's format is a percentage. */
  isRate?: boolean;
  /** For a change: the base that a reader chose, in place of the one that `calculation` names. */
  base?: ComparisonBase;
}

export interface CrosstabDimension {
  field: string;
  /** For a date field. Default: automatic. It is never finer than the field's cadence. */
  grain?: Grain;
}

export interface CrosstabQuery {
  /** At most two, the outer one first. */
  dimensions: CrosstabDimension[];
  /** Values beyond `maxHeaderCount`, by default `MAX_GROUPS`, are merged into Other. */
  pivot?: CrosstabDimension & {
    maxHeaderCount?: number;
    /** In its place for a text field. */
    maxTextHeaderCount?: number;
  };
  /** Metric formulas; at least one. */
  metrics: string[];
  columns: CrosstabColumn[];
  /** Default: a dimension's own order if it has one, and otherwise by the first column, descending. */
  order?: CrosstabOrder;
  /** In outer groups. Default `ROWS_PER_PAGE`. */
  pageSize?: number;
  /** Pages through the inner groups of the outer group with this `getGroupKey` instead. */
  parentKey?: string;
  /** For exports: as many of all outer and inner rows from this one as fit an answer, in place of a page. */
  rowOffset?: number;
}

/** The two numbers behind a change or a variance. */
export interface Operands {
  current: number | null;
  base: number | null;
  /** Present in a cell of a period. Any other cell has the ranges of its column's `comparison`. */
  ranges?: { current: DateRange; previous: DateRange };
}

export interface CrosstabCell {
  rowCount: number;
  /** Parallel to `columns`. A change is a fraction of its base, or for a rate a difference, as a variance is. */
  values: (number | null)[];
  /** Parallel to `columns`. Present if any of them is a change or a variance. */
  operands?: (Operands | null)[];
}

/** Its own values are those over all pivot headers. */
export interface CrosstabRow extends CrosstabCell, Pick<Group, 'partial'> {
  /** One for an outer group, two for an inner group, none for the total. */
  labels: (string | null)[];
  /** The number of an outer group's inner groups. */
  childCount?: number;
  /** Parallel to `pivot.headers`. */
  cells?: CrosstabCell[];
}

export type PivotHeader = Pick<Group, 'label' | 'other' | 'partial'>;

export interface ResultDimension extends Field {
  grain?: Grain;
  /** Its values have an order of their own, as periods and years do. */
  hasOwnOrder: boolean;
}

export interface ResultColumn extends CrosstabColumn {
  /** For a change: what a KPI compares under the same filters. Absent if the total has no change. */
  comparison?: Comparison;
  /** For a target or a variance, if the metric has a target. */
  target?: ChartTarget;
  /** For a variance in an unfinished period: the complete days, to which it is limited. */
  elapsedRange?: DateRange;
}

export interface ResultMetric extends MetricDescription {
  /** Absent if the values can have any number of decimal places. */
  exactDecimals?: number;
  /** It counts or sums rows, even if its groups do not add up. */
  isExtensive?: true;
}

export interface CrosstabResult extends FilteredResult {
  dimensions: ResultDimension[];
  pivot?: {
    dimension: ResultDimension;
    /** Other comes before periods, since it holds the earliest, and after any other headers. */
    headers: PivotHeader[];
    /** The number of values that Other merges, or 0. */
    otherCount: number;
  };
  metrics: ResultMetric[];
  columns: ResultColumn[];
  /** The query's order, if it has one. */
  order?: CrosstabOrder;
  /** The request's `comparison`, if it replaced the widget's own. */
  comparisonChoice?: ComparisonChoice;
  /** One page of outer groups, each followed by the first few of its inner groups. */
  rows: CrosstabRow[];
  total: CrosstabRow;
  /** The groups that are being paged, on all pages. */
  groupCount: number;
  /** All outer and inner groups, which is what `rowOffset` counts. */
  nestedGroupCount: number;
  pageIndex: number;
}

export function isCrosstabResult(result: object): result is CrosstabResult {
  return 'nestedGroupCount' in result;
}
