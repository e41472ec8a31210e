import { buildDevFunctions } from '@dev/stack/emulators';

import setUpDataEmulators from '../setup-data-emulators';
import { ensureWebServer } from './web-server';

export default async function setUpBrowserTests() {
  const [stopEmulators] = await Promise.all([setUpDataEmulators(), buildDevFunctions(), ensureWebServer()]);
  return stopEmulators;
}
