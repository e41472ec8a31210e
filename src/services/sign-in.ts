import { SIGN_IN_FUNCTION_NAME, type SignInQuery } from '@core/api/sign-in';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { EmailAuthProvider, signInWithCredential } from 'firebase/auth';

import { callServer } from '@/lib/call-server';
import { getFirebase, getFunctionUrl } from '@/lib/firebase';

const RETURN_PATH = 'sign-in';
// The verifier is stored, because the system may end the app's process while the user reads the code mail.
const VERIFIER_STORAGE_KEY = 'sign-in/verifier';

// Android delivers one link twice: as the result of the browser session, and as a link to the app.
const redemptionMutex = new Mutex();

/** Keeps the verifier of an unfinished attempt, whose page may still be open in the browser. */
async function ensureVerifier(): Promise<string> {
  const codeVerifier = (await AsyncStorage.getItem(VERIFIER_STORAGE_KEY)) ?? `${randomUUID()}${randomUUID()}`;
  await AsyncStorage.setItem(VERIFIER_STORAGE_KEY, codeVerifier);
  return codeVerifier;
}

/** PKCE with the S256 method (RFC 7636). */
async function computeChallenge(codeVerifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

export function isSignInLink(url: string): boolean {
  return url.startsWith(createURL(RETURN_PATH));
}

/** Opens the hosted page in the system browser. Resolves to the link that it redirects to, or else rejects. */
export async function openSignInPage(
  appearance: Required<Pick<SignInQuery, 'language' | 'colorScheme'>>,
): Promise<string> {
  const codeChallenge = await computeChallenge(await ensureVerifier());
  const returnUrl = createURL(RETURN_PATH);
  const query = new URLSearchParams({ ...appearance, returnUrl, codeChallenge } satisfies SignInQuery);
  const result = await openAuthSessionAsync(
    `${getFunctionUrl(SIGN_IN_FUNCTION_NAME)}?${query.toString()}`,
    returnUrl,
    // The page needs no shared cookie. Without this, iOS first asks whether the app may use the server's domain.
    { preferEphemeralSession: true },
  );
  // Android reports "dismiss" whenever the app becomes active, although the page may still send its link.
  if (result.type !== 'success') throw new Error(`The sign-in page ended with "${result.type}"`);
  return result.url;
}

/** Signs in with the ticket in `link`. Does nothing unless this device has an unfinished attempt. */
export function redeemSignInLink(link: string): Promise<void> {
  return redemptionMutex.runExclusive(async () => {
    const codeVerifier = await AsyncStorage.getItem(VERIFIER_STORAGE_KEY);
    if (codeVerifier === null) return;
    const ticket = new URL(link).searchParams.get('ticket');
    if (ticket === null) throw new Error('The sign-in link has no "ticket" parameter');

    const { email, emailLink } = await callServer('redeemSignInTicket', { ticket, codeVerifier });
    await signInWithCredential(getFirebase().auth, EmailAuthProvider.credentialWithLink(email, emailLink));
    await AsyncStorage.removeItem(VERIFIER_STORAGE_KEY);
  });
}
