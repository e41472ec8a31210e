import type { ParsedQueryRequest } from '@core/api/queries';
import { DomainError } from '@core/errors/domain-error';
import type { Query } from '@core/queries/query';
import type { RowsResult } from '@core/queries/results';
import { buildQueryBase } from '@core/widgets/query-builders';
import { getDefinitionHash } from '@core/widgets/widgets';

import { executeQuery } from '../execute-query';
import type { QueryContext } from '../query-context';

export async function queryRows(
  request: ParsedQueryRequest<'rows'>,
  context: QueryContext,
): Promise<RowsResult> {
  const { definition, source } = await context.authorizeWidget(request);
  if (!source.canBuild) throw new DomainError('roleNotAllowed');
  const query: Query<'rows'> = {
    shape: 'rows',
    ...buildQueryBase(definition),
    columns: source.fields.map(({ name }) => name),
    order: request.rowSort,
    pageIndex: request.pageIndex,
  };
  const result = await executeQuery(query, source, request.filters, context);
  return { definitionHash: getDefinitionHash(definition), ...result };
}
