import type { Operands } from '@core/queries/crosstab';
import { type FilteredResult, OTHER_LABEL } from '@core/queries/results';
import type { WaterfallResult, WaterfallStep, WaterfallValues } from '@core/queries/waterfall';
import { fsum, sort } from 'd3-array';

import { type CellSet, createTotalSet, selectGroups } from '../crosstab/cell-sets';
import { countLeafRows, type Cube } from '../crosstab/cube';
import { describeDimension } from '../crosstab/pivot';
import { groupSeparately } from '../dictionary';
import { mergeCounts } from '../kernels/accumulate';
import { listAllRows } from '../kernels/filter-rows';
import { sortRange } from '../kernels/sort-range';
import { describeResultMetric, isExtensiveExpression } from '../metrics/metric';
import { compareByValue } from '../summary/group-order';
import type { Grouping } from '../table';
import { resolveBase } from './bases';

export type WaterfallData = Omit<WaterfallResult, keyof FilteredResult>;
type BaseReader = NonNullable<ReturnType<typeof resolveBase>['reader']>;

/** Of the sum of the groups' magnitudes: a smaller discrepancy is floating-point residue. */
const RELATIVE_TOLERANCE = 1e-9;

function fillBlanks(operands: Operands | null | undefined): WaterfallValues {
  return { base: operands?.base ?? 0, current: operands?.current ?? 0 };
}

/** A distinct count or a closing balance adds up over some dimensions and not over others. */
function addsUpTo(total: WaterfallValues, parts: readonly WaterfallValues[]): boolean {
  return (['base', 'current'] as const).every((side) => {
    const values = parts.map((part) => part[side]);
    return Math.abs(fsum(values) - total[side]) <= RELATIVE_TOLERANCE * fsum(values, Math.abs);
  });
}

function listSteps(cube: Cube, { readOperands, selection }: BaseReader, topCount: number): WaterfallStep[] {
  const dimension = cube.dimensions[0]!;
  const readGroups = (byCell: Grouping) => {
    const set: CellSet = { ...createTotalSet(cube), cellCount: byCell.groupCount, byCell };
    return readOperands(set).map(fillBlanks);
  };

  const byLeaf = readGroups(groupSeparately(cube.byRow.groupCount));
  const differences = Float64Array.from(byLeaf, ({ base, current }) => current - base);
  const leaves = listAllRows(byLeaf.length).filter(
    (leaf) => byLeaf[leaf]!.base !== 0 || byLeaf[leaf]!.current !== 0,
  );
  const hasOther = leaves.length > topCount + 1;
  const byMagnitude = compareByValue(cube.levels[0]!, differences.map(Math.abs), 'desc');
  const largest = sortRange(leaves, byMagnitude, 0, hasOther ? topCount : leaves.length);
  const namedLeaves = sort(largest, (leaf) => -differences[leaf]!);

  const byStep = selectGroups(Int32Array.from(namedLeaves), byLeaf.length);
  const values = readGroups(byStep);
  const rowCounts = mergeCounts(countLeafRows(cube, selection), byStep);
  const headers = namedLeaves.map((leaf): Pick<WaterfallStep, 'label' | 'other'> => ({
    label: dimension.getLabel(dimension.byValue.codes[leaf]!),
  }));
  if (hasOther) headers.push({ label: OTHER_LABEL, other: true });
  return headers.map((header, index) => ({ ...header, ...values[index]!, rowCount: rowCounts[index]! }));
}

/** `cube` has one dimension, so each of its leaves is a group. */
export function computeWaterfall(cube: Cube, topCount: number): WaterfallData {
  const { table, metric } = cube.query;
  const { description, reader } = resolveBase(cube);
  const data: WaterfallData = {
    dimensions: [describeDimension(cube.dimensions[0]!)],
    metric: describeResultMetric(table, metric),
    ...description,
    total: null,
    steps: [],
  };
  const { base = null, current = null } = reader?.readOperands(createTotalSet(cube))[0] ?? {};
  if (!reader || base === null || current === null) return data;

  const total = { base, current };
  const steps = isExtensiveExpression(metric.expression) ? listSteps(cube, reader, topCount) : [];
  return { ...data, total, steps: addsUpTo(total, steps) ? steps : [] };
}
