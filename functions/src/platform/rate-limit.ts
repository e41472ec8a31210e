import { MS_PER_MINUTE } from '@core/time/calendar';
import { DomainError } from '@core/errors/domain-error';
import { timestampSchema } from '@core/common/primitives';
import { Timestamp } from 'firebase-admin/firestore';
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

/** Counts one use by `subject` in a fixed window, or throws `rateLimited`. The subject is stored hashed. */
export async function consumeRateLimit(limit: RateLimit, subject: string): Promise<void> {
  const windowRef = getDatabase()
    .collection('rateLimits')
    .doc(`${limit.name}_${computeDigest(subject)}`);
  await retryOnConflict(async () => {
    const snapshot = await windowRef.get();
    const nowMs = Date.now();
    const stored = snapshot.exists ? parseDocument(windowSchema, snapshot) : null;
    const { count, expiresAt } =
      stored && stored.expiresAt > nowMs
        ? stored
        : { count: 0, expiresAt: nowMs + limit.windowMinutes * MS_PER_MINUTE };
    if (count >= limit.maxCount) {
      throw new DomainError('rateLimited', { minutes: Math.ceil((expiresAt - nowMs) / MS_PER_MINUTE) });
    }
    const nextWindow = { count: count + 1, expiresAt: Timestamp.fromMillis(expiresAt) };
    if (stored) await windowRef.update(nextWindow, { lastUpdateTime: snapshot.updateTime });
    else await windowRef.create(nextWindow);
  });
}
