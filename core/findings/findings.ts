import { sort } from 'd3-array';

import type { PortalChoices } from '../portal/portal-choices';
import type { ChartResult } from '../queries/results';
import type { DateRange, Grain, IsoDate } from '../time/calendar';
import type { WidgetMeasure } from '../widgets/crosstab-options';

export const MAX_SHOWN_FINDINGS = 3;
const FAVORITE_WEIGHT_FACTOR = 2;

interface FindingBase {
  /** Its own key, then those of the findings that were merged into it. They stay the same while the event lasts. */
  dismissalKeys: string[];
  /** Grows with its size and recency. */
  weight: number;
  datasetId: string;
  /** Those that show its metric or dataset; never empty. */
  dashboards: { id: string; title: string }[];
}

export interface FindingSubject extends Omit<WidgetMeasure, 'calculations'> {
  /** What an author calls a measure that has no name of its own. Otherwise empty. */
  title: string;
}

export type MetricEvent =
  /** It is the lowest or highest of the last `extremeCount` periods. */
  | { kind: 'unusual'; usualValue: number; extremeCount: number }
  | { kind: 'turn' | 'step' }
  | { kind: 'target-missed' | 'target-at-risk'; isBudget: boolean };

/** What happened to a metric. */
export interface Observation {
  event: MetricEvent;
  grain: Grain;
  /** The label of the period in which it began. */
  since: IsoDate;
  current: DateRange & { value: number };
  /** What `current` stands against: an earlier period, or without `range` the target or the usual value. */
  base: { value: number; range?: DateRange };
}

export interface FindingCause {
  field: string;
  /** Null for blanks. */
  label: string | null;
  /** Its part of the difference between `current` and `base`. */
  difference: number;
}

export interface MetricFinding extends FindingBase, Observation {
  subject: FindingSubject;
  /** The metric by `grain`. Its header names the filters that applied. */
  chart: ChartResult;
  cause: FindingCause | null;
  /** Other metrics of the dataset that show the same event. */
  relatedSubjects: FindingSubject[];
}

export interface OverdueLoad {
  /** In epoch milliseconds. */
  lastLoadAt: number;
  /** Calendar days since then, in the workspace's time zone. */
  elapsedDayCount: number;
  /** The median number of days between two loads. */
  usualDayCount: number;
}

export type OverdueFinding = FindingBase & OverdueLoad;
export type Finding = MetricFinding | OverdueFinding;

export function isMetricFinding(finding: Finding): finding is MetricFinding {
  return 'event' in finding;
}

export function isTargetEvent(event: MetricEvent): event is Extract<MetricEvent, { isBudget: boolean }> {
  return 'isBudget' in event;
}

/** The most important first. */
export function rankFindings<Item extends FindingBase>(
  findings: readonly Item[],
  favoriteIds: readonly string[],
): Item[] {
  return sort(findings, ({ weight, dashboards }) =>
    dashboards.some(({ id }) => favoriteIds.includes(id)) ? -weight * FAVORITE_WEIGHT_FACTOR : -weight,
  );
}

/** The findings to show to a member. */
export function selectFindings(
  findings: readonly Finding[],
  { favoriteIds, dismissedKeys }: PortalChoices,
): Finding[] {
  const remaining = findings.filter(({ dismissalKeys }) => !dismissedKeys.includes(dismissalKeys[0]!));
  return rankFindings(remaining, favoriteIds).slice(0, MAX_SHOWN_FINDINGS);
}

/** The dashboard that a finding links to. */
export function getFindingDashboard({ dashboards }: Finding, favoriteIds: readonly string[]) {
  return dashboards.find(({ id }) => favoriteIds.includes(id)) ?? dashboards[0]!;
}
