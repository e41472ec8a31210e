import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useFormatters } from '@/i18n/use-formatters';
import { truncateText } from '@/utils/truncate-text';
import type { Field, FieldType } from '@core/datasets/fields';
import type { FilePreview } from '@core/datasets/file-reading';

import { ExpandableRows } from '../expandable-rows';
import { FieldTypeSelect } from '../field-type-select';

const MAX_EXAMPLE_LENGTH = 24;

interface FileFieldsCardProps {
  preview: FilePreview;
  /** The user's types, which the preview follows after the next inspection. */
  chosenFields: Field[] | undefined;
  onChangeType: (fieldName: string, type: FieldType) => void;
}

export function FileFieldsCard({ preview, chosenFields, onChangeType }: FileFieldsCardProps) {
  const { t } = useTranslation('imports');
  const { formatCell } = useFormatters();

  function getExample({ name, type }: Field, index: number): string {
    const value = preview.sampleRows.map((row) => row[index]).find((cell) => cell !== null);
    return truncateText(formatCell(value ?? null, type, name), MAX_EXAMPLE_LENGTH);
  }

  return (
    <Card title={t('fields.title', { ns: 'datasets' })} description={t('fieldsDescription')} isPadded={false}>
      <ExpandableRows collapsedCount={12}>
        {preview.fields.map((field, index) => (
          <ListRow
            key={field.name}
            title={field.name}
            subtitle={getExample(field, index)}
            action={
              <FieldTypeSelect
                fieldName={field.name}
                value={(chosenFields?.[index] ?? field).type}
                onChange={(type) => onChangeType(field.name, type)}
              />
            }
          />
        ))}
      </ExpandableRows>
    </Card>
  );
}
