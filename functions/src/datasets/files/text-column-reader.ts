import { DomainError } from '@core/errors/domain-error';
import { MAX_CELL_LENGTH } from '@core/common/limits';

import { formatRawCell, type RawCell } from './row-source';

/** Repeated values share one string; past this count the column is mostly distinct and sharing gains nothing. */
const MAX_SHARED_VALUES = 10_000;

export class TextColumnReader {
  readonly type = 'text';
  readonly values: string[] = [];
  private readonly sharedValues = new Map<string, string>();

  constructor(readonly name: string) {}

  addCell(cell: RawCell, rowNumber: number): void {
    const rawText = formatRawCell(cell);
    this.values.push(this.sharedValues.get(rawText) ?? this.normalizeText(rawText, rowNumber));
  }

  private normalizeText(rawText: string, rowNumber: number): string {
    // Fixed-width exports pad with NUL. Decomposed text is at most a few times its composed length.
    const text = rawText
      .replaceAll('\0', '')
      .trim()
      .slice(0, 4 * MAX_CELL_LENGTH + 1)
      .toWellFormed()
      .normalize('NFC');
    if (text.length > MAX_CELL_LENGTH) {
      throw new DomainError('cellTooLong', { row: rowNumber, column: this.name, limit: MAX_CELL_LENGTH });
    }
    if (this.sharedValues.size < MAX_SHARED_VALUES) this.sharedValues.set(rawText, text);
    return text;
  }
}
