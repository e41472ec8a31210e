/** `distinct` counts the different non-empty values; `ratio` is sum(measure) / sum(options.denominator). */
export const AGGREGATIONS = ['sum', 'count', 'avg', 'min', 'max', 'distinct', 'median', 'ratio'] as const;
export type Aggregation = (typeof AGGREGATIONS)[number];

/** Whether the values of disjoint groups add up to the value of their union. */
export function isAdditive({ aggregation }: { aggregation: Aggregation }): boolean {
  return aggregation === 'sum' || aggregation === 'count';
}
