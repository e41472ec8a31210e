import { z } from 'zod';

import { EVERYONE, groupIdListSchema } from '../access/groups';
import { MAX_FIELDS_PER_DATASET, MAX_WIDGETS_PER_DASHBOARD } from '../common/limits';
import { idSchema } from '../common/primitives';
import { imagePartSchema } from '../dashboards/dashboard-images';
import { dashboardDraftSchema } from '../dashboards/dashboard-writes';
import { dashboardStateSchema } from '../dashboards/dashboards';
import { fieldNameSchema, fieldTypeSchema } from '../datasets/fields';
import { storedDefinitionSchema } from '../widgets/stored-widgets';
import { widgetDefinitionSchema } from '../widgets/widgets';
import type { ContractTable } from './contract';
import type { AffectedViews } from './fields';

export const DASHBOARD_CALLABLES = {
  /** Without `dashboardId`, this creates a dashboard that the caller owns. */
  saveDashboard: {
    input: dashboardDraftSchema.extend({
      workspaceId: idSchema,
      dashboardId: idSchema.optional(),
      /** The id of a dashboard to create; default: a random one. If it is taken, the save is a conflict. */
      newDashboardId: z
        .string()
        .regex(/^[A-Za-z0-9-]{1,64}$/)
        .optional(),
      /** The revision on which the edits are based. */
      baseRevision: z.int().default(0),
      /** A widget without `key` is new. */
      widgets: z
        .array(widgetDefinitionSchema.and(z.object({ key: idSchema.optional() })))
        .max(MAX_WIDGETS_PER_DASHBOARD, `A dashboard has at most ${MAX_WIDGETS_PER_DASHBOARD} widgets`),
      state: dashboardStateSchema.exclude(['archived']).optional(),
      /** Group ids, or none for everyone. Default: the stored audience. The Firebase SDK sends undefined as null. */
      audience: groupIdListSchema
        .nullish()
        .transform((groupIds) => (groupIds?.length === 0 ? [EVERYONE] : (groupIds ?? undefined))),
    }),
    output: z.object({ dashboardId: idSchema, widgetIds: z.array(idSchema), revision: z.int() }),
  },
  setDashboardState: {
    input: z.object({ dashboardId: idSchema, state: dashboardStateSchema }),
    output: z.void(),
  },
  saveImagePart: { input: z.object({ dashboardId: idSchema, part: imagePartSchema }), output: z.void() },
  /** The widgets that work now and would fail if the field `name` were deleted or, with `type`, got that type. */
  listBrokenWidgets: {
    input: z.object({
      datasetId: idSchema,
      name: fieldNameSchema,
      type: fieldTypeSchema.optional(),
      /** Further fields that change in the same way. */
      otherNames: z.array(fieldNameSchema).max(MAX_FIELDS_PER_DATASET).default([]),
      /** `name` is that of a metric to delete. */
      isMetric: z.boolean().default(false),
    }),
    output: z.object({
      widgets: z.array(z.object({ dashboardTitle: z.string(), widget: storedDefinitionSchema })),
      /** Those on dashboards that the caller may not read. */
      hiddenCount: z.int(),
      views: z.custom<AffectedViews>(),
    }),
  },
} satisfies ContractTable;
