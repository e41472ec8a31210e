import type { ParsedInput } from '@core/api/callables';
import { getImagePartPath } from '@core/dashboards/dashboard-images';
import { DomainError } from '@core/errors/domain-error';

import type { Caller } from '../platform/callable';
import { getDatabase } from '../platform/firebase';
import { requireModifiableDashboard } from './dashboard-access';

export function saveImagePart(
  { dashboardId, part }: ParsedInput<'saveImagePart'>,
  caller: Caller,
): Promise<void> {
  const database = getDatabase();
  return database.runTransaction(async (transaction) => {
    const dashboard = await requireModifiableDashboard(transaction, dashboardId, caller);
    if (dashboard.state === 'archived') throw new DomainError('dashboardDeleted');
    transaction.set(database.doc(getImagePartPath(dashboardId, part.imageId, part.partIndex)), part);
  });
}
