import { type CollectionReference, type DocumentReference, Timestamp } from 'firebase-admin/firestore';
import pMap from 'p-map';

import type { Column } from '../../engine/table';
import { deleteDocuments } from '../../platform/delete-documents';
import { getDatabase } from '../../platform/firebase';
import { readChunks, writeChunks } from '../chunk-documents';
import { getDatasetRef } from '../stored-dataset';
import { decodeColumn, encodeColumn } from './column-codec';
import { FORMAT_VERSION, type Run } from './manifest';

/** Bounds the memory that columns being read or written hold at once. */
export const COLUMN_CONCURRENCY = 8;

/** Longer than any function runs, so no query still reads, and no load still commits, a deleted run. */
const GRACE_PERIOD_MS = 60 * 60_000;

function getSegmentCollection(datasetId: string): CollectionReference {
  return getDatasetRef(datasetId).collection('segments');
}

function getUnreferencedRunCollection(): CollectionReference {
  return getDatabase().collection('unreferencedRuns');
}

/** Exists exactly while no manifest names the run. */
export function getUnreferencedRunRef(runId: string): DocumentReference {
  return getUnreferencedRunCollection().doc(runId);
}

export function buildUnreferencedRun(datasetId: string) {
  return { datasetId, expiresAt: Timestamp.fromMillis(Date.now() + GRACE_PERIOD_MS) };
}

/**
 * Writes a run that no query sees until a commit names it. The run is recorded as unreferenced before its
 * first segment exists, so it is collected whichever later step fails.
 */
export async function stageRun<Source>(
  datasetId: string,
  rowCount: number,
  columnSources: readonly Source[],
  getColumn: (source: Source, columnIndex: number) => Column | Promise<Column>,
): Promise<Run> {
  const { id: runId } = await getUnreferencedRunCollection().add(buildUnreferencedRun(datasetId));
  const segmentCounts = await pMap(
    columnSources,
    async (source, columnIndex) => {
      const bytes = await encodeColumn(await getColumn(source, columnIndex));
      const metadata = { runId, formatVersion: FORMAT_VERSION };
      return writeChunks(getSegmentCollection(datasetId), `${runId}_${columnIndex}`, bytes, metadata);
    },
    { concurrency: COLUMN_CONCURRENCY },
  );
  return { id: runId, rowCount, segmentCounts };
}

export async function readRunColumn(datasetId: string, run: Run, columnIndex: number): Promise<Column> {
  const segmentCount = run.segmentCounts[columnIndex] ?? 0;
  const bytes = await readChunks(getSegmentCollection(datasetId), `${run.id}_${columnIndex}`, segmentCount);
  if (!bytes) throw new Error(`Dataset ${datasetId} lacks a segment of run ${run.id}, column ${columnIndex}`);
  return decodeColumn(bytes);
}

export async function deleteUnreferencedRuns(nowMs: number): Promise<void> {
  const expired = await getUnreferencedRunCollection()
    .where('expiresAt', '<=', Timestamp.fromMillis(nowMs))
    .get();
  for (const run of expired.docs) {
    await deleteDocuments(getSegmentCollection(String(run.get('datasetId'))).where('runId', '==', run.id));
    await run.ref.delete();
  }
}
