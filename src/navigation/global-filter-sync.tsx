import { useEffect, useEffectEvent } from 'react';

import { useWorkspace } from '@/contexts/workspace-context';
import { useStoredGlobalFilters } from '@/hooks/use-global-filters';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useWrite } from '@/hooks/use-write';
import { toDomainError } from '@/lib/errors';
import { saveGlobalFilter } from '@/services/global-filters';
import {
  dropGlobalFilterChange,
  type GlobalFilterChange,
  markGlobalFilterSaved,
  useGlobalFilterChange,
} from '@/stores/global-filter-store';

/** Saves each change of the active workspace's global filter, at once or when the connection returns. */
export function GlobalFilterSync() {
  const { workspaceId, userId } = useWorkspace();
  const isOffline = useIsOffline();
  const storedFilters = useStoredGlobalFilters().filters;
  const change = useGlobalFilterChange(workspaceId);

  const { mutate: saveChange } = useWrite(async (unsavedChange: GlobalFilterChange) => {
    try {
      await saveGlobalFilter({ workspaceId, userId, filters: unsavedChange.filters });
      markGlobalFilterSaved(unsavedChange);
    } catch (error) {
      // Without an answer, the change stays in effect and is sent again on the next connection.
      if (toDomainError(error).code === 'unavailable') return;
      dropGlobalFilterChange(unsavedChange);
      throw error;
    }
  });
  useEffect(() => {
    if (change && !change.isSaved && !isOffline) saveChange(change);
  }, [change, isOffline, saveChange]);

  // The listener may report a commit later than the transaction does, so a saved change lasts until its next report.
  const dropSavedChange = useEffectEvent(() => {
    if (change?.isSaved) dropGlobalFilterChange(change);
  });
  useEffect(() => dropSavedChange(), [storedFilters]);

  return null;
}
