import { postJson } from '../client/http';
import { FUNCTIONS_URL } from './environment';

const RUN_INTERVAL_MS = 60_000;

export function runMailSchedule(): Promise<unknown> {
  return postJson(`${FUNCTIONS_URL}/runMailSchedule`, {});
}

/** Checks alerts and sends due mail every minute, until `signal` aborts. */
export function startMailSchedule(signal: AbortSignal): void {
  const timer = setInterval(() => {
    runMailSchedule().catch((error) => console.warn(`Due mail was not sent. ${String(error)}`));
  }, RUN_INTERVAL_MS);
  signal.addEventListener('abort', () => clearInterval(timer));
}
