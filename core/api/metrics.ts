import { z } from 'zod';

import { idSchema } from '../common/primitives';
import { fieldNameSchema } from '../datasets/fields';
import { valueFormatSchema } from '../datasets/value-format';
import { goodDirectionSchema } from '../metrics/metrics';
import { budgetTargetSchema, fixedTargetSchema } from '../metrics/targets';
import { formulaSchema } from './analysis';
import type { ContractTable } from './contract';

export const METRIC_CALLABLES = {
  /** Adds the metric if `name` is new. Otherwise an omitted property stays as it is, and null clears it. */
  saveMetric: {
    input: z.object({
      datasetId: idSchema,
      name: fieldNameSchema,
      newName: fieldNameSchema.optional(),
      /** Refuses to replace a metric of that name. */
      isNew: z.boolean().default(false),
      formula: formulaSchema,
      format: valueFormatSchema.nullish(),
      goodDirection: goodDirectionSchema.optional(),
      target: z
        .union(
          [budgetTargetSchema.extend({ formula: formulaSchema }), fixedTargetSchema],
          'Expected {datasetId, formula} or {value, period?}',
        )
        .nullish(),
    }),
    output: z.void(),
  },
  removeMetric: { input: z.object({ datasetId: idSchema, name: fieldNameSchema }), output: z.void() },
} satisfies ContractTable;
