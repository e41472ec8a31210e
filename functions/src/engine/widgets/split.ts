import { MAX_SERIES } from '@core/limits';
import type { Series } from '@core/results';

import { aggregateRows } from '../aggregate';
import { groupByValue } from '../dictionary';
import { crossGroupings } from '../kernels/cross-groupings';
import type { Column } from '../table';
import { type Axis, type Cells, readValues, transformValues } from './axis';
import { aggregateByValue, type ChartQuery } from './chart-query';
import { createRankedAxis } from './ranked-axis';

/** The top values of `splitColumn` and Other, each with a value for every group of the dimension's axis. */
export function computeSeries(
  query: ChartQuery,
  splitColumn: Column,
  { column, axis, total }: { column: Column; axis: Axis; total: number | null },
): Series[] {
  const { table, selection, measure } = query;
  const seriesAxis = createRankedAxis(splitColumn, aggregateByValue(query, splitColumn), {
    sort: 'largest',
    topCount: MAX_SERIES - 1,
  });
  const seriesCount = seriesAxis.headers.length;
  const cells: Cells = {
    seriesCount,
    aggregateGroups: (groups) => {
      const byCell = crossGroupings(
        selection.rows,
        { rowCodes: groupByValue(column).codes, merged: groups },
        {
          rowCodes: groupByValue(splitColumn).codes,
          merged: { ...seriesAxis.groups, groupCount: seriesCount },
        },
      );
      return aggregateRows(table, selection, byCell, measure);
    },
  };
  const values = transformValues(
    query,
    { axis, cells, total },
    readValues(cells.aggregateGroups(axis.groups), measure, axis.isContinuous),
  );
  return seriesAxis.headers.map((header, series) => ({
    ...header,
    values: axis.headers.map((_header, group) => values[group * seriesCount + series]!),
  }));
}
