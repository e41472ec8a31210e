import { useTranslation } from 'react-i18next';

import type { WidgetDefinition } from '@core/widgets/widgets';

import { FormTextField } from '@/components/ui/text-field';
import { SIGNED_NUMBER_KEYBOARD } from '@/components/ui/text-input';
import { convertTypedValue } from '@/utils/typed-value';

import { MeasureOptions } from '../../editor/controls/measure-form';
import type { QueryFormProps, TextOption } from '../widget-module';

function isPercentage({ options }: WidgetDefinition): boolean {
  return options.format?.style === 'percent';
}

export const TARGET_OPTION: TextOption = {
  formatText(definition, { formatNumberInput }) {
    const { target } = definition.options;
    return target === undefined
      ? ''
      : formatNumberInput(convertTypedValue(target, definition.options.format, 'typed'));
  },
  parseText(text, definition, { parseNumber }) {
    if (text.trim() === '') return { target: undefined };
    const target = parseNumber(text);
    return target === null
      ? null
      : { target: convertTypedValue(target, definition.options.format, 'stored') };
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
