import type { ScatterBin } from '@core/queries/scatter';
import { bisectRight, extent } from 'd3-array';

import { listBinEdges } from '../charts/bin-axis';
import type { Cloud } from './relation';

/** A bin is then about ten points wide and high on a phone. */
const TARGET_BIN_COUNTS = { x: 28, y: 20 };
/** Limits the bins of a coordinate that has one value only. */
const MAX_DECIMAL_PLACES = 9;

function listEdges(values: Float64Array, binCount: number): number[] {
  const [min = 0, max = 0] = extent(values);
  return listBinEdges(min, max, values.every(Number.isInteger) ? 0 : MAX_DECIMAL_PLACES, binCount);
}

/** Merges the points of each cell of a round grid, but for `keptIndexes` and any that is alone in its cell. */
export function binCloud(
  cloud: Cloud,
  keptIndexes: readonly number[],
): { bins: ScatterBin[]; singleIndexes: number[] } {
  const xEdges = listEdges(cloud.x, TARGET_BIN_COUNTS.x);
  const yEdges = listEdges(cloud.y, TARGET_BIN_COUNTS.y);
  const cells = new Map<number, { bin: ScatterBin; firstIndex: number }>();
  for (let index = 0; index < cloud.x.length; index++) {
    if (keptIndexes.includes(index)) continue;
    const column = bisectRight(xEdges, cloud.x[index]!);
    const row = bisectRight(yEdges, cloud.y[index]!);
    const key = column * yEdges.length + row;
    const cell = cells.get(key);
    if (cell) cell.bin.groupCount++;
    else {
      const bin: ScatterBin = {
        x: [xEdges[column - 1]!, xEdges[column]!],
        y: [yEdges[row - 1]!, yEdges[row]!],
        groupCount: 1,
      };
      cells.set(key, { bin, firstIndex: index });
    }
  }
  const filledCells = [...cells.values()];
  return {
    bins: filledCells.flatMap(({ bin }) => (bin.groupCount > 1 ? bin : [])),
    singleIndexes: filledCells.flatMap(({ bin, firstIndex }) => (bin.groupCount === 1 ? firstIndex : [])),
  };
}
