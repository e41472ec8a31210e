import type { CallableInput, CallableName, CallableOutput } from '@core/api/callables';

import { callServer, type CallOptions } from '@/lib/call-server';

/** Returns the client of the callable function `name`, typed by its contract in `core/api`. */
export function bindCallable<Name extends CallableName>(name: Name, options?: CallOptions) {
  return (input: CallableInput<Name>): Promise<CallableOutput<Name>> => callServer(name, input, options);
}
