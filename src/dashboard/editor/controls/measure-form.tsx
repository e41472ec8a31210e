import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { findField } from '@core/datasets/fields';
import { AGGREGATIONS, type WidgetOptionKey } from '@core/widgets/widgets';

import { FormatFields } from '@/components/format-fields';
import { useDataset } from '@/hooks/use-datasets';

import { ForecastOptions } from '../../forecast/forecast-options';
import { changeOptions, getApplicableOptions, getDenominatorChoices, hasChartFields } from './chart-edits';
import { AggregationControl, BASIC_AGGREGATIONS, ChartFields } from './chart-fields';
import { ComparisonOptions } from './comparison-options';
import { type DefinitionControlsProps, FieldSelect } from './field-select';
import { GroupingOptions } from './grouping-options';
import type { OptionControlsProps } from './option-controls';

const EXTRA_AGGREGATIONS = AGGREGATIONS.filter((aggregation) => !BASIC_AGGREGATIONS.includes(aggregation));

interface MeasureOptionsProps extends PropsWithChildren<DefinitionControlsProps> {
  /** One that the type has a control of its own for. */
  omittedOption?: WidgetOptionKey;
}

/** The controls of the shared options that apply to `definition`. `children` follow the format of a plain measure. */
export function MeasureOptions({ children, omittedOption, ...props }: MeasureOptionsProps) {
  const { definition, fields, onChange } = props;
  const { t } = useTranslation('editor');
  const namedMetric = findField(
    useDataset(definition.datasetId).data?.metrics ?? [],
    definition.options.metric ?? '',
  );
  const applicableOptions = getApplicableOptions(definition, fields, namedMetric);
  if (omittedOption) applicableOptions.delete(omittedOption);
  const optionProps: OptionControlsProps = {
    definition,
    fields,
    applicableOptions,
    onOptionsChange: (changes) => onChange(changeOptions(definition, changes, fields)),
  };

  return (
    <>
      <ForecastOptions {...optionProps} />
      {definition.options.metric === undefined && (
        <AggregationControl
          {...props}
          label={t('options.extraAggregations')}
          aggregations={EXTRA_AGGREGATIONS}
        />
      )}
      {applicableOptions.has('denominator') && (
        <FieldSelect
          label={t('options.denominator')}
          fields={getDenominatorChoices(definition, fields)}
          value={definition.options.denominator}
          onChange={(name) => optionProps.onOptionsChange({ denominator: name ?? undefined })}
        />
      )}
      <GroupingOptions {...optionProps} />
      {applicableOptions.has('format') && (
        <FormatFields
          value={definition.options.format}
          onChange={(format) => optionProps.onOptionsChange({ format })}
        />
      )}
      {definition.options.metric === undefined && children}
      <ComparisonOptions {...optionProps} />
    </>
  );
}

/** The forecast, grain, ranges and order of a type that shows several measures. */
export function DimensionOptions({ definition, fields, onChange }: DefinitionControlsProps) {
  const optionProps: OptionControlsProps = {
    definition,
    fields,
    applicableOptions: getApplicableOptions(definition, fields),
    onOptionsChange: (changes) => onChange(changeOptions(definition, changes, fields)),
  };
  return (
    <>
      <ForecastOptions {...optionProps} />
      <GroupingOptions {...optionProps} />
    </>
  );
}

/** The form sections of a type that shows one measure, with or without a dimension. */
export const MEASURE_FORM = { Fields: ChartFields, Options: MeasureOptions, isComplete: hasChartFields };
