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
  /** Each runs once, before its client sends the first request. */
  configureAuth?: (auth: Auth) => void;
  configureFirestore?: (firestore: Firestore) => void;
}

let clients: FirebaseClients | undefined;

export function initializeFirebase(settings: FirebaseSettings): void {
  const app = initializeApp(settings.firebaseOptions);
  const persistence =
    Platform.OS === 'web' ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
  const auth = initializeAuth(app, { persistence });
  settings.configureAuth?.(auth);

  let firestore: Firestore | undefined;
  // Getters, because the cached portal is drawn without evaluating these two libraries.
  clients = {
    auth,
    get firestore() {
      if (firestore) return firestore;
      firestore = getFirestore(app);
      settings.configureFirestore?.(firestore);
      return firestore;
    },
    get functions() {
      return getFunctions(app);
    },
    functionsUrl: settings.functionsUrl,
  };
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
