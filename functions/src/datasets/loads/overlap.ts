import { findStoredDateField } from '@core/datasets/datasets';
import { intersection, max, min, sum } from 'd3-array';
import pMap from 'p-map';

import type { DateColumn } from '../../engine/table';
import { findIdentifierFields } from '../rows/dataset-key';
import { findCandidateRuns, type IncomingRows, selectColumns } from '../rows/match-rows';
import { loadFieldStatistics, loadRunColumns } from '../segments/read-runs';
import { RUN_CONCURRENCY } from '../segments/run-store';
import type { StoredDataset } from '../stored-dataset';
import { areStoredRowsDistinct, findCorrectionKey, findRowIdentifier } from './corrections';
import { hasBatchWithContent, hasLoadOfSize } from './load-documents';

function listDays({ days }: DateColumn): number[] {
  return [...days.subarray(1)];
}

/** The time of day of each row on `day`. Empty for a column without times. */
function listSeconds({ codes, days, seconds }: DateColumn, day: number): number[] {
  const code = days.indexOf(day, 1);
  return [...(seconds?.filter((_second, row) => codes[row] === code) ?? [])];
}

/**
 * Consecutive exports may divide the last stored day between them. Its further rows are known to be new, and not
 * corrected ones, only from a later time of day or from an identifier.
 */
async function repeatsStoredDays(dataset: StoredDataset, incoming: IncomingRows): Promise<boolean> {
  const dateField = findStoredDateField(dataset);
  if (!dateField) return false;
  const [dates] = selectColumns(dataset, incoming, [dateField]) as [DateColumn];
  const storedDates = await pMap(
    await findCandidateRuns(dataset, [dateField], [dates]),
    async (run) => (await loadRunColumns(dataset, run, [dateField]))[0] as DateColumn,
    { concurrency: RUN_CONCURRENCY },
  );
  const firstSharedDay = min(intersection(listDays(dates), storedDates.flatMap(listDays)));
  if (firstSharedDay === undefined) return false;
  const lastDay = max(await loadFieldStatistics(dataset, dateField), (ofRun) => Number(ofRun.max ?? NaN));
  if (firstSharedDay !== lastDay) return true;

  const firstSecond = min(listSeconds(dates, lastDay)) ?? 0;
  const lastStoredSecond = max(storedDates.flatMap((column) => listSeconds(column, lastDay))) ?? 0;
  return firstSecond <= lastStoredSecond && !(await findRowIdentifier(dataset, incoming));
}

/** A file loses its digest when it is sorted, cut or extended, and when a field is deleted or retyped. */
async function repeatsEarlierFile(
  dataset: StoredDataset,
  { rowCount }: IncomingRows,
  repeatedCount: number,
  contentDigest: string,
): Promise<boolean> {
  if (await hasBatchWithContent(dataset.id, contentDigest)) return true;
  if (repeatedCount < 2) return false;
  if (repeatedCount === dataset.rowCount) return true;
  if (repeatedCount === rowCount && (await hasLoadOfSize(dataset.id, rowCount))) return true;
  // Where rows are hardly ever identical, several identical ones are no coincidence.
  return areStoredRowsDistinct(dataset, dataset.fields);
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
  if (await repeatsStoredDays(dataset, incoming)) return true;
  return (await findCorrectionKey(dataset, incoming)).length > 0;
}
