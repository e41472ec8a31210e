import { collection, getDocsFromServer, limit, orderBy, query, startAfter, where } from 'firebase/firestore';

import { getFirebase, getFunctionUrl } from '@/lib/firebase';
import { ROWS_PER_PAGE } from '@core/common/limits';
import { type Dataset, getRowCells, rowSchema } from '@core/datasets/datasets';
import type { CellValue } from '@core/datasets/fields';
import { type Load, type LoadMode, loadSchema, MAX_LISTED_LOADS } from '@core/datasets/loads';

import { bindCallable } from './bind-callable';

/** The server's own limit for reading and storing a load. */
export const LOAD_TIMEOUT_MS = 540_000;
/** For calls that may have to read a whole dataset. */
export const WHOLE_DATASET = { timeoutMs: 120_000 };

export const createDataset = bindCallable('createDataset');
export const renameDataset = bindCallable('renameDataset');
export const getDatasetUsage = bindCallable('getDatasetUsage');
export const archiveDataset = bindCallable('archiveDataset');
export const restoreDataset = bindCallable('restoreDataset');
export const appendRows = bindCallable('appendRows');
export const getEditableRows = bindCallable('getEditableRows');
export const findRows = bindCallable('findRows', WHOLE_DATASET);
export const editRows = bindCallable('editRows', WHOLE_DATASET);
export const undoLoad = bindCallable('undoLoad', WHOLE_DATASET);
export const setDatasetKey = bindCallable('setDatasetKey', WHOLE_DATASET);
export const setMainDate = bindCallable('setMainDate');
export const getDatasetLimits = bindCallable('getDatasetLimits');
export const deleteArchivedDataset = bindCallable('deleteArchivedDataset');

function getSubcollection(datasetId: string, name: 'rows' | 'loads') {
  return collection(getFirebase().firestore, 'datasets', datasetId, name);
}

/** Row documents at or past `syncedRowCount` are left from earlier loads, so they are excluded. */
export async function readRowPage(
  dataset: Dataset,
  pageIndex: number,
  syncedRowCount: number,
): Promise<CellValue[][]> {
  const { docs } = await getDocsFromServer(
    query(
      getSubcollection(dataset.id, 'rows'),
      where('position', '<', syncedRowCount),
      orderBy('position'),
      startAfter(pageIndex * ROWS_PER_PAGE - 1),
      limit(ROWS_PER_PAGE),
    ),
  );
  return docs.map((snapshot) => getRowCells(rowSchema.parse(snapshot.data()), dataset.fields));
}

/** Newest first. */
export async function readLoads(datasetId: string): Promise<Load[]> {
  const { docs } = await getDocsFromServer(
    query(getSubcollection(datasetId, 'loads'), orderBy('version', 'desc'), limit(MAX_LISTED_LOADS)),
  );
  return docs.map((snapshot) => loadSchema.parse({ ...snapshot.data(), id: snapshot.id }));
}

/** Without `key`, the command reads it from an environment variable. */
export function buildLoaderCommand(datasetId: string, mode: LoadMode, key = '$TALLGRASS_KEY'): string {
  return [
    'curl --fail-with-body',
    `-H "Authorization: Bearer ${key}"`,
    '-H "Content-Type: text/csv"',
    '--data-binary @data.csv',
    `"${getFunctionUrl('load')}?datasetId=${datasetId}&mode=${mode}"`,
  ].join(' \\\n  ');
}
