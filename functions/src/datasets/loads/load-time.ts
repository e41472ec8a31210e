import { findStoredDateField } from '@core/datasets/datasets';
import type { Load } from '@core/datasets/loads';
import { type EpochDay, ISO_CALENDAR } from '@core/time/calendar';
import { getCalendar } from '@core/time/time-zone';
import { max } from 'd3-array';

import { type IncomingRows, selectColumns } from '../rows/match-rows';
import { type ColumnStatistics, computeStatistics } from '../segments/column-statistics';
import { loadFieldStatistics } from '../segments/read-runs';
import { getLoadTime, type StoredDataset } from '../stored-dataset';
import type { RowChange } from './row-change';

function getLastDay(statistics: readonly ColumnStatistics[]): EpochDay {
  return max(statistics, (ofColumn) => Number(ofColumn.max ?? NaN)) ?? -Infinity;
}

/**
 * Whether `change` brings the latest rows, so that its time shows which days are complete. A correction does not,
 * nor does a backfill of older dates. Rows that are typed in do only if they begin a new day.
 */
export async function advancesLoadTime(
  dataset: StoredDataset,
  change: RowChange,
  { mode, incoming, timeZone }: Pick<Load, 'mode'> & { incoming: IncomingRows; timeZone: string },
): Promise<boolean> {
  if (mode === 'edit' && change.addedRows.length === 0) return false;
  const dateField = findStoredDateField(dataset);
  if (!dateField || change.isReplacement) return true;

  const lastIncomingDay = getLastDay(selectColumns(dataset, incoming, [dateField]).map(computeStatistics));
  const reachesDay = (day: EpochDay) => (mode === 'edit' ? lastIncomingDay > day : lastIncomingDay >= day);
  // Stored rows may be dated far ahead, so it is enough to reach the day of the previous load.
  const previousLoadDay = getCalendar({ ...ISO_CALENDAR, timeZone }, getLoadTime(dataset)).today;
  return reachesDay(previousLoadDay) || reachesDay(getLastDay(await loadFieldStatistics(dataset, dateField)));
}
