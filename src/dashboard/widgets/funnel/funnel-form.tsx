import { useTranslation } from 'react-i18next';

import { findField } from '@core/datasets/fields';
import { isPlainMeasure } from '@core/metrics/measures';
import { listWidgetMeasures } from '@core/widgets/widget-measures';
import { isAdditive, mergeOptions, type WidgetOptions } from '@core/widgets/widgets';

import { ValueOrderField } from '@/components/datasets/fields/value-order-field';
import { MeasurePicker } from '@/components/metrics/measure-select';
import { SwitchRow } from '@/components/ui/switch-row';
import { useDataset } from '@/hooks/use-datasets';

import { MeasureList } from '../../crosstab/form/measure-list';
import {
  type DefinitionControlsProps,
  FieldSelect,
  listDimensionChoices,
} from '../../editor/controls/field-select';
import { ROW_COUNT, toWidgetMeasure } from '../../proposals/measure-choices';

function ValueStageFields({
  definition,
  fields,
  onChange,
  fieldName,
}: DefinitionControlsProps & { fieldName: string }) {
  const { t } = useTranslation(['plots', 'editor']);
  const { datasetId, options } = definition;
  const metrics = useDataset(datasetId).data?.metrics ?? [];
  const measure = listWidgetMeasures(definition)[0]?.measure ?? ROW_COUNT;
  const canAccumulate = isPlainMeasure(measure)
    ? isAdditive(measure)
    : findField(metrics, measure.metric)?.isAdditive;
  const changeOptions = (changes: WidgetOptions) => onChange(mergeOptions(definition, changes));
  return (
    <>
      <MeasurePicker
        label={t('editor:form.measure')}
        fields={fields}
        metrics={metrics}
        value={measure}
        onChange={(chosen) => changeOptions({ measures: [toWidgetMeasure(chosen, fields)] })}
      />
      <ValueOrderField
        datasetId={datasetId ?? ''}
        fieldName={fieldName}
        texts={{ title: t('funnel.form.order'), instruction: t('funnel.form.orderInstruction') }}
        value={options.stages ?? []}
        onChange={(stages) => changeOptions({ stages: stages.length > 0 ? stages : undefined })}
      />
      {canAccumulate && (
        <SwitchRow
          label={t('funnel.form.isCumulative')}
          description={t('funnel.form.isCumulativeHint')}
          value={options.isCumulative ?? false}
          onChange={(isCumulative) => changeOptions({ isCumulative })}
        />
      )}
    </>
  );
}

export function FunnelFields(props: DefinitionControlsProps) {
  const { definition, onChange } = props;
  const { t } = useTranslation('plots');
  return (
    <>
      <FieldSelect
        label={t('funnel.form.stages')}
        noneLabel={t('funnel.form.measures')}
        fields={listDimensionChoices(props)}
        value={definition.dimension}
        onChange={(dimension) =>
          onChange(mergeOptions({ ...definition, dimension }, { stages: undefined, isCumulative: undefined }))
        }
      />
      {definition.dimension ? (
        <ValueStageFields {...props} fieldName={definition.dimension} />
      ) : (
        <MeasureList
          {...props}
          measureRole={{ describe: (_entry, index) => `${t('funnel.stage')} ${index + 1}` }}
        />
      )}
    </>
  );
}
