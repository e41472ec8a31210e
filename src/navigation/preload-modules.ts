import { useEffect } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Easing } from 'react-native-reanimated';
import { Curve } from 'victory-native';

import { BookmarkButton } from '@/dashboard/bookmarks/bookmark-button';
import { AxisChart } from '@/dashboard/charts/axis-chart';
import { ChartCanvas } from '@/dashboard/charts/chart-canvas';
import { ChartLegend } from '@/dashboard/charts/chart-legend';
import { PinchLayers } from '@/dashboard/charts/pinch-layers';
import { RankingChart } from '@/dashboard/charts/ranking-chart';
import { DashboardWidgets } from '@/dashboard/components/dashboard-widgets';
import { WidgetBody } from '@/dashboard/components/widget-body';
import { WidgetCard } from '@/dashboard/components/widget-card';
import { WidgetStack } from '@/dashboard/components/widget-stack';
import { useValueActions } from '@/dashboard/hooks/use-value-actions';
import { DashboardFilterBar } from '@/dashboard/view/dashboard-filter-bar';
import { PeriodStepper } from '@/dashboard/view/period-stepper';
import { KpiValue } from '@/dashboard/widgets/kpi/kpi-value';
import { runWhenIdle } from '@/lib/idle';
import { DashboardScreen } from '@/screens/dashboard-screen';

/** With inline requires (metro.config.js), reading an export evaluates its module, but not that module's imports. */
const MODULE_LOADERS = [
  () => Curve,
  () => [DashboardScreen, DashboardFilterBar, PeriodStepper, BookmarkButton],
  () => [DashboardWidgets, WidgetStack, WidgetCard, WidgetBody, useValueActions],
  () => [KpiValue, AxisChart, RankingChart, ChartCanvas, ChartLegend, PinchLayers],
  () => [Gesture, GestureDetector],
  () => Easing,
];

/** Evaluates what a dashboard needs after the first screen is drawn, so that neither waits for it. */
export function usePreloadedModules(): void {
  useEffect(() => {
    const cancellations = MODULE_LOADERS.map((loadModule) => runWhenIdle(loadModule));
    return () => cancellations.forEach((cancel) => cancel());
  }, []);
}
