import { bindCallable } from './bind-callable';

export const createWorkspace = bindCallable('createWorkspace');
export const updateWorkspace = bindCallable('updateWorkspace');
export const deleteWorkspace = bindCallable('deleteWorkspace');
export const createInvite = bindCallable('createInvite');
export const revokeInvite = bindCallable('revokeInvite');
export const listMemberEmails = bindCallable('listMemberEmails');
export const setMemberRole = bindCallable('setMemberRole');
export const removeMember = bindCallable('removeMember');
