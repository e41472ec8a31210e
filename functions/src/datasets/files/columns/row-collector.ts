import { getCapacity } from '../../../memory/capacity';
import { createDateParser } from '../cells/date-text';
import { parseNumberText } from '../cells/number-text';
import { findHeaderZone } from '../cells/zone-text';
import type { QuestionLog } from '../questions';
import type { TargetField } from '../read-settings';
import { type RawCell, type RowSource, UNCALCULATED_CELL } from '../sources/row-source';
import { CellList, checkRowCount, type ReadColumn } from './read-column';
import { resolveValueColumn } from './resolve-values';
import { TextColumnReader } from './text-column-reader';
import { ValueColumnReader } from './value-column-reader';

export interface ColumnTarget {
  field: TargetField;
  /** The index of the field's cell in each row, or -1. */
  columnIndex: number;
  /** The column's title in the file, which may name a time zone. */
  title: string;
}

type SourceTraits = Pick<RowSource, 'impliesDecimalPoint' | 'serialEpochDay'>;

/** Totals rows are collected too before they are left out, so a full dataset's file has more rows. */
const TOTALS_ALLOWANCE = 1.1;

function createReader({ field, title }: ColumnTarget, { serialEpochDay }: SourceTraits, timeZone: string) {
  if (field.type === 'text') return new TextColumnReader(field);
  if (field.type === 'number') return new ValueColumnReader(field, 'number', parseNumberText);
  return new ValueColumnReader(
    field,
    'date',
    createDateParser(timeZone, {
      headerZone: findHeaderZone(title),
      serialEpochDay,
      keepsTime: field.type === 'datetime',
    }),
  );
}

/** Converts raw cells to their fields' types. Files, pasted cells and JSON rows all pass through it. */
export class RowCollector {
  readonly rowNumbers: number[] = [];
  private readonly maxRowCount = Math.ceil(getCapacity().maxDatasetRows * TOTALS_ALLOWANCE);
  private readonly columns;

  constructor(
    targets: ColumnTarget[],
    private readonly source: SourceTraits,
    timeZone: string,
  ) {
    this.columns = targets.map((target) => ({
      columnIndex: target.columnIndex,
      reader: createReader(target, source, timeZone),
      uncalculatedCells: new CellList(),
    }));
  }

  addRow(cells: (RawCell | undefined)[], rowNumber: number): void {
    const rowIndex = this.rowNumbers.push(rowNumber) - 1;
    if (rowIndex > this.maxRowCount) checkRowCount(rowIndex);
    for (const { columnIndex, reader, uncalculatedCells } of this.columns) {
      const cell = columnIndex === -1 ? '' : (cells[columnIndex] ?? '');
      if (cell === UNCALCULATED_CELL) uncalculatedCells.addCell(rowIndex, '');
      reader.addCell(cell === UNCALCULATED_CELL ? '' : cell);
    }
  }

  resolveColumns(log: QuestionLog): ReadColumn[] {
    const readers = this.columns
      .map(({ reader }) => reader)
      .filter((reader) => reader instanceof ValueColumnReader);
    const context = {
      readers,
      log,
      rowNumbers: this.rowNumbers,
      impliesDecimalPoint: this.source.impliesDecimalPoint,
    };
    return this.columns.map(({ reader, uncalculatedCells }) => {
      const column =
        reader instanceof ValueColumnReader ? resolveValueColumn(reader, context) : reader.resolveColumn();
      column.problems?.push({
        option: 'invalidValues',
        reason: 'formulaUncalculated',
        choices: ['blank'],
        cells: uncalculatedCells,
        cause: 'formula',
      });
      return column;
    });
  }
}
