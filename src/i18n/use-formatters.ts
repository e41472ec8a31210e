import { use } from 'react';

import { JANUARY } from '@core/time/calendar';
import { type CellValue, type FieldType, isDateType } from '@core/datasets/fields';
import type { Language } from '@core/common/languages';
import { areCodeValues } from '@/utils/code-values';
import { createNumberFormatters, NO_VALUE } from './number-format';

import { createDateFormatters } from './date-formatters';
import { createDateInputFormat } from './date-input';
import { FiscalYearContext } from './fiscal-year-context';
import { i18n } from './i18n';
import { getLocaleTag, useLanguage } from './language-store';

function createFormatters(language: Language, fiscalYearStartMonth: number) {
  const locale = getLocaleTag(language);
  const numberFormatters = createNumberFormatters(language, locale);
  const dateFormatters = createDateFormatters(locale, i18n.getFixedT(language), fiscalYearStartMonth);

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

const cachedFormatters = new Map<string, Formatters>();

/** Returns the same object for the same arguments, since Intl formatters are slow to construct. */
export function getFormatters(language: Language, fiscalYearStartMonth = JANUARY): Formatters {
  const key = `${language}:${fiscalYearStartMonth}`;
  const formatters = cachedFormatters.get(key) ?? createFormatters(language, fiscalYearStartMonth);
  cachedFormatters.set(key, formatters);
  return formatters;
}

export function useFormatters(): Formatters {
  return getFormatters(useLanguage(), use(FiscalYearContext));
}
