import { findField } from '@core/datasets/fields';
import { type FindingCause, isTargetEvent, type Observation } from '@core/findings/findings';
import { isBudgetTarget } from '@core/metrics/targets';
import { greatest, sum } from 'd3-array';

import { explainQueryChange } from '../queries/handlers/change';
import type { MetricQueries } from './metric-queries';

/** A group is named for a shortfall if it has this share of it, and this many times its share of the budget. */
const MIN_GAP_SHARE = 0.5;
const MIN_GAP_CONCENTRATION = 1.5;

/** The cause that What changed gives for the same two periods. */
async function findChangeCause(
  { metric, query, filters, context }: MetricQueries,
  { current, base }: Observation,
): Promise<FindingCause | null> {
  if (!base.range) return null;
  const request = { filters, dateField: metric.dateField.name, current, previous: base.range };
  const { cause, breakdowns } = await explainQueryChange(query, metric.source, request, context);
  const difference = breakdowns
    .find(({ field }) => field.name === cause?.field)
    ?.contributors.find(({ label }) => label === cause?.label)?.contribution;
  return cause && difference && difference * (current.value - base.value) > 0
    ? { ...cause, difference }
    : null;
}

async function listGroupGaps(queries: MetricQueries, { current, base }: Observation, field: string) {
  const { groups } = await queries.queryGroups([{ field }], current);
  const totalTarget = sum(groups, ({ target }) => target?.value);
  return groups.flatMap(({ label, value, target, other }) => {
    if (!target || other) return [];
    // `base` may be due by working days, whereas these targets are shares of calendar days.
    const targetShare = target.value / totalTarget;
    const difference = (value ?? 0) - targetShare * base.value;
    const gapShare = difference / (current.value - base.value);
    const standsOut = gapShare >= Math.max(MIN_GAP_SHARE, MIN_GAP_CONCENTRATION * targetShare);
    return standsOut ? [{ cause: { field, label, difference }, excess: gapShare - targetShare }] : [];
  });
}

/** The group that is furthest from its own part of the budget, among the open fields that the budget has. */
async function findBudgetCause(
  queries: MetricQueries,
  observation: Observation,
): Promise<FindingCause | null> {
  const { source, named, openFields } = queries.metric;
  if (!named?.isAdditive || !isBudgetTarget(named.target)) return null;
  const budget = await source.openBudget(named.target.datasetId);
  const fields = openFields.filter(
    ({ name, type, isHidden }) => type === 'text' && !isHidden && findField(budget?.fields ?? [], name),
  );
  const gaps = await Promise.all(fields.map(({ name }) => listGroupGaps(queries, observation, name)));
  return greatest(gaps.flat(), ({ excess }) => excess)?.cause ?? null;
}

export function findCause(queries: MetricQueries, observation: Observation): Promise<FindingCause | null> {
  const { event } = observation;
  return isTargetEvent(event) && event.isBudget
    ? findBudgetCause(queries, observation)
    : findChangeCause(queries, observation);
}
