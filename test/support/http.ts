// Users who signed in through the hosted page and whose calls go through the Functions emulator.
import { signInOverHttp } from '@dev/client/sign-in';

import { createEmailAddress, createTeamWith } from './content';

export function createUser(label = 'user') {
  return signInOverHttp(createEmailAddress(label));
}

export function createTeam(workspace = {}) {
  return createTeamWith(createUser, workspace);
}
