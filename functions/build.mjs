// Usage: node functions/build.mjs [entryPoint outputFile]
import { build } from 'esbuild';

const [entryPoint = 'functions/src/index.ts', outputFile = 'functions/lib/index.js'] = process.argv.slice(2);

// One file holds core/ and every library except the Firebase SDKs, so its directory deploys stand-alone.
// esbuild evaluates a module behind `await import()` on first use, which keeps it out of a cold start.
await build({
  entryPoints: [entryPoint],
  outfile: outputFile,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'cjs',
  external: ['firebase-admin', 'firebase-functions'],
  logLevel: 'warning',
});
