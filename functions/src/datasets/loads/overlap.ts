import { getStoredMainDate } from '@core/datasets/datasets';
import type { DatasetField } from '@core/datasets/fields';
import { sum } from 'd3-array';

import type { Column } from '../../engine/table';
import { findIdentifierFields } from '../rows/dataset-key';
import {
  findCandidateRuns,
  type IncomingRows,
  markMatchedRows,
  matchRows,
  selectColumns,
} from '../rows/match-rows';
import { loadRunColumns } from '../segments/read-runs';
import type { StoredDataset } from '../stored-dataset';
import { hasBatchWithContent } from './load-documents';

/** A day on which both the dataset and the file have rows. */
interface SharedDay {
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
    return storedCount ? { storedCount, incomingCount, repeatedCount: repeatedCounts.get(day) ?? 0 } : [];
  });
}

/** Whether the file gives stored days again with other figures, as an export after a correction does. */
async function restatesDays(
  dataset: StoredDataset,
  incoming: IncomingRows,
  days: SharedDay[],
): Promise<boolean> {
  const [day, ...otherDays] = days.filter(
    ({ incomingCount, storedCount }) => 2 * incomingCount >= storedCount,
  );
  if (otherDays.length > 0) return true;
  // Consecutive exports usually divide one day between them, so a single day needs stronger evidence.
  if (!day || day.incomingCount !== day.storedCount) return false;
  const labelFields = dataset.fields.filter((field) => field.type !== 'number');
  return (
    sum(markMatchedRows(await matchRows(dataset, incoming, labelFields), incoming.rowCount)) >=
    day.storedCount
  );
}

/**
 * Whether appending `incoming` to a dataset without a key would count rows twice. `isRepeated` marks the rows
 * that equal a stored one. That alone proves nothing: two sales can be identical, and late rows share a day.
 */
export async function isOverlap(
  dataset: StoredDataset,
  incoming: IncomingRows,
  isRepeated: Uint8Array,
  contentDigest: string,
): Promise<boolean> {
  if (isRepeated.includes(1)) {
    if (findIdentifierFields(dataset, incoming).length > 0) return true;
    if (await hasBatchWithContent(dataset.id, contentDigest)) return true;
  }
  const dateField = getStoredMainDate(dataset);
  const days = dateField ? await listSharedDays(dataset, dateField, incoming, isRepeated) : [];
  const repeatsDay = days.some(
    (day) => 2 * day.repeatedCount >= Math.min(day.storedCount, day.incomingCount),
  );
  return repeatsDay || restatesDays(dataset, incoming, days);
}
