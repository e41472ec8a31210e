import { isAdditive } from '../queries/aggregations';
import { isDateRangeFilter } from '../queries/date-filters';
import { getMetricProgress } from './metric-progress';
import { getRangeName } from './range-names';
import { formatGap, formatRemainder, isTargetMet } from './target-wording';
import type { WidgetPresenter } from './widget-presenter';

export const STATUS_TONES = { met: 'brand', missed: 'warning', open: 'muted' } as const;

export interface TargetProgress {
  value: number;
  target: number;
  /** `open`: the period is unfinished, and its sum can still cross the target. */
  status: 'met' | 'missed' | 'open';
  /** Whether `value` is that of the latest complete period, not the total. */
  isForLatestPeriod: boolean;
  /** `value` with enough digits to differ from the target in `text`. */
  valueText: string;
  text: string;
  /** Quiet lines under `text`. */
  notes?: string[];
  /** Names the days of `value` if they are neither the total's nor the latest period's. */
  ownPeriodName?: string;
  /** The `value` that would be exactly on pace. */
  onPaceValue?: number;
}

/** The target that the author typed into the widget, if it applies to this reader. */
export function getWidgetTarget({ widget, result }: WidgetPresenter): number | undefined {
  return result.omitsWidgetTarget ? undefined : widget.options.target;
}

/** The target is for the period that the change describes. If the author compares nothing, it is for the total. */
function computeProgress(presenter: WidgetPresenter): TargetProgress | null {
  const { widget, result, formatters, t } = presenter;
  const { comparison } = result;
  const target = getWidgetTarget(presenter);
  const isForLatestPeriod =
    widget.options.comparison !== 'none' &&
    comparison?.basis === 'latest-month' &&
    comparison.previous.value !== null;
  const value = isForLatestPeriod ? comparison.current.value : result.total;
  if (target === undefined) return getMetricProgress(presenter);
  // The reader's base has no data, so the latest period is unknown, and its target must not judge the total.
  const lacksLatestPeriod =
    result.comparisonChoice !== undefined &&
    result.comparisonChoice !== 'target' &&
    widget.options.comparison !== 'none' &&
    result.history !== undefined &&
    !comparison &&
    !result.applied.some(isDateRangeFilter);
  if (value === null || lacksLatestPeriod) return null;

  const [valueText, targetText] = presenter.formatApart(value, target);
  const progress = { value, target, isForLatestPeriod, valueText };
  if (comparison?.partial && isAdditive(widget) && value >= 0 && value < target) {
    const share = formatters.formatPercent(Math.floor((100 * value) / target) / 100, 0);
    return {
      ...progress,
      status: 'open',
      text: t('kpi.targetSoFar', { share, target: targetText }),
      notes: [formatRemainder(presenter, value, target)],
    };
  }
  const isMet = isTargetMet(presenter, value, target);
  const missedKey = value < target ? 'kpi.belowTarget' : 'kpi.aboveTarget';
  return {
    ...progress,
    status: isMet ? 'met' : 'missed',
    text: t(isMet ? 'kpi.targetMet' : missedKey, { target: targetText }),
    notes: value === target ? [] : [`${t('gap', { ns: 'metrics' })} ${formatGap(presenter, value, target)}`],
  };
}

/** The progress as the reader's comparison shows it: not at all, or without the change that names its period. */
export function getTargetProgress(presenter: WidgetPresenter): TargetProgress | null {
  const { comparison, comparisonChoice, today } = presenter.result;
  const progress = comparisonChoice === 'none' ? null : computeProgress(presenter);
  if (comparisonChoice !== 'target' || !comparison || !progress?.isForLatestPeriod) return progress;
  const ownPeriodName = getRangeName(comparison.current, today, presenter.formatters);
  return { ...progress, isForLatestPeriod: false, ownPeriodName };
}
