import { getStoredMainDate } from '@core/datasets/datasets';
import { isNamedLikeIdentifier } from '@core/datasets/field-roles';
import type { DatasetField } from '@core/datasets/fields';
import { greatest, min } from 'd3-array';

import type { Column } from '../../engine/table';
import { findIdentifierFields, findStoredKeyError } from '../rows/dataset-key';
import { countMatchedRows, type IncomingRows, selectColumns } from '../rows/match-rows';
import { computeStatistics } from '../segments/column-statistics';
import { loadRunColumns } from '../segments/read-runs';
import { RowIndex } from '../segments/row-index';
import type { StoredDataset } from '../stored-dataset';

// Without a key, a corrected row looks new. The fields that a key would consist of still show it.

/** Below 1, so that a few blank or repeated values do not hide that fields identify rows. */
const MIN_DISTINCT_SHARE = 0.9;

/** The fields that say what a row is about, as opposed to its figures. */
export function listLabelFields(dataset: StoredDataset): DatasetField[] {
  return dataset.fields
    .filter((field) => field.addedAtVersion === undefined || field === getStoredMainDate(dataset))
    .filter((field) => field.type !== 'number' || isNamedLikeIdentifier(field));
}

function isNearlyUnique(columns: Column[], rowCount: number): boolean {
  return new RowIndex(columns).distinctCount >= MIN_DISTINCT_SHARE * rowCount;
}

/** Tests the largest run only, so that an append costs no more on a large dataset. */
async function areStoredRowsDistinct(dataset: StoredDataset, fields: DatasetField[]): Promise<boolean> {
  const run = greatest(dataset.manifest.runs, ({ rowCount }) => rowCount);
  return run !== undefined && isNearlyUnique(await loadRunColumns(dataset, run, fields), run.rowCount);
}

async function hasCorrectionsByIdentifier(
  dataset: StoredDataset,
  incoming: IncomingRows,
  field: DatasetField,
  repeatedCount: number,
): Promise<boolean> {
  const matchedCount = await countMatchedRows(dataset, incoming, [field]);
  if (matchedCount <= repeatedCount) return false;
  const dateField = getStoredMainDate(dataset);
  if (dateField) {
    const sameDateCount = await countMatchedRows(dataset, incoming, [field, dateField]);
    if (sameDateCount > repeatedCount) return true;
    // A periodic snapshot, such as a stock list, repeats most of its identifiers under a new date.
    if (sameDateCount === 0 && 2 * matchedCount > incoming.rowCount) return false;
  }
  return (await findStoredKeyError({ ...dataset, key: [field.id] })) === null;
}

/**
 * The fields in which some of `incoming` equal a stored row from which they otherwise differ, if those fields
 * identify rows. Empty if there are none. `repeatedCount` is the number of rows that equal a stored one entirely.
 */
export async function findCorrectionKey(
  dataset: StoredDataset,
  incoming: IncomingRows,
  repeatedCount: number,
): Promise<DatasetField[]> {
  for (const field of findIdentifierFields(dataset, incoming)) {
    if (!(await areStoredRowsDistinct(dataset, [field]))) continue;
    return (await hasCorrectionsByIdentifier(dataset, incoming, field, repeatedCount)) ? [field] : [];
  }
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
    (await countMatchedRows(dataset, incoming, labelFields)) > repeatedCount + blankCount;
  return hasCorrections ? labelFields : [];
}
