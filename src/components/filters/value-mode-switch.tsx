import { useTranslation } from 'react-i18next';

import type { Field } from '@core/datasets/fields';

import { SegmentedControl } from '@/components/ui/segmented-control';

import {
  createValueSelection,
  getPickedValues,
  isValueList,
  type SelectionProps,
  setExclusion,
} from './selections';

/** Chooses whether the picked values of `field` are kept or dropped. */
export function ValueModeSwitch({ field, selection, onChange }: SelectionProps & { field: Field }) {
  const { t } = useTranslation('filters');
  return (
    <SegmentedControl
      size="compact"
      label={t('values.mode', { field: field.name })}
      options={[
        { value: false, label: t('values.include') },
        { value: true, label: t('values.exclude') },
      ]}
      value={selection?.exclude ?? false}
      onChange={(isExcluding) => {
        onChange(
          selection && !isValueList(selection)
            ? setExclusion(selection, isExcluding)
            : createValueSelection(field, getPickedValues(selection), isExcluding),
        );
      }}
    />
  );
}
