import { getStoredMainDate } from '@core/datasets/datasets';
import { isNamedLikeIdentifier } from '@core/datasets/field-roles';
import type { DatasetField } from '@core/datasets/fields';
import { greatest, min } from 'd3-array';

import type { Column } from '../../engine/table';
import { findIdentifierFields, findStoredKeyError } from '../rows/dataset-key';
import {
  countMatchedRows,
  type IncomingRows,
  matchRows,
  type RowMatches,
  selectColumns,
} from '../rows/match-rows';
import { computeStatistics } from '../segments/column-statistics';
import { takeRows } from '../segments/column-values';
import { loadRunColumns } from '../segments/read-runs';
import { NO_ROW, RowIndex } from '../segments/row-index';
import type { StoredDataset } from '../stored-dataset';

// Without a key, a corrected row looks new. The fields that a key would consist of still show it.

/** Below 1, so that a few blank or repeated values do not hide that fields identify rows. */
const MIN_DISTINCT_SHARE = 0.9;

interface RowPairs {
  matches: RowMatches;
  /** The incoming rows that have no pair in `matches`. */
  newRows: Int32Array;
}

/** The fields that say what a row is about, as opposed to its figures. */
function listLabelFields(dataset: StoredDataset): DatasetField[] {
  return dataset.fields
    .filter((field) => field.addedAtVersion === undefined || field === getStoredMainDate(dataset))
    .filter((field) => field.type !== 'number' || isNamedLikeIdentifier(field));
}

function isNearlyUnique(columns: Column[], rowCount: number): boolean {
  return new RowIndex(columns).distinctCount >= MIN_DISTINCT_SHARE * rowCount;
}

/** Tests the largest run only, so that an append costs no more on a large dataset. */
export async function areStoredRowsDistinct(
  dataset: StoredDataset,
  fields: DatasetField[],
): Promise<boolean> {
  const run = greatest(dataset.manifest.runs, ({ rowCount }) => rowCount);
  return run !== undefined && isNearlyUnique(await loadRunColumns(dataset, run, fields), run.rowCount);
}

/** A field that tells apart the rows of `incoming`, and those of `dataset` too. */
export async function findRowIdentifier(
  dataset: StoredDataset,
  incoming: IncomingRows,
): Promise<DatasetField | undefined> {
  for (const field of findIdentifierFields(dataset, incoming)) {
    if (await areStoredRowsDistinct(dataset, [field])) return field;
  }
  return undefined;
}

async function hasCorrectionsByIdentifier(
  dataset: StoredDataset,
  incoming: IncomingRows,
  field: DatasetField,
  skippedCount: number,
): Promise<boolean> {
  const matchedCount = await countMatchedRows(dataset, incoming, [field]);
  if (matchedCount <= skippedCount) return false;
  const dateField = getStoredMainDate(dataset);
  if (dateField) {
    const sameDateCount = await countMatchedRows(dataset, incoming, [field, dateField]);
    if (sameDateCount > skippedCount) return true;
    // A periodic snapshot, such as a stock list, repeats most of its identifiers under a new date.
    if (sameDateCount === 0 && 2 * matchedCount > incoming.rowCount) return false;
  }
  return (await findStoredKeyError({ ...dataset, key: [field.id] })) === null;
}

/**
 * The fields that identify rows, if some of `incoming` equal a stored row in them; otherwise empty. It disregards
 * `skippedCount` such rows, which equal a stored one entirely and will not be loaded.
 */
export async function findCorrectionKey(
  dataset: StoredDataset,
  incoming: IncomingRows,
  skippedCount = 0,
): Promise<DatasetField[]> {
  const identifier = await findRowIdentifier(dataset, incoming);
  if (identifier)
    return (await hasCorrectionsByIdentifier(dataset, incoming, identifier, skippedCount))
      ? [identifier]
      : [];
  const labelFields = listLabelFields(dataset);
  const anchorFields = labelFields.filter(
    (field) => field === getStoredMainDate(dataset) || isNamedLikeIdentifier(field),
  );
  // A row without a date or an identifier is not the same row as another with its labels.
  const blankCount = min(
    selectColumns(dataset, incoming, anchorFields),
    (column) => computeStatistics(column).blankCount,
  );
  const hasCorrections =
    blankCount !== undefined &&
    isNearlyUnique(selectColumns(dataset, incoming, labelFields), incoming.rowCount) &&
    (await areStoredRowsDistinct(dataset, labelFields)) &&
    (await countMatchedRows(dataset, incoming, labelFields)) > skippedCount + blankCount;
  return hasCorrections ? labelFields : [];
}

/**
 * A new export repeats the stored rows from some position on. If it lacks one of those, and has a new row with the
 * same labels, then that row was corrected.
 */
async function hasSubstitutedRows(
  dataset: StoredDataset,
  incoming: IncomingRows,
  { matches, newRows }: RowPairs,
): Promise<boolean> {
  const [firstMatch] = matches;
  const labelFields = listLabelFields(dataset);
  if (!firstMatch || newRows.length === 0 || labelFields.length === 0) return false;
  const [firstRun, pairedRows] = firstMatch;
  const firstRow = pairedRows.findIndex((row) => row !== NO_ROW);
  // Any value but `NO_ROW` excludes a stored row.
  const excludedRows = new Map(matches).set(firstRun, pairedRows.slice().fill(0, 0, firstRow));
  const { runs } = dataset.manifest;
  const manifest = { ...dataset.manifest, runs: runs.slice(runs.indexOf(firstRun)) };
  const added = {
    rowCount: newRows.length,
    columns: incoming.columns.map((column) => takeRows(column, newRows)),
  };
  return (await matchRows({ ...dataset, manifest }, added, labelFields, excludedRows)).size > 0;
}

/** As `findCorrectionKey`, for a load that leaves out the rows which equal a stored one. */
export async function findCorrectionKeyOfNewRows(
  dataset: StoredDataset,
  incoming: IncomingRows,
  pairs: RowPairs,
): Promise<DatasetField[]> {
  const key = await findCorrectionKey(dataset, incoming, incoming.rowCount - pairs.newRows.length);
  if (key.length > 0) return key;
  return (await hasSubstitutedRows(dataset, incoming, pairs)) ? listLabelFields(dataset) : [];
}
