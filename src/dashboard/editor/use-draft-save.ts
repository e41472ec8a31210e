import type { SaveRequest } from '@core/dashboards/dashboard-writes';
import { DomainError } from '@core/errors/domain-error';

import { useWorkspace } from '@/contexts/workspace-context';
import { useDashboardStorage } from '@/hooks/use-dashboard-storage';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useWrite } from '@/hooks/use-write';
import { toDomainError } from '@/lib/errors';
import { showToast } from '@/lib/toast';

import { createDraft, hasEqualContent } from './draft';
import type { DraftState } from './use-dashboard-draft';

type SaveInput = Pick<SaveRequest, 'draft' | 'state'>;

const CONFLICT_REASONS = ['dashboardConflict', 'dashboardDeleted'] as const;
export type ConflictReason = (typeof CONFLICT_REASONS)[number];

function getConflictReason(error: DomainError | null): ConflictReason | undefined {
  return CONFLICT_REASONS.find((reason) => reason === error?.reason);
}

/** Saves the draft. A refusal keeps it: a conflict is returned for the author to settle, any other shows a toast. */
export function useDraftSave({ dashboardId, stored, setStored, validateDraft }: DraftState) {
  const { workspaceId, userId } = useWorkspace();
  const { fetchDashboard, saveDashboard } = useDashboardStorage();
  const getErrorMessage = useErrorMessage();

  /** A newer revision holds nobody's edits if it only published or unpublished, or is an unconfirmed save of this draft. */
  async function rebaseIfSafe({ draft }: SaveInput): Promise<boolean> {
    const latest = await fetchDashboard(dashboardId).catch((error: unknown) => {
      if (toDomainError(error).reason === 'appOutdated') return null;
      throw error;
    });
    if (!latest) return false;
    const latestDraft = createDraft(latest);
    const isSafe = [createDraft(stored), draft].some(
      (known) =>
        known.title === latestDraft.title &&
        hasEqualContent(
          { ...known, viewerFields: { ...latestDraft.viewerFields, ...known.viewerFields } },
          latestDraft,
        ),
    );
    if (isSafe) setStored(latest);
    return isSafe;
  }

  const write = useWrite(
    async (input: SaveInput) => {
      const identity = stored?.dashboard ?? { id: dashboardId, workspaceId, ownerId: userId };
      try {
        await saveDashboard({ ...input, identity, stored }, setStored);
      } catch (error) {
        const isRebased = toDomainError(error).reason === 'dashboardConflict' && (await rebaseIfSafe(input));
        // No automatic retry: the dashboard may now be published, which the author has to see first.
        throw isRebased ? new DomainError('dashboardStateChanged') : error;
      }
    },
    { isErrorShownInline: true },
  );

  function saveDraft(
    state: SaveInput['state'],
    onSuccess: () => void,
    changes: Partial<SaveInput['draft']> = {},
  ) {
    const onError = (error: DomainError) => {
      if (!getConflictReason(error)) showToast(getErrorMessage(error), { tone: 'error' });
    };
    validateDraft((draft) =>
      write.mutate({ draft: { ...draft, ...changes }, state }, { onSuccess, onError }),
    );
  }

  return {
    saveDraft,
    isSaving: write.isPending,
    isChangingState: write.isPending && write.variables.state !== undefined,
    conflictReason: getConflictReason(write.error),
    dismissConflict: write.reset,
  };
}
