import type { FieldRename } from '@core/datasets/field-references';

import { queryDataset } from './dataset-queries';

/** The entries of a `RenamesByDataset` for `datasetIds`. */
export async function fetchFieldRenames(
  workspaceId: string,
  datasetIds: string[],
): Promise<[string, FieldRename[]][]> {
  if (datasetIds.length === 0) return [];
  const { datasets } = await queryDataset<'renames'>({ kind: 'renames', workspaceId, datasetIds });
  return datasets.map(({ datasetId, renames }) => [datasetId, renames]);
}
