import type { CallableName } from './callables';

/** A gateway is one Cloud Function that serves many callables, so that they share its warm instances. */
export type GatewayName = 'api' | 'datasetApi';

/** These hold a file or a dataset's rows in memory, and may block their instance for seconds. */
const DATASET_API_CALLABLES: readonly CallableName[] = [
  'appendRows',
  'commitUpload',
  'createDataset',
  'deleteField',
  'editRows',
  'findRows',
  'getEditableRows',
  'inspectUpload',
  'previewFieldType',
  'readPastedCells',
  'removeCalculatedField',
  'removeLookup',
  'saveCalculatedField',
  'saveField',
  'saveLookup',
  'setDatasetKey',
  'undoLoad',
  'uploadPart',
];

/** Null for `aggregate`, which keeps its instances and their caches to itself. */
export function getGatewayName(name: CallableName): GatewayName | null {
  if (name === 'aggregate') return null;
  return DATASET_API_CALLABLES.includes(name) ? 'datasetApi' : 'api';
}

/** The path below the functions' base URL at which the app calls `name`. */
export function getCallablePath(name: CallableName): string {
  const gatewayName = getGatewayName(name);
  return gatewayName ? `${gatewayName}/${name}` : name;
}
