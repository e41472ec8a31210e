import type { ParsedQueryRequest } from '@core/api/queries';
import { DomainError } from '@core/errors/domain-error';
import { formatMeasure } from '@core/metrics/measures';
import type { Query } from '@core/queries/query';
import type { RowsResult } from '@core/queries/results';
import { buildQueryBase } from '@core/widgets/query-builders';
import { getDefinitionHash } from '@core/widgets/widgets';

import { executeRowsQuery } from '../execute-rows-query';
import type { QueryContext } from '../query-context';

type RowsRequest = ParsedQueryRequest<'rows'>;

async function authorizeRows(request: RowsRequest, context: QueryContext) {
  const { datasetId } = request;
  if (datasetId) {
    return {
      source: await context.authorizeDataset(datasetId),
      base: { datasetId, filters: [] },
      definitionHash: '',
    };
  }
  const { definition, source } = await context.authorizeWidget(request);
  if (!source.canBuild) throw new DomainError('roleNotAllowed');
  const { metric } = definition.options;
  return {
    source,
    base: { ...buildQueryBase(definition), metric: metric && formatMeasure({ metric }) },
    definitionHash: getDefinitionHash(definition),
  };
}

export async function queryRows(request: RowsRequest, context: QueryContext): Promise<RowsResult> {
  const { source, base, definitionHash } = await authorizeRows(request, context);
  const query: Query<'rows'> = {
    shape: 'rows',
    ...base,
    // A whole dataset is downloaded with its hidden fields.
    columns: source.fields
      .filter(({ isHidden }) => !isHidden || request.datasetId !== undefined)
      .map(({ name }) => name),
    order: request.rowSort,
    pageIndex: request.pageIndex,
    rowOffset: request.rowOffset,
  };
  return { definitionHash, ...(await executeRowsQuery(query, source, request.filters, context)) };
}
