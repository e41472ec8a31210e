import { beforeEach, describe, expect, test } from 'vitest';

import { expectRefusal, interceptSegmentWrite, readDataset } from '../datasets/support';
import { setUpOrders } from './support';

const CHANGED_FILE = ['region,Net sales,day,Sales rep', 'East,3,2026-07-01,Ada'];

let orders;

beforeEach(async () => {
  orders = await setUpOrders();
});

/** Uploads `lines` and reviews them as the app does. `commitUpload` accepts the review's choices. */
async function reviewFile(lines, givenChoices = []) {
  const text = lines.join('\n');
  const file = {
    workspaceId: orders.workspaceId,
    fileName: 'orders.csv',
    contentType: 'text/csv',
    byteCount: text.length,
  };
  const { uploadId } = await orders.call('startUpload', file);
  await orders.call('uploadPart', { uploadId, partIndex: 0, base64: btoa(text) });
  const preview = await orders.call('inspectUpload', { uploadId, columnChoices: givenChoices });
  const target = { datasetId: orders.datasetId, columnChoices: preview.columnChoices };
  return {
    ...preview,
    actions: Object.fromEntries(
      preview.columnChoices.map(({ column, action, field }) => [column.name, field ?? action]),
    ),
    commitUpload: (mode = 'append') => orders.call('commitUpload', { uploadId, target: { ...target, mode } }),
  };
}

test('a renamed column is proposed for its field, and a further one as a new field', async () => {
  const { actions, questions, commitUpload } = await reviewFile(CHANGED_FILE);
  expect({ actions, questions }).toEqual({
    actions: { 'Net sales': 'amount', 'Sales rep': 'add' },
    questions: [],
  });
  await commitUpload();
  expect((await orders.readRows()).slice(2)).toEqual([
    ['South', 7, '2026-06-03', null],
    ['East', 3, '2026-07-01', 'Ada'],
  ]);
});

test('the loader follows what an import chose', async () => {
  await (await reviewFile(CHANGED_FILE)).commitUpload();
  await orders.postCsv([CHANGED_FILE[0], 'West,4,2026-07-02,Bo']);
  expect((await orders.readRows()).at(-1)).toEqual(['West', 4, '2026-07-02', 'Bo']);
});

test('the loader by itself guesses nothing', async () => {
  expect((await orders.postCsv(CHANGED_FILE)).error.parameters.option).toBe('missingFields');
});

test('a text column elsewhere in the file does not replace an absent field', async () => {
  expect((await reviewFile(['amount,day,Sales rep', '3,2026-07-01,Ada'])).actions).toEqual({
    'Sales rep': 'add',
  });
});

test('a column that was left out is not proposed again', async () => {
  const skipChoice = { action: 'skip', column: { name: 'Sales rep', type: 'text' } };
  await (await reviewFile(CHANGED_FILE, [skipChoice])).commitUpload();
  expect((await reviewFile(CHANGED_FILE)).actions).toEqual({ 'Net sales': 'amount', 'Sales rep': 'skip' });
});

test('the column of a deleted field stays out', async () => {
  await orders.call('deleteField', { name: 'amount' });
  expect((await reviewFile(['region,amount,day', 'East,3,2026-07-01'])).actions).toEqual({ amount: 'skip' });
});

test('a remembered choice can be taken back', async () => {
  await (await reviewFile(CHANGED_FILE)).commitUpload();
  const { questions } = await reviewFile(CHANGED_FILE, [
    { action: 'add', column: { name: 'Net sales', type: 'number' } },
  ]);
  expect(questions).toMatchObject([{ option: 'missingFields', parameters: { column: 'amount' } }]);
});

describe('undoing an import', () => {
  test('makes the loader ask again about a column that the import mapped', async () => {
    await (await reviewFile(CHANGED_FILE)).commitUpload();
    await orders.undoLatestLoad();
    expect((await orders.postCsv(CHANGED_FILE)).error.parameters.option).toBe('missingFields');
  });

  test('proposes again a column that the import left out', async () => {
    const skipChoice = { action: 'skip', column: { name: 'Sales rep', type: 'text' } };
    await (await reviewFile(CHANGED_FILE, [skipChoice])).commitUpload();
    await orders.undoLatestLoad();
    expect((await reviewFile(CHANGED_FILE)).actions['Sales rep']).toBe('add');
  });

  test('keeps the former name of a field that was renamed since', async () => {
    await (await reviewFile(CHANGED_FILE)).commitUpload();
    await orders.saveField('amount', { newName: 'revenue' });
    await orders.undoLatestLoad();
    await orders.postCsv(['region,amount,day', 'West,4,2026-07-02']);
    expect((await orders.readRows()).at(-1)).toEqual(['West', 4, '2026-07-02', null]);
  });
});

test('a repeated commit adds neither rows nor fields', async () => {
  const { commitUpload } = await reviewFile(CHANGED_FILE);
  await commitUpload();
  expect(await commitUpload()).toMatchObject({ duplicate: true, rowCount: 4 });
});

test('an import that fails adds no field', async () => {
  const { commitUpload } = await reviewFile(CHANGED_FILE);
  const original = await readDataset(orders.datasetId);
  interceptSegmentWrite(() => Promise.reject(new Error('Injected failure')));
  await expect(commitUpload()).rejects.toThrow('Injected failure');
  expect(await readDataset(orders.datasetId)).toEqual(original);
});

test('an import does not undo a rename that was made while it ran', async () => {
  const { commitUpload } = await reviewFile(CHANGED_FILE);
  interceptSegmentWrite(() => orders.saveField('region', { newName: 'area' }));
  await expectRefusal(commitUpload(), 'datasetChanged');
});

describe('stored rows that a file repeats with a new column', () => {
  const OVERLAPPING_FILE = ['region,amount,day,Sales rep', 'South,7,2026-06-03,Ada', 'South,7,2026-06-03,Bo'];

  test('are recognised, each once', async () => {
    expect((await reviewFile(OVERLAPPING_FILE)).load).toMatchObject({
      hasOverlap: true,
      comparison: { addedRowCount: 1, changedRowCount: 1 },
    });
  });

  test('get its values from a replacement of their dates', async () => {
    await (await reviewFile(OVERLAPPING_FILE)).commitUpload('replace-dates');
    expect((await orders.readRows()).map((row) => row.at(-1))).toEqual([null, null, 'Ada', 'Bo']);
  });
});
