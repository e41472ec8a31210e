import { StackActions, useNavigation } from '@react-navigation/native';
import IconTarget from '@tabler/icons-react-native/IconTarget';
import { useTranslation } from 'react-i18next';

import type { Dataset } from '@core/datasets/datasets';
import { listBudgetDatasetIds } from '@core/metrics/dataset-metrics';
import { getTargetKind } from '@core/metrics/targets';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { useDatasets } from '@/hooks/use-datasets';

/** A dataset's rules do not narrow its targets: a budget has rules of its own, and a fixed number has no rows. */
export function TargetNotices({ dataset }: { dataset: Dataset }) {
  const { t } = useTranslation('access');
  const navigation = useNavigation();
  const budgetIds = listBudgetDatasetIds(dataset).filter((id) => id !== dataset.id);
  const openBudgets =
    useDatasets().data?.filter(({ id, rowRules }) => budgetIds.includes(id) && !rowRules) ?? [];
  const fixedNames = dataset.metrics.flatMap(({ name, target }) =>
    target && getTargetKind(target) === 'period' ? name : [],
  );
  return (
    <>
      {openBudgets.map(({ id, name }) => (
        <Card key={id} isPadded={false}>
          <ListRow
            icon={IconTarget}
            title={t('targets.limitBudget', { name })}
            subtitle={t('targets.openBudget')}
            hasChevron
            onPress={() => navigation.dispatch(StackActions.push('DatasetAccess', { datasetId: id }))}
          />
        </Card>
      ))}
      {fixedNames.length > 0 && (
        <Notice tone="warning" message={t('targets.fixed', { metrics: fixedNames.join(', ') })} />
      )}
    </>
  );
}
