import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Text } from '@/components/ui/text';
import { useDatasets } from '@/hooks/use-datasets';
import { useIsOffline } from '@/hooks/use-is-offline';
import { showToast } from '@/lib/toast';
import { spacing } from '@/theme/tokens';
import { StateBadge } from '../list/state-badge';

import { ConflictDialog } from './conflict-dialog';
import { PublishSheet } from './publish-sheet';
import type { DraftState } from './use-dashboard-draft';
import type { useDraftSave } from './use-draft-save';

function getStatusKey({ stored, widgets, isPublished, hasChanges }: DraftState, isOffline: boolean) {
  if (isOffline) return 'offline';
  if (isPublished) return widgets.length === 0 ? 'emptyPublished' : 'updatesPortal';
  if (hasChanges) return 'unsaved';
  return stored ? 'saved' : 'private';
}

interface EditorFooterProps {
  draft: DraftState;
  save: ReturnType<typeof useDraftSave>;
  /** Opens with the publish sheet. */
  isPublishRequested: boolean;
  /** Called when the work is stored and the author should see the dashboard. */
  onFinish: (dashboardId: string) => void;
}

/** Save, Publish and Unpublish, with the sheet and the dialog that they lead to. */
export function EditorFooter({ draft, save, isPublishRequested, onFinish }: EditorFooterProps) {
  const { dashboardId, widgets, isPublished, hasChanges } = draft;
  const { t } = useTranslation(['editor', 'common']);
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(isPublishRequested);
  const { saveDraft, isSaving, isChangingState, conflictReason, dismissConflict } = save;
  const isBlocked = isOffline || isSaving;
  const datasets = useDatasets().data ?? [];
  // A dataset that is new to the portal is published like a new dashboard: its author sees what it opens.
  const needsAccessReview =
    isPublished &&
    datasets.some(({ id }) => !draft.viewerFields[id] && widgets.some(({ datasetId }) => datasetId === id));
  const openSheet = () => draft.validateDraft(() => setIsSheetOpen(true));

  function finishEditing(finishedId: string) {
    setIsSheetOpen(false);
    onFinish(finishedId);
  }

  function handleSaved() {
    showToast(t(isPublished ? 'toasts.portalUpdated' : 'toasts.draftSaved'));
    if (isPublished) finishEditing(dashboardId);
  }

  function handlePublished() {
    showToast(t('toasts.published'));
    finishEditing(dashboardId);
  }

  const saveButton = (
    <Button
      label={t('common:save')}
      variant={isPublished ? 'solid' : 'outline'}
      isBusy={isSaving && !isChangingState}
      isDisabled={isBlocked || !hasChanges || (isPublished && widgets.length === 0)}
      onPress={() => (needsAccessReview ? openSheet() : saveDraft(undefined, handleSaved))}
    />
  );

  return (
    <>
      <View style={styles.status}>
        <StateBadge state={isPublished ? 'published' : 'draft'} />
        <Text variant="small" tone="muted" style={styles.statusText}>
          {t(`status.${getStatusKey(draft, isOffline)}`)}
        </Text>
        {isPublished && widgets.length > 0 && (
          <Button
            label={t('viewerAccess')}
            variant="link"
            size="small"
            onPress={openSheet}
            style={styles.statusAction}
          />
        )}
      </View>
      {isPublished ? (
        <ButtonRow>
          <Button
            label={t('unpublish')}
            variant="outline"
            isBusy={isChangingState}
            isDisabled={isBlocked}
            onPress={() => saveDraft('draft', () => showToast(t('toasts.unpublished')))}
          />
          {saveButton}
        </ButtonRow>
      ) : (
        <ButtonRow>
          {saveButton}
          <Button label={t('publish')} isDisabled={isBlocked || widgets.length === 0} onPress={openSheet} />
        </ButtonRow>
      )}
      <PublishSheet
        isOpen={isSheetOpen}
        draft={draft}
        isBusy={isSaving}
        onConfirm={(access) =>
          isPublished
            ? saveDraft(undefined, handleSaved, access)
            : saveDraft('published', handlePublished, access)
        }
        onClose={() => setIsSheetOpen(false)}
      />
      {conflictReason && (
        <ConflictDialog
          reason={conflictReason}
          draft={draft}
          onCopied={finishEditing}
          onClose={dismissConflict}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  statusText: { flexGrow: 1, flexBasis: '35%' },
  // The touch target extends into the footer's padding, so that the row stays one line high.
  statusAction: { marginVertical: -spacing.sm, marginRight: -spacing.xs },
});
