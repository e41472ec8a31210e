import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { removeSharedFiles, shareFile } from '@/services/shared-files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareCsv(title) {
  await shareFile({ title, extension: 'csv', bytes: Uint8Array.of(1, 2, 3) });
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
