import { useTranslation } from 'react-i18next';

import { type Dataset, getMainDateField, listFields } from '@core/datasets/datasets';
import type { NamedMetric } from '@core/metrics/metrics';

import { LocalFilterField } from '@/components/filters/local-filter-field';
import { SwitchRow } from '@/components/ui/switch-row';

import { isExpressible } from './conditions';
import { MeasurePicker } from './measure-select';
import type { Operand } from './metric-definition';

interface OperandFieldsProps {
  label: string;
  dataset: Dataset;
  /** The metrics that it may use. */
  metrics: readonly NamedMetric[];
  value: Operand;
  onChange: (operand: Operand) => void;
  offersClosing?: boolean;
}

/** One measure of a metric, and the rows that it is taken from. */
export function OperandFields({
  label,
  dataset,
  metrics,
  value,
  onChange,
  offersClosing = false,
}: OperandFieldsProps) {
  const { t } = useTranslation('metrics');
  return (
    <>
      <MeasurePicker
        label={label}
        fields={listFields(dataset)}
        metrics={metrics}
        value={value.measure}
        onChange={(measure) => onChange({ ...value, measure })}
      />
      <LocalFilterField
        label={t('onlyWhere')}
        hint=""
        error={value.filters.every(isExpressible) ? undefined : t('filterUnsupported')}
        datasetId={dataset.id}
        value={value.filters}
        onChange={(filters) => onChange({ ...value, filters })}
      />
      {(value.isClosing || (offersClosing && getMainDateField(dataset))) && (
        <SwitchRow
          label={t('closing')}
          description={t('closingHint')}
          value={value.isClosing}
          onChange={(isClosing) => onChange({ ...value, isClosing })}
        />
      )}
    </>
  );
}
