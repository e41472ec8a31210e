import { range } from 'd3-array';

import { findWeekdayPositions } from '@core/datasets/value-order';
import type { ResultDimension } from '@core/queries/crosstab';
import { formatIsoDateTime, SECONDS_PER_HOUR } from '@core/time/date-time';

import type { Formatters } from '@/i18n/use-formatters';

export const HOURS_PER_DAY = 24;
const HOUR_NAME = /\b(hour|stunde|uhrzeit|hora)\b/i;

/** A row or a column. `source` is absent for an hour without rows. */
export interface AxisEntry<Source> {
  source?: Source;
  /** Null for the blanks and for Other. */
  label: string | null;
  shortName: string;
  name: string;
}

interface HeatAxis<Source> {
  kind: 'hours' | 'weekdays' | 'plain';
  entries: AxisEntry<Source>[];
}

export function isNamedLikeHour({ name }: { name: string }): boolean {
  return HOUR_NAME.test(name.replaceAll('_', ' '));
}

/** Every hour from the first to the last, so that a quiet one keeps its place. */
function listHours<Source>(
  entries: readonly AxisEntry<Source>[],
  formatters: Formatters,
): AxisEntry<Source>[] | undefined {
  const hours = entries.map(({ label }) => Number(label));
  if (!hours.every((hour) => Number.isInteger(hour) && hour >= 0 && hour < HOURS_PER_DAY)) return undefined;
  return range(Math.min(...hours), Math.max(...hours) + 1).map((hour) => {
    const name = formatters.formatPeriod(formatIsoDateTime(hour * SECONDS_PER_HOUR), 'hour');
    return { source: entries[hours.indexOf(hour)]?.source, label: String(hour), name, shortName: name };
  });
}

function listWeekdays<Source>(
  entries: readonly AxisEntry<Source>[],
  { formatWeekday }: Formatters,
): AxisEntry<Source>[] | undefined {
  return findWeekdayPositions(entries.map(({ label }) => label ?? ''))?.map((position, index) => ({
    ...entries[index]!,
    shortName: formatWeekday(position, 'short'),
    name: formatWeekday(position, 'long'),
  }));
}

/** Names hours and weekdays in the reader's language, whatever the field holds. */
export function createHeatAxis<Source>(
  dimension: ResultDimension,
  entries: AxisEntry<Source>[],
  formatters: Formatters,
): HeatAxis<Source> {
  const named = entries.filter(({ label }) => label !== null);
  const unnamed = entries.filter(({ label }) => label === null);
  const hours =
    dimension.type === 'number' &&
    isNamedLikeHour(dimension) &&
    named.length > 0 &&
    listHours(named, formatters);
  if (hours) return { kind: 'hours', entries: [...hours, ...unnamed] };
  const weekdays = dimension.type === 'text' && dimension.hasOwnOrder && listWeekdays(named, formatters);
  return weekdays ? { kind: 'weekdays', entries: [...weekdays, ...unnamed] } : { kind: 'plain', entries };
}
