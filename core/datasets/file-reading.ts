import { z } from 'zod';

import type { ErrorParameters, ErrorReason } from '../errors/domain-error';
import type { DateRange } from '../time/calendar';
import type { CellValue, Field } from './fields';
import { overlapChoiceSchema } from './loads';

/** The answers that settle each kind of ambiguity in a file. */
export const READ_OPTION_CHOICES = {
  header: ['none', 'one-row', 'two-rows'],
  /** Columns named after months, quarters or years. */
  periodColumns: ['rows', 'keep'],
  /** Columns beyond the limit on a dataset's fields. */
  extraColumns: ['skip'],
  /** Dataset fields for which the file has no column. */
  missingFields: ['blank'],
  /** Rows with more cells than the header. */
  wideRows: ['skip', 'shorten'],
  totalsRow: ['skip', 'keep'],
  dateOrder: ['dmy', 'mdy', 'ymd'],
  decimalMark: ['point', 'comma'],
  /** The sign of an amount marked CR. One marked DR gets the other. */
  creditSign: ['positive', 'negative'],
  /** Cells that are not of their field's type. Only an amount in a second currency can be kept. */
  invalidValues: ['blank', 'keep'],
  longCells: ['shorten'],
  letterCase: ['merge', 'keep'],
} as const;
export type FixedOption = keyof typeof READ_OPTION_CHOICES;

const rowNumberSchema = z.coerce.number<number | string>().int().min(1);

/** The options that a question can ask for. Each applies to the whole file. */
const questionOptionsSchema = z.object({
  /** A label of the WHATWG Encoding Standard. */
  encoding: z.string().max(40),
  sheet: z.string().max(100),
  /** `all` reads stacked tables as one. */
  headerRow: z.union([z.literal('all'), rowNumberSchema]),
  header: z.enum(READ_OPTION_CHOICES.header),
  periodColumns: z.enum(READ_OPTION_CHOICES.periodColumns),
  /** The year of the first period column, where the header names only months or quarters. */
  periodYear: z.coerce.number<number | string>().int().min(1900).max(2200),
  extraColumns: z.enum(READ_OPTION_CHOICES.extraColumns),
  missingFields: z.enum(READ_OPTION_CHOICES.missingFields),
  wideRows: z.enum(READ_OPTION_CHOICES.wideRows),
  totalsRow: z.enum(READ_OPTION_CHOICES.totalsRow),
  dateOrder: z.enum(READ_OPTION_CHOICES.dateOrder),
  decimalMark: z.enum(READ_OPTION_CHOICES.decimalMark),
  creditSign: z.enum(READ_OPTION_CHOICES.creditSign),
  invalidValues: z.enum(READ_OPTION_CHOICES.invalidValues),
  longCells: z.enum(READ_OPTION_CHOICES.longCells),
  letterCase: z.enum(READ_OPTION_CHOICES.letterCase),
});
export type QuestionOption = keyof typeof questionOptionsSchema.shape;

export const MAX_SCOPE_SIZE = 50;
const MAX_ANSWER_COUNT = 200;

/** Settles only the questions whose `scope` it covers. */
const answerSchema = z.object({
  option: questionOptionsSchema.keyof(),
  scope: z.array(z.string().max(16)).max(MAX_SCOPE_SIZE),
  choice: z.string().max(100),
});
export type Answer = z.infer<typeof answerSchema>;

/** A query parameter arrives as a list only when it is repeated. */
function createListSchema<Item extends z.ZodType>(item: Item) {
  return z.union([z.array(item).max(2_000), item.transform((value) => [value])]);
}

/** The loader takes these as query parameters; the app collects them on the review screen. */
export const readOptionsSchema = questionOptionsSchema
  .extend({
    skipColumns: createListSchema(z.string().max(200)),
    /** Row numbers that are data although they look like totals. */
    keepRows: createListSchema(rowNumberSchema),
    overlap: overlapChoiceSchema,
    /** The latest first. */
    answers: z.array(answerSchema).max(MAX_ANSWER_COUNT),
  })
  .partial();
export type ReadOptions = z.infer<typeof readOptionsSchema>;

/** Puts `latest` before `earlier`, without repeats. */
export function mergeAnswers(latest: Answer[], earlier: Answer[] = []): Answer[] {
  const entries = [...latest, ...earlier].map(
    (answer) => [[answer.option, answer.choice, ...answer.scope].join(), answer] as const,
  );
  return [...new Map(entries).values()].slice(0, MAX_ANSWER_COUNT);
}

export interface RowExcerpt {
  /** One-based, as a spreadsheet shows it. */
  row: number;
  text: string;
  numbers?: number[];
}

export interface FileQuestion {
  /** The option that settles the question. */
  option: QuestionOption;
  /** `formatErrorMessage(reason, parameters, language)` states the cause. */
  reason: ErrorReason;
  /** `row`, `column` and `value` of the first case, where the cause has them. */
  parameters: ErrorParameters;
  choices: string[];
  /** What the file shows under each of `choices`; empty for most questions. */
  samples: string[];
  /** Digests of what the question lists. */
  scope: string[];
  /** The number of rows, cells or columns that an answer affects. */
  count: number;
  /** The first of the affected rows. */
  rows: RowExcerpt[];
}

export interface SettledQuestion extends FileQuestion {
  choice: string;
  origin: 'answer' | 'dataset' | 'default';
}

export interface ColumnSum {
  field: string;
  sum: number;
  /** What the file's totals rows state for the column, if anything. */
  fileTotal: { value: number; isMatching: boolean } | null;
}

export interface TableLayout {
  headerRow: number;
  header: (typeof READ_OPTION_CHOICES.header)[number];
  /** The names of the file's columns, in its order. */
  columns: string[];
  /** The rows among which another header can be chosen. */
  leadingRows: RowExcerpt[];
}

export interface FilePreview {
  /** Empty unless the file is a workbook. */
  sheets: string[];
  sheet: string | null;
  /** Null while the encoding is not settled. */
  layout: TableLayout | null;
  fields: Field[];
  /** The first rows as they will be stored, in the order of `fields`. */
  sampleRows: CellValue[][];
  /** The last rows that `sampleRows` lacks. */
  lastRows: CellValue[][];
  rowCount: number;
  sums: ColumnSum[];
  dateRanges: ({ field: string } & DateRange)[];
  /** Columns of the file that no field takes. */
  skippedColumns: string[];
  /** The file loads only once this is empty. */
  questions: FileQuestion[];
  settledQuestions: SettledQuestion[];
}

export interface PastedCells extends Pick<FilePreview, 'fields' | 'skippedColumns' | 'questions'> {
  /** Provisional while there are questions. */
  rows: CellValue[][];
}
