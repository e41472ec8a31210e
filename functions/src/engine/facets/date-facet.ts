import { extent } from 'd3-array';

import type { DateFacet } from '@core/api/facets';
import { type Calendar, formatIsoDate } from '@core/time/calendar';
import { DATE_PRESET_NAMES, DATE_PRESETS, type DatePresetName } from '@core/time/date-presets';
import { resolveRelativeRange } from '@core/time/relative-range';

import { BLANK_CODE, groupByValue } from '../dictionary';
import { takeIntegers } from '../kernels/take-rows';
import { getOrEncode } from '../memoize';
import { parseDayRange, type Range } from '../ranges';
import type { DateColumn } from '../table';
import { getDomain } from './domain';
import { countSelectedCodes, type FieldRows } from './field-rows';
import { computeTimeline, type CountedDates, countRange, measureRanges } from './timeline';

type DateRows = FieldRows<DateColumn>;

function getPresetRanges(calendar: Calendar): Range[] {
  const { today, weekStart, fiscalYearStartMonth } = calendar;
  return getOrEncode(`date-presets:${today}:${weekStart}:${fiscalYearStartMonth}`, [], () =>
    DATE_PRESET_NAMES.map((preset) => parseDayRange(resolveRelativeRange(DATE_PRESETS[preset], calendar))),
  );
}

function countDates(part: DateRows): CountedDates {
  const { column, selection, metric } = part;
  const codes = getDomain(part).listCodes();
  const cumulativeCounts = new Float64Array(countSelectedCodes(part));
  for (let code = 1; code < cumulativeCounts.length; code++)
    cumulativeCounts[code]! += cumulativeCounts[code - 1]!;
  return {
    ...part,
    domainDays: takeIntegers(column.days, codes.subarray(codes[0] === BLANK_CODE ? 1 : 0)),
    cumulativeCounts,
    metricByDay: metric?.aggregate(selection, groupByValue(column)),
  };
}

/** `window` limits only the timeline. */
export function computeDateFacet(
  name: string,
  parts: readonly DateRows[],
  window: Range,
  calendar: Calendar,
): DateFacet {
  const countedParts = parts.map(countDates);
  const [firstDay, lastDay] = extent(
    countedParts.flatMap(({ domainDays }) => [...domainDays.subarray(0, 1), ...domainDays.subarray(-1)]),
  );
  const presetRanges = getPresetRanges(calendar);
  const mapPresets = <Figure>(measure: (range: Range) => Figure) =>
    Object.fromEntries(
      presetRanges.map((range, index) => [DATE_PRESET_NAMES[index], measure(range)]),
    ) as Record<DatePresetName, Figure>;
  // Presets overlap, so each is merged on its own, which for a median would read all rows every time.
  const additivePart = countedParts.find(({ metric }) => metric?.isAdditive);
  return {
    type: 'date',
    name,
    extent: firstDay === undefined ? null : { from: formatIsoDate(firstDay), to: formatIsoDate(lastDay) },
    presetCounts: mapPresets((range) => countRange(countedParts, range)),
    ...(additivePart && {
      presetMetricValues: mapPresets((range) => measureRanges(additivePart, [range])[0] ?? null),
    }),
    timeline: computeTimeline(countedParts, window, calendar),
  };
}
