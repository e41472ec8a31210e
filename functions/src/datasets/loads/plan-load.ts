import { createHash } from 'node:crypto';

import { getKeyFields, getStoredMainDate } from '@core/datasets/datasets';
import type { DatasetField } from '@core/datasets/fields';
import type { LoadMode, OverlapChoice } from '@core/datasets/loads';
import { DomainError } from '@core/errors/domain-error';
import { sum } from 'd3-array';

import { buildColumn } from '../../engine/build-column';
import type { ParsedRows } from '../files/parsed-rows';
import { checkIncomingKeys, describeKey } from '../rows/dataset-key';
import { matchByValues } from '../rows/match-by-values';
import {
  findChangedRows,
  type IncomingRows,
  markMatchedRows,
  matchRows,
  selectColumns,
} from '../rows/match-rows';
import { computeStatistics, mayShareValues } from '../segments/column-statistics';
import { createDayReader, listRowRange } from '../segments/column-values';
import { loadFieldStatistics, loadRunColumns } from '../segments/read-runs';
import { NO_ROW } from '../segments/row-index';
import type { StoredDataset } from '../stored-dataset';
import { findCorrectionKeyOfNewRows } from './corrections';
import { isOverlap } from './overlap';
import { getRunEdit, REMOVED, type RowChange } from './row-change';

export interface LoadInput {
  incoming: IncomingRows;
  contentDigest: string;
  /** Computes the pairs once for each `dataset`, however many modes are planned. */
  getPairs: (dataset: StoredDataset) => ReturnType<typeof pairRows>;
  overlap?: OverlapChoice;
}

/** Encodes `rows` and digests their values, so that two spellings of the same rows are the same content. */
export function prepareInput(fields: readonly DatasetField[], rows: ParsedRows): LoadInput {
  const columns = rows.columns.map(buildColumn);
  // A file keeps its digest when the dataset gains a field that the file lacks.
  const isDigested = (_item: unknown, index: number) =>
    fields[index]?.addedAtVersion === undefined || !rows.absentFieldIndexes?.includes(index);
  const digest = createHash('sha256').update(
    JSON.stringify(fields.filter(isDigested).map(({ id, type }) => ({ name: id, type }))),
  );
  for (const column of columns.filter(isDigested)) {
    if (column.type === 'number') digest.update(column.values);
    else
      digest
        .update(column.codes)
        .update(JSON.stringify(column.type === 'text' ? column.labels : [...column.days]));
    if (column.type === 'date' && column.seconds) digest.update(column.seconds);
  }
  const incoming = { ...rows, columns };
  const pairsByDataset = new WeakMap<StoredDataset, ReturnType<typeof pairRows>>();
  function getPairs(dataset: StoredDataset) {
    if (!pairsByDataset.has(dataset)) pairsByDataset.set(dataset, pairRows(dataset, incoming));
    return pairsByDataset.get(dataset)!;
  }
  return { incoming, contentDigest: digest.digest('base64url'), getPairs };
}

/** Pairs rows by the dataset's key, or without one by all their values. */
async function pairRows(dataset: StoredDataset, incoming: IncomingRows) {
  const matches = await (dataset.key.length > 0
    ? matchRows(dataset, incoming, getKeyFields(dataset))
    : matchByValues(dataset, incoming));
  const isMatched = markMatchedRows(matches, incoming.rowCount);
  return { matches, isMatched, newRows: listRowRange(0, incoming.rowCount).filter((row) => !isMatched[row]) };
}

function addRows(addedRows: Int32Array): RowChange {
  return { edits: new Map(), addedRows };
}

async function planAppend(dataset: StoredDataset, input: LoadInput) {
  const { incoming, contentDigest, getPairs, overlap } = input;
  const hasKey = dataset.key.length > 0;
  const allRows = listRowRange(0, incoming.rowCount);
  if (dataset.rowCount === 0 || (overlap === 'keep' && !hasKey)) return addRows(allRows);

  const pairs = await getPairs(dataset);
  const { isMatched, newRows } = pairs;
  if (overlap === 'skip') {
    const correctionKey = hasKey ? [] : await findCorrectionKeyOfNewRows(dataset, incoming, pairs);
    if (correctionKey.length === 0) return addRows(newRows);
    throw new DomainError('loadHasCorrections', { field: correctionKey.map(({ name }) => name).join(' + ') });
  }
  if (hasKey ? !isMatched.includes(1) : !(await isOverlap(dataset, incoming, isMatched, contentDigest))) {
    return addRows(allRows);
  }
  if (!overlap) throw new DomainError('loadOverlaps', { option: 'overlap', rowCount: sum(isMatched) });
  const keyColumns = selectColumns(dataset, incoming, getKeyFields(dataset));
  throw new DomainError('keyTaken', describeKey(dataset, keyColumns, isMatched.indexOf(1)));
}

function planReplace(dataset: StoredDataset, { incoming, contentDigest }: LoadInput): RowChange {
  const isIdentical =
    contentDigest === dataset.manifest.latestDigest && incoming.rowCount === dataset.rowCount;
  if (isIdentical) return addRows(new Int32Array(0));
  return { ...addRows(listRowRange(0, incoming.rowCount)), isReplacement: true };
}

/** Replaces the stored rows that have an incoming row's key and other values, and adds the rest. */
async function planMerge(
  dataset: StoredDataset,
  { incoming, getPairs }: LoadInput,
  keptFieldIndexes: readonly number[],
) {
  const { matches, newRows } = await getPairs(dataset);
  const canDiffer = ({ id, addedAtVersion }: DatasetField) =>
    dataset.key.length > 0 ? !dataset.key.includes(id) : addedAtVersion !== undefined;
  const comparedFields = dataset.fields.filter(
    (field, index) => canDiffer(field) && !keptFieldIndexes.includes(index),
  );
  const edits = await findChangedRows(dataset, incoming, matches, comparedFields);
  return { matches, change: { edits, keptFieldIndexes, addedRows: newRows } };
}

/** How `input` relates to the stored rows, as a change that removes none of them. */
export async function compareWithStoredRows(dataset: StoredDataset, input: LoadInput): Promise<RowChange> {
  return (await planMerge(dataset, input, input.incoming.absentFieldIndexes ?? [])).change;
}

function planUpsert(dataset: StoredDataset, input: LoadInput): Promise<RowChange> {
  if (dataset.key.length === 0) throw new DomainError('keyRequired');
  return compareWithStoredRows(dataset, input);
}

/** Stored rows that the file repeats stay where they are, so that few runs are rewritten. */
async function planReplaceDates(dataset: StoredDataset, input: LoadInput): Promise<RowChange> {
  const dateField = getStoredMainDate(dataset);
  if (!dateField) throw new DomainError('mainDateRequired');
  const { min, max } = computeStatistics(selectColumns(dataset, input.incoming, [dateField])[0]!);
  if (min === null || max === null) throw new DomainError('loadHasNoDates', { field: dateField.name });

  const { matches, change } = await planMerge(dataset, input, []);
  const statistics = await loadFieldStatistics(dataset, dateField);
  for (const [runIndex, run] of dataset.manifest.runs.entries()) {
    if (!mayShareValues({ min, max, blankCount: 0 }, statistics[runIndex]!)) continue;
    const readDay = createDayReader((await loadRunColumns(dataset, run, [dateField]))[0]!);
    const pairedRows = matches.get(run);
    for (let row = 0; row < run.rowCount; row++) {
      const day = readDay(row);
      const isInFile = (pairedRows?.[row] ?? NO_ROW) !== NO_ROW;
      if (day !== null && day >= min && day <= max && !isInFile) getRunEdit(change.edits, run)[row] = REMOVED;
    }
  }
  return change;
}

const PLANNERS: Record<
  LoadMode,
  (dataset: StoredDataset, input: LoadInput) => RowChange | Promise<RowChange>
> = {
  append: planAppend,
  upsert: planUpsert,
  'replace-dates': planReplaceDates,
  replace: planReplace,
};

/** What loading `input` would do to `dataset`, or the refusal. It writes nothing. */
export async function planLoad(dataset: StoredDataset, mode: LoadMode, input: LoadInput): Promise<RowChange> {
  checkIncomingKeys(dataset, input.incoming);
  return PLANNERS[mode](dataset, input);
}
