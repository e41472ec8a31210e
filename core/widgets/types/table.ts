import { z } from 'zod';

import { MAX_FIELDS_PER_DATASET } from '../../common/limits';
import { fieldNameSchema } from '../../datasets/fields';
import { DomainError } from '../../errors/domain-error';
import { type Query, rowSortSchema } from '../../queries/query';
import { buildQueryBase } from '../query-builders';
import { sharedOptionsSchema } from '../shared-options';
import { createDefinitionSchema, type WidgetTraits } from '../type-contract';

export const tableSchema = createDefinitionSchema(
  'table',
  z.object({
    /** Default: `dimension` and `measure`. */
    columns: z.array(fieldNameSchema).max(MAX_FIELDS_PER_DATASET),
    rowSort: rowSortSchema,
    window: sharedOptionsSchema.shape.window,
  }),
);

export const TABLE_TRAITS: WidgetTraits = {
  content: 'rows',
  isTabular: true,
  dimensionTypes: [],
  isSequential: false,
  defaultComparison: 'none',
};

type TableDefinition = z.output<typeof tableSchema>;

export function listColumnNames({
  dimension,
  measure,
  options,
}: Pick<TableDefinition, 'dimension' | 'measure' | 'options'>): string[] {
  return options.columns?.length ? options.columns : [dimension, measure].filter((name) => name !== null);
}

export function buildTableQuery(definition: TableDefinition): Query<'rows'> {
  const columns = listColumnNames(definition);
  if (columns.length === 0) throw new DomainError('columnsMissing');
  return { shape: 'rows', ...buildQueryBase(definition), columns, order: definition.options.rowSort };
}
