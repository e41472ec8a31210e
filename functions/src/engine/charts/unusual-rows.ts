// A high sum of skewed amounts is mostly one large row, which is chance. More rows, or larger ones throughout, are not.
import { mean, sum } from 'd3-array';

import { findPlainMeasure } from '../change/typical-rows';
import { groupCodesByRange } from '../dictionary';
import { getNumberColumn } from '../formulas/formula-columns';
import { mergeCounts } from '../kernels/accumulate';
import { isExtensiveExpression } from '../metrics/metric';
import { toStudentScore } from '../statistics';
import type { Grouping } from '../table';
import type { UnusualPoint } from '../trend/analyze-series';
import { type Point, toPoints } from '../trend/line-fit';
import type { ChartQuery } from './chart-query';
import { aggregateFilteredDays, type DateScope } from './date-scope';
import type { PeriodHistory } from './period-history';

/** A statistic of the shown periods that is near normal however skewed their rows are. */
interface RowStatistic {
  points: Point[];
  minNoise: number;
}

/** Normal noise exceeds it in 1% of charts of 50 periods. */
const CRITICAL_SCORE = 3.5;
/** A smaller count varies as a Poisson count does, and a larger one by a percentage. */
const MAX_POISSON_COUNT = 10;
/** Lower bounds on the standard deviation of a stabilised count, and of the logarithm of an amount. */
const MIN_NOISES = { count: 0.43, amount: 0.01 };
/** With more rows on the chart, no single one makes a period stand out. */
const MAX_SKEWED_ROW_COUNT = 10_000;

/** Anscombe's transform for a negative binomial count. */
function stabilizeCount(count: number): number {
  return Math.sqrt(MAX_POISSON_COUNT) * Math.asinh(Math.sqrt((count + 3 / 8) / MAX_POISSON_COUNT));
}

/** For each of `periodIndexes` that has an amount: the mean logarithm of its amounts, weighted by their number. */
function listTypicalAmounts(
  { table, selection, metric }: ChartQuery,
  { column }: DateScope,
  grouping: Grouping,
  periodIndexes: readonly number[],
): Point[] {
  const measure = findPlainMeasure(metric);
  if (!measure) return [];
  const { values } = getNumberColumn(table, measure);
  const points = new Map(periodIndexes.map((index) => [index, { index, value: 0, weight: 0 }]));
  for (const row of selection.rows) {
    const point = points.get(grouping.codes[column.codes[row]!]!);
    if (!point || !values[row]) continue;
    point.weight += 1;
    point.value += (Math.log(Math.abs(values[row])) - point.value) / point.weight;
  }
  return [...points.values()].filter(({ weight }) => weight > 0);
}

function isHigh({ points, minNoise }: RowStatistic, periodIndex: number): boolean {
  const point = points.find(({ index }) => index === periodIndex);
  const others = points.filter((other) => other !== point);
  if (!point || others.length === 0) return false;
  const level = sum(others, ({ value, weight }) => value * weight) / sum(others, ({ weight }) => weight);
  const getResidual = ({ value, weight }: Point) => (value - level) * Math.sqrt(weight);
  const noise = Math.sqrt(mean(others, (other) => getResidual(other) ** 2)!);
  return (
    getResidual(point) >
    Math.max(CRITICAL_SCORE * minNoise, toStudentScore(CRITICAL_SCORE, others.length - 1) * noise)
  );
}

/** Those of `candidates` that are certain, or whose period has unusually many rows or unusually large typical ones. */
export function confirmUnusualPoints(
  query: ChartQuery,
  scope: DateScope,
  { history, firstShownIndex }: { history: PeriodHistory; firstShownIndex: number },
  candidates: UnusualPoint[],
): UnusualPoint[] {
  if (candidates.every(({ isCertain }) => isCertain)) return candidates;
  const grouping = groupCodesByRange(scope.column, history.periods.slice(firstShownIndex));
  const rowCounts = mergeCounts(aggregateFilteredDays(query, scope).rowCounts, grouping);
  const periodIndexes = toPoints(history.series.values, firstShownIndex)
    .filter((point) => !candidates.some(({ index, isCertain }) => isCertain && index === point.index))
    .map(({ index }) => index - firstShownIndex);
  const statistics: RowStatistic[] = [];
  if (isExtensiveExpression(query.metric.expression)) {
    const points = periodIndexes.map((index) => ({
      index,
      value: stabilizeCount(rowCounts[index]!),
      weight: 1,
    }));
    statistics.push({ points, minNoise: MIN_NOISES.count });
  }
  if (sum(periodIndexes, (index) => rowCounts[index]) <= MAX_SKEWED_ROW_COUNT) {
    statistics.push({
      points: listTypicalAmounts(query, scope, grouping, periodIndexes),
      minNoise: MIN_NOISES.amount,
    });
  }
  return candidates.filter(
    ({ index, isCertain }) =>
      isCertain || statistics.some((statistic) => isHigh(statistic, index - firstShownIndex)),
  );
}
