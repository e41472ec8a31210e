import type { Bookmark } from '@/schemas/bookmarks';
import type { Grain } from '@core/time/calendar';
import type { Filter } from '@core/queries/filters';

import { getFilterListSignature, getFilterSignature } from '@/utils/filter-signature';

/** By widget key. */
type Grains = Record<string, Grain>;

/** What a bookmark holds. */
export type ViewSnapshot = Pick<Bookmark, 'filters' | 'grains'>;

interface Drill {
  filter: Filter;
  /** Grains set by or after a drill into a period. They end when that drill is undone. */
  grains: Grains;
}

/** One user's exploration of one dashboard. The global filter is not part of it. */
export interface ViewState {
  localFilters: Filter[];
  drills: Drill[];
  grains: Grains;
}

export const EMPTY_VIEW: ViewState = { localFilters: [], drills: [], grains: {} };

export function toViewSnapshot({ localFilters, drills, grains }: ViewState): ViewSnapshot {
  return {
    filters: [...localFilters, ...drills.map((drill) => drill.filter)],
    grains: drills.reduce((merged, drill) => ({ ...merged, ...drill.grains }), grains),
  };
}

export function fromViewSnapshot({ filters, grains }: ViewSnapshot): ViewState {
  return setGrains(setFilters(EMPTY_VIEW, filters), grains);
}

/** Replaces the local and drill filters. A drill that remains keeps its grains. */
export function setFilters(view: ViewState, filters: readonly Filter[]): ViewState {
  const currentDrills = new Map(view.drills.map((drill) => [getFilterSignature(drill.filter), drill]));
  return {
    grains: view.grains,
    localFilters: filters
      .filter((filter) => filter.scope !== 'drill')
      .map((filter) => ({ ...filter, scope: 'local' })),
    drills: filters
      .filter((filter) => filter.scope === 'drill')
      .map((filter) => currentDrills.get(getFilterSignature(filter)) ?? { filter, grains: {} }),
  };
}

export function setGrains(view: ViewState, grains: Grains): ViewState {
  const periodDrill = view.drills.findLast((drill) => drill.filter.type === 'date');
  if (!periodDrill) return { ...view, grains: { ...view.grains, ...grains } };
  return {
    ...view,
    drills: view.drills.map((drill) =>
      drill === periodDrill ? { ...drill, grains: { ...drill.grains, ...grains } } : drill,
    ),
  };
}

/** Appends each of `filters` that is not a drill already. */
export function addDrills(view: ViewState, filters: readonly Filter[]): ViewState {
  const signatures = new Set(view.drills.map((drill) => getFilterSignature(drill.filter)));
  const newDrills = filters
    .map((filter): Drill => ({ filter: { ...filter, scope: 'drill' }, grains: {} }))
    .filter((drill) => !signatures.has(getFilterSignature(drill.filter)));
  return { ...view, drills: [...view.drills, ...newDrills] };
}

/** Ignores the order of filters, and the grains of widgets that are not in `widgetKeys`. */
export function isSameSnapshot(
  left: ViewSnapshot,
  right: ViewSnapshot,
  widgetKeys: readonly string[],
): boolean {
  return (
    getFilterListSignature(left.filters) === getFilterListSignature(right.filters) &&
    widgetKeys.every((key) => left.grains[key] === right.grains[key])
  );
}
