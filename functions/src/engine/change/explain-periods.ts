import type { ChangeResult } from '@core/api/analysis';
import type { Field } from '@core/datasets/fields';
import type { FilteredResult } from '@core/queries/results';
import type { Calendar, DateRange } from '@core/time/calendar';

import type { Metric } from '../metrics/metric';
import { formatDayRange, parseDayRange, type Range } from '../ranges';
import { filterRows, narrowSelection, type Selection } from '../selection';
import type { Steps } from '../steps';
import type { DateColumn, Table } from '../table';
import { alignGivenRanges } from '../time/align-ranges';
import { type DateProfile, getDateProfile, narrowProfile } from '../time/date-profile';
import { countExpectedDays } from '../time/expected-days';
import { mapPeriods, type Periods } from './contributions';
import { explainChange } from './explain-change';
import { pickExplanatoryFields } from './explanatory-fields';
import { listEarlierRanges, listReferenceRanges } from './reference-ranges';

interface PeriodChangeQuery {
  table: Table;
  metric: Metric;
  calendar: Calendar;
  dateColumn: DateColumn;
  /** The rows that pass every filter but the date ranges. */
  selection: Selection;
  ranges: Periods<DateRange>;
  cutsAlike?: boolean;
  /** The fields that may explain the change. */
  fields: readonly Field[];
}

type ChangeData = Omit<ChangeResult, keyof FilteredResult | 'dateField' | 'metric'> & { rowCount: number };

/** Five Fridays against four. A change between periods that differ more is not called usual. */
const MAX_LENGTH_RATIO = 1.25;
/** Of both periods. Up to here, a pre-aggregate for every field takes longer to build than dozens of explanations save. */
const MAX_SCANNED_ROW_COUNT = 200_000;

function getLengthRatio({ cadence }: DateProfile, { previous, current }: Periods<Range>): number {
  const ratio = countExpectedDays(cadence, current) / countExpectedDays(cadence, previous);
  return Math.max(ratio, 1 / ratio) <= MAX_LENGTH_RATIO ? ratio : 1;
}

/** Explains the change between two date ranges, after cutting them alike if the data ends inside one. */
export function* explainPeriods(query: PeriodChangeQuery): Steps<ChangeData> {
  const { table, metric, calendar, dateColumn, selection } = query;
  const filterByRange = (range: Range) => {
    const { from, to } = formatDayRange(range);
    return filterRows(selection, dateColumn, { op: 'between', values: [from, to], isExcluded: false });
  };
  const datasetProfile = getDateProfile(dateColumn, calendar);
  const profile = datasetProfile && narrowProfile(datasetProfile, { table, selection, column: dateColumn });
  const requestedRanges = mapPeriods(query.ranges, parseDayRange);
  const alignedRanges = profile && alignGivenRanges({ profile, calendar }, requestedRanges, query.cutsAlike);
  const ranges = alignedRanges ?? requestedRanges;
  const rowCount = filterByRange(ranges.previous).rows.length + filterByRange(ranges.current).rows.length;
  const selectRange = (range: Range) =>
    rowCount > MAX_SCANNED_ROW_COUNT
      ? filterByRange(range)
      : narrowSelection(filterByRange(range), 'scanned', (rows) => rows);
  const selections = mapPeriods(ranges, selectRange);
  const references = alignedRanges ? listReferenceRanges({ profile, calendar }, alignedRanges, rowCount) : [];
  const earlierRanges = alignedRanges ? listEarlierRanges({ profile, calendar }, alignedRanges) : [];

  const { totals, ...explanation } = yield* explainChange(
    {
      table,
      metric,
      selections,
      references: references.map((chain) => chain.map(selectRange)),
      history: earlierRanges.filter(({ from }) => from < ranges.previous.from).map(selectRange),
      lengthRatio: profile && metric.isAdditive ? getLengthRatio(profile, ranges) : 1,
    },
    alignedRanges ? pickExplanatoryFields(table, query.fields) : [],
  );
  return {
    ...explanation,
    ...(!alignedRanges && { change: null, method: 'none', verdict: 'incomparable' }),
    rowCount: selections.current.rows.length,
    previous: { ...formatDayRange(ranges.previous), value: totals.previous },
    current: { ...formatDayRange(ranges.current), value: totals.current },
  };
}
