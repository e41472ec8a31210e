import { getFieldKey } from '@core/datasets/fields';
import type { Filter } from '@core/queries/filters';
import type { ChartResult, ResultHeader } from '@core/queries/results';

/** Whether the server would apply this reader's filter on `fieldName`. */
export function canFilterBy({ openFields }: ResultHeader, fieldName: string): boolean {
  return openFields?.map(getFieldKey).includes(getFieldKey(fieldName)) ?? true;
}

/** Whether the reader can narrow the rows to one of the result's groups. */
export function canSelectGroups(result: ChartResult): boolean {
  return result.dimension === null || canFilterBy(result, result.dimension.name);
}

/** Whether one of `filters` narrows the field to a single value, so that a breakdown by it has one group. */
export function isFieldFixed(filters: readonly Filter[], fieldName: string): boolean {
  return filters.some(
    ({ field, op, values, exclude }) =>
      getFieldKey(field) === getFieldKey(fieldName) &&
      (op === 'in' || op === 'eq') &&
      values.length === 1 &&
      !exclude,
  );
}

/** Whether a field is left by which the reader can break down the rows that `groupFilters` select. */
export function hasBreakdownField(
  { openFields, applied }: ResultHeader,
  groupFilters: readonly Filter[],
): boolean {
  return openFields?.some((fieldName) => !isFieldFixed([...applied, ...groupFilters], fieldName)) ?? true;
}
