import { afterAll } from 'vitest';

import { startAccountServer } from './account-server';

const { url, stop } = await startAccountServer();
process.env.FIREBASE_AUTH_EMULATOR_HOST = new URL(url).host;
afterAll(stop);
