import type { Dashboard } from '@core/dashboards/dashboards';
import { loadSchema } from '@core/datasets/loads';
import type { OverdueFinding, OverdueLoad } from '@core/findings/findings';
import type { DatasetStamp } from '@core/queries/results';
import { MS_PER_DAY } from '@core/time/calendar';
import { createZonedDayConverter } from '@core/time/time-zone';
import { workspaceSchema } from '@core/workspaces/workspaces';
import { Timestamp } from 'firebase-admin/firestore';

import { getDatasetRef } from '../datasets/stored-dataset';
import { hasType } from '../engine/table';
import { createSharedCache } from '../memory/shared-cache';
import { parseDocument } from '../platform/firebase';
import { getWorkspaceRef } from '../platform/membership';
import { limitReadDuration } from '../platform/read-timeout';
import type { DataSource } from '../queries/data-source';
import { createDismissalKey } from './dismissal-key';
import { getFirstUnloadedDay, loadDateProfile } from './load-date-profile';
import { detectOverdueLoad } from './load-rhythm';

const MAX_READ_COUNT = 24;
/** Loads that are closer together count as one, so that a load in many batches costs one read. */
const MIN_LOAD_DISTANCE_MS = MS_PER_DAY / 2;

const loadTimeSchema = loadSchema.pick({ mode: true, createdAt: true });
const loadHistories = createSharedCache<{ loadTimes: number[]; timeZone: string }>();

/** In ascending order. An edit of single rows is no load. */
export async function readLoadTimes(datasetId: string): Promise<number[]> {
  const latestLoad = getDatasetRef(datasetId).collection('loads').orderBy('createdAt', 'desc').limit(1);
  const loadTimes: number[] = [];
  let query = latestLoad;
  for (let readCount = 0; readCount < MAX_READ_COUNT; readCount++) {
    const [snapshot] = (await limitReadDuration(query.get())).docs;
    if (!snapshot) break;
    const { mode, createdAt } = parseDocument(loadTimeSchema, snapshot);
    if (mode !== 'edit') loadTimes.unshift(createdAt);
    query = latestLoad.startAfter(
      Timestamp.fromMillis(createdAt - (mode === 'edit' ? 0 : MIN_LOAD_DISTANCE_MS)),
    );
  }
  return loadTimes;
}

/** Null unless the dataset's next load is late by the rhythm of its earlier ones. It checks no access. */
async function findOverdueLoad(
  workspaceId: string,
  { datasetId, datasetVersion }: Pick<DatasetStamp, 'datasetId' | 'datasetVersion'>,
): Promise<OverdueLoad | null> {
  const { loadTimes, timeZone } = await loadHistories.getOrLoad(
    `${datasetId}/${datasetVersion}`,
    async () => {
      const workspace = parseDocument(
        workspaceSchema,
        await limitReadDuration(getWorkspaceRef(workspaceId).get()),
      );
      return { loadTimes: await readLoadTimes(datasetId), timeZone: workspace.timeZone };
    },
  );
  return detectOverdueLoad(loadTimes, Date.now(), createZonedDayConverter(timeZone));
}

/** Whether the rows end today or with the whole of yesterday, which spares reading the load history. */
async function hasCurrentRows(source: DataSource): Promise<boolean> {
  const { mainDate, calendar } = source;
  if (!mainDate || !hasType(mainDate, 'date')) return false;
  const profile = await loadDateProfile(source, mainDate);
  if (!profile) return false;
  const lastDay = profile.extent.to;
  if (lastDay === calendar.today) return true;
  return lastDay === calendar.today - 1 && getFirstUnloadedDay(source, profile) === Infinity;
}

/** `dashboards` are those that show the dataset. */
export async function checkLoads(
  source: DataSource,
  dashboards: Dashboard[],
): Promise<OverdueFinding | null> {
  if (await hasCurrentRows(source)) return null;
  const overdueLoad = await findOverdueLoad(dashboards[0]!.workspaceId, source.stamp);
  if (!overdueLoad) return null;
  const { datasetId } = source.stamp;
  return {
    ...overdueLoad,
    dismissalKeys: [createDismissalKey(datasetId, overdueLoad.lastLoadAt)],
    // That of a clear fall by a fifth, since every number of the dataset is out of date.
    weight: 1,
    datasetId,
    dashboards: dashboards.map(({ id, title }) => ({ id, title })),
  };
}
