import type { Formatters } from '@/i18n/use-formatters';
import { MAX_SEARCH_TERMS, type SearchTerm } from '@core/api/rows';

/** One term for each word, with the number and the date that it reads as in the user's language. */
export function parseSearchTerms(
  searchText: string,
  { parseNumber, parseDate }: Pick<Formatters, 'parseNumber' | 'parseDate'>,
): SearchTerm[] {
  return searchText
    .split(/\s+/)
    .filter((text) => text !== '')
    .slice(0, MAX_SEARCH_TERMS)
    .map((text) => ({ text, number: parseNumber(text), date: parseDate(text) }));
}
