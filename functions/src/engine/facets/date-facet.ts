import { extent } from 'd3-array';

import type { DateFacet } from '@core/api/facets';
import { type Calendar, formatIsoDate } from '@core/time/calendar';
import { DATE_PRESETS } from '@core/time/date-presets';
import { resolveRelativeRange } from '@core/time/relative-range';

import { BLANK_CODE } from '../dictionary';
import { parseDayRange, type Range } from '../ranges';
import type { DateColumn } from '../table';
import { countDomain, countSelectedRows, type FieldRows } from './field-rows';
import { computeTimeline, type CountedDates, countRange } from './timeline';

type DateRows = FieldRows<DateColumn>;

function findFirstAndLastDay(part: DateRows): number[] {
  const { codes } = countDomain(part);
  const dateCodes = codes.subarray(codes[0] === BLANK_CODE ? 1 : 0);
  return [...dateCodes.subarray(0, 1), ...dateCodes.subarray(-1)].map((code) => part.column.days[code]!);
}

function countDates(part: DateRows): CountedDates {
  const cumulativeCounts = new Float64Array(countSelectedRows(part));
  for (let code = 1; code < cumulativeCounts.length; code++)
    cumulativeCounts[code]! += cumulativeCounts[code - 1]!;
  return { ...part, cumulativeCounts };
}

/** `window` limits only the timeline. */
export function computeDateFacet(
  name: string,
  parts: readonly DateRows[],
  window: Range,
  calendar: Calendar,
): DateFacet {
  const countedParts = parts.map(countDates);
  const [firstDay, lastDay] = extent(parts.flatMap(findFirstAndLastDay));
  const presetCounts = Object.entries(DATE_PRESETS).map(([preset, range]) => [
    preset,
    countRange(countedParts, parseDayRange(resolveRelativeRange(range, calendar))),
  ]);
  return {
    type: 'date',
    name,
    extent: firstDay === undefined ? null : { from: formatIsoDate(firstDay), to: formatIsoDate(lastDay) },
    presetCounts: Object.fromEntries(presetCounts) as DateFacet['presetCounts'],
    timeline: computeTimeline(countedParts, window, calendar),
  };
}
