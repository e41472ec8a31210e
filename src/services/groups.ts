import type { Restriction, RowRule } from '@core/access/row-rules';

import { callServer } from '@/lib/call-server';

import { bindCallable } from './bind-callable';
import { queryDataset } from './dataset-queries';

export const saveGroup = bindCallable('saveGroup');
export const deleteGroup = bindCallable('deleteGroup');
export const setMemberGroups = bindCallable('setMemberGroups');
export const listDatasetMembers = bindCallable('listDatasetMembers');

export function setDatasetAccess(datasetId: string, rules: RowRule[] | null): Promise<void> {
  // The Firebase SDK would send a filter's undefined properties as null.
  return callServer('setDatasetAccess', {
    datasetId,
    rules: JSON.parse(JSON.stringify(rules)) as typeof rules,
  });
}

export async function fetchRestrictions(
  workspaceId: string,
  datasetIds: string[],
): Promise<[string, Restriction][]> {
  const { datasets } = await queryDataset<'restrictions'>({ kind: 'restrictions', workspaceId, datasetIds });
  return datasets.map(({ datasetId, filterLists, hasRestrictedSource }) => [
    datasetId,
    { filterLists, hasRestrictedSource },
  ]);
}
