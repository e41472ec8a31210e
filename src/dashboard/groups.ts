import type { ChartResult, FilteredResult, Group } from '@core/queries/results';

export function isChartResult(result: FilteredResult): result is ChartResult {
  return 'dimension' in result && !('table' in result);
}

/** The leading groups that have a position on an axis. Other has none, nor has a blank date or number. */
export function getAxisGroups({ groups, dimension }: ChartResult): Group[] {
  return groups.filter((group) => !group.other && (group.label !== null || dimension?.type === 'text'));
}

/** Periods and bins have an order of their own; other groups are ranked. */
export function isContinuous({ timeline, groups }: ChartResult): boolean {
  return timeline !== undefined || groups[0]?.bin !== undefined;
}

/** The value that `group.previous` stands against. */
export function getComparedValue(group: Group): number | null {
  return group.current === undefined ? group.value : group.current;
}
