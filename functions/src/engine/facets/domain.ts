import { BLANK_CODE, FIRST_VALUE_CODE } from '../dictionary';
import { filterCounted, listAllRows } from '../kernels/filter-rows';
import { memoizeByColumn } from '../memoize';
import { type CodedColumn, countAllCodes, countCodes, type FieldRows, getCodeCount } from './field-rows';

/** The values of a field that may be listed, whatever the filters. */
export interface Domain {
  /** Ascending. */
  codes: Int32Array;
  /** Those of `codes` that are in the domain. */
  filterCodes: (codes: Int32Array) => Int32Array;
  countFilledRows: () => number;
}

const findBlanks = memoizeByColumn(({ codes }: CodedColumn) => ({ hasBlanks: codes.includes(BLANK_CODE) }));

/** A dictionary holds only values that occur, so the rows are read only to look for a blank. */
function getWholeDomain(column: CodedColumn): Domain {
  const { hasBlanks } = findBlanks(column);
  return {
    codes: listAllRows(getCodeCount(column)).subarray(hasBlanks ? BLANK_CODE : FIRST_VALUE_CODE),
    filterCodes: (codes) =>
      !hasBlanks && codes.includes(BLANK_CODE) ? codes.filter((code) => code !== BLANK_CODE) : codes,
    countFilledRows: () => column.codes.length - (hasBlanks ? countAllCodes(column)[BLANK_CODE]! : 0),
  };
}

export function getDomain({ column, domainRows }: FieldRows<CodedColumn>): Domain {
  if (!domainRows) return getWholeDomain(column);
  const counts = countCodes(column, domainRows);
  return {
    codes: filterCounted(listAllRows(counts.length), counts),
    filterCodes: (codes) => filterCounted(codes, counts),
    countFilledRows: () => domainRows.length - counts[BLANK_CODE]!,
  };
}
