import type { FileQuestion } from '@core/datasets/file-reading';
import { DomainError } from '@core/errors/domain-error';

import type { ParsedColumn } from '../../../engine/build-column';
import { getCapacity } from '../../../memory/capacity';
import { MAX_LISTED_ROWS, type QuestionDraft, type QuestionLog, quoteText } from '../questions';
import type { TargetField } from '../read-settings';
import { formatRawCell, type RawCell } from '../sources/row-source';

/** Cells of one column that share a trait. Only the first `maxTextCount` keep their text. */
export class CellList {
  readonly rowIndexes: number[] = [];
  readonly texts = new Map<number, string>();

  constructor(private readonly maxTextCount = MAX_LISTED_ROWS) {}

  addCell(rowIndex: number, cell: RawCell): void {
    this.rowIndexes.push(rowIndex);
    if (this.texts.size >= this.maxTextCount) return;
    this.texts.set(
      rowIndex,
      quoteText(typeof cell === 'object' ? `${cell.value} ${cell.unit}` : formatRawCell(cell)),
    );
  }
}

type ListedCells = Pick<CellList, 'rowIndexes' | 'texts'>;

export function mergeCellLists(lists: CellList[]): ListedCells {
  return {
    rowIndexes: lists.flatMap(({ rowIndexes }) => rowIndexes).sort((left, right) => left - right),
    texts: new Map(lists.flatMap(({ texts }) => [...texts])),
  };
}

/** Cells that cannot be stored as they are. They are asked about unless their rows are left out. */
export interface CellProblem extends Pick<QuestionDraft, 'option' | 'reason' | 'choices' | 'parameters'> {
  cells: ListedCells;
  /** What the cells have in common. Without it, an answer covers only their texts. */
  cause?: string;
}

export interface ReadColumn {
  field: TargetField;
  parsed: ParsedColumn;
  /** The currency code or `%` that the column's numbers carry. */
  unit?: string;
  /** Of a text column that has few enough of them. */
  distinctTexts?: Set<string>;
  /** Of a number or date column: by row index, the texts that are not of its type. */
  invalidTexts?: Map<number, string>;
  problems?: CellProblem[];
}

export function checkRowCount(rowCount: number): void {
  const limit = getCapacity().maxDatasetRows;
  if (rowCount > limit) throw new DomainError('fileTooManyRows', { limit });
}

export function describeCells(
  column: string,
  { rowIndexes, texts }: ListedCells,
  rowNumbers: number[],
): Pick<FileQuestion, 'parameters' | 'count' | 'rows'> {
  const rows = rowIndexes
    .slice(0, MAX_LISTED_ROWS)
    .map((rowIndex) => ({ row: rowNumbers[rowIndex] ?? 0, text: texts.get(rowIndex) ?? '' }));
  return {
    parameters: { row: rows[0]?.row ?? 0, column, value: rows[0]?.text ?? '' },
    count: rowIndexes.length,
    rows,
  };
}

/** Asks one question for each of the column's problems, and blanks the values that are not to be kept. */
export function askAboutCells(
  { field, parsed, problems = [] }: ReadColumn,
  rowNumbers: number[],
  omittedRowIndexes: Set<number>,
  log: QuestionLog,
): void {
  for (const { cells, cause, ...draft } of problems) {
    const rowIndexes = cells.rowIndexes.filter((rowIndex) => !omittedRowIndexes.has(rowIndex));
    if (rowIndexes.length === 0) continue;
    const description = describeCells(field.name, { rowIndexes, texts: cells.texts }, rowNumbers);
    const causes = cause ? [cause] : new Set(rowIndexes.map((rowIndex) => cells.texts.get(rowIndex) ?? ''));
    const choice = log.askQuestion({
      ...draft,
      ...description,
      parameters: { ...description.parameters, ...draft.parameters },
      subjects: [...causes].map((text) => JSON.stringify([field.id ?? field.name, draft.reason, text])),
    });
    if (choice !== 'keep' && parsed.type !== 'text')
      for (const rowIndex of rowIndexes) parsed.values[rowIndex] = NaN;
  }
}

export function selectRows(
  { field, parsed, unit, distinctTexts }: ReadColumn,
  rowIndexes: number[],
): ReadColumn {
  const selected: ParsedColumn =
    parsed.type === 'text'
      ? { type: parsed.type, values: rowIndexes.map((rowIndex) => parsed.values[rowIndex] ?? '') }
      : { type: parsed.type, values: rowIndexes.map((rowIndex) => parsed.values[rowIndex] ?? NaN) };
  return { field, parsed: selected, unit, distinctTexts };
}
