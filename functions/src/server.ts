// First, because the modules below define functions as they are evaluated.
import './platform/global-options';

import { analysisFunctions } from './analysis/functions';
import { dashboardFunctions } from './dashboards/functions';
import { datasetFunctions } from './datasets/functions';
import { queryFunctions } from './queries/functions';
import { createSignInFunctions, type SignInDependencies } from './sign-in/functions';
import { createWorkspaceFunctions, type WorkspaceDependencies } from './workspaces/functions';

/** Every Cloud Function by its deployed name. An entry point supplies what differs between environments. */
export function createServer(dependencies: SignInDependencies & WorkspaceDependencies) {
  return {
    ...createSignInFunctions(dependencies),
    ...createWorkspaceFunctions(dependencies),
    ...datasetFunctions,
    ...dashboardFunctions,
    ...queryFunctions,
    ...analysisFunctions,
  };
}
