// Runs are immutable, so nothing that is cached here goes stale.
import { MEBIBYTE } from '@core/common/limits';
import type { DatasetField } from '@core/datasets/fields';
import { Semaphore } from 'async-mutex';
import pMap from 'p-map';

import { type Column, getColumnType } from '../../engine/table';
import { estimateBytes } from '../../memory/estimate-bytes';
import { createSharedCache } from '../../memory/shared-cache';
import { readBatched } from '../../platform/batched-read';
import { parseDocument } from '../../platform/firebase';
import { convertColumn } from '../fields/convert-column';
import {
  BATCH_COLUMN,
  type ColumnAddress,
  getColumnAddress,
  getColumnCacheKey,
  type StoredDataset,
} from '../stored-dataset';
import { decodeColumn } from './column-codec';
import { type ColumnStatistics, computeStatistics } from './column-statistics';
import { createBlankColumn } from './column-values';
import { readFormat1BatchIds } from './format-1';
import type { Run } from './manifest';
import {
  COLUMN_CONCURRENCY,
  getRunRef,
  getSegmentCollection,
  type RunDocument,
  runDocumentSchema,
} from './run-store';
import { readSegments, SEGMENT_BYTES } from './segment-documents';

/** A decoded array is a view that keeps the whole decompressed stream alive. */
function countRetainedBytes(column: Column): number {
  const view = column.type === 'number' ? column.values : column.codes;
  return estimateBytes(column) - view.byteLength + view.buffer.byteLength;
}

/** Until it is decoded, a column takes several times its size. */
const MAX_DECODING_BYTES = 64 * MEBIBYTE;
/** The unit of `decodingSemaphore`. */
const BLOCK_BYTES = MEBIBYTE / 8;
/** Format 1 did not record a column's size, which is about this many times that of its segments. */
const FORMAT_1_EXPANSION = 8;
const decodingSemaphore = new Semaphore(MAX_DECODING_BYTES / BLOCK_BYTES);

const documentCache = createSharedCache<RunDocument>();
const columnCache = createSharedCache(countRetainedBytes);
const statisticsCache = createSharedCache<ColumnStatistics>();

function loadRunDocument(datasetId: string, run: Run): Promise<RunDocument> {
  return documentCache.getOrLoad(`${datasetId}/${run.id}`, async () =>
    parseDocument(runDocumentSchema, await readBatched(getRunRef(datasetId, run.id))),
  );
}

function getCacheKey(datasetId: string, run: Run, address: ColumnAddress): string {
  return [datasetId, run.id, getColumnCacheKey(address)].join('/');
}

/** Bypasses the column cache. A column that the run lacks is converted from an earlier one, or blank. */
export async function readRunColumn(
  datasetId: string,
  run: Run,
  { key, type, conversion }: ColumnAddress,
): Promise<Column> {
  if (run.format1 && key === BATCH_COLUMN.key)
    return readFormat1BatchIds(datasetId, run.rowCount, run.format1);
  const stored = run.format1 ? undefined : (await loadRunDocument(datasetId, run)).columns[key];
  const segmentCount = run.format1 ? run.format1.segmentCounts[Number(key)] : stored?.segmentCount;
  if (!segmentCount && conversion) {
    return convertColumn(await readRunColumn(datasetId, run, conversion.source), type, conversion);
  }
  if (!segmentCount) return createBlankColumn(type, run.rowCount);

  const decodedBytes = stored?.decodedBytes ?? segmentCount * SEGMENT_BYTES * FORMAT_1_EXPANSION;
  const weight = Math.ceil(Math.min(decodedBytes, MAX_DECODING_BYTES) / BLOCK_BYTES) || 1;
  const column = await decodingSemaphore.runExclusive(async () => {
    const bytes = await readSegments(getSegmentCollection(datasetId), `${run.id}_${key}`, segmentCount);
    if (!bytes) throw new Error(`Dataset ${datasetId} lacks a segment of run ${run.id}, column ${key}`);
    return decodeColumn(bytes, stored?.decodedBytes);
  }, weight);
  if (getColumnType(column) !== type) {
    throw new TypeError(
      `Column ${key} of run ${run.id} has the type ${getColumnType(column)}, expected ${type}`,
    );
  }
  return column;
}

export function loadRunColumn(datasetId: string, run: Run, address: ColumnAddress): Promise<Column> {
  return columnCache.getOrLoad(getCacheKey(datasetId, run, address), () =>
    readRunColumn(datasetId, run, address),
  );
}

/** The columns of one run for the stored `fields`. */
export function loadRunColumns(
  dataset: StoredDataset,
  run: Run,
  fields: readonly DatasetField[],
): Promise<Column[]> {
  return pMap(fields, (field) => loadRunColumn(dataset.id, run, getColumnAddress(dataset, field)), {
    concurrency: COLUMN_CONCURRENCY,
  });
}

/** Reads no segment, except for a run of format 1. */
export async function loadRunStatistics(
  dataset: StoredDataset,
  run: Run,
  field: DatasetField,
): Promise<ColumnStatistics> {
  const address = getColumnAddress(dataset, field);
  const stored = run.format1 ? undefined : (await loadRunDocument(dataset.id, run)).columns[address.key];
  return (
    stored ??
    statisticsCache.getOrLoad(getCacheKey(dataset.id, run, address), async () =>
      computeStatistics(await readRunColumn(dataset.id, run, address)),
    )
  );
}

/** The statistics of `field` in each run of the dataset. */
export function loadFieldStatistics(
  dataset: StoredDataset,
  field: DatasetField,
): Promise<ColumnStatistics[]> {
  return Promise.all(dataset.manifest.runs.map((run) => loadRunStatistics(dataset, run, field)));
}
