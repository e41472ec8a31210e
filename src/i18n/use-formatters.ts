import { use } from 'react';

import type { Language } from '@core/common/languages';
import { JANUARY } from '@core/time/calendar';
import { createFormatters, type Formatters } from '@core/wording/formatters';

import { FiscalYearContext } from './fiscal-year-context';
import { i18n } from './i18n';
import { getLocaleTag, useLanguage } from './language-store';

export type { Formatters };

const cachedFormatters = new Map<string, Formatters>();

/** Returns the same object for the same arguments, since Intl formatters are slow to construct. */
export function getFormatters(language: Language, fiscalYearStartMonth = JANUARY): Formatters {
  const key = `${language}:${fiscalYearStartMonth}`;
  const formatters =
    cachedFormatters.get(key) ??
    createFormatters(
      { language, locale: getLocaleTag(language), fiscalYearStartMonth },
      i18n.getFixedT(language),
    );
  cachedFormatters.set(key, formatters);
  return formatters;
}

export function useFormatters(): Formatters {
  return getFormatters(useLanguage(), use(FiscalYearContext));
}
