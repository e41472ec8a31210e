import { useTranslation } from 'react-i18next';

import { removeFloatResidue } from '@core/common/float-residue';
import type { ValueFormat } from '@core/widgets/widgets';

import { NumberInput } from '@/components/filters/number-input';
import { SIGNED_NUMBER_KEYBOARD } from '@/components/ui/text-input';

interface ThresholdFieldProps {
  format: ValueFormat;
  /** Null for an empty field, NaN for text that is not a number. */
  value: number | null;
  onChange: (value: number | null) => void;
  isInvalid: boolean;
}

/** A rate is typed in percent. */
export function ThresholdField({ format, value, onChange, isInvalid }: ThresholdFieldProps) {
  const { t } = useTranslation(['alerts', 'filters']);
  const scale = format.style === 'percent' ? 100 : 1;
  return (
    <NumberInput
      label={t(format.style === 'percent' ? 'form.percentage' : 'form.threshold')}
      keyboardType={SIGNED_NUMBER_KEYBOARD}
      error={isInvalid ? t('filters:range.notNumber') : undefined}
      value={value && removeFloatResidue(value * scale)}
      onChange={(typedValue) => onChange(typedValue && removeFloatResidue(typedValue / scale))}
    />
  );
}
