import { z } from 'zod';

import { fieldNameSchema } from './fields';
import { MAX_FIELDS_PER_DATASET, MAX_TITLE_LENGTH, MAX_WIDGETS_PER_DASHBOARD } from './limits';
import { createNameSchema, idSchema, timestampSchema } from './primitives';
import { widgetDefinitionSchema } from './widgets';

const dashboardTitleSchema = createNameSchema(MAX_TITLE_LENGTH);

export const dashboardStateSchema = z.enum(['draft', 'published', 'archived']);
export type DashboardState = z.infer<typeof dashboardStateSchema>;

/** `dashboards/{id}` */
export const dashboardSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  title: dashboardTitleSchema,
  ownerId: z.string(),
  state: dashboardStateSchema,
  /** In display order. */
  widgetIds: z.array(idSchema).max(MAX_WIDGETS_PER_DASHBOARD),
  datasetIds: z.array(idSchema).default([]),
  /** A copy of the first widget, so that the portal draws its cards without reading widget documents. */
  leadWidget: widgetDefinitionSchema.nullable().default(null),
  thumbnailUrl: z.string().nullable().default(null),
  /** By dataset id: the fields that viewers may filter, list and break down by. Absent: the default list. */
  viewerFields: z.record(idSchema, z.array(fieldNameSchema).max(MAX_FIELDS_PER_DATASET)).default({}),
  /** Every write raises it by one, which is how a save over someone else's newer save is detected. */
  revision: z.int().default(0),
  updatedAt: timestampSchema,
  archivedAt: timestampSchema.nullable().default(null),
});
export type Dashboard = z.infer<typeof dashboardSchema>;
