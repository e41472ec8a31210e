import { sort } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { Select } from '@/components/ui/select';

interface CountSelectProps {
  label: string;
  counts: readonly number[];
  /** It is offered even if `counts` lacks it. */
  value: number;
  onChange: (count: number) => void;
}

/** How many of the largest groups are kept by name. */
export function CountSelect({ counts, ...selectProps }: CountSelectProps) {
  const { t } = useTranslation('editor');
  const options = sort(new Set([...counts, selectProps.value])).map((value) => ({
    value,
    label: t('options.top', { limit: value }),
  }));
  return <Select {...selectProps} options={options} />;
}
