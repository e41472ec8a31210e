import type { FieldProfile } from '@core/dashboards/viewer-fields';
import { hasYearValues } from '@core/datasets/field-roles';
import type { Field } from '@core/datasets/fields';

import { BLANK_CODE, decodeValue, groupByValue } from './dictionary';
import { accumulateRowCounts } from './kernels/accumulate';
import { listAllRows } from './kernels/filter-rows';
import { memoizeByColumn } from './memoize';
import { computeNumberStatistics } from './number-statistics';
import {
  type Column,
  type DateColumn,
  getColumn,
  type NumberColumn,
  type Table,
  type TextColumn,
} from './table';
import { getTimeColumn } from './time-columns';
import { hasValueOrder } from './value-order';

export type ColumnProfile = Omit<FieldProfile, keyof Field>;

function profileNumbers(column: NumberColumn): ColumnProfile {
  const statistics = computeNumberStatistics(column);
  return { valueCount: column.values.length - statistics.blankCount, ...statistics };
}

function profileDictionary(column: TextColumn | DateColumn): ColumnProfile {
  const rowCounts = accumulateRowCounts(listAllRows(column.codes.length), groupByValue(column));
  const usedCodes = listAllRows(rowCounts.length).filter(
    (code) => code !== BLANK_CODE && rowCounts[code]! > 0,
  );
  const blankCount = rowCounts[BLANK_CODE]!;
  const isDate = column.type === 'date';
  return {
    blankCount,
    valueCount: column.codes.length - blankCount,
    distinctCount:
      isDate && column.seconds ? profileNumbers(getTimeColumn(column)).distinctCount : usedCodes.length,
    min: isDate ? decodeValue(column, usedCodes[0] ?? BLANK_CODE) : null,
    max: isDate ? decodeValue(column, usedCodes.at(-1) ?? BLANK_CODE) : null,
    decimalPlaces: 0,
  };
}

const profileColumn = memoizeByColumn((column: Column) =>
  column.type === 'number' ? profileNumbers(column) : profileDictionary(column),
);

export function profileField(table: Table, field: Field): FieldProfile {
  const column = getColumn(table, field);
  return { ...field, ...profileColumn(column), ...(hasValueOrder(column) && { hasValueOrder: true }) };
}

export function isYearColumn(column: Column): boolean {
  return column.type === 'number' && hasYearValues({ name: '', type: 'number', ...profileColumn(column) });
}
