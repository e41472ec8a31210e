import { z } from 'zod';

import { groupIdListSchema, groupNameSchema, MAX_GROUPS_PER_WORKSPACE } from '../access/groups';
import { type Restriction, rowRuleSchema } from '../access/row-rules';
import { idSchema } from '../common/primitives';
import type { Dataset } from '../datasets/datasets';
import type { DatasetStamp } from '../queries/results';
import { memberSchema } from '../workspaces/workspaces';
import type { ContractTable } from './contract';
import { datasetIdSchema } from './datasets';

/** One transaction writes the document of each. */
const MAX_MEMBERS_PER_GROUP = 5_000;
const MAX_RULES_PER_DATASET = MAX_GROUPS_PER_WORKSPACE;

export interface RestrictionsResult {
  datasets: (DatasetStamp & Restriction)[];
}

export interface DatasetsResult {
  /** Each as if it held only the caller's rows. Those that no rule opens to the caller are left out. */
  datasets: (DatasetStamp & { dataset: Dataset })[];
}

const memberSummarySchema = memberSchema
  .pick({
    userId: true,
    displayName: true,
    role: true,
    groupIds: true,
  })
  .extend({
    /** A rule on one of these fields admits no row to the member, who can edit its source or not see all of it. */
    unusableFields: z.array(z.string()).optional(),
  });
export type MemberSummary = z.infer<typeof memberSummarySchema>;

export const ACCESS_CALLABLES = {
  /** Without `groupId`, this creates a group. `userIds` replaces its members. */
  saveGroup: {
    input: z.object({
      workspaceId: idSchema,
      groupId: idSchema.nullish(),
      name: groupNameSchema,
      userIds: z
        .array(idSchema)
        .max(MAX_MEMBERS_PER_GROUP, `A group has at most ${MAX_MEMBERS_PER_GROUP} members`),
    }),
    output: z.object({ groupId: idSchema }),
  },
  /** Audiences and row rules keep the group's id, which then admits nobody. */
  deleteGroup: { input: z.object({ workspaceId: idSchema, groupId: idSchema }), output: z.void() },
  setMemberGroups: {
    input: z.object({ workspaceId: idSchema, userId: idSchema, groupIds: groupIdListSchema }),
    output: z.void(),
  },
  /** Null opens the dataset to all members. An empty list leaves it to its owner and the admins. */
  setDatasetAccess: {
    input: datasetIdSchema.extend({
      rules: z
        .array(rowRuleSchema.omit({ isSuspended: true }))
        .max(MAX_RULES_PER_DATASET, `A dataset has at most ${MAX_RULES_PER_DATASET} rules`)
        .nullable(),
    }),
    output: z.void(),
  },
  /** All members of the dataset's workspace, for whoever sets its rules. */
  listDatasetMembers: { input: datasetIdSchema, output: z.object({ members: z.array(memberSummarySchema) }) },
} satisfies ContractTable;
