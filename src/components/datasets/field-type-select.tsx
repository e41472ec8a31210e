import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Select } from '@/components/ui/select';
import { FIELD_TYPES, type FieldType } from '@core/fields';

const SELECT_WIDTH = 118;

interface FieldTypeSelectProps {
  fieldName: string;
  value: FieldType;
  onChange: (type: FieldType) => void;
}

export function FieldTypeSelect({ fieldName, value, onChange }: FieldTypeSelectProps) {
  const { t } = useTranslation(['datasets', 'common']);
  const { fontScale } = useWindowDimensions();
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
      style={{ width: SELECT_WIDTH * Math.min(fontScale, 1.3) }}
    />
  );
}
