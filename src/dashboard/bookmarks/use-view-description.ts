import { useFilterDescriber } from '@/hooks/use-filter-description';

import { useComparisonDescription } from '../view/use-comparison-description';
import { listSavedFilters, type SavedView } from './saved-view';

/** Returns a function that words a view, as in "Period: Last month · vs last year". */
export function useViewDescription(): (view: SavedView) => string {
  const { describeFilterList } = useFilterDescriber();
  const describeComparison = useComparisonDescription();
  return (view) => {
    const filtersText = describeFilterList(listSavedFilters(view));
    return view.comparison ? `${filtersText} · ${describeComparison(view.comparison)}` : filtersText;
  };
}
