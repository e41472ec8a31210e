import { buildDevFunctions, ensureEmulators } from '@dev/stack/emulators';

import { ensureWebServer } from './web-server';

export default async function setUpBrowserTests() {
  const [stopEmulators] = await Promise.all([
    ensureEmulators(['firestore']),
    buildDevFunctions(),
    ensureWebServer(),
  ]);
  return stopEmulators;
}
