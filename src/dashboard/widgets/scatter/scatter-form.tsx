import { useTranslation } from 'react-i18next';

import { mergeOptions } from '@core/widgets/widgets';

import { MeasureList } from '../../crosstab/form/measure-list';
import {
  type DefinitionControlsProps,
  FieldSelect,
  listDimensionChoices,
} from '../../editor/controls/field-select';

export function ScatterFields(props: DefinitionControlsProps) {
  const { definition, onChange } = props;
  const { t } = useTranslation('plots');
  return (
    <>
      <FieldSelect
        label={t('scatter.form.dimension')}
        fields={listDimensionChoices(props)}
        value={definition.dimension}
        onChange={(dimension) => onChange(mergeOptions({ ...definition, dimension }, { grain: undefined }))}
      />
      <MeasureList
        {...props}
        measureRole={{ describe: (_entry, index) => t(index === 0 ? 'scatter.form.y' : 'scatter.form.x') }}
      />
    </>
  );
}
