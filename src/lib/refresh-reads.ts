import { restartListeners } from './listeners';
import { queryClient } from './query-client';

/** Repeats every mounted query and every failed listener. Resolves when the queries have settled. */
export function refreshReads(): Promise<void> {
  restartListeners(({ error }) => error !== null);
  // Setting an entry clears its error, so the screen shows that the request is under way.
  queryClient.setQueriesData(
    { queryKey: ['entry'], type: 'active', predicate: ({ state }) => state.error !== null },
    (entry: unknown) => entry,
  );
  void queryClient.invalidateQueries({ queryKey: ['file'] }, { cancelRefetch: false });
  return queryClient.invalidateQueries({ queryKey: ['entry'] });
}
