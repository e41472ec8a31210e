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
 * Runs `write` in a transaction, or throws `quota.error`. Every such commit changes the quota's version
 * document, on the condition that no other has since the measurement, so a burst cannot exceed the quota.
 */
export function commitWithinQuota<Result>(
  quota: Quota,
  write: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const versionRef = getDatabase().collection('quotaVersions').doc(quota.id);
  return retryOnConflict(async () => {
    const { updateTime } = await versionRef.get();
    if (!(await quota.hasCapacity())) throw quota.error;
    return getDatabase().runTransaction(async (transaction) => {
      const result = await write(transaction);
      const nextVersion = {
        version: FieldValue.increment(1),
        expiresAt: Timestamp.fromMillis(Date.now() + MS_PER_DAY),
      };
      if (updateTime) transaction.update(versionRef, nextVersion, { lastUpdateTime: updateTime });
      else transaction.create(versionRef, nextVersion);
      return result;
    });
  });
}
