import { defineCallable } from '../platform/callable';
import { deleteAccount, setDisplayName } from './account';
import { createInvite, redeemInvite, revokeInvite } from './invites';
import { removeMember, setMemberRole } from './members';
import { createWorkspace, updateWorkspace } from './workspaces';

export const workspaceFunctions = {
  createWorkspace: defineCallable('createWorkspace', createWorkspace),
  updateWorkspace: defineCallable('updateWorkspace', updateWorkspace),
  createInvite: defineCallable('createInvite', createInvite),
  revokeInvite: defineCallable('revokeInvite', revokeInvite),
  redeemInvite: defineCallable('redeemInvite', redeemInvite),
  setMemberRole: defineCallable('setMemberRole', setMemberRole),
  removeMember: defineCallable('removeMember', removeMember),
  setDisplayName: defineCallable('setDisplayName', setDisplayName),
  deleteAccount: defineCallable('deleteAccount', (_input, caller) => deleteAccount(caller)),
};
