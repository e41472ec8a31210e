import { randomBytes } from 'node:crypto';

import type { ParsedInput } from '@core/api/callables';
import { idSchema, timestampSchema } from '@core/common/primitives';
import { DomainError } from '@core/errors/domain-error';
import {
  type CollectionReference,
  type DocumentReference,
  FieldValue,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';

import type { Caller } from '../../platform/callable';
import { commitUnlessChanged } from '../../platform/conditional-commit';
import { computeDigest } from '../../platform/digest';
import { getDatabase, parseDocument } from '../../platform/firebase';
import { requireDatasetAccess, requireModifiableDataset } from '../dataset-access';
import { getDatasetRef, type StoredDataset, storedDatasetSchema } from '../stored-dataset';

const MAX_KEYS_PER_DATASET = 20;
/** Lets secret scanners recognise a leaked key. */
const KEY_PREFIX = 'tgl_';
const KEY_BYTES = 32;
const SUFFIX_LENGTH = 4;

/** `loaderKeys/{id}` */
const loaderKeySchema = z.object({
  id: idSchema,
  datasetId: idSchema,
  createdBy: z.string(),
  name: z.string().nullable(),
  suffix: z.string(),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema.nullable(),
});
export type LoaderKey = z.infer<typeof loaderKeySchema>;

function getKeyCollection(): CollectionReference {
  return getDatabase().collection('loaderKeys');
}

export function getLoaderKeysQuery(datasetId: string): Query {
  return getKeyCollection().where('datasetId', '==', datasetId);
}

/** A key has 256 random bits, so its unsalted digest reveals nothing. */
export function getLoaderKeyId(key: string): string {
  return `key_${computeDigest(key)}`;
}

export async function requireLoaderKey(
  keyId: string,
  datasetId: string,
  transaction?: Transaction,
): Promise<LoaderKey> {
  const keyRef = getKeyCollection().doc(keyId);
  const snapshot = await (transaction ? transaction.get(keyRef) : keyRef.get());
  if (snapshot.get('datasetId') !== datasetId) throw new DomainError('loaderKeyInvalid');
  return parseDocument(loaderKeySchema, snapshot);
}

/** Does nothing if the key has just been revoked. */
export async function recordKeyUse(keyId: string): Promise<void> {
  const lastUsedAt = FieldValue.serverTimestamp();
  await commitUnlessChanged(getDatabase().batch().update(getKeyCollection().doc(keyId), { lastUsedAt }));
}

export function createLoaderKey({ datasetId, name }: ParsedInput<'createLoaderKey'>, { userId }: Caller) {
  const key = KEY_PREFIX + randomBytes(KEY_BYTES).toString('base64url');
  const keyId = getLoaderKeyId(key);
  return getDatabase().runTransaction(async (transaction) => {
    await requireModifiableDataset(datasetId, userId, transaction);
    const keys = await transaction.get(getLoaderKeysQuery(datasetId).select());
    if (keys.size >= MAX_KEYS_PER_DATASET)
      throw new DomainError('tooManyLoaderKeys', { maxKeys: MAX_KEYS_PER_DATASET });
    transaction.set(getKeyCollection().doc(keyId), {
      datasetId,
      createdBy: userId,
      name: name ?? null,
      suffix: key.slice(-SUFFIX_LENGTH),
      createdAt: FieldValue.serverTimestamp(),
      lastUsedAt: null,
    });
    return { key, keyId };
  });
}

/** Newest first. */
export async function listLoaderKeys({ datasetId }: ParsedInput<'listLoaderKeys'>, { userId }: Caller) {
  await requireDatasetAccess(datasetId, userId);
  const { docs } = await getLoaderKeysQuery(datasetId).get();
  const keys = docs.map((snapshot) => {
    const { id, name, suffix, createdAt, lastUsedAt } = parseDocument(loaderKeySchema, snapshot);
    return { keyId: id, name, suffix, createdAt, lastUsedAt };
  });
  return { keys: keys.sort((left, right) => right.createdAt - left.createdAt) };
}

export async function revokeLoaderKey(
  { datasetId, keyId }: ParsedInput<'revokeLoaderKey'>,
  { userId }: Caller,
) {
  await requireDatasetAccess(datasetId, userId);
  const key = await getKeyCollection().doc(keyId).get();
  if (key.get('datasetId') === datasetId) await key.ref.delete();
}

/** The keys that `userId` created in the workspace, for the datasets that `includesDataset` accepts. */
export async function findMemberKeyRefs(
  transaction: Transaction,
  { workspaceId, userId }: { workspaceId: string; userId: string },
  includesDataset: (dataset: StoredDataset) => boolean = () => true,
): Promise<DocumentReference[]> {
  const { docs } = await transaction.get(getKeyCollection().where('createdBy', '==', userId));
  if (docs.length === 0) return [];
  const keys = docs.map((snapshot) => parseDocument(loaderKeySchema, snapshot));
  const datasets = await transaction.getAll(...keys.map((key) => getDatasetRef(key.datasetId)));
  const datasetIds = datasets
    .filter((snapshot) => snapshot.get('workspaceId') === workspaceId)
    .filter((snapshot) => includesDataset(parseDocument(storedDatasetSchema, snapshot)))
    .map(({ id }) => id);
  return keys.filter((key) => datasetIds.includes(key.datasetId)).map(({ id }) => getKeyCollection().doc(id));
}
