import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChartResult } from '@core/queries/results';

import { useFormatters } from '@/i18n/use-formatters';

import type { MeasureDefinition } from '@core/wording/measure-label';
import { createWidgetPresenter, type WidgetPresenter } from '@core/wording/widget-presenter';

export function useWidgetPresenter(widget: MeasureDefinition, result: ChartResult): WidgetPresenter {
  const { t } = useTranslation('charts');
  const formatters = useFormatters();
  return useMemo(() => createWidgetPresenter(widget, result, t, formatters), [widget, result, t, formatters]);
}
