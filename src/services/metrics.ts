import { bindCallable } from './bind-callable';

export const saveMetric = bindCallable('saveMetric');
export const removeMetric = bindCallable('removeMetric');
