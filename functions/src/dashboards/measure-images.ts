import { commitUnlessChanged } from '../platform/conditional-commit';
import { getDatabase } from '../platform/firebase';

/** Release 1.1.1 stored image parts without the `workspaceId` and `byteCount` that the quota reads. */
export async function measureLegacyImageParts(): Promise<void> {
  const { docs } = await getDatabase().collectionGroup('images').select('byteCount').get();
  for (const { ref, updateTime } of docs.filter((part) => part.get('byteCount') === undefined)) {
    const [part, dashboard] = await Promise.all([ref.get(), ref.parent.parent!.get()]);
    if (!dashboard.exists) continue;
    const properties = {
      workspaceId: String(dashboard.get('workspaceId')),
      byteCount: Buffer.byteLength(String(part.get('base64'))),
      uploadedAt: updateTime,
    };
    await commitUnlessChanged(getDatabase().batch().update(ref, properties, { lastUpdateTime: updateTime }));
  }
}
