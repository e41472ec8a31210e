// Users who hold a token of the Auth emulator and call the server over HTTP.
import './setup-admin-sdk';

import { createHttpSession } from '@dev/client/sign-in';
import { createEmailLink } from '@server/sign-in/email-link';

import { createEmailAddress, createTeamWith } from './content';

export async function createUser(label = 'user') {
  const email = createEmailAddress(label);
  return createHttpSession({ email, emailLink: await createEmailLink(email) });
}

export function createTeam(workspace = {}) {
  return createTeamWith(createUser, workspace);
}
