import { mkdirSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { parseArgs, stripVTControlCharacters } from 'node:util';

import { prepareSample, SAMPLE_EMAILS } from '../sample/prepare-sample';
import { pauseDatasetJobs, resumeDatasetJobs } from '../stack/dataset-jobs';
import { isPortListening, startEmulators, watchDevFunctions } from '../stack/emulators';
import { ADMIN_SDK_ENVIRONMENT, OUTBOX_URL, PORTS, WEB_URL } from '../stack/environment';
import { startMailSchedule } from '../stack/mail-schedule';
import { serveApp } from '../stack/serve-app';
import { runCommand, waitForStopSignal } from './run-command';

const DATA_DIRECTORY = 'dev/.data';
/** What the emulators log for every call, sign-in or reload. */
const ROUTINE_OUTPUT_PATTERN = /"severity":"DEBUG"|canHandleCodeInApp|requested "node" version/;

function findLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const host =
    process.env.TALLGRASS_LAN_HOST ??
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!host) throw new Error('--lan found no network address. Set TALLGRASS_LAN_HOST.');
  return host;
}

/** Prints the functions' own output (`>`) and warnings. */
function printServerLine(line: string): void {
  const text = stripVTControlCharacters(line);
  if (/^[>⚠]/.test(text) && !ROUTINE_OUTPUT_PATTERN.test(text)) console.log(text);
}

function printInstructions(lanHost: string | undefined): void {
  console.log(`
Tallgrass is starting. Ctrl-C saves the data and stops everything.

  App      ${WEB_URL}
  Phone    ${lanHost ? `exp://${lanHost}:${PORTS.web} in Expo Go (an iPhone needs "npx expo login" first)` : 'npm run dev -- --lan'}
  Sign in  ${Object.values(SAMPLE_EMAILS).join(', ')} or any other address
  Mail     printed here and listed at ${OUTBOX_URL}
`);
}

runCommand(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const lanHost = values.lan ? findLanHost() : undefined;
  const stopSignal = waitForStopSignal();
  Object.assign(process.env, ADMIN_SDK_ENVIRONMENT);
  mkdirSync(DATA_DIRECTORY, { recursive: true });

  console.log('Starting the Firebase emulators…');
  let isSampleReady = false;
  const emulators = await startEmulators({
    lanHost,
    dataDirectory: `${DATA_DIRECTORY}/emulators`,
    // The sample's own sign-in codes are already used, so printing them would mislead.
    onOutputLine: (line) => isSampleReady && printServerLine(line),
  });
  const childController = new AbortController();
  try {
    await resumeDatasetJobs();
    await prepareSample();
    isSampleReady = true;
    startMailSchedule(childController.signal);
    printInstructions(lanHost);
    await Promise.race([
      stopSignal,
      emulators.exited,
      serveApp(lanHost, childController.signal),
      watchDevFunctions(childController.signal),
    ]);
  } finally {
    console.log('Saving the data and stopping…');
    childController.abort();
    if (await isPortListening(PORTS.firestore)) await pauseDatasetJobs();
    await emulators.stop();
  }
});
