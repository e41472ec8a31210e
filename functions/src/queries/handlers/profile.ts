import type { ParsedQueryRequest } from '@core/api/queries';
import type { ProfileResult } from '@core/queries/results';

import { loadAnonymousCategories, loadProfiles } from '../load-profiles';
import type { QueryContext } from '../query-context';

export async function queryProfile(
  { datasetId }: ParsedQueryRequest<'profile'>,
  context: QueryContext,
): Promise<ProfileResult> {
  const source = await context.authorizeDataset(datasetId);
  const fields = await loadProfiles(source, source.fields);
  return {
    ...source.stamp,
    rowCount: (await source.loadTable([])).rowCount,
    fields,
    anonymousCategories: await loadAnonymousCategories(source, fields),
  };
}
