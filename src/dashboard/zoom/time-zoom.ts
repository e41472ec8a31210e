// Zooming asks the server for fewer days at a finer grain. Stretching the same fifty points would reveal nothing.
import type { Filter } from '@core/queries/filters';
import type { ChartResult, WidgetResult } from '@core/queries/results';
import {
  addPeriods,
  type CalendarRules,
  type EpochDay,
  formatIsoDate,
  getPeriodEnd,
  getPeriodStart,
  type Grain,
  GRAINS,
  parseIsoDate,
} from '@core/time/calendar';
import type { WidgetDefinition } from '@core/widgets/widgets';

import { getAxisGroups, isChartResult } from '../groups';
import { canSelectGroups } from '../open-fields';

interface DaySpan {
  from: EpochDay;
  to: EpochDay;
  grain: Grain;
}

export interface TimeZoom extends DaySpan {
  field: string;
  /** What the chart showed before the first zoom. */
  whole: DaySpan;
  /** The finest that the data has. */
  minGrain: Grain;
}

const DAYS_PER_GRAIN: Record<Grain, number> = { day: 1, week: 7, month: 30, quarter: 91, year: 365 };
/** A zoom moves to a finer grain once that needs at most `max` periods. */
const PERIOD_COUNTS = { min: 4, max: 36 };

function countDays({ from, to }: DaySpan): number {
  return to - from + 1;
}

/** The unzoomed view of `result`. Null if it has no periods, or fewer days would change the values of the others. */
export function createTimeZoom({ options }: WidgetDefinition, result: WidgetResult): TimeZoom | null {
  if (!isChartResult(result) || options.transform || !canSelectGroups(result)) return null;
  const { dimension, timeline } = result;
  if (!dimension || !timeline || timeline.grain === 'hour') return null;
  const whole = {
    from: parseIsoDate(timeline.range.from),
    to: parseIsoDate(timeline.range.to),
    grain: timeline.grain,
  };
  return {
    ...whole,
    whole,
    field: dimension.name,
    minGrain: GRAINS.find((grain) => timeline.grains.includes(grain)) ?? timeline.grain,
  };
}

/** `dayCount` days from about `start`, within the whole and widened to whole periods. */
function placeZoom(zoom: TimeZoom, start: number, dayCount: number, rules: CalendarRules): TimeZoom {
  const { whole, grain } = zoom;
  const from = Math.round(Math.max(whole.from, Math.min(start, whole.to - dayCount + 1)));
  return {
    ...zoom,
    from: getPeriodStart(from, grain, rules),
    to: getPeriodEnd(Math.min(whole.to, from + dayCount - 1), grain, rules),
  };
}

/** `focusDay` keeps its place. Null once the whole is in view again. */
export function scaleZoom(
  zoom: TimeZoom,
  scale: number,
  focusDay: EpochDay,
  rules: CalendarRules,
): TimeZoom | null {
  const { whole, minGrain } = zoom;
  const dayCount = Math.max(
    Math.round(countDays(zoom) / scale),
    PERIOD_COUNTS.min * DAYS_PER_GRAIN[minGrain],
  );
  if (dayCount >= countDays(whole)) return null;
  const finerGrains = GRAINS.slice(GRAINS.indexOf(minGrain), GRAINS.indexOf(whole.grain));
  const grain =
    finerGrains.find((candidate) => dayCount <= PERIOD_COUNTS.max * DAYS_PER_GRAIN[candidate]) ?? whole.grain;
  const focusFraction = Math.min(Math.max((focusDay - zoom.from) / (zoom.to - zoom.from), 0), 1);
  return placeZoom(
    { ...zoom, grain },
    zoom.from + focusFraction * (countDays(zoom) - dayCount),
    dayCount,
    rules,
  );
}

/** Moves by half the view, in whole periods. */
export function shiftZoom(zoom: TimeZoom, direction: -1 | 1, rules: CalendarRules): TimeZoom {
  const { whole, grain } = zoom;
  let { from, to } = zoom;
  const hasRoom = () => (direction < 0 ? from > whole.from : to < whole.to);
  while (hasRoom() && Math.abs(from - zoom.from) < countDays(zoom) / 2) {
    from = addPeriods(from, grain, direction);
    to = getPeriodEnd(addPeriods(getPeriodStart(to, grain, rules), grain, direction), grain, rules);
  }
  return { ...zoom, from, to };
}

/** The middle of the period at `groupIndex`. An index past the last period, as of a forecast, gives a later day. */
export function getFocusDay(result: ChartResult, groupIndex: number): EpochDay {
  const [start = Infinity, nextStart = Infinity] = getAxisGroups(result)
    .slice(groupIndex, groupIndex + 2)
    .map(({ label }) => parseIsoDate(label!));
  return (start + nextStart) / 2;
}

/** As a drill-down, it narrows a widget's window instead of moving it. */
export function toZoomFilter({ field, from, to }: TimeZoom): Filter {
  return {
    field,
    type: 'date',
    op: 'between',
    values: [formatIsoDate(from), formatIsoDate(to)],
    scope: 'drill',
  };
}
