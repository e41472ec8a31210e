import { isRefusal } from '../platform/errors';

/**
 * Null if a widget's definition cannot be answered, which its own tile reports. A failure of the server is thrown,
 * since skipping it would pass for a quiet day.
 */
export async function skipIfBroken<Result>(pendingResult: Promise<Result>): Promise<Result | null> {
  try {
    return await pendingResult;
  } catch (error) {
    if (isRefusal(error)) return null;
    throw error;
  }
}
