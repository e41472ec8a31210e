import { SIGN_IN_FUNCTION_NAME, type SignInQuery } from '@core/api/sign-in';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { createURL, parse } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { EmailAuthProvider, signInWithCredential } from 'firebase/auth';

import { callServer } from '@/lib/call-server';
import { getFirebase, getFunctionUrl } from '@/lib/firebase';

export const SIGN_IN_RETURN_PATH = 'sign-in';

/** PKCE with the S256 method (RFC 7636). */
async function createProofKey(): Promise<{ codeVerifier: string; codeChallenge: string }> {
  const codeVerifier = `${randomUUID()}${randomUUID()}`;
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return {
    codeVerifier,
    codeChallenge: digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', ''),
  };
}

/** Opens the hosted page in the system browser. Rejects unless the user ends up signed in. */
export async function signInWithHostedPage(
  appearance: Required<Pick<SignInQuery, 'language' | 'colorScheme'>>,
): Promise<void> {
  const { codeVerifier, codeChallenge } = await createProofKey();
  const returnUrl = createURL(SIGN_IN_RETURN_PATH);
  const query = new URLSearchParams({ ...appearance, returnUrl, codeChallenge } satisfies SignInQuery);
  const result = await openAuthSessionAsync(
    `${getFunctionUrl(SIGN_IN_FUNCTION_NAME)}?${query.toString()}`,
    returnUrl,
    // The page needs no shared cookie. Without this, iOS first asks whether the app may use the server's domain.
    { preferEphemeralSession: true },
  );

  const ticket = result.type === 'success' ? parse(result.url).queryParams?.ticket : undefined;
  if (typeof ticket !== 'string')
    throw new Error(`The sign-in page ended with "${result.type}" and no ticket`);

  const { email, emailLink } = await callServer('redeemSignInTicket', { ticket, codeVerifier });
  await signInWithCredential(getFirebase().auth, EmailAuthProvider.credentialWithLink(email, emailLink));
}
