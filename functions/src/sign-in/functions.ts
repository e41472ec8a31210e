import { SIGN_IN_FUNCTION_NAME } from '@core/api/sign-in';
import { type HttpsOptions, onRequest } from 'firebase-functions/v2/https';

import { definePublicCallable, parseCallableInput } from '../platform/callable';
import { handlePageRequest, type PageDependencies } from './page-handler';
import { consumeTicket } from './tickets';

export interface SignInDependencies extends PageDependencies {
  /** The secrets that `mailer` reads. Only the function that sends mail is granted them. */
  mailerSecrets?: HttpsOptions['secrets'];
}

export function createSignInFunctions({ mailerSecrets = [], ...pageDependencies }: SignInDependencies) {
  return {
    [SIGN_IN_FUNCTION_NAME]: onRequest({ secrets: mailerSecrets, cors: false }, (request, response) =>
      handlePageRequest(pageDependencies, request, response),
    ),
    redeemSignInTicket: definePublicCallable(async ({ data }) => {
      const { ticket, codeVerifier } = parseCallableInput('redeemSignInTicket', data);
      const email = await consumeTicket(ticket, codeVerifier);
      const { createEmailLink } = await import('./email-link');
      return { email, emailLink: await createEmailLink(email) };
    }),
  };
}
