import { setGlobalOptions } from 'firebase-functions/v2/options';

// Bounds the bill under any load. A function reads these options when its module is evaluated.
setGlobalOptions({ maxInstances: 10 });
