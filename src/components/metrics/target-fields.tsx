import { useTranslation } from 'react-i18next';

import { type Dataset, getMainDateField } from '@core/datasets/datasets';
import type { ValueFormat } from '@core/datasets/value-format';
import { GRAINS } from '@core/time/calendar';

import { FieldRow } from '@/components/ui/field-row';
import { Notice } from '@/components/ui/notice';
import { SegmentedField } from '@/components/ui/segmented-control';
import { Select } from '@/components/ui/select';
import { TextField } from '@/components/ui/text-field';
import { SIGNED_NUMBER_KEYBOARD } from '@/components/ui/text-input';
import { useDatasets } from '@/hooks/use-datasets';

import { BudgetFields } from './budget-fields';
import { findLikelyCounterpart } from './budget-match';
import { createBudgetDraft, type TargetDraft } from './metric-draft';

const TARGET_KINDS = ['none', 'number', 'budget'] as const;

interface TargetFieldsProps {
  dataset: Dataset;
  format: ValueFormat | null;
  isAdditive: boolean;
  value: TargetDraft;
  onChange: (draft: TargetDraft) => void;
  isInvalid: boolean;
}

export function TargetFields({ dataset, format, isAdditive, value, onChange, isInvalid }: TargetFieldsProps) {
  const { t } = useTranslation(['metrics', 'editor']);
  const datasets = useDatasets().data ?? [];
  const otherDatasets = datasets.filter(({ id }) => id !== dataset.id);
  const budget = datasets.find(({ id }) => id === value.budget?.datasetId);
  const suitsPeriods = isAdditive && getMainDateField(dataset) !== undefined;

  function selectKind(kind: TargetDraft['kind']) {
    const likelyBudget = findLikelyCounterpart(dataset, otherDatasets, -1);
    onChange({
      ...value,
      kind,
      period: value.text === '' && suitsPeriods ? 'month' : value.period,
      budget: value.budget ?? (likelyBudget ? createBudgetDraft(likelyBudget) : null),
    });
  }

  return (
    <>
      <SegmentedField
        label={t('editor:options.target')}
        options={TARGET_KINDS.map((kind) => ({ value: kind, label: t(`targetKinds.${kind}`) }))}
        value={value.kind}
        onChange={selectKind}
      />
      {value.kind === 'number' && (
        <FieldRow>
          <TextField
            label={t(format?.style === 'percent' ? 'editor:options.percentTarget' : 'targetValue')}
            keyboardType={SIGNED_NUMBER_KEYBOARD}
            value={value.text}
            onChangeText={(text) => onChange({ ...value, text })}
            error={isInvalid ? t('editor:options.targetInvalid') : undefined}
          />
          <Select
            label={t('targetPeriod')}
            options={[...(suitsPeriods || value.period ? GRAINS : []), undefined].map((period) => ({
              value: period,
              label: t(`periods.${period ?? 'level'}`),
            }))}
            value={value.period}
            onChange={(period) => onChange({ ...value, period })}
          />
        </FieldRow>
      )}
      {value.kind === 'budget' && (
        <>
          <Select
            label={t('budget.dataset')}
            options={datasets.map((option) => ({ value: option, label: option.name }))}
            value={budget}
            onChange={(chosen) =>
              chosen !== budget && onChange({ ...value, budget: createBudgetDraft(chosen) })
            }
            error={isInvalid || (value.budget && !budget) ? t('budget.datasetRequired') : undefined}
          />
          {budget && value.budget ? (
            <BudgetFields
              actuals={dataset}
              budget={budget}
              format={format}
              isAdditive={isAdditive}
              value={value.budget}
              onChange={(draft) => onChange({ ...value, budget: draft })}
            />
          ) : (
            <Notice message={t('budget.importHint')} />
          )}
        </>
      )}
    </>
  );
}
