import type { RowRule } from '@core/access/row-rules';
import { type Dataset, listFields } from '@core/datasets/datasets';
import { listDerivedFields } from '@core/datasets/field-dependencies';
import { findFieldById, getBaseType } from '@core/datasets/fields';

/**
 * The rules of `next`, with those suspended whose fields have been retyped since `previous`. A retype blanks or
 * merges values, so after a retype back, "Region is not South" would show the rows that said South.
 */
export function suspendRetypedRules(previous: Dataset, next: Dataset): RowRule[] | null {
  if (!next.rowRules) return null;
  const previousFields = listFields(previous);
  const changedFields = listFields(next)
    .filter(
      ({ id, type }) => getBaseType(type) !== getBaseType(findFieldById(previousFields, id)?.type ?? type),
    )
    .flatMap((field) => [field, ...listDerivedFields(next, field)]);
  return next.rowRules.map((rule) =>
    rule.filters.some(({ field }) => findFieldById(changedFields, field))
      ? { ...rule, isSuspended: true }
      : rule,
  );
}
