import { z } from 'zod';

import { type DateRange, dateRangeSchema } from '../time/calendar';

/** `previous-year-weekdays` is 52 weeks earlier, so that a Monday stands against a Monday. */
export const EARLIER_PERIODS = ['previous-period', 'previous-year', 'previous-year-weekdays'] as const;

/** What the author of a widget can choose. */
export const comparisonModeSchema = z.enum(['none', ...EARLIER_PERIODS]);

/** What a reader can choose in its place. `target` keeps only the targets, and `none` hides those too. */
export const comparisonChoiceSchema = z.union([
  z.enum([...EARLIER_PERIODS, 'target', 'none']),
  dateRangeSchema,
]);
export type ComparisonChoice = z.infer<typeof comparisonChoiceSchema>;

/** The days that the current ones stand against. */
export type ComparisonBase = (typeof EARLIER_PERIODS)[number] | DateRange;
