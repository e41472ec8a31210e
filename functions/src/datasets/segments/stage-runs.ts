import { sum } from 'd3-array';
import pMap from 'p-map';

import type { Column } from '../../engine/table';
import { getDatabase } from '../../platform/firebase';
import { BATCH_COLUMN, type ColumnAddress, listColumnAddresses, type StoredDataset } from '../stored-dataset';
import { encodeColumn } from './column-codec';
import { computeStatistics } from './column-statistics';
import { listRowRange, takeRows } from './column-values';
import { CELL_BYTES, FORMAT_VERSION, MAX_RUN_BYTES, MAX_RUN_ROWS, type Run } from './manifest';
import {
  buildUnreferencedRun,
  COLUMN_CONCURRENCY,
  getRunRef,
  getSegmentCollection,
  getUnreferencedRunCollection,
  RUN_CONCURRENCY,
  type RunDocument,
} from './run-store';
import { writeSegments } from './segment-documents';

/** Rows to store. They are requested column by column, so they need not be in memory all at once. */
export interface RowSupply {
  rowCount: number;
  /** `index` is that of `address` in `listColumnAddresses`. Text columns are requested twice. */
  getColumn: (address: ColumnAddress, index: number) => Column | Promise<Column>;
}

/** A run that is not written yet, with the index of its first row in the supply. */
type PlannedRun = Run & { firstRow: number };

async function measureRows(dataset: StoredDataset, { rowCount, getColumn }: RowSupply): Promise<Int32Array> {
  const rowBytes = new Int32Array(rowCount).fill(dataset.fields.length * CELL_BYTES);
  for (const [index, address] of listColumnAddresses(dataset).entries()) {
    const column =
      address.type === 'text' && address !== BATCH_COLUMN ? await getColumn(address, index) : null;
    if (column?.type !== 'text') continue;
    const labelBytes = column.labels.map((label) => Buffer.byteLength(label));
    for (let row = 0; row < rowCount; row++) rowBytes[row]! += labelBytes[column.codes[row]!]!;
  }
  return rowBytes;
}

/** The row counts of as few runs as the bounds allow, as equal as the byte bound lets them be. */
export function splitIntoRuns(rowBytes: Int32Array): number[] {
  const maxRowCount = Math.ceil(rowBytes.length / Math.ceil(rowBytes.length / MAX_RUN_ROWS));
  const rowCounts: number[] = [];
  for (let start = 0, end = 0; start < rowBytes.length; start = end) {
    const maxEnd = Math.min(start + maxRowCount, rowBytes.length);
    let byteCount = 0;
    while (end < maxEnd && byteCount + rowBytes[end]! <= MAX_RUN_BYTES) byteCount += rowBytes[end++]!;
    rowCounts.push(end - start);
  }
  return rowCounts;
}

/** Writes one column of one run, and returns its entry in the run's document unless it is all blank. */
async function writeColumn(datasetId: string, run: PlannedRun, key: string, supplied: Column) {
  const column = takeRows(supplied, listRowRange(run.firstRow, run.firstRow + run.rowCount));
  const statistics = computeStatistics(column);
  if (statistics.blankCount === run.rowCount) return undefined;
  const segmentCount = await writeSegments(
    getSegmentCollection(datasetId),
    `${run.id}_${key}`,
    await encodeColumn(column),
    { runId: run.id, formatVersion: FORMAT_VERSION },
  );
  return { ...statistics, type: column.type, segmentCount };
}

/** Each run is recorded as unreferenced before its first segment exists, so it is collected whichever step fails. */
async function writeRuns(dataset: StoredDataset, supply: RowSupply, runs: PlannedRun[]): Promise<void> {
  if (runs.length === 0) return;
  const batch = getDatabase().batch();
  for (const { id } of runs)
    batch.set(getUnreferencedRunCollection().doc(id), buildUnreferencedRun(dataset.id));
  await batch.commit();

  const documents = runs.map((run): RunDocument & { run: PlannedRun } => ({ run, columns: {} }));
  async function writeColumnOfRuns(address: ColumnAddress, index: number) {
    const supplied = await supply.getColumn(address, index);
    const write = async ({ run, columns }: (typeof documents)[number]) => {
      const entry = await writeColumn(dataset.id, run, address.key, supplied);
      if (entry) columns[address.key] = entry;
    };
    await pMap(documents, write, { concurrency: RUN_CONCURRENCY });
  }
  await pMap(listColumnAddresses(dataset), writeColumnOfRuns, { concurrency: COLUMN_CONCURRENCY });
  await pMap(
    documents,
    ({ run, columns }) => getRunRef(dataset.id, run.id).set({ formatVersion: FORMAT_VERSION, columns }),
    { concurrency: RUN_CONCURRENCY },
  );
}

/** Divides `supply` into runs without writing anything. No query sees a staged run until a commit names it. */
export async function planRuns(
  dataset: StoredDataset,
  supply: RowSupply,
): Promise<{ runs: Run[]; stage: () => Promise<void> }> {
  const rowBytes = await measureRows(dataset, supply);
  let endRow = 0;
  const plannedRuns = splitIntoRuns(rowBytes).map((rowCount): PlannedRun => {
    const firstRow = endRow;
    endRow += rowCount;
    const { id } = getUnreferencedRunCollection().doc();
    return { id, rowCount, byteCount: sum(rowBytes.subarray(firstRow, endRow)), firstRow };
  });
  return {
    runs: plannedRuns.map(({ id, rowCount, byteCount }) => ({ id, rowCount, byteCount })),
    stage: () => writeRuns(dataset, supply, plannedRuns),
  };
}
