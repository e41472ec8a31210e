import { BLANK_CODE, getDictionarySize } from '../dictionary';
import { filterCounted, listAllRows } from '../kernels/filter-rows';
import { hasBlanks } from '../scans';
import { type CodedColumn, countAllCodes, countCodes, type FieldRows } from './field-rows';

/** The values of a field that may be listed, whatever the filters. */
export interface Domain {
  /** Ascending. */
  listCodes: () => Int32Array;
  /** Those of the ascending `codes` that are in the domain. */
  filterCodes: (codes: Int32Array) => Int32Array;
  countFilledRows: () => number;
}

/** A dictionary holds only values that occur, so the rows are read only to look for a blank. */
function getWholeDomain(column: CodedColumn): Domain {
  const filterCodes = (codes: Int32Array) =>
    codes[0] === BLANK_CODE && !hasBlanks(column) ? codes.subarray(1) : codes;
  return {
    listCodes: () => filterCodes(listAllRows(getDictionarySize(column))),
    filterCodes,
    countFilledRows: () => column.codes.length - (hasBlanks(column) ? countAllCodes(column)[BLANK_CODE]! : 0),
  };
}

export function getDomain({ column, domainRows }: FieldRows<CodedColumn>): Domain {
  if (!domainRows) return getWholeDomain(column);
  const counts = countCodes(column, domainRows);
  return {
    listCodes: () => filterCounted(listAllRows(counts.length), counts),
    filterCodes: (codes) => filterCounted(codes, counts),
    countFilledRows: () => domainRows.length - counts[BLANK_CODE]!,
  };
}
