// First, because the modules below define functions as they are evaluated.
import './platform/global-options';

import type { CallableOptions } from 'firebase-functions/v2/https';

import { accessFunctions } from './access/functions';
import { analysisFunctions } from './analysis/functions';
import { createDashboardFunctions } from './dashboards/functions';
import { datasetFunctions } from './datasets/functions';
import { createMailFunctions, type MailDependencies } from './mail/functions';
import { metricFunctions } from './metrics/functions';
import { AGGREGATE_OPTIONS, createQueryFunctions } from './queries/functions';
import { createSignInFunctions, type SignInDependencies } from './sign-in/functions';
import { createWorkspaceFunctions, type WorkspaceDependencies } from './workspaces/functions';

export interface ServerDependencies extends MailDependencies, SignInDependencies, WorkspaceDependencies {
  /** For the functions that run queries, whose cache grows with `MAX_DATASET_ROWS`. */
  queryMemory?: CallableOptions['memory'];
}

export function getQueryOptions({ queryMemory = AGGREGATE_OPTIONS.memory }: ServerDependencies) {
  return { ...AGGREGATE_OPTIONS, memory: queryMemory };
}

/** Every callable, HTTP function and trigger by name. An entry point supplies what differs between environments. */
export function createServer(dependencies: ServerDependencies) {
  const queryOptions = getQueryOptions(dependencies);
  return {
    ...createSignInFunctions(dependencies),
    ...createWorkspaceFunctions(dependencies),
    ...accessFunctions,
    ...datasetFunctions,
    ...createDashboardFunctions(queryOptions),
    ...createQueryFunctions(queryOptions),
    ...analysisFunctions,
    ...metricFunctions,
    ...createMailFunctions(dependencies, queryOptions),
  };
}
