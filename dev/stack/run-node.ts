import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

interface RunOptions extends Omit<SpawnOptions, 'env'> {
  /** Added to this process's environment. */
  env?: Record<string, string>;
}

/** Runs Node.js on this process's terminal and rejects unless it exits with code 0. */
export async function runNode(args: string[], { env, ...options }: RunOptions = {}): Promise<void> {
  const child = spawn(process.execPath, args, {
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...env },
  });
  await once(child, 'exit');
  if (child.exitCode !== 0) {
    throw new Error(`"node ${args.join(' ')}" exited with ${child.exitCode ?? child.signalCode}`);
  }
}

/** Runs the Expo CLI without its account, version and telemetry requests. */
export function runExpo(args: string[], { env, ...options }: RunOptions): Promise<void> {
  return runNode([path.resolve('node_modules/.bin/expo'), ...args], {
    ...options,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}
