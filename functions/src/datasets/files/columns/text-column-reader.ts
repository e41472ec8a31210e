import { MAX_CELL_LENGTH } from '@core/common/limits';

import type { TargetField } from '../read-settings';
import { formatRawCell, type RawCell } from '../sources/row-source';
import { CellList, type ReadColumn } from './read-column';

/** Repeated values share one string; past this count the column is mostly distinct and sharing gains nothing. */
const MAX_SHARED_VALUES = 10_000;
const PRINTABLE_ASCII = /^[ -~]*$/;

function composeText(rawText: string): string {
  // Fixed-width exports pad with NUL. Decomposed text is at most a few times its composed length.
  return rawText
    .replaceAll('\0', '')
    .trim()
    .slice(0, 4 * MAX_CELL_LENGTH + 1)
    .toWellFormed()
    .normalize('NFC');
}

export class TextColumnReader {
  private readonly values: string[] = [];
  private readonly sharedValues = new Map<string, string>();
  private readonly longCells = new CellList();

  constructor(private readonly field: TargetField) {}

  addCell(cell: RawCell): void {
    const rawText = formatRawCell(cell);
    this.values.push(this.sharedValues.get(rawText) ?? this.normalizeText(rawText));
  }

  resolveColumn(): ReadColumn {
    return {
      field: this.field,
      parsed: { type: 'text', values: this.values },
      distinctTexts:
        this.sharedValues.size < MAX_SHARED_VALUES ? new Set(this.sharedValues.values()) : undefined,
      problems: [
        {
          option: 'longCells',
          reason: 'cellTooLong',
          parameters: { limit: MAX_CELL_LENGTH },
          choices: ['shorten'],
          cells: this.longCells,
          cause: 'length',
        },
      ],
    };
  }

  private normalizeText(rawText: string): string {
    const text = PRINTABLE_ASCII.test(rawText) ? rawText.trim() : composeText(rawText);
    if (text.length > MAX_CELL_LENGTH) {
      this.longCells.addCell(this.values.length, text);
      return `${text.slice(0, MAX_CELL_LENGTH - 1).replace(/\p{Surrogate}$/u, '')}…`;
    }
    if (this.sharedValues.size < MAX_SHARED_VALUES) this.sharedValues.set(rawText, text);
    return text;
  }
}
