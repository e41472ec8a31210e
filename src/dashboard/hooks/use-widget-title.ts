import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { WidgetDefinition } from '@core/widgets/widgets';

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** What a widget's numbers are: "Amount", "Average amount", "Rows". */
export function getMeasureLabel(
  { measure, aggregation, options }: WidgetDefinition,
  t: TFunction<'charts'>,
): string {
  if (measure === null) return t('measures.rows');
  return capitalize(t(`measures.${aggregation}`, { measure, denominator: options.denominator ?? '' }));
}

function getWidgetTitle(definition: WidgetDefinition, t: TFunction<'charts'>): string {
  const { title, type, dimension } = definition;
  if (title.trim()) return title;
  if (type === 'table' || type === 'image') return t(`types.${type}.name`);
  const measure = getMeasureLabel(definition, t);
  return type === 'kpi' || dimension === null ? measure : t('measureByDimension', { measure, dimension });
}

/** Returns a function that gives a widget's own title, or else one generated from its fields. */
export function useWidgetTitle(): (definition: WidgetDefinition) => string {
  const { t } = useTranslation('charts');
  return useCallback((definition) => getWidgetTitle(definition, t), [t]);
}
