// Optimistic concurrency. Transactions that read and then write one document abort each other over its lock,
// and in a burst most run out of attempts. Of competing writes with a precondition, one always succeeds.
import { setTimeout as sleep } from 'node:timers/promises';

import { DomainError } from '@core/errors/domain-error';
import { GrpcStatus, type WriteBatch } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { hasGrpcStatus } from './errors';

/** A document was changed, deleted or created after it was read. */
export const CONFLICT_STATUSES = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ALREADY_EXISTS,
];
const MAX_ATTEMPTS = 30;
const BACKOFF_STEP_MS = 50;

/** Commits a batch; returns false if one of its preconditions failed. */
export async function commitUnlessChanged(batch: WriteBatch): Promise<boolean> {
  try {
    await batch.commit();
    return true;
  } catch (error) {
    if (hasGrpcStatus(error, CONFLICT_STATUSES)) return false;
    throw error;
  }
}

/** Repeats `readAndWrite` while a precondition of its write fails. */
export async function retryOnConflict<Result>(readAndWrite: () => Promise<Result>): Promise<Result> {
  let lastError: unknown;
  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
    try {
      return await readAndWrite();
    } catch (error) {
      if (!hasGrpcStatus(error, CONFLICT_STATUSES)) throw error;
      lastError = error;
    }
    await sleep(Math.random() * attempt * BACKOFF_STEP_MS);
  }
  logger.warn(`A conditional write failed ${MAX_ATTEMPTS} times`, lastError);
  throw new DomainError('serverBusy');
}
