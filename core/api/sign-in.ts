import { z } from 'zod';

import { LANGUAGES } from '../common/languages';
import type { ContractTable } from './contract';

/** The HTTP function that serves the hosted sign-in page. */
export const SIGN_IN_FUNCTION_NAME = 'signIn';

/** What a link into the installed app starts with. */
export const APP_URL = 'tallgrass://';

/** The return address of the installed app, and the only one that production allows. */
export const APP_RETURN_URL = `${APP_URL}sign-in`;

/** The query of the hosted page. After the right code, the page redirects to `returnUrl?ticket=…`. */
export const signInQuerySchema = z.object({
  returnUrl: z.string().max(500),
  /** PKCE S256 (RFC 7636): the SHA-256 of `codeVerifier` in base64url, without padding. */
  codeChallenge: z.string().regex(/^[A-Za-z0-9_-]{43}$/),
  language: z.enum(LANGUAGES).catch('en'),
  /** Absent: the page follows the system. */
  colorScheme: z.enum(['light', 'dark']).optional().catch(undefined),
});
export type SignInQuery = z.output<typeof signInQuerySchema>;

export const SIGN_IN_CALLABLES = {
  /** Needs no session. The output holds the arguments of `EmailAuthProvider.credentialWithLink`. */
  redeemSignInTicket: {
    input: z.object({
      ticket: z.string().min(1).max(100),
      codeVerifier: z.string().regex(/^[A-Za-z0-9._~-]{43,128}$/),
    }),
    output: z.object({ email: z.string(), emailLink: z.string() }),
  },
} satisfies ContractTable;
