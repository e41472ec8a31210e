import { isAdditive } from '@core/queries/aggregations';

import type { WidgetPresenter } from '../../widget-presenter';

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
}

/** The target is for the period that the change describes. Without a comparison it is for the total. */
export function getTargetProgress(presenter: WidgetPresenter): TargetProgress | null {
  const { widget, result, formatters, t } = presenter;
  const { comparison } = result;
  const { target, goodDirection = 'up' } = widget.options;
  const isForLatestPeriod = comparison?.basis === 'latest-month' && comparison.previous.value !== null;
  const value = isForLatestPeriod ? comparison.current.value : result.total;
  if (target === undefined || value === null) return null;

  const [valueText, targetText] = presenter.formatApart(value, target);
  const progress = { value, target, isForLatestPeriod, valueText };
  if (comparison?.partial && isAdditive(widget) && value >= 0 && value < target) {
    const share = formatters.formatPercent(Math.floor((100 * value) / target) / 100, 0);
    return { ...progress, status: 'open', text: t('kpi.targetSoFar', { share, target: targetText }) };
  }
  const isMet = goodDirection === 'up' ? value >= target : value <= target;
  const missedKey = value < target ? 'kpi.belowTarget' : 'kpi.aboveTarget';
  return {
    ...progress,
    status: isMet ? 'met' : 'missed',
    text: t(isMet ? 'kpi.targetMet' : missedKey, { target: targetText }),
  };
}
