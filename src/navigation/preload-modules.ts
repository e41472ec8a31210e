import { useEffect } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import { Easing } from 'react-native-reanimated';
import { VictoryLine } from 'victory-native';

import { runWhenIdle } from '@/lib/idle';
import { DashboardScreen } from '@/screens/dashboard-screen';

/** With inline requires (metro.config.js), reading an export evaluates its module. */
const MODULE_LOADERS = [() => VictoryLine, () => DashboardScreen, () => GestureDetector, () => Easing];

/** Evaluates what a dashboard needs after the first screen is drawn, so that neither waits for it. */
export function usePreloadedModules(): void {
  useEffect(() => {
    const cancellations = MODULE_LOADERS.map((loadModule) => runWhenIdle(loadModule));
    return () => cancellations.forEach((cancel) => cancel());
  }, []);
}
