import { z } from 'zod';

import { MAX_MAGNITUDE } from '../common/limits';
import { idSchema } from '../common/primitives';
import { type DateRange, grainSchema } from '../time/calendar';

export const budgetTargetSchema = z.object({
  datasetId: idSchema,
  /** A metric formula on that dataset. */
  formula: z.string(),
  /** The period that one of its rows covers. Default: the cadence of its main date. */
  period: grainSchema.optional(),
});
export type BudgetTarget = z.infer<typeof budgetTargetSchema>;

/** With `period`, a number for each such period. Without, a level that holds for any period. */
export const fixedTargetSchema = z.object({
  value: z.number().min(-MAX_MAGNITUDE).max(MAX_MAGNITUDE),
  period: grainSchema.optional(),
});
export type FixedTarget = z.infer<typeof fixedTargetSchema>;

export const metricTargetSchema = z.union([budgetTargetSchema, fixedTargetSchema]);
export type MetricTarget = z.infer<typeof metricTargetSchema>;

export type TargetKind = 'budget' | 'period' | 'level';

export function isBudgetTarget(target: MetricTarget | null): target is BudgetTarget {
  return target !== null && 'datasetId' in target;
}

export function getTargetKind(target: MetricTarget): TargetKind {
  if (isBudgetTarget(target)) return 'budget';
  return target.period ? 'period' : 'level';
}

/** What a reader must know about the targets in a result. */
export interface TargetNotes {
  /** The fields that the query filters or groups by and a target lacks. There is no target under them. */
  missingFields: string[];
  /** A budget's dataset is deleted, its formula no longer fits it, or it has no part for the caller's rows. */
  isUnavailable: boolean;
  /** Part of a period got its share of the period's days. */
  isProrated: boolean;
  /** The filtered days that have a target. Absent if there are none, or the target has no dates. */
  range?: DateRange;
  /** Rows that pass the filters are dated outside `range`, so a plain total cannot be held against its target. */
  hasUncoveredRows: boolean;
}

/** The target of a chart's or KPI's metric as a whole. */
export interface ChartTarget extends TargetNotes {
  kind: TargetKind;
  value: number | null;
  /** The metric within `range`, which `value` stands against. */
  actual: number | null;
  /** `range` leaves out filtered days that have a target, such as the months before the data. */
  isCut: boolean;
  /** The data does not yet reach the end of `range`. */
  isUnfinished: boolean;
  /** For an unfinished sum: the metric and its target on the days that are complete. */
  pace?: { actual: number; value: number };
}

export interface GroupTarget {
  value: number;
  /** The group within the chart's target range. Present only if the chart has uncovered rows. */
  actual?: number | null;
  isProrated?: true;
}
