import { sort } from 'd3-array';

import type { ChartResult, Group } from '@core/queries/results';

import { getAxisGroups } from '../groups';

/** Whether the period is on the chart for its forecast, and has no rows of its own yet. */
export function isForecastOnly({ forecast, rowCount }: Group): boolean {
  return forecast !== undefined && rowCount === 0;
}

/** `result` with each forecast on its period, which is added if it is missing. A split draws no total to continue. */
export function addForecastPeriods(result: ChartResult): ChartResult {
  if (!result.forecast?.length || result.split) return result;
  const axisGroups = getAxisGroups(result);
  const periods = new Map(axisGroups.map((group) => [group.label, group]));
  for (const { label, ...forecast } of result.forecast) {
    const period: Group = periods.get(label) ?? {
      label,
      value: null,
      rowCount: 0,
      partial: true,
      future: true,
    };
    periods.set(label, { ...period, forecast });
  }
  return {
    ...result,
    groups: [...sort(periods.values(), ({ label }) => label), ...result.groups.slice(axisGroups.length)],
  };
}
