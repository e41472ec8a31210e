import { useTranslation } from 'react-i18next';

import { findField } from '@core/datasets/fields';
import { DEFAULT_STEP_COUNT, WATERFALL_BASES } from '@core/widgets/types/waterfall';
import { mergeOptions } from '@core/widgets/widgets';

import { FieldRow } from '@/components/ui/field-row';
import { Select } from '@/components/ui/select';
import { useDataset } from '@/hooks/use-datasets';

import { ChartFields } from '../../editor/controls/chart-fields';
import { CountSelect } from '../../editor/controls/count-select';
import type { DefinitionControlsProps } from '../../editor/controls/field-select';

const STEP_COUNTS = [3, 6, 10, 15, 20];

export function WaterfallFields(props: DefinitionControlsProps) {
  const { definition, onChange } = props;
  const { t } = useTranslation('plots');
  const { metric = '', base, topCount = DEFAULT_STEP_COUNT } = definition.options;
  const hasTarget = Boolean(findField(useDataset(definition.datasetId).data?.metrics ?? [], metric)?.target);
  const isAvailable = (value: (typeof WATERFALL_BASES)[number]) => value !== 'target' || hasTarget;
  return (
    <>
      <ChartFields {...props} />
      <FieldRow>
        <Select
          label={t('waterfall.form.base')}
          options={WATERFALL_BASES.map((value) => ({
            value,
            label: t(`waterfall.form.bases.${value}`),
            ...(!isAvailable(value) && { isDisabled: true, description: t('waterfall.form.targetHint') }),
          }))}
          value={base && isAvailable(base) ? base : 'previous-period'}
          onChange={(value) => onChange(mergeOptions(definition, { base: value }))}
        />
        <CountSelect
          label={t('waterfall.form.steps')}
          counts={STEP_COUNTS}
          value={topCount}
          onChange={(count) => onChange(mergeOptions(definition, { topCount: count }))}
        />
      </FieldRow>
    </>
  );
}
