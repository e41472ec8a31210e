import { pauseDatasetJobs } from '../stack/dataset-jobs';
import { isPortListening, startEmulators } from '../stack/emulators';
import { ADMIN_SDK_ENVIRONMENT, PORTS } from '../stack/environment';
import { runCommand, waitForStopSignal } from './run-command';

// The emulated functions inherit this process's environment, which is how MAX_DATASET_ROWS reaches them.
runCommand(async () => {
  const stopSignal = waitForStopSignal();
  const emulators = await startEmulators({ onOutputLine: console.log });
  await Promise.race([stopSignal, emulators.exited]);
  Object.assign(process.env, ADMIN_SDK_ENVIRONMENT);
  if (await isPortListening(PORTS.firestore)) await pauseDatasetJobs();
  await emulators.stop();
});
