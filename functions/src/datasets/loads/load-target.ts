import { hash, randomUUID } from 'node:crypto';

import type { ParsedInput } from '@core/api/callables';
import { workspaceSchema } from '@core/workspaces/workspaces';
import type { Transaction } from 'firebase-admin/firestore';

import { ensureViewerFieldsOfDataset } from '../../dashboards/viewer-fields';
import { parseDocument } from '../../platform/firebase';
import { getWorkspaceRef, requireMember } from '../../platform/membership';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit';
import { requireModifiableDataset } from '../dataset-access';
import { type StoredDataset, storedDatasetSchema } from '../stored-dataset';

const LOAD_LIMIT: RateLimit = { name: 'load', maxCount: 1200, windowMinutes: 60 };
const CREATE_LIMIT: RateLimit = { name: 'createDataset', maxCount: 300, windowMinutes: 60 };
const DATASET_ID_LENGTH = 24;

/** The dataset that a load is for, as it was before the load's input was parsed. */
export interface LoadTarget {
  dataset: StoredDataset;
  /** The load's commit creates the dataset. */
  isNew: boolean;
  userId: string;
  /** The workspace's zone, in which the load's times become days. */
  timeZone: string;
}

export async function readTimeZone(workspaceId: string, transaction?: Transaction): Promise<string> {
  const workspaceRef = getWorkspaceRef(workspaceId);
  const snapshot = await (transaction ? transaction.get(workspaceRef) : workspaceRef.get());
  return parseDocument(workspaceSchema, snapshot).timeZone;
}

export async function openExistingTarget(datasetId: string, userId: string): Promise<LoadTarget> {
  const dataset = await requireModifiableDataset(datasetId, userId);
  await consumeRateLimit(LOAD_LIMIT, datasetId);
  await ensureViewerFieldsOfDataset(datasetId);
  return { dataset, isNew: false, userId, timeZone: await readTimeZone(dataset.workspaceId) };
}

/** The dataset's id derives from `batchId`, so a repeated request addresses the dataset of the first. */
export async function openNewTarget(
  { workspaceId, name, fields }: Pick<ParsedInput<'createDataset'>, 'workspaceId' | 'name' | 'fields'>,
  userId: string,
  batchId: string | null | undefined,
): Promise<LoadTarget> {
  await requireMember(workspaceId, userId, 'build');
  await consumeRateLimit(CREATE_LIMIT, userId);
  const id = hash('sha256', JSON.stringify([workspaceId, userId, batchId ?? randomUUID()]));
  const dataset = storedDatasetSchema.parse({
    id: id.slice(0, DATASET_ID_LENGTH),
    workspaceId,
    name,
    fields,
    ownerId: userId,
    rowCount: 0,
    version: 0,
    updatedAt: Date.now(),
  });
  return { dataset, isNew: true, userId, timeZone: await readTimeZone(workspaceId) };
}
