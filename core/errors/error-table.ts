import type { Language } from '../common/languages';

/** The callable error codes that the server uses. */
export type ErrorCode =
  | 'invalid-argument'
  | 'unauthenticated'
  | 'permission-denied'
  | 'not-found'
  | 'already-exists'
  | 'failed-precondition'
  | 'aborted'
  | 'resource-exhausted'
  | 'unavailable'
  | 'internal';

/** By reason: its code and its message in each language, with `{{parameter}}` placeholders. */
export type ErrorTable = Record<string, { code: ErrorCode } & Record<Language, string>>;
