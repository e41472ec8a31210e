import type { ChartResult } from '@core/queries/results';

/** A KPI's periods as the result of a chart over time. Null when it has none. */
export function getKpiHistory(result: ChartResult): ChartResult | null {
  if (!result.history) return null;
  const { dateField, ...periods } = result.history;
  return { ...result, ...periods, dimension: { name: dateField, type: 'date' } };
}
