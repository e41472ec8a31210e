import { z } from 'zod';

import { EVERYONE, groupIdListSchema } from '../access/groups';
import { ARCHIVE_RETENTION_DAYS, MAX_TITLE_LENGTH, MAX_WIDGETS_PER_DASHBOARD } from '../common/limits';
import { parseInput } from '../common/parse-input';
import { createNameSchema, idSchema } from '../common/primitives';
import { DomainError } from '../errors/domain-error';
import { MS_PER_DAY } from '../time/calendar';
import { getWidgetId, hasQuery, type Widget, widgetDefinitionSchema } from '../widgets/widgets';
import { getImagePartPaths, parseImageUrl } from './dashboard-images';
import {
  type Dashboard,
  type DashboardState,
  MAX_COLLECTION_NAME_LENGTH,
  viewerFieldListSchema,
} from './dashboards';
import { defaultViewSchema, EMPTY_DEFAULT_VIEW } from './default-view';

export const draftWidgetSchema = widgetDefinitionSchema.and(z.object({ key: idSchema }));
export type DraftWidget = z.infer<typeof draftWidgetSchema>;

/** What an author edits. Everything else in the stored documents is derived from it. */
export const dashboardDraftSchema = z.object({
  title: createNameSchema(MAX_TITLE_LENGTH),
  viewerFields: z.record(idSchema, viewerFieldListSchema).default({}),
  /** Default: the stored audience, or everyone for the first save. */
  audience: groupIdListSchema.optional(),
  /** Empty for none. Default: the stored one. */
  collection: createNameSchema(MAX_COLLECTION_NAME_LENGTH, 0).nullish(),
  widgets: z
    .array(draftWidgetSchema)
    .refine(
      (widgets) => new Set(widgets.map(({ key }) => key)).size === widgets.length,
      'Widget keys must be unique',
    ),
  /** Default: the stored one. */
  defaultView: defaultViewSchema.optional(),
});
export type DashboardDraft = z.infer<typeof dashboardDraftSchema>;

export interface StoredDashboard {
  dashboard: Dashboard;
  widgets: Widget[];
}

export interface SaveRequest {
  identity: Pick<Dashboard, 'id' | 'workspaceId' | 'ownerId'>;
  /** Null for the first save. */
  stored: StoredDashboard | null;
  draft: DashboardDraft;
  /** Default: the stored state, or `draft` for the first save. */
  state?: Exclude<DashboardState, 'archived'>;
}

/** Validates `draft` and drops its undefined properties, which Firestore rejects and callables turn into null. */
function normalizeDraft(draft: DashboardDraft): DashboardDraft {
  return parseInput(dashboardDraftSchema, JSON.parse(JSON.stringify(draft)));
}

/** Throws unless `current` is still the revision on which the author's edits are based. */
export function assertNoConflict(current: Dashboard, baseRevision: number): void {
  if (current.state === 'archived') throw new DomainError('dashboardDeleted');
  if (current.revision !== baseRevision) throw new DomainError('dashboardConflict');
}

/** A widget keeps its slot for as long as it exists, so reordering invalidates no cached result. */
function assignSlots(dashboardId: string, widgets: DraftWidget[], storedWidgets: Widget[]): Widget[] {
  const storedIdsByKey = new Map(storedWidgets.map(({ key, id }) => [key, id]));
  const keptIds = new Set(widgets.map(({ key }) => storedIdsByKey.get(key)));
  const freeIds = Array.from({ length: MAX_WIDGETS_PER_DASHBOARD }, (_, slot) =>
    getWidgetId(dashboardId, slot),
  ).filter((id) => !keptIds.has(id));

  return widgets.map((widget, order) => {
    const id = storedIdsByKey.get(widget.key) ?? freeIds.shift();
    if (!id) throw new DomainError('tooManyWidgets', { limit: MAX_WIDGETS_PER_DASHBOARD });
    return { ...widget, id, dashboardId, order };
  });
}

function listOwnedPaths(widgets: Widget[]): string[] {
  return widgets.flatMap(({ id, dashboardId, imageUrl }) => {
    const image = parseImageUrl(imageUrl);
    return [`widgets/${id}`, ...(image?.dashboardId === dashboardId ? getImagePartPaths(image) : [])];
  });
}

/**
 * The documents that one atomic write must set and delete to store `draft`.
 * `timestamp` is the server timestamp sentinel of the Firestore SDK that commits the write.
 */
export function planDashboardSave<Timestamp>(request: SaveRequest, timestamp: Timestamp) {
  const { identity, stored } = request;
  const draft = normalizeDraft(request.draft);
  const storedWidgets = stored?.widgets ?? [];
  const widgets = assignSlots(identity.id, draft.widgets, storedWidgets);
  const datasetIds = [...new Set(widgets.flatMap(({ datasetId }) => datasetId ?? []))];
  const lead = widgets.find((widget) => hasQuery(widget) || widget.imageUrl !== null) ?? widgets[0];
  const leadWidget = lead ? widgetDefinitionSchema.parse(lead) : null;
  const collection = draft.collection ?? stored?.dashboard.collection;

  const dashboard = {
    id: identity.id,
    workspaceId: identity.workspaceId,
    ownerId: identity.ownerId,
    title: draft.title,
    state: request.state ?? stored?.dashboard.state ?? 'draft',
    audience: draft.audience ?? stored?.dashboard.audience ?? [EVERYONE],
    ...(collection && { collection }),
    widgetIds: widgets.map(({ id }) => id),
    datasetIds,
    leadWidget,
    ...(lead && lead.order > 0 && { leadWidgetId: lead.id }),
    defaultView: draft.defaultView ?? stored?.dashboard.defaultView ?? EMPTY_DEFAULT_VIEW,
    thumbnailUrl: leadWidget?.imageUrl ?? null,
    viewerFields: Object.fromEntries(
      Object.entries(draft.viewerFields).filter(([datasetId]) => datasetIds.includes(datasetId)),
    ),
    revision: (stored?.dashboard.revision ?? 0) + 1,
    updatedAt: timestamp,
    archivedAt: null,
  };

  const { id: dashboardId, ...dashboardData } = dashboard;
  const documents: { path: string; data: Record<string, unknown> }[] = [
    { path: `dashboards/${dashboardId}`, data: dashboardData },
    ...widgets.map(({ id, ...data }) => ({ path: `widgets/${id}`, data })),
  ];
  const keptPaths = new Set(listOwnedPaths(widgets));
  const deletedPaths = [...new Set(listOwnedPaths(storedWidgets))].filter((path) => !keptPaths.has(path));
  return { dashboard, widgets, documents, deletedPaths };
}

/** Whole days, rounded up, for which an archived item can still be restored. 0 once it is due for the purge. */
export function countDaysUntilPurge(archivedAt: number, nowMs: number): number {
  const elapsedDays = Math.max(0, Math.floor((nowMs - archivedAt) / MS_PER_DAY));
  return Math.max(0, ARCHIVE_RETENTION_DAYS - elapsedDays);
}

/** The fields to update for Publish, Unpublish, Delete or Restore. A restored dashboard is always a draft. */
export function planStateChange<Timestamp>(
  { dashboard, state, nowMs }: { dashboard: Dashboard; state: DashboardState; nowMs: number },
  timestamp: Timestamp,
) {
  if (dashboard.archivedAt !== null) {
    // The purge may already have removed the widgets of a dashboard that is due.
    const isRestorable = countDaysUntilPurge(dashboard.archivedAt, nowMs) > 0;
    if (state !== 'draft' || !isRestorable) throw new DomainError('dashboardDeleted');
  }
  return {
    state,
    revision: dashboard.revision + 1,
    updatedAt: timestamp,
    archivedAt: state === 'archived' ? timestamp : null,
  };
}
