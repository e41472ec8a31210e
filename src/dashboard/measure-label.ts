import type { TFunction } from 'i18next';

import type { WidgetDefinition, WidgetOptions } from '@core/widgets/widgets';

/** What a result's numbers are and how they are written. A widget has one, and so has a breakdown or a change. */
export interface MeasureDefinition extends Pick<WidgetDefinition, 'title' | 'measure' | 'aggregation'> {
  options: WidgetOptions;
}

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "Amount", "Average amount", "Rows". */
export function getMeasureLabel(
  { measure, aggregation, options }: MeasureDefinition,
  t: TFunction<'charts'>,
): string {
  if (measure === null) return t('measures.rows');
  return capitalize(t(`measures.${aggregation}`, { measure, denominator: options.denominator ?? '' }));
}

/** "Amount by Region". */
export function getChartTitle(
  { dimension, ...definition }: MeasureDefinition & { dimension: string | null },
  t: TFunction<'charts'>,
): string {
  const measure = getMeasureLabel(definition, t);
  return dimension === null ? measure : t('measureByDimension', { measure, dimension });
}
