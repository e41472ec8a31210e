import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { WidgetDefinition } from '@core/widgets/widgets';

import { WIDGET_MODULES } from '../widgets/widget-modules';

function getWidgetTitle(definition: WidgetDefinition, t: TFunction<'charts'>): string {
  const { title, type } = definition;
  if (title.trim()) return title;
  return WIDGET_MODULES[type].getDefaultTitle?.(definition, t) ?? t(`types.${type}.name`);
}

/** Returns a function that gives a widget's own title, or else one generated from its fields. */
export function useWidgetTitle(): (definition: WidgetDefinition) => string {
  const { t } = useTranslation('charts');
  return useCallback((definition) => getWidgetTitle(definition, t), [t]);
}
