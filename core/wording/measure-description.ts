import type { TFunction } from 'i18next';

import { isPlainMeasure, type Measure } from '../metrics/measures';

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** A metric's name, or "Amount", "Average amount", "Rows". */
export function describeMeasure(measure: Measure, t: TFunction<'charts' | 'filters'>): string {
  if (!isPlainMeasure(measure)) return measure.metric;
  const { field, aggregation, denominator = '' } = measure;
  if (field === null) return t('measures.rows', { ns: 'charts' });
  return capitalize(t(`measures.${aggregation}`, { ns: 'charts', measure: field, denominator }));
}
