import { useTranslation } from 'react-i18next';

import { Select } from '@/components/ui/select';
import { type Dataset, getStoredMainDate } from '@core/datasets/datasets';
import { type LoadMode, loadModeSchema } from '@core/datasets/loads';

interface LoadModeSelectProps {
  dataset: Dataset;
  value: LoadMode;
  onChange: (mode: LoadMode) => void;
}

/** Offers the modes for which the dataset has what they need. */
export function LoadModeSelect({ dataset, ...props }: LoadModeSelectProps) {
  const { t } = useTranslation('loads');
  const isAvailable: Record<LoadMode, boolean> = {
    append: true,
    upsert: dataset.key.length > 0,
    'replace-dates': getStoredMainDate(dataset) !== undefined,
    replace: true,
  };
  const options = loadModeSchema.options
    .filter((mode) => isAvailable[mode])
    .map((mode) => ({ value: mode, label: t(`mode.${mode}`), description: t(`modeHint.${mode}`) }));
  return <Select label={t('mode.label')} options={options} {...props} />;
}
