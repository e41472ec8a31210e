import { UPLOAD_PART_BYTES } from '@core/api/uploads';
import { DomainError } from '@core/errors/domain-error';
import { act, screen, waitFor } from '@testing-library/react-native';
import { deleteAsync, getInfoAsync } from 'expo-file-system/legacy';
import { useKeepAwake } from 'expo-keep-awake';

import { DatasetImportScreen } from '@/screens/dataset-import-screen';

import { createPendingCallable, ORDERS, pressControl, renderDatasetScreen } from './support';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({
    assets: [{ name: 'June_orders.csv', uri: 'file:///cache/orders.csv', mimeType: 'text/csv' }],
  }),
}));
jest.mock('expo-file-system/legacy', () => ({
  getInfoAsync: jest.fn(),
  deleteAsync: jest.fn(),
  readAsStringAsync: async (_uri, { position, length }) => `${position}+${length}`,
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const PREVIEW = {
  sheets: [],
  sheet: null,
  fields: ORDERS.fields,
  sampleRows: [['North', 10, '2026-06-01']],
  layout: { headerRow: 1, header: 'one-row', columns: ['region', 'amount', 'day'], leadingRows: [] },
  lastRows: [],
  sums: [],
  dateRanges: [],
  settledQuestions: [],
  rowCount: 3,
  skippedColumns: [],
  columnChoices: [],
  questions: [],
};
const INVALID_NUMBER = {
  option: 'invalidValues',
  reason: 'numberInvalid',
  parameters: { row: 3, column: 'amount', value: 'ten' },
  choices: ['blank'],
  samples: [],
  scope: ['digest'],
  count: 1,
  rows: [{ row: 3, text: 'ten' }],
};

function inspectInvalidNumber({ fieldTypes, options }) {
  const fields = ORDERS.fields.map((field) => fieldTypes.find(({ name }) => name === field.name) ?? field);
  const isSettled = options.answers || fields[1].type === 'text';
  return { ...PREVIEW, fields, questions: isSettled ? [] : [INVALID_NUMBER] };
}

async function chooseFile(overrides) {
  getInfoAsync.mockResolvedValue({ exists: true, size: UPLOAD_PART_BYTES + 10 });
  const callables = {
    startUpload: () => ({ uploadId: 'upload-1', partCount: 2 }),
    uploadPart: jest.fn(),
    inspectUpload: () => PREVIEW,
    commitUpload: createPendingCallable(),
    cancelUpload: jest.fn(),
    ...overrides,
  };
  const view = await renderDatasetScreen(DatasetImportScreen, { callables });
  await pressControl('Choose a file');
  return { ...view, ...callables };
}

test('resumes a failed upload at the part that failed', async () => {
  const refusal = new DomainError('rateLimited', { minutes: 1 });
  const uploadPart = jest.fn().mockResolvedValueOnce().mockRejectedValueOnce(refusal);
  await chooseFile({ uploadPart });

  await pressControl('Retry');

  await screen.findByText('Import 3 rows');
  expect(uploadPart.mock.calls.map(([{ base64 }]) => base64)).toEqual([
    `0+${UPLOAD_PART_BYTES}`,
    `${UPLOAD_PART_BYTES}+10`,
    `${UPLOAD_PART_BYTES}+10`,
  ]);
});

test('shows the sum of an amount before those of identifiers', async () => {
  const identifierSums = [...'ABCDEFGH'].map((letter) => ({ field: `${letter} key`, sum: 1 }));

  await chooseFile({
    inspectUpload: () => ({ ...PREVIEW, sums: [...identifierSums, { field: 'amount', sum: 4321 }] }),
  });

  expect(await screen.findByText('4,321')).toBeOnTheScreen();
});

test('prevents auto-lock while the file is being sent', async () => {
  useKeepAwake.mockClear();

  await chooseFile({ uploadPart: createPendingCallable() });

  await waitFor(() => expect(useKeepAwake).toHaveBeenCalled());
});

test('cancelling an upload deletes the file from the server and the cache directory', async () => {
  const { cancelUpload } = await chooseFile({ uploadPart: createPendingCallable() });
  deleteAsync.mockClear();

  await pressControl('Cancel');

  expect(cancelUpload).toHaveBeenCalledWith({ uploadId: 'upload-1' });
  expect(deleteAsync).toHaveBeenCalledWith('file:///cache/orders.csv', { idempotent: true });
});

test('commits the answers and a name made from the file’s', async () => {
  const { commitUpload } = await chooseFile({ inspectUpload: inspectInvalidNumber });

  await pressControl('Leave 1 cell blank', 'radio');
  await pressControl('Import 3 rows');

  expect(commitUpload).toHaveBeenCalledWith({
    uploadId: 'upload-1',
    options: { answers: [{ option: 'invalidValues', scope: ['digest'], choice: 'blank' }] },
    target: { mode: 'create', name: 'June orders', fields: ORDERS.fields },
  });
});

test('a word among numbers can be kept by making the field text, without another upload', async () => {
  const { commitUpload, uploadPart } = await chooseFile({ inspectUpload: inspectInvalidNumber });

  await pressControl('Make the field text', 'radio');
  await pressControl('Import 3 rows');

  expect(commitUpload.mock.lastCall[0].target.fields[1]).toEqual({ name: 'amount', type: 'text' });
  expect(uploadPart).toHaveBeenCalledTimes(2);
});

test('the button names no row count while the encoding is open', async () => {
  await chooseFile({ inspectUpload: () => ({ ...PREVIEW, layout: null, rowCount: 0 }) });

  expect(await screen.findByRole('button', { name: 'Import' })).toBeOnTheScreen();
});

test('another sheet can be chosen after one that cannot be read', async () => {
  const { commitUpload } = await chooseFile({
    inspectUpload: ({ options }) => {
      if (options.sheet === 'Notes') throw new DomainError('fileEmpty');
      return { ...PREVIEW, sheets: ['Orders', 'Notes'], sheet: 'Orders' };
    },
  });
  await pressControl('Sheet: Orders');
  await pressControl('Notes', 'radio');
  await screen.findByText('The file has no data rows.');

  await pressControl('Sheet: Notes');
  await pressControl('Orders', 'radio');
  await pressControl('Import 3 rows');

  expect(commitUpload.mock.lastCall[0].options).toEqual({ sheet: 'Orders' });
});

test('reports the import as done when Cancel comes too late', async () => {
  let finishCommit;
  const { navigation } = await chooseFile({
    commitUpload: () => new Promise((resolve) => (finishCommit = resolve)),
  });
  await pressControl('Import 3 rows');
  await pressControl('Cancel');

  await act(async () => finishCommit({ datasetId: 'june', loadedRowCount: 3 }));

  await waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Dataset', params: { datasetId: 'june' } }),
  );
  expect(screen.getByText('3 rows imported')).toBeOnTheScreen();
});
