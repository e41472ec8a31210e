import type { ChangeBreakdown, ChangeResult, Contributor } from '@core/api/analysis';
import type { Filter } from '@core/queries/filters';
import { getGroupKey } from '@core/queries/group-key';

import { getContributorFilters, toGroup } from './contributor-filters';

/** What the user tapped. Names, not indexes, since new rows can reorder the result. */
export interface Choice {
  fieldName?: string;
  contributorKey?: string;
}

/** The group that the sheet speaks of. */
export interface Focus {
  breakdown: ChangeBreakdown;
  contributor: Contributor;
  /** Narrows `contributor` to a group of another field. */
  pair?: ChangeResult['pair'];
  /** Whether it is the server's best explanation. */
  isLead: boolean;
}

export function getContributorKey(contributor: Contributor): string {
  return getGroupKey(toGroup(contributor));
}

/** Undefined when no field splits the rows. */
export function findBreakdown(
  { breakdowns }: ChangeResult,
  { fieldName }: Choice,
): ChangeBreakdown | undefined {
  return breakdowns.find(({ field }) => field.name === fieldName) ?? breakdowns[0];
}

/** The tapped group, or else the best explanation. Where no group stands out, none is singled out unasked. */
export function findFocus(result: ChangeResult, choice: Choice): Focus | undefined {
  const breakdown = findBreakdown(result, choice);
  const tapped = breakdown?.contributors.find(
    (candidate) => getContributorKey(candidate) === choice.contributorKey,
  );
  const hasDefault =
    result.verdict === 'unknown' || (result.verdict === 'cause' && breakdown === result.breakdowns[0]);
  const contributor = tapped ?? (hasDefault ? breakdown?.contributors[0] : undefined);
  if (!breakdown || !contributor) return undefined;
  const isLead = contributor === result.breakdowns[0]?.contributors[0];
  return { breakdown, contributor, isLead, pair: tapped ? undefined : result.pair };
}

export function getFocusFilters({ breakdown, contributor, pair }: Focus): Filter[] {
  const pairFilters = pair ? getContributorFilters({ field: pair.field, contributors: [pair] }, pair) : [];
  return [...getContributorFilters(breakdown, contributor), ...pairFilters];
}
