import { onSchedule } from 'firebase-functions/v2/scheduler';

import { defineCallable } from '../platform/callable';
import { deleteAccount, setDisplayName } from './account';
import { deleteWorkspace, purgeDeletedWorkspaces } from './delete-workspace';
import { createInvite, redeemInvite, revokeInvite } from './invites';
import { removeMember, setMemberRole } from './members';
import { createWorkspace, updateWorkspace } from './workspaces';

export const workspaceFunctions = {
  createWorkspace: defineCallable('createWorkspace', createWorkspace),
  updateWorkspace: defineCallable('updateWorkspace', updateWorkspace),
  deleteWorkspace: defineCallable('deleteWorkspace', deleteWorkspace),
  purgeWorkspaces: onSchedule(
    { schedule: 'every 1 hours', memory: '1GiB', timeoutSeconds: 1800 },
    purgeDeletedWorkspaces,
  ),
  createInvite: defineCallable('createInvite', createInvite),
  revokeInvite: defineCallable('revokeInvite', revokeInvite),
  redeemInvite: defineCallable('redeemInvite', redeemInvite),
  setMemberRole: defineCallable('setMemberRole', setMemberRole),
  removeMember: defineCallable('removeMember', removeMember),
  setDisplayName: defineCallable('setDisplayName', setDisplayName),
  deleteAccount: defineCallable('deleteAccount', (_input, caller) => deleteAccount(caller)),
};
