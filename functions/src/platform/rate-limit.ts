import { timestampSchema } from '@core/common/primitives';
import { DomainError } from '@core/errors/domain-error';
import { MS_PER_MINUTE } from '@core/time/calendar';
import { type DocumentReference, Timestamp } from 'firebase-admin/firestore';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import { retryOnConflict } from './conditional-commit';
import { computeDigest } from './digest';
import { getDatabase, parseDocument } from './firebase';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMinutes: number;
}

const windowSchema = z.object({ count: z.int(), expiresAt: timestampSchema });
type RateWindow = z.infer<typeof windowSchema>;

const MAX_SUBJECTS_IN_MEMORY = 50_000;

/** Returns the fixed window with one more use, or throws `rateLimited`. */
function addUse(limit: RateLimit, current: RateWindow | undefined): RateWindow {
  const nowMs = Date.now();
  const { count, expiresAt } =
    current && current.expiresAt > nowMs
      ? current
      : { count: 0, expiresAt: nowMs + limit.windowMinutes * MS_PER_MINUTE };
  if (count >= limit.maxCount) {
    throw new DomainError('rateLimited', { minutes: Math.ceil((expiresAt - nowMs) / MS_PER_MINUTE) });
  }
  return { count: count + 1, expiresAt };
}

function getWindowRef(limit: RateLimit, subject: string): DocumentReference {
  return getDatabase()
    .collection('rateLimits')
    .doc(`${limit.name}_${computeDigest(subject)}`);
}

/** Counts one use by `subject` across all instances, or throws `rateLimited`. The subject is stored hashed. */
export async function consumeRateLimit(limit: RateLimit, subject: string): Promise<void> {
  const windowRef = getWindowRef(limit, subject);
  await retryOnConflict(async () => {
    const snapshot = await windowRef.get();
    const stored = snapshot.exists ? parseDocument(windowSchema, snapshot) : undefined;
    const { count, expiresAt } = addUse(limit, stored);
    const nextWindow = { count, expiresAt: Timestamp.fromMillis(expiresAt) };
    if (stored) await windowRef.update(nextWindow, { lastUpdateTime: snapshot.updateTime });
    else await windowRef.create(nextWindow);
  });
}

/** As `consumeRateLimit`, but returns false where that throws `rateLimited`. */
export async function tryConsumeRateLimit(limit: RateLimit, subject: string): Promise<boolean> {
  try {
    await consumeRateLimit(limit, subject);
    return true;
  } catch (error) {
    if (error instanceof DomainError && error.reason === 'rateLimited') return false;
    throw error;
  }
}

export async function resetRateLimit(limit: RateLimit, subject: string): Promise<void> {
  await getWindowRef(limit, subject).delete();
}

const instanceWindows = new LRUCache<string, RateWindow>({ max: MAX_SUBJECTS_IN_MEMORY });

/** Counts in this instance's memory, at no Firestore cost. `maxInstances` bounds the total across instances. */
export function consumeInstanceRateLimit(limit: RateLimit, subject: string): void {
  const key = `${limit.name}_${subject}`;
  instanceWindows.set(key, addUse(limit, instanceWindows.get(key)));
}
