import { fsum, sum } from 'd3-array';

import { type Aggregate, aggregateRows } from '../aggregate';
import { getQuotientParts, type Metric } from '../metrics/metric';
import type { Selection } from '../selection';
import type { Grouping, Table } from '../table';
import { computeTypicalRows, findPlainMeasure } from './typical-rows';

export interface Periods<Value> {
  previous: Value;
  current: Value;
}

export interface ChangeQuery {
  table: Table;
  metric: Metric;
  selections: Periods<Selection>;
  /** Chains of equally long periods in date order. The change between neighbours is the usual movement. */
  references: Selection[][];
  /** Periods like the previous one, before it. They show each group's usual level. */
  history: Selection[];
  /** The factor by which the metric changes merely because one month has more expected days than another. */
  lengthRatio: number;
}

/** One period, by group. */
export interface GroupTotals {
  aggregate: Aggregate;
  rowCounts: Float64Array;
  /** NaN where a group has none. */
  values: Float64Array;
  /** Present if the metric is a quotient of sums. */
  quotient?: { numerators: Float64Array; denominators: Float64Array };
  /** Present if the metric is a plain sum or average. */
  typicalRows?: Float64Array;
}

/** By group. */
export interface Contributions {
  values: Float64Array;
  /** The fraction of the change that each group would contribute if all groups had changed alike. */
  expectedShares: Float64Array;
  /** Of `values`, the part due to the group's own average or ratio. The rest is due to its weight. */
  rateEffects?: Float64Array;
}

/** Of the groups' absolute sums. Below it their signs cancel too much for percentages. */
const MIN_NET_SHARE = 0.8;

export function mapPeriods<From, To>(periods: Periods<From>, convert: (value: From) => To): Periods<To> {
  return { previous: convert(periods.previous), current: convert(periods.current) };
}

function fillBlanks(values: Float64Array): Float64Array {
  return values.map((value) => value || 0);
}

export function computeGroupTotals(
  { table, metric }: ChangeQuery,
  selection: Selection,
  grouping: Grouping,
): GroupTotals {
  const aggregate = aggregateRows(table, selection, grouping, metric);
  const [numerators, denominators] = (getQuotientParts(metric) ?? []).map((part) =>
    fillBlanks(aggregateRows(table, selection, grouping, part).computeValues()),
  );
  const measure = findPlainMeasure(metric);
  return {
    aggregate,
    rowCounts: new Float64Array(aggregate.rowCounts),
    values: aggregate.computeValues(),
    quotient: numerators && denominators && { numerators, denominators },
    typicalRows: measure && computeTypicalRows({ table, selection, grouping }, measure),
  };
}

export function toShares(weights: Float64Array): Float64Array {
  const total = sum(weights);
  return weights.map((weight) => weight / total || 0);
}

/** Each group's fraction of the rows of both periods. */
export function computeRowShares({ previous, current }: Periods<GroupTotals>): Float64Array {
  return toShares(previous.rowCounts.map((rowCount, group) => rowCount + current.rowCounts[group]!));
}

/** Averages change alike if each moves by the same percentage or, where some are negative, the same amount. */
function computeExpectedShares(weights: Float64Array, previousValues: Float64Array): Float64Array {
  const weighted = weights.map((weight, group) => weight * previousValues[group]! || 0);
  return weighted.some((value) => value < 0) || sum(weighted) === 0 ? weights : toShares(weighted);
}

/** Sums change alike if each moves by the same percentage or, where signs cancel as in a profit, by its share of the rows. */
export function computeAdditiveContributions(
  sums: Periods<Float64Array>,
  rowCounts: Float64Array,
): Contributions {
  const { previous, current } = mapPeriods(sums, fillBlanks);
  const magnitudes = previous.map(Math.abs);
  const netSum = sum(current) * sum(previous) < 0 ? 0 : Math.abs(sum(previous));
  return {
    values: current.map((value, group) => value - previous[group]!),
    expectedShares: toShares(netSum < MIN_NET_SHARE * sum(magnitudes) ? rowCounts : magnitudes),
  };
}

/**
 * The overall quotient is the sum of each group's weight times its quotient. With both periods averaged, a
 * group contributes weight × Δquotient (rate) plus Δweight × its distance from the overall quotient (mix).
 */
export function computeQuotientContributions(totalsByPeriod: Periods<GroupTotals>): Contributions {
  const numerators = mapPeriods(totalsByPeriod, ({ quotient }) => quotient!.numerators);
  const denominators = mapPeriods(totalsByPeriod, ({ quotient }) => quotient!.denominators);
  const weights = mapPeriods(denominators, toShares);
  const totals = mapPeriods(denominators, (sums) => fsum(sums));
  const overallMean =
    (fsum(numerators.previous) / totals.previous + fsum(numerators.current) / totals.current) / 2;

  const values = weights.current.map((weight, group) => {
    const weightedChange =
      numerators.current[group]! / totals.current - numerators.previous[group]! / totals.previous;
    return weightedChange - (weight - weights.previous[group]!) * overallMean;
  });
  const meanWeights = weights.current.map((weight, group) => (weight + weights.previous[group]!) / 2);
  const rateEffects = meanWeights.map((weight, group) => {
    const rateChange =
      numerators.current[group]! / denominators.current[group]! -
      numerators.previous[group]! / denominators.previous[group]!;
    // A group that is absent from one period has no change of its own: all of its effect is mix.
    return Number.isFinite(rateChange) ? weight * rateChange : 0;
  });
  return {
    values,
    expectedShares: computeExpectedShares(meanWeights, totalsByPeriod.previous.values),
    rateEffects,
  };
}

/** Only for ranking: each group's own change, weighted by its rows. These do not add up to the change. */
export function weighOwnChanges(
  { previous, current }: Periods<Float64Array>,
  rowShares: Float64Array,
): Contributions {
  const changes = current.map((value, group) => value - previous[group]!);
  const shares = toShares(rowShares.map((share, group) => (Number.isFinite(changes[group]) ? share : 0)));
  return {
    values: shares.map((share, group) => share * changes[group]! || 0),
    expectedShares: computeExpectedShares(shares, previous),
  };
}
