import { bindCallable } from './bind-callable';

export const saveCalculatedField = bindCallable('saveCalculatedField');
export const removeCalculatedField = bindCallable('removeCalculatedField');
