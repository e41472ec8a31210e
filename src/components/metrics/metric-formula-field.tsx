import { useTranslation } from 'react-i18next';

import { type Dataset, listFields } from '@core/datasets/datasets';
import type { DomainError } from '@core/errors/domain-error';
import type { NamedMetric } from '@core/metrics/metrics';

import { FormulaField } from '@/components/datasets/formulas/formula-field';
import { useFormulaMessages } from '@/components/datasets/formulas/use-formula-messages';

interface MetricFormulaFieldProps {
  dataset: Dataset;
  /** The metrics that the formula may use. */
  metrics: readonly NamedMetric[];
  value: string;
  onChange: (formula: string) => void;
  mistake: DomainError | null;
  isSubmitted: boolean;
}

export function MetricFormulaField({
  dataset,
  metrics,
  mistake,
  isSubmitted,
  ...props
}: MetricFormulaFieldProps) {
  const { t } = useTranslation('metrics');
  const messages = useFormulaMessages(props.value, mistake, isSubmitted);
  return (
    <FormulaField
      {...props}
      {...messages}
      fields={listFields(dataset).filter(({ isHidden }) => !isHidden)}
      placeholder={t('formulaPlaceholder')}
      metrics={metrics}
    />
  );
}
