import { useTranslation } from 'react-i18next';

import type { ComparisonChoice } from '@core/queries/comparisons';

import { useFormatters } from '@/i18n/use-formatters';

/** Returns a function that words a reader's comparison, as in "vs last year". */
export function useComparisonDescription(): (choice: ComparisonChoice) => string {
  const { t } = useTranslation('period');
  const { formatWholeMonths, formatDateRange } = useFormatters();
  return (choice) =>
    typeof choice === 'string'
      ? t(`comparison.chips.${choice}`)
      : t('comparison.against', { range: formatWholeMonths(choice) ?? formatDateRange(choice) });
}
