import { DomainError } from '@core/errors/domain-error';

const SERVER_FAILURE_CODES = ['unavailable', 'deadline-exceeded', 'internal'];

/**
 * Null if a widget's definition cannot be answered, which its own tile reports. A failure of the server is thrown,
 * since skipping it would pass for a quiet day.
 */
export async function skipIfBroken<Result>(pendingResult: Promise<Result>): Promise<Result | null> {
  try {
    return await pendingResult;
  } catch (error) {
    if (error instanceof DomainError && !SERVER_FAILURE_CODES.includes(error.code)) return null;
    throw error;
  }
}
