import { getLoadDay } from '@core/time/time-zone';

import type { DateField } from '../engine/charts/date-scope';
import { getColumn } from '../engine/table';
import { type DateProfile, getDateProfile } from '../engine/time/date-profile';
import { getFirstUnsettledDay } from '../engine/time/unfinished-load';
import type { DataSource } from '../queries/data-source';

/** Findings judge weeks or longer, in which a missing afternoon is no fall. */
const CLOSING_HOUR = 12;

/** Null if none of the caller's rows has a date. */
export async function loadDateProfile(source: DataSource, field: DateField): Promise<DateProfile | null> {
  const table = await source.loadTable([field.name]);
  return getDateProfile(getColumn(table, field), source.calendar);
}

/** The first day whose rows the latest load cannot have brought in full, or Infinity. */
export function getFirstUnloadedDay({ calendar, loadedAt }: DataSource, profile: DateProfile): number {
  return getFirstUnsettledDay(profile, {
    ...calendar,
    loadDay: getLoadDay(calendar, loadedAt, CLOSING_HOUR),
  });
}
