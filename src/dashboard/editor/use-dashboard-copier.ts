import { MAX_TITLE_LENGTH } from '@core/common/limits';
import type { DashboardDraft, StoredDashboard } from '@core/dashboards/dashboard-writes';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/contexts/workspace-context';
import { useDashboardStorage } from '@/hooks/use-dashboard-storage';
import { createDocumentId } from '@/lib/firebase';

/** Returns a function that stores `draft` as a new dashboard of the user's own. */
export function useDashboardCopier(): (draft: DashboardDraft) => Promise<StoredDashboard> {
  const { t } = useTranslation('editor');
  const { workspaceId, userId } = useWorkspace();
  const { saveDashboard } = useDashboardStorage();
  return (draft) => {
    const maxLength = MAX_TITLE_LENGTH - t('copyTitle', { title: '' }).length;
    // The cut must not leave the first half of a surrogate pair.
    const title = t('copyTitle', { title: draft.title.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '') });
    const identity = { id: createDocumentId(), workspaceId, ownerId: userId };
    return saveDashboard({ identity, stored: null, draft: { ...draft, title } });
  };
}
