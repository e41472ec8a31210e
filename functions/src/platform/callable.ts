import { type CallableName, type CallableOutput, CALLABLES, type ParsedInput } from '@core/api/callables';
import { parseInput } from '@core/common/parse-input';
import { DomainError } from '@core/errors/domain-error';
import { type CallableOptions, type CallableRequest, HttpsError, onCall } from 'firebase-functions/v2/https';

import { requireAccount } from './accounts';
import { toExpectedError } from './errors';

export interface Caller {
  userId: string;
  email: string;
}

type CallableHandler<Name extends CallableName> = (
  input: ParsedInput<Name>,
  caller: Caller,
) => Promise<CallableOutput<Name>>;

/** A sixth of a vCPU. A callable's options apply only at its own URL; the app reaches it through a gateway. */
const DEFAULT_OPTIONS: CallableOptions = { cpu: 'gcf_gen1' };

export function isCallableName(name: string): name is CallableName {
  return Object.hasOwn(CALLABLES, name);
}

function requireCaller({ auth }: CallableRequest<unknown>): Caller {
  if (!auth) throw new DomainError('signInRequired');
  // Anyone can register an unverified address with a password, so a session alone proves nothing.
  const { email, email_verified: isVerified } = auth.token;
  if (!email || isVerified !== true) throw new DomainError('emailNotVerified');
  return { userId: auth.uid, email };
}

export function parseCallableInput<Name extends CallableName>(name: Name, data: unknown): ParsedInput<Name> {
  return parseInput(CALLABLES[name].input, data) as ParsedInput<Name>;
}

/** A callable that needs no session. It reports a `DomainError` with its code, reason and parameters. */
export function definePublicCallable<Output>(
  handler: (request: CallableRequest<unknown>) => Promise<Output>,
  options = DEFAULT_OPTIONS,
) {
  return onCall<unknown, Promise<Output>>(options, async (request) => {
    try {
      return await handler(request);
    } catch (cause) {
      const error = toExpectedError(cause);
      if (!error) throw cause;
      throw new HttpsError(error.code, error.message, { reason: error.reason, parameters: error.parameters });
    }
  });
}

/** A callable for users with a verified e-mail address, validated against its contract in `core/api`. */
export function defineCallable<Name extends CallableName>(
  name: Name,
  handler: CallableHandler<Name>,
  options?: CallableOptions,
) {
  return definePublicCallable(async (request) => {
    const caller = requireCaller(request);
    try {
      return await handler(parseCallableInput(name, request.data), caller);
    } catch (error) {
      // A deleted account has no membership, so a member's call never waits for this lookup.
      if (error instanceof DomainError && error.reason === 'notMember') await requireAccount(caller.userId);
      throw error;
    }
  }, options);
}

/** For a callable that needs no membership, whose absence would otherwise stop a deleted account. */
export function defineAccountCallable<Name extends CallableName>(name: Name, handler: CallableHandler<Name>) {
  return defineCallable(name, async (input, caller) => {
    await requireAccount(caller.userId);
    return handler(input, caller);
  });
}
