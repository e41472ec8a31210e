import { randomBytes } from 'node:crypto';

import { timestampSchema } from '@core/common/primitives';
import { DomainError } from '@core/errors/domain-error';
import { type DocumentReference, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { computeDigest } from '../platform/digest';
import { getDatabase, parseDocument } from '../platform/firebase';

const TICKET_BYTES = 32;
const TICKET_VALIDITY_MS = 2 * 60_000;

const storedTicketSchema = z.object({
  email: z.string(),
  codeChallenge: z.string(),
  expiresAt: timestampSchema,
});

function getTicketRef(ticket: string): DocumentReference {
  return getDatabase().collection('signInTickets').doc(computeDigest(ticket));
}

export async function issueTicket(email: string, codeChallenge: string): Promise<string> {
  const ticket = randomBytes(TICKET_BYTES).toString('base64url');
  const expiresAt = Timestamp.fromMillis(Date.now() + TICKET_VALIDITY_MS);
  await getTicketRef(ticket).create({ email, codeChallenge, expiresAt });
  return ticket;
}

/** Returns the address that the ticket proves. Another app that intercepts the redirect lacks `codeVerifier`. */
export function consumeTicket(ticket: string, codeVerifier: string): Promise<string> {
  const ticketRef = getTicketRef(ticket);
  return getDatabase().runTransaction(async (transaction) => {
    const snapshot = await transaction.get(ticketRef);
    if (!snapshot.exists) throw new DomainError('signInTicketInvalid');
    const { email, codeChallenge, expiresAt } = parseDocument(storedTicketSchema, snapshot);
    if (expiresAt <= Date.now() || codeChallenge !== computeDigest(codeVerifier)) {
      throw new DomainError('signInTicketInvalid');
    }
    transaction.delete(ticketRef);
    return email;
  });
}
