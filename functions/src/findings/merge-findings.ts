import { isDeepStrictEqual } from 'node:util';

import { isTargetEvent, type MetricFinding } from '@core/findings/findings';

function hasSameCause({ cause: first }: MetricFinding, { cause: second }: MetricFinding): boolean {
  return first !== null && first.field === second?.field && first.label === second.label;
}

function hasOtherCause(first: MetricFinding, second: MetricFinding): boolean {
  return first.cause !== null && second.cause !== null && !hasSameCause(first, second);
}

function isRise({ current, base }: MetricFinding): boolean {
  return current.value > base.value;
}

/** Whether `inner` has every filter of `outer`. */
function includesRows(outer: MetricFinding, inner: MetricFinding): boolean {
  return outer.chart.applied.every((filter) =>
    inner.chart.applied.some((other) => isDeepStrictEqual(filter, other)),
  );
}

function isSameEvent(first: MetricFinding, second: MetricFinding): boolean {
  if (first.datasetId !== second.datasetId) return false;
  if (isDeepStrictEqual(first.subject.measure, second.subject.measure)) {
    if (isRise(first) !== isRise(second)) return false;
    if (includesRows(first, second) || includesRows(second, first)) return true;
  }
  if (hasSameCause(first, second))
    return first.since <= second.current.to && second.since <= first.current.to;
  return !isTargetEvent(first.event) && !isTargetEvent(second.event) && first.since === second.since;
}

function canJoin(first: readonly MetricFinding[], second: readonly MetricFinding[]): boolean {
  const hasPair = (isMatch: typeof isSameEvent) =>
    first.some((own) => second.some((other) => isMatch(own, other)));
  return hasPair(isSameEvent) && !hasPair(hasOtherCause);
}

/** In the order of their first findings. A later finding can link two events that had nothing in common. */
function groupByEvent(findings: readonly MetricFinding[]): MetricFinding[][] {
  const events: MetricFinding[][] = [];
  for (const finding of findings) {
    let ownEvent = [finding];
    const earlierEvents = events.toReversed();
    events.push(ownEvent);
    for (const event of earlierEvents) {
      if (!canJoin(event, ownEvent)) continue;
      event.push(...ownEvent.splice(0));
      ownEvent = event;
    }
  }
  return events.filter((event) => event.length > 0);
}

/**
 * One finding for each event, such as a region's bad week that shows in revenue, orders and a missed budget. The
 * first of `rankedFindings` stands for the others.
 */
export function mergeFindings(rankedFindings: readonly MetricFinding[]): MetricFinding[] {
  return groupByEvent(rankedFindings).map((findings) => ({
    ...findings[0]!,
    dismissalKeys: findings.flatMap(({ dismissalKeys }) => dismissalKeys),
    relatedSubjects: findings
      .map(({ subject }) => subject)
      .filter(
        ({ measure }, index, subjects) =>
          index === subjects.findIndex((other) => isDeepStrictEqual(other.measure, measure)),
      )
      .slice(1),
  }));
}
