import type { ParsedInput } from '@core/api/callables';
import { getImagePartPath } from '@core/dashboards/dashboard-images';
import { DomainError } from '@core/errors/domain-error';
import { FieldValue } from 'firebase-admin/firestore';

import type { Caller } from '../platform/callable';
import { getDatabase } from '../platform/firebase';
import { commitWithinQuota } from '../platform/quota';
import { requireModifiableDashboard } from './dashboard-access';
import { getImageQuota } from './quotas';

export async function saveImagePart(
  { dashboardId, part }: ParsedInput<'saveImagePart'>,
  caller: Caller,
): Promise<void> {
  const { workspaceId } = await requireModifiableDashboard(dashboardId, caller);
  const byteCount = Buffer.byteLength(part.base64);
  const partRef = getDatabase().doc(getImagePartPath(dashboardId, part.imageId, part.partIndex));
  await commitWithinQuota(getImageQuota(workspaceId, byteCount), async (transaction) => {
    const dashboard = await requireModifiableDashboard(dashboardId, caller, transaction);
    if (dashboard.state === 'archived') throw new DomainError('dashboardDeleted');
    transaction.set(partRef, { ...part, workspaceId, byteCount, uploadedAt: FieldValue.serverTimestamp() });
  });
}
