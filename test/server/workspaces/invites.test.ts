import { MS_PER_DAY } from '@core/time/calendar';
import { getDatabase } from '@server/platform/firebase';
import { getMemberRef } from '@server/platform/membership';
import { createTeam, createUser } from '@test/support/server';
import { FieldValue } from 'firebase-admin/firestore';
import { beforeEach, expect, test } from 'vitest';

let team;
let guest;

beforeEach(async () => {
  [team, guest] = await Promise.all([createTeam(), createUser('guest')]);
});

async function createInvite(role = 'viewer', maxUses?) {
  return (await team.admin.call('createInvite', { workspaceId: team.workspaceId, role, maxUses })).code;
}

function getInviteRef(code) {
  return getDatabase().collection('invites').doc(code);
}

async function readRole({ userId }) {
  return (await getMemberRef(team.workspaceId, userId).get()).get('role');
}

test('a code has eight characters, none of which looks like another', async () => {
  expect(await createInvite()).toMatch(/^[^0O1IL2Z5S8BUVa-z]{8}$/);
});

test('an invite is valid for seven days', async () => {
  const { createdAt, expiresAt } = (await getInviteRef(await createInvite()).get()).data();
  expect(expiresAt.toMillis() - createdAt.toMillis()).toBe(7 * MS_PER_DAY);
});

test('a code typed in lower case with a dash and spaces gives its role', async () => {
  const code = await createInvite('analyst');
  await guest.call('redeemInvite', { code: ` ${code.slice(0, 4)} - ${code.slice(4)} `.toLowerCase() });
  expect(await readRole(guest)).toBe('analyst');
});

test.each(['AAAAAAAA', '', '../members/x'])('the unknown code %j is not valid', async (code) => {
  await expect(guest.call('redeemInvite', { code })).rejects.toThrow('Invite not valid');
});

test('an expired code is not valid', async () => {
  const code = await createInvite();
  await getInviteRef(code).update({ expiresAt: new Date(Date.now() - MS_PER_DAY) });
  await expect(guest.call('redeemInvite', { code })).rejects.toThrow('Invite not valid');
});

test('a revoked code is not valid', async () => {
  const code = await createInvite();
  await team.admin.call('revokeInvite', { workspaceId: team.workspaceId, code });
  await expect(guest.call('redeemInvite', { code })).rejects.toThrow('Invite not valid');
});

test('the admin of another workspace cannot revoke a code', async () => {
  const code = await createInvite();
  const { workspaceId } = await guest.call('createWorkspace', { name: 'Other' });
  await guest.call('revokeInvite', { workspaceId, code });
  expect((await getInviteRef(code).get()).exists).toBe(true);
});

test('redeeming twice at once counts once', async () => {
  const code = await createInvite();
  await Promise.all([guest.call('redeemInvite', { code }), guest.call('redeemInvite', { code })]);
  expect((await getInviteRef(code).get()).get('usedCount')).toBe(1);
});

test('a member who redeems a code keeps their role', async () => {
  await team.viewer.call('redeemInvite', { code: await createInvite('admin') });
  expect(await readRole(team.viewer)).toBe('viewer');
});

test.each([
  ['viewer', 'admin', 'viewer'],
  ['analyst', 'analyst', undefined],
  ['analyst', 'viewer', undefined],
])('a %s who redeems a code for %s gets the keptRole %s', async (role, inviteRole, expected) => {
  const { keptRole } = await team[role].call('redeemInvite', { code: await createInvite(inviteRole) });
  expect(keptRole).toBe(expected);
});

/** Returns the reasons of the refusals. */
async function redeemConcurrently(code, guestCount) {
  const guests = await Promise.all(Array.from({ length: guestCount }, () => createUser('guest')));
  const outcomes = await Promise.allSettled(guests.map((user) => user.call('redeemInvite', { code })));
  return outcomes.flatMap(({ reason }) => (reason ? [reason.details?.reason] : []));
}

test.each(['analyst', 'admin'])('an %s code admits only one of two people', async (role) => {
  expect(await redeemConcurrently(await createInvite(role), 2)).toEqual(['inviteNotValid']);
});

test('an analyst code cannot be made for several uses', async () => {
  await expect(createInvite('analyst', 2)).rejects.toThrow('maxUses must be 1');
});

test.each([
  ['analyst', ['inviteNotValid']],
  ['viewer', []],
])('a used %s code that is stored without maxUses gives the refusals %j', async (role, expected) => {
  const code = await createInvite(role);
  await getInviteRef(code).update({ usedCount: 1, maxUses: FieldValue.delete() });
  expect(await redeemConcurrently(code, 1)).toEqual(expected);
});

test.each([undefined, 30])('thirty people join at once on a viewer code with maxUses %s', async (maxUses) => {
  const code = await createInvite('viewer', maxUses);
  expect(await redeemConcurrently(code, 30)).toEqual([]);
  expect((await getInviteRef(code).get()).get('usedCount')).toBe(30);
});

test('a viewer code admits exactly maxUses of a burst', async () => {
  expect(await redeemConcurrently(await createInvite('viewer', 3), 8)).toEqual(
    Array(5).fill('inviteNotValid'),
  );
});

test('a removed member cannot return on an earlier code, even with a new account', async () => {
  const code = await createInvite();
  await team.admin.call('removeMember', { workspaceId: team.workspaceId, userId: team.viewer.userId });
  await team.viewer.call('deleteAccount', {});
  const newAccount = await createUser('viewer', { email: team.viewer.email });
  await expect(newAccount.call('redeemInvite', { code })).rejects.toThrow('Invite not valid');
});

test('a removed member can return on a later code', async () => {
  await team.admin.call('removeMember', { workspaceId: team.workspaceId, userId: team.viewer.userId });
  await team.viewer.call('redeemInvite', { code: await createInvite() });
  expect(await readRole(team.viewer)).toBe('viewer');
});

test('after twenty guesses even a valid code is refused', async () => {
  for (let attempt = 0; attempt < 20; attempt++)
    await Promise.allSettled([guest.call('redeemInvite', { code: 'AAAAAAAA' })]);
  await expect(guest.call('redeemInvite', { code: await createInvite() })).rejects.toMatchObject({
    code: 'resource-exhausted',
  });
});

test.each([
  ['setMemberRole', { role: 'viewer' }],
  ['removeMember', {}],
])('%s on an admin revokes the open invites', async (callableName, input) => {
  const target = { workspaceId: team.workspaceId, userId: team.analyst.userId };
  await team.admin.call('setMemberRole', { ...target, role: 'admin' });
  const code = await createInvite();
  await team.admin.call(callableName, { ...target, ...input });
  await expect(guest.call('redeemInvite', { code })).rejects.toThrow('Invite not valid');
});
