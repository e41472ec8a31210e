// A forecast learns from periods with rows only. A gap at the same time in each year, such as a summer break, will recur.
import { addPeriods } from '@core/time/calendar';
import { bisector, mean } from 'd3-array';

import type { PeriodHistory } from '../charts/period-history';
import type { Range } from '../ranges';
import { MEAN_DAYS_PER_PERIOD } from '../time/expected-days';

const periodBisector = bisector((period: Range) => period.to);

/** The value of the period at `index` as a fraction of the last one before its gap. Null unless it is in a gap that follows a value. */
function getShareInGap({ series, valuesInGaps }: PeriodHistory, index: number): number | null {
  const value = valuesInGaps.get(index);
  if (value === undefined) return null;
  const valueBefore = series.values.subarray(0, index).findLast((earlier) => earlier > 0);
  return valueBefore === undefined ? null : Math.min(Math.max(value / valueBefore, 0), 1);
}

/** The fraction of its predicted total that the future `period` keeps: 1, unless it lay in a gap in both of the last two years. */
export function getOpenShare(history: PeriodHistory, period: Range): number {
  const middleDay = Math.floor((period.from + period.to) / 2);
  const yearCount = Math.ceil((middleDay - history.periods.at(-1)!.to) / MEAN_DAYS_PER_PERIOD.year);
  const shares = [yearCount, yearCount + 1].map((age) =>
    getShareInGap(history, periodBisector.left(history.periods, addPeriods(middleDay, 'year', -age))),
  );
  return shares.includes(null) ? 1 : mean(shares)!;
}
