import { classifyCell } from '../cells/cell-type';
import {
  countFilledCells,
  formatRawCell,
  isFilled,
  type RawRow,
  type RowSource,
} from '../sources/row-source';
import type { Header } from './header';
import { isAdjoiningHeader, isHeaderOf, namesValuesOf } from './header-shape';

export interface Table {
  source: RowSource;
  header: Header;
  /** Everything below the header is read, also where another table seems to start. */
  isJoined: boolean;
}

/** One of the tables that are stacked in a sheet or a text. */
export interface TableOutline {
  headerRow: RawRow;
  title: string;
  /** At most two. */
  firstRows: RawRow[];
}

const MAX_TITLE_ROWS = 10;
const PAGE_NUMBER = /\b(page|seite|p[aá]gina)\b/i;

/** The text of a row that holds nothing else, in a table of several columns. */
export function getLoneText(row: RawRow, header: Header): string | undefined {
  if (header.names.length < 2 || (isFilled(row.cells[0]) && isFilled(row.cells[1]))) return undefined;
  if (countFilledCells(row) > 1) return undefined;
  const cell = row.cells.find(isFilled);
  return typeof cell === 'string' && classifyCell(cell) === 'text' ? cell : undefined;
}

function repeatsRow({ cells }: RawRow, headerRow: RawRow): boolean {
  return (
    headerRow.cells.length > 1 &&
    headerRow.cells.every((cell, index) => formatRawCell(cells[index] ?? '') === formatRawCell(cell))
  );
}

/**
 * Divides rows among tables. A table starts at names above values, if they are set apart or an adjoining header.
 * A repeat of the header starts one only under a title of its own, since joined files and pages repeat it too.
 */
class TableSplitter {
  readonly outlines: TableOutline[] = [];
  private isInSelectedTable = false;
  private previousRow: RawRow | undefined;
  private lastRowNumber = -Infinity;
  /** 2 in a file with a blank line after every row. */
  private minRowStep = Infinity;
  /** Lone texts, which are titles if a header follows them and data otherwise. */
  private pendingTitles: { row: RawRow; text: string }[] = [];
  /** Names, which are a header if values follow them. */
  private pendingHeader: RawRow | undefined;
  private readonly seenTitles = new Set<string>();

  constructor(
    private readonly table: Table,
    private readonly visit: (row: RawRow) => void,
  ) {}

  addRow(row: RawRow): void {
    const { header } = this.table;
    this.minRowStep = Math.min(this.minRowStep, row.rowNumber - this.lastRowNumber);
    this.lastRowNumber = row.rowNumber;
    this.resolvePendingHeader(row);
    if (row.rowNumber === header.rowNumber) {
      this.startTable(row);
      this.isInSelectedTable = true;
    }
    if (header.rows.some((headerRow) => headerRow.rowNumber === row.rowNumber)) return;
    if (header.rows.some((headerRow) => repeatsRow(row, headerRow))) return this.addRepeatedHeader(row);

    const text = getLoneText(row, header);
    if (text !== undefined) {
      this.pendingTitles.push({ row, text });
      if (this.pendingTitles.length > MAX_TITLE_ROWS) this.flushTitles(1);
    } else if (this.canStartTable(row)) this.pendingHeader = row;
    else this.addDataRow(row);
  }

  finishRows(): void {
    this.resolvePendingHeader(undefined);
    this.flushTitles();
  }

  private canStartTable(row: RawRow): boolean {
    const { previousRow } = this;
    if (!previousRow) return this.outlines.length === 0;
    const isSetApart = row.rowNumber > previousRow.rowNumber + this.minRowStep;
    if (!isSetApart) return isAdjoiningHeader(row, previousRow, this.outlines.at(-1)?.headerRow);
    return countFilledCells(row) > 1 && (!this.isInSelectedTable || namesValuesOf(row, previousRow));
  }

  private resolvePendingHeader(nextRow: RawRow | undefined): void {
    const row = this.pendingHeader;
    if (!row) return;
    this.pendingHeader = undefined;
    const isHeader = nextRow !== undefined && isHeaderOf(row, nextRow);
    if (!isHeader || (this.table.isJoined && this.isInSelectedTable)) this.addDataRow(row);
    if (isHeader) this.startTable(row);
  }

  private addRepeatedHeader(row: RawRow): void {
    const isPageHeading = (text: string) => this.seenTitles.has(text) || PAGE_NUMBER.test(text);
    const continuesTable =
      this.isInSelectedTable && this.pendingTitles.every(({ text }) => isPageHeading(text));
    if (continuesTable) this.pendingTitles = [];
    else this.startTable(row);
  }

  private startTable(headerRow: RawRow): void {
    const titles = this.pendingTitles.splice(0).map(({ text }) => text);
    for (const title of titles) this.seenTitles.add(title);
    this.outlines.push({ headerRow, title: titles.at(-1) ?? '', firstRows: [] });
    this.isInSelectedTable &&= this.table.isJoined;
    this.previousRow = undefined;
  }

  private addDataRow(row: RawRow): void {
    if (this.pendingTitles.length > 0) this.flushTitles();
    if (this.isInSelectedTable) this.visit(row);
    this.previousRow = row;
    const firstRows = this.outlines.at(-1)?.firstRows;
    if (firstRows && firstRows.length < 2) firstRows.push(row);
  }

  private flushTitles(count = Infinity): void {
    const titles = this.pendingTitles.splice(0, count);
    if (this.isInSelectedTable) for (const { row } of titles) this.visit(row);
  }
}

/** Visits the rows of `table`. Returns the outlines of all tables in its source, its own included. */
export function forEachDataRow(table: Table, visit: (row: RawRow) => void): TableOutline[] {
  const splitter = new TableSplitter(table, visit);
  table.source.forEachRow((row) => splitter.addRow(row));
  splitter.finishRows();
  return splitter.outlines;
}
