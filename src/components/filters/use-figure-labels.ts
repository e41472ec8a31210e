import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';

import type { FacetMetric, Figures } from '@core/api/facets';

import { useFilterDescriber } from '@/hooks/use-filter-description';
import { useFormatters } from '@/i18n/use-formatters';

import { useCountLabels } from './use-count-labels';

/** The metric of the figures at hand. Undefined if they are row counts. */
export const FacetMetricContext = createContext<FacetMetric | undefined>(undefined);

interface FigureLabels {
  /** Undefined when the figures are not known. */
  figureText: string | undefined;
  accessibilityLabel: string;
  hasNoRows: boolean;
}

/** Returns a function that words the metric, or else the row count, of the choice called `label`. */
export function useFigureLabels(): (label: string, figures: Partial<Figures>) => FigureLabels {
  const { t } = useTranslation(['sheet', 'common']);
  const { formatCompact } = useFormatters();
  const { describeMetric } = useFilterDescriber();
  const getCountLabels = useCountLabels();
  const reference = use(FacetMetricContext)?.reference;

  return (label, { count, metricValue }) => {
    const { countText, ...labels } = getCountLabels(label, count);
    if (!reference || count === undefined || countText === undefined)
      return { ...labels, figureText: countText };
    // Among values of a metric, a bare count would read as one of them.
    if (metricValue === undefined) return { ...labels, figureText: t('common:rowCount', { count }) };
    const figureText = formatCompact(metricValue, reference.format);
    return {
      figureText,
      accessibilityLabel: t('withMetric', {
        label: labels.accessibilityLabel,
        metric: describeMetric(reference),
        value: figureText,
      }),
      hasNoRows: labels.hasNoRows && !metricValue,
    };
  };
}
