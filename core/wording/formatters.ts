import type { TFunction } from 'i18next';

import type { Language } from '../common/languages';
import { areCodeValues } from '../datasets/code-values';
import { type CellValue, type FieldType, isDateType } from '../datasets/fields';
import { createDateFormatters } from './date-formatters';
import { createDateInputFormat } from './date-input';
import { createNumberFormatters, NO_VALUE } from './number-format';

interface FormatterSettings {
  language: Language;
  /** A regional variant of `language`, such as de-CH. */
  locale: string;
  fiscalYearStartMonth: number;
}

export function createFormatters(
  { language, locale, fiscalYearStartMonth }: FormatterSettings,
  t: TFunction,
) {
  const numberFormatters = createNumberFormatters(language, locale);
  const dateFormatters = createDateFormatters(locale, t, fiscalYearStartMonth);

  /** With `fieldName`, an id or a year gets no thousands separator. */
  function formatCell(value: CellValue, type: FieldType, fieldName?: string): string {
    if (value === null) return NO_VALUE;
    if (typeof value === 'number') {
      const isCode = fieldName !== undefined && areCodeValues(fieldName, [value]);
      return isCode ? numberFormatters.formatCode(value) : numberFormatters.formatNumber(value);
    }
    return isDateType(type) ? dateFormatters.formatExactDate(value) : value;
  }

  return { ...numberFormatters, ...dateFormatters, ...createDateInputFormat(locale), formatCell, locale };
}

export type Formatters = ReturnType<typeof createFormatters>;
