import { DomainError } from '@core/errors/domain-error';
import { runTransaction, type Transaction } from 'firebase/firestore';

import { selectIsOffline, useConnectionStore } from './connection-store';

import { getFirebase, waitForIdToken } from './firebase';
import { runWithTimeout } from './timeout';

/** The second attempt lets `write` see a concurrent change and report it. */
const MAX_ATTEMPTS = 2;

/**
 * The only way in which the app writes to Firestore. Unlike `setDoc` and `writeBatch`, a transaction is never
 * queued for a later connection. Rejects only with a `DomainError`.
 */
export async function commitWrite<Result>(
  write: (transaction: Transaction) => Result | Promise<Result>,
  { timeoutMs }: { timeoutMs?: number } = {},
): Promise<Result> {
  if (selectIsOffline(useConnectionStore.getState())) throw new DomainError('offline');
  return runWithTimeout((signal) => {
    const writeUnlessTimedOut = async (transaction: Transaction) => {
      const result = await write(transaction);
      await waitForIdToken();
      if (signal.aborted) throw new DomainError('timeout');
      return result;
    };
    return runTransaction(getFirebase().firestore, writeUnlessTimedOut, { maxAttempts: MAX_ATTEMPTS });
  }, timeoutMs);
}
