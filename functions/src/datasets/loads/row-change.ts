import type { RowCounts } from '@core/datasets/loads';
import pMap from 'p-map';

import type { IncomingRows } from '../rows/match-rows';
import { createConstantColumn, takeRows } from '../segments/column-values';
import { concatenateColumns } from '../segments/concatenate-columns';
import { locateRuns, type Run } from '../segments/manifest';
import { loadRunColumn } from '../segments/read-runs';
import { NO_ROW } from '../segments/row-index';
import { planRuns, type RowSupply } from '../segments/stage-runs';
import type { StoredDataset } from '../stored-dataset';

export const KEPT = NO_ROW;
export const REMOVED = -2;

/** For each run that changes: by stored row, the incoming row that replaces it, `KEPT` or `REMOVED`. */
export type RunEdits = Map<Run, Int32Array>;

/** What a load does to the stored rows. */
export interface RowChange {
  /** Drops every stored row without reading it. */
  isReplacement?: boolean;
  edits: RunEdits;
  /** The indexes of fields in which a replaced row keeps its stored value. */
  keptFieldIndexes?: readonly number[];
  /** The incoming rows that go after the stored ones, in ascending order. */
  addedRows: Int32Array;
}

/** The entry of `edits` for `run`, which starts with every row kept. */
export function getRunEdit(edits: RunEdits, run: Run): Int32Array {
  if (!edits.has(run)) edits.set(run, new Int32Array(run.rowCount).fill(KEPT));
  return edits.get(run)!;
}

export function countChanges(dataset: StoredDataset, incoming: IncomingRows, change: RowChange): RowCounts {
  let changedRowCount = 0;
  let removedRowCount = change.isReplacement ? dataset.rowCount : 0;
  for (const edit of change.edits.values()) {
    for (const source of edit) {
      if (source === REMOVED) removedRowCount++;
      else if (source !== KEPT) changedRowCount++;
    }
  }
  const addedRowCount = change.addedRows.length;
  const unchangedRowCount = incoming.rowCount - addedRowCount - changedRowCount;
  return { addedRowCount, changedRowCount, unchangedRowCount, removedRowCount };
}

export function findFirstChangedPosition(
  dataset: StoredDataset,
  { isReplacement, edits }: RowChange,
): number {
  if (isReplacement) return 0;
  for (const { run, firstPosition } of locateRuns(dataset.manifest.runs)) {
    const edit = edits.get(run);
    if (edit) return firstPosition + edit.findIndex((source) => source !== KEPT);
  }
  return dataset.rowCount;
}

function supplyIncomingRows(incoming: IncomingRows, batchId: string, rows: Int32Array): RowSupply {
  const isAllRows = rows.length === incoming.rowCount && rows.every((row, index) => row === index);
  return {
    rowCount: rows.length,
    getColumn(_address, index) {
      const column = incoming.columns[index];
      // The column after the fields' is `BATCH_COLUMN`.
      if (!column) return createConstantColumn(batchId, rows.length);
      return isAllRows ? column : takeRows(column, rows);
    },
  };
}

/** The load's own data, which with a `RowChange` determines the new runs. */
interface LoadContent {
  incoming: IncomingRows;
  batchId: string;
}

function supplyEditedRun(dataset: StoredDataset, run: Run, change: RowChange, load: LoadContent): RowSupply {
  const storedRows: number[] = [];
  const incomingRows: number[] = [];
  // Indexes into the run's rows followed by `incomingRows`.
  const combinedRows: number[] = [];
  getRunEdit(change.edits, run).forEach((source, storedRow) => {
    if (source === REMOVED) return;
    storedRows.push(storedRow);
    combinedRows.push(source === KEPT ? storedRow : run.rowCount + incomingRows.push(source) - 1);
  });
  const replacements = supplyIncomingRows(load.incoming, load.batchId, Int32Array.from(incomingRows));
  const [keptOrder, combinedOrder] = [Int32Array.from(storedRows), Int32Array.from(combinedRows)];
  return {
    rowCount: keptOrder.length,
    async getColumn(address, index) {
      const stored = await loadRunColumn(dataset.id, run, address);
      if (change.keptFieldIndexes?.includes(index)) return takeRows(stored, keptOrder);
      const parts = [stored, await replacements.getColumn(address, index)];
      return takeRows(concatenateColumns(address.type, parts), combinedOrder);
    },
  };
}

/**
 * Returns a function that stages the runs for a change and returns the dataset's new list of runs. Untouched
 * runs stay as they are. `checkSize` sees the list before anything is written. If the change has to be planned
 * again because another came first, rows that are still added whole are not written a second time.
 */
export function createChangeStager(load: LoadContent) {
  let wholeLoadRuns: Run[] | undefined;
  const keepRuns = (runs: Run[]) => ({ runs, stage: () => Promise.resolve() });

  return async (dataset: StoredDataset, change: RowChange, checkSize: (runs: Run[]) => Promise<void>) => {
    const storedPlans = await pMap(
      change.isReplacement ? [] : dataset.manifest.runs,
      (run) =>
        change.edits.has(run)
          ? planRuns(dataset, supplyEditedRun(dataset, run, change, load))
          : keepRuns([run]),
      { concurrency: 1 },
    );
    const isWholeLoad = change.addedRows.length === load.incoming.rowCount;
    const addedPlan =
      isWholeLoad && wholeLoadRuns
        ? keepRuns(wholeLoadRuns)
        : await planRuns(dataset, supplyIncomingRows(load.incoming, load.batchId, change.addedRows));

    const plans = [...storedPlans, addedPlan];
    const runs = plans.flatMap((plan) => plan.runs);
    await checkSize(runs);
    for (const plan of plans) await plan.stage();
    if (isWholeLoad) wholeLoadRuns = addedPlan.runs;
    return runs;
  };
}
