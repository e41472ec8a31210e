import { removeFloatResidue } from '@core/common/float-residue';
import { type EpochDay, LAST_DAY, MS_PER_DAY } from '@core/time/calendar';
import type { CellObject } from '@e965/xlsx';
import { format as applyFormat, getFormatInfo, isValidFormat, TOKEN_DURATION, tokenize } from 'numfmt';

import { findCurrency, PERCENT_UNIT } from '../cells/units';
import { type RawCell, UNCALCULATED_CELL } from './row-source';

type NumberConverter = (value: number) => RawCell;

const MS_PER_HOUR = MS_PER_DAY / 24;
/** Zeros with at most literals between them, as in 00000, 000-00-0000 and "INV-"0000. */
const PADDED_CODE_FORMAT = /^(?:"[^"]*"|\\.|[- ])*00(?:"[^"]*"|\\.|[- 0])*$/;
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
  return Number.isInteger(value) ? value : removeFloatResidue(value);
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
    return (serial) => {
      // A formula that refers to a blank date gives zero.
      if (serial === 0) return '';
      const text = formatSerial(serial, serialEpochDay) ?? '####';
      return type === 'date' ? text.replace(' 00:00:00', '') : text;
    };
  }
  const example = applyFormat(pattern, 1);
  if (example.includes('%')) {
    // A quoted percent sign is shown beside the stored number, without scaling it.
    return (value) => ({ value: dropResidue(isPercent ? value : value / 100), unit: PERCENT_UNIT });
  }
  const unit = findCurrency(example)?.code;
  if (unit) return (value) => ({ value: dropResidue(value), unit });
  if (!PADDED_CODE_FORMAT.test(pattern)) return dropResidue;
  return (value) => (Number.isInteger(value) ? applyFormat(pattern, value) : dropResidue(value));
}

/** Returns a function that gives a cell as Excel shows it, except that numbers keep all their digits and dates their time. */
export function createCellConverter(serialEpochDay: EpochDay): (cell: CellObject | undefined) => RawCell {
  const convertersByPattern = new Map<CellObject['z'], NumberConverter>();

  function convertNumber(value: number, pattern: CellObject['z']): RawCell {
    let convert = convertersByPattern.get(pattern);
    if (!convert) {
      convert = createNumberConverter(String(pattern ?? 'General'), serialEpochDay);
      convertersByPattern.set(pattern, convert);
    }
    return convert(value);
  }

  return (cell) => {
    if (!cell) return '';
    if (cell.t === 'n') return convertNumber(Number(cell.v), cell.z);
    if (cell.t === 'z') return cell.f === undefined ? '' : UNCALCULATED_CELL;
    if (cell.t === 'b') return cell.v ? 'TRUE' : 'FALSE';
    if (cell.t === 'e') return ERROR_TEXTS[Number(cell.v)] ?? '#ERROR!';
    return String(cell.v ?? '').trim();
  };
}
