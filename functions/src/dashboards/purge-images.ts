import { timestampSchema } from '@core/common/primitives';
import { getImagePartPaths, parseImageUrl } from '@core/dashboards/dashboard-images';
import { MS_PER_DAY } from '@core/time/calendar';
import { group } from 'd3-array';

import { commitUnlessChanged } from '../platform/conditional-commit';
import { getDatabase } from '../platform/firebase';
import { getWidgetsQuery } from './dashboard-access';

/** Parts are uploaded before the save that refers to them, so a recent one may yet be used. */
const UNUSED_PART_RETENTION_MS = MS_PER_DAY;

async function listUsedPartPaths(dashboardId: string): Promise<string[]> {
  const { docs } = await getWidgetsQuery(dashboardId).select('imageUrl').get();
  return docs
    .flatMap((widget) => parseImageUrl(String(widget.get('imageUrl'))) ?? [])
    .flatMap(getImagePartPaths);
}

/** Deletes the image parts that a failed or abandoned save left behind. */
export async function purgeUnusedImageParts(nowMs: number): Promise<void> {
  const { docs } = await getDatabase().collectionGroup('images').select('uploadedAt').get();
  const oldParts = docs.filter(
    (part) =>
      timestampSchema.parse(part.get('uploadedAt') ?? part.updateTime) <= nowMs - UNUSED_PART_RETENTION_MS,
  );
  for (const [dashboardId, parts] of group(oldParts, ({ ref }) => ref.parent.parent!.id)) {
    const usedPaths = await listUsedPartPaths(dashboardId);
    for (const { ref, updateTime } of parts.filter((part) => !usedPaths.includes(part.ref.path))) {
      // The precondition spares a part that a retried save has just uploaded again.
      await commitUnlessChanged(getDatabase().batch().delete(ref, { lastUpdateTime: updateTime }));
    }
  }
}
