import type { Mailer } from './mailer';

export interface SignInDependencies {
  mailer: Mailer;
}

export function createSignInFunctions(_dependencies: SignInDependencies) {
  return {};
}
