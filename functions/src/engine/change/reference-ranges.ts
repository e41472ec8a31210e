import { range as listIntegers } from 'd3-array';

import type { Range } from '../ranges';
import type { DateContext } from '../time/align-ranges';
import type { Cadence } from '../time/cadence';
import { countExpectedDays } from '../time/expected-days';
import { countGapDays, MAX_GAP_SHARE } from '../time/gaps';
import { getDatasetGaps } from '../time/outages';
import type { Periods } from './contributions';

const MAX_REFERENCE_COUNT = 13;
const MIN_REFERENCE_COUNT = 6;
const SLICES_PER_PERIOD = 7;
/** Two rows for each working day of two weeks. */
const MIN_SLICED_ROW_COUNT = 20;

function createRange(cadence: Cadence, firstIndex: number, dayCount: number): Range {
  return { from: cadence.getDay(firstIndex), to: cadence.getDay(firstIndex + dayCount) - 1 };
}

function getWeekLength({ interval, weekdayCount }: Cadence): number {
  return interval.unit === 'day' ? weekdayCount : 1;
}

/** A period with a gap shows neither the usual level nor the usual movement. */
function omitGaps(context: DateContext, ranges: Range[]): Range[] {
  const { cadence } = context.profile;
  const { gaps } = getDatasetGaps(context);
  return ranges.filter(
    (range) => countGapDays(cadence, gaps, range) <= MAX_GAP_SHARE * countExpectedDays(cadence, range),
  );
}

/** The periods like the previous one that the data covers, in date order. The last may be the previous one itself. */
export function listEarlierRanges(context: DateContext, periods: Periods<Range>): Range[] {
  const { cadence, extent } = context.profile;
  const weekLength = getWeekLength(cadence);
  const dayCount = countExpectedDays(cadence, periods.previous);
  if (dayCount === 0) return [];
  const previousIndex = cadence.getIndex(periods.previous.from);
  const hasSameWeekdays = (cadence.getIndex(periods.current.from) - previousIndex) % weekLength === 0;
  const stride = hasSameWeekdays ? Math.ceil(dayCount / weekLength) * weekLength : dayCount;
  const availableCount = 1 + Math.floor((previousIndex - cadence.getIndex(extent.from)) / stride);
  const ages = listIntegers(Math.min(availableCount, MAX_REFERENCE_COUNT)).reverse();
  return omitGaps(
    context,
    ages.map((age) => createRange(cadence, previousIndex - age * stride, dayCount)),
  );
}

/**
 * Chains of ranges that show how much groups usually move: the previous period and those like it before it,
 * or, where the data is too young for that, slices of both periods. `rowCount` is that of both periods.
 */
export function listReferenceRanges(
  context: DateContext,
  periods: Periods<Range>,
  rowCount: number,
): Range[][] {
  const { cadence } = context.profile;
  const dayCount = countExpectedDays(cadence, periods.previous);
  if (dayCount === 0) return [];
  const earlierRanges = listEarlierRanges(context, periods);
  if (earlierRanges.length >= Math.min(MIN_REFERENCE_COUNT, 2 * dayCount)) return [earlierRanges];

  if (rowCount < MIN_SLICED_ROW_COUNT) return [];
  const weekLength = getWeekLength(cadence);
  const roughLength = Math.max(1, Math.floor(dayCount / SLICES_PER_PERIOD));
  const sliceLength = roughLength < weekLength ? roughLength : roughLength - (roughLength % weekLength);
  return [periods.previous, periods.current].map((period) => {
    const sliceCount = Math.min(
      Math.floor(countExpectedDays(cadence, period) / sliceLength),
      MAX_REFERENCE_COUNT,
    );
    const firstIndex = cadence.getIndex(period.from);
    const slices = listIntegers(sliceCount).map((slice) =>
      createRange(cadence, firstIndex + slice * sliceLength, sliceLength),
    );
    return omitGaps(context, slices);
  });
}
