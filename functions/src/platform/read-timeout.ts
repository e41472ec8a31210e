import { DomainError } from '@core/errors/domain-error';
import * as logger from 'firebase-functions/logger';

/** Below `CALL_TIMEOUT_MS`, so that the app receives the error. */
export const READ_TIMEOUT_MS = 10_000;

/**
 * Rejects with `serverBusy` unless `read` settles in time: the Firestore client retries for minutes while the
 * database is unreachable. Not for writes, which could still commit after the rejection.
 */
export function limitReadDuration<Result>(read: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      logger.warn(`Firestore did not answer a read within ${READ_TIMEOUT_MS} ms`);
      reject(new DomainError('serverBusy'));
    }, READ_TIMEOUT_MS);
    void read.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
