import { DomainError, type ErrorReason, isErrorReason } from '@core/errors/domain-error';
import { FirebaseError } from 'firebase/app';
import { z } from 'zod';

const serverErrorSchema = z.object({
  details: z.object({
    reason: z.custom<ErrorReason>(isErrorReason),
    parameters: z.record(z.string(), z.union([z.string(), z.number()])).default({}),
  }),
});

const REASONS_BY_FIREBASE_CODE: Partial<Record<string, ErrorReason>> = {
  'auth/network-request-failed': 'offline',
  'auth/user-disabled': 'signInRequired',
  'auth/user-token-expired': 'signInRequired',
  'deadline-exceeded': 'timeout',
  'functions/deadline-exceeded': 'timeout',
  'functions/permission-denied': 'accessDenied',
  'functions/unauthenticated': 'signInRequired',
  'functions/unavailable': 'offline',
  'permission-denied': 'accessDenied',
  unauthenticated: 'signInRequired',
  unavailable: 'offline',
};

/** The callable client has no code for a failed fetch: it reports `internal` with the HTTP status 0. */
function isFailedFetch(error: FirebaseError): boolean {
  return error.code === 'functions/internal' && error.message.endsWith('[0]');
}

/** Converts anything that a read, write or call can throw into an error with a translated message. */
export function toDomainError(error: unknown): DomainError {
  if (error instanceof DomainError) return error;
  if (!(error instanceof FirebaseError)) return new DomainError('serverFault');
  if (isFailedFetch(error)) return new DomainError('offline');
  const details = serverErrorSchema.safeParse(error).data?.details;
  if (details) return new DomainError(details.reason, details.parameters);
  return new DomainError(REASONS_BY_FIREBASE_CODE[error.code] ?? 'serverFault');
}

/** Whether the same request may succeed later. Any other error means that cached data is no longer valid. */
export function isTransientError({ code, reason }: DomainError): boolean {
  if (reason === 'responseTooLarge') return false;
  return ['aborted', 'internal', 'resource-exhausted', 'unauthenticated', 'unavailable'].includes(code);
}
