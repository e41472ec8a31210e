import { fsum } from 'd3-array';

import { type Aggregate, aggregateRows } from '../aggregate';
import type { Metric } from '../metrics/metric';
import type { Selection } from '../selection';
import type { Grouping, Table } from '../table';

export interface Periods<Value> {
  previous: Value;
  current: Value;
}

export interface ChangeQuery {
  table: Table;
  metric: Metric;
  selections: Periods<Selection>;
}

/** By group. */
export interface Contributions {
  values: Float64Array;
  /** The fraction of the change that each group would contribute if all groups had changed alike. */
  expectedShares: Float64Array;
  /** Of `values`, the part due to the group's own average or ratio. The rest is due to its weight. */
  rateEffects?: Float64Array;
}

export function mapPeriods<From, To>(periods: Periods<From>, convert: (value: From) => To): Periods<To> {
  return { previous: convert(periods.previous), current: convert(periods.current) };
}

export function aggregatePeriods(
  { table, metric, selections }: ChangeQuery,
  grouping: Grouping,
): Periods<Aggregate> {
  return mapPeriods(selections, (selection) => aggregateRows(table, selection, grouping, metric));
}

function computeSums(query: ChangeQuery, grouping: Grouping): Periods<Float64Array> {
  return mapPeriods(aggregatePeriods(query, grouping), (aggregate) =>
    aggregate.computeValues().map((sum) => sum || 0),
  );
}

function toShares(weights: Float64Array): Float64Array {
  const total = fsum(weights);
  return weights.map((weight) => weight / total || 0);
}

/** Each group's fraction of the rows of both periods. */
export function computeRowShares({ previous, current }: Periods<Aggregate>): Float64Array {
  return toShares(
    new Float64Array(previous.rowCounts).map((rowCount, group) => rowCount + current.rowCounts[group]!),
  );
}

export function computeAdditiveContributions(query: ChangeQuery, grouping: Grouping): Contributions {
  const { previous, current } = computeSums(query, grouping);
  return {
    values: current.map((sum, group) => sum - previous[group]!),
    expectedShares: toShares(previous.map(Math.abs)),
  };
}

/**
 * The overall quotient is the sum of each group's weight times its quotient. With both periods averaged, a
 * group contributes weight × Δquotient (rate) plus Δweight × its distance from the overall quotient (mix).
 */
export function computeQuotientContributions(
  query: ChangeQuery,
  grouping: Grouping,
  parts: [Metric, Metric],
): Contributions {
  const numerators = computeSums({ ...query, metric: parts[0] }, grouping);
  const denominators = computeSums({ ...query, metric: parts[1] }, grouping);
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
  return { values, expectedShares: meanWeights, rateEffects };
}

/** Only for ranking: each group's own change, weighted by its rows. These do not add up to the change. */
export function estimateContributions(aggregates: Periods<Aggregate>): Contributions {
  const { previous, current } = mapPeriods(aggregates, (aggregate) => aggregate.computeValues());
  const rowShares = computeRowShares(aggregates);
  const values = rowShares.map((share, group) => share * (current[group]! - previous[group]!) || 0);
  return { values, expectedShares: rowShares };
}
