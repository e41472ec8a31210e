import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/ui/field-row';
import { FormField } from '@/components/ui/form-field';
import { Select } from '@/components/ui/select';

import { FieldChips } from '../field-chips';
import { FieldSelect } from './field-select';
import type { OptionControlsProps } from './option-controls';
import { getTableColumns } from './widget-edits';

const SORT_DIRECTIONS = ['asc', 'desc'] as const;

export function TableOptions({ definition, fields, onOptionsChange }: OptionControlsProps) {
  const { t } = useTranslation('editor');
  const columns = getTableColumns(definition, fields);
  const { rowSort } = definition.options;
  return (
    <>
      <FormField
        label={t('options.columns')}
        hint={t('options.columnsHint')}
        error={columns.length === 0 ? t('options.columnsRequired') : undefined}
      >
        <FieldChips
          fields={fields}
          selectedNames={columns.map(({ name }) => name)}
          onChange={(names) => onOptionsChange({ columns: names })}
        />
      </FormField>
      <FieldRow>
        <FieldSelect
          label={t('options.rowSort')}
          fields={columns}
          noneLabel={t('options.loadOrder')}
          value={rowSort?.field}
          onChange={(field) =>
            onOptionsChange({ rowSort: field ? { direction: 'desc', ...rowSort, field } : undefined })
          }
        />
        {rowSort && (
          <Select
            label={t('options.sortDirection')}
            options={SORT_DIRECTIONS.map((value) => ({ value, label: t(`sortDirections.${value}`) }))}
            value={rowSort.direction}
            onChange={(direction) => onOptionsChange({ rowSort: { ...rowSort, direction } })}
          />
        )}
      </FieldRow>
    </>
  );
}
