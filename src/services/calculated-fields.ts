import type { FieldType } from '@core/datasets/fields';

import { bindCallable } from './bind-callable';
import { queryDataset } from './dataset-queries';

export const saveCalculatedField = bindCallable('saveCalculatedField');
export const listBrokenWidgets = bindCallable('listBrokenWidgets');

/** The type that the calculated field `name` would have with `formula`. */
export async function fetchFormulaType(field: {
  datasetId: string;
  name: string;
  formula: string;
}): Promise<FieldType> {
  return (await queryDataset<'formula'>({ kind: 'formula', ...field })).type;
}
