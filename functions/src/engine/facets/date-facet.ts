import { extent, sum } from 'd3-array';

import type { DateFacet } from '@core/api/facets';
import { type Calendar, formatIsoDate, parseIsoDate } from '@core/time/calendar';
import { DATE_PRESETS } from '@core/time/date-presets';
import { type RelativeRange, resolveRelativeRange } from '@core/time/relative-range';

import { BLANK_CODE, findCodeRange, groupByValue } from '../dictionary';
import { countRows } from '../scans';
import type { DateColumn } from '../table';
import { countDomain, type FieldRows } from './field-rows';

type DateRows = FieldRows<DateColumn>;

function findFirstAndLastDay(part: DateRows): number[] {
  const { codes } = countDomain(part);
  const dateCodes = codes.subarray(codes[0] === BLANK_CODE ? 1 : 0);
  return [...dateCodes.subarray(0, 1), ...dateCodes.subarray(-1)].map((code) => part.column.days[code]!);
}

export function computeDateFacet(name: string, parts: readonly DateRows[], calendar: Calendar): DateFacet {
  const dayCounts = parts.map(({ column, selection }) => ({
    column,
    counts: countRows(selection, groupByValue(column)),
  }));

  function countRange(relativeRange: RelativeRange): number {
    const { from, to } = resolveRelativeRange(relativeRange, calendar);
    const range = { from: parseIsoDate(from), to: parseIsoDate(to) };
    return sum(dayCounts, ({ column, counts }) => sum(counts.subarray(...findCodeRange(column, range))));
  }

  const [firstDay, lastDay] = extent(parts.flatMap(findFirstAndLastDay));
  const presetCounts = Object.entries(DATE_PRESETS).map(([preset, range]) => [preset, countRange(range)]);
  return {
    type: 'date',
    name,
    extent: firstDay === undefined ? null : { from: formatIsoDate(firstDay), to: formatIsoDate(lastDay) },
    presetCounts: Object.fromEntries(presetCounts) as DateFacet['presetCounts'],
  };
}
