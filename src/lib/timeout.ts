import { CALL_TIMEOUT_MS } from '@core/common/limits';
import { DomainError } from '@core/errors/domain-error';

import { toDomainError } from './errors';

/** Runs `task` and rejects only with a `DomainError`. After `timeoutMs` it rejects and aborts the signal. */
export async function runWithTimeout<Result>(
  task: (signal: AbortSignal) => Promise<Result>,
  timeoutMs = CALL_TIMEOUT_MS,
): Promise<Result> {
  const controller = new AbortController();
  const timeout = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () => reject(new DomainError('timeout')));
  });
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await Promise.race([task(controller.signal), timeout]);
  } catch (error) {
    throw toDomainError(error);
  } finally {
    clearTimeout(timer);
  }
}
