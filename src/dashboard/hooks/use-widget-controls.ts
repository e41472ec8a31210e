import { useMemo } from 'react';

import type { ChartResult, Group } from '@core/queries/results';
import { TIME_GRAINS, type TimeGrain } from '@core/time/date-time';

import { playHaptic } from '@/lib/haptics';
import { getGroupFilters } from '@/utils/group-filters';

import type { DashboardView } from '../view/use-dashboard-view';
import type { WidgetControls } from '../widget-actions';

function getFinerGrain({ timeline }: ChartResult, group: Group): TimeGrain | undefined {
  if (!timeline || group.label === null || group.other) return undefined;
  const grain = TIME_GRAINS[TIME_GRAINS.indexOf(timeline.grain) - 1];
  return grain === 'hour' && !timeline.grains.includes(grain) ? undefined : grain;
}

type ControlledView = Pick<DashboardView, 'setGrain' | 'addDrill' | 'clearFilters'> &
  Partial<Pick<DashboardView, 'prefetchDrill'>>;

export function useWidgetControls(
  { setGrain, addDrill, prefetchDrill, clearFilters }: ControlledView,
  widgetKey: string,
): WidgetControls {
  return useMemo(() => {
    const addWidgetDrill: WidgetControls['addDrill'] = (filters, result, grain) => {
      playHaptic('medium');
      addDrill(filters, result, grain && { [widgetKey]: grain });
    };
    const prefetchWidgetDrill: WidgetControls['addDrill'] = (filters, result, grain) =>
      prefetchDrill?.(filters, result, grain && { [widgetKey]: grain });
    return {
      setGrain: (grain) => setGrain(widgetKey, grain),
      // A period also moves its widget to the next finer grain.
      drillDown: (result, group) =>
        addWidgetDrill(getGroupFilters(result, group), result, getFinerGrain(result, group)),
      prefetchDrillDown: (result, group) =>
        prefetchWidgetDrill(getGroupFilters(result, group), result, getFinerGrain(result, group)),
      addDrill: addWidgetDrill,
      prefetchDrill: prefetchWidgetDrill,
      clearFilters,
    };
  }, [setGrain, addDrill, prefetchDrill, clearFilters, widgetKey]);
}
