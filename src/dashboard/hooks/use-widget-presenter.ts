import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { WidgetResult } from '@core/queries/results';
import type { WidgetDefinition } from '@core/widgets/widgets';

import { useFormatters } from '@/i18n/use-formatters';

import { createWidgetPresenter, type WidgetPresenter } from '../widget-presenter';

export function useWidgetPresenter(widget: WidgetDefinition, result: WidgetResult): WidgetPresenter {
  const { t } = useTranslation('charts');
  const formatters = useFormatters();
  return useMemo(() => createWidgetPresenter(widget, result, t, formatters), [widget, result, t, formatters]);
}
