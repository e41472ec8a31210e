import { changeDataset } from '../datasets/dataset-access';
import { defineCallable } from '../platform/callable';
import { applyFieldRemoval, applyFieldSave } from './calculated-fields';

export const analysisFunctions = {
  saveCalculatedField: defineCallable('saveCalculatedField', (input, { userId }) =>
    changeDataset(input.datasetId, userId, (dataset) => ({
      calculatedFields: applyFieldSave(dataset, input),
    })),
  ),
  removeCalculatedField: defineCallable('removeCalculatedField', ({ datasetId, name }, { userId }) =>
    changeDataset(datasetId, userId, (dataset) => ({ calculatedFields: applyFieldRemoval(dataset, name) })),
  ),
};
