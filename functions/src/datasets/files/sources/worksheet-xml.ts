// Reads the cells of an XLSX file (ECMA-376 part 1, 18.3.1.4). SheetJS takes several times as long for them, and
// holds an object for each.
import { DomainError } from '@core/errors/domain-error';
import { utils } from '@e965/xlsx';
import { decode, type GetAttributes, Parser } from 'saxen';

import { MAX_CELLS_PER_FILE, type RawCell, UNCALCULATED_CELL } from './row-source';
import { setCell, type SheetGrid } from './sheet-grid';

interface ElementVisitor {
  onOpen?(name: string, getAttributes: GetAttributes): void;
  /** Called at the end of each cell or shared string. `text` is undefined if it has no value element. */
  onValue(text: string | undefined): void;
}

const CHAR_CODE_A = 65;

function removePrefix(name: string): string {
  return name.length === 1 ? name : name.slice(name.indexOf(':') + 1);
}

/** saxen truncates code points beyond U+FFFF, such as those of emoji. */
function decodeEntity(entity: string): string {
  return entity.startsWith('&#') ? String.fromCodePoint(Number(`0${entity.slice(2, -1)}`)) : decode(entity);
}

function visitElements(part: Buffer, visitor: ElementVisitor): void {
  let text: string | undefined;
  let isInValue = false;
  let isInPhoneticRun = false;
  new Parser()
    .on('openTag', (qualifiedName, getAttributes) => {
      const name = removePrefix(qualifiedName);
      if (name === 'c' || name === 'si' || name === 'is') text = undefined;
      else if (name === 'rPh') isInPhoneticRun = true;
      isInValue = name === 'v' || (name === 't' && !isInPhoneticRun);
      if (isInValue) text ??= '';
      else visitor.onOpen?.(name, getAttributes);
    })
    .on('text', (value) => {
      if (isInValue)
        text = (text ?? '') + (value.includes('&') ? value.replace(/&#?\w+;/g, decodeEntity) : value);
    })
    .on('cdata', (value) => {
      if (isInValue) text = (text ?? '') + value;
    })
    .on('closeTag', (qualifiedName) => {
      const name = removePrefix(qualifiedName);
      isInValue = false;
      if (name === 'c' || name === 'si') visitor.onValue(text);
      else if (name === 'rPh') isInPhoneticRun = false;
    })
    // Without its skipped `t` attribute, a text cell would read as the index of its shared string.
    .on('warn', (error) => {
      throw error;
    })
    .parse(part.toString());
}

/** Control characters are written as `_x000D_`. */
function unescapeText(text = ''): string {
  return text
    .replace(/_x([\dA-Fa-f]{4})_/g, (_escape, hex: string) => String.fromCharCode(parseInt(hex, 16)))
    .replaceAll('\r\n', '\n')
    .trim();
}

/** 27 for `AB12`. */
function getColumnIndex(address: string): number {
  let columnNumber = 0;
  for (let index = 0; address.charCodeAt(index) >= CHAR_CODE_A; index++)
    columnNumber = 26 * columnNumber + address.charCodeAt(index) - CHAR_CODE_A + 1;
  return columnNumber - 1;
}

/** Reads the worksheets of one workbook, which share their strings, their styles and the limit on cells. */
export class WorksheetReader {
  private readonly sharedStrings: string[] = [];
  private spannedCellCount = 0;
  private hasFormulaResult = false;
  private hasMissingResult = false;
  /** Formula cells that store zero or empty text, until one stores anything else. */
  private readonly emptyResults: { row: RawCell[]; columnIndex: number }[] = [];

  constructor(
    sharedStringsPart: Buffer | undefined,
    private readonly convertNumber: (value: number, styleIndex: number) => RawCell,
  ) {
    if (sharedStringsPart)
      visitElements(sharedStringsPart, { onValue: (text) => this.sharedStrings.push(unescapeText(text)) });
  }

  readSheet(part: Buffer): SheetGrid {
    const { rows, merges }: SheetGrid = { rows: [], merges: [] };
    let [rowIndex, columnIndex, columnCount] = [-1, -1, 0];
    let attributes: ReturnType<GetAttributes> = {};
    let hasFormula = false;
    visitElements(part, {
      onOpen: (name, getAttributes) => {
        if (name === 'c') {
          attributes = getAttributes();
          columnIndex = attributes.r ? getColumnIndex(attributes.r) : columnIndex + 1;
          hasFormula = false;
        } else if (name === 'row') {
          rowIndex = Number(getAttributes().r ?? rowIndex + 2) - 1;
          if (!Number.isInteger(rowIndex) || rowIndex < 0 || rowIndex > MAX_CELLS_PER_FILE)
            throw new Error(`Row index ${rowIndex} is invalid`);
          columnIndex = -1;
        } else if (name === 'f') hasFormula = true;
        else if (name === 'mergeCell') merges.push(utils.decode_range(getAttributes().ref ?? ''));
      },
      onValue: (text) => {
        if (!text && !hasFormula) return;
        const row = (rows[rowIndex] ??= []);
        columnCount = Math.max(columnCount, columnIndex + 1);
        // A row is an array as long as its last column, so far-off values can cost gigabytes.
        if (this.spannedCellCount + Math.max(1, rows.length) * columnCount > MAX_CELLS_PER_FILE)
          throw new DomainError('fileTooManyCells', { limit: MAX_CELLS_PER_FILE });
        setCell(row, columnIndex, this.convertCell(text, attributes));
        if (!hasFormula || this.hasFormulaResult) return;
        this.hasMissingResult ||= text === undefined;
        if (text && text !== '0') this.hasFormulaResult = true;
        else this.emptyResults.push({ row, columnIndex });
      },
    });
    this.spannedCellCount += rows.length * columnCount;
    return { rows, merges };
  }

  /**
   * Some programs store zero or nothing as the result of every formula, and leave the calculation to Excel. Call
   * this after the last sheet, to mark those formulas as uncalculated.
   */
  clearPlaceholderResults(isCalculatedOnLoad: boolean): void {
    if (this.hasFormulaResult || !(isCalculatedOnLoad || this.hasMissingResult)) return;
    for (const { row, columnIndex } of this.emptyResults) row[columnIndex] = UNCALCULATED_CELL;
  }

  /** `text` is empty or undefined only in a formula cell. */
  private convertCell(text: string | undefined, { t: type, s: style }: ReturnType<GetAttributes>): RawCell {
    if (!text) return type === 'str' ? '' : UNCALCULATED_CELL;
    if (type === 'b') return text === '1' || text === 'true' ? 'TRUE' : 'FALSE';
    if (type === 'd') return text.replace(/(T00:00:00)?(\.\d+)?Z?$/, '');
    const value = Number(text);
    if (type === 's') {
      const sharedString = this.sharedStrings[value];
      if (sharedString === undefined) throw new Error(`Shared string ${value} does not exist`);
      return sharedString;
    }
    const isNumber = (type ?? 'n') === 'n' && Number.isFinite(value);
    return isNumber ? this.convertNumber(value, Number(style ?? 0)) : unescapeText(text);
  }
}
