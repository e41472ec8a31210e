import { z } from 'zod';

import { idSchema } from '../common/primitives';
import { dashboardSchema } from '../dashboards/dashboards';
import type { Finding } from '../findings/findings';
import { portalChoicesSchema } from '../portal/portal-choices';
import { filterListSchema } from '../queries/filters';
import type { DatasetStamp } from '../queries/results';

/** What needs a look in the published dashboards that the caller may read. For any member. */
export const findingsRequestSchema = portalChoicesSchema.extend({
  kind: z.literal('findings'),
  workspaceId: idSchema,
  filters: filterListSchema.default([]),
  /** Leaves out the dashboards that are not among `favoriteIds`. */
  onlyFavorites: z.boolean().default(false),
});
export type FindingsRequest = Omit<z.output<typeof findingsRequestSchema>, 'kind'>;

export interface FindingsResult {
  datasets: DatasetStamp[];
  /** The distinct metrics that had enough recent data to be checked. */
  metricCount: number;
  /** More than are shown, so that one can take the place of a dismissed one. `selectFindings` picks from them. */
  findings: Finding[];
}

/** Every published dashboard that the caller may read, with the names to find it by. For any member. */
export const catalogRequestSchema = z.object({ kind: z.literal('catalog'), workspaceId: idSchema });

export const catalogEntrySchema = z.object({
  /** As it is stored, with field ids. */
  dashboard: dashboardSchema,
  /** The titles of its widgets, then the metrics and fields that they display. */
  names: z.array(z.string()),
});
export type CatalogEntry = z.infer<typeof catalogEntrySchema>;

export interface CatalogResult {
  /** Empty, since no load changes the answer. */
  datasets: DatasetStamp[];
  entries: CatalogEntry[];
}

/** The widgets of a dashboard, for whoever may read it. */
export const definitionsRequestSchema = z.object({ kind: z.literal('definitions'), dashboardId: idSchema });

export interface DefinitionsResult {
  /** Empty, since no load changes the answer. */
  datasets: DatasetStamp[];
  /** The documents as they are stored, each with its `id`. Their owner writes them, so one may be invalid. */
  widgets: unknown[];
}
