import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OfflineNotice } from '@/components/screen/offline-notice';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { DiscardDialog } from '@/components/ui/discard-dialog';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { FormTextField } from '@/components/ui/text-field';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { SheetControl } from '@/hooks/use-sheet-state';
import { useWrite } from '@/hooks/use-write';
import { showToast } from '@/lib/toast';
import { saveField } from '@/services/fields';
import type { CallableInput } from '@core/api/callables';
import { MAX_FIELD_NAME_LENGTH } from '@core/common/limits';
import type { Dataset } from '@core/datasets/datasets';
import type { DatasetField } from '@core/datasets/fields';

import type { WidgetTitleProps } from '../field-change-dialog';
import { DeleteFieldDialog } from './delete-field-dialog';
import { fieldFormSchema, type FieldFormValues, toFormValues, toSaveInput } from './field-form';
import { FieldSettings } from './field-settings';
import { RetypeDialog } from './retype-dialog';

interface FieldSheetProps extends SheetControl, WidgetTitleProps {
  dataset: Dataset;
  /** A stored, calculated or looked-up field. Null adds a stored one. */
  field: DatasetField | null;
}

export function FieldSheet({ dataset, field, getWidgetTitle, isOpen, onClose }: FieldSheetProps) {
  const { t } = useTranslation(['fields', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const [dialog, setDialog] = useState<'discard' | 'delete' | null>(null);
  const [retyping, setRetyping] = useState<CallableInput<'saveField'> | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(fieldFormSchema),
    defaultValues: toFormValues(field),
  });
  const save = useWrite(saveField, {
    isErrorShownInline: true,
    onSuccess: (_result, { name, newName }) => {
      onClose();
      showToast(t('saved', { name: newName ?? name }));
    },
  });
  const errorMessage = save.error ? getErrorMessage(save.error) : undefined;
  const isNameTaken = save.error?.reason === 'fieldNameTaken';

  function submitValues(values: FieldFormValues) {
    const input = toSaveInput(dataset.id, field, values);
    if (field && input.type) setRetyping(input);
    else save.mutate(input);
  }

  const footer = (
    <>
      {errorMessage && !isNameTaken && <Notice tone="danger" message={errorMessage} />}
      <OfflineNotice />
      <ButtonRow>
        {field && (
          <Button
            label={t('common:delete')}
            variant="dangerOutline"
            isDisabled={isOffline || save.isPending}
            onPress={() => setDialog('delete')}
          />
        )}
        <Button
          label={t(field ? 'common:save' : 'common:add')}
          isBusy={save.isPending}
          isDisabled={isOffline || (field !== null && !formState.isDirty)}
          onPress={() => void handleSubmit(submitValues)()}
        />
      </ButtonRow>
    </>
  );

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={formState.isDirty ? () => setDialog('discard') : onClose}
        title={field?.name ?? t('newField')}
        footer={footer}
      >
        <FormTextField
          control={control}
          name="name"
          label={t('name')}
          hint={t(field ? 'renameHint' : 'newHint')}
          maxLength={MAX_FIELD_NAME_LENGTH}
          invalidMessage={t('nameRequired')}
          error={isNameTaken ? errorMessage : undefined}
        />
        <FieldSettings control={control} dataset={dataset} field={field} />
      </Sheet>
      {field && retyping?.type && (
        <RetypeDialog
          dataset={dataset}
          field={field}
          type={retyping.type}
          getWidgetTitle={getWidgetTitle}
          isBusy={save.isPending}
          onConfirm={(answers) =>
            save.mutate({ ...retyping, ...answers }, { onSettled: () => setRetyping(null) })
          }
          onCancel={() => setRetyping(null)}
        />
      )}
      {field && dialog === 'delete' && (
        <DeleteFieldDialog
          dataset={dataset}
          field={field}
          getWidgetTitle={getWidgetTitle}
          onDeleted={onClose}
          onClose={() => setDialog(null)}
        />
      )}
      <DiscardDialog
        isOpen={isOpen && dialog === 'discard'}
        onDiscard={onClose}
        onCancel={() => setDialog(null)}
      />
    </>
  );
}
