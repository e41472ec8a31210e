import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { defineCallable } from '../platform/callable';
import { previewFieldType } from './fields/retype-field';
import { deleteField, saveField } from './fields/save-field';
import { renewExpiredJobs, runDatasetJob } from './jobs/run-job';
import { handleLoadRequest } from './loader/load-request';
import { createLoaderKey, listLoaderKeys, revokeLoaderKey } from './loader/loader-keys';
import { appendRows, createDataset } from './loads/append-rows';
import { undoLoad } from './loads/undo-load';
import { removeLookup, saveLookup } from './lookups/save-lookup';
import {
  archiveDataset,
  deleteArchivedDataset,
  getDatasetLimits,
  getDatasetUsage,
  renameDataset,
  restoreDataset,
  setMainDate,
} from './manage-dataset';
import { purgeExpiredDatasets } from './purge-datasets';
import { setDatasetKey } from './rows/dataset-key';
import { editRows } from './rows/edit-rows';
import { findRows, getEditableRows } from './rows/read-rows';
import { deleteUnreferencedRuns } from './segments/run-store';
import { cancelUpload, commitUpload, inspectUpload, startUpload, uploadPart } from './uploads/import-file';
import { readPastedCells } from './uploads/read-pasted-cells';
import { deleteExpiredUploads } from './uploads/upload-store';

/** One request may hold a whole dataset in memory, so it gets an instance to itself. */
export const WHOLE_DATASET_OPTIONS = { memory: '4GiB', concurrency: 1, timeoutSeconds: 540 } as const;
/** For requests whose JSON body runs to megabytes. */
const LARGE_REQUEST_OPTIONS = { memory: '2GiB', concurrency: 4, timeoutSeconds: 120 } as const;
/** For requests that read stored runs, and so fill the instance's cache. */
export const STORED_ROWS_OPTIONS = { ...LARGE_REQUEST_OPTIONS, memory: '4GiB' } as const;

export const datasetFunctions = {
  createDataset: defineCallable('createDataset', createDataset, LARGE_REQUEST_OPTIONS),
  appendRows: defineCallable('appendRows', appendRows, STORED_ROWS_OPTIONS),
  getEditableRows: defineCallable('getEditableRows', getEditableRows, STORED_ROWS_OPTIONS),
  findRows: defineCallable('findRows', findRows, STORED_ROWS_OPTIONS),
  editRows: defineCallable('editRows', editRows, STORED_ROWS_OPTIONS),
  undoLoad: defineCallable('undoLoad', undoLoad, WHOLE_DATASET_OPTIONS),
  setDatasetKey: defineCallable('setDatasetKey', setDatasetKey, WHOLE_DATASET_OPTIONS),

  saveField: defineCallable('saveField', saveField, WHOLE_DATASET_OPTIONS),
  previewFieldType: defineCallable('previewFieldType', previewFieldType, WHOLE_DATASET_OPTIONS),
  deleteField: defineCallable('deleteField', deleteField, STORED_ROWS_OPTIONS),
  saveLookup: defineCallable('saveLookup', saveLookup, WHOLE_DATASET_OPTIONS),
  removeLookup: defineCallable('removeLookup', removeLookup, STORED_ROWS_OPTIONS),

  renameDataset: defineCallable('renameDataset', renameDataset),
  setMainDate: defineCallable('setMainDate', setMainDate),
  getDatasetLimits: defineCallable('getDatasetLimits', getDatasetLimits),
  getDatasetUsage: defineCallable('getDatasetUsage', getDatasetUsage),
  archiveDataset: defineCallable('archiveDataset', archiveDataset),
  restoreDataset: defineCallable('restoreDataset', restoreDataset),
  deleteArchivedDataset: defineCallable('deleteArchivedDataset', deleteArchivedDataset),

  createLoaderKey: defineCallable('createLoaderKey', createLoaderKey),
  listLoaderKeys: defineCallable('listLoaderKeys', listLoaderKeys),
  revokeLoaderKey: defineCallable('revokeLoaderKey', revokeLoaderKey),
  load: onRequest(WHOLE_DATASET_OPTIONS, handleLoadRequest),

  startUpload: defineCallable('startUpload', startUpload),
  uploadPart: defineCallable('uploadPart', uploadPart, LARGE_REQUEST_OPTIONS),
  inspectUpload: defineCallable('inspectUpload', inspectUpload, WHOLE_DATASET_OPTIONS),
  commitUpload: defineCallable('commitUpload', commitUpload, WHOLE_DATASET_OPTIONS),
  cancelUpload: defineCallable('cancelUpload', cancelUpload),
  readPastedCells: defineCallable('readPastedCells', readPastedCells, LARGE_REQUEST_OPTIONS),

  runDatasetJob: onDocumentCreated(
    { ...WHOLE_DATASET_OPTIONS, document: 'datasetJobs/{jobId}', retry: true },
    (event) => runDatasetJob(event.params.jobId),
  ),
  purgeDatasets: onSchedule({ schedule: 'every 1 hours', memory: '1GiB', timeoutSeconds: 1800 }, async () => {
    const nowMs = Date.now();
    await renewExpiredJobs(nowMs);
    await deleteExpiredUploads(nowMs);
    await deleteUnreferencedRuns(nowMs);
    await purgeExpiredDatasets(nowMs);
  }),
};
