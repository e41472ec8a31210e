import type { ChartTarget } from '../metrics/targets';
import { getRangeName } from './range-names';
import type { TargetProgress } from './target-progress';
import { describeProgress, describeRemainder, isTargetMet } from './target-wording';
import type { WidgetPresenter } from './widget-presenter';

/** An unfinished sum that has not reached its target is judged by its pace alone. */
function describeUnfinished(
  presenter: WidgetPresenter,
  actual: number,
  target: number,
  pace: ChartTarget['pace'],
): Pick<TargetProgress, 'status' | 'text' | 'notes' | 'onPaceValue'> {
  const { widget, t, formatMagnitude } = presenter;
  const { goodDirection = 'up' } = widget.options;
  const standing = describeRemainder(presenter, actual, target);
  if (!pace) return { status: 'open', text: standing, notes: [] };
  const isOnPace = isTargetMet(presenter, pace.actual, pace.value);
  const missKey = goodDirection === 'up' ? 'pace.behind' : 'pace.over';
  return {
    status: isOnPace ? 'met' : 'missed',
    text: t(isOnPace ? 'pace.on' : missKey, {
      ns: 'metrics',
      amount: formatMagnitude(pace.actual - pace.value, [target]),
    }),
    notes: [standing],
    // `pace` covers complete days only, whereas `actual` includes today's rows.
    onPaceValue: pace.value + (actual - pace.actual),
  };
}

/** A named metric against its own target. Null if it has none here. */
export function getMetricProgress(presenter: WidgetPresenter): TargetProgress | null {
  const { result, formatters, t, formatShort } = presenter;
  const { comparison, today } = result;
  if (!result.target) return null;
  const {
    actual,
    value: target,
    range,
    hasUncoveredRows,
    isCut,
    isUnfinished,
    isProrated,
    pace,
  } = result.target;
  if (actual === null || target === null) return null;

  const { notes = [], ...verdict } =
    isUnfinished && actual < target
      ? describeUnfinished(presenter, actual, target, pace)
      : {
          status: isTargetMet(presenter, actual, target) ? ('met' as const) : ('missed' as const),
          text: describeProgress(presenter, actual, target),
        };
  const isForLatestPeriod =
    comparison?.basis === 'latest-month' &&
    comparison.previous.value !== null &&
    comparison.current.from === range?.from &&
    comparison.current.to === range.to;
  const valueText = formatShort(actual);
  return {
    ...verdict,
    value: actual,
    target,
    valueText,
    isForLatestPeriod,
    ownPeriodName:
      range && (hasUncoveredRows || isCut) && !isForLatestPeriod
        ? getRangeName(range, today, formatters)
        : undefined,
    notes: isProrated ? [...notes, t('notes.prorated', { ns: 'metrics' })] : notes,
  };
}
