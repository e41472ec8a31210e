import IconZoomIn from '@tabler/icons-react-native/IconZoomIn';
import { useTranslation } from 'react-i18next';

import { formatFieldReference } from '@core/datasets/formulas';
import { GRAINS } from '@core/time/calendar';
import { DEFAULT_COHORT_GRAIN } from '@core/widgets/types/retention';
import { mergeOptions } from '@core/widgets/widgets';

import { FieldRow } from '@/components/ui/field-row';
import { Select } from '@/components/ui/select';

import { getDateFields } from '../../editor/controls/chart-edits';
import { type DefinitionControlsProps, FieldSelect } from '../../editor/controls/field-select';
import { ProvisionRow } from '../../editor/controls/provision-row';
import { listCustomerChoices } from './retention-defaults';

/** The cohort field is made from the customer and the date, so another choice of either drops it. */
export function RetentionFields({ definition, fields, onChange }: DefinitionControlsProps) {
  const { t } = useTranslation('plots');
  const { dimension, datasetId } = definition;
  const { customerField, cohortField } = definition.options;
  const dateFields = getDateFields(fields);
  return (
    <>
      <FieldRow>
        <FieldSelect
          label={t('retention.form.customer')}
          fields={listCustomerChoices(fields)}
          value={customerField}
          onChange={(name) =>
            onChange(mergeOptions(definition, { customerField: name ?? undefined, cohortField: undefined }))
          }
        />
        <FieldSelect
          label={t('retention.form.date')}
          error={dateFields.length === 0 ? t('retention.form.noDate') : undefined}
          fields={dateFields}
          value={dimension}
          onChange={(name) =>
            onChange(mergeOptions({ ...definition, dimension: name }, { cohortField: undefined }))
          }
        />
      </FieldRow>
      {dimension && customerField && !cohortField ? (
        <ProvisionRow
          icon={IconZoomIn}
          title={t('retention.form.drill')}
          datasetId={datasetId}
          fields={fields}
          requests={[
            {
              name: t('retention.form.firstDate'),
              formulas: [
                `date(first(${formatFieldReference(dimension)}, ${formatFieldReference(customerField)}))`,
              ],
            },
          ]}
          onReady={([name]) => onChange(mergeOptions(definition, { cohortField: name }))}
        />
      ) : null}
    </>
  );
}

export function RetentionOptions({ definition, onChange }: DefinitionControlsProps) {
  const { t } = useTranslation(['editor', 'common']);
  return (
    <Select
      label={t('options.grain')}
      options={GRAINS.map((value) => ({ value, label: t(`common:grain.${value}`) }))}
      value={GRAINS.find((grain) => grain === definition.options.grain) ?? DEFAULT_COHORT_GRAIN}
      onChange={(grain) => onChange(mergeOptions(definition, { grain }))}
    />
  );
}
