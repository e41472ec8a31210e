import { loadSchema } from '@core/datasets/loads';
import type { DatasetStamp } from '@core/queries/results';

import { getLoadCollection } from '../datasets/stored-dataset';
import { createSharedCache } from '../memory/shared-cache';
import { parseDocument } from '../platform/firebase';
import { limitReadDuration } from '../platform/read-timeout';

/** The latest entry of the history is nearly always the load, so it is read alone first. */
const READ_LIMITS = [1, 50];

const loadEntrySchema = loadSchema.pick({ mode: true, createdAt: true, undoneAt: true });
const latestLoads = createSharedCache<{ createdAt: number }>();

async function readLatestLoad({ datasetId, dataUpdatedAt }: DatasetStamp): Promise<{ createdAt: number }> {
  const history = getLoadCollection(datasetId).orderBy('version', 'desc');
  for (const limit of READ_LIMITS) {
    const { docs } = await limitReadDuration(history.limit(limit).get());
    const load = docs
      .map((snapshot) => parseDocument(loadEntrySchema, snapshot))
      .find(({ mode, undoneAt }) => mode !== 'edit' && undoneAt === null);
    if (load) return load;
  }
  return { createdAt: dataUpdatedAt };
}

/** When the dataset's latest rows came. An edit or an undo also moves `dataUpdatedAt`, but completes no day. */
export async function readLatestLoadTime(stamp: DatasetStamp): Promise<number> {
  const { createdAt } = await latestLoads.getOrLoad(`${stamp.datasetId}/${stamp.datasetVersion}`, () =>
    readLatestLoad(stamp),
  );
  return Math.min(createdAt, stamp.dataUpdatedAt);
}

/** Whether the last load up to `datasetVersion` has been undone. */
export async function isLoadUndone(datasetId: string, datasetVersion: number): Promise<boolean> {
  const history = getLoadCollection(datasetId)
    .where('version', '<=', datasetVersion)
    .orderBy('version', 'desc');
  const { docs } = await limitReadDuration(history.limit(1).get());
  return docs.some((snapshot) => parseDocument(loadEntrySchema, snapshot).undoneAt !== null);
}
