import { GrpcStatus, type WriteBatch } from 'firebase-admin/firestore';

const CONFLICT_CODES: unknown[] = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];

/**
 * Commits a batch; returns false if a precondition failed because a document changed or was deleted.
 * Unlike a transaction it holds no lock between read and write, so background work never aborts a load.
 */
export async function commitUnlessChanged(batch: WriteBatch): Promise<boolean> {
  try {
    await batch.commit();
    return true;
  } catch (error) {
    if (error instanceof Error && 'code' in error && CONFLICT_CODES.includes(error.code)) return false;
    throw error;
  }
}
