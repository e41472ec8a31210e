import { MAX_MAGNITUDE } from '@core/common/limits';

import { INVALID_CELL, isMissingValueMarker, type ParsedCell, type Readings } from '../cells/readings';
import type { TargetField } from '../read-settings';
import { formatRawCell, type RawCell } from '../sources/row-source';
import { CellList } from './read-column';

/** Cells that are valid under the same conventions, and whose value depends on the convention. */
export interface Spelling {
  /** Indexes into `Readings`. */
  conventions: number[];
  cells: CellList;
}

/** Enough for the labels of every totals row, which stand in number and date columns too. */
const MAX_INVALID_TEXTS = 20_000;
/** The texts of a spelling show whether its cells are codes or amounts. */
const MAX_SPELLING_TEXTS = 200;
/** Decades of days. A column with more holds times, which repeat only in neighbouring rows. */
const MAX_CACHED_DATES = 10_000;

function addToList<Key>(lists: Map<Key, CellList>, key: Key, rowIndex: number, cell: RawCell): void {
  const list = lists.get(key) ?? new CellList();
  if (list.rowIndexes.length === 0) lists.set(key, list);
  list.addCell(rowIndex, cell);
}

/** Reads a number or date column in one pass, keeping every reading of an ambiguous cell until the end. */
export class ValueColumnReader {
  readonly invalidCells = new CellList(MAX_INVALID_TEXTS);
  readonly cellsByUnit = new Map<string, CellList>();
  readonly cellsByEntry = new Map<ParsedCell['entry'], CellList>();
  private readonly spellingsByKey = new Map<number, Spelling>();
  private readonly parsedDates = new Map<string, ParsedCell>();
  /** For each cell, its reading under the first convention that it is valid under. */
  private readonly values: number[] = [];
  /** Of the cells that are valid under several conventions: each reading in turn, by spelling. */
  private readonly alternatives = new Map<Spelling, number[]>();

  constructor(
    readonly field: TargetField,
    readonly type: 'number' | 'date',
    private readonly parseText: (text: string) => ParsedCell,
  ) {}

  get spellings(): Spelling[] {
    return [...this.spellingsByKey.values()];
  }

  addCell(cell: RawCell): void {
    const rowIndex = this.values.length;
    const { readings, unit, entry } = cell === '' ? INVALID_CELL : this.parseCell(cell);
    // A loop, because this runs for every cell and array callbacks box each number.
    let value = readings[0] ?? Number.NaN;
    let dependsOnConvention = false;
    for (let index = 1; index < readings.length; index++) {
      if (readings[index] !== value) dependsOnConvention = true;
      if (Number.isNaN(value)) value = readings[index]!;
    }
    // Adding zero turns -0 into 0.
    this.values.push(value + 0);
    if (Number.isNaN(value)) {
      if (cell !== '' && !isMissingValueMarker(formatRawCell(cell)))
        this.invalidCells.addCell(rowIndex, cell);
      return;
    }
    if (dependsOnConvention) this.addSpelling(readings, rowIndex, cell);
    if (unit) addToList(this.cellsByUnit, unit, rowIndex, cell);
    if (entry) addToList(this.cellsByEntry, entry, rowIndex, cell);
  }

  /** The values of a spelling's cells under one of its conventions. */
  getReadings(spelling: Spelling, convention: number): number[] {
    const { conventions, cells } = spelling;
    const alternatives = this.alternatives.get(spelling);
    const offset = conventions.indexOf(convention);
    return cells.rowIndexes.map(
      (rowIndex, index) =>
        (alternatives ? alternatives[index * conventions.length + offset] : this.values[rowIndex]) ?? NaN,
    );
  }

  /** A cell follows `convention` if it is valid under it; any other keeps the reading that it has. */
  applyConvention(convention: number): number[] {
    for (const spelling of this.alternatives.keys()) {
      if (!spelling.conventions.includes(convention)) continue;
      const readings = this.getReadings(spelling, convention);
      spelling.cells.rowIndexes.forEach(
        (rowIndex, index) => (this.values[rowIndex] = (readings[index] ?? NaN) + 0),
      );
    }
    return this.values;
  }

  private parseDate(text: string): ParsedCell {
    const cached = this.parsedDates.get(text);
    if (cached) return cached;
    const parsed = this.parseText(text);
    if (this.parsedDates.size === MAX_CACHED_DATES) this.parsedDates.clear();
    this.parsedDates.set(text, parsed);
    return parsed;
  }

  private parseCell(cell: RawCell): ParsedCell {
    if (this.type === 'date') return this.parseDate(formatRawCell(cell));
    if (typeof cell === 'string') return this.parseText(cell);
    const value = typeof cell === 'number' ? cell : cell.value;
    if (Math.abs(value) > MAX_MAGNITUDE) return INVALID_CELL;
    return typeof cell === 'number' ? { readings: [value] } : { readings: [value], unit: cell.unit };
  }

  private addSpelling(readings: Readings, rowIndex: number, cell: RawCell): void {
    // 03/03/2026 is listed apart from 03/04/2026, so that a question quotes only what is ambiguous.
    let key = readings[0] === readings[1] ? 1 : 0;
    for (let index = 0; index < readings.length; index++)
      key = 2 * key + (Number.isNaN(readings[index]) ? 0 : 1);
    let spelling = this.spellingsByKey.get(key);
    if (!spelling) {
      const conventions = readings.flatMap((reading, convention) =>
        Number.isNaN(reading) ? [] : convention,
      );
      spelling = { conventions, cells: new CellList(MAX_SPELLING_TEXTS) };
      this.spellingsByKey.set(key, spelling);
      if (conventions.length > 1) this.alternatives.set(spelling, []);
    }
    spelling.cells.addCell(rowIndex, cell);
    if (spelling.conventions.length > 1) {
      this.alternatives.get(spelling)?.push(...readings.filter((reading) => !Number.isNaN(reading)));
    }
  }
}
