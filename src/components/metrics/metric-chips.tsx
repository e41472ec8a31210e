import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatFieldReference } from '@core/datasets/formulas';
import type { NamedMetric } from '@core/metrics/metrics';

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

/** What only a metric's formula can use: aggregates and other metrics. */
export function MetricChips({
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
