import { MAX_VALUES_PER_FILTER } from '@core/common/limits';
import type { ScatterBin } from '@core/queries/scatter';
import { bisectRight, extent, sort } from 'd3-array';

import { listBinEdges } from '../charts/bin-axis';
import type { Cloud } from './relation';

/** A bin is then about ten points wide and high on a phone. */
const TARGET_BIN_COUNTS = { x: 28, y: 20 };
/** Limits the bins of a coordinate that has one value only. */
const MAX_DECIMAL_PLACES = 9;
/** The limit on the JSON length of all bins' labels together. */
const MAX_LABEL_CHARACTERS = 40_000;

type LabelReader = (index: number) => string | null;

function listEdges(values: Float64Array, binCount: number): number[] {
  const [min = 0, max = 0] = extent(values);
  return listBinEdges(min, max, values.every(Number.isInteger) ? 0 : MAX_DECIMAL_PLACES, binCount);
}

interface Cell extends Pick<ScatterBin, 'x' | 'y'> {
  indexes: number[];
}

/** Cells with the fewest groups get their labels first, since readers drill into those most. */
function createBins(cells: readonly Cell[], getLabel: LabelReader | undefined): ScatterBin[] {
  let characterCount = 0;
  return sort(cells, ({ indexes }) => indexes.length).map(({ indexes, ...bounds }) => {
    const bin = { ...bounds, groupCount: indexes.length };
    if (!getLabel || indexes.length > MAX_VALUES_PER_FILTER || characterCount > MAX_LABEL_CHARACTERS)
      return bin;
    const labels = indexes.map(getLabel);
    characterCount += JSON.stringify(labels).length;
    return characterCount > MAX_LABEL_CHARACTERS ? bin : { ...bin, labels };
  });
}

/**
 * Merges the points of each cell of a round grid, but for `keptIndexes` and any that is alone in its cell. Without
 * `getLabel`, no bin lists its groups.
 */
export function binCloud(
  cloud: Cloud,
  keptIndexes: readonly number[],
  getLabel?: LabelReader,
): { bins: ScatterBin[]; singleIndexes: number[] } {
  const xEdges = listEdges(cloud.x, TARGET_BIN_COUNTS.x);
  const yEdges = listEdges(cloud.y, TARGET_BIN_COUNTS.y);
  const cells = new Map<number, Cell>();
  for (let index = 0; index < cloud.x.length; index++) {
    if (keptIndexes.includes(index)) continue;
    const column = bisectRight(xEdges, cloud.x[index]!);
    const row = bisectRight(yEdges, cloud.y[index]!);
    const key = column * yEdges.length + row;
    const cell = cells.get(key);
    if (cell) cell.indexes.push(index);
    else
      cells.set(key, {
        x: [xEdges[column - 1]!, xEdges[column]!],
        y: [yEdges[row - 1]!, yEdges[row]!],
        indexes: [index],
      });
  }
  const filledCells = [...cells.values()];
  return {
    bins: createBins(
      filledCells.filter(({ indexes }) => indexes.length > 1),
      getLabel,
    ),
    singleIndexes: filledCells.flatMap(({ indexes }) => (indexes.length === 1 ? indexes : [])),
  };
}
