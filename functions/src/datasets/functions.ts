export const datasetFunctions = {};
