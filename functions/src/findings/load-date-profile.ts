import type { DateField } from '../engine/charts/date-scope';
import { getColumn } from '../engine/table';
import { type DateProfile, getDateProfile } from '../engine/time/date-profile';
import type { DataSource } from '../queries/data-source';

/** Null if none of the caller's rows has a date. */
export async function loadDateProfile(source: DataSource, field: DateField): Promise<DateProfile | null> {
  const table = await source.loadTable([field.name]);
  return getDateProfile(getColumn(table, field), source.calendar.today);
}
