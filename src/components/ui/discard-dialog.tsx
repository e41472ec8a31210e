import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './confirm-dialog';

interface DiscardDialogProps {
  isOpen: boolean;
  onDiscard: () => void;
  onCancel: () => void;
}

/** Asks before unsaved input is dropped. */
export function DiscardDialog({ isOpen, onDiscard, onCancel }: DiscardDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isOpen={isOpen}
      isDestructive
      title={t('discardChanges.title')}
      message={t('discardChanges.message')}
      confirmLabel={t('discard')}
      cancelLabel={t('discardChanges.keepEditing')}
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
