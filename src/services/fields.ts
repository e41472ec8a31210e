import { bindCallable } from './bind-callable';
import { WHOLE_DATASET } from './datasets';

export const saveField = bindCallable('saveField', WHOLE_DATASET);
export const previewFieldType = bindCallable('previewFieldType', WHOLE_DATASET);
export const deleteField = bindCallable('deleteField');
export const saveLookup = bindCallable('saveLookup', WHOLE_DATASET);
export const removeLookup = bindCallable('removeLookup');
