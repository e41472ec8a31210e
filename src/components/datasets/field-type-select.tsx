import { useTranslation } from 'react-i18next';

import { Select } from '@/components/ui/select';
import { useFontScale } from '@/theme/font-scale';
import { FIELD_TYPES, type FieldType } from '@core/datasets/fields';

/** The padding, border and chevron. */
const BOX_WIDTH = 54;
const LABEL_WIDTH = 84;

interface FieldTypeSelectProps {
  fieldName: string;
  value: FieldType;
  onChange: (type: FieldType) => void;
}

export function FieldTypeSelect({ fieldName, value, onChange }: FieldTypeSelectProps) {
  const { t } = useTranslation(['datasets', 'common']);
  const fontScale = useFontScale();
  return (
    <Select
      label={t('fields.typeOf', { name: fieldName })}
      isLabelHidden
      options={FIELD_TYPES.map((type) => ({
        value: type,
        label: t(`common:fieldType.${type}`),
        description: t(`fields.typeDescription.${type}`),
      }))}
      value={value}
      onChange={onChange}
      style={{ width: BOX_WIDTH + LABEL_WIDTH * fontScale }}
    />
  );
}
