import type { CallableInput, CallableName, CallableOutput } from '@core/api/callables';

import { requestAccessCheck } from '@/lib/access-checks';
import { callServer, type CallOptions } from '@/lib/call-server';

/** Returns the client of the callable function `name`, typed by its contract in `core/api`. */
export function bindCallable<Name extends CallableName>(name: Name, options?: CallOptions) {
  return (input: CallableInput<Name>): Promise<CallableOutput<Name>> => callServer(name, input, options);
}

/** `bindCallable` for a call that can end or lower the caller's own access, which is then read again. */
export function bindAccessCallable<Name extends CallableName>(name: Name) {
  return (input: CallableInput<Name>) => callServer(name, input).finally(requestAccessCheck);
}
