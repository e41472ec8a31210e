import { MS_PER_DAY } from '@core/time/calendar';
import type { ErrorParameters } from '@core/errors/domain-error';
import { type FileQuestion, READ_OPTION_CHOICES, type ReadOptions } from '@core/datasets/file-reading';
import { MAX_MAGNITUDE } from '@core/common/limits';

import { describeCell } from './questions';
import { INVALID_READINGS, type Readings } from './readings';
import type { RawCell } from './row-source';

/** An index into `Readings`. */
type Convention = 0 | 1;

/** Not converted, because the number does not say whether it counts from 1900 or from 1904. */
const SERIAL_DATE = /^\d{5}([.,]\d+)?$/;

const QUESTIONS_BY_TYPE = {
  number: { option: 'decimalMark', ambiguous: 'numberAmbiguous', invalid: 'numberInvalid' },
  date: { option: 'dateOrder', ambiguous: 'dateAmbiguous', invalid: 'dateInvalid' },
} as const;

/** Reads a number or date column in one pass, keeping both readings of an ambiguous cell until the end. */
export class ValueColumnReader {
  private readonly firstValues: number[] = [];
  /** Allocated at the first cell whose two readings differ. */
  private secondValues: number[] | undefined;
  /** By convention: the first cell that is valid under that convention only. */
  private readonly exclusiveCells: [ErrorParameters?, ErrorParameters?] = [];
  private ambiguousCell: ErrorParameters | undefined;
  private invalidCell: ErrorParameters | undefined;
  private hasAmbiguousComma = false;

  constructor(
    readonly name: string,
    readonly type: 'number' | 'date',
    private readonly parseText: (text: string) => Readings,
  ) {}

  addCell(cell: RawCell, rowNumber: number): void {
    const [first, second] = cell === '' ? INVALID_READINGS : this.readCell(cell);
    if (Object.is(first, second)) {
      if (Number.isNaN(first) && cell !== '') this.invalidCell ??= describeCell(rowNumber, this.name, cell);
    } else {
      this.secondValues ??= this.firstValues.slice();
      this.recordDifference([first, second], cell, rowNumber);
    }
    // Adding zero turns -0 into 0.
    this.firstValues.push(first + 0);
    this.secondValues?.push(second + 0);
  }

  /** `peers` are the file's columns of the same type, whose spelling settles what this column leaves open. */
  resolveValues(
    options: ReadOptions,
    peers: ValueColumnReader[],
    impliesDecimalPoint: boolean,
  ): { values: number[]; questions: FileQuestion[] } {
    const { option, ambiguous, invalid } = QUESTIONS_BY_TYPE[this.type];
    const questions: FileQuestion[] = [];
    let { invalidCell } = this;
    let values: number[];

    if (options[option]) {
      const isFirst = options[option] === READ_OPTION_CHOICES[option][0];
      invalidCell ??= this.exclusiveCells[isFirst ? 1 : 0];
      values = isFirst ? this.firstValues : (this.secondValues ?? this.firstValues);
    } else {
      const convention = this.inferConvention(peers, impliesDecimalPoint);
      if (convention === undefined && this.ambiguousCell) {
        questions.push({ option, reason: ambiguous, parameters: this.ambiguousCell });
      }
      values = this.mergeReadings(convention ?? 0);
    }

    if (invalidCell && !options.invalidValues) {
      const isSerialDate = this.type === 'date' && SERIAL_DATE.test(String(invalidCell.value));
      const reason = isSerialDate ? 'dateIsSerial' : invalid;
      questions.push({ option: 'invalidValues', reason, parameters: invalidCell });
    }
    return { values, questions };
  }

  private readCell(cell: RawCell): Readings {
    if (typeof cell === 'string') return this.parseText(cell);
    if (typeof cell === 'number') {
      return this.type === 'number' && Math.abs(cell) <= MAX_MAGNITUDE ? [cell, cell] : INVALID_READINGS;
    }
    const day = Math.floor(cell.getTime() / MS_PER_DAY);
    return this.type === 'date' && cell.getUTCFullYear() <= 9999 ? [day, day] : INVALID_READINGS;
  }

  private recordDifference([first, second]: Readings, cell: RawCell, rowNumber: number): void {
    if (Number.isNaN(first) || Number.isNaN(second)) {
      this.exclusiveCells[Number.isNaN(first) ? 1 : 0] ??= describeCell(rowNumber, this.name, cell);
    } else {
      this.ambiguousCell ??= describeCell(rowNumber, this.name, cell);
      this.hasAmbiguousComma ||= String(cell).includes(',');
    }
  }

  private inferConvention(peers: ValueColumnReader[], impliesDecimalPoint: boolean): Convention | undefined {
    for (const columns of [[this], peers]) {
      const usesFirst = columns.some((column) => column.exclusiveCells[0]);
      const usesSecond = columns.some((column) => column.exclusiveCells[1]);
      if (usesFirst && usesSecond) return undefined;
      if (usesFirst || usesSecond) return usesFirst ? 0 : 1;
    }
    return this.type === 'number' && impliesDecimalPoint && !this.hasAmbiguousComma ? 0 : undefined;
  }

  /** An ambiguous cell follows `convention`; any other takes the one reading that it has. */
  private mergeReadings(convention: Convention): number[] {
    const { firstValues, secondValues } = this;
    if (!secondValues) return firstValues;
    const [preferred, other] = convention === 0 ? [firstValues, secondValues] : [secondValues, firstValues];
    return preferred.map((value, index) => (Number.isNaN(value) ? (other[index] ?? NaN) : value));
  }
}
