import type { FieldType } from '@core/datasets/fields';
import { MEBIBYTE } from '@core/common/limits';
import { LRUCache } from 'lru-cache';
import pMap from 'p-map';

import type { Column, Table } from '../engine/table';
import { concatenateColumns } from './segments/concatenate-columns';
import type { Run } from './segments/manifest';
import { COLUMN_CONCURRENCY, readRunColumn } from './segments/segment-store';
import type { StoredDataset } from './stored-dataset';

const CACHE_BYTES = 320 * MEBIBYTE;
const ENTRY_OVERHEAD_BYTES = 1024;
const STRING_OVERHEAD_BYTES = 32;
const MAX_TRACKED_COLUMNS = 10_000;

interface ColumnLocation {
  datasetId: string;
  runs: readonly Run[];
  columnIndex: number;
  type: FieldType;
}

function estimateColumnBytes(column: Column): number {
  if (column.type === 'number') return column.values.buffer.byteLength;
  const dictionaryBytes =
    column.type === 'date'
      ? column.days.byteLength
      : column.labels.reduce((bytes, label) => bytes + STRING_OVERHEAD_BYTES + 2 * label.length, 0);
  return column.codes.buffer.byteLength + dictionaryBytes;
}

/** Runs are immutable, so entries never go stale. Concurrent fetches of one key share one read. */
const columnCache = new LRUCache<string, Column, ColumnLocation>({
  maxSize: CACHE_BYTES,
  sizeCalculation: (column) => ENTRY_OVERHEAD_BYTES + estimateColumnBytes(column),
  fetchMethod: (_key, _staleColumn, { context }) => readColumn(context),
  // A read whose entry is evicted while it is in flight must still answer its callers.
  ignoreFetchAbort: true,
});

/** By dataset and column: the cache keys of the version that was loaded last. */
const latestCacheKeys = new LRUCache<string, Set<string>>({ max: MAX_TRACKED_COLUMNS });

function getCacheKey({ datasetId, columnIndex, runs }: ColumnLocation): string {
  return [datasetId, columnIndex, ...runs.map((run) => run.id)].join('/');
}

function splitByRun(location: ColumnLocation): ColumnLocation[] {
  return location.runs.map((run) => ({ ...location, runs: [run] }));
}

/** Otherwise each append would leave a full copy of the column that no query asks for again. */
function evictOtherVersions(location: ColumnLocation): void {
  const columnId = `${location.datasetId}/${location.columnIndex}`;
  const keys = new Set([location, ...splitByRun(location)].map(getCacheKey));
  for (const key of latestCacheKeys.get(columnId) ?? []) if (!keys.has(key)) columnCache.delete(key);
  latestCacheKeys.set(columnId, keys);
}

function fetchColumn(location: ColumnLocation): Promise<Column> {
  return columnCache.forceFetch(getCacheKey(location), { context: location });
}

/** Each run is also cached alone, so after an append only the new run is read. */
async function readColumn(location: ColumnLocation): Promise<Column> {
  const { datasetId, runs, columnIndex, type } = location;
  const [firstRun] = runs;
  if (firstRun && runs.length === 1) return readRunColumn(datasetId, firstRun, columnIndex);
  return concatenateColumns(type, await Promise.all(splitByRun(location).map(fetchColumn)));
}

/** Loads the stored fields whose exact names are in `fieldNames`, at the version that `dataset` describes. */
export async function loadTable(
  dataset: StoredDataset,
  fieldNames: Iterable<string> = dataset.fields.map((field) => field.name),
): Promise<Table> {
  const { id: datasetId, fields, manifest, rowCount } = dataset;
  const requestedNames = new Set(fieldNames);
  const entries = await pMap(
    [...fields.entries()].filter(([, field]) => requestedNames.has(field.name)),
    async ([columnIndex, { name, type }]) => {
      const location = { datasetId, runs: manifest.runs, columnIndex, type };
      evictOtherVersions(location);
      return [name, await fetchColumn(location)] as const;
    },
    { concurrency: COLUMN_CONCURRENCY },
  );
  return { rowCount, fields, columns: new Map(entries) };
}
