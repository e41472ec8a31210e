import type { TFunction } from 'i18next';

import type { ChartResult, Group } from '@core/queries/results';
import { addPeriods, formatIsoDate, type IsoDate, parseIsoDate } from '@core/time/calendar';
import type { Trend } from '@core/trend/trend';
import type { Sentence } from '@core/wording/sentence';
import { describeTrend } from './describe-trend';

import { getRangeName } from '@core/wording/range-names';
import { getSeriesLayout } from '@core/wording/series-layout';
import type { WidgetPresenter } from '@core/wording/widget-presenter';
import { getAxisGroups } from '../groups';

/** An older day or week could be mistaken for this year's. */
const MAX_YEARLESS_AGE_DAYS = 330;

const LEVEL_DIGIT_COUNT = 3;

/** Whether the period has no rows and starts within a gap. */
export function isInGap({ label, rowCount }: Group, trend: Trend | undefined): boolean {
  return (
    rowCount === 0 && label !== null && !!trend?.gaps.some(({ from, to }) => from <= label && label <= to)
  );
}

/** Whether a gap takes in any day of the period. */
export function overlapsGap({ label, other }: Group, { trend, timeline }: ChartResult): boolean {
  if (label === null || other || !timeline || timeline.grain === 'hour' || !trend?.gaps.length) return false;
  const nextStart = formatIsoDate(addPeriods(parseIsoDate(label), timeline.grain, 1));
  return trend.gaps.some(({ from, to }) => label <= to && from < nextStart);
}

/** The sentences above a chart of periods. Null for any other chart. They name Other only if it is drawn. */
export function summarizeTrend(
  presenter: WidgetPresenter,
  t: TFunction<'trends'>,
  { drawsOther = true } = {},
): Sentence | null {
  const { widget, result, format, formatters } = presenter;
  const { timeline, trend, split, today } = result;
  if (!timeline || timeline.grain === 'hour' || !trend) return null;
  const { grain } = timeline;
  const periods = getAxisGroups(result);

  if (widget.options.transform === 'running-total') {
    const emphasis = presenter.formatShort(periods.at(-1)?.value ?? null);
    return { text: t('runningTotal', { value: emphasis }), emphasis };
  }

  function formatSlope(magnitude: number): string {
    const roughSlope = Number(magnitude.toPrecision(2));
    return format.style === 'percent'
      ? presenter.formatPoints(roughSlope * 100)
      : formatters.formatCompact(roughSlope, { ...format, decimals: undefined });
  }

  function formatLevelPair(before: number, after: number): [string, string] {
    const relativeChange = Math.abs(after - before) / Math.max(Math.abs(before), Math.abs(after));
    // Rounding to these digits moves the difference by less than a third.
    const digitCount = Math.max(LEVEL_DIGIT_COUNT, Math.ceil(1.5 - Math.log10(relativeChange || 1)));
    return presenter.formatApart(
      Number(before.toPrecision(digitCount)),
      Number(after.toPrecision(digitCount)),
    );
  }

  function formatPeriod(label: IsoDate): string {
    const isOld = parseIsoDate(today) - parseIsoDate(label) > MAX_YEARLESS_AGE_DAYS;
    const lacksYear = grain === 'day' || grain === 'week';
    return isOld && lacksYear ? formatters.formatDate(label) : formatters.formatPeriod(label, grain);
  }

  const seriesNames = split?.series.map((series) => presenter.formatCategory(series, split.field));
  const isMoverHidden = !drawsOther && trend.mover && split?.series[trend.mover.seriesIndex]?.other;
  const shownTrend = isMoverHidden ? { ...trend, mover: undefined } : trend;
  return describeTrend(
    { trend: shownTrend, grain, periods, seriesNames, isMix: getSeriesLayout(widget) === 'percent' },
    {
      t,
      formatValue: (value) => presenter.formatShort(value),
      formatLevel: (value, peers) =>
        presenter.formatShort(Number(value.toPrecision(LEVEL_DIGIT_COUNT)), peers),
      formatLevelPair,
      formatSlope,
      formatShare: (fraction) => formatters.formatPercent(fraction),
      formatPeriod,
      formatRange: (range) => getRangeName(range, today, formatters),
    },
  );
}
