import path from 'node:path';

import { defineConfig } from 'vitest/config';

import tsconfig from './tsconfig.json' with { type: 'json' };

const alias = Object.fromEntries(
  Object.entries(tsconfig.compilerOptions.paths).map(([pattern, [target]]) => [
    path.dirname(pattern),
    path.resolve(path.dirname(target)),
  ]),
);

const IN_PROCESS_SETUP_FILES = ['test/support/setup-admin-sdk.ts', 'test/support/setup-isolated-project.ts'];
/** Only these wait for the Auth emulator to start. */
const AUTH_TESTS = ['test/server/{sign-in,workspaces}/**/*.test.ts', 'test/server/logs.test.ts'];

// The Firestore emulator can hold a contended transaction's locks for 30 seconds.
const emulatorOptions = {
  globalSetup: 'test/support/setup-emulators.ts',
  testTimeout: 90_000,
  hookTimeout: 90_000,
};

export default defineConfig({
  cacheDir: '.cache/vite',
  resolve: { alias },
  test: {
    teardownTimeout: 30_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['test/{app-logic,core,engine,files,dev}/**/*.test.ts'],
          setupFiles: 'test/support/setup-device-modules.ts',
          testTimeout: 60_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'bundles',
          include: ['test/bundles/*.test.ts'],
          testTimeout: 60_000,
          hookTimeout: 1_800_000,
        },
      },
      // Listed before the next two, which can then reuse its stack in a run of all projects.
      {
        extends: true,
        test: {
          ...emulatorOptions,
          name: 'http',
          include: ['test/http/**/*.test.ts'],
          provide: { emulatorNames: ['auth', 'firestore', 'functions'] },
          // The Functions emulator starts a process for each function's first call and for each concurrent call.
          fileParallelism: false,
          testTimeout: 180_000,
        },
      },
      {
        extends: true,
        test: {
          ...emulatorOptions,
          name: 'emulator',
          include: ['test/{server,rules}/**/*.test.ts'],
          exclude: AUTH_TESTS,
          provide: { emulatorNames: ['firestore'] },
          setupFiles: [...IN_PROCESS_SETUP_FILES, 'test/support/setup-account-server.ts'],
        },
      },
      {
        extends: true,
        test: {
          ...emulatorOptions,
          name: 'auth',
          include: AUTH_TESTS,
          provide: { emulatorNames: ['auth', 'firestore'] },
          setupFiles: IN_PROCESS_SETUP_FILES,
        },
      },
    ],
  },
});
