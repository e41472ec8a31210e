// Words what a result covers. It never reads the request, so a screen, a file and a mail say the same.
import type { Restriction } from '../access/row-rules';
import {
  type DateBounds,
  intersectDateBounds,
  isDateRangeFilter,
  listDateRangeFilters,
  readDateBounds,
} from '../queries/date-filters';
import { PERIOD_FIELD } from '../queries/period-filters';
import type { AppliedFilter, ResultHeader } from '../queries/results';
import { describeRestriction, type RestrictionWording } from './describe-restriction';

export interface Caption {
  /** The reader's row rules: "East only". */
  restriction: string | null;
  /** `restriction`, then every filter that applied, date ranges first: "Order date: Jan 3, 2027 · Region: East". */
  filters: string;
  /** The days that the filters admit: "Jan 3, 2027". Fields are named if there are several. */
  period: string | null;
  /** Names the fields whose filters were skipped. */
  notApplied: string | null;
  dataTime: string;
}

export interface CaptionWording extends RestrictionWording {
  /** The reader's, by dataset id. No result holds them: it equals that of a dataset of only their rows. */
  restrictions: ReadonlyMap<string, Restriction>;
  describeDateBounds: (bounds: DateBounds) => string;
  /** With its date, since a file is read on other days. */
  formatTimestamp: (epochMs: number) => string;
}

export type CaptionSource = Pick<ResultHeader, 'datasetId' | 'applied' | 'notApplied' | 'dataUpdatedAt'>;

const SEPARATOR = ' · ';

/** One period per date field: the days that all its ranges have in common. */
function listPeriods(applied: readonly AppliedFilter[]): { field: string; bounds: DateBounds }[] {
  const fieldNames = new Set(applied.filter(isDateRangeFilter).map(({ field }) => field));
  return Array.from(fieldNames, (field) => ({
    field,
    bounds: intersectDateBounds(listDateRangeFilters(applied, field).map(readDateBounds)),
  }));
}

/** Whether the caller's filters cut days off the query's own date range, which its title may name. */
export function isOwnPeriodCut({ applied }: ResultHeader): boolean {
  const periods = listPeriods(applied);
  return listPeriods(applied.filter(({ isOwn }) => isOwn)).some((own) =>
    periods.some(
      ({ field, bounds }) =>
        field === own.field && (bounds.from !== own.bounds.from || bounds.to !== own.bounds.to),
    ),
  );
}

export function describeResult(
  { datasetId, applied, notApplied, dataUpdatedAt }: CaptionSource,
  wording: CaptionWording,
): Caption {
  const { t, describeFilter, describeDateBounds, formatTimestamp } = wording;
  const restriction = describeRestriction(wording.restrictions.get(datasetId), wording);
  const periods = listPeriods(applied).map(({ field, bounds }) => ({
    field,
    dates: describeDateBounds(bounds),
  }));
  const namedPeriods = periods.map((period) => t('period', period));
  const conditions = applied.filter((filter) => !isDateRangeFilter(filter)).map(describeFilter);
  const skippedNames = notApplied.map((name) => (name === PERIOD_FIELD.name ? t('periodName') : name));
  return {
    restriction,
    filters:
      [...(restriction ? [restriction] : []), ...namedPeriods, ...new Set(conditions)].join(SEPARATOR) ||
      t('noFilters'),
    period: periods.length > 1 ? namedPeriods.join(SEPARATOR) : (periods[0]?.dates ?? null),
    notApplied: notApplied.length > 0 ? t('notApplied', { fields: skippedNames.join(', ') }) : null,
    dataTime: t('dataTime', { time: formatTimestamp(dataUpdatedAt) }),
  };
}
