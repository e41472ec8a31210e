import { isDeepStrictEqual } from 'node:util';

import { isTargetEvent, type MetricFinding } from '@core/findings/findings';

function hasSameCause({ cause: first }: MetricFinding, { cause: second }: MetricFinding): boolean {
  return first !== null && first.field === second?.field && first.label === second.label;
}

function isRise({ current, base }: MetricFinding): boolean {
  return current.value > base.value;
}

function isSameEvent(first: MetricFinding, second: MetricFinding): boolean {
  if (first.datasetId !== second.datasetId) return false;
  if (first.cause && second.cause && !hasSameCause(first, second)) return false;
  const isSameMeasure = isDeepStrictEqual(first.subject.measure, second.subject.measure);
  if (isSameMeasure && isRise(first) !== isRise(second)) return false;
  // Findings share their subject only if they are of one metric on the same rows.
  if (first.subject === second.subject) return true;
  if (hasSameCause(first, second))
    return first.since <= second.current.to && second.since <= first.current.to;
  return !isTargetEvent(first.event) && !isTargetEvent(second.event) && first.since === second.since;
}

/**
 * One finding for each event, such as a region's bad week that shows in revenue, orders and profit. The first of
 * `rankedFindings` stands for the others.
 */
export function mergeFindings(rankedFindings: readonly MetricFinding[]): MetricFinding[] {
  const events: { lead: MetricFinding; others: MetricFinding[] }[] = [];
  for (const finding of rankedFindings) {
    const event = events.find(({ lead }) => isSameEvent(lead, finding));
    if (event) event.others.push(finding);
    else events.push({ lead: finding, others: [] });
  }
  return events.map(({ lead, others }) => ({
    ...lead,
    dismissalKeys: [lead, ...others].flatMap(({ dismissalKeys }) => dismissalKeys),
    relatedSubjects: [...new Set(others.map(({ subject }) => subject))].filter(
      (other) => other !== lead.subject,
    ),
  }));
}
