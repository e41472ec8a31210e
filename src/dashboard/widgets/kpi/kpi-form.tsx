import { useTranslation } from 'react-i18next';

import type { WidgetDefinition } from '@core/widgets/widgets';

import { FormTextField } from '@/components/ui/text-field';
import { SIGNED_NUMBER_KEYBOARD } from '@/components/ui/text-input';

import { MeasureOptions } from '../../editor/controls/measure-form';
import type { QueryFormProps, TextOption } from '../widget-module';

function isPercentage({ options }: WidgetDefinition): boolean {
  return options.format?.style === 'percent';
}

/** The target of a percentage is typed as 95 and stored as 0.95. */
function convertTarget(target: number, definition: WidgetDefinition, unit: 'stored' | 'typed'): number {
  if (!isPercentage(definition)) return target;
  // Rounding removes the float residue of the multiplication.
  return Number((unit === 'typed' ? target * 100 : target / 100).toPrecision(15));
}

export const TARGET_OPTION: TextOption = {
  formatText(definition, { formatNumberInput }) {
    const { target } = definition.options;
    return target === undefined ? '' : formatNumberInput(convertTarget(target, definition, 'typed'));
  },
  parseText(text, definition, { parseNumber }) {
    if (text.trim() === '') return { target: undefined };
    const target = parseNumber(text);
    return target === null ? null : { target: convertTarget(target, definition, 'stored') };
  },
};

export function KpiOptions({ control, ...props }: QueryFormProps) {
  const { t } = useTranslation('editor');
  return (
    <MeasureOptions {...props}>
      <FormTextField
        control={control}
        name="target"
        label={t(isPercentage(props.definition) ? 'options.percentTarget' : 'options.target')}
        placeholder={t('options.noTarget')}
        invalidMessage={t('options.targetInvalid')}
        keyboardType={SIGNED_NUMBER_KEYBOARD}
      />
    </MeasureOptions>
  );
}
