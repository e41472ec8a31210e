import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { Dimensions, Platform } from 'react-native';

import { createApp } from '@/app';
import { useLanguageStore } from '@/i18n/language-store';

import { DEFAULT_WEB_PORT, FIREBASE_OPTIONS, getFunctionsUrl, getPorts, PROJECT_ID } from './stack/addresses';

// The emulators run on the computer that served this bundle, with the same port offset.
const { hostname, port } = new URL(
  Platform.OS === 'web' ? location.href : `http://${Constants.expoConfig?.hostUri}`,
);
// A browser test defines this global to give the app a Firestore project and servers of its own.
const { testBackend } = globalThis as {
  testBackend?: { projectId: string; ports: { auth: number; functions: number } };
};
const projectId = testBackend?.projectId ?? PROJECT_ID;
const ports = { ...getPorts(Number(port) - DEFAULT_WEB_PORT), ...testBackend?.ports };

// Screenshot tests change the language and the font scale of a screen that is already open.
Object.assign(globalThis, { Dimensions, setAppLanguage: useLanguageStore.getState().setLanguage });

registerRootComponent(
  createApp({
    firebaseOptions: { ...FIREBASE_OPTIONS, projectId },
    functionsUrl: getFunctionsUrl(hostname, ports.functions),
    configureAuth: (auth) =>
      connectAuthEmulator(auth, `http://${hostname}:${ports.auth}`, { disableWarnings: true }),
    configureFirestore: (firestore) => connectFirestoreEmulator(firestore, hostname, ports.firestore),
  }),
);
