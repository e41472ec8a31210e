import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useWrite } from '@/hooks/use-write';
import { showToast } from '@/lib/toast';
import { undoLoad } from '@/services/datasets';
import type { Load } from '@core/datasets/loads';

/** Fixed when the dialog opens, so that a load which arrives meanwhile is not undone. */
export interface UndoRequest {
  /** The earliest load to undo. */
  load: Load;
  latestLoadId: string | null;
  loadCount: number;
}

interface UndoLoadDialogProps extends UndoRequest {
  datasetId: string;
  onClose: () => void;
}

export function UndoLoadDialog({ datasetId, load, latestLoadId, loadCount, onClose }: UndoLoadDialogProps) {
  const { t } = useTranslation(['loads', 'common']);
  const undo = useWrite(() => undoLoad({ datasetId, loadId: load.id, latestLoadId }), {
    onSuccess: () => showToast(t('history.undoDone')),
  });

  function describeEffect(): string {
    if (loadCount > 1) return t('history.undoSeveralMessage');
    return load.mode === 'append'
      ? t('history.undoAppend', { count: load.loadedRowCount })
      : t('history.undoChange');
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={loadCount > 1 ? t('history.undoSeveralTitle', { loadCount }) : t('history.undoTitle')}
      message={describeEffect()}
      confirmLabel={t('common:undo')}
      isBusy={undo.isPending}
      onConfirm={() => undo.mutate(undefined, { onSettled: onClose })}
      onCancel={onClose}
    />
  );
}
