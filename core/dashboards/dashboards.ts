import { z } from 'zod';

import { EVERYONE } from '../access/groups';
import { MAX_FIELDS_PER_DATASET, MAX_WIDGETS_PER_DASHBOARD } from '../common/limits';
import { idSchema, timestampSchema } from '../common/primitives';
import { fieldNameSchema } from '../datasets/fields';
import { storedDefinitionSchema } from '../widgets/stored-widgets';
import { defaultViewSchema, EMPTY_DEFAULT_VIEW } from './default-view';

export const MAX_COLLECTION_NAME_LENGTH = 40;

export const viewerFieldListSchema = z.array(fieldNameSchema).max(MAX_FIELDS_PER_DATASET);

export const dashboardStateSchema = z.enum(['draft', 'published', 'archived']);
export type DashboardState = z.infer<typeof dashboardStateSchema>;

/**
 * `dashboards/{id}`. Owners write it directly, and the rules cannot check all that its lists and maps hold.
 * Whatever they accept must parse, or admins could neither see nor delete the dashboard.
 */
export const dashboardSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  title: z.string(),
  ownerId: z.string(),
  state: dashboardStateSchema,
  /** The groups that see it once it is published. */
  audience: z.array(z.string().catch('')).default([EVERYONE]),
  /** The name under which the portal lists it with related dashboards. */
  collection: z.string().optional().catch(undefined),
  /** In display order. */
  widgetIds: z.array(idSchema).max(MAX_WIDGETS_PER_DASHBOARD).catch([]),
  datasetIds: z.array(idSchema).catch([]),
  /** A copy of the first widget that is no text, so that the portal reads no widget documents for its cards. */
  leadWidget: storedDefinitionSchema.nullable().catch(null),
  /** The id of `leadWidget`. Absent if that is the first of `widgetIds`. */
  leadWidgetId: idSchema.optional().catch(undefined),
  defaultView: defaultViewSchema.catch(EMPTY_DEFAULT_VIEW),
  thumbnailUrl: z.string().nullable().default(null),
  /** By dataset id: the ids of the fields that viewers may filter, list and break down by. */
  viewerFields: z.record(z.string(), viewerFieldListSchema.catch([])).default({}),
  /** Every write raises it by one, which is how a save over someone else's newer save is detected. */
  revision: z.int().catch(0),
  updatedAt: timestampSchema,
  archivedAt: timestampSchema.nullable().default(null),
});
export type Dashboard = z.infer<typeof dashboardSchema>;
