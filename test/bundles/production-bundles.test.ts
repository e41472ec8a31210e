import { execFile } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { PROJECT_ID } from '@dev/stack/addresses';
import { runExpo, runNode } from '@dev/stack/run-node';
import { beforeAll, describe, expect, test } from 'vitest';

const EXPORT_DIRECTORY = '.cache/production-export';
const SERVER_BUNDLE_PATH = path.resolve('.cache/production-server/index.js');
/** Undefined on Linux on Arm, for which Hermes has no compiler. */
const HERMES_DIRECTORY = { 'darwin-arm64': 'osx-bin', 'darwin-x64': 'osx-bin', 'linux-x64': 'linux64-bin' }[
  `${process.platform}-${process.arch}`
];
const PLATFORMS = ['ios', 'android'];
const DEV_MARKERS = [PROJECT_ID, 'tallgrass.example', 'devOutbox', 'TALLGRASS_PORT_OFFSET'];

function listAppBundles(platform) {
  const directory = path.join(EXPORT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => /^index-.*\.js$/.test(name))
    .map((name) => path.join(directory, name));
}

function readOwnSources(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.filter((source) => !source.includes('node_modules/'));
}

function defineIsolationTests(getBundlePaths) {
  test('is built from no file of dev/, test/ or bench/', () => {
    const sources = getBundlePaths().flatMap(readOwnSources);
    expect(sources).toContainEqual(expect.stringContaining('core/common/limits.ts'));
    expect(sources.filter((source) => /(^|\/)(dev|test|bench)\//.test(source))).toEqual([]);
  });

  test('holds no development address or setting', () => {
    const bundles = getBundlePaths().map((bundlePath) => readFileSync(bundlePath, 'utf8'));
    expect(DEV_MARKERS.filter((marker) => bundles.some((code) => code.includes(marker)))).toEqual([]);
  });
}

describe('the app', () => {
  // Bytecode would hide the text under test. Minifying takes long and changes nothing that is tested here.
  beforeAll(() =>
    runExpo(
      [
        'export',
        '--no-bytecode',
        '--no-minify',
        '--source-maps',
        '--output-dir',
        EXPORT_DIRECTORY,
        ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ],
      {
        env: { NODE_ENV: 'production' },
        stdio: ['ignore', 'ignore', 'inherit'],
      },
    ),
  );

  describe.each(PLATFORMS)('for %s', (platform) => {
    defineIsolationTests(() => listAppBundles(platform));
  });

  test.runIf(HERMES_DIRECTORY).each(['ios', 'android'])(
    'compiles with Hermes for %s',
    { timeout: 300_000 },
    async (platform) => {
      const [bundlePath] = listAppBundles(platform);
      const bytecodePath = path.join(EXPORT_DIRECTORY, `${platform}.hbc`);
      const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORY}/hermesc`;

      // The optimizer takes most of the time, and runs after all syntax has been checked.
      await promisify(execFile)(compilerPath, [
        '-emit-binary',
        '-O0',
        '-w',
        '-out',
        bytecodePath,
        bundlePath,
      ]);

      expect(statSync(bytecodePath).size).toBeGreaterThan(0);
    },
  );
});

describe('the server', () => {
  beforeAll(() => runNode(['functions/build.mjs', 'functions/src/index.ts', SERVER_BUNDLE_PATH]));

  defineIsolationTests(() => [SERVER_BUNDLE_PATH]);
});
