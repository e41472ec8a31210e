// Usage: npm run deploy -- --project <project> [other options of `firebase deploy`]
import { createRequire } from 'node:module';
import path from 'node:path';

// On Windows `firebase` is a .cmd file, which Node's own spawn cannot run.
import spawn from 'cross-spawn';

// Deploying a function starts an instance of up to 1 vCPU and 4 GiB. The CLI deploys 40 at once, but a new
// project's quota is 20 vCPU and 40 GiB: https://github.com/firebase/firebase-tools/issues/11001
const BATCH_SIZE = 8;
const BUNDLE_PATH = path.resolve('functions/lib/index.js');

function deployTargets(targets) {
  const { error, status } = spawn.sync(
    'firebase',
    ['deploy', '--only', targets.join(','), ...process.argv.slice(2)],
    { stdio: 'inherit' },
  );
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

const functionTargets = Object.keys(createRequire(import.meta.url)(BUNDLE_PATH)).map(
  (name) => `functions:${name}`,
);

deployTargets(['firestore']);
for (let start = 0; start < functionTargets.length; start += BATCH_SIZE) {
  deployTargets(functionTargets.slice(start, start + BATCH_SIZE));
}
// Skips the functions above as unchanged, and offers to delete those that the code no longer has.
deployTargets(['functions']);
