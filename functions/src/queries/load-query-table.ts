import { loadCalculatedTable } from '../analysis/calculated-table';
import type { StoredDataset } from '../datasets/stored-dataset';
import type { Table } from '../engine/table';

/** Twelve columns of a full dataset: 19 MB if all hold numbers. */
const MAX_CONCURRENT_CELL_COUNT = 2_400_000;

let latestLargeLoad: Promise<unknown> = Promise.resolve();

/**
 * The one place where queries get columns. Large tables load one at a time: a table holds its
 * columns even once the cache has evicted them, so concurrent ones could exhaust the memory.
 */
export function loadQueryTable(dataset: StoredDataset, fieldNames: readonly string[]): Promise<Table> {
  const load = () => loadCalculatedTable(dataset, fieldNames);
  if (dataset.rowCount * fieldNames.length <= MAX_CONCURRENT_CELL_COUNT) return load();
  const table = latestLargeLoad.then(load);
  latestLargeLoad = Promise.allSettled([table]).then(() => undefined);
  return table;
}
