import { startEmulators } from '../stack/emulators';
import { runCommand, waitForStopSignal } from './run-command';

// The emulated functions inherit this process's environment, which is how MAX_DATASET_ROWS reaches them.
runCommand(async () => {
  const stopSignal = waitForStopSignal();
  const emulators = await startEmulators({ onOutputLine: console.log });
  await Promise.race([stopSignal, emulators.exited]);
  await emulators.stop();
});
