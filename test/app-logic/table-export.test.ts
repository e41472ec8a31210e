import { beforeEach, expect, it, vi } from 'vitest';

import { shareTable } from '@/services/table-export';

const sharedTexts = vi.hoisted(() => []);

vi.mock('@/services/shared-files', () => ({
  createSharedFile: () => {
    const parts = [];
    return {
      append: (bytes) => parts.push(bytes),
      share: () => sharedTexts.push(new TextDecoder().decode(Buffer.concat(parts))),
    };
  },
}));

beforeEach(() => void sharedTexts.splice(0));

/** Exports a table of two rows, one per chunk. Each chunk that is read comes from the next of `versions`. */
function exportVersions(versions, options = {}) {
  const remainingVersions = [...versions];
  return shareTable({
    format: 'csv',
    readChunk: async (rowOffset) => {
      const datasetVersion = remainingVersions.shift();
      const rows = [[`row ${rowOffset} of v${datasetVersion}`]];
      return { header: { datasetVersion }, columns: [{ name: 'a' }], rows, rowCount: 2 };
    },
    describeFile: () => ({ title: 'Orders' }),
    onProgress: () => undefined,
    signal: new AbortController().signal,
    ...options,
  });
}

it('reports the rows written so far', async () => {
  const onProgress = vi.fn();
  await exportVersions([1, 1], { onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([
    { writtenCount: 1, rowCount: 2 },
    { writtenCount: 2, rowCount: 2 },
  ]);
});

it('starts again when a load arrives between two chunks', async () => {
  await exportVersions([1, 2, 2, 2]);
  expect(sharedTexts).toEqual(['a\r\nrow 0 of v2\r\nrow 1 of v2']);
});

it('shares nothing if the data keeps changing', async () => {
  expect(await exportVersions([1, 2, 3, 4, 5, 6])).toBe('dataChanged');
  expect(sharedTexts).toEqual([]);
});

it('shares nothing once it is cancelled', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  expect(await exportVersions([1, 1], options)).toBe('cancelled');
  expect(sharedTexts).toEqual([]);
});

it('states the zone of the times in a field that is named after another zone', async () => {
  const columns = ['Paid (UTC)', 'Shipped'].map((name) => ({ name, type: 'date', hasTime: true }));
  await exportVersions([], {
    timeZone: 'Europe/Berlin',
    readChunk: async () => ({ header: {}, columns, rows: [], rowCount: 0 }),
  });
  expect(sharedTexts).toEqual(['Paid (UTC) [Europe/Berlin],Shipped']);
});
