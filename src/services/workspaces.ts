import { bindAccessCallable, bindCallable } from './bind-callable';

export const createWorkspace = bindCallable('createWorkspace');
export const updateWorkspace = bindCallable('updateWorkspace');
export const deleteWorkspace = bindAccessCallable('deleteWorkspace');
export const createInvite = bindCallable('createInvite');
export const revokeInvite = bindCallable('revokeInvite');
export const listMemberEmails = bindCallable('listMemberEmails');
export const setMemberRole = bindAccessCallable('setMemberRole');
export const removeMember = bindAccessCallable('removeMember');
