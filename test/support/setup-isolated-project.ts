// A purge in one test file cannot reach another's documents, and the Functions emulator fires no trigger.
import { initializeIsolatedApp } from './admin-app';

initializeIsolatedApp();
