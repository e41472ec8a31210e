import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';

import pMap from 'p-map';

import { ensureEmulators } from '../stack/emulators';
import { runCommand, waitForStopSignal } from './run-command';

interface StageResult {
  script: string;
  hasPassed: boolean;
  seconds: number;
}

/** npm scripts in starting order. The long ones start first, so that none runs alone at the end. */
const STAGES = [
  { script: 'test:e2e', needsEmulators: true },
  { script: 'test:app' },
  { script: 'lint' },
  { script: 'test:server', needsEmulators: true },
  { script: 'test:bundles' },
  { script: 'typecheck' },
  { script: 'test:http', needsEmulators: true },
  { script: 'test:unit' },
];

/** Most stages keep two cores or more busy. Starting all at once would only make tests time out. */
const STAGE_CONCURRENCY = Math.max(2, Math.floor(availableParallelism() / 3));

/** Prints the stage's output in one piece when it ends, so that concurrent stages do not interleave. */
async function runStage(script: string): Promise<StageResult> {
  console.log(`Started ${script}`);
  const startMs = Date.now();
  const child = spawn('npm', ['run', '--silent', script], { stdio: ['ignore', 'pipe', 'pipe'] });
  process.once('exit', () => child.kill());
  const chunks: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk: Buffer) => chunks.push(chunk));
  await once(child, 'close');

  const hasPassed = child.exitCode === 0;
  console.log(
    `\n===== ${script} ${hasPassed ? 'passed' : 'FAILED'} =====\n${Buffer.concat(chunks).toString()}`,
  );
  return { script, hasPassed, seconds: Math.round((Date.now() - startMs) / 1000) };
}

async function runStages(): Promise<void> {
  const emulatorStart = ensureEmulators();
  const results = await pMap(
    STAGES,
    async ({ script, needsEmulators }) => {
      if (needsEmulators) await emulatorStart;
      return runStage(script);
    },
    { concurrency: STAGE_CONCURRENCY },
  );
  const stopEmulators = await emulatorStart;
  console.table(results);
  await stopEmulators();
  console.log(`Total: ${Math.round(process.uptime())} seconds`);

  const failedScripts = results.filter(({ hasPassed }) => !hasPassed).map(({ script }) => script);
  if (failedScripts.length > 0) throw new Error(`Failed: ${failedScripts.join(', ')}`);
}

async function rejectOnStopSignal(): Promise<never> {
  await waitForStopSignal();
  throw new Error('The tests were interrupted');
}

runCommand(() => Promise.race([runStages(), rejectOnStopSignal()]));
