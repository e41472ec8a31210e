import { useMemo } from 'react';

import { playHaptic } from '@/lib/haptics';
import type { DashboardView } from '../view/use-dashboard-view';

import type { WidgetControls } from '../widget-actions';

export function useWidgetControls(
  { setGrain, drillDown, clearFilters }: DashboardView,
  widgetKey: string,
): WidgetControls {
  return useMemo(
    () => ({
      setGrain: (grain) => setGrain(widgetKey, grain),
      drillDown: (result, group) => {
        playHaptic('medium');
        drillDown(widgetKey, result, group);
      },
      clearFilters,
    }),
    [setGrain, drillDown, clearFilters, widgetKey],
  );
}
