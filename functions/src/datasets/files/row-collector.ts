import { DomainError } from '@core/errors/domain-error';
import type { Field } from '@core/datasets/fields';
import type { FileQuestion, ReadOptions } from '@core/datasets/file-reading';
import { MAX_ROWS_PER_DATASET } from '@core/common/limits';

import type { ParsedColumn } from '../../engine/build-column';
import { createDateParser } from './date-text';
import { createNumberParser } from './number-text';
import type { ParsedRows } from './parsed-rows';
import type { RawCell } from './row-source';
import { TextColumnReader } from './text-column-reader';
import { ValueColumnReader } from './value-column-reader';

export interface ReadSettings {
  fields: readonly Field[];
  /** The workspace's zone, to which times with an offset are converted. */
  timeZone: string;
  options?: ReadOptions;
}

/** `rows` is provisional while there are questions. */
export interface ReadOutcome {
  rows: ParsedRows;
  questions: FileQuestion[];
}

/** Converts raw cells to their fields' types. Files and JSON rows both pass through it. */
export class RowCollector {
  private readonly readers: (TextColumnReader | ValueColumnReader)[];
  private readonly options: ReadOptions;
  private rowCount = 0;

  constructor({ fields, timeZone, options = {} }: ReadSettings) {
    const parseDate = createDateParser(timeZone);
    this.options = options;
    this.readers = fields.map(({ name, type }) => {
      if (type === 'text') return new TextColumnReader(name);
      return new ValueColumnReader(name, type, type === 'date' ? parseDate : createNumberParser());
    });
  }

  /** `cells` are in field order; a missing one is blank. */
  addRow(cells: (RawCell | undefined)[], rowNumber: number): void {
    this.rowCount += 1;
    if (this.rowCount > MAX_ROWS_PER_DATASET)
      throw new DomainError('fileTooManyRows', { limit: MAX_ROWS_PER_DATASET });
    this.readers.forEach((reader, fieldIndex) => {
      reader.addCell(cells[fieldIndex] ?? '', rowNumber);
    });
  }

  resolveRows(source: { skippedColumns: string[]; impliesDecimalPoint: boolean }): ReadOutcome {
    const valueReaders = this.readers.filter((reader) => reader.type !== 'text');
    const questions: FileQuestion[] = [];
    const columns = this.readers.map((reader): ParsedColumn => {
      if (reader.type === 'text') return { type: 'text', values: reader.values };
      const peers = valueReaders.filter((peer) => peer.type === reader.type);
      const resolved = reader.resolveValues(this.options, peers, source.impliesDecimalPoint);
      questions.push(...resolved.questions);
      return { type: reader.type, values: resolved.values };
    });
    return { rows: { rowCount: this.rowCount, columns, skippedColumns: source.skippedColumns }, questions };
  }
}
