import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, browserLocalPersistence, getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { doc, type DocumentReference, type Firestore, getFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';
import { Platform } from 'react-native';

interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  functionsUrl: string;
}

export interface FirebaseSettings {
  firebaseOptions: FirebaseOptions;
  /** Each function is served at `${functionsUrl}/${name}`. */
  functionsUrl: string;
  /** Runs once, before the clients send their first request. */
  configureFirebase?: (clients: FirebaseClients) => void;
}

let clients: FirebaseClients | undefined;

export function initializeFirebase({
  firebaseOptions,
  functionsUrl,
  configureFirebase,
}: FirebaseSettings): void {
  const app = initializeApp(firebaseOptions);
  const persistence =
    Platform.OS === 'web' ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
  clients = {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
    functionsUrl,
  };
  configureFirebase?.(clients);
}

export function getFirebase(): FirebaseClients {
  if (!clients) throw new Error('getFirebase() was called before initializeFirebase()');
  return clients;
}

/** The clients wait for the token outside their own timeouts, and would then send a request however late. */
export async function waitForIdToken(): Promise<void> {
  const { auth } = getFirebase();
  await auth.authStateReady();
  await auth.currentUser?.getIdToken();
}

export function getFunctionUrl(functionName: string): string {
  return `${getFirebase().functionsUrl}/${functionName}`;
}

export function getDocumentRef(collectionPath: string, id: string): DocumentReference {
  return doc(getFirebase().firestore, collectionPath, id);
}

export function createDocumentId(): string {
  return randomUUID();
}
