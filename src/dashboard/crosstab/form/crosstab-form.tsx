import { useTranslation } from 'react-i18next';

import { type Field, findField } from '@core/datasets/fields';
import type { CrosstabDimension } from '@core/queries/crosstab';
import { GRAINS, grainSchema } from '@core/time/calendar';
import { listCrosstabColumns } from '@core/widgets/crosstab-options';
import { listWidgetMeasures } from '@core/widgets/widget-measures';
import { mergeOptions, type WidgetOptions } from '@core/widgets/widgets';

import { FieldRow } from '@/components/ui/field-row';
import { Select } from '@/components/ui/select';
import { SwitchRow } from '@/components/ui/switch-row';
import { describeMeasure } from '@core/wording/measure-description';

import {
  type DefinitionControlsProps,
  FieldSelect,
  listDimensionChoices,
} from '../../editor/controls/field-select';
import { hasColumnDimension, hasCrosstabFields } from './crosstab-edits';
import { MeasureList } from './measure-list';

const SORT_DIRECTIONS = ['asc', 'desc'] as const;

interface DimensionFieldsProps {
  label: string;
  noneLabel?: string;
  fields: readonly Field[];
  value: Partial<CrosstabDimension> | undefined;
  onChange: (dimension: CrosstabDimension | undefined) => void;
}

/** A field and, for a date, its grain. */
function DimensionFields({ value: { field, grain } = {}, onChange, ...selectProps }: DimensionFieldsProps) {
  const { t } = useTranslation(['editor', 'common']);
  return (
    <FieldRow>
      <FieldSelect
        {...selectProps}
        value={field}
        onChange={(name) => onChange(name ? { field: name } : undefined)}
      />
      {field !== undefined && findField(selectProps.fields, field)?.type === 'date' && (
        <Select
          label={t('options.grain')}
          options={[undefined, ...GRAINS].map((value) => ({
            value,
            label: value ? t(`common:grain.${value}`) : t('options.automatic'),
          }))}
          value={grain}
          onChange={(newGrain) => onChange({ field, grain: newGrain })}
        />
      )}
    </FieldRow>
  );
}

function CrosstabFields(props: DefinitionControlsProps) {
  const { definition, onChange } = props;
  const { dimension, options } = definition;
  const { t } = useTranslation('crosstabs');
  const fields = listDimensionChoices(props);
  return (
    <>
      <FieldRow>
        <DimensionFields
          label={t('form.rows')}
          fields={fields}
          value={{ field: dimension ?? undefined, grain: grainSchema.safeParse(options.grain).data }}
          onChange={(rows) =>
            onChange(mergeOptions({ ...definition, dimension: rows?.field ?? null }, { grain: rows?.grain }))
          }
        />
        <DimensionFields
          label={t('form.innerRows')}
          noneLabel={t('form.noInnerRows')}
          fields={fields}
          value={options.innerDimension}
          onChange={(innerDimension) => onChange(mergeOptions(definition, { innerDimension }))}
        />
      </FieldRow>
      {hasColumnDimension(definition) && (
        <DimensionFields
          label={t('form.columns')}
          fields={fields}
          value={options.columnDimension}
          onChange={(columnDimension) => onChange(mergeOptions(definition, { columnDimension }))}
        />
      )}
      <MeasureList {...props} />
    </>
  );
}

function CrosstabOptions({ definition, onChange }: DefinitionControlsProps) {
  const { groupSort, isShaded = false } = definition.options;
  const { t } = useTranslation(['crosstabs', 'editor']);
  const { t: translateChart } = useTranslation('charts');
  const changeOptions = (changes: WidgetOptions) => onChange(mergeOptions(definition, changes));
  const measures = listWidgetMeasures(definition);
  const columnOptions = listCrosstabColumns(measures).map(({ metricIndex, calculation }, value) => {
    const measure = describeMeasure(measures[metricIndex]!.measure, translateChart);
    return {
      value,
      label:
        calculation === 'value'
          ? measure
          : t('columnName', { measure, title: t(`calculations.${calculation}`) }),
    };
  });

  function selectSortKey(key: number | 'label' | 'automatic') {
    if (key === 'automatic') changeOptions({ groupSort: undefined });
    else
      changeOptions({
        groupSort: key === 'label' ? { direction: 'asc' } : { columnIndex: key, direction: 'desc' },
      });
  }

  return (
    <>
      <FieldRow>
        <Select<number | 'label' | 'automatic'>
          label={t('editor:options.rowSort')}
          options={[
            { value: 'automatic', label: t('editor:options.automatic') },
            { value: 'label', label: definition.dimension ?? '' },
            ...columnOptions,
          ]}
          value={groupSort ? (groupSort.columnIndex ?? 'label') : 'automatic'}
          onChange={selectSortKey}
        />
        {groupSort && (
          <Select
            label={t('editor:options.sortDirection')}
            options={SORT_DIRECTIONS.map((value) => ({ value, label: t(`editor:sortDirections.${value}`) }))}
            value={groupSort.direction}
            onChange={(direction) => changeOptions({ groupSort: { ...groupSort, direction } })}
          />
        )}
      </FieldRow>
      {hasColumnDimension(definition) && (
        <SwitchRow
          label={t('form.isShaded')}
          description={t('form.isShadedHint')}
          value={isShaded}
          onChange={(value) => changeOptions({ isShaded: value })}
        />
      )}
    </>
  );
}

/** The form sections of the summary table and the pivot. */
export const CROSSTAB_FORM = {
  Fields: CrosstabFields,
  Options: CrosstabOptions,
  isComplete: hasCrosstabFields,
};
