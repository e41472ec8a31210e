import { randomInt } from 'node:crypto';

import { timestampSchema } from '@core/common/primitives';
import { DomainError, type ErrorReason } from '@core/errors/domain-error';
import { type DocumentReference, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { computeDigest } from '../platform/digest';
import { getDatabase, parseDocument } from '../platform/firebase';

export const CODE_VALIDITY_MINUTES = 10;
const CODE_VALIDITY_MS = CODE_VALIDITY_MINUTES * 60_000;
export const CODE_LENGTH = 6;
const MAX_GUESSES = 5;

/** A code belongs to one address on one device, so a stranger can neither replace it nor use up its guesses. */
interface CodeOwner {
  email: string;
  codeChallenge: string;
}

const storedCodeSchema = z.object({
  codeDigest: z.string(),
  guessCount: z.int(),
  expiresAt: timestampSchema,
});

function getCodeRef({ email, codeChallenge }: CodeOwner): DocumentReference {
  return getDatabase()
    .collection('signInCodes')
    .doc(computeDigest(codeChallenge + email));
}

/** The challenge is not stored, so a reader of the database cannot test the million possible codes. */
function computeCodeDigest({ codeChallenge }: CodeOwner, code: string): string {
  return computeDigest(codeChallenge + code);
}

/** Removes the spaces and dashes of a typed or pasted code. */
export function normalizeCode(text: string): string {
  return text.replace(/[\s-]/g, '');
}

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Replaces any earlier code of `owner`. */
export async function storeCode(owner: CodeOwner, code: string): Promise<void> {
  await getCodeRef(owner).set({
    codeDigest: computeCodeDigest(owner, code),
    guessCount: 0,
    expiresAt: Timestamp.fromMillis(Date.now() + CODE_VALIDITY_MS),
  });
}

/** Deletes the code if `guess` matches it. Otherwise counts the guess and throws. */
export async function consumeCode(owner: CodeOwner, guess: string): Promise<void> {
  const codeRef = getCodeRef(owner);
  // The reason is returned, because throwing would roll back the guess count.
  const reason = await getDatabase().runTransaction<ErrorReason | null>(async (transaction) => {
    const snapshot = await transaction.get(codeRef);
    if (!snapshot.exists) return 'signInCodeExpired';
    const { codeDigest, guessCount, expiresAt } = parseDocument(storedCodeSchema, snapshot);
    if (expiresAt <= Date.now() || guessCount >= MAX_GUESSES) return 'signInCodeExpired';
    if (codeDigest !== computeCodeDigest(owner, guess)) {
      transaction.update(codeRef, { guessCount: guessCount + 1 });
      return guessCount + 1 < MAX_GUESSES ? 'signInCodeIncorrect' : 'signInCodeExpired';
    }
    transaction.delete(codeRef);
    return null;
  });
  if (reason) throw new DomainError(reason);
}
