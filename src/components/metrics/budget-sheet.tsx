import IconTargetArrow from '@tabler/icons-react-native/IconTargetArrow';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Dataset, listFields } from '@core/datasets/datasets';
import { isNamedLikeUndesirable } from '@core/datasets/field-roles';
import { findField } from '@core/datasets/fields';
import { listMetrics } from '@core/metrics/dataset-metrics';
import { formatMeasure, isPlainMeasure } from '@core/metrics/measures';
import { isAdditive } from '@core/queries/aggregations';

import { OfflineNotice } from '@/components/screen/offline-notice';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Select } from '@/components/ui/select';
import { Sheet } from '@/components/ui/sheet';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { SheetControl } from '@/hooks/use-sheet-state';
import { useWrite } from '@/hooks/use-write';
import { saveMetric } from '@/services/metrics';

import { BudgetFields } from './budget-fields';
import { chooseActualMeasure } from './budget-match';
import { MeasurePicker } from './measure-select';
import { createDefinition, isWritable } from './metric-definition';
import { createBudgetDraft, getDraftFormat, suggestName, toBudgetTarget } from './metric-draft';

export const BUDGET_ICON = IconTargetArrow;

export interface BudgetLink {
  /** The dataset of the actuals. */
  datasetId: string;
  metric: string;
}

interface BudgetSheetProps extends SheetControl {
  budget: Dataset;
  /** The datasets that the user may give a metric. */
  candidates: readonly Dataset[];
  initialActuals: Dataset;
  onLinked: (link: BudgetLink) => void;
}

/** Makes `budget` the target of a metric on another dataset, and defines that metric if it is only a field so far. */
export function BudgetSheet({
  budget,
  candidates,
  initialActuals,
  onLinked,
  isOpen,
  onClose,
}: BudgetSheetProps) {
  const { t } = useTranslation('metrics');
  const { t: translateChart } = useTranslation('charts');
  const isOffline = useIsOffline();
  const [actualsId, setActualsId] = useState(initialActuals.id);
  const actuals = candidates.find(({ id }) => id === actualsId) ?? initialActuals;
  const [measure, setMeasure] = useState(() => chooseActualMeasure(actuals, budget));
  const [draft, setDraft] = useState(() => createBudgetDraft(budget));
  const save = useWrite(saveMetric, {
    onSuccess: (_result, { datasetId, name }) => {
      onClose();
      onLinked({ datasetId, metric: name });
    },
  });

  const metrics = listMetrics(actuals);
  const formula = formatMeasure(measure);
  const definition = createDefinition(measure);
  const saved = isPlainMeasure(measure)
    ? metrics.find((metric) => metric.formula === formula)
    : findField(metrics, measure.metric);

  function linkBudget() {
    save.mutate({
      datasetId: actuals.id,
      ...(saved
        ? { name: saved.name, formula: saved.formula }
        : {
            name: suggestName(definition, translateChart),
            formula,
            isNew: true,
            goodDirection:
              isPlainMeasure(measure) && isNamedLikeUndesirable({ name: measure.field ?? '' })
                ? 'down'
                : 'up',
          }),
      target: toBudgetTarget(draft),
    });
  }

  const footer = (
    <>
      <OfflineNotice />
      <Button
        label={t('budget.compare')}
        isBusy={save.isPending}
        isDisabled={isOffline || !isWritable(draft.definition)}
        onPress={linkBudget}
      />
    </>
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      icon={BUDGET_ICON}
      title={t('budget.use')}
      subtitle={budget.name}
      footer={footer}
    >
      <Select
        label={t('budget.actuals')}
        options={candidates.map((dataset) => ({ value: dataset, label: dataset.name }))}
        value={actuals}
        onChange={(dataset) => {
          setActualsId(dataset.id);
          if (dataset !== actuals) setMeasure(chooseActualMeasure(dataset, budget));
        }}
      />
      <MeasurePicker
        label={t('budget.actualMeasure')}
        fields={listFields(actuals)}
        metrics={metrics}
        value={measure}
        onChange={setMeasure}
      />
      {saved?.target && <Notice tone="warning" message={t('budget.replaces', { name: saved.name })} />}
      <BudgetFields
        actuals={actuals}
        budget={budget}
        format={getDraftFormat({ format: null, definition }, actuals)}
        isAdditive={saved?.isAdditive ?? (isPlainMeasure(measure) && isAdditive(measure))}
        value={draft}
        onChange={setDraft}
      />
    </Sheet>
  );
}
