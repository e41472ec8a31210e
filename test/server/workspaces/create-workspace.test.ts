import { createWorkspace } from '@server/workspaces/create-workspace';
import { queryByUser } from '@server/workspaces/member-documents';
import { createUser } from '@test/support/server';
import { describe, expect, test } from 'vitest';

describe('the creator domains', () => {
  function createAs(email, creatorDomains) {
    const userId = crypto.randomUUID();
    return createWorkspace({ name: 'Sales Ops', timeZone: 'UTC' }, { userId, email }, creatorDomains);
  }

  test.each(['acme.example', 'branch.example, ACME.example', '*'])(
    '%j admit ada@acme.example',
    async (domains) => {
      await expect(createAs('ada@acme.example', domains)).resolves.toHaveProperty('workspaceId');
    },
  );

  test.each([
    ['acme.example', 'ada@rival.example'],
    ['acme.example', 'ada@notacme.example'],
    ['acme.example', 'ada@acme.example.rival.example'],
    ['', 'ada@acme.example'],
  ])('%j refuse %s', async (domains, email) => {
    await expect(createAs(email, domains)).rejects.toMatchObject({ reason: 'workspaceCreationNotAllowed' });
  });
});

describe('a requestId', () => {
  const input = { name: 'Sales Ops', requestId: 'first' };

  test('makes repeats return one workspace', async () => {
    const user = await createUser();
    const [first, second] = await Promise.all([
      user.call('createWorkspace', input),
      user.call('createWorkspace', input),
    ]);
    expect(second).toEqual(first);
    expect((await queryByUser('members', user.userId).get()).size).toBe(1);
  });

  test('does not lead to the workspace of another user', async () => {
    const users = await Promise.all([createUser(), createUser()]);
    const [first, second] = await Promise.all(users.map((user) => user.call('createWorkspace', input)));
    expect(second).not.toEqual(first);
  });
});
