import { useTranslation } from 'react-i18next';

import { type Dataset, getMainDateField } from '@core/datasets/datasets';
import type { ValueFormat } from '@core/datasets/value-format';
import { isPlainMeasure } from '@core/metrics/measures';
import { GRAINS } from '@core/time/calendar';

import { Notice } from '@/components/ui/notice';
import { Select } from '@/components/ui/select';

import { listMatchedFields } from './budget-match';
import { DefinitionFields } from './definition-fields';
import { LiveValue, useMetricPreview } from './live-value';
import { formatDefinition, listOperands } from './metric-definition';
import type { BudgetDraft } from './metric-draft';

interface BudgetFieldsProps {
  actuals: Dataset;
  budget: Dataset;
  /** Of the metric that the budget is for. */
  format: ValueFormat | null;
  isAdditive: boolean;
  value: BudgetDraft;
  onChange: (draft: BudgetDraft) => void;
}

/** Which number of a budget dataset is the target, with its total and how its rows meet the actuals. */
export function BudgetFields({ actuals, budget, format, isAdditive, value, onChange }: BudgetFieldsProps) {
  const { t } = useTranslation(['metrics', 'common', 'editor']);
  const { query, mistake } = useMetricPreview(budget.id, formatDefinition(value.definition));
  const measureNames = listOperands(value.definition).flatMap(({ measure }) =>
    isPlainMeasure(measure) ? (measure.field ?? []) : [],
  );
  const matchedNames = listMatchedFields(actuals, budget, measureNames).map(({ name }) => name);
  const isMismatched = query?.data?.metrics[0]?.isAdditive === true && !isAdditive;

  return (
    <>
      <DefinitionFields
        label={t('budget.measure')}
        dataset={budget}
        metrics={budget.metrics}
        value={value.definition}
        onChange={(definition) => onChange({ ...value, definition })}
        mistake={mistake}
        isSubmitted
        offersClosing={!isAdditive}
      />
      {isMismatched && <Notice tone="warning" message={t('budget.sumOfRates')} />}
      {getMainDateField(budget) && (
        <Select
          label={t('budget.period')}
          options={[undefined, ...GRAINS].map((period) => ({
            value: period,
            label: period ? t(`common:grain.${period}`) : t('editor:options.automatic'),
          }))}
          value={value.period}
          onChange={(period) => onChange({ ...value, period })}
        />
      )}
      <LiveValue label={t('budget.total')} query={query} format={format} />
      {matchedNames.length > 0 ? (
        <Notice tone="brand" message={t('budget.matched', { fields: matchedNames.join(', ') })} />
      ) : (
        <Notice tone="warning" message={t('budget.unmatched')} />
      )}
    </>
  );
}
