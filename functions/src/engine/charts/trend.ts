import type { Series } from '@core/queries/results';
import { type DateRange, formatIsoDate, type IsoDate } from '@core/time/calendar';
import type { Mover, Stretch, Trend, TrendDirection } from '@core/trend/trend';
import { greatest, mean, sum } from 'd3-array';

import { formatDayRange, getEnclosingRange, intersectRanges, type Range } from '../ranges';
import { countExpectedDays } from '../time/expected-days';
import { MAX_GAP_SHARE } from '../time/gaps';
import { isAdmitted } from '../time/periods';
import { analyzeSeries, type SeriesAnalysis } from '../trend/analyze-series';
import { getLineValue } from '../trend/line-fit';
import { type ChartQuery, shareByFilters, shareByMetric } from './chart-query';
import type { DateScope } from './date-scope';
import { computeChartHistory, type PeriodHistory } from './period-history';
import type { TimeAxis } from './time-axis';
import { confirmUnusualPoints } from './unusual-rows';

interface ChartValues {
  axis: TimeAxis;
  total: number | null;
  /** Of a split chart. */
  seriesList?: readonly Series[];
}

const NO_TREND: Trend = { direction: null, unusual: [], usualValues: [], fitted: [], gaps: [] };

/** Until then, the next load may only be late. */
const MIN_DATA_AGE = { dayCount: 45, missedDateCount: 3 };

function getDirection(slope: number): TrendDirection {
  if (slope === 0) return 'flat';
  return slope > 0 ? 'rising' : 'falling';
}

function getLabel({ periods }: PeriodHistory, index: number): IsoDate {
  return formatIsoDate(periods[index]!.from);
}

/** A straight line can leave the values that are possible: a metric that was never negative stays at zero. */
function clampLevel(level: number, values: Float64Array): number {
  return level < 0 && !values.some((value) => value < 0) ? 0 : level;
}

/** `scale` turns the metric into the chart's values. */
function describeStretch(history: PeriodHistory, analysis: SeriesAnalysis, scale: number): Stretch {
  const { segments, onset, hasYearlySeason } = analysis;
  const latest = segments.at(-1)!;
  const stretch: Stretch = {
    from: getLabel(history, onset?.index ?? latest.firstIndex),
    slope: scale * latest.slope + 0,
    isSeasonAdjusted: hasYearlySeason,
  };
  if (onset?.kind === 'turn') stretch.onset = { kind: 'turn', slopeBefore: scale * onset.slopeBefore + 0 };
  if (onset?.kind === 'step') {
    stretch.onset = {
      kind: 'step',
      levelBefore: scale * clampLevel(onset.levelBefore, history.series.values),
      levelAfter: scale * clampLevel(onset.levelAfter, history.series.values),
    };
  }
  return stretch;
}

/** The furthest that the fitted value has come from the end of any segment, or from the start. */
function findLargestMove({ segments }: SeriesAnalysis, values: Float64Array) {
  const valueAfter = clampLevel(getLineValue(segments.at(-1)!, segments.at(-1)!.lastIndex), values);
  const origins = segments.toReversed().flatMap((segment) =>
    [segment.lastIndex, segment.firstIndex].map((index) => ({
      index,
      valueBefore: clampLevel(getLineValue(segment, index), values),
    })),
  );
  return { ...greatest(origins, ({ valueBefore }) => Math.abs(valueAfter - valueBefore))!, valueAfter };
}

/** The series that moved most within the chart, by value or by share. Undefined if none moved clearly. */
function findMover(query: ChartQuery, history: PeriodHistory, { axis, seriesList = [] }: ChartValues) {
  if (seriesList.length === 0) return undefined;
  const firstIndex = history.periods.findIndex(({ from }) => from >= axis.periods[0]!.start);
  const groupIndexes = history.periods
    .slice(firstIndex)
    .map(({ from }) => axis.periods.findIndex(({ start, isComplete }) => isComplete && start === from));
  const movers = seriesList.flatMap((series, seriesIndex): Mover[] => {
    const values = Float64Array.from(groupIndexes, (group, offset) => {
      const whole = query.options.isMix ? sum(seriesList, (other) => Math.abs(other.values[group] ?? 0)) : 1;
      return Number.isNaN(history.series.values[firstIndex + offset])
        ? NaN
        : (series.values[group] ?? NaN) / whole;
    });
    const analysis = analyzeSeries(
      {
        ...history.series,
        values,
        dayCounts: history.series.dayCounts.slice(firstIndex),
        sampleSizes: undefined,
      },
      { firstFilteredIndex: 0, firstShownIndex: 0 },
    );
    if (!analysis) return [];
    const { index, ...move } = findLargestMove(analysis, values);
    return move.valueAfter === move.valueBefore
      ? []
      : [{ seriesIndex, from: getLabel(history, firstIndex + index), ...move }];
  });
  return greatest(movers, ({ valueBefore, valueAfter }) => Math.abs(valueAfter - valueBefore));
}

/** The day on which the data ended, if the chart reaches it and it lies well before today. */
function findDataEnd({ profile, calendar }: DateScope, { periods }: TimeAxis): IsoDate | undefined {
  const { cadence, coverage, lastDay } = profile;
  const missedDays = { from: coverage.to + 1, to: calendar.today - 1 };
  const hasEnded =
    calendar.today - lastDay > MIN_DATA_AGE.dayCount &&
    countExpectedDays(cadence, missedDays) >= MIN_DATA_AGE.missedDateCount;
  return hasEnded && periods.at(-1)!.to >= lastDay ? formatIsoDate(lastDay) : undefined;
}

/** Those on the chart that cost a period its value. */
function listShownGaps({ profile }: DateScope, { gaps, series }: PeriodHistory, axis: TimeAxis): DateRange[] {
  if (gaps.length === 0) return [];
  const minGapDayCount = MAX_GAP_SHARE * mean(series.dayCounts)!;
  return intersectRanges(gaps, [getEnclosingRange(axis.periods)])
    .filter((gap) => countExpectedDays(profile.cadence, gap) > minGapDayCount)
    .map(formatDayRange);
}

/** Where the filter and the chart begin in `periods`, and the index there of each period of `axis`, or −1. */
function locateAxis(scope: DateScope, periods: readonly Range[], axis: TimeAxis) {
  const firstFilteredIndex = periods.findIndex(
    (period) => period.to >= scope.filteredRanges[0]!.from && isAdmitted(scope, period),
  );
  const firstShownIndex = Math.max(
    firstFilteredIndex,
    periods.findIndex(({ from }) => from >= axis.periods[0]!.start),
  );
  const periodStarts = periods.map(({ from }) => from);
  return {
    window: { firstFilteredIndex, firstShownIndex },
    historyIndexes: axis.periods.map(({ start }) => periodStarts.lastIndexOf(start)),
  };
}

function createTrend(query: ChartQuery, scope: DateScope, chart: ChartValues): Trend {
  const { axis, total } = chart;
  const { transform } = query.options;
  // A running total nearly always rises, and shares of a zero total do not exist.
  if (transform === 'running-total' || (transform && !total)) return NO_TREND;
  const history = computeChartHistory(query, scope, axis);
  if (!history) return NO_TREND;

  const { periods, series, hasStopped } = history;
  const gaps = listShownGaps(scope, history, axis);
  const { window, historyIndexes } = shareByFilters(query, 'trend-layout', [axis], () =>
    locateAxis(scope, periods, axis),
  );
  const { firstFilteredIndex, firstShownIndex } = window;
  // Rows that have stopped leave no latest stretch to speak of.
  const analysis = firstFilteredIndex >= 0 && !hasStopped && analyzeSeries(series, window);
  if (!analysis) return { ...NO_TREND, gaps };

  const scale = transform && total ? 1 / total : 1;
  const stretch = describeStretch(history, analysis, scale);
  const fitted = historyIndexes.map((index) => {
    const segment = analysis.segments.find(
      ({ firstIndex, lastIndex }) => firstIndex <= index && index <= lastIndex,
    );
    return segment ? scale * clampLevel(getLineValue(segment, index), series.values) : null;
  });
  const unusualPoints = confirmUnusualPoints(
    query,
    scope,
    { history, firstShownIndex },
    analysis.unusualPoints,
  );
  const mover = findMover(query, history, chart);
  const dataEnd = findDataEnd(scope, axis);
  return {
    direction: getDirection(stretch.slope),
    unusual: unusualPoints.map(({ index }) => getLabel(history, index)),
    usualValues: unusualPoints.map(({ usualValue }) => scale * clampLevel(usualValue, series.values)),
    stretch,
    fitted,
    gaps,
    ...(mover && { mover }),
    ...(dataEnd && { dataEnd }),
  };
}

/**
 * What can be claimed of a chart of periods, judged by the whole history up to its last complete period. A KPI and a
 * line of one metric share it.
 */
export function computeTrend(query: ChartQuery, scope: DateScope, chart: ChartValues): Trend {
  if (chart.seriesList) return createTrend(query, scope, chart);
  return shareByMetric(query, 'trend', [chart.axis, query.options.transform], () =>
    createTrend(query, scope, chart),
  );
}
