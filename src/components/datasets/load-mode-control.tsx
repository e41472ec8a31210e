import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/segmented-control';

const MODES = ['append', 'replace'] as const;
type LoadMode = (typeof MODES)[number];

export function LoadModeControl(props: { value: LoadMode; onChange: (mode: LoadMode) => void }) {
  const { t } = useTranslation('datasets');
  const options = MODES.map((mode) => ({ value: mode, label: t(`mode.${mode}`) }));
  return <SegmentedControl label={t('mode.label')} options={options} {...props} />;
}
