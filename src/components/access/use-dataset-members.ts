import { ACCESS_CALLABLES } from '@core/api/access';

import { useCachedRead } from '@/hooks/use-cached-read';
import { useMembers } from '@/hooks/use-team';
import { listDatasetMembers } from '@/services/groups';

/** The workspace's members, for the dataset's owner and admins. An admin's changes to them show at once. */
export function useDatasetMembers(datasetId: string) {
  const { fetchedAt: changedAt } = useMembers();
  return useCachedRead({
    key: ['dataset-members', datasetId],
    revision: changedAt,
    read: async () => (await listDatasetMembers({ datasetId })).members,
    schema: ACCESS_CALLABLES.listDatasetMembers.output.shape.members,
  });
}
