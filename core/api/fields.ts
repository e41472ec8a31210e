import { z } from 'zod';

import type { Alert } from '../alerts/alerts';
import { MAX_FIELDS_PER_DATASET, MAX_GROUPS } from '../common/limits';
import { idSchema } from '../common/primitives';
import { type CellValue, fieldNameSchema, fieldTypeSchema } from '../datasets/fields';
import { readOptionsSchema } from '../datasets/file-reading';
import { valueFormatSchema } from '../datasets/value-format';
import type { DatasetStamp } from '../queries/results';
import type { ContractTable } from './contract';
import { datasetIdSchema } from './datasets';

export const MAX_ORDERED_VALUES = MAX_GROUPS;
export const MAX_ORDERED_VALUE_LENGTH = 100;

/** How text is read as numbers or dates. */
export const notationSchema = readOptionsSchema.pick({
  decimalMark: true,
  creditSign: true,
  dateOrder: true,
});
export type Notation = z.infer<typeof notationSchema>;

export interface CountedValue {
  value: CellValue;
  rowCount: number;
}

/** What giving a stored field another type would do to its values. */
export interface RetypePreview {
  /** Several if the values can be read in different ways, of which `saveField` needs one. */
  readings: { notation: Notation; samples: { before: CellValue; after: CellValue }[] }[];
  /** Rows with a value. */
  valueCount: number;
  /** Rows whose value would become blank. */
  invalidRowCount: number;
  /** The most frequent of those values. */
  invalidValues: CountedValue[];
  /** Two different values that would become equal, such as "007" and "7". */
  mergedValues: [CellValue, CellValue] | null;
}

/** What relies on a field besides widgets. The caller's own bookmarks and alerts are named, the others counted. */
export interface AffectedViews {
  /** The dashboards whose default view filters by it. */
  defaultViewTitles: string[];
  bookmarkNames: string[];
  otherBookmarkCount: number;
  alerts: Pick<Alert, 'subject' | 'condition'>[];
  otherAlertCount: number;
}

/** How the rows of a dataset match those of another. Fields that are not given are proposed. */
export const lookupRequestSchema = datasetIdSchema.extend({
  kind: z.literal('lookup'),
  field: fieldNameSchema.optional(),
  lookupDatasetId: idSchema,
  lookupField: fieldNameSchema.optional(),
});

export interface LookupMatch {
  field: string;
  lookupField: string;
  /** Whether `lookupField` has another value in every row. */
  isUnique: boolean;
  rowCount: number;
  unmatchedRowCount: number;
  /** The different values of `field` in those rows, the blank included. */
  unmatchedValueCount: number;
  /** The most frequent of them. */
  unmatchedValues: CountedValue[];
}

export interface LookupResult {
  datasets: DatasetStamp[];
  /** Null if no pair of fields looks like a match. */
  match: LookupMatch | null;
}

const fieldTargetSchema = datasetIdSchema.extend({ name: fieldNameSchema });

export const FIELD_CALLABLES = {
  /** Changes what is given of the field `name`, or adds a stored field if the name is new. */
  saveField: {
    input: fieldTargetSchema.extend({
      newName: fieldNameSchema.nullish(),
      /** Default for a new field: `text`. */
      type: fieldTypeSchema.nullish(),
      /** If given, the call is refused unless it adds a field, or unless it changes one. */
      isNew: z.boolean().nullish(),
      /** Null removes it. */
      format: valueFormatSchema.nullable().optional(),
      /** Null restores the default, which orders month and weekday names. An empty list orders nothing. */
      valueOrder: z
        .array(z.string().normalize('NFC').min(1).max(MAX_ORDERED_VALUE_LENGTH))
        .max(MAX_ORDERED_VALUES)
        .nullable()
        .optional(),
      isHidden: z.boolean().nullish(),
      /** Required if the values can be read as the new type in several ways. */
      notation: notationSchema.nullish(),
      /** Required if some values do not fit the new type. */
      invalidValues: z.literal('blank').nullish(),
    }),
    output: z.void(),
  },
  previewFieldType: {
    input: fieldTargetSchema.extend({ type: fieldTypeSchema }),
    output: z.custom<RetypePreview>(),
  },
  /** Refused while the key, a formula or a lookup of the same dataset uses the field. */
  deleteField: { input: fieldTargetSchema, output: z.void() },
  /** Adds a lookup, or adds `fields` to the one with the same `field` and dataset. With `lookupId`, replaces that one. */
  saveLookup: {
    input: datasetIdSchema.extend({
      lookupId: idSchema.nullish(),
      field: fieldNameSchema,
      lookupDatasetId: idSchema,
      /** Becomes the other dataset's key if that has none. */
      lookupField: fieldNameSchema,
      /** Fields of the other dataset. One whose name is in use here gets that dataset's name as a suffix. */
      fields: z.array(fieldNameSchema).min(1).max(MAX_FIELDS_PER_DATASET),
    }),
    output: z.void(),
  },
  removeLookup: { input: datasetIdSchema.extend({ lookupId: idSchema }), output: z.void() },
} satisfies ContractTable;
