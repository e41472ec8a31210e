import type { TFunction } from 'i18next';

import { OWN_EMAIL, type Restriction } from '../access/row-rules';
import type { Filter } from '../queries/filters';

export interface RestrictionWording {
  t: TFunction<'captions'>;
  /** "North, South" */
  describeCondition: (filter: Filter) => string;
  /** "Region: North, South" */
  describeFilter: (filter: Filter) => string;
}

/** `filter` with `text` in place of `OWN_EMAIL`. */
export function replaceOwnEmail(filter: Filter, text: string): Filter {
  return { ...filter, values: filter.values.map((value) => (value === OWN_EMAIL ? text : value)) };
}

/** The mark on whatever a restricted member sees or shares: "East only". Null if nothing is hidden. */
export function describeRestriction(
  restriction: Restriction | undefined,
  { t, describeCondition, describeFilter }: RestrictionWording,
): string | null {
  if (!restriction?.filterLists) return restriction?.hasRestrictedSource ? t('restriction.partial') : null;
  if (restriction.filterLists.length === 0) return t('restriction.noRows');

  function describeBriefly(filter: Filter): string {
    const isValueList = filter.type === 'text' && !filter.exclude && ['in', 'eq'].includes(filter.op);
    return (isValueList ? describeCondition : describeFilter)(
      replaceOwnEmail(filter, t('restriction.ownRows')),
    );
  }
  const parts = new Set(restriction.filterLists.map((filters) => filters.map(describeBriefly).join(' + ')));
  return t('restriction.only', { rows: [...parts].join(', ') });
}
