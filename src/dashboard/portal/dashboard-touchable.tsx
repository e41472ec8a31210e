import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useEffect, useMemo, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { useDashboard } from '@/hooks/use-dashboard';
import { usePrefetchedDatasetQueries } from '@/hooks/use-dataset-query';

import { useDashboardView } from '../view/use-dashboard-view';
import { getNeighbourQueries } from '../view/use-view-reads';
import { getDashboardQueries } from '../widget-query';
import { useWidgetLayout } from '../widget-rows';

/** A touch that becomes a scroll within this time costs no reads. */
const PRESS_DELAY_MS = 60;

/** Sends the call that the dashboard's screen would send. */
function DashboardPrefetcher({ dashboardId, onDone }: { dashboardId: string; onDone: () => void }) {
  const { data: content, status } = useDashboard(dashboardId);
  const view = useDashboardView(dashboardId, content);
  const { firstWidgets } = useWidgetLayout(content?.widgets);
  const queries = useMemo(
    () =>
      content && view.isReady
        ? [...getDashboardQueries(content.widgets, view), ...getNeighbourQueries(firstWidgets, view)]
        : [],
    [content, firstWidgets, view],
  );
  usePrefetchedDatasetQueries(queries);
  useEffect(() => {
    if (status !== 'loading') onDone();
  }, [status, onDone]);
  return null;
}

interface DashboardTouchableProps {
  dashboardId: string;
  style?: StyleProp<ViewStyle>;
}

/** Opens a dashboard, and sends its call on touch-down, so that the call overlaps the rendering of its screen. */
export function DashboardTouchable({ dashboardId, ...props }: PropsWithChildren<DashboardTouchableProps>) {
  const navigation = useNavigation();
  // An id and not a flag, because a list recycles this component for other dashboards.
  const [touchedId, setTouchedId] = useState<string>();
  return (
    <>
      <Touchable
        {...props}
        unstable_pressDelay={PRESS_DELAY_MS}
        onPressIn={() => setTouchedId(dashboardId)}
        // A tap that is shorter than the delay reports its touch-down only now, and the call must leave first.
        onPress={() => requestAnimationFrame(() => navigation.navigate('Dashboard', { dashboardId }))}
      />
      {touchedId !== undefined && (
        <DashboardPrefetcher dashboardId={touchedId} onDone={() => setTouchedId(undefined)} />
      )}
    </>
  );
}
