import { z } from 'zod';

import { DomainError } from '../../errors/domain-error';
import type { Query } from '../../queries/query';
import { buildCrosstabQuery, crosstabOptionsSchema, extraDimensionSchema } from '../crosstab-options';
import { createDefinitionSchema } from '../type-contract';

export const pivotSchema = createDefinitionSchema(
  'pivot',
  crosstabOptionsSchema.extend({
    columnDimension: extraDimensionSchema,
    /** Tints each cell by the size of its first number. */
    isShaded: z.boolean(),
  }),
);

export function buildPivotQuery(definition: z.output<typeof pivotSchema>): Query<'crosstab'> {
  const pivot = definition.options.columnDimension;
  if (!pivot) throw new DomainError('dimensionMissing');
  return { ...buildCrosstabQuery(definition), pivot };
}
