import type { DomainError } from '@core/errors/domain-error';
import { MS_PER_DAY } from '@core/time/calendar';
import { FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { retryOnConflict } from './conditional-commit';
import { getDatabase } from './firebase';

export interface Quota {
  /** Names what is counted and for whom, such as `invites_{workspaceId}`. */
  id: string;
  /** Measures the stored documents, so that there is no counter to correct after a deletion. */
  hasCapacity: () => Promise<boolean>;
  error: DomainError;
}

/**
 * Runs `checkCapacity`, and returns the write that must commit with whatever uses the capacity. That commit fails
 * if another has used the quota since, so a burst cannot exceed it. Call this within `retryOnConflict`.
 */
export async function reserveQuota(
  quotaId: string,
  checkCapacity: () => Promise<void>,
): Promise<(transaction: Transaction) => void> {
  const versionRef = getDatabase().collection('quotaVersions').doc(quotaId);
  const { updateTime } = await versionRef.get();
  await checkCapacity();
  return (transaction) => {
    const nextVersion = {
      version: FieldValue.increment(1),
      expiresAt: Timestamp.fromMillis(Date.now() + MS_PER_DAY),
    };
    if (updateTime) transaction.update(versionRef, nextVersion, { lastUpdateTime: updateTime });
    else transaction.create(versionRef, nextVersion);
  };
}

/** Runs `write` in a transaction, or throws `quota.error`. */
export function commitWithinQuota<Result>(
  quota: Quota,
  write: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return retryOnConflict(async () => {
    const writeReservation = await reserveQuota(quota.id, async () => {
      if (!(await quota.hasCapacity())) throw quota.error;
    });
    return getDatabase().runTransaction(async (transaction) => {
      const result = await write(transaction);
      writeReservation(transaction);
      return result;
    });
  });
}
