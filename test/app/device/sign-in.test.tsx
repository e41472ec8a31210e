// Runs expo-web-browser itself, with its Android polyfill. Only its native module is replaced.
import { createHash } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useLinkingURL } from 'expo-linking';
import browserModule from 'expo-web-browser/build/ExpoWebBrowser';
import { signInWithCredential } from 'firebase/auth';
import { AppState, Linking, Platform } from 'react-native';

import { DomainError } from '@core/errors/domain-error';

import * as firebase from '@/lib/firebase';
import { SignInScreen } from '@/screens/sign-in-screen';
import { useSessionStore } from '@/stores/session-store';

import { AppProviders, prepareApp } from '../support/render';

jest.useFakeTimers();
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { PRIVACY_POLICY_URL: 'https://company.example/privacy' } },
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (_algorithm, text) => crypto.createHash('sha256').update(text).digest('base64'),
  };
});
jest.mock('expo-linking', () => ({
  createURL: (path) => `tallgrass://${path}`,
  useLinkingURL: jest.requireActual('zustand').create(() => null),
}));
jest.mock('expo-web-browser/build/ExpoWebBrowser', () => ({}));
jest.mock('firebase/auth', () => ({
  EmailAuthProvider: { credentialWithLink: (email) => ({ email }) },
  signInWithCredential: jest.fn(),
}));

const FAILURE_MESSAGE = 'Sign-in failed, try again';
const listeners = new Set();
let openedUrls;
let endIosSession;

function addListener(eventName, callback) {
  const listener = { eventName, callback };
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

function emitEvent(eventName, event) {
  for (const listener of [...listeners]) if (listener.eventName === eventName) listener.callback(event);
}

/** The ticket is the page's challenge, so that the server's check of the verifier needs no state. */
function getReturnLink(pageUrl = openedUrls[0]) {
  return `tallgrass://sign-in?ticket=${new URL(pageUrl).searchParams.get('codeChallenge')}`;
}

function redeemSignInTicket({ ticket, codeVerifier }) {
  if (ticket !== createHash('sha256').update(codeVerifier).digest('base64url'))
    throw new DomainError('signInTicketInvalid');
  return { email: 'ada@example.com', emailLink: 'link' };
}

function startApp({ initialLink = null } = {}) {
  useLinkingURL.setState(initialLink, true);
  const backend = prepareApp({ callables: { redeemSignInTicket } });
  useSessionStore.setState({ session: null, selection: null });
  render(<SignInScreen />, { wrapper: AppProviders });
  return backend;
}

const settlePromises = () => act(() => jest.advanceTimersByTimeAsync(100));

async function pressSignIn() {
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
  await settlePromises();
}

async function returnWithoutLink() {
  if (Platform.OS === 'ios') endIosSession({ type: 'cancel' });
  else act(() => emitEvent('change', 'active'));
  await settlePromises();
}

async function openLinkInApp(url) {
  act(() => {
    emitEvent('url', { url });
    useLinkingURL.setState(url, true);
  });
  await settlePromises();
  act(() => emitEvent('change', 'active'));
  await settlePromises();
}

async function redirectFromPage(url) {
  if (Platform.OS === 'ios') endIosSession({ type: 'success', url });
  else await openLinkInApp(url);
  await settlePromises();
}

beforeEach(async () => {
  await AsyncStorage.clear();
  openedUrls = [];
  signInWithCredential.mockClear();
  jest.spyOn(firebase, 'getFirebase').mockReturnValue({});
  jest.spyOn(firebase, 'getFunctionUrl').mockImplementation((name) => `https://functions.example/${name}`);
  AppState.addEventListener.mockImplementation(addListener);
  Linking.addEventListener.mockImplementation(addListener);
  browserModule.openBrowserAsync = async (url) => {
    openedUrls.push(url);
    return { type: 'opened' };
  };
  browserModule.openAuthSessionAsync = (url) => {
    openedUrls.push(url);
    return new Promise((resolve) => (endIosSession = resolve));
  };
});

test("the page's redirect signs in once", async () => {
  const { callServer } = startApp();
  await pressSignIn();

  await redirectFromPage(getReturnLink());

  expect(callServer).toHaveBeenCalledTimes(1);
  expect(signInWithCredential).toHaveBeenCalledTimes(1);
});

test('a link that arrives after a return to the app signs in', async () => {
  startApp();
  await pressSignIn();
  await returnWithoutLink();
  await screen.findByText(FAILURE_MESSAGE);

  await openLinkInApp(getReturnLink());

  expect(signInWithCredential).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(FAILURE_MESSAGE)).not.toBeOnTheScreen();
});

test('a link that starts a new process signs in', async () => {
  startApp();
  await pressSignIn();
  await returnWithoutLink();
  screen.unmount();

  startApp({ initialLink: getReturnLink() });

  await waitFor(() => expect(signInWithCredential).toHaveBeenCalledTimes(1));
});

test('the first page still signs in after a second one was opened', async () => {
  startApp();
  await pressSignIn();
  await returnWithoutLink();
  await pressSignIn();

  await redirectFromPage(getReturnLink(openedUrls[0]));

  expect(signInWithCredential).toHaveBeenCalledTimes(1);
});

test('a link is ignored if this device started no sign-in', async () => {
  const { callServer } = startApp({ initialLink: 'tallgrass://sign-in?ticket=foreign' });

  await settlePromises();

  expect(callServer).not.toHaveBeenCalled();
});

test("another device's ticket fails the sign-in", async () => {
  startApp();
  await pressSignIn();

  await redirectFromPage('tallgrass://sign-in?ticket=foreign');

  expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(signInWithCredential).not.toHaveBeenCalled();
});

test('the privacy policy opens before sign-in', async () => {
  startApp();

  fireEvent.press(await screen.findByRole('button', { name: 'Privacy policy' }));

  expect(openedUrls).toEqual(['https://company.example/privacy']);
});
