import { DATASET_CALLABLES } from '@core/api/datasets';

import { useWorkspace } from '@/contexts/workspace-context';
import { getDatasetLimits } from '@/services/datasets';

import { useCachedRead } from './use-cached-read';

/** The size to which a dataset may grow, which each deployment sets. Undefined until the server has answered. */
export function useDatasetLimits(isEnabled = true) {
  const { workspaceId } = useWorkspace();
  return useCachedRead({
    key: ['dataset-limits'],
    read: () => getDatasetLimits({ workspaceId }),
    schema: DATASET_CALLABLES.getDatasetLimits.output,
    isEnabled,
  }).data;
}
