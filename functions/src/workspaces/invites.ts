import { randomInt } from 'node:crypto';

import type { CallableOutput, ParsedInput } from '@core/api/callables';
import { INVITE_CODE_LENGTH, INVITE_VALIDITY_DAYS } from '@core/common/limits';
import { timestampSchema } from '@core/common/primitives';
import { DomainError } from '@core/errors/domain-error';
import { MS_PER_DAY } from '@core/time/calendar';
import {
  getUseLimit,
  INVITE_ALPHABET,
  inviteCodeSchema,
  inviteSchema,
  isInviteOpen,
} from '@core/workspaces/invites';
import { isHigherRole } from '@core/workspaces/permissions';
import { memberSchema } from '@core/workspaces/workspaces';
import { type DocumentReference, FieldValue, Timestamp } from 'firebase-admin/firestore';

import { getGroupCollection, requireGroups } from '../groups/group-documents';
import type { Caller } from '../platform/callable';
import { retryOnConflict } from '../platform/conditional-commit';
import { getDatabase, parseDocument } from '../platform/firebase';
import { getMemberRef, requireMember } from '../platform/membership';
import { commitWithinQuota, type Quota } from '../platform/quota';
import { consumeRateLimit, type RateLimit } from '../platform/rate-limit';
import { buildMemberDocument, getRemovalId, getRemovalRef, queryByWorkspace } from './member-documents';

export const INVITE_VALIDITY_MS = INVITE_VALIDITY_DAYS * MS_PER_DAY;
const MAX_OPEN_INVITES_PER_WORKSPACE = 500;
const REDEEM_LIMIT: RateLimit = { name: 'redeemInvite', maxCount: 20, windowMinutes: 15 };

function getInviteRef(code: string): DocumentReference {
  return getDatabase().collection('invites').doc(code);
}

function generateInviteCode(): string {
  const pickCharacter = () => INVITE_ALPHABET.charAt(randomInt(INVITE_ALPHABET.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

function getInviteQuota(workspaceId: string): Quota {
  return {
    id: `invites_${workspaceId}`,
    hasCapacity: async () => {
      const { docs } = await queryByWorkspace('invites', workspaceId).get();
      const invites = docs.map((snapshot) => parseDocument(inviteSchema, snapshot));
      return (
        invites.filter((invite) => isInviteOpen(invite, Date.now())).length < MAX_OPEN_INVITES_PER_WORKSPACE
      );
    },
    error: new DomainError('tooManyInvites', { limit: MAX_OPEN_INVITES_PER_WORKSPACE }),
  };
}

export async function createInvite(
  { workspaceId, role, maxUses, groupIds }: ParsedInput<'createInvite'>,
  caller: Caller,
) {
  await requireMember(workspaceId, caller.userId, 'administer');
  const code = generateInviteCode();
  await commitWithinQuota(getInviteQuota(workspaceId), async (transaction) => {
    // Checked again, so that an admin who is being demoted cannot add an invite after the revocation.
    await requireMember(workspaceId, caller.userId, 'administer', transaction);
    await requireGroups(transaction, workspaceId, groupIds ?? []);
    const nowMs = Date.now();
    transaction.create(getInviteRef(code), {
      code,
      workspaceId,
      role,
      groupIds: groupIds ?? [],
      createdAt: Timestamp.fromMillis(nowMs),
      expiresAt: Timestamp.fromMillis(nowMs + INVITE_VALIDITY_MS),
      usedCount: 0,
      maxUses: getUseLimit({ role, maxUses }),
    });
  });
  return { code };
}

export async function revokeInvite({ workspaceId, code }: ParsedInput<'revokeInvite'>, caller: Caller) {
  await requireMember(workspaceId, caller.userId, 'administer');
  const snapshot = await getInviteRef(code).get();
  if (snapshot.get('workspaceId') === workspaceId) await snapshot.ref.delete();
}

/** Takes no lock on the invite: transactions that did would abort each other when a team joins at once. */
async function joinWorkspace(code: string, caller: Caller): Promise<CallableOutput<'redeemInvite'>> {
  const inviteSnapshot = await getInviteRef(code).get();
  const invite = inviteSnapshot.exists ? parseDocument(inviteSchema, inviteSnapshot) : null;
  const nowMs = Date.now();
  if (!invite || invite.expiresAt <= nowMs) throw new DomainError('inviteNotValid');

  const { workspaceId, groupIds } = invite;
  const memberSnapshot = await getMemberRef(workspaceId, caller.userId).get();
  if (memberSnapshot.exists) {
    const { role } = parseDocument(memberSchema, memberSnapshot);
    return { workspaceId, ...(isHigherRole(invite.role, role) && { keptRole: role }) };
  }

  const removal = await getRemovalRef(getRemovalId(workspaceId, caller)).get();
  const predatesRemoval =
    removal.exists && invite.createdAt <= timestampSchema.parse(removal.get('removedAt'));
  if (predatesRemoval || !isInviteOpen(invite, nowMs)) throw new DomainError('inviteNotValid');

  // A code without a limit only has to be unrevoked, so its redemptions never conflict.
  const precondition =
    getUseLimit(invite) === null ? { exists: true } : { lastUpdateTime: inviteSnapshot.updateTime };
  const batch = getDatabase()
    .batch()
    .create(memberSnapshot.ref, {
      ...(await buildMemberDocument(workspaceId, caller, invite.role)),
      groupIds,
    })
    .update(inviteSnapshot.ref, { usedCount: FieldValue.increment(1) }, precondition);
  // An update fails if its group has just been deleted. The retry then reads the invite without that group.
  for (const groupId of groupIds)
    batch.update(getGroupCollection().doc(groupId), { updatedAt: FieldValue.serverTimestamp() });
  await batch.commit();
  return { workspaceId };
}

export async function redeemInvite(input: ParsedInput<'redeemInvite'>, caller: Caller) {
  await consumeRateLimit(REDEEM_LIMIT, caller.email);
  const code = inviteCodeSchema.safeParse(input.code).data;
  if (!code) throw new DomainError('inviteNotValid');
  return retryOnConflict(() => joinWorkspace(code, caller));
}
