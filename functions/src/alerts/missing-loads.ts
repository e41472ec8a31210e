import { MS_PER_MINUTE } from '@core/time/calendar';
import { createZonedDayConverter } from '@core/time/time-zone';

import { readTimeZone } from '../datasets/loads/load-target';
import { findDataset, type StoredDataset } from '../datasets/stored-dataset';
import { predictNextLoad } from '../findings/load-rhythm';
import { readLoadTimes } from '../findings/overdue-loads';
import { buildDueTime, type DueWork } from '../platform/due-work';
import { getDatabase } from '../platform/firebase';
import { createLoadNotices, getLoadNoticeCollection } from './load-notices';

/** No rhythm makes a load overdue sooner, so the history of a punctual nightly load is never read. */
const FIRST_CHECK_DELAY_MS = 27 * 60 * MS_PER_MINUTE;

/** `loadChecks/{datasetId}` holds nothing but its due time, which each load moves on. */
export async function scheduleLoadCheck(datasetId: string, loadedAt: number): Promise<void> {
  await getDatabase()
    .collection('loadChecks')
    .doc(datasetId)
    .set(buildDueTime(loadedAt + FIRST_CHECK_DELAY_MS));
}

/** Null unless a loader feeds the dataset in a rhythm. Whoever imports by hand is not chased by mail. */
async function findOverdueTime({ id, workspaceId }: StoredDataset): Promise<number | null> {
  const keys = await getDatabase().collection('loaderKeys').where('datasetId', '==', id).limit(1).get();
  if (keys.empty) return null;
  const toZonedDay = createZonedDayConverter(await readTimeZone(workspaceId));
  return predictNextLoad(await readLoadTimes(id), toZonedDay)?.overdueAt ?? null;
}

async function hasNoticeSinceLastLoad({ id, updatedAt }: StoredDataset): Promise<boolean> {
  const notices = getLoadNoticeCollection()
    .where('datasetId', '==', id)
    .where('dataUpdatedAt', '==', updatedAt);
  return !(await notices.limit(1).get()).empty;
}

export async function checkNextLoad(work: DueWork): Promise<unknown> {
  const dataset = await findDataset(work.snapshot.id);
  const overdueAt = dataset?.archivedAt === null ? await findOverdueTime(dataset) : null;
  if (!dataset || overdueAt === null) return work.remove().commit();
  if (overdueAt > Date.now()) return work.reschedule(overdueAt).commit();
  if (!(await hasNoticeSinceLastLoad(dataset)))
    await createLoadNotices(dataset, `missing/${overdueAt}`, null);
  return work.remove().commit();
}
