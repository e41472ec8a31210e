import { useTranslation } from 'react-i18next';

import { findField } from '@core/datasets/fields';
import { mergeOptions, type RowSort } from '@core/widgets/widgets';

import { FieldRow } from '@/components/ui/field-row';
import { FormField } from '@/components/ui/form-field';
import { Select } from '@/components/ui/select';

import { type DefinitionControlsProps, FieldSelect } from '@/dashboard/editor/controls/field-select';
import { FieldChips } from '@/dashboard/editor/field-chips';
import { changeColumns, getTableColumns } from './table-edits';

const SORT_DIRECTIONS = ['asc', 'desc'] as const;

export function TableOptions({ definition, fields, onChange }: DefinitionControlsProps) {
  const { t } = useTranslation('editor');
  const columns = getTableColumns(definition, fields);
  const { rowSort } = definition.options;
  const changeRowSort = (newRowSort: RowSort | undefined) =>
    onChange(mergeOptions(definition, { rowSort: newRowSort }));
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
          onChange={(names) =>
            onChange(
              changeColumns(
                definition,
                names.flatMap((name) => findField(fields, name) ?? []),
              ),
            )
          }
        />
      </FormField>
      <FieldRow>
        <FieldSelect
          label={t('options.rowSort')}
          fields={columns}
          noneLabel={t('options.loadOrder')}
          value={rowSort?.field}
          onChange={(field) => changeRowSort(field ? { direction: 'desc', ...rowSort, field } : undefined)}
        />
        {rowSort && (
          <Select
            label={t('options.sortDirection')}
            options={SORT_DIRECTIONS.map((value) => ({ value, label: t(`sortDirections.${value}`) }))}
            value={rowSort.direction}
            onChange={(direction) => changeRowSort({ ...rowSort, direction })}
          />
        )}
      </FieldRow>
    </>
  );
}
