import type { ChartResult } from '@core/queries/results';

/** A KPI's sparkline as the result of a chart over time. Null when it has none. */
export function getKpiHistory(result: ChartResult): ChartResult | null {
  const { sparkline } = result;
  if (!sparkline) return null;
  const { dateField, grain, range, groups } = sparkline;
  return {
    ...result,
    groups,
    dimension: { name: dateField, type: 'date' },
    timeline: { grain, grains: [grain], range, hasEarlierPage: false },
  };
}
