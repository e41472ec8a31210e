import { stateChange, stateYearChange } from './change-statement';
import { getTargetProgress } from './target-progress';
import { getTargetCaption } from './target-wording';
import type { WidgetPresenter } from './widget-presenter';
import { getWindowName } from './window-name';

/** A result's total with its changes and target, as a tile and a mail state them. */
export function describeKpi(presenter: WidgetPresenter) {
  const { result } = presenter;
  const progress = getTargetProgress(presenter);
  const targetCaption = progress ? null : getTargetCaption(presenter);
  const statement = stateChange(presenter);
  const yearStatement = stateYearChange(presenter);
  if (statement?.period && progress?.isForLatestPeriod) statement.period.valueText = progress.valueText;
  const shortText =
    progress && !progress.isForLatestPeriod && !progress.ownPeriodName
      ? progress.valueText
      : presenter.formatShort(result.total);
  // The target stands directly under the value that it is for.
  const isTargetFirst =
    !!(statement ?? yearStatement)?.period && !progress?.isForLatestPeriod && !progress?.ownPeriodName;
  // Above the value of a shorter period, a total of all dates must say that it is one.
  const hasSecondPeriod = Boolean(statement?.period ?? progress?.ownPeriodName);
  const namesAllDates = hasSecondPeriod && !result.applied.some(({ type }) => type === 'date');
  const rangeName = namesAllDates ? presenter.t('kpi.allDates') : getWindowName(result, presenter.formatters);
  return { shortText, rangeName, statement, yearStatement, progress, targetCaption, isTargetFirst };
}
