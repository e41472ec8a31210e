import { z } from 'zod';

import type { FirebaseSettings } from './firebase';

const FUNCTIONS_REGION = 'us-central1';

/** The environment variables that app.config.ts copies into `extra`. */
const settingsSchema = z.object({
  FIREBASE_API_KEY: z.string().min(1),
  FIREBASE_PROJECT_ID: z.string().min(1),
  FIREBASE_APP_ID: z.string().min(1),
});

export function parseFirebaseSettings(extra: unknown): FirebaseSettings {
  const result = settingsSchema.safeParse(extra ?? {});
  if (!result.success) {
    const names = result.error.issues.map((issue) => issue.path.join('.')).join(', ');
    throw new Error(`Firebase is not configured. Set ${names} in the environment, then build with --clear.`);
  }
  const { FIREBASE_API_KEY: apiKey, FIREBASE_PROJECT_ID: projectId, FIREBASE_APP_ID: appId } = result.data;
  return {
    firebaseOptions: { apiKey, projectId, appId },
    functionsUrl: `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`,
  };
}
