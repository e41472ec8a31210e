import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useFormatters } from '@/i18n/use-formatters';
import { truncateText } from '@core/common/truncate-text';
import { type Field, findField } from '@core/datasets/fields';
import type { FilePreview } from '@core/datasets/file-reading';

import { ExpandableRows } from '../expandable-rows';
import { FieldTypeSelect } from '../field-type-select';

const MAX_EXAMPLE_LENGTH = 24;

interface FileFieldsCardProps {
  preview: FilePreview;
  /** The user's types, which the preview follows after the next inspection. */
  fieldTypes: Field[];
  onChangeType: (field: Field) => void;
}

export function FileFieldsCard({ preview, fieldTypes, onChangeType }: FileFieldsCardProps) {
  const { t } = useTranslation('imports');
  const { formatCell, formatValue } = useFormatters();
  const isFileColumn = ({ name }: Field) => preview.layout?.columns.includes(name);

  function getExample({ name, type, format }: Field, index: number): string {
    const value = preview.sampleRows.map((row) => row[index]).find((cell) => cell !== null);
    if (format && typeof value === 'number') return formatValue(value, format);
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
            value={isFileColumn(field) ? undefined : t(`fieldType.${field.type}`, { ns: 'common' })}
            action={
              isFileColumn(field) && (
                <FieldTypeSelect
                  fieldName={field.name}
                  value={(findField(fieldTypes, field.name) ?? field).type}
                  onChange={(type) => onChangeType({ name: field.name, type })}
                />
              )
            }
          />
        ))}
      </ExpandableRows>
    </Card>
  );
}
