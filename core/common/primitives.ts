import { z } from 'zod';

/** Excludes `/`, `.` and Firestore's reserved `__name__` form, so an id cannot address another path. */
export const idSchema = z.string().regex(/^(?!__)[A-Za-z0-9_-]{1,200}$/);

const firestoreTimestampSchema = z.custom<{ toMillis: () => number }>(
  (value) => typeof value === 'object' && value !== null && 'toMillis' in value,
);

/** Epoch milliseconds, from a Firestore Timestamp or from the device cache's JSON copy of one. */
export const timestampSchema = z.union([
  z.number(),
  firestoreTimestampSchema.transform((timestamp) => timestamp.toMillis()),
]);

export function createNameSchema(maxLength: number, minLength = 1) {
  return z.string().trim().normalize('NFC').min(minLength).max(maxLength);
}
