import { bindCallable } from './bind-callable';

export const createLoaderKey = bindCallable('createLoaderKey');
export const listLoaderKeys = bindCallable('listLoaderKeys');
export const revokeLoaderKey = bindCallable('revokeLoaderKey');
