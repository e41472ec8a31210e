import { createContext, type PropsWithChildren, use, useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

interface DataAgeReport {
  fetchedAt: number;
  source: 'call' | 'listener';
}

function createDataAgeStore() {
  return createStore<{ reports: DataAgeReport[] }>(() => ({ reports: [] }));
}

// Reads outside a screen report to this default store, which no banner shows.
const DataAgeContext = createContext(createDataAgeStore());

/** Collects the fetch times of all reads on one screen. */
export function DataAgeProvider({ children }: PropsWithChildren) {
  const [store] = useState(createDataAgeStore);
  return <DataAgeContext value={store}>{children}</DataAgeContext>;
}

function getOldestFetchTime(reads: { fetchedAt: number | undefined }[]): number | undefined {
  const fetchTimes = reads.flatMap((read) => read.fetchedAt ?? []);
  return fetchTimes.length > 0 ? Math.min(...fetchTimes) : undefined;
}

export function useReportDataAge(
  reads: { fetchedAt: number | undefined }[],
  source: DataAgeReport['source'],
): void {
  const store = use(DataAgeContext);
  const fetchedAt = getOldestFetchTime(reads);
  useEffect(() => {
    if (fetchedAt === undefined) return;
    const report = { fetchedAt, source };
    store.setState(({ reports }) => ({ reports: [...reports, report] }));
    return () => store.setState(({ reports }) => ({ reports: reports.filter((other) => other !== report) }));
  }, [store, fetchedAt, source]);
}

/**
 * Undefined on a screen that shows no fetched data. A listener's `fetchedAt` is that of its last snapshot, although
 * its data stayed current until the connection was lost, so it counts only on a screen without the result of a call.
 */
export function useOldestFetchTime(): number | undefined {
  return useStore(
    use(DataAgeContext),
    ({ reports }) =>
      getOldestFetchTime(reports.filter(({ source }) => source === 'call')) ?? getOldestFetchTime(reports),
  );
}
