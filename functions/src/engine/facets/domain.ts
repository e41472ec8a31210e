import { BLANK_CODE, FIRST_VALUE_CODE, getDictionarySize } from '../dictionary';
import { filterCounted, listAllRows } from '../kernels/filter-rows';
import { hasBlanks } from '../scans';
import { type CodedColumn, countAllCodes, countCodes, type FieldRows } from './field-rows';

/** The values of a field that may be listed, whatever the filters. */
export interface Domain {
  /** Ascending. */
  codes: Int32Array;
  /** Those of the ascending `codes` that are in the domain. */
  filterCodes: (codes: Int32Array) => Int32Array;
  countFilledRows: () => number;
}

/** A dictionary holds only values that occur, so the rows are read only to look for a blank. */
function getWholeDomain(column: CodedColumn): Domain {
  const isBlankListed = hasBlanks(column);
  return {
    codes: listAllRows(getDictionarySize(column)).subarray(isBlankListed ? BLANK_CODE : FIRST_VALUE_CODE),
    filterCodes: (codes) => (!isBlankListed && codes[0] === BLANK_CODE ? codes.subarray(1) : codes),
    countFilledRows: () => column.codes.length - (isBlankListed ? countAllCodes(column)[BLANK_CODE]! : 0),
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
