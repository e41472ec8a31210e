import { z } from 'zod';

import { idSchema } from '../common/primitives';
import { type Field, fieldNameSchema, type FieldType } from '../datasets/fields';
import { MAX_FORMULA_LENGTH } from '../datasets/formulas';
import { valueGroupsSchema } from '../datasets/value-groups';
import type { ResultMetric } from '../queries/crosstab';
import type { DatasetStamp, FilteredResult, TablePage } from '../queries/results';
import { type DateRange, dateRangeSchema } from '../time/calendar';
import type { ContractTable } from './contract';

export const formulaSchema = z
  .string()
  .max(MAX_FORMULA_LENGTH, `A formula has at most ${MAX_FORMULA_LENGTH} characters`);

/** With a widget target: compares two ranges of a date field, in place of the date filters on it. */
export const changeRequestShape = {
  kind: z.literal('change'),
  /** Default: the field that the widget's comparison uses. */
  dateField: fieldNameSchema.optional(),
  /** Both or neither. Default: the ranges that a KPI compares under the same filters. */
  current: dateRangeSchema.optional(),
  previous: dateRangeSchema.optional(),
  /** Cuts both ranges to the same number of expected days, even if the data covers them. */
  cutsAlike: z.boolean().optional(),
};

/** Checks a formula and evaluates it on the first rows. `name` is given when editing a saved field. */
export const formulaRequestSchema = z.object({
  kind: z.literal('formula'),
  datasetId: idSchema,
  name: fieldNameSchema.optional(),
  formula: formulaSchema,
});

/** Of a change in an average or ratio: the part due to shifting weights, and the part due to the groups' own values. */
export interface MixAndRate {
  mix: number;
  rate: number;
}

export interface Contributor {
  /** Null for blanks. */
  label: string | null;
  /** Set on the remainder: the number of groups in it. */
  otherCount?: number;
  previous: number | null;
  current: number | null;
  /** The contributions of a dimension add up to the change. Null when the method is `none`. */
  contribution: number | null;
  effects?: MixAndRate;
}

export interface ChangeBreakdown {
  field: Field;
  /** The best explanation first, the rest by size, then the remainder. */
  contributors: Contributor[];
  effects?: MixAndRate;
}

export interface ChangeResult extends FilteredResult {
  metric: ResultMetric;
  dateField: string;
  /** The requested ranges, cut alike if the data ends inside one of them. */
  current: DateRange & { value: number | null };
  previous: DateRange & { value: number | null };
  change: number | null;
  /** `none`: the measure does not add up over groups, or one period has no value. */
  method: 'additive' | 'mix-rate' | 'none';
  /** The dimension that explains the change best comes first. */
  breakdowns: ChangeBreakdown[];
  /** The metric reads a target that has none of the fields that could explain the change. */
  hasIndivisibleTarget?: true;
  /** The group that moved more than it usually does, allowing for the number of groups tried. */
  cause: { field: string; label: string | null } | null;
  /** The group within `cause` that holds most of its change, such as Online in East. */
  pair?: Contributor & { field: Field };
  /**
   * Without a cause, the change is `broad` or within the `usual` range; `unknown` if there is too little data
   * to tell, and `incomparable` if the data does not cover both ranges alike.
   */
  verdict: 'cause' | 'broad' | 'usual' | 'unknown' | 'incomparable';
}

export interface FormulaResult extends DatasetStamp {
  type: FieldType;
  /** The fields that the formula reads, then its result in a column with an empty name. */
  table: TablePage;
}

export const ANALYSIS_CALLABLES = {
  /** With `isNew`, adds the field; otherwise changes the formula of the field of that name. */
  saveCalculatedField: {
    input: z.object({
      datasetId: idSchema,
      name: fieldNameSchema,
      formula: formulaSchema,
      /** Renames the values of `formula`, which must be one text field. */
      valueGroups: valueGroupsSchema.nullish(),
      isNew: z.boolean().default(true),
    }),
    output: z.void(),
  },
  removeCalculatedField: {
    input: z.object({ datasetId: idSchema, name: fieldNameSchema }),
    output: z.void(),
  },
} satisfies ContractTable;
