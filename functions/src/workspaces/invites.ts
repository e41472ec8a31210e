import { randomInt } from 'node:crypto';

import type { ParsedInput } from '@core/api/callables';
import { MS_PER_DAY } from '@core/time/calendar';
import { DomainError } from '@core/errors/domain-error';
import { INVITE_ALPHABET, inviteCodeSchema, inviteSchema, isInviteOpen } from '@core/workspaces/invites';
import { INVITE_CODE_LENGTH, INVITE_VALIDITY_DAYS } from '@core/common/limits';
import { timestampSchema } from '@core/common/primitives';
import { type DocumentReference, Timestamp } from 'firebase-admin/firestore';

import { findMemberKeyRefs } from '../datasets/loader/loader-keys';
import type { Caller } from '../platform/callable';
import { getDatabase, parseDocument } from '../platform/firebase';
import { getMemberRef, requireMember } from '../platform/membership';
import { consumeRateLimit, type RateLimit } from '../platform/rate-limit';
import { buildMemberDocument, getRemovalId, getRemovalRef } from './member-documents';

export const INVITE_VALIDITY_MS = INVITE_VALIDITY_DAYS * MS_PER_DAY;
const REDEEM_LIMIT: RateLimit = { name: 'redeemInvite', maxCount: 20, windowMinutes: 15 };

function getInviteRef(code: string): DocumentReference {
  return getDatabase().collection('invites').doc(code);
}

function generateInviteCode(): string {
  const pickCharacter = () => INVITE_ALPHABET.charAt(randomInt(INVITE_ALPHABET.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

export async function createInvite({ workspaceId, role }: ParsedInput<'createInvite'>, caller: Caller) {
  const code = generateInviteCode();
  // In a transaction, so that an admin who is being demoted cannot add an invite after the revocation.
  await getDatabase().runTransaction(async (transaction) => {
    await requireMember(workspaceId, caller.userId, 'administer', transaction);
    const nowMs = Date.now();
    transaction.create(getInviteRef(code), {
      code,
      workspaceId,
      role,
      createdAt: Timestamp.fromMillis(nowMs),
      expiresAt: Timestamp.fromMillis(nowMs + INVITE_VALIDITY_MS),
      usedCount: 0,
    });
  });
  return { code };
}

export async function revokeInvite({ workspaceId, code }: ParsedInput<'revokeInvite'>, caller: Caller) {
  await requireMember(workspaceId, caller.userId, 'administer');
  const snapshot = await getInviteRef(code).get();
  if (snapshot.get('workspaceId') === workspaceId) await snapshot.ref.delete();
}

export async function redeemInvite(input: ParsedInput<'redeemInvite'>, caller: Caller) {
  await consumeRateLimit(REDEEM_LIMIT, caller.email);
  const code = inviteCodeSchema.safeParse(input.code).data;
  if (!code) throw new DomainError('inviteNotValid');

  return getDatabase().runTransaction(async (transaction) => {
    const inviteSnapshot = await transaction.get(getInviteRef(code));
    const invite = inviteSnapshot.exists ? parseDocument(inviteSchema, inviteSnapshot) : null;
    const nowMs = Date.now();
    if (!invite || invite.expiresAt <= nowMs) throw new DomainError('inviteNotValid');

    const { workspaceId } = invite;
    const memberRef = getMemberRef(workspaceId, caller.userId);
    if ((await transaction.get(memberRef)).exists) return { workspaceId };

    const removal = await transaction.get(getRemovalRef(getRemovalId(workspaceId, caller)));
    const predatesRemoval =
      removal.exists && invite.createdAt <= timestampSchema.parse(removal.get('removedAt'));
    if (predatesRemoval || !isInviteOpen(invite, nowMs)) throw new DomainError('inviteNotValid');

    // Version 1.0 kept a former member's loader keys, which must not work again.
    const keyRefs = await findMemberKeyRefs(transaction, { workspaceId, userId: caller.userId });
    for (const keyRef of keyRefs) transaction.delete(keyRef);
    transaction.create(memberRef, await buildMemberDocument(workspaceId, caller, invite.role));
    transaction.update(inviteSnapshot.ref, { usedCount: invite.usedCount + 1 });
    return { workspaceId };
  });
}
