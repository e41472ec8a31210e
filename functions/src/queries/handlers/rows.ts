import type { Figure, ParsedQueryRequest } from '@core/api/queries';
import { DomainError } from '@core/errors/domain-error';
import { formatMeasure, isPlainMeasure } from '@core/metrics/measures';
import type { Query } from '@core/queries/query';
import type { RowsResult } from '@core/queries/results';
import { buildQueryBase } from '@core/widgets/query-builders';
import { getDefinitionHash } from '@core/widgets/widgets';

import type { DataSource } from '../data-source';
import { executeQuery } from '../execute-query';
import { executeRowsQuery } from '../execute-rows-query';
import type { QueryContext } from '../query-context';

type RowsRequest = ParsedQueryRequest<'rows'>;

async function authorizeRows(request: RowsRequest, context: QueryContext) {
  const { datasetId, figure } = request;
  if (datasetId) {
    return {
      source: await context.authorizeDataset(datasetId),
      base: {
        datasetId,
        filters: figure?.filters ?? [],
        window: figure?.window,
        metric: figure && !isPlainMeasure(figure.measure) ? formatMeasure(figure.measure) : undefined,
      },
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

async function queryFigure(
  { measure, ...base }: Figure,
  source: DataSource,
  { filters }: RowsRequest,
  context: QueryContext,
): Promise<RowsResult['figure']> {
  const query: Query<'crosstab'> = {
    ...base,
    shape: 'crosstab',
    datasetId: source.stamp.datasetId,
    dimensions: [],
    metrics: [formatMeasure(measure)],
    columns: [{ metricIndex: 0, calculation: 'value' }],
    pageIndex: 0,
  };
  const { total, metrics } = await executeQuery(query, source, filters, context);
  return { value: total.values[0] ?? null, metric: metrics[0]! };
}

export async function queryRows(request: RowsRequest, context: QueryContext): Promise<RowsResult> {
  const { source, base, definitionHash } = await authorizeRows(request, context);
  const { datasetId, figure, rowOffset } = request;
  const query: Query<'rows'> = {
    shape: 'rows',
    ...base,
    // A whole dataset is downloaded with its hidden fields.
    columns: source.fields
      .filter(({ isHidden }) => !isHidden || (datasetId !== undefined && !figure))
      .map(({ name }) => name),
    order: request.rowSort,
    pageIndex: request.pageIndex,
    rowOffset,
  };
  const result = { definitionHash, ...(await executeRowsQuery(query, source, request.filters, context)) };
  if (!figure || rowOffset !== undefined) return result;
  return { ...result, figure: await queryFigure(figure, source, request, context) };
}
