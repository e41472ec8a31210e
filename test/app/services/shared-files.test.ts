import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { removeSharedFiles, shareFile } from '@/services/shared-files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareCsv(title, period) {
  await shareFile({ title, period, extension: 'csv', bytes: Uint8Array.of(1, 2, 3) });
  return new File(shareAsync.mock.lastCall[0]);
}

it('hands the share sheet a file with the given bytes and type', async () => {
  const file = await shareCsv('Revenue');

  expect([...(await file.bytes())]).toEqual([1, 2, 3]);
  expect(shareAsync.mock.lastCall[1]).toMatchObject({ mimeType: 'text/csv' });
});

it.each([
  ['../Revenue / cost?', 'Revenue-cost.csv'],
  ['%', 'Tallgrass.csv'],
])('names the file of %j %j', async (title, expectedName) => {
  expect((await shareCsv(title)).uri).toMatch(new RegExp(`/shared/${expectedName}$`));
});

it('truncates a long title between words and keeps the whole period', async () => {
  const file = await shareCsv(
    'Germany only Revenue against budget by category and state',
    'Dec 1 – Dec 31, 2026',
  );

  expect(file.uri).toMatch(/\/Germany-only-Revenue-against-budget-by-category-Dec-1-Dec-31-2026\.csv$/);
});

it('omits periods that exceed the length of a file name', async () => {
  const file = await shareCsv('Revenue', 'Shipped: Dec 1 – Dec 31, 2026 · '.repeat(10));

  expect(file.uri).toMatch(/\/Revenue\.csv$/);
});

it('keeps only the latest file', async () => {
  const firstFile = await shareCsv('First');

  await shareCsv('Second');

  expect(firstFile.exists).toBe(false);
});

it('leaves no file after removeSharedFiles', async () => {
  const file = await shareCsv('Revenue');

  removeSharedFiles();

  expect(file.exists).toBe(false);
});
