import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/text-field';
import { MAX_DATASET_NAME_LENGTH } from '@core/common/limits';

interface DatasetNameFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  onSubmitEditing?: () => void;
}

export function DatasetNameField<Values extends FieldValues>(props: DatasetNameFieldProps<Values>) {
  const { t } = useTranslation('datasets');
  return (
    <FormTextField
      {...props}
      label={t('name.label')}
      maxLength={MAX_DATASET_NAME_LENGTH}
      invalidMessage={t('name.invalid', { limit: MAX_DATASET_NAME_LENGTH })}
    />
  );
}
