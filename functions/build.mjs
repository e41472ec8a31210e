// Usage: node functions/build.mjs [entryPoint outputFile] [--watch]
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { parseArgs } from 'node:util';

import { build, context } from 'esbuild';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { watch: { type: 'boolean' } },
});
const [entryPoint = 'functions/src/index.ts', outputFile = 'functions/lib/index.js'] = positionals;

/** Any write makes a running Functions emulator restart all of its workers. */
function writeChangedFiles({ outputFiles }) {
  mkdirSync(dirname(outputFile), { recursive: true });
  for (const { path, contents } of outputFiles) {
    if (!existsSync(path) || !readFileSync(path).equals(contents)) writeFileSync(path, contents);
  }
}

// One file holds core/ and every library except the Firebase SDKs, so its directory deploys stand-alone.
// esbuild evaluates a module behind `await import()` on first use, which keeps it out of a cold start.
const options = {
  entryPoints: [entryPoint],
  outfile: outputFile,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'cjs',
  external: ['firebase-admin', 'firebase-functions'],
  sourcemap: true,
  sourcesContent: false,
  logLevel: 'warning',
  write: false,
  plugins: [{ name: 'write-changed-files', setup: ({ onEnd }) => onEnd(writeChangedFiles) }],
};

if (values.watch) await (await context(options)).watch();
else await build(options);
