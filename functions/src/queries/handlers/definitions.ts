import type { DefinitionsResult } from '@core/api/portal';
import type { ParsedQueryRequest } from '@core/api/queries';

import type { QueryContext } from '../query-context';

export async function queryDefinitions(
  { dashboardId }: ParsedQueryRequest<'definitions'>,
  context: QueryContext,
): Promise<DefinitionsResult> {
  return { datasets: [], widgets: await context.authorizeDefinitions(dashboardId) };
}
