import { MAX_GROUPS } from '@core/common/limits';
import type { CrosstabResult, CrosstabRow } from '@core/queries/crosstab';
import type { Query } from '@core/queries/query';
import type { FilteredResult } from '@core/queries/results';
import { sum } from 'd3-array';

import type { ChartQuery } from '../charts/chart-query';
import { describeResultMetric } from '../metrics/metric';
import type { Steps } from '../steps';
import { createRowSet, createTotalSet } from './cell-sets';
import { COLUMN_PLANNERS } from './column-plans';
import { countLeafRows, type Cube } from './cube';
import { createPivot, describeDimension, type MergedPivot } from './pivot';
import { listPresentGroups, type Presence } from './presence';
import { createRowBatch } from './row-batches';
import { createRowComparator } from './row-order';
import { type RowReference, selectRowWindow } from './row-window';

export type CrosstabData = Omit<CrosstabResult, keyof FilteredResult>;

/** Headers times columns. Past it, more of the pivot's values are merged into Other. */
const MAX_PIVOT_COLUMN_COUNT = 300;

function resolvePivot(
  cube: Cube,
  presences: readonly Presence[],
  { pivot, columns }: Query<'crosstab'>,
): MergedPivot | null {
  if (!pivot) return null;
  const dimension = cube.dimensions.at(-1)!;
  const maxHeaderCount = Math.min(
    (dimension.field.type === 'text' ? pivot.maxTextHeaderCount : undefined) ??
      pivot.maxHeaderCount ??
      MAX_GROUPS,
    Math.floor(MAX_PIVOT_COLUMN_COUNT / columns.length),
  );
  return createPivot(
    cube,
    dimension,
    listPresentGroups(presences, [dimension], dimension.byValue),
    maxHeaderCount,
  );
}

/** Puts the rows of all levels back into the order of `references`. */
function interleaveRows(references: readonly RowReference[], rowsByLevel: CrosstabRow[][]): CrosstabRow[] {
  const nextIndexes = rowsByLevel.map(() => 0);
  return references.map(({ levelIndex, childCount }) => ({
    ...rowsByLevel[levelIndex]![nextIndexes[levelIndex]!++]!,
    ...(childCount !== undefined && { childCount }),
  }));
}

/** `cube` has the query's row dimensions and then its pivot. `metricQueries` are parallel to its metrics. */
export function* computeCrosstab(
  cube: Cube,
  metricQueries: readonly ChartQuery[],
  query: Query<'crosstab'>,
): Steps<CrosstabData> {
  const { columns, order } = query;
  const plans = columns.map((column) =>
    COLUMN_PLANNERS[column.calculation](cube, metricQueries[column.metricIndex]!, column),
  );
  const presences = [
    { counts: countLeafRows(cube, cube.query.selection), ignoredFieldNames: [] },
    ...plans.flatMap((plan) => plan.presences ?? []),
  ];
  const pivot = resolvePivot(cube, presences, query);
  yield;

  const sortPlan = plans[order?.columnIndex ?? 0]!;
  const readSortColumn = sortPlan.createReader();
  const rowDimensions = cube.dimensions.slice(0, query.dimensions.length);
  const rankedLevels = rowDimensions.map((_dimension, index) => {
    const groups = listPresentGroups(
      presences,
      rowDimensions.slice(0, index + 1),
      cube.levels[index]!.groups,
    );
    return { groups, compare: createRowComparator(cube, index, groups, { order, pivot, readSortColumn }) };
  });
  const valuesPerRow = columns.length * (1 + (pivot?.headers.length ?? 0));
  const { references, ...paging } = selectRowWindow(cube, rankedLevels, query, valuesPerRow);

  const totalBatch = createRowBatch(cube, createTotalSet(cube), pivot);
  const batches = rowDimensions.map((_dimension, index) => {
    const groups = references.filter(({ levelIndex }) => levelIndex === index).map(({ group }) => group);
    return createRowBatch(cube, createRowSet(cube, index, Int32Array.from(groups)), pivot);
  });
  for (const plan of plans) {
    yield;
    const readColumn = plan === sortPlan ? readSortColumn : plan.createReader();
    for (const batch of [totalBatch, ...batches]) batch.addColumn(readColumn);
  }

  return {
    dimensions: rowDimensions.map(describeDimension),
    ...(pivot && {
      pivot: { dimension: describeDimension(pivot), headers: pivot.headers, otherCount: pivot.otherCount },
    }),
    metrics: metricQueries.map(({ table, metric }) => describeResultMetric(table, metric)),
    columns: columns.map((column, index) => ({ ...column, ...plans[index]!.description })),
    ...(order && { order }),
    rows: interleaveRows(
      references,
      batches.map((batch) => batch.listRows()),
    ),
    total: totalBatch.listRows()[0]!,
    nestedGroupCount: sum(rankedLevels, ({ groups }) => groups.length),
    ...paging,
  };
}
