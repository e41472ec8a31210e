import { useTranslation } from 'react-i18next';

import type { RowCounts } from '@core/datasets/loads';

const CHANGE_COUNTS = ['addedRowCount', 'changedRowCount', 'removedRowCount'] as const;

/** Returns a function that words the effect of a load: "12 added, 3 changed". */
export function useRowCountsText(): (counts: RowCounts) => string {
  const { t } = useTranslation('loads');
  return (counts) =>
    CHANGE_COUNTS.filter((name) => counts[name] > 0)
      .map((name) => t(`counts.${name}`, { count: counts[name] }))
      .join(', ') || t('counts.none');
}
