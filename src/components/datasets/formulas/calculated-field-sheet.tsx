import { zodResolver } from '@hookform/resolvers/zod';
import IconMathFunction from '@tabler/icons-react-native/IconMathFunction';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { ANALYSIS_CALLABLES } from '@core/api/analysis';
import { MAX_FIELD_NAME_LENGTH } from '@core/common/limits';
import type { CalculatedField, Dataset } from '@core/datasets/datasets';
import type { FieldType } from '@core/datasets/fields';
import type { DomainError } from '@core/errors/domain-error';

import { OfflineNotice } from '@/components/screen/offline-notice';
import { Button } from '@/components/ui/button';
import { DiscardDialog } from '@/components/ui/discard-dialog';
import { Sheet } from '@/components/ui/sheet';
import { FormTextField } from '@/components/ui/text-field';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useWrite } from '@/hooks/use-write';
import { showToast } from '@/lib/toast';
import { fetchFormulaType, saveCalculatedField } from '@/services/calculated-fields';

import type { SheetControl } from '@/hooks/use-sheet-state';
import { FieldChangeDialog, type WidgetTitleProps } from '../field-change-dialog';
import { getMistakeRange } from './formula-editing';
import { FormulaEditor } from './formula-editor';

const formSchema = ANALYSIS_CALLABLES.saveCalculatedField.input.pick({ name: true, formula: true });
type FormValues = z.output<typeof formSchema>;

interface CalculatedFieldSheetProps extends SheetControl, WidgetTitleProps {
  dataset: Dataset;
  /** Null adds a field. */
  field: CalculatedField | null;
}

export function CalculatedFieldSheet({
  dataset,
  field,
  getWidgetTitle,
  isOpen,
  onClose,
}: CalculatedFieldSheetProps) {
  const { t } = useTranslation(['analysis', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {
    control,
    handleSubmit,
    setError,
    formState: { errors, isDirty, isSubmitted },
  } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: field?.name ?? '', formula: field?.formula ?? '' },
  });
  const [retyping, setRetyping] = useState<{ values: FormValues; type: FieldType } | null>(null);
  const typeCheck = useWrite(fetchFormulaType, { isErrorShownInline: true });
  const save = useWrite(
    (values: FormValues) => saveCalculatedField({ ...values, datasetId: dataset.id, isNew: field === null }),
    {
      isErrorShownInline: true,
      onSuccess: (_result, { name }) => {
        onClose();
        showToast(t('formulas.saved', { name }));
      },
    },
  );

  // The editor marks a mistake in the formula by itself, since its preview gets the same refusal.
  function showRefusal(error: DomainError) {
    const message = getErrorMessage(error);
    if (error.reason === 'fieldNameTaken')
      setError('name', { type: 'server', message }, { shouldFocus: true });
    else if (!getMistakeRange(error)) showToast(message, { tone: 'error' });
  }

  function saveField(values: FormValues) {
    save.mutate(values, { onError: showRefusal, onSettled: () => setRetyping(null) });
  }

  /** Asks first if the new formula changes the field's type. */
  function submitValues(values: FormValues) {
    if (!field) return saveField(values);
    typeCheck.mutate(
      { ...values, datasetId: dataset.id },
      {
        onSuccess: (type) => (type === field.type ? saveField(values) : setRetyping({ values, type })),
        onError: showRefusal,
      },
    );
  }

  const submitForm = () => void handleSubmit(submitValues)();

  const footer = (
    <>
      <OfflineNotice />
      <Button
        label={t('common:save')}
        isBusy={save.isPending || typeCheck.isPending}
        isDisabled={isOffline}
        onPress={submitForm}
      />
    </>
  );

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
        size="tall"
        icon={IconMathFunction}
        title={field ? field.name : t('formulas.newTitle')}
        subtitle={field ? t('formulas.editSubtitle') : undefined}
        footer={footer}
      >
        {!field && (
          <FormTextField
            control={control}
            name="name"
            label={t('formulas.name')}
            placeholder={t('formulas.namePlaceholder')}
            maxLength={MAX_FIELD_NAME_LENGTH}
            invalidMessage={errors.name?.type === 'server' ? errors.name.message : t('formulas.nameRequired')}
          />
        )}
        <Controller
          control={control}
          name="formula"
          render={({ field: { value, onChange } }) => (
            <FormulaEditor
              dataset={dataset}
              fieldName={field?.name}
              value={value}
              onChange={onChange}
              isSubmitted={isSubmitted}
            />
          )}
        />
      </Sheet>
      {retyping && (
        <FieldChangeDialog
          change={{ datasetId: dataset.id, name: retyping.values.name, type: retyping.type }}
          title={t(`formulas.retypeTitle.${retyping.type}`, { name: retyping.values.name })}
          message={t('formulas.retypeMessage')}
          confirmLabel={t('formulas.retype')}
          isBusy={save.isPending}
          getWidgetTitle={getWidgetTitle}
          onConfirm={() => saveField(retyping.values)}
          onCancel={() => setRetyping(null)}
        />
      )}
      <DiscardDialog
        isOpen={isOpen && isConfirmingDiscard}
        onDiscard={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
