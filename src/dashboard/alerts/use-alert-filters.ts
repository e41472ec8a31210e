import type { Alert } from '@core/alerts/alerts';

import { useResultDescription } from '@/hooks/use-result-description';

/** The reader's row rules and the alert's filters: "East only · Channel: Online". Null without any. */
export function useAlertFilters({ datasetId, applied, checkedAt }: Alert): string | null {
  const { restriction, filters } = useResultDescription()({
    datasetId,
    applied,
    notApplied: [],
    dataUpdatedAt: checkedAt,
  });
  return restriction || applied.length > 0 ? filters : null;
}
