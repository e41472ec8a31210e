import { MAX_GROUPS } from '@core/common/limits';
import { isNamedLikePerson } from '@core/datasets/field-roles';
import type { Field } from '@core/datasets/fields';

import { BLANK_CODE } from './dictionary';
import { profileField } from './profile';
import { type DateColumn, getColumn, hasType, type Table, type TextColumn } from './table';

/** A category with fewer values is always anonymous. */
const MIN_IDENTIFYING_VALUE_COUNT = 5;
/** Below 1, so that a few corrections or bonus rows do not disguise a payroll. */
const MIN_SINGLE_ROW_SHARE = 0.9;
const EMAIL_ADDRESS = /^[^\s@]+@[^\s@]+$/;

/** The rows whose value, if not blank, occurs in no other row of the same date. */
function countSingleRows(category: TextColumn, date: DateColumn): number {
  const rowCounts = new Uint32Array(category.labels.length * date.days.length);
  for (let row = 0; row < category.codes.length; row++) {
    const code = category.codes[row]!;
    if (code !== BLANK_CODE) rowCounts[code * date.days.length + date.codes[row]!]!++;
  }
  return rowCounts.filter((rowCount) => rowCount === 1).length;
}

/**
 * The names of the text fields with few, repeated values that neither name people nor, together with a date,
 * pick out single rows. `table` must hold the text and date columns of `fields`.
 */
export function listAnonymousCategories(table: Table, fields: readonly Field[]): string[] {
  const dateColumns = fields
    .filter((field) => hasType(field, 'date'))
    .map((field) => getColumn(table, field));

  function isAnonymousCategory(field: Field): boolean {
    if (!hasType(field, 'text')) return false;
    const { distinctCount, valueCount } = profileField(table, field);
    if (distinctCount > MAX_GROUPS || distinctCount === valueCount) return false;
    if (distinctCount < MIN_IDENTIFYING_VALUE_COUNT) return true;
    const column = getColumn(table, field);
    if (isNamedLikePerson(field) || column.labels.some((label) => EMAIL_ADDRESS.test(label))) return false;
    return dateColumns.every((date) => countSingleRows(column, date) < MIN_SINGLE_ROW_SHARE * valueCount);
  }

  return fields.filter(isAnonymousCategory).map(({ name }) => name);
}
