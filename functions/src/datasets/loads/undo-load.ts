import { randomUUID } from 'node:crypto';

import type { ParsedInput } from '@core/api/callables';
import { loadSchema } from '@core/datasets/loads';
import { DomainError } from '@core/errors/domain-error';
import { FieldValue } from 'firebase-admin/firestore';

import type { Caller } from '../../platform/callable';
import { retryOnConflict } from '../../platform/conditional-commit';
import { parseDocument } from '../../platform/firebase';
import { requireModifiableDataset } from '../dataset-access';
import { applyColumnMapping, type ColumnSettings } from '../fields/column-mappings';
import { findStoredKeyError, isKeyImplied } from '../rows/dataset-key';
import { countRows } from '../segments/manifest';
import { getLoadCollection } from '../stored-dataset';
import { getBatchRef } from './load-documents';
import { commitAsUser, readRowState, writeRowState } from './row-state';

/** The caller names the first and the last load to undo, so a repeated or late call never undoes others. */
export async function undoLoad(
  { datasetId, loadId, latestLoadId }: ParsedInput<'undoLoad'>,
  { userId }: Caller,
) {
  await requireModifiableDataset(datasetId, userId);
  const loads = getLoadCollection(datasetId);
  return retryOnConflict(async () => {
    const state = await readRowState(datasetId);
    const { dataset, undoSteps } = state;
    const stepIndex = undoSteps.findIndex((candidate) => candidate.loadId === loadId);
    const step = undoSteps[stepIndex];
    if (!step && (await loads.doc(loadId).get()).get('undoneAt')) return { rowCount: dataset.rowCount };
    if (!step || dataset.undoableLoadId !== (latestLoadId ?? loadId))
      throw new DomainError('loadNotUndoable');

    // The next append would otherwise continue a lineage whose undone rows are still cached.
    const manifest = { ...step.manifest, lineageId: randomUUID() };
    const rowCount = countRows(manifest.runs);
    if (
      !isKeyImplied(dataset.key, step.key) &&
      (await findStoredKeyError({ ...dataset, manifest, rowCount }))
    ) {
      throw new DomainError('undoBreaksKey');
    }

    const undoneSteps = undoSteps.slice(0, stepIndex + 1);
    const { fields, ignoredColumns } = undoneSteps
      .flatMap(({ columnMappings = [] }) => columnMappings)
      .reduce<ColumnSettings>(applyColumnMapping, dataset);
    const loadRefs = undoneSteps.map((undone) => loads.doc(undone.loadId));
    await commitAsUser(state, userId, async (transaction) => {
      const undoneLoads = (await transaction.getAll(...loadRefs)).map((load) =>
        parseDocument(loadSchema, load),
      );
      await writeRowState(transaction, state, {
        manifest,
        undoSteps: undoSteps.slice(stepIndex + 1),
        datasetChanges: { fields, ignoredColumns, readOptions: step.readOptions ?? dataset.readOptions },
        firstChangedPosition: Math.min(...undoneLoads.map((load) => load.firstPosition)),
      });
      for (const { id, batchId } of undoneLoads) {
        transaction.update(loads.doc(id), { undoneAt: FieldValue.serverTimestamp() });
        transaction.delete(getBatchRef(datasetId, batchId));
      }
    });
    return { rowCount };
  });
}
