import type { LoadNotice } from '@core/alerts/load-notices';
import { MS_PER_DAY } from '@core/time/calendar';
import { canModify } from '@core/workspaces/permissions';
import { memberSchema } from '@core/workspaces/workspaces';
import { type CollectionReference, Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { findDataset, type StoredDataset } from '../datasets/stored-dataset';
import { enqueueMail } from '../mail/outbox';
import { commitUnlessChanged } from '../platform/conditional-commit';
import { computeDigest } from '../platform/digest';
import { isRefusal } from '../platform/errors';
import { getDatabase, parseDocument } from '../platform/firebase';
import { getMemberRef } from '../platform/membership';
import { queryByWorkspace } from '../workspaces/member-documents';

const RETENTION_MS = 30 * MS_PER_DAY;

export function getLoadNoticeCollection(): CollectionReference {
  return getDatabase().collection('loadNotices');
}

/** The owner, or the admins if the owner has left or may no longer load it. */
async function listResponsibleUserIds(dataset: StoredDataset): Promise<string[]> {
  const owner = await getMemberRef(dataset.workspaceId, dataset.ownerId).get();
  if (owner.exists && canModify(parseDocument(memberSchema, owner), dataset)) return [dataset.ownerId];
  const { docs } = await queryByWorkspace('members', dataset.workspaceId).where('role', '==', 'admin').get();
  return docs.map((snapshot) => parseDocument(memberSchema, snapshot).userId);
}

/** Stores and mails a notice, unless the dataset has had one with `eventKey`. */
export async function createLoadNotices(
  dataset: StoredDataset,
  eventKey: string,
  refusal: LoadNotice['refusal'],
): Promise<void> {
  const { id: datasetId, workspaceId, name: datasetName, updatedAt: dataUpdatedAt } = dataset;
  const createdAt = Date.now();
  const expiresAt = Timestamp.fromMillis(createdAt + RETENTION_MS);
  for (const userId of await listResponsibleUserIds(dataset)) {
    const noticeId = `${datasetId}_${computeDigest(`${userId}/${eventKey}`)}`;
    const notice = {
      workspaceId,
      userId,
      datasetId,
      datasetName,
      refusal,
      dataUpdatedAt,
      createdAt,
      expiresAt,
    };
    const batch = getDatabase().batch().create(getLoadNoticeCollection().doc(noticeId), notice);
    enqueueMail(batch, notice, { kind: 'load-notice', noticeId });
    await commitUnlessChanged(batch);
  }
}

/** At most one a day. It never throws, because the loader must get `error` itself. */
export async function reportRefusedLoad(datasetId: string, error: unknown): Promise<void> {
  if (!isRefusal(error)) return;
  try {
    const dataset = await findDataset(datasetId);
    if (dataset?.archivedAt !== null) return;
    const { reason, parameters } = error;
    await createLoadNotices(dataset, `refused/${Math.floor(Date.now() / MS_PER_DAY)}`, {
      reason,
      parameters,
    });
  } catch (cause) {
    logger.error(`The refused load of dataset ${datasetId} was not reported`, cause);
  }
}
