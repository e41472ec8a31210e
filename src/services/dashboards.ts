import { createIdConverter } from '@core/dashboards/dashboard-fields';
import { formatImageUrl, type ImagePart, parseImageUrl, splitImage } from '@core/dashboards/dashboard-images';
import {
  assertNoConflict,
  type DashboardDraft,
  planDashboardSave,
  planStateChange,
  type SaveRequest,
  type StoredDashboard,
} from '@core/dashboards/dashboard-writes';
import { type Dashboard, dashboardSchema, type DashboardState } from '@core/dashboards/dashboards';
import type { RenamesByDataset } from '@core/datasets/field-references';
import { DomainError } from '@core/errors/domain-error';
import { isSupported, storedWidgetSchema } from '@core/widgets/stored-widgets';
import {
  collection,
  doc,
  type DocumentSnapshot,
  getDocFromServer,
  getDocsFromServer,
  query,
  serverTimestamp,
  where,
} from 'firebase/firestore';

import { callServer } from '@/lib/call-server';
import { commitWrite } from '@/lib/commit-write';
import { getDocumentRef, getFirebase } from '@/lib/firebase';
import { runWithTimeout } from '@/lib/timeout';

import { readImage, uploadImagePart } from './images';

// The rules let only a dashboard's owner write it, so an admin's change to another's goes through a callable.
// So does whatever counts against a quota: a dashboard's first save, and its images.

function parseDashboard(snapshot: DocumentSnapshot): Dashboard {
  if (!snapshot.exists()) throw new DomainError('dashboardDeleted');
  return dashboardSchema.parse({ ...snapshot.data(), id: snapshot.id });
}

function hasUnknownProperty(snapshot: DocumentSnapshot): boolean {
  return Object.keys(snapshot.data() ?? {}).some((key) => !(key in dashboardSchema.shape));
}

/**
 * Bypasses the device cache: edits must be based on what the server holds. Widgets are in display order,
 * and refer to fields by id.
 * Throws `appOutdated` if the documents hold anything that a save by this release would drop.
 */
export function fetchStoredDashboard(dashboardId: string): Promise<StoredDashboard> {
  return runWithTimeout(async () => {
    // In this order, a save between the two reads leaves the revision stale, which is reported as a conflict.
    const dashboardSnapshot = await getDocFromServer(getDocumentRef('dashboards', dashboardId));
    const dashboard = parseDashboard(dashboardSnapshot);
    if (dashboard.state === 'archived') throw new DomainError('dashboardDeleted');
    const { docs } = await getDocsFromServer(
      query(collection(getFirebase().firestore, 'widgets'), where('dashboardId', '==', dashboardId)),
    );
    const widgets = docs.map((snapshot) => storedWidgetSchema.parse({ ...snapshot.data(), id: snapshot.id }));
    if (hasUnknownProperty(dashboardSnapshot) || !widgets.every(isSupported)) {
      throw new DomainError('appOutdated');
    }
    return { dashboard, widgets: widgets.sort((left, right) => left.order - right.order) };
  });
}

interface SaveContext {
  userId: string;
  renames: RenamesByDataset;
}

async function commitDocuments(
  request: SaveRequest,
  { userId, renames }: SaveContext,
): Promise<StoredDashboard> {
  const { identity, stored, draft, state } = request;
  const { dashboard, widgets } = planDashboardSave(request, serverTimestamp());
  const baseRevision = stored?.dashboard.revision ?? 0;

  if (stored && identity.ownerId === userId) {
    const { firestore } = getFirebase();
    const draftWithIds = createIdConverter(renames).convertDashboard(draft);
    const { documents, deletedPaths } = planDashboardSave(
      { ...request, draft: draftWithIds },
      serverTimestamp(),
    );
    await commitWrite(async (transaction) => {
      const snapshot = await transaction.get(getDocumentRef('dashboards', identity.id));
      assertNoConflict(parseDashboard(snapshot), baseRevision);
      for (const { path, data } of documents) transaction.set(doc(firestore, path), data);
      for (const path of deletedPaths) transaction.delete(doc(firestore, path));
    });
  } else {
    const { id, workspaceId } = identity;
    const target = stored ? { dashboardId: id, baseRevision } : { newDashboardId: id };
    await callServer('saveDashboard', { ...draft, ...target, workspaceId, state });
  }
  return { dashboard: { ...dashboard, updatedAt: Date.now() }, widgets };
}

/** An image is readable only through its own dashboard, so a copied widget needs its own copy of the image. */
function relocateImages(draft: DashboardDraft, dashboardId: string): DashboardDraft {
  const widgets = draft.widgets.map((widget) => {
    const location = parseImageUrl(widget.imageUrl);
    return location ? { ...widget, imageUrl: formatImageUrl({ ...location, dashboardId }) } : widget;
  });
  return { ...draft, widgets };
}

/** The parts of every image in the draft that the dashboard does not hold yet. */
async function readNewImageParts({ draft, stored }: SaveRequest): Promise<ImagePart[]> {
  const imageUrls = new Set(draft.widgets.map(({ imageUrl }) => imageUrl));
  for (const { imageUrl } of stored?.widgets ?? []) imageUrls.delete(imageUrl);
  const images = [...imageUrls].map(async (imageUrl) => {
    const location = parseImageUrl(imageUrl);
    return location ? splitImage(location.imageId, await readImage(imageUrl)) : [];
  });
  return (await Promise.all(images)).flat();
}

/**
 * Stores a draft in one atomic write. Images exceed the size limit of a write, so they are uploaded before it.
 * `onCommit` receives each revision as it is stored: after a failure, the retry must build on the last one.
 */
export async function saveDashboard(
  request: SaveRequest,
  context: SaveContext,
  onCommit?: (stored: StoredDashboard) => void,
): Promise<StoredDashboard> {
  const { identity, draft } = request;
  const imageParts = await readNewImageParts(request);

  let { stored } = request;
  if (!stored && imageParts.length > 0) {
    // The server authorises an image through its dashboard, which therefore has to exist first.
    stored = await commitDocuments({ identity, stored, draft: { ...draft, widgets: [] } }, context);
    onCommit?.(stored);
  }
  for (const part of imageParts) await uploadImagePart(identity.id, part);

  const saved = await commitDocuments(
    { ...request, stored, draft: relocateImages(draft, identity.id) },
    context,
  );
  onCommit?.(saved);
  return saved;
}

export function setDashboardState(
  { id, ownerId }: Pick<Dashboard, 'id' | 'ownerId'>,
  state: DashboardState,
  userId: string,
): Promise<void> {
  if (ownerId !== userId) return callServer('setDashboardState', { dashboardId: id, state });
  return commitWrite(async (transaction) => {
    const dashboardRef = getDocumentRef('dashboards', id);
    const dashboard = parseDashboard(await transaction.get(dashboardRef));
    if (dashboard.state === state) return;
    transaction.update(
      dashboardRef,
      planStateChange({ dashboard, state, nowMs: Date.now() }, serverTimestamp()),
    );
  });
}
