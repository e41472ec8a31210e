import type { DomainError } from '@core/errors/domain-error';

import { isTransientError } from './errors';

const FIRST_DELAY_MS = 4_000;
const MAX_DELAY_MS = 60_000;

/** The exponential backoff after `failureCount` consecutive failures. False if `error` would only recur. */
export function getRetryDelayMs(error: DomainError, failureCount: number): number | false {
  return isTransientError(error) && Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
