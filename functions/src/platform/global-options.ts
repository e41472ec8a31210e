import { setGlobalOptions } from 'firebase-functions/v2/options';

// A function reads these options when its module is evaluated.
setGlobalOptions({
  // Bounds the bill under any load.
  maxInstances: 10,
  // The server runs on one thread. The default for 4 GiB is 2 vCPU, which count against the project's quota.
  cpu: 1,
});
