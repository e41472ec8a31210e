import { useTranslation } from 'react-i18next';

import type { Dataset } from '@core/datasets/datasets';
import { MAX_FORMULA_LENGTH } from '@core/datasets/formulas';
import type { DomainError } from '@core/errors/domain-error';
import type { NamedMetric } from '@core/metrics/metrics';

import { Notice } from '@/components/ui/notice';
import { useErrorMessage } from '@/hooks/use-error-message';

import { formatDefinition, type MetricDefinition, replaceOperand } from './metric-definition';
import { MetricFormulaField } from './metric-formula-field';
import { OperandFields } from './operand-fields';

interface DefinitionFieldsProps {
  /** Of the first measure. */
  label: string;
  dataset: Dataset;
  /** The metrics that the definition may use. */
  metrics: readonly NamedMetric[];
  value: MetricDefinition;
  onChange: (definition: MetricDefinition) => void;
  mistake: DomainError | null;
  isSubmitted: boolean;
  offersClosing: boolean;
}

/** The controls of a definition's kind: one measure, two, or a formula. */
export function DefinitionFields(props: DefinitionFieldsProps) {
  const { label, dataset, metrics, value, onChange, mistake, isSubmitted, offersClosing } = props;
  const { t } = useTranslation('metrics');
  const getErrorMessage = useErrorMessage();
  const source = { dataset, metrics };

  if (value.kind === 'formula') {
    return (
      <MetricFormulaField
        {...source}
        value={value.formula}
        onChange={(formula) => onChange({ ...value, formula })}
        mistake={mistake}
        isSubmitted={isSubmitted}
      />
    );
  }
  return (
    <>
      <OperandFields
        {...source}
        label={label}
        value={value.operand}
        onChange={(operand) => onChange(replaceOperand(value, operand))}
        offersClosing={offersClosing && value.kind !== 'ratio'}
      />
      {value.kind === 'ratio' && (
        <OperandFields
          {...source}
          label={t('dividedBy')}
          value={value.divisor}
          onChange={(divisor) => onChange({ ...value, divisor })}
        />
      )}
      {mistake && <Notice tone="danger" message={getErrorMessage(mistake)} />}
      {formatDefinition(value).length > MAX_FORMULA_LENGTH && (
        <Notice tone="danger" message={t('tooManyValues')} />
      )}
    </>
  );
}
