import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Dataset, listFields } from '@core/datasets/datasets';
import { formatFieldReference } from '@core/datasets/formulas';
import type { DomainError } from '@core/errors/domain-error';
import type { NamedMetric } from '@core/metrics/metrics';

import { FormulaField } from '@/components/datasets/formulas/formula-field';
import { useFormulaMessages } from '@/components/datasets/formulas/use-formula-messages';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { Text } from '@/components/ui/text';

import { METRIC_ICON } from './measure-select';

const FUNCTION_NAMES = [
  'sum',
  'count',
  'distinct',
  'avg',
  'where',
  'closing',
  'target',
  'min',
  'max',
  'median',
  'percentile',
] as const;

function MetricChips({
  metrics,
  onInsert,
}: {
  metrics: readonly NamedMetric[];
  onInsert: (token: string) => void;
}) {
  const { t } = useTranslation('metrics');
  const [lastName, setLastName] = useState<(typeof FUNCTION_NAMES)[number]>();
  return (
    <>
      <ChipRow role="group" label={t('aggregates')}>
        {FUNCTION_NAMES.map((name) => (
          <Chip
            key={name}
            label={`${name}( )`}
            onPress={() => {
              setLastName(name);
              onInsert(`${name}(`);
            }}
          />
        ))}
      </ChipRow>
      {lastName && (
        <Text variant="caption" tone="muted" aria-live="polite">
          {t(`usage.${lastName}`)}
        </Text>
      )}
      {metrics.length > 0 && (
        <ChipRow role="group" label={t('title')}>
          {metrics.map(({ name }) => (
            <Chip
              key={name}
              label={name}
              icon={METRIC_ICON}
              onPress={() => onInsert(formatFieldReference(name))}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}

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
      renderLeadingChips={(onInsert) => <MetricChips metrics={metrics} onInsert={onInsert} />}
    />
  );
}
