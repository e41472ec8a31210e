import { PORTS } from './environment';
import { runExpo } from './run-node';

function getLanEnvironment(lanHost: string) {
  return {
    REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
    // Expo Go on an iPhone requires the CLI's account in the manifest, which an offline CLI does not look up.
    EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '0',
    EXPO_NO_DEPENDENCY_VALIDATION: '1',
  };
}

/** Runs Expo's development server until `signal` aborts. Without `lanHost` it listens on loopback only. */
export function serveApp(lanHost: string | undefined, signal: AbortSignal): Promise<void> {
  return runExpo(['start', '--go', `--port=${PORTS.web}`, lanHost ? '--lan' : '--localhost'], {
    cwd: 'dev',
    signal,
    env: {
      // Headless mode downloads no desktop debugger and announces nothing on the network.
      EXPO_UNSTABLE_HEADLESS: '1',
      // Metro serves lazy bundles only from below its root, `dev/`, so `import()` of a module in `src/` would get 404.
      EXPO_NO_METRO_LAZY: '1',
      ...(lanHost && getLanEnvironment(lanHost)),
    },
  });
}
