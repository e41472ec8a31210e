import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import firebaseConfig from '../../firebase.dev.json';
import { LOOPBACK_HOST, PROJECT_ID } from './addresses';
import { PORTS } from './environment';
import { runNode } from './run-node';

const ALL_EMULATORS = ['auth', 'firestore', 'functions'] as const;
type EmulatorName = (typeof ALL_EMULATORS)[number];

interface EmulatorOptions {
  /** Default: all of them. */
  names?: readonly EmulatorName[];
  /** This computer's network address. When given, Auth, Firestore and Functions listen on every interface. */
  lanHost?: string;
  /** State is imported from here at start and exported to here at stop. */
  dataDirectory?: string;
  onOutputLine?: (line: string) => void;
}

interface Emulators {
  /** Resolves when the Firebase CLI has exited, for any reason. */
  exited: Promise<void>;
  stop: () => Promise<void>;
}

export const DEV_FUNCTIONS_BUNDLE = 'dev/functions/lib/index.js';
const BUILD_ARGUMENTS = ['functions/build.mjs', 'dev/functions/index.ts', DEV_FUNCTIONS_BUNDLE];
export const READY_MESSAGE = 'All emulators ready';
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';

// The heap fits several full datasets; its default limit is a quarter of physical memory.
// The optimizing compiler is off, because it takes more CPU time than the emulator's own work.
const JVM_OPTIONS = '-Xms256m -Xmx4g -XX:+UseSerialGC -XX:TieredStopAtLevel=1';

function getCliEnvironment(hubPort: number) {
  return {
    JAVA_TOOL_OPTIONS: process.env.JAVA_TOOL_OPTIONS ?? JVM_OPTIONS,
    // Discovery through a file opens no random port.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    // No credential probe, update check or SDK version look-up.
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    // The message of the day and the editor webhook cannot be disabled, so they address our own hub.
    FIREBASE_REALTIME_URL: `http://localhost:${hubPort}`,
    VSCODE_WEBHOOK_PORT: String(hubPort),
  };
}

export async function isPortListening(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Each running CLI needs a hub port and a logging port of its own. */
async function findFreePort(firstPort: number): Promise<number> {
  return (await isPortListening(firstPort)) ? findFreePort(firstPort + 1) : firstPort;
}

/** The CLI reads ports only from a config file, and requires that file beside the rules. */
async function writeShiftedConfig(serviceHost: string, hubPort: number): Promise<string> {
  const configPath = `firebase.running-${hubPort}.json`;
  const emulators = {
    ...firebaseConfig.emulators,
    auth: { host: serviceHost, port: PORTS.auth },
    firestore: { host: serviceHost, port: PORTS.firestore, websocketPort: PORTS.firestoreWebsocket },
    functions: { host: serviceHost, port: PORTS.functions },
    hub: { host: LOOPBACK_HOST, port: hubPort },
    logging: { host: LOOPBACK_HOST, port: await findFreePort(PORTS.logging) },
    eventarc: { host: LOOPBACK_HOST, port: PORTS.eventarc },
    tasks: { host: LOOPBACK_HOST, port: PORTS.tasks },
  };
  writeFileSync(configPath, JSON.stringify({ ...firebaseConfig, emulators }));
  return configPath;
}

export function buildDevFunctions(): Promise<void> {
  return runNode(BUILD_ARGUMENTS);
}

/** Rebuilds the server whenever its source changes, until `signal` aborts. */
export function watchDevFunctions(signal: AbortSignal): Promise<void> {
  return runNode([...BUILD_ARGUMENTS, '--watch'], { signal });
}

/** Resolves when the emulators accept requests. The working directory must be the repository root. */
export async function startEmulators(options: EmulatorOptions = {}): Promise<Emulators> {
  const { names = ALL_EMULATORS, lanHost, dataDirectory, onOutputLine } = options;
  for (const name of names) {
    if (await isPortListening(PORTS[name])) {
      throw new Error(`Port ${PORTS[name]} is in use. Stop that process or set TALLGRASS_PORT_OFFSET.`);
    }
  }
  if (names.includes('functions')) await buildDevFunctions();

  const hubPort = await findFreePort(PORTS.hub);
  const configPath = await writeShiftedConfig(lanHost ? '0.0.0.0' : LOOPBACK_HOST, hubPort);
  // The CLI locates its hub through a temporary file named after the project, which checkouts must not share.
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'tallgrass-'));
  const cli = spawn(
    'firebase',
    [
      'emulators:start',
      `--project=${PROJECT_ID}`,
      `--config=${configPath}`,
      `--only=${names.join(',')}`,
      ...(dataDirectory ? [`--import=${dataDirectory}`, '--export-on-exit'] : []),
    ],
    {
      env: {
        ...process.env,
        ...getCliEnvironment(hubPort),
        TMPDIR: temporaryDirectory,
        TALLGRASS_LAN_HOST: lanHost,
      },
      // A second signal makes the CLI abandon the JVM, so Ctrl-C must reach it only through `stop`.
      detached: true,
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );

  function requestShutdown() {
    if (!cli.killed) cli.kill('SIGTERM');
    rmSync(configPath, { force: true });
  }
  process.once('exit', requestShutdown);
  const exited = Promise.allSettled([once(cli, 'exit')]).then(() =>
    rmSync(temporaryDirectory, { recursive: true, force: true }),
  );
  async function stop() {
    requestShutdown();
    await exited;
  }

  const startupLines: string[] = [];
  const output = createInterface({ input: cli.stdout });
  if (onOutputLine) output.on('line', onOutputLine);
  const isReady = await new Promise<boolean>((resolve) => {
    void exited.then(() => resolve(false));
    output.on('line', function checkLine(line) {
      startupLines.push(line);
      if (!line.includes(READY_MESSAGE) && !line.includes(LOAD_FAILURE_MESSAGE)) return;
      output.off('line', checkLine);
      resolve(line.includes(READY_MESSAGE));
    });
  });
  if (!isReady) {
    await stop();
    throw new Error(
      `The emulators did not start. They need the Firebase CLI and Java on PATH.\n${startupLines.join('\n')}`,
    );
  }
  return { exited, stop };
}

/** Starts those of `names` that do not listen yet. The returned function stops only what this call started. */
export async function ensureEmulators(
  names: readonly EmulatorName[] = ALL_EMULATORS,
): Promise<() => Promise<void>> {
  const missingNames: EmulatorName[] = [];
  for (const name of names) {
    if (!(await isPortListening(PORTS[name]))) missingNames.push(name);
  }
  if (missingNames.length > 0) return (await startEmulators({ names: missingNames })).stop;
  // The Functions emulator reloads the bundle when it changes.
  if (names.includes('functions')) await buildDevFunctions();
  return () => Promise.resolve();
}
