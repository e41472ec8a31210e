import type { ResultMetric } from '../queries/crosstab';
import type { WidgetMeasure } from '../widgets/crosstab-options';
import { describeMeasure } from './measure-description';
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
  const column = { name, type: 'number' as const, format: exactFormat };
  return {
    name,
    format,
    goodDirection,
    column,
    ...createValuePresenter({ format, exactFormat, goodDirection }, t, formatters),
  };
}

export type MetricPresenter = ReturnType<typeof createMetricPresenter>;
