import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import { version } from './package.json';

const APP_IDENTIFIER = 'app.tallgrass.mobile';
const CAMERA_PERMISSION = 'Tallgrass uses the camera to scan an invite code.';

const pageUrlSchema = z.preprocess((value) => value || undefined, z.url({ protocol: /^https$/ }).optional());
/** Described in .env.example. */
const settingsSchema = z.object({
  BUILD_NUMBER: z.coerce.number().int().min(1).default(1),
  PRIVACY_POLICY_URL: pageUrlSchema,
  ACCOUNT_DELETION_URL: pageUrlSchema,
});
const { BUILD_NUMBER, ...pageUrls } = settingsSchema.parse(process.env);

const config: ExpoConfig = {
  name: 'Tallgrass',
  slug: 'tallgrass',
  scheme: 'tallgrass',
  version,
  platforms: ['ios', 'android', 'web'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_IDENTIFIER, buildNumber: String(BUILD_NUMBER), supportsTablet: true },
  android: {
    package: APP_IDENTIFIER,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#15803d',
    },
    // The device cache holds company data, which must not reach a personal cloud backup.
    allowBackup: false,
    // The manifest template requests it, and the app never draws over other apps.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  locales: {
    de: {
      ios: {
        NSCameraUsageDescription: 'Tallgrass verwendet die Kamera, um einen Einladungscode zu scannen.',
        NSPhotoLibraryUsageDescription:
          'Tallgrass öffnet Ihre Fotos, damit Sie eines zu einem Dashboard hinzufügen können.',
      },
    },
    es: {
      ios: {
        NSCameraUsageDescription: 'Tallgrass usa la cámara para escanear un código de invitación.',
        NSPhotoLibraryUsageDescription: 'Tallgrass abre tus fotos para que puedas añadir una a un panel.',
      },
    },
  },
  plugins: [
    // A build with the iOS 27 SDK does not launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: '#e8e8e8',
        dark: { backgroundColor: '#1c1c1c' },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'de', 'es'] }],
    [
      'expo-camera',
      { cameraPermission: CAMERA_PERMISSION, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Tallgrass opens your photos so that you can add one to a dashboard.',
        // `false` would remove the camera permission from the whole app.
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
  ],
  extra: {
    FIREBASE_API_KEY: process.env.FIREBASE_API_KEY,
    FIREBASE_PROJECT_ID: process.env.FIREBASE_PROJECT_ID,
    FIREBASE_APP_ID: process.env.FIREBASE_APP_ID,
    ...pageUrls,
  },
};

export default config;
