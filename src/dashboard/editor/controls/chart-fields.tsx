import { findField } from '@core/datasets/fields';
import { getWidgetMeasure } from '@core/metrics/measures';
import type { Aggregation } from '@core/widgets/widgets';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { MeasureSelect } from '@/components/metrics/measure-select';
import { useMetricCreation } from '@/components/metrics/use-metric-creation';
import { FieldRow } from '@/components/ui/field-row';
import { FormField } from '@/components/ui/form-field';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useDataset } from '@/hooks/use-datasets';

import { changeAggregation, changeDimension, getAggregationChoices } from './chart-edits';
import { type DefinitionControlsProps, FieldSelect, listDimensionChoices } from './field-select';
import { changeToMetric, createMetricSeed, selectMeasure } from './measure-edits';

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

/** Dimension, measure and aggregation. `children` follow the dimension. */
export function ChartFields({
  dimensionLabel,
  children,
  ...props
}: PropsWithChildren<DefinitionControlsProps & { dimensionLabel?: string }>) {
  const { definition, fields, onChange } = props;
  const { datasetId } = definition;
  const { metric } = definition.options;
  const { t } = useTranslation(['editor', 'fields', 'metrics']);
  const dataset = useDataset(datasetId).data;
  const metrics = dataset?.metrics ?? [];
  const { canCreateMetric, createMetric, metricSheet } = useMetricCreation();
  const dimensions = listDimensionChoices(props);
  const aggregationChoices = getAggregationChoices(definition, fields);
  const sumHint = t(
    aggregationChoices.includes('max') ? 'fields:lookups.numberHint' : 'form.numberMeasureHint',
  );
  const defineMetric = () =>
    createMetric({
      datasetId,
      seed: createMetricSeed(definition),
      onSaved: (name) => onChange(changeToMetric(definition, name)),
    });

  return (
    <>
      <FieldRow>
        {dimensions.length > 0 && (
          <FieldSelect
            label={dimensionLabel ?? t('form.dimension')}
            fields={dimensions}
            value={definition.dimension}
            onChange={(name) => onChange(changeDimension(definition, name, fields))}
          />
        )}
        {children}
        <MeasureSelect
          label={t('form.measure')}
          fields={fields}
          metrics={metrics}
          value={getWidgetMeasure(definition)}
          onChange={(measure) => onChange(selectMeasure(definition, measure, { fields, metrics }))}
          onCreateMetric={canCreateMetric(datasetId) ? defineMetric : undefined}
        />
      </FieldRow>
      {metric === undefined && (
        <AggregationControl
          {...props}
          label={t('form.aggregation')}
          aggregations={BASIC_AGGREGATIONS}
          hint={aggregationChoices.includes('sum') ? undefined : sumHint}
        />
      )}
      {metric !== undefined &&
        dataset &&
        (findField(metrics, metric) ? (
          <Notice message={t('metrics:widgetHint')} />
        ) : (
          <Notice tone="warning" message={t('metrics:missing', { name: metric })} />
        ))}
      {metricSheet}
    </>
  );
}
