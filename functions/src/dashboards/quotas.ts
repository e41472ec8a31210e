import { ARCHIVE_RETENTION_DAYS, MEBIBYTE } from '@core/common/limits';
import { DomainError } from '@core/errors/domain-error';
import { AggregateField } from 'firebase-admin/firestore';

import { getDatabase } from '../platform/firebase';
import type { Quota } from '../platform/quota';
import { getDashboardCollection } from './dashboard-access';

const MAX_DASHBOARDS_PER_WORKSPACE = 1_000;
const MAX_IMAGE_MEBIBYTES_PER_WORKSPACE = 2_000;

/** Archived dashboards count, because their owners restore them without the server. */
export function getDashboardQuota(workspaceId: string): Quota {
  return {
    id: `dashboards_${workspaceId}`,
    hasCapacity: async () => {
      const usage = await getDashboardCollection().where('workspaceId', '==', workspaceId).count().get();
      return usage.data().count < MAX_DASHBOARDS_PER_WORKSPACE;
    },
    error: new DomainError('tooManyDashboards', {
      limit: MAX_DASHBOARDS_PER_WORKSPACE,
      days: ARCHIVE_RETENTION_DAYS,
    }),
  };
}

export function getImageQuota(workspaceId: string, addedByteCount: number): Quota {
  return {
    id: `images_${workspaceId}`,
    hasCapacity: async () => {
      const usage = await getDatabase()
        .collectionGroup('images')
        .where('workspaceId', '==', workspaceId)
        .aggregate({ byteCount: AggregateField.sum('byteCount') })
        .get();
      return usage.data().byteCount + addedByteCount <= MAX_IMAGE_MEBIBYTES_PER_WORKSPACE * MEBIBYTE;
    },
    error: new DomainError('imageStorageFull', { megabytes: MAX_IMAGE_MEBIBYTES_PER_WORKSPACE }),
  };
}
