import { createContext, use } from 'react';

import { intersectDateBounds, isDateRangeFilter, resolveDateBounds } from '@core/queries/date-filters';
import type { Filter } from '@core/queries/filters';

import { useWorkspace } from '@/contexts/workspace-context';
import { useFilterDescriber } from '@/hooks/use-filter-description';

import { useFieldMatcher } from './main-dates';
import { isValidSelection } from './selections';

/** The filters of other scopes, which narrow whatever is chosen in the sheet. */
export const InheritedFiltersContext = createContext<readonly Filter[]>([]);

/** Returns a function that words the days that a valid date range admits today, within the inherited ranges. */
export function useResolvedDates(): (selection: Filter) => string | undefined {
  const { calendar } = useWorkspace();
  const { describeDateBounds } = useFilterDescriber();
  const inherited = use(InheritedFiltersContext);
  const isOnField = useFieldMatcher();
  return (selection) => {
    if (!isValidSelection(selection)) return undefined;
    const field = { name: selection.field, type: 'date' } as const;
    const filters = [
      selection,
      ...inherited.filter((filter) => isDateRangeFilter(filter) && isOnField(filter, field)),
    ];
    return describeDateBounds(
      intersectDateBounds(filters.map((filter) => resolveDateBounds(filter, calendar))),
    );
  };
}
