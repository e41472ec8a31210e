import { z } from 'zod';

import { MAX_CELL_LENGTH, MAX_GROUPS } from '../common/limits';
import { createNameSchema } from '../common/primitives';

export const MAX_GROUP_NAME_LENGTH = 60;
/** Of one field's grouped values. All calculated fields share their dataset's document. */
const MAX_GROUPED_CHARACTERS = 12_000;

export const valueGroupSchema = z.object({
  name: createNameSchema(MAX_GROUP_NAME_LENGTH),
  values: z.array(z.string().min(1).max(MAX_CELL_LENGTH)).min(1),
});
export type ValueGroup = z.infer<typeof valueGroupSchema>;

function listGroupedValues(groups: readonly ValueGroup[]): string[] {
  return groups.flatMap(({ values }) => values);
}

/** New names for the values of a text field. */
export const valueGroupsSchema = z.object({
  groups: z
    .array(valueGroupSchema)
    .min(1)
    .max(MAX_GROUPS)
    .refine(
      (groups) => listGroupedValues(groups).join().length <= MAX_GROUPED_CHARACTERS,
      `The grouped values have at most ${MAX_GROUPED_CHARACTERS} characters in total`,
    )
    .refine((groups) => {
      const values = listGroupedValues(groups);
      return new Set(values).size === values.length;
    }, 'A value can be in only one group'),
  /** The group of all other values, also of those loaded later. Without it they keep their own names. */
  otherName: valueGroupSchema.shape.name.nullable().default(null),
});
export type ValueGroups = z.infer<typeof valueGroupsSchema>;
