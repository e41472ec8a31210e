import { onSchedule } from 'firebase-functions/v2/scheduler';

import { defineAccountCallable, defineCallable } from '../platform/callable';
import { deleteAccount, setDisplayName } from './account';
import { createWorkspace } from './create-workspace';
import { deleteWorkspace, purgeDeletedWorkspaces } from './delete-workspace';
import { createInvite, redeemInvite, revokeInvite } from './invites';
import { listMemberEmails, removeMember, setMemberRole } from './members';
import { updateWorkspace } from './workspaces';

export interface WorkspaceDependencies {
  /** The comma-separated e-mail domains that may create a workspace, or `*`. Read on each call. */
  getCreatorDomains: () => string;
}

export function createWorkspaceFunctions({ getCreatorDomains }: WorkspaceDependencies) {
  return {
    createWorkspace: defineAccountCallable('createWorkspace', (input, caller) =>
      createWorkspace(input, caller, getCreatorDomains()),
    ),
    updateWorkspace: defineCallable('updateWorkspace', updateWorkspace),
    deleteWorkspace: defineCallable('deleteWorkspace', deleteWorkspace),
    purgeWorkspaces: onSchedule(
      { schedule: 'every 1 hours', memory: '1GiB', timeoutSeconds: 1800 },
      purgeDeletedWorkspaces,
    ),
    createInvite: defineCallable('createInvite', createInvite),
    revokeInvite: defineCallable('revokeInvite', revokeInvite),
    redeemInvite: defineAccountCallable('redeemInvite', redeemInvite),
    listMemberEmails: defineCallable('listMemberEmails', listMemberEmails),
    setMemberRole: defineCallable('setMemberRole', setMemberRole),
    removeMember: defineCallable('removeMember', removeMember),
    setDisplayName: defineAccountCallable('setDisplayName', setDisplayName),
    deleteAccount: defineAccountCallable('deleteAccount', (_input, caller) => deleteAccount(caller)),
  };
}
