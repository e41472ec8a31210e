import { type CellValue, type FieldType, isDateType } from '@core/datasets/fields';
import type { Language } from '@core/common/languages';
import { areCodeValues } from '@/utils/code-values';
import { createNumberFormatters, NO_VALUE } from './number-format';

import { createDateFormatters } from './date-formatters';
import { createDateInputFormat } from './date-input';
import { i18n } from './i18n';
import { getLocaleTag, useLanguage } from './language-store';

function createFormatters(language: Language) {
  const locale = getLocaleTag(language);
  const numberFormatters = createNumberFormatters(language, locale);
  const dateFormatters = createDateFormatters(locale, i18n.getFixedT(language));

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

const formattersByLanguage = new Map<Language, Formatters>();

/** Returns the same object for the same language, since Intl formatters are slow to construct. */
export function getFormatters(language: Language): Formatters {
  const formatters = formattersByLanguage.get(language) ?? createFormatters(language);
  formattersByLanguage.set(language, formatters);
  return formatters;
}

export function useFormatters(): Formatters {
  return getFormatters(useLanguage());
}
