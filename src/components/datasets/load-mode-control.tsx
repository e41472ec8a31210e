import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { type LoadMode, loadModeSchema } from '@core/datasets/datasets';

export function LoadModeControl(props: { value: LoadMode; onChange: (mode: LoadMode) => void }) {
  const { t } = useTranslation('datasets');
  const options = loadModeSchema.options.map((mode) => ({ value: mode, label: t(`mode.${mode}`) }));
  return <SegmentedControl label={t('mode.label')} options={options} {...props} />;
}
