import { UPLOAD_PART_BYTES } from '@core/api/uploads';
import { MAX_FILE_BYTES } from '@core/common/limits';
import { getDatabase } from '@server/platform/firebase';
import { createDataset } from '@test/support/content';
import { range } from 'd3-array';
import { expect, test } from 'vitest';

import {
  AMOUNT_FIELDS,
  countDocuments,
  expectRefusal,
  expireDocuments,
  interceptSegmentWrite,
  readAmounts,
  runScheduledPurge,
  setUpAmounts,
  setUpDataset,
} from './support';

const CSV = 'amount\n1\n2\n';
const NEW_DATASET = { mode: 'create', name: 'Imported', fields: AMOUNT_FIELDS };

function startUpload(user, workspaceId, byteCount) {
  return user.call('startUpload', {
    workspaceId,
    fileName: 'amounts.csv',
    contentType: 'text/csv',
    byteCount,
  });
}

/** Sends the parts last to first. */
async function uploadFile(user, workspaceId, text) {
  const bytes = Buffer.from(text);
  const { uploadId, partCount } = await startUpload(user, workspaceId, bytes.length);
  for (const partIndex of range(partCount).reverse()) {
    const base64 = bytes.toString(
      'base64',
      partIndex * UPLOAD_PART_BYTES,
      (partIndex + 1) * UPLOAD_PART_BYTES,
    );
    await user.call('uploadPart', { uploadId, partIndex, base64 });
  }
  return uploadId;
}

async function setUpUpload(text = CSV) {
  const fixture = await setUpAmounts([7]);
  const { analyst, workspaceId, datasetId } = fixture;
  const uploadId = await uploadFile(analyst, workspaceId, text);
  return {
    ...fixture,
    uploadId,
    segmentsQuery: getDatabase().collection('uploadChunks').where('uploadId', '==', uploadId),
    commitUpload: (target, options?) =>
      analyst.call('commitUpload', { uploadId, target: { datasetId, ...target }, options }),
  };
}

test('inspectUpload guesses the fields of a new dataset', async () => {
  const { analyst, uploadId } = await setUpUpload();
  expect(await analyst.call('inspectUpload', { uploadId })).toMatchObject({
    fields: AMOUNT_FIELDS,
    sampleRows: [[1], [2]],
    questions: [],
  });
});

test('inspectUpload reads the file against an existing dataset', async () => {
  const { analyst, uploadId, datasetId } = await setUpUpload('note,Amount\na,1\n');
  expect(await analyst.call('inspectUpload', { uploadId, datasetId })).toMatchObject({
    fields: AMOUNT_FIELDS,
    skippedColumns: ['note'],
  });
});

test.each([
  [NEW_DATASET, [1, 2]],
  [{ mode: 'append' }, [7, 1, 2]],
  [{ mode: 'replace' }, [1, 2]],
])('commitUpload as %j loads the file once, however often it is called', async (target, expected) => {
  const { commitUpload } = await setUpUpload();
  const { datasetId } = await commitUpload(target);
  expect(await commitUpload(target)).toMatchObject({ datasetId, duplicate: true });
  expect(await readAmounts(datasetId)).toEqual(expected);
});

test('parts that arrive out of order commit as one file', async () => {
  const amounts = range(2000);
  const lines = amounts.map((amount) => `${amount},${'é'.repeat(900)}`);
  const { commitUpload } = await setUpUpload(['amount,note', ...lines].join('\n'));
  expect(await readAmounts((await commitUpload(NEW_DATASET)).datasetId)).toEqual(amounts);
});

test('a refused file is committed with an option and no second upload', async () => {
  const { commitUpload } = await setUpUpload('amount\n"1,250"\n');
  await expectRefusal(commitUpload(NEW_DATASET), 'readOptionRequired');
  const { datasetId } = await commitUpload(NEW_DATASET, { decimalMark: 'point' });
  expect(await readAmounts(datasetId)).toEqual([1250]);
});

test('appending the same file twice in a row adds it once', async () => {
  const { analyst, workspaceId, datasetId, commitUpload } = await setUpUpload();
  const target = { mode: 'append', datasetId };
  await commitUpload(target);
  const uploadId = await uploadFile(analyst, workspaceId, CSV);
  expect(await analyst.call('commitUpload', { uploadId, target })).toMatchObject({
    rowCount: 3,
    duplicate: true,
  });
});

test('a file above the size limit is refused before any part is sent', async () => {
  const { analyst, workspaceId } = await setUpAmounts();
  await expectRefusal(startUpload(analyst, workspaceId, MAX_FILE_BYTES + 1), 'uploadTooLarge');
});

test('a truncated part is refused', async () => {
  const { analyst, uploadId } = await setUpUpload();
  await expectRefusal(
    analyst.call('uploadPart', { uploadId, partIndex: 0, base64: btoa('amount\n1\n') }),
    'invalidInput',
  );
});

test('a file with a missing part is not committed', async () => {
  const { analyst, workspaceId } = await setUpAmounts();
  const { uploadId } = await startUpload(analyst, workspaceId, CSV.length);
  await expectRefusal(analyst.call('commitUpload', { uploadId, target: NEW_DATASET }), 'uploadIncomplete');
});

test('a viewer cannot start an upload', async () => {
  const { viewer, workspaceId } = await setUpAmounts();
  await expectRefusal(startUpload(viewer, workspaceId, CSV.length), 'roleNotAllowed');
});

test('an upload is readable only by its sender', async () => {
  const { admin, uploadId } = await setUpUpload();
  await expectRefusal(admin.call('inspectUpload', { uploadId }), 'uploadNotFound');
});

test('an analyst cannot import into another member’s dataset', async () => {
  const { admin, workspaceId, commitUpload } = await setUpUpload();
  await expectRefusal(
    commitUpload({ mode: 'replace', datasetId: await createDataset(admin, workspaceId) }),
    'notOwner',
  );
});

test('cancelUpload stops a commit in progress', async () => {
  const { analyst, uploadId, datasetId, commitUpload } = await setUpUpload();
  interceptSegmentWrite(() => analyst.call('cancelUpload', { uploadId }));
  await expectRefusal(commitUpload({ mode: 'replace' }), 'uploadNotFound');
  expect(await readAmounts(datasetId)).toEqual([7]);
});

test('cancelUpload deletes the file', async () => {
  const { analyst, uploadId, segmentsQuery } = await setUpUpload();
  await analyst.call('cancelUpload', { uploadId });
  expect(await countDocuments(segmentsQuery)).toBe(0);
});

test('cancelUpload by another user leaves the upload intact', async () => {
  const { admin, uploadId, commitUpload } = await setUpUpload();
  await admin.call('cancelUpload', { uploadId });
  expect(await commitUpload({ mode: 'append' })).toMatchObject({ loadedRowCount: 2 });
});

test('the scheduled function deletes an abandoned upload only after it expires', async () => {
  const { workspaceId, segmentsQuery } = await setUpUpload();
  const queries = [
    segmentsQuery,
    getDatabase().collection('uploads').where('workspaceId', '==', workspaceId),
  ];
  await runScheduledPurge();
  expect(await Promise.all(queries.map(countDocuments))).toEqual([1, 1]);
  await Promise.all(queries.map(expireDocuments));
  await runScheduledPurge();
  expect(await Promise.all(queries.map(countDocuments))).toEqual([0, 0]);
});

test('an update by a new key keeps the stored values of a field that the file lacks', async () => {
  const { analyst, workspaceId, datasetId, readRows } = await setUpDataset([['A-1', 10, '2026-06-01']]);
  await analyst.call('commitUpload', {
    uploadId: await uploadFile(analyst, workspaceId, 'Order ID,Amount\nA-1,12\nA-2,5\n'),
    target: { datasetId, mode: 'upsert', key: ['Order ID'] },
    options: { missingFields: 'blank' },
  });
  expect(await readRows()).toEqual([
    ['A-1', 12, '2026-06-01'],
    ['A-2', 5, null],
  ]);
});
