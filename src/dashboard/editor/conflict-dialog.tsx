import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useWrite } from '@/hooks/use-write';
import { showToast } from '@/lib/toast';
import { spacing } from '@/theme/tokens';

import { useDashboardCopier } from './use-dashboard-copier';
import type { DraftState } from './use-dashboard-draft';
import type { ConflictReason } from './use-draft-save';
import { useDashboardReload } from './use-stored-dashboard';

interface ConflictDialogProps {
  reason: ConflictReason;
  draft: DraftState;
  onCopied: (dashboardId: string) => void;
  onClose: () => void;
}

/** Offers no way to overwrite the newer save: its author would lose their work without being told. */
export function ConflictDialog({ reason, draft, onCopied, onClose }: ConflictDialogProps) {
  const { t } = useTranslation(['editor', 'common']);
  const copy = useWrite(useDashboardCopier(), {
    onSuccess: ({ dashboard }) => {
      showToast(t('toasts.copied', { title: dashboard.title }));
      onClose();
      onCopied(dashboard.id);
    },
  });
  const reload = useDashboardReload(draft.dashboardId, (latest) => {
    draft.resetDraft(latest);
    onClose();
  });

  return (
    <ConfirmDialog
      isOpen
      title={t(`${reason}.title`)}
      message={t(`${reason}.message`)}
      confirmLabel={t('saveCopy')}
      cancelLabel={t('common:discardChanges.keepEditing')}
      isBusy={copy.isPending}
      isConfirmDisabled={reload.isPending}
      onConfirm={() => draft.validateDraft(copy.mutate)}
      onCancel={onClose}
    >
      {reason === 'dashboardConflict' && (
        <Button
          label={t('dashboardConflict.reload')}
          variant="dangerOutline"
          isBusy={reload.isPending}
          isDisabled={copy.isPending}
          onPress={reload.mutate}
          style={styles.reload}
        />
      )}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({ reload: { marginTop: spacing.md, marginBottom: -spacing.md } });
