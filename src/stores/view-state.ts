import type { ComparisonChoice } from '@core/queries/comparisons';
import type { Filter } from '@core/queries/filters';
import type { TimeGrain } from '@core/time/date-time';

import { getFilterSignature } from '@/utils/filter-signature';

/** By widget key. */
export type Grains = Record<string, TimeGrain>;

/** The filters, grains and comparison under which widgets are queried. */
export interface ViewSnapshot {
  filters: Filter[];
  grains: Grains;
  comparison?: ComparisonChoice;
}

interface Drill {
  filter: Filter;
  /** Grains set by or after a drill into a period. They end when that drill is undone. */
  grains: Grains;
}

/** One user's exploration of one dashboard. The global filter is not part of it. */
export interface ViewState {
  /** The dashboard's period and the filters of its sheet. Their stored scope is `local`. */
  dashboardFilters: Filter[];
  drills: Drill[];
  grains: Grains;
  /** Default: each widget's own. */
  comparison?: ComparisonChoice;
}

export const EMPTY_VIEW: ViewState = { dashboardFilters: [], drills: [], grains: {} };

export function toViewSnapshot({ dashboardFilters, drills, grains, comparison }: ViewState): ViewSnapshot {
  return {
    filters: [...dashboardFilters, ...drills.map((drill) => drill.filter)],
    grains: drills.reduce((merged, drill) => ({ ...merged, ...drill.grains }), grains),
    comparison,
  };
}

/** Replaces the dashboard and drill filters. A drill that remains keeps its grains. */
export function setFilters(view: ViewState, filters: readonly Filter[]): ViewState {
  const currentDrills = new Map(view.drills.map((drill) => [getFilterSignature(drill.filter), drill]));
  return {
    ...view,
    dashboardFilters: filters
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

/** `view` with its dashboard and drill filters passed through `mapFilters`, which must keep their order. */
export function mapViewFilters<View extends ViewState>(
  view: View,
  mapFilters: (filters: Filter[]) => Filter[],
): View {
  const drillFilters = mapFilters(view.drills.map(({ filter }) => filter));
  return {
    ...view,
    dashboardFilters: mapFilters(view.dashboardFilters),
    drills: view.drills.map((drill, index) => ({ ...drill, filter: drillFilters[index]! })),
  };
}
