import { useTranslation } from 'react-i18next';

import { PANEL_COUNTS } from '@core/widgets/types/multiples';
import { mergeOptions } from '@core/widgets/widgets';

import { FieldRow } from '@/components/ui/field-row';

import { getSplitChoices } from '../../editor/controls/chart-edits';
import { ChartFields } from '../../editor/controls/chart-fields';
import { CountSelect } from '../../editor/controls/count-select';
import { type DefinitionControlsProps, FieldSelect } from '../../editor/controls/field-select';
import { MeasureOptions } from '../../editor/controls/measure-form';

const COUNT_CHOICES = [4, 6, 8, PANEL_COUNTS.default, PANEL_COUNTS.max];

export function MultiplesFields(props: DefinitionControlsProps) {
  const { definition, fields, onChange } = props;
  const { t } = useTranslation('plots');
  const { splitBy, panelCount = PANEL_COUNTS.default } = definition.options;
  return (
    <>
      <FieldRow>
        <FieldSelect
          label={t('multiples.form.splitBy')}
          fields={getSplitChoices(definition, fields)}
          value={splitBy}
          onChange={(name) => onChange(mergeOptions(definition, { splitBy: name ?? undefined }))}
        />
        <CountSelect
          label={t('multiples.form.panelCount')}
          counts={COUNT_CHOICES}
          value={panelCount}
          onChange={(count) => onChange(mergeOptions(definition, { panelCount: count }))}
        />
      </FieldRow>
      <ChartFields {...props} />
    </>
  );
}

export function MultiplesOptions(props: DefinitionControlsProps) {
  return <MeasureOptions {...props} omittedOption="splitBy" />;
}
