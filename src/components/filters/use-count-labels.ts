import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/use-formatters';

/** False when the counts at hand belong to other filters and the right ones cannot be fetched. */
export const CountsKnownContext = createContext(true);

interface CountLabels {
  /** Undefined when the count is not known. */
  countText: string | undefined;
  accessibilityLabel: string;
  hasNoRows: boolean;
}

/** Returns a function that words the row count of the choice called `label`. */
export function useCountLabels(): (label: string, count: number | undefined) => CountLabels {
  const { t } = useTranslation('filters');
  const { formatCount } = useFormatters();
  const areCountsKnown = use(CountsKnownContext);
  return (label, count) =>
    areCountsKnown && count !== undefined
      ? {
          countText: formatCount(count),
          accessibilityLabel: t('choiceWithRows', { label, count }),
          hasNoRows: count === 0,
        }
      : { countText: undefined, accessibilityLabel: label, hasNoRows: false };
}
