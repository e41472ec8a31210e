import type { CallableInput, CallableName, CallableOutput } from '@core/api/callables';
import { getCallablePath } from '@core/api/gateways';
import { CALL_TIMEOUT_MS } from '@core/common/limits';
import { DomainError } from '@core/errors/domain-error';
import { httpsCallableFromURL } from 'firebase/functions';

import { useConnectionStore } from './connection-store';

import { toDomainError } from './errors';
import { getFirebase, getFunctionUrl, waitForIdToken } from './firebase';
import { runWithTimeout } from './timeout';

export interface CallOptions {
  timeoutMs?: number;
}

/** Calls a function of `core/api`. Rejects only with a `DomainError`, and never retries. */
export async function callServer<Name extends CallableName>(
  name: Name,
  input: CallableInput<Name>,
  { timeoutMs = CALL_TIMEOUT_MS }: CallOptions = {},
): Promise<CallableOutput<Name>> {
  const { functions } = getFirebase();
  const url = getFunctionUrl(getCallablePath(name));
  const callable = httpsCallableFromURL<unknown, CallableOutput<Name>>(functions, url, {
    timeout: timeoutMs,
  });
  try {
    const { data } = await runWithTimeout(async (signal) => {
      await waitForIdToken();
      if (signal.aborted) throw new DomainError('timeout');
      // JSON drops undefined properties, which the callable protocol would send as null.
      return callable(JSON.parse(JSON.stringify(input)));
    }, timeoutMs);
    return data;
  } catch (error) {
    if (toDomainError(error).reason === 'offline') useConnectionStore.setState({ isServerReachable: false });
    throw error;
  }
}
