import { getStoredMainDate } from '@core/datasets/datasets';
import type { DatasetField } from '@core/datasets/fields';
import { max, sum } from 'd3-array';

import type { Column } from '../../engine/table';
import { findIdentifierFields } from '../rows/dataset-key';
import { countMatchedRows, findCandidateRuns, type IncomingRows, selectColumns } from '../rows/match-rows';
import { loadFieldStatistics, loadRunColumns } from '../segments/read-runs';
import type { StoredDataset } from '../stored-dataset';
import { findCorrectionKey, listLabelFields } from './corrections';
import { hasBatchWithContent, hasLoadOfSize } from './load-documents';

/** A day on which both the dataset and the file have rows. */
interface SharedDay {
  day: number;
  storedCount: number;
  incomingCount: number;
  /** Incoming rows that equal a stored one. */
  repeatedCount: number;
}

/** Adds the rows of each day to `counts`; with `mask`, only the rows that it marks with 1. */
function countRowsByDay(column: Column, counts: Map<number, number>, mask?: Uint8Array): Map<number, number> {
  if (column.type !== 'date') throw new TypeError(`Expected a date column, received ${column.type}`);
  const countByCode = new Int32Array(column.days.length);
  column.codes.forEach((code, row) => (countByCode[code]! += mask ? mask[row]! : 1));
  column.days.forEach(
    (day, code) => code > 0 && counts.set(day, (counts.get(day) ?? 0) + countByCode[code]!),
  );
  return counts;
}

async function listSharedDays(
  dataset: StoredDataset,
  dateField: DatasetField,
  incoming: IncomingRows,
  isRepeated: Uint8Array,
): Promise<SharedDay[]> {
  const [dates] = selectColumns(dataset, incoming, [dateField]) as [Column];
  const storedCounts = new Map<number, number>();
  for (const run of await findCandidateRuns(dataset, [dateField], [dates])) {
    for (const column of await loadRunColumns(dataset, run, [dateField]))
      countRowsByDay(column, storedCounts);
  }
  const repeatedCounts = countRowsByDay(dates, new Map(), isRepeated);
  return [...countRowsByDay(dates, new Map())].flatMap(([day, incomingCount]) => {
    const storedCount = storedCounts.get(day);
    return storedCount
      ? { day, storedCount, incomingCount, repeatedCount: repeatedCounts.get(day) ?? 0 }
      : [];
  });
}

/** Consecutive exports divide the last stored day between them, so further rows of that day do not repeat it. */
async function repeatsStoredDays(
  dataset: StoredDataset,
  incoming: IncomingRows,
  isRepeated: Uint8Array,
): Promise<boolean> {
  const dateField = getStoredMainDate(dataset);
  if (!dateField) return false;
  const sharedDays = await listSharedDays(dataset, dateField, incoming, isRepeated);
  const lastDay = max(await loadFieldStatistics(dataset, dateField), (ofRun) => Number(ofRun.max ?? NaN));
  if (sharedDays.some(({ day }) => day !== lastDay)) return true;
  if (!sharedDays[0]) return false;

  const { storedCount, incomingCount, repeatedCount } = sharedDays[0];
  if (2 * repeatedCount >= Math.min(storedCount, incomingCount)) return true;
  return (
    incomingCount === storedCount &&
    (await countMatchedRows(dataset, incoming, listLabelFields(dataset))) >= storedCount
  );
}

/** A file loses its digest when it is sorted or extended, and when a field is deleted or retyped. */
async function repeatsEarlierFile(
  dataset: StoredDataset,
  { rowCount }: IncomingRows,
  repeatedCount: number,
  contentDigest: string,
): Promise<boolean> {
  if (await hasBatchWithContent(dataset.id, contentDigest)) return true;
  if (repeatedCount < 2) return false;
  return (
    repeatedCount === dataset.rowCount || (repeatedCount === rowCount && hasLoadOfSize(dataset.id, rowCount))
  );
}

/**
 * Whether appending `incoming` to a dataset without a key may count rows twice. `isRepeated` marks the rows
 * that equal a stored one. Without an identifier that alone proves nothing, because two sales can be identical.
 */
export async function isOverlap(
  dataset: StoredDataset,
  incoming: IncomingRows,
  isRepeated: Uint8Array,
  contentDigest: string,
): Promise<boolean> {
  const repeatedCount = sum(isRepeated);
  if (repeatedCount > 0) {
    if (findIdentifierFields(dataset, incoming).length > 0) return true;
    if (await repeatsEarlierFile(dataset, incoming, repeatedCount, contentDigest)) return true;
  }
  if (await repeatsStoredDays(dataset, incoming, isRepeated)) return true;
  return (await findCorrectionKey(dataset, incoming, repeatedCount)).length > 0;
}
