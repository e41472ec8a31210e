import { type Cohort, MAX_COHORTS } from '@core/queries/retention';
import { addPeriods, type EpochDay, formatIsoDate, getPeriodStart, type Grain } from '@core/time/calendar';
import { range } from 'd3-array';

import type { DateScope } from '../charts/date-scope';
import { countLeafRows, type Cube, isPartialPeriod } from '../crosstab/cube';
import { BLANK_CODE } from '../dictionary';
import { getEnclosingRange, intersectRanges } from '../ranges';
import { isComparable } from '../time/align-ranges';
import { getWholePeriod } from '../time/periods';

/** The starts of the latest filtered periods that the data has reached, ascending. */
function listCohortStarts({ chartedRanges, profile, calendar }: DateScope, grain: Grain): EpochDay[] {
  const pastRanges = intersectRanges(chartedRanges, [{ from: -Infinity, to: profile.lastDay }]);
  if (pastRanges.length === 0) return [];
  const { from, to } = getEnclosingRange(pastRanges);
  const lastStart = getPeriodStart(to, grain, calendar);
  return range(1 - MAX_COHORTS, 1)
    .map((offset) => addPeriods(lastStart, grain, offset))
    .filter((start) => start >= getPeriodStart(from, grain, calendar));
}

/**
 * `cube` has the customers and then the periods. Its leaves are numbered in that order and whatever the filters,
 * so a customer's first dated leaf is the first period in which they have any row.
 */
export function computeCohorts(cube: Cube): Cohort[] {
  const [customers, periods] = cube.dimensions;
  if (!customers || !periods?.grain || !periods.dateScope) return [];
  const { dateScope, grain } = periods;
  const starts = listCohortStarts(dateScope, grain);
  const labels = starts.map(formatIsoDate);
  const positions = range(periods.byValue.groupCount).map((code) =>
    labels.indexOf(periods.getLabel(code) ?? ''),
  );
  const counts = labels.map((_label, position) => new Array<number>(labels.length - position).fill(0));
  const rowCounts = countLeafRows(cube, cube.query.selection);

  let customer = BLANK_CODE;
  // −1 while the customer belongs to none of the cohorts.
  let cohortPosition = -1;
  for (let leaf = 0; leaf < rowCounts.length; leaf++) {
    const periodCode = periods.byValue.codes[leaf]!;
    if (periodCode === BLANK_CODE) continue;
    const position = rowCounts[leaf]! > 0 ? positions[periodCode]! : -1;
    if (customers.byValue.codes[leaf] !== customer) {
      customer = customers.byValue.codes[leaf]!;
      cohortPosition = position;
    }
    if (cohortPosition >= 0 && position >= 0) counts[cohortPosition]![position - cohortPosition]!++;
  }

  // In a period whose rows were never loaded, nobody would seem to have returned.
  const isInGap = (start: EpochDay) =>
    !isComparable(dateScope, getWholePeriod(start, grain, dateScope.calendar));
  return labels.map((label, position) => ({
    label,
    counts: counts[position]!,
    ...((isPartialPeriod(periods, label) || isInGap(starts[position]!)) && { partial: true }),
  }));
}
