import { MS_PER_MINUTE } from '@core/time/calendar';
import {
  type Precondition,
  type QueryDocumentSnapshot,
  Timestamp,
  type WriteBatch,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';

import { CONFLICT_STATUSES } from './conditional-commit';
import { hasGrpcStatus } from './errors';
import { getDatabase } from './firebase';

/** No shorter than a run, so that two runs never work on one document. */
const FIRST_RETRY_DELAY_MS = 9 * MS_PER_MINUTE;
const MAX_RETRY_DELAY_MS = 59 * MS_PER_MINUTE;
const PAGE_SIZE = 100;
/** Also the most connections that Microsoft 365 allows a sender. */
const CONCURRENCY = 3;

export interface DueWork {
  snapshot: QueryDocumentSnapshot;
  /** The earlier attempts that neither rescheduled nor deleted the document. */
  attemptCount: number;
  /** Each returns a batch that commits only if the document has not changed during this attempt. */
  reschedule: (dueAt: number, changes?: object) => WriteBatch;
  remove: () => WriteBatch;
}

/** The properties that make a document due at `dueAt`, in epoch milliseconds. */
export function buildDueTime(dueAt: number) {
  return { dueAt: Timestamp.fromMillis(dueAt), attemptCount: 0 };
}

/** Schedules the retry before the attempt starts, so that one which ends its process is repeated too. */
async function claimWork(snapshot: QueryDocumentSnapshot): Promise<DueWork> {
  const { ref } = snapshot;
  const attemptCount = snapshot.get('attemptCount') as number;
  const retryAt = Date.now() + Math.min(FIRST_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
  const { writeTime } = await ref.update(
    { ...buildDueTime(retryAt), attemptCount: attemptCount + 1 },
    { lastUpdateTime: snapshot.updateTime },
  );
  const precondition: Precondition = { lastUpdateTime: writeTime };
  return {
    snapshot,
    attemptCount,
    reschedule: (dueAt, changes) =>
      getDatabase()
        .batch()
        .update(ref, { ...changes, ...buildDueTime(dueAt) }, precondition),
    remove: () => getDatabase().batch().delete(ref, precondition),
  };
}

/**
 * Calls `handleWork` for each document of `collection` whose `dueAt` has passed, oldest first, until `deadlineMs`.
 * A document that it neither reschedules nor removes is tried again later, with a growing delay.
 */
export async function processDueWork(
  collection: 'alerts' | 'loadChecks' | 'mailSettings' | 'outbox',
  deadlineMs: number,
  handleWork: (work: DueWork) => Promise<unknown>,
): Promise<void> {
  async function attemptWork(snapshot: QueryDocumentSnapshot): Promise<void> {
    if (Date.now() >= deadlineMs) return;
    try {
      await handleWork(await claimWork(snapshot));
    } catch (error) {
      const isSuperseded = hasGrpcStatus(error, CONFLICT_STATUSES);
      if (!isSuperseded) logger.error(`The attempt on ${snapshot.ref.path} failed`, error);
    }
  }

  const now = Timestamp.fromMillis(Date.now());
  const firstPage = getDatabase()
    .collection(collection)
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .limit(PAGE_SIZE);
  for (let page = firstPage; Date.now() < deadlineMs;) {
    const { docs } = await page.get();
    await pMap(docs, attemptWork, { concurrency: CONCURRENCY });
    if (docs.length < PAGE_SIZE) return;
    page = firstPage.startAfter(docs.at(-1));
  }
}
