import { DomainError } from '@core/errors/domain-error';
import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { HttpsError } from 'firebase-functions/v2/https';

/** Lock contention or overload. The Firestore client reports these once its own retries are exhausted. */
const TRANSIENT_STATUSES = [
  GrpcStatus.ABORTED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.UNAVAILABLE,
];
const TRANSIENT_CODES = ['aborted', 'deadline-exceeded', 'internal', 'unavailable'];

export function hasGrpcStatus(error: unknown, statuses: readonly GrpcStatus[]): boolean {
  return error instanceof Error && 'code' in error && statuses.some((status) => status === error.code);
}

/** Whether repeating the request would fail alike, which it need not after a failure of the server or a conflict. */
export function isRefusal(error: unknown): error is DomainError {
  return (
    error instanceof DomainError && !TRANSIENT_CODES.includes(error.code) && error.reason !== 'rateLimited'
  );
}

/** Returns null for a fault, which has no cause that the caller can act on. */
export function toExpectedError(error: unknown): DomainError | null {
  if (error instanceof DomainError) return error;
  if (!hasGrpcStatus(error, TRANSIENT_STATUSES)) return null;
  logger.warn('A request failed on a transient Firestore error', error);
  return new DomainError('serverBusy');
}

/** Logs a fault and reports it without its details. */
export function toDomainError(error: unknown): DomainError {
  const expectedError = toExpectedError(error);
  if (expectedError) return expectedError;
  logger.error('A request failed', error);
  return new DomainError('serverFault');
}

export function getHttpStatus({ code, message }: DomainError): number {
  return new HttpsError(code, message).httpErrorCode.status;
}
