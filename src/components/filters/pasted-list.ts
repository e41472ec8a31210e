import { MAX_CELL_LENGTH } from '@core/common/limits';
import type { CellValue, Field } from '@core/datasets/fields';

/** The first that occurs separates the entries, so a column of names such as "Smith, Jo" stays whole. */
const TEXT_SEPARATORS = [/[\r\n\t]/, /;/, /,/];
const NUMBER_SEPARATOR = /[\s;,]/;
/** A spreadsheet's cell such as "1,001". In a column of these, a comma separates no entries. */
const GROUPED_INTEGER = /^\d{1,3}(,\d{3})*$/;
const TRAILING_SEPARATOR = /[,;]$/;
const ENCLOSING_QUOTES = /^(["'])(.*)\1$/;

function splitNumbers(text: string): string[] {
  const lines = text.split(/\s*\n\s*/);
  const isFormattedColumn = lines.length > 1 && lines.every((line) => GROUPED_INTEGER.test(line));
  return isFormattedColumn ? lines.map((line) => line.replace(/,/g, '')) : text.split(NUMBER_SEPARATOR);
}

function splitTexts(text: string): string[] {
  const separator = TEXT_SEPARATORS.find((pattern) => pattern.test(text));
  return separator ? text.split(separator) : [text];
}

/** The distinct entries of a list that was copied from a spreadsheet, a mail or a query. */
export function parsePastedList(text: string, { type }: Field): string[] {
  const entries = (type === 'number' ? splitNumbers : splitTexts)(text.trim()).map((entry) =>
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
