import { analysisFunctions } from './analysis/functions';
import { dashboardFunctions } from './dashboards/functions';
import { datasetFunctions } from './datasets/functions';
import { queryFunctions } from './queries/functions';
import { createSignInFunctions, type SignInDependencies } from './sign-in/functions';
import { workspaceFunctions } from './workspaces/functions';

/** Every Cloud Function by its deployed name. An entry point supplies what differs between environments. */
export function createServer(dependencies: SignInDependencies) {
  return {
    ...createSignInFunctions(dependencies),
    ...workspaceFunctions,
    ...datasetFunctions,
    ...dashboardFunctions,
    ...queryFunctions,
    ...analysisFunctions,
  };
}
