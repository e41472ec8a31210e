import type { ValueFormat } from '@core/datasets/value-format';
import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/ui/field-row';
import { SegmentedField } from '@/components/ui/segmented-control';
import { Select } from '@/components/ui/select';
import { useFormatters } from '@/i18n/use-formatters';

const FORMAT_STYLES = ['number', 'currency', 'percent'] as const;
const DECIMAL_COUNTS = [0, 1, 2, 3, 4];
const EXAMPLE_AMOUNT = 1250;
const COMMON_CURRENCIES =
  'USD EUR GBP CHF JPY CNY INR CAD AUD NZD SEK NOK DKK PLN CZK MXN BRL ARS CLP COP ZAR SGD HKD KRW AED TRY'.split(
    ' ',
  );

interface FormatFieldsProps {
  value: ValueFormat | undefined;
  onChange: (format: ValueFormat) => void;
}

/** Style, currency and decimal places. */
export function FormatFields({ value: format = { style: 'number' }, onChange }: FormatFieldsProps) {
  const { t } = useTranslation('editor');
  const { formatValue } = useFormatters();
  const localCurrency = useLocales()[0].currencyCode ?? 'USD';
  const currency = format.currency ?? localCurrency;
  const changeFormat = (changes: Partial<ValueFormat>) => onChange({ ...format, ...changes });

  return (
    <>
      <SegmentedField
        label={t('options.format')}
        options={FORMAT_STYLES.map((value) => ({ value, label: t(`formatStyles.${value}`) }))}
        value={format.style}
        onChange={(style) => changeFormat({ style, currency: style === 'currency' ? currency : undefined })}
      />
      <FieldRow>
        {format.style === 'currency' && (
          <Select
            label={t('formatStyles.currency')}
            options={[...new Set([localCurrency, currency, ...COMMON_CURRENCIES])].map((value) => ({
              value,
              label: value,
              description: formatValue(EXAMPLE_AMOUNT, { style: 'currency', currency: value }),
            }))}
            value={currency}
            onChange={(value) => changeFormat({ currency: value })}
          />
        )}
        <Select
          label={t('options.decimals')}
          options={[undefined, ...DECIMAL_COUNTS].map((value) => ({
            value,
            label: value?.toString() ?? t('options.automatic'),
          }))}
          value={format.decimals}
          onChange={(decimals) => changeFormat({ decimals })}
        />
      </FieldRow>
    </>
  );
}
