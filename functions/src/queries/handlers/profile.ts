import type { ParsedQueryRequest } from '@core/api/queries';
import type { ProfileResult } from '@core/queries/results';

import { listAnonymousCategories } from '../../engine/anonymous-categories';
import { profileField } from '../../engine/profile';
import type { QueryContext } from '../query-context';

export async function queryProfile(
  { datasetId }: ParsedQueryRequest<'profile'>,
  context: QueryContext,
): Promise<ProfileResult> {
  const { stamp, fields, loadTable } = await context.authorizeDataset(datasetId);
  const table = await loadTable(fields.map(({ name }) => name));
  return {
    ...stamp,
    rowCount: table.rowCount,
    fields: fields.map((field) => profileField(table, field)),
    anonymousCategories: listAnonymousCategories(table, fields),
  };
}
