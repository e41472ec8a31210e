import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { isSupported, type StoredDefinition } from '@core/widgets/stored-widgets';

import { WIDGET_MODULES } from '../widgets/widget-modules';

function getWidgetTitle(definition: StoredDefinition, t: TFunction<'charts'>): string {
  if (definition.title.trim()) return definition.title;
  if (!isSupported(definition)) return t('unsupported.title');
  const { type } = definition;
  return WIDGET_MODULES[type].getDefaultTitle?.(definition, t) ?? t(`types.${type}.name`);
}

/** Returns a function that gives a widget's own title, or else one generated from its fields. */
export function useWidgetTitle(): (definition: StoredDefinition) => string {
  const { t } = useTranslation('charts');
  return useCallback((definition) => getWidgetTitle(definition, t), [t]);
}
