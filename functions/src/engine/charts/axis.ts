import type { Group } from '@core/queries/results';

import { type Aggregate, isGroupEmpty, toResultValue } from '../aggregate';
import type { Metric } from '../metrics/metric';
import type { Grouping } from '../table';
import type { ChartQuery } from './chart-query';

export type GroupHeader = Pick<Group, 'label' | 'other' | 'partial' | 'future' | 'bin'>;

/** How the distinct values of a dimension merge into the groups that a chart shows. */
export interface Axis {
  headers: GroupHeader[];
  /** From dictionary code to index in `headers`. Any further group holds no selected rows. */
  groups: Grouping;
  /**
   * From dictionary code to the first group whose running total includes it. The last group holds
   * the values that no running total includes.
   */
  getRunningGroups: () => Grouping;
  /** Periods and bins exist without rows too, and their sum is then 0. */
  isContinuous: boolean;
}

type RunningAxis = Pick<Axis, 'getRunningGroups' | 'isContinuous'>;

/** The metric for each pair of group and series, at index `group * seriesCount + series`. */
export interface Cells {
  seriesCount: number;
  aggregateGroups: (groups: Grouping) => Aggregate;
}

export function readValues(aggregate: Aggregate, metric: Metric, isContinuous: boolean): (number | null)[] {
  const isEmptyZero = isContinuous && metric.isAdditive;
  const values = aggregate.computeValues();
  const results: (number | null)[] = [];
  for (let group = 0; group < values.length; group++) {
    results.push(isEmptyZero && isGroupEmpty(aggregate, group) ? 0 : toResultValue(values[group]!));
  }
  return results;
}

/** Merges the states of all groups so far, so running averages and distinct counts are right too. */
function computeRunningValues(metric: Metric, axis: RunningAxis, cells: Cells): (number | null)[] {
  const { seriesCount } = cells;
  const runningGroups = axis.getRunningGroups();
  const aggregate = cells.aggregateGroups(runningGroups);
  const seriesByCell = new Uint32Array(aggregate.rowCounts.length).fill(seriesCount);
  const values: (number | null)[] = [];
  for (let group = 0; group < runningGroups.groupCount - 1; group++) {
    for (let series = 0; series < seriesCount; series++) seriesByCell[group * seriesCount + series] = series;
    const running = aggregate.merge({ codes: seriesByCell, groupCount: seriesCount + 1 });
    values.push(...readValues(running, metric, axis.isContinuous).slice(0, seriesCount));
  }
  return values;
}

/** Applies `options.transform` to `values`, which are those of `cells` on `axis.groups`. */
export function transformValues(
  { metric, options }: ChartQuery,
  { axis, cells, total }: { axis: RunningAxis; cells: Cells; total: number | null },
  values: (number | null)[],
): (number | null)[] {
  if (options.transform === 'share-of-total') {
    return values.map((value) => (value === null || !total ? null : toResultValue(value / total)));
  }
  if (options.transform === 'running-total') {
    const runningValues = computeRunningValues(metric, axis, cells);
    return [...runningValues, ...values.slice(runningValues.length)];
  }
  return values;
}

export function toSingleSeries(byValue: Aggregate): Cells {
  return { seriesCount: 1, aggregateGroups: byValue.merge };
}
