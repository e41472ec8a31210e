import { createContext, use } from 'react';

export const CacheScopeContext = createContext('');

/** The scope under which reads are cached: the active workspace's, or else the account's. */
export function useCacheScope(): string {
  return use(CacheScopeContext);
}
