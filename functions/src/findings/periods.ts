import type { Observation } from '@core/findings/findings';
import type { ChartResult, Group } from '@core/queries/results';
import { addPeriods, type DateRange, formatIsoDate, type Grain, parseIsoDate } from '@core/time/calendar';

export interface CompletePeriod extends Pick<Group, 'target' | 'previous'> {
  grain: Grain;
  range: DateRange;
  value: number;
}

/** An observation with the chart that shows it. */
export interface Detection extends Observation {
  chart: ChartResult;
  /** How far it lies from what was expected, in standard errors. */
  score: number;
}

/** In date order. A period that touches a gap in the data is left out, since its value is too low. */
export function listCompletePeriods({ groups, timeline, trend }: ChartResult): CompletePeriod[] {
  if (!timeline || timeline.grain === 'hour') return [];
  const { grain } = timeline;
  return groups.flatMap(({ label, value, partial, other, target, previous }) => {
    if (label === null || value === null || partial || other) return [];
    const range = { from: label, to: formatIsoDate(addPeriods(parseIsoDate(label), grain, 1) - 1) };
    const touchesGap = trend?.gaps.some(({ from, to }) => from <= range.to && range.from <= to);
    return touchesGap ? [] : [{ grain, range, value, target, previous }];
  });
}
