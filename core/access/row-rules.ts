import { z } from 'zod';

import { idSchema } from '../common/primitives';
import { type Field, findField } from '../datasets/fields';
import { type Filter, rowFilterListSchema } from '../queries/filters';
import { canModify, type Reader } from '../workspaces/permissions';
import { isInGroup } from './groups';

/** Among the values of a rule's filter: the verified address of the member who reads. */
export const OWN_EMAIL = '{{email}}';

/** Shows a group the rows that pass all of `filters`: every row if there are none. */
export const rowRuleSchema = z.object({
  groupId: idSchema,
  /** When stored, each has its field's id and the type that the field had. */
  filters: rowFilterListSchema,
  /** A field of `filters` has been retyped. The rule shows no row until it is saved again. */
  isSuspended: z.boolean().optional(),
});
export type RowRule = z.infer<typeof rowRuleSchema>;

interface RuledDataset {
  ownerId: string;
  rowRules: readonly RowRule[] | null;
}

/** What row rules hide from a member in the answers on one dataset. */
export const restrictionSchema = z.object({
  /** A row is visible if it passes all filters of one list. Null if every row is. */
  filterLists: z.array(rowFilterListSchema).nullable(),
  /** Rows are hidden in a dataset that it looks up or uses as a budget. */
  hasRestrictedSource: z.boolean(),
});
export type Restriction = z.infer<typeof restrictionSchema>;

export function hidesRows({ filterLists, hasRestrictedSource }: Restriction): boolean {
  return filterLists !== null || hasRestrictedSource;
}

/** Whether every visible row has the same value in the field, so that a filter on it offers no choice. */
export function hasSingleValue(restriction: Restriction | undefined, field: Pick<Field, 'name'>): boolean {
  const valueFilters = (restriction?.filterLists ?? []).map((filters) =>
    filters.find(
      (filter) => ['in', 'eq'].includes(filter.op) && !filter.exclude && findField([field], filter.field),
    ),
  );
  if (!valueFilters.every((filter) => filter !== undefined)) return false;
  return new Set(valueFilters.flatMap(({ values }) => values)).size === 1;
}

/** Whether `reader` may read the dataset's own documents. firestore.rules states the same. */
export function isExemptFromRules(reader: Omit<Reader, 'groupIds'>, dataset: RuledDataset): boolean {
  return dataset.rowRules === null || canModify(reader, dataset);
}

export function listOwnRules(reader: Reader, rules: readonly RowRule[]): RowRule[] {
  return rules.filter(({ groupId, isSuspended }) => !isSuspended && isInGroup(reader, groupId));
}

/** The rules whose rows `reader` sees, which may be none. Null if they see every row. */
export function findLimitingRules(reader: Reader, dataset: RuledDataset): RowRule[] | null {
  if (isExemptFromRules(reader, dataset)) return null;
  const rules = listOwnRules(reader, dataset.rowRules ?? []);
  return rules.some(({ filters }) => filters.length === 0) ? null : rules;
}

export function usesOwnEmail({ values }: Pick<Filter, 'values'>): boolean {
  return values.includes(OWN_EMAIL);
}
