import { SERIES_COUNTS } from '@core/common/limits';
import type { Series } from '@core/queries/results';

import { type Aggregate, aggregateRows } from '../aggregate';
import { getPairs, hasFewPairs } from '../composite-groupings';
import { groupByValue } from '../dictionary';
import { crossGroupings, mergeGroupings } from '../kernels/regroup-rows';
import { countSelectedRows } from '../scans';
import type { Column, Grouping } from '../table';
import { type Axis, type Cells, readValues, transformValues } from './axis';
import type { ChartQuery } from './chart-query';
import { createRankedAxis } from './ranked-axis';

/** What a split chart aggregates: the selected rows, or their states by pair of dimension and split value. */
interface SplitSource {
  splitColumn: Column;
  byDimension: Grouping;
  bySplit: Grouping;
  /** `grouping.codes` is indexed by item. */
  aggregateItems: (grouping: Grouping) => Aggregate;
}

/** With few enough pairs, one scan of the rows serves the groups, the series and their cells. */
export function createSplitSource(
  { table, selection, metric }: ChartQuery,
  column: Column,
  splitColumn: Column,
): SplitSource {
  const byDimension = groupByValue(column);
  const bySplit = groupByValue(splitColumn);
  const aggregateItems = (grouping: Grouping) => aggregateRows(table, selection, grouping, metric);
  if (!hasFewPairs(byDimension, bySplit, countSelectedRows(selection))) {
    return { splitColumn, byDimension, bySplit, aggregateItems };
  }
  const { byRow, toOuter, toInner } = getPairs(byDimension, bySplit);
  return { splitColumn, byDimension: toOuter, bySplit: toInner, aggregateItems: aggregateItems(byRow).merge };
}

/** The top values of the split column and Other, each with a value for every group of `axis`. */
export function computeSeries(
  query: ChartQuery,
  { splitColumn, byDimension, bySplit, aggregateItems }: SplitSource,
  { axis, total }: { axis: Axis; total: number | null },
): Series[] {
  const seriesAxis = createRankedAxis(splitColumn, aggregateItems(bySplit), {
    topCount: query.options.seriesCount ?? SERIES_COUNTS.default,
  });
  const seriesCount = seriesAxis.headers.length;
  if (seriesCount === 0) return [];
  // Values without selected rows add nothing, so they may join the last series.
  const seriesCodes = seriesAxis.groups.codes.map((series) => Math.min(series, seriesCount - 1));
  const bySeries = mergeGroupings(bySplit, { codes: seriesCodes, groupCount: seriesCount });
  const cells: Cells = {
    seriesCount,
    aggregateGroups: (groups) =>
      aggregateItems(crossGroupings(mergeGroupings(byDimension, groups), bySeries)),
  };
  const values = transformValues(
    query,
    { axis, cells, total },
    readValues(cells.aggregateGroups(axis.groups), query.metric, axis.isContinuous),
  );
  return seriesAxis.headers.map((header, series) => ({
    ...header,
    values: axis.headers.map((_header, group) => values[group * seriesCount + series]!),
  }));
}
