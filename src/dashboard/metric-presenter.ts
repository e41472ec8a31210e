import type { ResultMetric } from '@core/queries/crosstab';
import type { WidgetMeasure } from '@core/widgets/crosstab-options';

import type { TableColumn } from '@/components/table/format-rows';
import { describeMeasure } from '@/i18n/measure-description';

import { createValuePresenter, type Wording } from './value-presenter';

/** Names and formats one of a widget's measures, with what the result says of it. */
export function createMetricPresenter(
  entry: WidgetMeasure,
  metric: ResultMetric,
  { t, formatters }: Wording,
) {
  const name = describeMeasure(entry.measure, t);
  const format = entry.format ?? metric.format ?? { style: 'number' };
  const exactFormat = { ...format, exactDecimals: metric.exactDecimals };
  const goodDirection = entry.goodDirection ?? metric.goodDirection;
  const column: TableColumn = { name, type: 'number', format: exactFormat };
  return {
    name,
    format,
    column,
    ...createValuePresenter({ format, exactFormat, goodDirection }, t, formatters),
  };
}

export type MetricPresenter = ReturnType<typeof createMetricPresenter>;
