import { type Control, Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FIELD_TYPE_ICONS } from '@/components/field-type-icons';
import { FormatFields } from '@/components/format-fields';
import { Select } from '@/components/ui/select';
import { SwitchRow } from '@/components/ui/switch-row';
import type { Dataset } from '@core/datasets/datasets';
import { type DatasetField, FIELD_TYPES, findFieldById } from '@core/datasets/fields';

import type { FieldFormValues } from './field-form';
import { ValueOrderField } from './value-order-field';

interface FieldSettingsProps {
  control: Control<FieldFormValues>;
  dataset: Dataset;
  /** Null for a new field. */
  field: DatasetField | null;
}

/** The controls for everything but a field's name. */
export function FieldSettings({ control, dataset, field }: FieldSettingsProps) {
  const { t } = useTranslation(['fields', 'datasets', 'common']);
  const type = useWatch({ control, name: 'type' });
  const isStored = !field || findFieldById(dataset.fields, field.id) !== undefined;
  const typeOptions = FIELD_TYPES.map((value) => ({
    value,
    icon: FIELD_TYPE_ICONS[value],
    label: t(`common:fieldType.${value}`),
    description: t(`datasets:fields.typeDescription.${value}`),
  }));

  return (
    <>
      {isStored && (
        <Controller
          control={control}
          name="type"
          render={({ field: { value, onChange } }) => (
            <Select label={t('type')} options={typeOptions} value={value} onChange={onChange} />
          )}
        />
      )}
      {type === 'number' && (
        <Controller
          control={control}
          name="format"
          render={({ field: { value, onChange } }) => <FormatFields value={value} onChange={onChange} />}
        />
      )}
      {type === 'text' && field?.type === 'text' && dataset.rowCount > 0 && (
        <Controller
          control={control}
          name="valueOrder"
          render={({ field: { value, onChange } }) => (
            <ValueOrderField
              datasetId={dataset.id}
              fieldName={field.name}
              value={value}
              onChange={onChange}
            />
          )}
        />
      )}
      {field && (
        <Controller
          control={control}
          name="isHidden"
          render={({ field: { value, onChange } }) => (
            <SwitchRow label={t('hide')} description={t('hideHint')} value={value} onChange={onChange} />
          )}
        />
      )}
    </>
  );
}
