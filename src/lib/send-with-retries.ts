import type { DomainError } from '@core/errors/domain-error';
import pRetry from 'p-retry';

import { isTransientError, toDomainError } from './errors';

/** After 1, 2 and 4 seconds, which outlasts a change between Wi-Fi and mobile data. */
const RETRY_COUNT = 3;

/** A quota or a rate limit outlasts the retries. */
function isRetryable(error: DomainError): boolean {
  return isTransientError(error) && error.code !== 'resource-exhausted';
}

/** Repeats `send` after a transient failure, so `send` must be idempotent. */
export function sendWithRetries<Result>(send: () => Promise<Result>): Promise<Result> {
  return pRetry(send, {
    retries: RETRY_COUNT,
    shouldRetry: ({ error }) => isRetryable(toDomainError(error)),
  });
}
