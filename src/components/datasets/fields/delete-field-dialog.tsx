import { useTranslation } from 'react-i18next';

import { useDatasets } from '@/hooks/use-datasets';
import { useWrite } from '@/hooks/use-write';
import { showToast } from '@/lib/toast';
import { deleteField } from '@/services/fields';
import type { Dataset } from '@core/datasets/datasets';
import type { DatasetField } from '@core/datasets/fields';

import { FieldChangeDialog, type WidgetTitleProps } from '../field-change-dialog';
import { FieldUseList } from './field-use-list';
import { listFieldUses } from './field-uses';

interface DeleteFieldDialogProps extends WidgetTitleProps {
  dataset: Dataset;
  field: DatasetField;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteFieldDialog({
  dataset,
  field,
  getWidgetTitle,
  onDeleted,
  onClose,
}: DeleteFieldDialogProps) {
  const { t } = useTranslation(['fields', 'common']);
  const { name } = field;
  const target = { datasetId: dataset.id, name };
  const uses = listFieldUses(dataset, field, useDatasets().data ?? []);
  const isBlocked = uses.some(({ isBlocking }) => isBlocking);
  const isDerived = 'formula' in field || 'sourceFieldId' in field;
  const deletion = useWrite(() => deleteField(target), {
    onSuccess: () => {
      onDeleted();
      showToast(t('delete.done', { name }));
    },
  });

  return (
    <FieldChangeDialog
      change={target}
      getWidgetTitle={getWidgetTitle}
      title={t(isBlocked ? 'delete.blockedTitle' : 'delete.title', { name })}
      message={isBlocked ? t('delete.blocked') : t(isDerived ? 'delete.derived' : 'delete.stored')}
      confirmLabel={t('common:delete')}
      isBusy={deletion.isPending}
      isConfirmDisabled={isBlocked}
      onConfirm={() => deletion.mutate(undefined, { onSettled: onClose })}
      onCancel={onClose}
    >
      <FieldUseList uses={uses} />
    </FieldChangeDialog>
  );
}
