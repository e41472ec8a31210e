import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CrosstabResult } from '@core/queries/crosstab';
import type { WidgetDefinition } from '@core/widgets/widgets';

import { useFormatters } from '@/i18n/use-formatters';

import { createCrosstabPresenter, type CrosstabPresenter } from './crosstab-presenter';

export function useCrosstabPresenter({
  widget,
  result,
}: {
  widget: WidgetDefinition;
  result: CrosstabResult;
}): CrosstabPresenter {
  const { t } = useTranslation('charts');
  const formatters = useFormatters();
  return useMemo(
    () => createCrosstabPresenter(widget, result, { t, formatters }),
    [widget, result, t, formatters],
  );
}
