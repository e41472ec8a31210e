import { toDomainError } from './errors';

const subscribers = new Set<() => void>();

/** Returns the function that ends the subscription. */
export function subscribeToAccessChecks(onRequest: () => void): () => void {
  subscribers.add(onRequest);
  return () => subscribers.delete(onRequest);
}

/** Makes the app read its account, its memberships and all live data from the server again. */
export function requestAccessCheck(): void {
  for (const onRequest of subscribers) onRequest();
}

/** The app offers only what it believes to be permitted, so a refusal means that access has changed. */
export function checkAccessIfRefused(error: unknown): void {
  const { code } = toDomainError(error);
  if (code === 'permission-denied' || code === 'unauthenticated') requestAccessCheck();
}
