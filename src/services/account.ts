import { bindCallable } from './bind-callable';

export const setDisplayName = bindCallable('setDisplayName');
export const deleteAccount = bindCallable('deleteAccount');
export const redeemInvite = bindCallable('redeemInvite');
