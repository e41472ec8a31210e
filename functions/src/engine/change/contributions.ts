import { fsum } from 'd3-array';

import { type Aggregate, aggregateRows } from '../aggregate';
import { getQuotientParts, type Metric } from '../metrics/metric';
import type { Selection } from '../selection';
import type { Grouping, Table } from '../table';
import { addGroups, mapGroups, sumGroups, toGroupValues } from './group-values';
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
  rowCounts: number[];
  totalRowCount: number;
  /** NaN where a group has none. */
  values: number[];
  /** Present if the metric is a quotient of sums. */
  quotient?: { numerators: number[]; denominators: number[] };
  /** Present if the metric is a plain sum or average. */
  typicalRows?: number[];
}

/** By group. */
export interface Contributions {
  values: number[];
  /** The fraction of the change that each group would contribute if all groups had changed alike. */
  expectedShares: number[];
  /** Of `values`, the part due to the group's own average or ratio. The rest is due to its weight. */
  rateEffects?: number[];
}

/** The net sum as a fraction of the groups' absolute sums. Below it, signs cancel too much for percentages. */
const MIN_NET_SHARE = 0.8;

export function mapPeriods<From, To>(periods: Periods<From>, convert: (value: From) => To): Periods<To> {
  return { previous: convert(periods.previous), current: convert(periods.current) };
}

function fillBlanks(values: number[]): number[] {
  return mapGroups(values, (value) => value || 0);
}

export function computeGroupTotals(
  { table, metric }: ChangeQuery,
  selection: Selection,
  grouping: Grouping,
): GroupTotals {
  const aggregate = aggregateRows(table, selection, grouping, metric);
  const [numerators, denominators] = (getQuotientParts(metric) ?? []).map((part) =>
    fillBlanks(toGroupValues(aggregateRows(table, selection, grouping, part).computeValues())),
  );
  const measure = findPlainMeasure(metric);
  const rowCounts = toGroupValues(aggregate.rowCounts);
  return {
    aggregate,
    rowCounts,
    totalRowCount: sumGroups(rowCounts),
    values: toGroupValues(aggregate.computeValues()),
    quotient: numerators && denominators && { numerators, denominators },
    typicalRows: measure && computeTypicalRows({ table, selection, grouping }, measure),
  };
}

export function toShares(weights: number[]): number[] {
  const total = sumGroups(weights);
  const shares = weights.slice();
  for (let group = 0; group < shares.length; group++) shares[group] = weights[group]! / total || 0;
  return shares;
}

/** Each group's fraction of the rows of both periods. */
export function computeRowShares({ previous, current }: Periods<GroupTotals>): number[] {
  return toShares(addGroups(previous.rowCounts, current.rowCounts));
}

/** Averages change alike if each moves by the same percentage or, where some are negative, the same amount. */
function computeExpectedShares(weights: number[], previousValues: number[]): number[] {
  const weighted = weights.slice();
  for (let group = 0; group < weighted.length; group++) {
    weighted[group] = weights[group]! * previousValues[group]! || 0;
    if (weighted[group]! < 0) return weights;
  }
  return sumGroups(weighted) === 0 ? weights : toShares(weighted);
}

/** Sums change alike if each moves by the same percentage or, where signs cancel as in a profit, by its share of the rows. */
export function computeAdditiveContributions(
  { previous, current }: Periods<number[]>,
  rowCounts: number[],
): Contributions {
  const magnitudes = previous.slice();
  const values = current.slice();
  for (let group = 0; group < values.length; group++) {
    magnitudes[group] = Math.abs(previous[group]!) || 0;
    values[group] = (current[group]! || 0) - (previous[group]! || 0);
  }
  const previousSum = sumGroups(previous);
  const netSum = sumGroups(current) * previousSum < 0 ? 0 : Math.abs(previousSum);
  return {
    values,
    expectedShares: toShares(netSum < MIN_NET_SHARE * sumGroups(magnitudes) ? rowCounts : magnitudes),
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

  const values = mapGroups(weights.current, (weight, group) => {
    const weightedChange =
      numerators.current[group]! / totals.current - numerators.previous[group]! / totals.previous;
    return weightedChange - (weight - weights.previous[group]!) * overallMean;
  });
  const meanWeights = mapGroups(weights.current, (weight, group) => (weight + weights.previous[group]!) / 2);
  const rateEffects = mapGroups(meanWeights, (weight, group) => {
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
  { previous, current }: Periods<number[]>,
  rowShares: number[],
): Contributions {
  const weights = rowShares.slice();
  for (let group = 0; group < weights.length; group++)
    if (!Number.isFinite(current[group]! - previous[group]!)) weights[group] = 0;
  const shares = toShares(weights);
  const values = shares.slice();
  for (let group = 0; group < values.length; group++)
    values[group] = shares[group]! * (current[group]! - previous[group]!) || 0;
  return { values, expectedShares: computeExpectedShares(shares, previous) };
}
