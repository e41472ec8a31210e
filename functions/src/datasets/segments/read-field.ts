// What the runs tell of a stored field without its whole column in memory. It applies no row rules.
import type { CellValue, DatasetField } from '@core/datasets/fields';
import { bisectLeft, extent, max, pairs, sum } from 'd3-array';

import { readCell } from '../../engine/dictionary';
import type { Column } from '../../engine/table';
import { createSharedCache } from '../../memory/shared-cache';
import { runInTimeSlice, runInTimeSlices } from '../../platform/time-slices';
import { getColumnAddress, type StoredDataset } from '../stored-dataset';
import type { ColumnStatistics } from './column-statistics';
import { takeRows } from './column-values';
import { concatenateInSteps } from './concatenate-columns';
import { locateRuns } from './manifest';
import { loadFieldStatistics, loadRunColumn } from './read-runs';

interface FieldTotals {
  blankCount: number;
  /** `min` and `max` are null unless the field is a number field with at least one value. */
  min: number | null;
  max: number | null;
  decimalPlaces: number;
  textLength: number;
  decodedBytes: number;
  /** Runs count their distinct values separately, so the field's count is only known to be within these. */
  distinctCounts: { min: number; max: number };
}

const totalsCache = createSharedCache<FieldTotals>();

/** Whether each run's values are above those of the run before it, as ids and times mostly are. */
function areRunsAscending(runs: readonly ColumnStatistics[]): boolean {
  return pairs(runs).every(
    ([left, right]) => left.max !== null && right.min !== null && left.max < right.min,
  );
}

export function loadFieldTotals(dataset: StoredDataset, field: DatasetField): Promise<FieldTotals> {
  return totalsCache.getOrLoad([dataset.id, dataset.version, field.id].join('/'), async () => {
    const runs = await loadFieldStatistics(dataset, field);
    const distinctCounts = runs.map(({ distinctCount }) => distinctCount);
    const bounds = field.type === 'number' ? runs.flatMap((run) => [run.min, run.max]) : [];
    const [minValue = null, maxValue = null] = extent(bounds.filter((bound) => typeof bound === 'number'));
    return {
      min: minValue,
      max: maxValue,
      decimalPlaces: max(runs, ({ decimalPlaces }) => decimalPlaces) ?? 0,
      blankCount: sum(runs, ({ blankCount }) => blankCount),
      textLength: sum(runs, ({ textLength }) => textLength),
      decodedBytes: sum(runs, ({ decodedBytes }) => decodedBytes),
      distinctCounts: {
        min: areRunsAscending(runs) ? sum(distinctCounts) : (max(distinctCounts) ?? 0),
        max: sum(distinctCounts),
      },
    };
  });
}

/** The cells at `positions`, in that order. It loads only the runs that hold them, one at a time. */
export async function readStoredCells(
  dataset: StoredDataset,
  field: DatasetField,
  positions: Int32Array,
): Promise<CellValue[]> {
  const cells = new Array<CellValue>(positions.length);
  for (const { run, firstPosition, endPosition } of locateRuns(dataset.manifest.runs)) {
    const isInRun = (position: number) => position >= firstPosition && position < endPosition;
    if (!positions.some(isInRun)) continue;
    const column = await loadRunColumn(dataset.id, run, getColumnAddress(dataset, field));
    positions.forEach((position, index) => {
      if (isInRun(position)) cells[index] = readCell(column, position - firstPosition);
    });
  }
  return cells;
}

/** The column of the ascending `positions`. It loads one run at a time, and passes each run's share to `checkPart`. */
export async function readStoredRows(
  dataset: StoredDataset,
  field: DatasetField,
  positions: Int32Array,
  checkPart: (part: Column) => void,
): Promise<Column> {
  const parts: Column[] = [];
  for (const { run, firstPosition, endPosition } of locateRuns(dataset.manifest.runs)) {
    const rows = positions
      .subarray(bisectLeft(positions, firstPosition), bisectLeft(positions, endPosition))
      .map((position) => position - firstPosition);
    if (rows.length === 0) continue;
    const column = await loadRunColumn(dataset.id, run, getColumnAddress(dataset, field));
    const part = await runInTimeSlice(() => takeRows(column, rows));
    checkPart(part);
    parts.push(part);
  }
  return runInTimeSlices(concatenateInSteps(field.type, parts));
}
