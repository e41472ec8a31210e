import { sort } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { SegmentedField } from '@/components/ui/segmented-control';
import { SwitchRow } from '@/components/ui/switch-row';

import type { OptionControlsProps } from '../editor/controls/option-controls';

const DEFAULT_PERIOD_COUNT = 6;
const PERIOD_COUNTS = [3, DEFAULT_PERIOD_COUNT, 12, 18, 30];

export function ForecastOptions({ definition, applicableOptions, onOptionsChange }: OptionControlsProps) {
  const { t } = useTranslation('forecast');
  const { forecastPeriods } = definition.options;
  if (!applicableOptions.has('forecastPeriods')) return null;
  return (
    <>
      <SwitchRow
        label={t('name')}
        description={t('hint')}
        value={forecastPeriods !== undefined}
        onChange={(isOn) => onOptionsChange({ forecastPeriods: isOn ? DEFAULT_PERIOD_COUNT : undefined })}
      />
      {forecastPeriods !== undefined && (
        <SegmentedField
          label={t('periodCount')}
          options={sort(new Set([...PERIOD_COUNTS, forecastPeriods]))
            .map(String)
            .map((value) => ({ value, label: value }))}
          value={String(forecastPeriods)}
          onChange={(value) => onOptionsChange({ forecastPeriods: Number(value) })}
        />
      )}
    </>
  );
}
