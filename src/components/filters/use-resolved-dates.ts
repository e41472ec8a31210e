import { createContext, use } from 'react';

import { intersectDateBounds, listDateRangeFilters, resolveDateBounds } from '@core/queries/date-filters';
import type { Filter } from '@core/queries/filters';

import { useWorkspace } from '@/contexts/workspace-context';
import { useFilterDescriber } from '@/hooks/use-filter-description';

import { isValidSelection } from './selections';

/** The filters of other scopes, which narrow whatever is chosen in the sheet. */
export const InheritedFiltersContext = createContext<readonly Filter[]>([]);

/** Returns a function that words the days that a valid date range admits today, within the inherited ranges. */
export function useResolvedDates(): (selection: Filter) => string | undefined {
  const { calendar } = useWorkspace();
  const { describeDateBounds } = useFilterDescriber();
  const inherited = use(InheritedFiltersContext);
  return (selection) => {
    if (!isValidSelection(selection)) return undefined;
    const filters = [selection, ...listDateRangeFilters(inherited, selection.field)];
    return describeDateBounds(
      intersectDateBounds(filters.map((filter) => resolveDateBounds(filter, calendar))),
    );
  };
}
