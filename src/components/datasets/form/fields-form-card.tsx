import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconX from '@tabler/icons-react-native/IconX';
import { useState } from 'react';
import { Controller, useFieldArray, type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { FormTextField } from '@/components/ui/text-field';
import { useFontScale, useIsNarrowLayout } from '@/theme/font-scale';
import { spacing } from '@/theme/tokens';
import { MAX_FIELD_NAME_LENGTH, MAX_FIELDS_PER_DATASET } from '@core/common/limits';

import { FieldTypeSelect } from '../field-type-select';
import { removeItem } from '../grid/grid-rows';
import type { RowGridState } from '../grid/use-row-grid';
import type { DatasetFormValues } from './dataset-form-schema';

const MIN_NAME_WIDTH = 96;

interface FieldsFormCardProps {
  form: UseFormReturn<DatasetFormValues>;
  /** Removing a field also removes its column from the grid. */
  grid: RowGridState;
}

export function FieldsFormCard({ form, grid }: FieldsFormCardProps) {
  const { t } = useTranslation(['datasets', 'common']);
  const isNarrow = useIsNarrowLayout();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'fields' });
  const [indexToRemove, setIndexToRemove] = useState<number | null>(null);

  function removeField(index: number) {
    remove(index);
    grid.setRows((rows) => rows.map((row) => removeItem(row, index)));
    setIndexToRemove(null);
  }

  function requestRemoval(index: number) {
    if (grid.rows.some((row) => row[index]?.trim())) setIndexToRemove(index);
    else removeField(index);
  }

  return (
    <Card title={t('fields.title')} description={t('fields.description')}>
      <View style={isNarrow ? styles.wrappedRows : styles.rows}>
        {fields.map(({ id }, index) => (
          <FieldRow
            key={id}
            form={form}
            index={index}
            isRemovable={fields.length > 1}
            onRemove={() => requestRemoval(index)}
          />
        ))}
      </View>
      <Button
        label={
          fields.length < MAX_FIELDS_PER_DATASET
            ? t('fields.add')
            : t('fields.limitReached', { limit: MAX_FIELDS_PER_DATASET })
        }
        icon={IconPlus}
        variant="outline"
        isDisabled={fields.length >= MAX_FIELDS_PER_DATASET}
        onPress={() => append({ name: '', type: 'text' }, { focusName: `fields.${fields.length}.name` })}
      />
      {indexToRemove !== null && (
        <ConfirmDialog
          isOpen
          isDestructive
          title={t('fields.removeTitle')}
          message={t('fields.removeMessage')}
          confirmLabel={t('common:remove')}
          onConfirm={() => removeField(indexToRemove)}
          onCancel={() => setIndexToRemove(null)}
        />
      )}
    </Card>
  );
}

interface FieldRowProps {
  form: UseFormReturn<DatasetFormValues>;
  index: number;
  isRemovable: boolean;
  onRemove: () => void;
}

function FieldRow({ form: { control }, index, isRemovable, onRemove }: FieldRowProps) {
  const { t } = useTranslation(['datasets', 'common']);
  const fontScale = useFontScale();
  const namePath = `fields.${index}.name` as const;
  const placeholder = t('fields.numbered', { number: index + 1 });
  const fieldName = useWatch({ control, name: namePath }) || placeholder;
  const { errors } = useFormState({ control, name: namePath });
  const isDuplicate = errors.fields?.[index]?.name?.type === 'custom';
  return (
    <View style={styles.row}>
      <FormTextField
        control={control}
        name={namePath}
        label={t('fields.nameOf', { number: index + 1 })}
        isLabelHidden
        placeholder={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_FIELD_NAME_LENGTH}
        invalidMessage={
          isDuplicate ? t('fields.duplicate') : t('name.invalid', { limit: MAX_FIELD_NAME_LENGTH })
        }
        style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
      />
      <View style={styles.controls}>
        <Controller
          control={control}
          name={`fields.${index}.type`}
          render={({ field }) => (
            <FieldTypeSelect fieldName={fieldName} value={field.value} onChange={field.onChange} />
          )}
        />
        {isRemovable && (
          <IconButton
            icon={IconX}
            size={18}
            label={t('common:removeItem', { label: fieldName })}
            onPress={onRemove}
            style={styles.remove}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md },
  wrappedRows: { gap: spacing.xl },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  controls: { flexDirection: 'row' },
  remove: { marginRight: -spacing.md },
});
