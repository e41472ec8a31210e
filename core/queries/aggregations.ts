/** What a widget's `aggregation` may be. `ratio` is sum(measure) / sum(options.denominator). */
export const AGGREGATIONS = ['sum', 'count', 'avg', 'min', 'max', 'distinct', 'median', 'ratio'] as const;
export type Aggregation = (typeof AGGREGATIONS)[number];

interface AggregationTraits {
  /** Whether the values of disjoint groups add up to the value of their union. */
  isAdditive: boolean;
  /** Whether the result has its measure's unit, such as a currency. */
  keepsUnit: boolean;
  /** The result's decimal places: none, at most those of its measure, or any number. */
  precision: 'integer' | 'measure' | 'unbounded';
}

/** Every aggregate function of the formula language. */
export const AGGREGATION_TRAITS = {
  sum: { isAdditive: true, keepsUnit: true, precision: 'measure' },
  count: { isAdditive: true, keepsUnit: false, precision: 'integer' },
  distinct: { isAdditive: false, keepsUnit: false, precision: 'integer' },
  avg: { isAdditive: false, keepsUnit: true, precision: 'unbounded' },
  min: { isAdditive: false, keepsUnit: true, precision: 'measure' },
  max: { isAdditive: false, keepsUnit: true, precision: 'measure' },
  median: { isAdditive: false, keepsUnit: true, precision: 'unbounded' },
  percentile: { isAdditive: false, keepsUnit: true, precision: 'unbounded' },
  ratio: { isAdditive: false, keepsUnit: false, precision: 'unbounded' },
} satisfies Record<string, AggregationTraits>;
export type AggregateName = keyof typeof AGGREGATION_TRAITS;

/** A looked-up value repeats in every matching row, which only counts and extremes can ignore. */
export function acceptsLookedUpField(name: AggregateName): boolean {
  return ['count', 'distinct', 'min', 'max'].includes(name);
}

/** A widget with a named metric counts as additive unless `namedMetric` says otherwise. */
export function isAdditive({
  aggregation,
  namedMetric,
}: {
  aggregation: Aggregation;
  namedMetric?: { isAdditive: boolean };
}): boolean {
  return (namedMetric ?? AGGREGATION_TRAITS[aggregation]).isAdditive;
}
