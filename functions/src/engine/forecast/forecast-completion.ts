// A rate, a median, a balance or a distinct count is no sum of its days, so its remaining days cannot be forecast
// and added. Instead, the running period is taken to end as earlier ones did from the same day on.
import type { ForecastNotes } from '@core/forecast/forecast';
import { inferShift } from '@core/time/calendar';
import { cross, least, mean, range } from 'd3-array';

import { readValues } from '../charts/axis';
import type { ChartQuery } from '../charts/chart-query';
import { aggregateDays, type DateScope } from '../charts/date-scope';
import { groupCodesByRange } from '../dictionary';
import { hasTargetTerm, listRowTerms, type Metric } from '../metrics/metric';
import { formatDayRange, getEnclosingRange, type Range } from '../ranges';
import { isComparable } from '../time/align-ranges';
import { countExpectedDays } from '../time/expected-days';
import { shiftBoundary } from '../time/period-shift';
import { hasSafeMagnitude } from '../trend/line-fit';
import { MAX_PAST_ERROR, summarizeOutcomes } from './back-test';

/** A period's value over as many days as the running period has had, and over all of its days. */
interface Completion {
  partial: number;
  final: number;
}

interface Model {
  /** The baseline mean that a partial value is compared with. `partial` suits periods with an atypical start. */
  reference: keyof Completion;
  /** The fraction of the distance from that value which is left at the period's end. */
  persistence: number;
}

const EARLIER_PERIOD_COUNTS = { min: 6, max: 24 };
/** The usual value is the mean of this many periods. */
const BASELINE_LENGTH = 4;
/** Divides the sample size, since a model that is chosen by its errors will do worse than they suggest. */
const SELECTION_PENALTY = 3;

/** The periods like `period` before it, oldest first, whose rows have all arrived. */
function listEarlierPeriods(scope: DateScope, period: Range): Range[] {
  const { unit, count } = inferShift(period, scope.calendar);
  const getStart = (age: number) => shiftBoundary(period.from, { unit, count: age * count });
  const periods: Range[] = [];
  for (let age = 1; age <= EARLIER_PERIOD_COUNTS.max && getStart(age - 1) > scope.profile.extent.from; age++)
    periods.unshift({ from: getStart(age), to: getStart(age - 1) - 1 });
  return periods.filter((earlier) => isComparable(scope, earlier));
}

function countElapsedDays({ profile: { cadence, coverage } }: DateScope, { from }: Range): number {
  return countExpectedDays(cadence, { from, to: coverage.to });
}

/** An extreme depends on a single row, and a variance on a budget that differs from period to period. */
export function canForecastCompletion({ expression }: Metric, scope: DateScope, period: Range): boolean {
  return (
    !hasTargetTerm(expression) &&
    !listRowTerms(expression).some(({ name }) => name === 'min' || name === 'max') &&
    countElapsedDays(scope, period) > 0 &&
    listEarlierPeriods(scope, period).length >= EARLIER_PERIOD_COUNTS.min
  );
}

function isDistinctCount({ expression }: Metric): boolean {
  return (
    expression.kind === 'input' &&
    expression.input.name === 'distinct' &&
    expression.input.restrictions.every(({ kind }) => kind === 'where')
  );
}

function predictFinal(
  earlier: readonly Completion[],
  partial: number,
  { persistence, reference }: Model,
): number {
  const baseline = earlier.slice(-BASELINE_LENGTH);
  const getBaselineMean = (key: keyof Completion) => mean(baseline, (completion) => completion[key])!;
  return getBaselineMean('final') + persistence * (partial - getBaselineMean(reference));
}

function backTestModel(completions: readonly Completion[], model: Model) {
  const outcomes = range(1, completions.length).map((index) => {
    const { partial, final } = completions[index]!;
    return {
      actual: final,
      error: final - predictFinal(completions.slice(0, index), partial, model),
      spread: 1,
    };
  });
  return { model, ...summarizeOutcomes(outcomes, outcomes.length / SELECTION_PENALTY) };
}

/** `partial` is that of `period`. */
function readCompletions(query: ChartQuery, scope: DateScope, period: Range, elapsedCount: number) {
  const { cadence } = scope.profile;
  const periods = [...listEarlierPeriods(scope, period), period];
  const byDay = aggregateDays(query, scope, getEnclosingRange(periods));
  const readRanges = (ranges: Range[]) =>
    readValues(byDay.merge(groupCodesByRange(scope.column, ranges)), query.metric, false).slice(
      0,
      ranges.length,
    );
  const finals = readRanges(periods);
  const partials = readRanges(
    periods.map(({ from, to }) => ({
      from,
      to: Math.min(to, cadence.getDay(cadence.getIndex(from) + elapsedCount) - 1, scope.profile.coverage.to),
    })),
  );
  const completions = partials.slice(0, -1).flatMap((partial, index): Completion[] => {
    const final = finals[index] ?? null;
    return partial === null || final === null ? [] : [{ partial, final }];
  });
  return { completions, partial: partials.at(-1) ?? null };
}

/** The final value of `period` for a metric that is not additive. `total` is its value over all rows so far. */
export function forecastCompletion(
  query: ChartQuery,
  scope: DateScope,
  { period, total }: { period: Range; total: number | null },
): ForecastNotes {
  const elapsedCount = countElapsedDays(scope, period);
  const { completions, partial } = readCompletions(query, scope, period, elapsedCount);
  const finals = Float64Array.from(completions, ({ final }) => final);
  if (partial === null || finals.length < EARLIER_PERIOD_COUNTS.min || !hasSafeMagnitude(finals))
    return { refusal: 'short' };

  // A distance that is mere chance fades to the elapsed days' weight, whereas a new level stays. In a distinct
  // count, chance stays and a new level grows with the remaining days.
  const isCount = isDistinctCount(query.metric);
  const limit = isCount
    ? mean(finals)! / (mean(completions, (completion) => completion.partial) || 1)
    : elapsedCount / countExpectedDays(scope.profile.cadence, period);
  const tests = cross(['partial', 'final'] as const, [1, limit], (reference, persistence) =>
    backTestModel(completions, { reference, persistence }),
  );
  const { model, marginPerSpread: margin, ...errors } = least(tests, (test) => test.marginPerSpread)!;
  if (errors.pastError > MAX_PAST_ERROR) return { refusal: 'erratic' };

  const known = [...finals, partial];
  const isNonNegative = known.every((value) => value >= 0);
  const reachedValue = isCount ? (total ?? 0) : 0;
  const minValue = isNonNegative ? reachedValue : -Infinity;
  const maxValue = !isCount && isNonNegative && known.every((value) => value <= 1) ? 1 : Infinity;
  const clampValue = (value: number) => Math.min(Math.max(value, minValue), maxValue);
  const value = predictFinal(completions, partial, model);
  return {
    refusal: null,
    range: formatDayRange(period),
    total: { value: clampValue(value), lower: clampValue(value - margin), upper: clampValue(value + margin) },
    ...errors,
  };
}
