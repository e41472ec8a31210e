import type { ChartTarget } from '@core/metrics/targets';
import { isCrosstabResult } from '@core/queries/crosstab';
import type { Wording } from '@core/wording/value-presenter';
import { createWidgetPresenter } from '@core/wording/widget-presenter';

import { createCrosstabPresenter } from '../crosstab/crosstab-presenter';
import { isChartResult } from '../groups';
import type { WidgetSnapshot } from '../widget-actions';

function hasBudget(target: ChartTarget | undefined): target is ChartTarget & { value: number } {
  return target?.kind === 'budget' && target.value !== null;
}

/** For a result without rows, which draws nothing: the budget that its selection has nevertheless. */
export function describeUnmatchedBudget(
  { widget, result }: Pick<WidgetSnapshot, 'widget' | 'result'>,
  wording: Wording,
): string | null {
  const { t, formatters } = wording;
  const describeBudget = (measure: string, amount: string) =>
    t('notes.unmatched', { ns: 'metrics', measure, amount });
  if (isChartResult(result) && hasBudget(result.target)) {
    const { formatExact } = createWidgetPresenter(widget, result, t, formatters);
    return describeBudget(result.metric?.name ?? '', formatExact(result.target.value));
  }
  if (!isCrosstabResult(result)) return null;
  const columnIndex = result.columns.findIndex(({ target }) => hasBudget(target));
  if (columnIndex < 0) return null;
  const column = createCrosstabPresenter(widget, result, wording).columns[columnIndex]!;
  return describeBudget(column.measureName, column.formatOperand(column.target!.value));
}
