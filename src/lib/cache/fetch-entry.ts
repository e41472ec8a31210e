import { isTransientError, toDomainError } from '../errors';
import { runWithTimeout } from '../timeout';
import type { CacheAddress } from './device-cache';
import { removeEntry, saveEntry } from './entries';

/** By address: the requests in flight whose answer is still wanted, oldest first. */
const pendingRequests = new Map<string, symbol[]>();

function setPendingRequests(addressKey: string, requests: symbol[]): void {
  if (requests.length > 0) pendingRequests.set(addressKey, requests);
  else pendingRequests.delete(addressKey);
}

/**
 * Saves the answer of `read` at `address`, unless a later request for that address has been answered first.
 * A refusal removes the entry, because the server no longer stands behind it.
 */
export async function fetchEntry(address: CacheAddress, read: () => Promise<unknown>): Promise<void> {
  const addressKey = `${address.scope}:${address.key}`;
  const getPendingRequests = () => pendingRequests.get(addressKey) ?? [];
  const request = Symbol();
  setPendingRequests(addressKey, [...getPendingRequests(), request]);

  const applyUnlessSuperseded = (applyAnswer: () => void) => {
    const requestIndex = getPendingRequests().indexOf(request);
    if (requestIndex < 0) return;
    setPendingRequests(addressKey, getPendingRequests().slice(requestIndex + 1));
    applyAnswer();
  };

  try {
    const data = await runWithTimeout(read);
    applyUnlessSuperseded(() => saveEntry(address, data));
  } catch (error) {
    if (isTransientError(toDomainError(error))) {
      setPendingRequests(
        addressKey,
        getPendingRequests().filter((pending) => pending !== request),
      );
    } else {
      applyUnlessSuperseded(() => removeEntry(address));
    }
    throw error;
  }
}
