import { z } from 'zod';

import { MAX_GROUPS, SERIES_COUNTS } from '../common/limits';
import { fieldNameSchema } from '../datasets/fields';
import { valueFormatSchema } from '../datasets/value-format';
import { goodDirectionSchema } from '../metrics/metrics';
import { comparisonModeSchema } from '../queries/comparisons';
import { transformSchema } from '../queries/query';
import { intervalSchema } from '../time/calendar';
import { timeGrainSchema } from '../time/date-time';

/** The options from which the types that aggregate pick theirs, so that a name has one meaning in all types. */
export const sharedOptionsSchema = z.object({
  format: valueFormatSchema,
  /** Default `largest`, but `label` for a line over numbers. `smallest` also keeps the smallest groups. */
  sort: z.enum(['largest', 'smallest', 'label']),
  /** Groups kept by name; the rest become Other, unless only one is left. */
  topCount: z
    .int()
    .min(1)
    .max(MAX_GROUPS - 1),
  /** Default: automatic. */
  grain: timeGrainSchema,
  /** Default: the type's `defaultComparison`. */
  comparison: comparisonModeSchema,
  /** The field that comparisons and sparklines use; default: a date dimension, else the first date field. */
  dateField: fieldNameSchema,
  target: z.number(),
  /** Default `up`. */
  goodDirection: goodDirectionSchema,
  denominator: fieldNameSchema,
  transform: transformSchema,
  /** Groups a number dimension in round bins, not by distinct value. */
  isBinned: z.boolean(),
  splitBy: fieldNameSchema,
  /** A named metric of the dataset, in place of `measure` and `aggregation`. */
  metric: fieldNameSchema,
  /** The periods that it covers, ending with the reporting period: `{year, 1}` is the year to date. */
  window: intervalSchema,
  /** As `topCount`, for the values of `splitBy`. */
  seriesCount: z.int().min(1).max(SERIES_COUNTS.max),
});
export type SharedOptions = z.infer<typeof sharedOptionsSchema>;
