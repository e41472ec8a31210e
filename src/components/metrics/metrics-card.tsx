import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Dataset, listFields } from '@core/datasets/datasets';
import { listMetrics } from '@core/metrics/dataset-metrics';
import { MAX_METRICS_PER_DATASET, type NamedMetric } from '@core/metrics/metrics';
import { isBudgetTarget } from '@core/metrics/targets';
import { canModify } from '@core/workspaces/permissions';

import { FieldChangeDialog, type WidgetTitleProps } from '@/components/datasets/field-change-dialog';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldRow } from '@/components/ui/field-row';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow, ListRows } from '@/components/ui/list-row';
import { useWorkspace } from '@/contexts/workspace-context';
import { useDatasets } from '@/hooks/use-datasets';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useSheetState } from '@/hooks/use-sheet-state';
import { useWrite } from '@/hooks/use-write';
import { useFormatters } from '@/i18n/use-formatters';
import { showToast } from '@/lib/toast';
import { removeMetric } from '@/services/metrics';
import { iconSize } from '@/theme/tokens';

import { findLikelyCounterpart } from './budget-match';
import { BUDGET_ICON, type BudgetLink, BudgetSheet } from './budget-sheet';
import { METRIC_ICON } from './measure-select';
import { createDefinition, getLikelyMeasure, parseDefinition } from './metric-definition';
import { type MetricSeed, MetricSheet } from './metric-sheet';

interface MetricsCardProps extends WidgetTitleProps {
  dataset: Dataset;
  isEditable: boolean;
  /** Called when this dataset has become the budget of a metric. */
  onBudgetLinked: (link: BudgetLink) => void;
}

export function MetricsCard({ dataset, isEditable, getWidgetTitle, onBudgetLinked }: MetricsCardProps) {
  const { t } = useTranslation(['metrics', 'analysis', 'common']);
  const { formatValue } = useFormatters();
  const actor = useWorkspace();
  const isOffline = useIsOffline();
  const datasets = useDatasets().data ?? [];
  const metricSheet = useSheetState<MetricSeed>();
  const budgetSheet = useSheetState<Dataset>();
  const [nameToDelete, setNameToDelete] = useState<string | null>(null);
  const removal = useWrite((name: string) => removeMetric({ datasetId: dataset.id, name }), {
    onSuccess: (_result, name) => showToast(t('analysis:formulas.deleted', { name })),
  });

  const metrics = listMetrics(dataset);
  const fields = listFields(dataset);
  const candidates = datasets.filter((other) => other.id !== dataset.id && canModify(actor, other));
  const likelyActuals = findLikelyCounterpart(dataset, candidates, 1);
  if (!isEditable && metrics.length === 0 && !likelyActuals) return null;

  function describeTarget({ target, format }: NamedMetric): string | null {
    if (!target) return null;
    if (!isBudgetTarget(target)) {
      return t(`targetSummaries.${target.period ?? 'level'}`, {
        value: formatValue(target.value, format ?? undefined),
      });
    }
    const budget = datasets.find(({ id }) => id === target.datasetId);
    return budget ? t('targetSummaries.budget', { name: budget.name }) : t('notes.unavailable');
  }

  const renderMetric = (metric: NamedMetric) => (
    <ListRow
      key={metric.id}
      icon={metric.target ? BUDGET_ICON : METRIC_ICON}
      title={metric.name}
      subtitle={[metric.formula, describeTarget(metric)].filter(Boolean).join('\n')}
      onPress={
        isEditable && !isOffline
          ? () => metricSheet.open({ ...metric, definition: parseDefinition(metric.formula, fields) })
          : undefined
      }
      iconActions={
        isEditable && (
          <IconButton
            icon={IconTrash}
            size={iconSize.list}
            label={t('delete', { name: metric.name })}
            isDisabled={isOffline}
            onPress={() => setNameToDelete(metric.name)}
          />
        )
      }
    />
  );

  return (
    <Card title={t('title')} description={t('description')}>
      {metrics.length > 0 && <ListRows isFullBleed>{metrics.map(renderMetric)}</ListRows>}
      {(isEditable || likelyActuals) && (
        <FieldRow>
          {isEditable && (
            <Button
              variant="outline"
              icon={IconPlus}
              label={t('add')}
              isDisabled={isOffline || metrics.length >= MAX_METRICS_PER_DATASET}
              onPress={() => metricSheet.open({ definition: createDefinition(getLikelyMeasure(fields)) })}
            />
          )}
          {likelyActuals && (
            <Button
              variant="outline"
              icon={BUDGET_ICON}
              label={t('budget.use')}
              isDisabled={isOffline}
              onPress={() => budgetSheet.open(likelyActuals)}
            />
          )}
        </FieldRow>
      )}
      {metricSheet.subject && (
        <MetricSheet
          key={`metric-${metricSheet.key}`}
          {...metricSheet.control}
          dataset={dataset}
          seed={metricSheet.subject}
        />
      )}
      {budgetSheet.subject && (
        <BudgetSheet
          key={`budget-${budgetSheet.key}`}
          {...budgetSheet.control}
          budget={dataset}
          candidates={candidates}
          initialActuals={budgetSheet.subject}
          onLinked={onBudgetLinked}
        />
      )}
      {nameToDelete !== null && (
        <FieldChangeDialog
          change={{ datasetId: dataset.id, name: nameToDelete, isMetric: true }}
          getWidgetTitle={getWidgetTitle}
          title={t('analysis:formulas.deleteTitle', { name: nameToDelete })}
          message={t('analysis:formulas.deleteMessage')}
          confirmLabel={t('common:delete')}
          isBusy={removal.isPending}
          onConfirm={() => removal.mutate(nameToDelete, { onSettled: () => setNameToDelete(null) })}
          onCancel={() => setNameToDelete(null)}
        />
      )}
    </Card>
  );
}
