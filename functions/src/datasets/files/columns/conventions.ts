import { READ_OPTION_CHOICES } from '@core/datasets/file-reading';
import { MS_PER_DAY } from '@core/time/calendar';
import { extent } from 'd3-array';

import { suggestsCode, suggestsMeasure } from '../cells/column-names';
import { findCurrency } from '../cells/units';
import type { QuestionLog } from '../questions';
import { type CellList, describeCells, mergeCellLists } from './read-column';
import type { Spelling, ValueColumnReader } from './value-column-reader';

export interface ColumnContext {
  /** The file's number and date columns, whose spelling settles what one of them leaves open. */
  readers: ValueColumnReader[];
  impliesDecimalPoint: boolean;
  rowNumbers: number[];
  log: QuestionLog;
}

const QUESTIONS_BY_TYPE = {
  number: { option: 'decimalMark', reason: 'numberAmbiguous' },
  date: { option: 'dateOrder', reason: 'dateAmbiguous' },
} as const;

const YEAR_FIRST = READ_OPTION_CHOICES.dateOrder.indexOf('ymd');
const PERIOD_CODE = /^\d{1,3}\.(19|20)\d\d$|^(19|20)\d\d\.\d{1,3}$/;
export const OUTLINE_CODE = /^[1-9]\d?\.\d\d?$/;
/** Amounts in these are written with a decimal point wherever the separator is a comma. */
const POINT_UNITS = ['USD', 'GBP', '%'];

function listTexts(spellings: Spelling[]): string[] {
  return spellings.flatMap(({ cells }) => [...cells.texts.values()]);
}

/** The conventions under which all of `spellings` are valid. */
function findSharedConventions(spellings: Spelling[], candidates: number[]): number[] {
  return candidates.filter((convention) =>
    spellings.every(({ conventions }) => conventions.includes(convention)),
  );
}

function measureDates(reader: ValueColumnReader, convention: number) {
  const [first = 0, last = 0] = extent(
    reader.spellings.flatMap((spelling) => reader.getReadings(spelling, convention)),
  );
  const today = Date.now() / MS_PER_DAY;
  const distance = Math.max(Math.abs(first - today), Math.abs(last - today));
  return { span: last - first, distance, isFuture: first > today };
}

/**
 * Nearly every `25.03.26` could also start with its year. That is no second meaning if it scatters the dates
 * over more time and further from the present.
 */
function isYearFirstPlausible(reader: ValueColumnReader, otherConvention: number): boolean {
  const [yearFirst, other] = [measureDates(reader, YEAR_FIRST), measureDates(reader, otherConvention)];
  // A leap day can lengthen an otherwise equal span.
  const isAsCompact = other.isFuture ? yearFirst.span <= other.span + 1 : yearFirst.span < other.span;
  return (isAsCompact && other.span > 0) || yearFirst.distance <= other.distance;
}

/** `10.2026`, `1.10` and `4000.10` are valid with a decimal point only, but periods, positions and accounts look the same. */
function showsConvention(peer: ValueColumnReader, isPointLikely: boolean): boolean {
  if (peer.type === 'date') return true;
  const { name } = peer.field;
  const texts = listTexts(peer.spellings.filter(({ conventions }) => conventions.length === 1));
  if (suggestsMeasure(name)) return true;
  if (suggestsCode(name) || texts.every((text) => PERIOD_CODE.test(text))) return false;
  const hasFixedWidth =
    texts.length > 1 && texts.every((text) => /^\d+\.\d+$/.test(text) && text.length === texts[0]?.length);
  return isPointLikely || !(hasFixedWidth || texts.every((text) => OUTLINE_CODE.test(text)));
}

/** The conventions that the column's own cells allow, narrowed by those of its peers. */
function inferConventions(
  reader: ValueColumnReader,
  { readers, impliesDecimalPoint }: ColumnContext,
): number[] {
  let conventions = findSharedConventions(reader.spellings, [0, 1, YEAR_FIRST]);
  const [firstConvention] = conventions;
  // The column mixes spellings, so no other cell says how an ambiguous one is meant.
  if (firstConvention === undefined) return [0, 1];
  if (conventions.includes(YEAR_FIRST) && !isYearFirstPlausible(reader, firstConvention)) {
    conventions = conventions.filter((convention) => convention !== YEAR_FIRST);
  }
  if (conventions.length === 1) return conventions;

  const isPointLikely =
    impliesDecimalPoint && listTexts(reader.spellings).every((text) => text.includes(','));
  const peers = readers.filter((peer) => peer.type === reader.type && showsConvention(peer, isPointLikely));
  const shared = findSharedConventions(
    peers.flatMap(({ spellings }) => spellings),
    conventions,
  );
  return shared.length > 0 ? shared : conventions;
}

function findAmbiguousSpellings(reader: ValueColumnReader, conventions: number[]): Spelling[] {
  return reader.spellings.filter((spelling) => {
    const rivals = spelling.conventions.filter((convention) => conventions.includes(convention));
    if (rivals.length < 2) return false;
    const [first = [], ...others] = rivals.map((convention) => reader.getReadings(spelling, convention));
    return others.some((values) => values.some((value, index) => value !== first[index]));
  });
}

/** True for `1,250`, for `1.250 €`, and for `1.250` beside a plain `900`, which no count of decimals explains. */
function isDecimalPointDoubtful(reader: ValueColumnReader): boolean {
  const texts = listTexts(reader.spellings);
  if (texts.some((text) => text.includes(','))) return true;
  const units = [...reader.cellsByUnit.keys(), findCurrency(reader.field.name)?.code];
  if (units.some((unit) => unit !== undefined && !POINT_UNITS.includes(unit))) return true;
  if (texts.length < 2 || !texts.some((text) => text.endsWith('0'))) return false;
  const markedRowIndexes = new Set(reader.spellings.flatMap(({ cells }) => cells.rowIndexes));
  return reader
    .applyConvention(0)
    .some(
      (value, rowIndex) => Math.abs(value) >= 10 && Math.abs(value) < 1000 && !markedRowIndexes.has(rowIndex),
    );
}

/**
 * Settles the decimal mark or the date order of a column. Returns its values, and the cells that contradict an
 * option that was set for the whole file.
 */
export function resolveConvention(
  reader: ValueColumnReader,
  context: ColumnContext,
): { values: number[]; contradictingCells: CellList[] } {
  const { log, rowNumbers, impliesDecimalPoint } = context;
  const { option, reason } = QUESTIONS_BY_TYPE[reader.type];
  const names: readonly string[] = READ_OPTION_CHOICES[option];
  const { spellings } = reader;
  const forced = names.indexOf(log.options[option] ?? '');
  // `ymd` says nothing about a column whose years have four digits.
  const isForced =
    forced === YEAR_FIRST ? spellings.some(({ conventions }) => conventions.includes(forced)) : forced !== -1;

  const conventions = isForced ? [...names.keys()] : inferConventions(reader, context);
  const ambiguousSpellings = findAmbiguousSpellings(reader, conventions);
  let convention = isForced ? forced : (conventions[0] ?? 0);
  if (ambiguousSpellings.length > 0) {
    const isNumber = reader.type === 'number';
    const choice = log.askQuestion({
      option,
      reason,
      ...describeCells(
        reader.field.name,
        mergeCellLists(ambiguousSpellings.map(({ cells }) => cells)),
        rowNumbers,
      ),
      choices: names.filter((_name, index) => conventions.includes(index)),
      // A file with another separator comes from another program, whose decimal mark may differ.
      subjects: isNumber ? [String(impliesDecimalPoint)] : [],
      defaultChoice: isNumber && impliesDecimalPoint && !isDecimalPointDoubtful(reader) ? 'point' : undefined,
    });
    if (choice) convention = names.indexOf(choice);
  }

  const contradictingCells = spellings
    .filter((spelling) => isForced && !spelling.conventions.includes(convention))
    .map(({ cells }) => cells);
  return { values: reader.applyConvention(convention), contradictingCells };
}
