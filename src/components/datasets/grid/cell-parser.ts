import type { Formatters } from '@/i18n/use-formatters';
import { MAX_CELL_LENGTH } from '@core/common/limits';
import { type CellValue, type FieldType, isDateType } from '@core/datasets/fields';

/** Returns undefined if `text` is not a value of `type`, and null if it is blank. */
export type CellParser = (text: string, type: FieldType) => CellValue | undefined;

/** A year with a leading zero is a slip, except in the date that some systems export for "none". */
const MISTYPED_YEAR = /^0(?!001-01-01)/;

export function createCellParser({
  parseNumber,
  parseDate,
  parseDateTime,
}: Pick<Formatters, 'parseNumber' | 'parseDate' | 'parseDateTime'>): CellParser {
  return (text, type) => {
    const trimmedText = text.trim();
    if (trimmedText === '') return null;
    if (trimmedText.length > MAX_CELL_LENGTH) return undefined;
    if (type === 'text') return trimmedText;
    if (isDateType(type)) {
      const isoDate = (type === 'date' ? parseDate : parseDateTime)(trimmedText);
      return isoDate === null || MISTYPED_YEAR.test(isoDate) ? undefined : isoDate;
    }
    // An exponent, unlike a division, makes 8.2% exactly 0.082.
    return parseNumber(trimmedText.replace(/[$€£¥]/, '').replace(/%$/, 'e-2')) ?? undefined;
  };
}

/** How a value of each type is typed in the user's language. */
export function createCellExamples({
  formatNumberInput,
  formatDateInput,
}: Formatters): Record<FieldType, string> {
  return {
    text: '',
    number: formatNumberInput(1234.5),
    date: formatDateInput('2026-12-31'),
    datetime: formatDateInput('2026-12-31 14:30:00'),
  };
}
