import { MAX_CELL_LENGTH } from '@core/common/limits';
import type { CellValue, Field } from '@core/datasets/fields';

/** The first that occurs separates the entries, so a column of names such as "Smith, Jo" stays whole. */
const TEXT_SEPARATORS = [/[\r\n\t]/, /;/, /,/];
const NUMBER_SEPARATOR = /[\s;,]/;
const TRAILING_SEPARATOR = /[,;]$/;
const ENCLOSING_QUOTES = /^(["'])(.*)\1$/;

/** The distinct entries of a list that was copied from a spreadsheet, a mail or a query. */
export function parsePastedList(text: string, { type }: Field): string[] {
  const separator =
    type === 'number' ? NUMBER_SEPARATOR : TEXT_SEPARATORS.find((pattern) => pattern.test(text.trim()));
  const entries = (separator ? text.split(separator) : [text]).map((entry) =>
    entry
      .trim()
      .replace(TRAILING_SEPARATOR, '')
      .replace(ENCLOSING_QUOTES, '$2')
      .trim()
      .slice(0, MAX_CELL_LENGTH),
  );
  return [...new Set(entries)].filter((entry) => entry !== '');
}

/** The values that `entries` spell exactly. They are sorted as picked values are, to find the same cached results. */
export function toEntryValues(entries: readonly string[], { type }: Field): CellValue[] {
  const values = type === 'number' ? entries.map(Number).filter(Number.isFinite) : entries;
  return [...new Set<CellValue>(values)].sort();
}
