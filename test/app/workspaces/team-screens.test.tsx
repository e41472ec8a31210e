import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DomainError } from '@core/errors/domain-error';

import { MembersScreen } from '@/screens/members-screen';
import { WorkspacePickerScreen } from '@/screens/workspace-picker-screen';
import { WorkspaceSettingsScreen } from '@/screens/workspace-settings-screen';

import { createMember, renderWithProviders, WORKSPACE } from '../support/render';

jest.useFakeTimers();
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const pressText = async (text) => fireEvent.press(await screen.findByText(text));

describe('Members', () => {
  const DOMAINS = ['acme', 'rival', 'north', 'south', 'west'];
  const MEMBERS = [
    createMember('admin'),
    ...DOMAINS.map((userId) => ({ ...createMember('viewer'), userId, displayName: 'sales' })),
  ];
  const EMAILS = Object.fromEntries(DOMAINS.map((domain) => [domain, `sales@${domain}.example`]));

  function renderMembers(callables = {}) {
    return renderWithProviders(<MembersScreen />, {
      documents: { members: MEMBERS },
      callables: { listMemberEmails: () => ({ emails: EMAILS }), ...callables },
    });
  }

  async function generateInvite(choices) {
    fireEvent.press(screen.getByRole('button', { name: 'Invite someone' }));
    for (const choice of choices)
      fireEvent.press(await screen.findByRole('radio', { name: new RegExp(`^${choice}`) }));
    await pressText('Generate invite code');
    await waitFor(() => expect(screen.queryByText('Generate invite code')).not.toBeOnTheScreen());
  }

  test('the search matches an address', async () => {
    await renderMembers();
    await screen.findByText('sales@acme.example');
    fireEvent.changeText(screen.getByPlaceholderText(/^Search/), 'rival');
    expect(screen.getByText(/^sales@/)).toHaveTextContent('sales@rival.example');
  });

  test('the search field stays while it filters a list that has become short', async () => {
    const { setDocuments } = await renderMembers();
    fireEvent.changeText(await screen.findByPlaceholderText(/^Search/), 'west');
    await setDocuments('members', MEMBERS.slice(0, -1));
    await screen.findByText('5 members');
    expect(screen.getByDisplayValue('west')).toBeOnTheScreen();
  });

  test('addresses that failed to load can be retried', async () => {
    const listMemberEmails = jest
      .fn(() => ({ emails: EMAILS }))
      .mockRejectedValue(new DomainError('serverFault'));
    await renderMembers({ listMemberEmails });
    await screen.findByText('E-mail addresses did not load');
    listMemberEmails.mockResolvedValue({ emails: EMAILS });
    await pressText('Retry');
    expect(await screen.findByText('sales@acme.example')).toBeOnTheScreen();
  });

  test.each([
    [['For a whole team'], { role: 'viewer', maxUses: null }],
    [['For a whole team', 'Analyst'], { role: 'analyst', maxUses: 1 }],
  ])('choosing %j creates the invite %j, and the next is for one viewer again', async (choices, expected) => {
    const createInvite = jest.fn(() => ({ code: 'ACDE3467' }));
    await renderMembers({ createInvite });
    await generateInvite(choices);
    await generateInvite([]);
    expect(createInvite.mock.calls.flat()).toMatchObject([expected, { role: 'viewer', maxUses: 1 }]);
  });
});

describe('Workspace settings', () => {
  const renderSettings = () =>
    renderWithProviders(<WorkspaceSettingsScreen />, { callables: { updateWorkspace: jest.fn() } });
  const typeName = (name) => fireEvent.changeText(screen.getByLabelText('Workspace name'), name);

  test('a save leaves no unsaved changes, even if the stored name stays the same', async () => {
    await renderSettings();
    typeName('Sales Ops ');
    await pressText('Save');
    await screen.findByText('Workspace saved');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test("another admin's change keeps a half-typed name", async () => {
    const { setDocuments } = await renderSettings();
    typeName('Fina');
    await setDocuments('workspaces', [{ ...WORKSPACE, weekStart: 'sunday' }]);
    await screen.findByRole('radio', { name: 'Sunday', checked: true });
    expect(screen.getByDisplayValue('Fina')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  test.each(['germany', 'hamburg'])('the zone search finds Berlin by "%s"', async (searchText) => {
    await renderSettings();
    await pressText('UTC');
    fireEvent.changeText(await screen.findByPlaceholderText('Search'), searchText);
    expect(await screen.findByText('Europe/Berlin')).toBeOnTheScreen();
  });

  test('a leaving admin is told that the invites are revoked', async () => {
    await renderSettings();
    await pressText('Leave workspace');
    expect(await screen.findByText(/revokes all open invites/)).toBeOnTheScreen();
  });
});

test('Create repeats its requestId after a lost answer', async () => {
  const createWorkspace = jest.fn().mockRejectedValue(new DomainError('serverBusy'));
  await renderWithProviders(<WorkspacePickerScreen />, { callables: { createWorkspace } });
  await pressText('Create workspace');
  fireEvent.changeText(await screen.findByLabelText('Workspace name'), 'Finance');
  await pressText('Create');
  await screen.findByText(/The server is busy/);
  await pressText('Create');
  await waitFor(() => expect(createWorkspace).toHaveBeenCalledTimes(2));
  const [first, second] = createWorkspace.mock.calls.flat();
  expect(first.requestId).toEqual(expect.any(String));
  expect(second).toEqual(first);
});
