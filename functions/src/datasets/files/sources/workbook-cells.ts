import { removeFloatResidue } from '@core/common/float-residue';
import { type EpochDay, LAST_DAY, MS_PER_DAY } from '@core/time/calendar';
import type { CellObject } from '@e965/xlsx';
import { LRUCache } from 'lru-cache';
import { format as applyFormat, getFormatInfo, isValidFormat, TOKEN_DURATION, tokenize } from 'numfmt';

import { findCurrency, PERCENT_UNIT } from '../cells/units';
import type { RawCell } from './row-source';

type NumberConverter = (value: number) => RawCell;
type FormatReader = (value: number, pattern: CellObject['z']) => RawCell;

const MS_PER_HOUR = MS_PER_DAY / 24;
/** Zeros with at most literals between them, as in 00000, 000-00-0000 and "INV-"0000. */
const PADDED_CODE_FORMAT = /^(?:"[^"]*"|\\.|[- ])*00(?:"[^"]*"|\\.|[- 0])*$/;
/** A hyphen between digits, as in a phone number. */
const HYPHENATED_CODE_FORMAT = /[#0]\\?-[#0]/;
/** Conditions, colours, padding and all sections but the first. */
const FORMAT_MODIFIERS = /\[[^\]]*\]|_.|;.*/g;
/** By BIFF error code. */
const ERROR_TEXTS: Partial<Record<number, string>> = {
  0x00: '#NULL!',
  0x07: '#DIV/0!',
  0x0f: '#VALUE!',
  0x17: '#REF!',
  0x1d: '#NAME?',
  0x24: '#NUM!',
  0x2a: '#N/A',
};

function dropResidue(value: number): number {
  // Most numbers have few decimals, and `removeFloatResidue` is slow.
  return Number.isInteger(value) || Math.round(value * 1e4) / 1e4 === value
    ? value
    : removeFloatResidue(value);
}

/** `YYYY-MM-DD HH:MM:SS`; undefined outside the calendar, where Excel shows a row of number signs. */
function formatSerial(serial: number, serialEpochDay: EpochDay): string | undefined {
  const day = serialEpochDay + serial;
  if (!(serial >= 0 && day < LAST_DAY + 1)) return undefined;
  // A serial date is a fraction of days, so midnight can arrive as 23:59:59.999.
  const epochMs = Math.round((day * MS_PER_DAY) / 1000) * 1000;
  return new Date(epochMs).toISOString().slice(0, 19).replace('T', ' ');
}

function createNumberConverter(pattern: string, serialEpochDay: EpochDay): NumberConverter {
  if (!isValidFormat(pattern)) return dropResidue;
  const { type, isDate, isPercent } = getFormatInfo(pattern);
  if (tokenize(pattern).some((token) => token.type === TOKEN_DURATION)) {
    return (days) => dropResidue(Math.round(days * MS_PER_DAY) / MS_PER_HOUR);
  }
  if (type === 'time') return (serial) => formatSerial(serial, serialEpochDay)?.slice(11) ?? '####';
  if (isDate) {
    const texts = new LRUCache<number, string>({
      max: 4_096,
      memoMethod: (serial) => {
        const text = formatSerial(serial, serialEpochDay) ?? '####';
        return type === 'date' ? text.replace(' 00:00:00', '') : text;
      },
    });
    // A formula that refers to a blank date gives zero.
    return (serial) => (serial === 0 ? '' : texts.memo(serial));
  }
  const example = applyFormat(pattern, 1);
  if (example.includes('%')) {
    // A quoted percent sign is shown beside the stored number, without scaling it.
    return (value) => ({ value: dropResidue(isPercent ? value : value / 100), unit: PERCENT_UNIT });
  }
  const unit = findCurrency(example)?.code;
  if (unit) return (value) => ({ value: dropResidue(value), unit });
  const section = pattern.replace(FORMAT_MODIFIERS, '');
  if (!PADDED_CODE_FORMAT.test(section) && !HYPHENATED_CODE_FORMAT.test(section)) return dropResidue;
  return (value) => (Number.isInteger(value) ? applyFormat(pattern, value).trim() : dropResidue(value));
}

/** Stands in for a built-in format that depends on Excel's locale: currencies, and East Asian times and dates. */
export function getLocaleFormat(formatId: number): string {
  if ([5, 6, 7, 8, 42, 44].includes(formatId)) return '$0';
  if (formatId === 32 || formatId === 33) return 'h:mm:ss';
  return (formatId >= 27 && formatId <= 36) || (formatId >= 50 && formatId <= 58) ? 'yyyy-mm-dd' : 'General';
}

/** Returns a function that gives a number as Excel shows it, except that it keeps all its digits and a date its time. */
export function createFormatReader(serialEpochDay: EpochDay): FormatReader {
  const convertersByPattern = new Map<CellObject['z'], NumberConverter>();
  return (value, pattern) => {
    let convert = convertersByPattern.get(pattern);
    if (!convert) {
      convert = createNumberConverter(String(pattern ?? 'General'), serialEpochDay);
      convertersByPattern.set(pattern, convert);
    }
    return convert(value);
  };
}

export function convertCell(cell: CellObject | undefined, readFormat: FormatReader): RawCell {
  if (!cell) return '';
  if (cell.t === 'n') return readFormat(Number(cell.v), cell.z);
  if (cell.t === 'b') return cell.v ? 'TRUE' : 'FALSE';
  if (cell.t === 'e') return ERROR_TEXTS[Number(cell.v)] ?? '#ERROR!';
  return String(cell.v ?? '').trim();
}
