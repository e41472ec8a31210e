import { DomainError } from '@core/errors/domain-error';
import {
  createPendingCallable,
  ORDERS,
  pressControl,
  renderDatasetScreen,
} from '@test/app/components/datasets/support';
import { createMember, renderWithProviders, WORKSPACE } from '@test/app/support/render';
import { screen } from '@testing-library/react-native';

import { RestrictionMark } from '@/components/access/restriction-mark';
import { DatasetAccessScreen } from '@/screens/dataset-access-screen';
import { MembersScreen } from '@/screens/members-screen';

const groups = [{ id: 'north', workspaceId: WORKSPACE.id, name: 'North team' }];
const NORTH_RULE = {
  groupId: 'north',
  filters: [{ field: 'region', type: 'text', op: 'in', values: ['North'] }],
};

function renderAccessScreen(rowRules, setDatasetAccess = createPendingCallable(), members = []) {
  return renderDatasetScreen(DatasetAccessScreen, {
    params: { datasetId: ORDERS.id },
    dataset: { rowRules },
    documents: { groups },
    callables: { setDatasetAccess, listDatasetMembers: () => ({ members }) },
  });
}

async function addOwnRowsRule() {
  await pressControl(/^Each person’s own rows/);
  await pressControl('region', 'radio');
}

test('the shortcut for own rows saves a rule for everyone, without the rules of deleted groups', async () => {
  const setDatasetAccess = createPendingCallable();
  await renderAccessScreen([{ ...NORTH_RULE, groupId: 'deleted' }], setDatasetAccess);

  await addOwnRowsRule();
  await pressControl('Save');

  const filters = [{ field: 'region', type: 'text', op: 'in', values: ['{{email}}'] }];
  expect(setDatasetAccess).toHaveBeenCalledWith({
    datasetId: ORDERS.id,
    rules: [{ groupId: 'everyone', filters }],
  });
});

test('removing a rule’s last filter does not turn it into a rule for all rows', async () => {
  await renderAccessScreen([NORTH_RULE]);

  await pressControl(/^North team/);
  await pressControl('Remove region: North');

  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

test('a suspended rule has to be reviewed before any change is saved', async () => {
  await renderAccessScreen([{ ...NORTH_RULE, isSuspended: true }]);

  await addOwnRowsRule();

  expect(await screen.findByText('Shows nothing')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a member is not said to see rows through a rule that admits none to them', async () => {
  const member = {
    userId: 'bo',
    displayName: 'Bo',
    role: 'analyst',
    groupIds: ['north'],
    unusableFields: ['region'],
  };
  await renderAccessScreen([NORTH_RULE], undefined, [member]);

  expect(await screen.findByText(/^No rows: their rule relies on another dataset/)).toBeOnTheScreen();
});

test('unsaved rules outlast a failed save and a change of the owner’s own groups', async () => {
  const { setDocuments } = await renderAccessScreen(null, () =>
    Promise.reject(new DomainError('serverBusy')),
  );
  await addOwnRowsRule();

  await pressControl('Save');
  await setDocuments('members', [{ ...createMember('analyst'), groupIds: ['north'], accessVersion: 1 }]);

  expect(await screen.findByText('region: own e-mail address')).toBeOnTheScreen();
});

test('an invite names the chosen groups', async () => {
  const createInvite = createPendingCallable();
  await renderWithProviders(<MembersScreen />, {
    documents: { groups },
    callables: { createInvite, listMemberEmails: () => ({ emails: {} }) },
  });

  await pressControl('Invite someone');
  await pressControl('North team', 'checkbox');
  await pressControl('Generate invite code');

  expect(createInvite).toHaveBeenCalledWith(expect.objectContaining({ groupIds: ['north'] }));
});

test('a dataset with rules is marked even if the member’s own rules fail to load', async () => {
  const version = { id: ORDERS.id, workspaceId: WORKSPACE.id, version: 1, hasRowRules: true, updatedAt: 0 };
  await renderWithProviders(<RestrictionMark datasetIds={[ORDERS.id]} />, {
    role: 'viewer',
    documents: { datasetVersions: [version] },
  });

  expect(await screen.findByText('Some data hidden')).toBeOnTheScreen();
});
