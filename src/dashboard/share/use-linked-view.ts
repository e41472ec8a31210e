import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { restoreFilters } from '@core/queries/pinned-filters';

import { useFieldRenames, usePortalDatasetIds } from '@/contexts/field-renames-context';
import { useDashboard } from '@/hooks/use-dashboard';
import { useGlobalFilters } from '@/hooks/use-global-filters';
import { showToast } from '@/lib/toast';

import { useViewActions } from '../view/use-view-actions';
import { decodeView } from './view-links';

/** Applies the view that a link carries, as a bookmark would, and then calls `onDone`. */
export function useLinkedView(
  dashboardId: string,
  encodedView: string | undefined,
  onDone: () => void,
): void {
  const { t } = useTranslation('sharing');
  const content = useDashboard(dashboardId).data;
  const { isReady } = useGlobalFilters();
  const { applyBookmark } = useViewActions(dashboardId, content);
  const renames = useFieldRenames();
  const portalDatasetIds = usePortalDatasetIds();

  const applyLink = useEffectEvent((text: string) => {
    const view = decodeView(text);
    if (view) {
      applyBookmark({
        ...view,
        name: t('dashboard.linkName'),
        filters: restoreFilters(view.filters, renames, content?.dashboard.datasetIds ?? []),
        globalFilters: restoreFilters(view.globalFilters, renames, portalDatasetIds),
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
