// First, because it sets the options that every function inherits.
import { createServer, getQueryOptions, type ServerDependencies } from './server';

import type { CallableName } from '@core/api/callables';

import { WHOLE_DATASET_OPTIONS } from './datasets/functions';
import { isCallableName } from './platform/callable';
import { defineGateway } from './platform/gateway';

/** Outside programs call these at `/<name>`, so each is also deployed as a function of its own. */
const STANDALONE_CALLABLES: readonly CallableName[] = [
  'aggregate',
  'appendRows',
  'cancelUpload',
  'commitUpload',
  'createDataset',
  'createInvite',
  'createLoaderKey',
  'createWorkspace',
  'getEditableRows',
  'inspectUpload',
  'redeemInvite',
  'redeemSignInTicket',
  'saveCalculatedField',
  'saveDashboard',
  'saveField',
  'saveGroup',
  'saveImagePart',
  'saveLookup',
  'saveMetric',
  'setDashboardState',
  'setDatasetAccess',
  'setDatasetKey',
  'startUpload',
  'updateWorkspace',
  'uploadPart',
];

/** Most of its calls only wait for Firestore. */
const API_CONCURRENCY = 40;

/** The Cloud Functions that an entry point exports, by their deployed names. */
export function createDeployment(dependencies: ServerDependencies) {
  const server = createServer(dependencies);
  const standaloneFunctions = Object.entries(server).filter(
    ([name]) => !isCallableName(name) || STANDALONE_CALLABLES.includes(name),
  );
  return {
    api: defineGateway('api', server, { ...getQueryOptions(dependencies), concurrency: API_CONCURRENCY }),
    datasetApi: defineGateway('datasetApi', server, WHOLE_DATASET_OPTIONS),
    ...Object.fromEntries(standaloneFunctions),
  };
}
