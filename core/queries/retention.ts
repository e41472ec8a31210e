import type { Field } from '../datasets/fields';
import type { Grain, IsoDate } from '../time/calendar';
import type { CrosstabDimension, ResultDimension } from './crosstab';
import type { FilteredResult } from './results';

/** The oldest of thirteen monthly cohorts has a full year behind it. */
export const MAX_COHORTS = 13;

/** The customers who began in each period, and how many of them have rows in each later one. */
export interface RetentionQuery {
  /** The date of a customer's activity. */
  dimensions: [CrosstabDimension];
  customerField: string;
  /** A date field that holds each customer's first date, by which a reader can filter to a cohort. */
  cohortField?: string;
  /** The distinct count of `customerField`, for breakdowns. */
  metrics: [string];
}

/** The customers whose first row of all falls in one period, and who have a row in it that passes the filters. */
export interface Cohort {
  label: IsoDate;
  partial?: true;
  /** Those with a filtered row in its own period, which is all of them, and then in each later one. */
  counts: number[];
}

export interface RetentionResult extends FilteredResult {
  dimensions: [ResultDimension & { grain: Grain }];
  /** The query's, if the dataset has that date field. */
  cohortField?: Field;
  /** One for each of the latest filtered periods up to today, in date order and without gaps. */
  cohorts: Cohort[];
}
