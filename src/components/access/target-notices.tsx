import { useTranslation } from 'react-i18next';

import type { RowRule } from '@core/access/row-rules';
import { type Dataset, getMainDateField, listFields } from '@core/datasets/datasets';
import { findField } from '@core/datasets/fields';
import { findBudgetField } from '@core/metrics/budget-fields';
import { listBudgetDatasetIds } from '@core/metrics/dataset-metrics';
import { getTargetKind } from '@core/metrics/targets';

import { Notice } from '@/components/ui/notice';
import { useDatasets } from '@/hooks/use-datasets';

/** The names of the fields of `dataset` that `rules` test and `budget` has no counterpart for. */
function listLackedFields(budget: Dataset, dataset: Dataset, rules: readonly RowRule[]): string[] {
  const budgetFields = {
    fields: listFields(budget),
    mainDate: getMainDateField(budget) ?? null,
    measureNames: [],
  };
  const filters = rules.flatMap((rule) => rule.filters);
  return listFields(dataset)
    .filter((field) => filters.some((filter) => findField([field], filter.field)))
    .filter((field) => !findBudgetField(budgetFields, field, getMainDateField(dataset) ?? null))
    .map(({ name }) => name);
}

/** Names the targets that cannot be divided as `rules` divide the rows, and that limited groups therefore lose. */
export function TargetNotices({ dataset, rules }: { dataset: Dataset; rules: readonly RowRule[] }) {
  const { t } = useTranslation('access');
  const budgetIds = listBudgetDatasetIds(dataset).filter((id) => id !== dataset.id);
  const openBudgets =
    useDatasets().data?.filter(({ id, rowRules }) => budgetIds.includes(id) && !rowRules) ?? [];
  const fixedNames = dataset.metrics.flatMap(({ name, target }) =>
    target && getTargetKind(target) === 'period' ? name : [],
  );
  return (
    <>
      {openBudgets.map((budget) => {
        const fields = listLackedFields(budget, dataset, rules).join(', ');
        const message = t('targets.lackedFields', { name: budget.name, fields });
        return fields === '' ? null : <Notice key={budget.id} tone="warning" message={message} />;
      })}
      {fixedNames.length > 0 && (
        <Notice tone="warning" message={t('targets.fixed', { metrics: fixedNames.join(', ') })} />
      )}
    </>
  );
}
