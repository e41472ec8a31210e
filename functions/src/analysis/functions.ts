import { changeFields } from '../datasets/fields/change-fields';
import { STORED_ROWS_OPTIONS } from '../datasets/functions';
import { defineCallable } from '../platform/callable';
import { applyFieldRemoval, applyFieldSave } from './calculated-fields';

export const analysisFunctions = {
  saveCalculatedField: defineCallable(
    'saveCalculatedField',
    (input, { userId }) =>
      changeFields(input.datasetId, userId, (dataset) => ({
        calculatedFields: applyFieldSave(dataset, input),
      })),
    STORED_ROWS_OPTIONS,
  ),
  removeCalculatedField: defineCallable(
    'removeCalculatedField',
    ({ datasetId, name }, { userId }) =>
      changeFields(datasetId, userId, (dataset) => ({ calculatedFields: applyFieldRemoval(dataset, name) })),
    STORED_ROWS_OPTIONS,
  ),
};
