import { getFieldRole, isNamedLikeIdentifier } from '@core/datasets/field-roles';
import type { Field } from '@core/datasets/fields';
import { MAX_GROUPS } from '@core/common/limits';
import type { FieldProfile } from '@core/dashboards/viewer-fields';

import { profileField } from '../profile';
import type { Table } from '../table';

const MIN_ROWS_PER_VALUE = 5;

/** An order number repeats on each line of its order, so repeats alone do not make a category. */
function isIdentifier(profile: FieldProfile): boolean {
  const { distinctCount, valueCount } = profile;
  const isSparse = valueCount < MIN_ROWS_PER_VALUE * distinctCount;
  return (
    getFieldRole(profile) === 'identifier' ||
    (distinctCount > MAX_GROUPS && (isSparse || isNamedLikeIdentifier(profile)))
  );
}

/** The text fields among `fields` that can explain a change. An identifier fits any change and explains none. */
export function pickExplanatoryFields(table: Table, fields: readonly Field[]): Field[] {
  return fields.filter((field) => field.type === 'text' && !isIdentifier(profileField(table, field)));
}
