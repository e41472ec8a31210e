import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { restoreFilters } from '@core/queries/pinned-filters';

import { useFieldRenames, usePortalDatasetIds } from '@/contexts/field-renames-context';
import type { DashboardContent } from '@/hooks/use-dashboard';
import { showToast } from '@/lib/toast';

import type { DashboardView } from '../view/use-dashboard-view';
import { decodeView } from './view-links';

/** Applies the view that a link carries, as a bookmark would, and then calls `onDone`. */
export function useLinkedView(
  content: DashboardContent | null | undefined,
  { isReady, applyBookmark }: DashboardView,
  encodedView: string | undefined,
  onDone: () => void,
): void {
  const { t } = useTranslation('sharing');
  const renames = useFieldRenames();
  const portalDatasetIds = usePortalDatasetIds();

  const applyLink = useEffectEvent((text: string) => {
    const view = decodeView(text);
    if (view) {
      applyBookmark({
        ...view,
        name: t('dashboard.linkName'),
        filters: restoreFilters(view.filters, renames, content?.dashboard.datasetIds ?? []),
        globalFilters: view.globalFilters && restoreFilters(view.globalFilters, renames, portalDatasetIds),
      });
    } else {
      showToast(t('dashboard.brokenLink'), { tone: 'error' });
    }
    onDone();
  });

  const canApply = isReady && Boolean(content);
  useEffect(() => {
    if (canApply && encodedView !== undefined) applyLink(encodedView);
  }, [canApply, encodedView]);
}
