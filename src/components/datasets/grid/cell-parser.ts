import type { Formatters } from '@/i18n/use-formatters';
import type { CellValue, FieldType } from '@core/datasets/fields';
import { MAX_CELL_LENGTH } from '@core/common/limits';

/** Returns undefined if `text` is not a value of `type`, and null if it is blank. */
export type CellParser = (text: string, type: FieldType) => CellValue | undefined;

export function createCellParser({ parseNumber, parseDate }: Formatters): CellParser {
  return (text, type) => {
    const trimmedText = text.trim();
    if (trimmedText === '') return null;
    if (trimmedText.length > MAX_CELL_LENGTH) return undefined;
    if (type === 'text') return trimmedText;
    if (type === 'date') return parseDate(trimmedText) ?? undefined;
    // A spreadsheet copies an amount as it is displayed.
    return parseNumber(trimmedText.replace(/[$€£¥]/, '')) ?? undefined;
  };
}

/** How a value of each type is typed in the user's language. */
export function createCellExamples({
  formatNumberInput,
  formatDateInput,
}: Formatters): Record<FieldType, string> {
  return { text: '', number: formatNumberInput(1234.5), date: formatDateInput('2026-12-31') };
}
