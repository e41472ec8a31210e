import { parseArgs } from 'node:util';

import { startEmulators } from '../stack/emulators';
import { runCommand, waitForStopSignal } from './run-command';

runCommand(async () => {
  const { values } = parseArgs({ options: { 'without-functions': { type: 'boolean' } } });
  const stopSignal = waitForStopSignal();
  const emulators = await startEmulators({
    hasFunctions: !values['without-functions'],
    onOutputLine: console.log,
  });
  await Promise.race([stopSignal, emulators.exited]);
  await emulators.stop();
});
