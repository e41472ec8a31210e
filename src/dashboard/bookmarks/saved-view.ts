import { isEqual } from 'ohash';

import type { Filter } from '@core/queries/filters';

import type { Bookmark } from '@/schemas/bookmarks';
import {
  EMPTY_VIEW,
  type Grains,
  setFilters,
  setGrains,
  toViewSnapshot,
  type ViewState,
} from '@/stores/view-state';
import { getFilterListSignature } from '@/utils/filter-signature';

/** A view in the form in which a bookmark stores it. */
export type SavedView = Pick<Bookmark, 'globalFilters' | 'filters' | 'grains' | 'drillGrains' | 'comparison'>;

/** Leaves out the grains of widgets that are not in `widgetKeys`. */
export function toSavedView(
  view: ViewState,
  globalFilters: Filter[],
  widgetKeys: readonly string[],
): SavedView {
  const pickGrains = (grains: Grains) =>
    Object.fromEntries(Object.entries(grains).filter(([key]) => widgetKeys.includes(key)));
  return {
    globalFilters,
    filters: toViewSnapshot(view).filters,
    grains: pickGrains(view.grains),
    drillGrains: view.drills.map(({ grains }) => pickGrains(grains)),
    ...(view.comparison && { comparison: view.comparison }),
  };
}

export function fromSavedView({ filters, grains, drillGrains, comparison }: SavedView): ViewState {
  const view = setFilters({ ...EMPTY_VIEW, comparison }, filters);
  if (!drillGrains) return setGrains(view, grains);
  const drills = view.drills.map(({ filter }, index) => ({ filter, grains: drillGrains[index] ?? {} }));
  return { ...view, grains, drills };
}

export function listSavedFilters({ globalFilters = [], filters }: SavedView): Filter[] {
  return [...globalFilters, ...filters];
}

/** Whether applying `saved` would leave the filters and comparison of `current`, and its grains of `widgetKeys`, unchanged. */
export function isViewApplied(saved: SavedView, current: SavedView, widgetKeys: readonly string[]): boolean {
  const savedFilters = listSavedFilters({
    ...saved,
    globalFilters: saved.globalFilters ?? current.globalFilters,
  });
  const savedGrains = toViewSnapshot(fromSavedView(saved)).grains;
  const currentGrains = toViewSnapshot(fromSavedView(current)).grains;
  return (
    getFilterListSignature(savedFilters) === getFilterListSignature(listSavedFilters(current)) &&
    isEqual(saved.comparison, current.comparison) &&
    widgetKeys.every((key) => savedGrains[key] === currentGrains[key])
  );
}
