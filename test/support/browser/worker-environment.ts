// firebase-functions reads these when it loads, so the Playwright config imports this module before any test.
import '../setup-admin-sdk';

// The Functions emulator sets the same variables for its workers.
process.env.FIREBASE_DEBUG_MODE = 'true';
process.env.FIREBASE_DEBUG_FEATURES = JSON.stringify({ skipTokenVerification: true });

// Every callable request logs a line at this level.
console.debug = () => undefined;
