import { useTranslation } from 'react-i18next';

import { MARKS } from '@core/widgets/crosstab-options';

import { SegmentedField } from '@/components/ui/segmented-control';

import type { MeasureRole } from '../../crosstab/form/measure-editor';
import { MeasureList } from '../../crosstab/form/measure-list';
import { changeDimension } from '../../editor/controls/chart-edits';
import {
  type DefinitionControlsProps,
  FieldSelect,
  listDimensionChoices,
} from '../../editor/controls/field-select';
import { getMark } from './combo-series';

export function ComboFields(props: DefinitionControlsProps) {
  const { definition, fields, onChange } = props;
  const { t } = useTranslation(['editor', 'charts']);
  // Over names, every measure is drawn as bars.
  const hasLines = fields.some(({ name, type }) => name === definition.dimension && type !== 'text');
  const measureRole: MeasureRole = {
    describe: (entry, index) => t(`charts:types.${hasLines ? getMark(entry, index) : 'bar'}.name`),
    renderControl: (entry, index, changeEntry) =>
      hasLines && (
        <SegmentedField
          label={t('charts:fullScreen.mode')}
          options={MARKS.map((value) => ({ value, label: t(`charts:types.${value}.name`) }))}
          value={getMark(entry, index)}
          onChange={(mark) => changeEntry({ mark })}
        />
      ),
  };
  return (
    <>
      <FieldSelect
        label={t('form.dimension')}
        fields={listDimensionChoices(props)}
        value={definition.dimension}
        onChange={(name) => onChange(changeDimension(definition, name, fields))}
      />
      <MeasureList {...props} measureRole={measureRole} />
    </>
  );
}
