import { type Aggregation, WIDGET_TRAITS } from '@core/widgets/widgets';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/ui/field-row';
import { FormField } from '@/components/ui/form-field';
import { SegmentedControl } from '@/components/ui/segmented-control';

import { type DefinitionControlsProps, FieldSelect } from './field-select';
import { changeAggregation, changeDimension, changeMeasure, getAggregationChoices } from './chart-edits';

export const BASIC_AGGREGATIONS: readonly Aggregation[] = ['sum', 'count', 'avg', 'min', 'max'];

interface AggregationControlProps extends DefinitionControlsProps {
  label: string;
  aggregations: readonly Aggregation[];
  hint?: string;
}

export function AggregationControl({
  label,
  aggregations,
  hint,
  definition,
  fields,
  onChange,
}: AggregationControlProps) {
  const { t } = useTranslation('editor');
  const validChoices = getAggregationChoices(definition, fields);
  return (
    <FormField label={label} hint={hint}>
      <SegmentedControl
        label={label}
        options={aggregations.map((value) => ({
          value,
          label: t(`aggregations.${value}`),
          isDisabled: !validChoices.includes(value),
        }))}
        value={definition.aggregation}
        onChange={(aggregation) => {
          if (aggregation !== definition.aggregation)
            onChange(changeAggregation(definition, aggregation, fields));
        }}
      />
    </FormField>
  );
}

/** Dimension, measure and aggregation. */
export function ChartFields(props: DefinitionControlsProps) {
  const { definition, fields, onChange } = props;
  const { t } = useTranslation('editor');
  const dimensions = WIDGET_TRAITS[definition.type].dimensionTypes.flatMap((type) =>
    fields.filter((field) => field.type === type),
  );
  const numberFields = fields.filter((field) => field.type === 'number');
  const otherFields = fields.filter((field) => field.type !== 'number');
  const canSum = getAggregationChoices(definition, fields).includes('sum');

  return (
    <>
      <FieldRow>
        {dimensions.length > 0 && (
          <FieldSelect
            label={t('form.dimension')}
            fields={dimensions}
            value={definition.dimension}
            onChange={(name) => onChange(changeDimension(definition, name, fields))}
          />
        )}
        <FieldSelect
          label={t('form.measure')}
          fields={[...numberFields, ...otherFields]}
          noneLabel={t('form.rowCount')}
          value={definition.measure}
          onChange={(name) => onChange(changeMeasure(definition, name, fields))}
        />
      </FieldRow>
      <AggregationControl
        {...props}
        label={t('form.aggregation')}
        aggregations={BASIC_AGGREGATIONS}
        hint={canSum ? undefined : t('form.numberMeasureHint')}
      />
    </>
  );
}
