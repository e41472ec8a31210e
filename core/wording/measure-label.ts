import type { TFunction } from 'i18next';

import { getWidgetMeasure } from '../metrics/measures';
import type { MetricDescription } from '../metrics/metrics';
import type { WidgetDefinition, WidgetOptions } from '../widgets/widgets';
import { describeMeasure } from './measure-description';

/** What a result's numbers are and how they are written. A widget has one, and so has a breakdown or a change. */
export interface MeasureDefinition extends Pick<WidgetDefinition, 'title' | 'measure' | 'aggregation'> {
  options: WidgetOptions;
  /** What is known of `options.metric`. */
  namedMetric?: MetricDescription;
}

export function getMeasureLabel(definition: MeasureDefinition, t: TFunction<'charts'>): string {
  return describeMeasure(getWidgetMeasure(definition), t);
}

/** Whether it counts rows, so that a row count beside it would say the same. */
export function isRowCount({ measure, options }: MeasureDefinition): boolean {
  return measure === null && options.metric === undefined;
}

/** `definition` with what its result says of its named metric. */
export function addMetricDescription(
  definition: MeasureDefinition,
  namedMetric: MetricDescription | undefined,
): MeasureDefinition {
  if (!namedMetric) return definition;
  const { goodDirection = namedMetric.goodDirection } = definition.options;
  return { ...definition, namedMetric, options: { ...definition.options, goodDirection } };
}

/** "Amount by Region". */
export function getChartTitle(
  { dimension, ...definition }: MeasureDefinition & { dimension: string | null },
  t: TFunction<'charts'>,
): string {
  const measure = getMeasureLabel(definition, t);
  return dimension === null ? measure : t('measureByDimension', { measure, dimension });
}
