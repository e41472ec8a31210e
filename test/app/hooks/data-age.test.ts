import { renderHook } from '@testing-library/react-native';

import { DataAgeProvider, useOldestFetchTime, useReportDataAge } from '@/contexts/data-age-context';

async function renderFetchTime({ listenerReads, callReads }) {
  function useSubject() {
    useReportDataAge(listenerReads, 'listener');
    useReportDataAge(callReads, 'call');
    return useOldestFetchTime();
  }
  const { result } = await renderHook(useSubject, { wrapper: DataAgeProvider });
  return result.current;
}

it('dates a screen by its oldest call, not by the last snapshot of an idle listener', async () => {
  const callReads = [{ fetchedAt: 900 }, { fetchedAt: 800 }];
  expect(await renderFetchTime({ listenerReads: [{ fetchedAt: 100 }], callReads })).toBe(800);
});

it('dates a screen without the result of a call by its listeners', async () => {
  const callReads = [{ fetchedAt: undefined }];
  expect(await renderFetchTime({ listenerReads: [{ fetchedAt: 100 }], callReads })).toBe(100);
});
