import { MAX_GROUPS } from '@core/common/limits';
import type { FieldProfile } from '@core/dashboards/viewer-fields';
import { getFieldRole, isNamedLikeIdentifier, isNamedLikeQuantity } from '@core/datasets/field-roles';
import type { Field } from '@core/datasets/fields';

import type { Metric } from '../metrics/metric';
import { profileField } from '../profile';
import type { Table } from '../table';

const MIN_ROWS_PER_VALUE = 5;
/** A number with more values than this is more likely a quantity than the code of a store or an account. */
const MAX_CODE_COUNT = 500;

/** An order number repeats on each line of its order, so repeats alone do not make a category. */
function isIdentifier(profile: FieldProfile): boolean {
  const { distinctCount, valueCount } = profile;
  const isSparse = valueCount < MIN_ROWS_PER_VALUE * distinctCount;
  return (
    getFieldRole(profile) === 'identifier' ||
    (distinctCount > MAX_GROUPS && (isSparse || isNamedLikeIdentifier(profile)))
  );
}

/** A flag of 0 and 1 is mostly an outcome, such as "on time", and would only restate the change. */
function holdsCodes({ distinctCount, valueCount, min, max }: FieldProfile): boolean {
  const hasFewValues = distinctCount <= Math.min(MAX_CODE_COUNT, valueCount / 2);
  return hasFewValues && Number(min) >= 0 && Number(max) > 1;
}

/** The fields whose type and name let them explain a change in `metric`. Only these need to be loaded. */
export function listCandidateFields(fields: readonly Field[], metric: Metric): Field[] {
  const isMeasure = (field: Field) => metric.inputs.some(({ name }) => name === field.name);
  return fields
    .filter(({ isHidden }) => !isHidden)
    .filter(
      (field) =>
        field.type === 'text' ||
        (field.type === 'number' && !isMeasure(field) && !isNamedLikeQuantity(field)),
    );
}

/** Whether a field holds categories or number codes. An identifier fits any change and explains none. */
export function isExplanatory(profile: FieldProfile): boolean {
  return profile.type === 'number'
    ? profile.decimalPlaces === 0 && holdsCodes(profile)
    : !isIdentifier(profile);
}

export function pickExplanatoryFields(table: Table, candidates: readonly Field[]): Field[] {
  return candidates.filter((field) => isExplanatory(profileField(table, field)));
}
