import type { FilteredResult } from '@core/queries/results';
import { MAX_SCATTER_POINTS, type ScatterPoint, type ScatterResult } from '@core/queries/scatter';
import { range, sort } from 'd3-array';

import { computeTotal } from '../aggregate';
import { readValues } from '../charts/axis';
import { aggregateLeaves, countLeafRows, type Cube, isPartialPeriod } from '../crosstab/cube';
import { describeDimension } from '../crosstab/pivot';
import { listAllRows } from '../kernels/filter-rows';
import { describeResultMetric, type Metric } from '../metrics/metric';
import type { Steps } from '../steps';
import { binCloud } from './bins';
import { analyzeCloud } from './relation';

export type ScatterData = Omit<ScatterResult, keyof FilteredResult>;

/** `values` are by leaf. */
function readMetric(cube: Cube, metric: Metric) {
  const aggregate = aggregateLeaves(cube, { ...cube.query, metric });
  return {
    description: describeResultMetric(cube.query.table, metric),
    total: computeTotal(aggregate),
    values: readValues(aggregate, metric, false),
  };
}

/** `cube` has one dimension, so each of its leaves is a group. */
export function* computeScatter(
  cube: Cube,
  xMetric: Metric,
  yMetric: Metric,
  { listsBinLabels }: { listsBinLabels: boolean },
): Steps<ScatterData> {
  const dimension = cube.dimensions[0]!;
  const x = readMetric(cube, xMetric);
  yield;
  const y = readMetric(cube, yMetric);
  yield;

  const rowCounts = countLeafRows(cube, cube.query.selection);
  const getLabel = (leaf: number) => dimension.getLabel(dimension.byValue.codes[leaf]!);
  const presentLeaves = listAllRows(rowCounts.length).filter((leaf) => rowCounts[leaf]! > 0);
  // The sums of a partial period would pass for an outlier.
  const leaves = presentLeaves.filter(
    (leaf) =>
      x.values[leaf] !== null && y.values[leaf] !== null && !isPartialPeriod(dimension, getLabel(leaf)),
  );
  const cloud = {
    x: Float64Array.from(leaves, (leaf) => x.values[leaf]!),
    y: Float64Array.from(leaves, (leaf) => y.values[leaf]!),
  };
  const { outlierIndexes, fit } = analyzeCloud(cloud);
  yield;

  const { bins, singleIndexes } =
    leaves.length > MAX_SCATTER_POINTS
      ? binCloud(cloud, outlierIndexes, listsBinLabels ? (index) => getLabel(leaves[index]!) : undefined)
      : { bins: [], singleIndexes: range(leaves.length).filter((index) => !outlierIndexes.includes(index)) };
  const toPoint = (index: number): ScatterPoint => ({
    label: getLabel(leaves[index]!),
    x: cloud.x[index]!,
    y: cloud.y[index]!,
    rowCount: rowCounts[leaves[index]!]!,
  });
  return {
    dimensions: [describeDimension(dimension)],
    metrics: [x.description, y.description],
    totals: [x.total, y.total],
    points: [...outlierIndexes, ...sort(singleIndexes, (index) => cloud.x[index])].map(toPoint),
    outlierCount: outlierIndexes.length,
    bins,
    groupCount: leaves.length,
    omittedCount: presentLeaves.length - leaves.length,
    ...(fit && { fit }),
  };
}
