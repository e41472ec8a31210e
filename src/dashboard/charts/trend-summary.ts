import { parseIsoDate } from '@core/time/calendar';
import type { Group, Timeline } from '@core/queries/results';
import { analyzeTrend, type TrendAnalysis, type TrendPattern } from '@core/trend/analyze-trend';
import type { TimeSeries } from '@core/trend/points';

import { getAxisGroups } from '../groups';
import type { WidgetPresenter } from '../widget-presenter';

interface Sentence {
  text: string;
  /** The part of `text` to set in bold. */
  emphasis?: string;
}

export interface TrendSummary extends Sentence {
  /** Null where the chart does not draw the analysed series: a running total, or the total of a split. */
  analysis: TrendAnalysis | null;
}

/** 52 weeks, up to a leap year. */
const YEAR_SHIFT_DAYS = { min: 364, max: 366 };

/** The values with partial periods as gaps. */
export function getWholePeriodValues(groups: readonly Group[]): TimeSeries {
  return groups.map((group) => (group.partial ? null : group.value));
}

function getYearEarlierValues(groups: readonly Group[], { range, previousRange }: Timeline): TimeSeries {
  const shiftDays = previousRange ? parseIsoDate(range.to) - parseIsoDate(previousRange.to) : 0;
  const isYearShift = shiftDays >= YEAR_SHIFT_DAYS.min && shiftDays <= YEAR_SHIFT_DAYS.max;
  return isYearShift ? groups.map((group) => (group.partial ? null : (group.previous ?? null))) : [];
}

function describePattern(presenter: WidgetPresenter, pattern: TrendPattern, { grain }: Timeline): Sentence {
  const { result, format, formatters, t } = presenter;
  switch (pattern.kind) {
    case 'too-short':
      return { text: t('trend.tooShort') };
    case 'unclear':
      return { text: t('trend.unclear') };
    case 'constant': {
      const emphasis = presenter.formatShort(pattern.value);
      return { text: t('trend.constant', { value: emphasis }), emphasis };
    }
    case 'linear': {
      const roughSlope = Number(Math.abs(pattern.slope).toPrecision(2));
      const amount =
        format.style === 'percent'
          ? presenter.formatPoints(roughSlope * 100)
          : formatters.formatCompact(roughSlope, { ...format, decimals: undefined });
      const emphasis = t(`trend.rate.${grain}`, { amount });
      return { text: t(pattern.slope > 0 ? 'trend.rising' : 'trend.falling', { rate: emphasis }), emphasis };
    }
    case 'level-shift': {
      const firstGroup = result.groups[pattern.index];
      const emphasis = t('trend.levels', {
        before: formatters.formatCompact(pattern.levelBefore, format),
        after: formatters.formatCompact(pattern.levelAfter, format),
      });
      const key = pattern.levelAfter > pattern.levelBefore ? 'trend.steppedUp' : 'trend.steppedDown';
      const period = firstGroup ? presenter.formatGroupLabel(firstGroup, 'short') : '';
      return { text: t(key, { levels: emphasis, period }), emphasis };
    }
  }
}

/** The sentence above a chart of periods. Null for any other chart. */
export function summarizeTrend(presenter: WidgetPresenter): TrendSummary | null {
  const { widget, result, t } = presenter;
  const { timeline } = result;
  if (!timeline) return null;
  const groups = getAxisGroups(result);

  // A running total nearly always rises, so a fit would say nothing.
  if (widget.options.transform === 'running-total') {
    const emphasis = presenter.formatShort(groups.at(-1)?.value ?? null);
    return { text: t('trend.runningTotal', { value: emphasis }), emphasis, analysis: null };
  }

  const analysis = analyzeTrend(
    getWholePeriodValues(groups),
    timeline.grain,
    getYearEarlierValues(groups, timeline),
  );
  const { text, emphasis } = describePattern(presenter, analysis.pattern, timeline);
  if (result.split) return { text: t('trend.overall', { sentence: text }), emphasis, analysis: null };

  const count = analysis.outlierIndexes.length;
  return {
    text: count > 0 ? `${text} ${t(`trend.unusual.${timeline.grain}`, { count })}` : text,
    emphasis,
    analysis,
  };
}
