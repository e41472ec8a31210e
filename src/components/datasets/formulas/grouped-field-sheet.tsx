import { zodResolver } from '@hookform/resolvers/zod';
import IconCategory from '@tabler/icons-react-native/IconCategory';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { MAX_FIELD_NAME_LENGTH } from '@core/common/limits';
import { type CalculatedField, type Dataset, listFormulaFields } from '@core/datasets/datasets';
import { listReferences, mapFormulaFields } from '@core/datasets/field-references';
import { appendSuffix, fieldNameSchema } from '@core/datasets/fields';
import { formatFieldReference } from '@core/datasets/formulas';
import { MAX_GROUP_NAME_LENGTH, valueGroupsSchema } from '@core/datasets/value-groups';

import { OfflineNotice } from '@/components/screen/offline-notice';
import { Button } from '@/components/ui/button';
import { DiscardDialog } from '@/components/ui/discard-dialog';
import { Notice } from '@/components/ui/notice';
import { Select } from '@/components/ui/select';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { FormTextField } from '@/components/ui/text-field';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { SheetControl } from '@/hooks/use-sheet-state';
import { useWrite } from '@/hooks/use-write';
import { showToast } from '@/lib/toast';
import { saveCalculatedField } from '@/services/calculated-fields';

import { ValueGroupList } from './value-group-list';

const formSchema = valueGroupsSchema.extend({ name: fieldNameSchema, sourceName: fieldNameSchema });

interface GroupedFieldSheetProps extends SheetControl {
  dataset: Dataset;
  /** Null adds a field. */
  field: CalculatedField | null;
}

/** Edits a calculated field whose values are groups of another field's values. */
export function GroupedFieldSheet({ dataset, field, isOpen, onClose }: GroupedFieldSheetProps) {
  const { t } = useTranslation(['formulas', 'analysis', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, handleSubmit, getValues, setValue, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: field?.name ?? '',
      sourceName: listReferences(field?.formula ?? '', mapFormulaFields)[0] ?? '',
      groups: field?.valueGroups?.groups ?? [],
      otherName: field?.valueGroups?.otherName ?? null,
    },
  });
  const { errors, isDirty } = formState;
  const { field: source } = useController({ control, name: 'sourceName' });
  const { field: groups } = useController({ control, name: 'groups' });
  const { field: otherName } = useController({ control, name: 'otherName' });
  const hasGroups = groups.value.length > 0;
  const sourceOptions = listFormulaFields(dataset, field?.name)
    .filter(({ name, type, isHidden }) => type === 'text' && (!isHidden || name === source.value))
    .map(({ name }) => ({ value: name, label: name }));

  const save = useWrite(
    ({ name, sourceName, ...valueGroups }: z.output<typeof formSchema>) =>
      saveCalculatedField({
        datasetId: dataset.id,
        name,
        formula: formatFieldReference(sourceName),
        valueGroups,
        isNew: field === null,
      }),
    {
      isErrorShownInline: true,
      onSuccess: (_result, { name }) => {
        onClose();
        showToast(t('analysis:formulas.saved', { name }));
      },
    },
  );

  /** A new field's name follows its source until the user has typed another. */
  function changeSource(sourceName: string) {
    const proposeName = (name: string) => appendSuffix(name, t('groups.fieldNameSuffix'));
    if (!field && ['', proposeName(source.value)].includes(getValues('name'))) {
      setValue('name', proposeName(sourceName), { shouldValidate: true });
    }
    source.onChange(sourceName);
  }

  const footer = (
    <>
      {save.error && <Notice tone="danger" message={getErrorMessage(save.error)} />}
      {errors.groups && !errors.sourceName && (
        <Notice tone="danger" message={t(hasGroups ? 'groups.tooManyValues' : 'groups.required')} />
      )}
      <OfflineNotice />
      <Button
        label={t('common:save')}
        isBusy={save.isPending}
        isDisabled={isOffline}
        onPress={() => void handleSubmit((values) => save.mutate(values))()}
      />
    </>
  );

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
        size="tall"
        icon={IconCategory}
        title={field?.name ?? t('groups.open')}
        subtitle={field ? t('analysis:formulas.editSubtitle') : t('groups.subtitle')}
        footer={footer}
      >
        <Select
          label={t('groups.source')}
          options={sourceOptions}
          value={source.value}
          onChange={changeSource}
          isDisabled={hasGroups}
          hint={hasGroups ? t('groups.sourceFixed') : undefined}
          error={errors.sourceName && t('groups.sourceRequired')}
        />
        {source.value !== '' && (
          <>
            {!field && (
              <FormTextField
                control={control}
                name="name"
                label={t('groups.fieldName')}
                maxLength={MAX_FIELD_NAME_LENGTH}
                invalidMessage={t('analysis:formulas.nameRequired')}
              />
            )}
            <ValueGroupList
              datasetId={dataset.id}
              fieldName={source.value}
              groups={groups.value}
              onChange={groups.onChange}
            />
            <SwitchRow
              label={t('groups.mergeOthers')}
              description={t('groups.mergeOthersHint')}
              value={otherName.value !== null}
              onChange={(isMerged) => otherName.onChange(isMerged ? t('groups.defaultOtherName') : null)}
            />
            {otherName.value !== null && (
              <FormTextField
                control={control}
                name="otherName"
                label={t('groups.otherName')}
                maxLength={MAX_GROUP_NAME_LENGTH}
                invalidMessage={t('analysis:formulas.nameRequired')}
              />
            )}
          </>
        )}
      </Sheet>
      <DiscardDialog
        isOpen={isOpen && isConfirmingDiscard}
        onDiscard={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
