import { isEqual } from 'ohash';

import { EVERYONE, type MemberGroup } from '@core/access/groups';
import { OWN_EMAIL, type RowRule } from '@core/access/row-rules';
import { type Dataset, listFieldRenames, listFields } from '@core/datasets/datasets';
import { createNameMapper, mapFilterFields } from '@core/datasets/field-references';
import { findField, getBaseType } from '@core/datasets/fields';
import type { Filter } from '@core/queries/filters';

/** The dataset's rules with current field names. Those of deleted groups admit nobody, and are left out. */
export function readRules(dataset: Dataset, groups: readonly MemberGroup[]): RowRule[] {
  const toName = createNameMapper(listFieldRenames(dataset));
  return (dataset.rowRules ?? [])
    .filter(({ groupId }) => groupId === EVERYONE || groups.some(({ id }) => id === groupId))
    .map((rule) => ({ ...rule, filters: mapFilterFields(rule.filters, toName) }));
}

/** The first filter whose field has been deleted or has another type now. */
export function findBrokenFilter(filters: readonly Filter[], dataset: Dataset): Filter | undefined {
  return filters.find((filter) => {
    const field = findField(listFields(dataset), filter.field);
    return !field || getBaseType(field.type) !== getBaseType(filter.type ?? field.type);
  });
}

export function isRuleBroken({ filters, isSuspended = false }: RowRule, dataset: Dataset): boolean {
  return isSuspended || findBrokenFilter(filters, dataset) !== undefined;
}

export function listTextFieldNames(dataset: Dataset): string[] {
  return listFields(dataset).flatMap(({ name, type }) => (type === 'text' ? name : []));
}

export function createValueFilter(field: string, value: string): Filter {
  return { field, type: 'text', op: 'in', values: [value] };
}

export function isOwnEmailFilter({ values, exclude }: Filter): boolean {
  return !exclude && isEqual(values, [OWN_EMAIL]);
}

/** `rules`, and those of `addedRules` that they do not hold yet. */
export function appendRules(rules: readonly RowRule[], addedRules: readonly RowRule[]): RowRule[] {
  const isNew = (added: RowRule) =>
    !rules.some((rule) => rule.groupId === added.groupId && isEqual(rule, added));
  return [...rules, ...addedRules.filter(isNew)];
}
