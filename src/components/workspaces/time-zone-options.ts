import type { Language } from '@core/common/languages';
import timeZones from '@vvo/tzdb/raw-time-zones.json';
import { sort } from 'd3-array';
import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';

import type { Option } from '@/components/ui/option-sheet';

/** By ISO 3166 code: a country's name, or its name followed by its other names. */
const COUNTRY_NAMES: Record<Language, Record<string, string | string[]>> = {
  de: de.countries,
  en: en.countries,
  es: es.countries,
};

export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

/** Every zone with its country and largest cities. `currentZone` is listed even if it is an alias of another. */
export function listTimeZoneOptions(currentZone: string, language: Language): Option<string>[] {
  const options = timeZones.map(({ name, countryCode, countryName, mainCities, alternativeName }) => {
    const countryNames = [COUNTRY_NAMES[language][countryCode] ?? [], countryName].flat();
    return {
      value: name,
      label: formatTimeZone(name),
      description: [countryNames[0], mainCities.join(', ')].filter(Boolean).join(' · '),
      keywords: [...countryNames, alternativeName],
    };
  });
  const unlistedZones = [...new Set([currentZone, 'UTC'])].filter(
    (zone) => !options.some(({ value }) => value === zone),
  );
  return [
    ...unlistedZones.map((value) => ({ value, label: formatTimeZone(value) })),
    ...sort(options, ({ value }) => value),
  ];
}
