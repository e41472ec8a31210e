import { createContext, type PropsWithChildren, use, useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

function createDataAgeStore() {
  return createStore<{ reports: { fetchedAt: number }[] }>(() => ({ reports: [] }));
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

export function useReportDataAge(reads: { fetchedAt: number | undefined }[]): void {
  const store = use(DataAgeContext);
  const fetchedAt = getOldestFetchTime(reads);
  useEffect(() => {
    if (fetchedAt === undefined) return;
    const report = { fetchedAt };
    store.setState(({ reports }) => ({ reports: [...reports, report] }));
    return () => store.setState(({ reports }) => ({ reports: reports.filter((other) => other !== report) }));
  }, [store, fetchedAt]);
}

/** Undefined on a screen that shows no fetched data. */
export function useOldestFetchTime(): number | undefined {
  return useStore(use(DataAgeContext), ({ reports }) => getOldestFetchTime(reports));
}
