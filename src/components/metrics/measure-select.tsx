import IconListNumbers from '@tabler/icons-react-native/IconListNumbers';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconSum from '@tabler/icons-react-native/IconSum';
import { useTranslation } from 'react-i18next';

import { type Field, findField } from '@core/datasets/fields';
import { isPlainMeasure, type Measure } from '@core/metrics/measures';
import type { NamedMetric } from '@core/metrics/metrics';
import { type Aggregation, AGGREGATION_TRAITS, AGGREGATIONS } from '@core/queries/aggregations';

import { FIELD_TYPE_ICONS } from '@/components/field-type-icons';
import { FieldRow } from '@/components/ui/field-row';
import type { Option } from '@/components/ui/option-sheet';
import { Select } from '@/components/ui/select';

export const METRIC_ICON = IconSum;

interface MeasureSelectProps {
  label: string;
  fields: readonly Field[];
  metrics: readonly NamedMetric[];
  value: Measure | null;
  /** Not called when the current metric or field is chosen again. */
  onChange: (measure: Measure) => void;
  /** Adds a last option that defines a metric. */
  onCreateMetric?: () => void;
}

/** A named metric, the number of rows, or a field, which is summed if it holds numbers and counted otherwise. */
export function MeasureSelect({
  label,
  fields,
  metrics,
  value,
  onChange,
  onCreateMetric,
}: MeasureSelectProps) {
  const { t } = useTranslation(['metrics', 'editor']);
  const isRowCount = value !== null && isPlainMeasure(value) && value.field === null;
  const selected =
    value &&
    (isPlainMeasure(value) ? findField(fields, value.field ?? '') : findField(metrics, value.metric));
  const shownFields = fields.filter((field) => !field.isHidden || field === selected);
  const options: Option<NamedMetric | Field | 'rows' | 'new'>[] = [
    ...metrics.map((metric) => ({
      value: metric,
      label: metric.name,
      description: t('metric'),
      icon: METRIC_ICON,
    })),
    { value: 'rows', label: t('editor:form.rowCount'), icon: IconListNumbers },
    ...[
      ...shownFields.filter(({ type }) => type === 'number'),
      ...shownFields.filter(({ type }) => type !== 'number'),
    ].map((field) => ({ value: field, label: field.name, icon: FIELD_TYPE_ICONS[field.type] })),
    ...(onCreateMetric ? [{ value: 'new' as const, label: t('newTitle'), icon: IconPlus }] : []),
  ];
  const selectedOption = isRowCount ? 'rows' : selected;

  function selectOption(option: (typeof options)[number]['value']) {
    if (option === selectedOption) return;
    if (option === 'new') onCreateMetric?.();
    else if (option === 'rows') onChange({ field: null, aggregation: 'count' });
    else if ('type' in option)
      onChange({ field: option.name, aggregation: option.type === 'number' ? 'sum' : 'count' });
    else onChange({ metric: option.name });
  }

  return <Select label={label} options={options} value={selectedOption} onChange={selectOption} />;
}

/** Any measure: `MeasureSelect` and, beside a field, its aggregation. */
export function MeasurePicker(props: MeasureSelectProps) {
  const { fields, value, onChange } = props;
  const { t } = useTranslation(['editor', 'charts']);
  const plain = value && isPlainMeasure(value) ? value : null;
  const field = findField(fields, plain?.field ?? '');
  const fitsField = (aggregation: Aggregation) =>
    field?.type === 'number'
      ? aggregation !== 'ratio'
      : AGGREGATION_TRAITS[aggregation].precision === 'integer';
  return (
    <FieldRow>
      <MeasureSelect {...props} />
      {field && (
        <Select
          label={t('form.aggregation')}
          options={AGGREGATIONS.filter(fitsField).map((aggregation) => ({
            value: aggregation,
            label: t(`charts:aggregations.${aggregation}`),
          }))}
          value={plain?.aggregation}
          onChange={(aggregation) => onChange({ field: field.name, aggregation })}
        />
      )}
    </FieldRow>
  );
}
