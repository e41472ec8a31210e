// Anyone can use up an address's six-digit codes. It then gets a code too long to guess, which therefore needs
// no limit on guesses and works in any sign-in attempt: whoever asked for it, the address's owner can use it.
import { randomInt } from 'node:crypto';

import { timestampSchema } from '@core/common/primitives';
import { DomainError } from '@core/errors/domain-error';
import { MS_PER_MINUTE } from '@core/time/calendar';
import { type DocumentReference, Timestamp } from 'firebase-admin/firestore';

import { commitUnlessChanged } from '../platform/conditional-commit';
import { computeDigest } from '../platform/digest';
import { getDatabase } from '../platform/firebase';
import { type RateLimit, resetRateLimit } from '../platform/rate-limit';
import { CODE_VALIDITY_MINUTES, normalizeCode } from './codes';

const GROUP_COUNT = 4;
const GROUP_LENGTH = 4;

/** While this limit refuses another mail, the code of the last one is unused and valid. */
export const LONG_CODE_LIMIT: RateLimit = { name: 'signInLongCode', maxCount: 1, windowMinutes: 15 };
export const LONG_CODE_VALIDITY_MINUTES = LONG_CODE_LIMIT.windowMinutes + CODE_VALIDITY_MINUTES;

function getLongCodeRef(email: string, code: string): DocumentReference {
  return getDatabase()
    .collection('signInCodes')
    .doc(`long_${computeDigest(`${email}:${normalizeCode(code)}`)}`);
}

/** `1234 5678 9012 3456` */
export function generateLongCode(): string {
  const generateGroup = () => String(randomInt(10 ** GROUP_LENGTH)).padStart(GROUP_LENGTH, '0');
  return Array.from({ length: GROUP_COUNT }, generateGroup).join(' ');
}

/** Leaves earlier codes valid, so that a stranger's request cannot replace the one being typed. */
export async function storeLongCode(email: string, code: string): Promise<void> {
  const expiresAt = Timestamp.fromMillis(Date.now() + LONG_CODE_VALIDITY_MINUTES * MS_PER_MINUTE);
  await getLongCodeRef(email, code).set({ expiresAt });
}

/** Deletes the code that `guess` matches, or throws. */
export async function consumeLongCode(email: string, guess: string): Promise<void> {
  const snapshot = await getLongCodeRef(email, guess).get();
  if (!snapshot.exists) throw new DomainError('signInCodeIncorrect');
  if (timestampSchema.parse(snapshot.get('expiresAt')) <= Date.now())
    throw new DomainError('signInCodeExpired');
  const deletion = getDatabase().batch().delete(snapshot.ref, { exists: true });
  if (!(await commitUnlessChanged(deletion))) throw new DomainError('signInCodeExpired');
  await resetRateLimit(LONG_CODE_LIMIT, email);
}
