import { expect, test } from 'vitest';

import { parseFirebaseSettings } from '@/lib/firebase-settings';

test('the functions address follows from the project id', () => {
  const settings = parseFirebaseSettings({
    FIREBASE_API_KEY: 'key',
    FIREBASE_PROJECT_ID: 'acme',
    FIREBASE_APP_ID: 'app',
  });

  expect(settings.functionsUrl).toBe('https://us-central1-acme.cloudfunctions.net');
});

test('the error names every missing or empty value', () => {
  expect(() => parseFirebaseSettings({ FIREBASE_API_KEY: '', FIREBASE_PROJECT_ID: 'acme' })).toThrow(
    'Set FIREBASE_API_KEY, FIREBASE_APP_ID',
  );
});
