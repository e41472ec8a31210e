import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { useDashboard } from '@/hooks/use-dashboard';

import { useDashboardView } from '../view/use-dashboard-view';

/** A touch that becomes a scroll within this time costs no reads. */
const PRESS_DELAY_MS = 60;

/** Sends the call that the dashboard's screen would send. */
function DashboardPrefetcher({ dashboardId, onDone }: { dashboardId: string; onDone: () => void }) {
  const { data: content, status } = useDashboard(dashboardId);
  const { isReady, prefetch } = useDashboardView(dashboardId, content);
  const isLoading = status === 'loading';
  // Before the pressed card is painted.
  useLayoutEffect(() => {
    if (!isLoading && isReady) prefetch();
  }, [isLoading, isReady, prefetch]);
  useEffect(() => {
    if (!isLoading) onDone();
  }, [isLoading, onDone]);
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
  const isPrefetchPendingRef = useRef(false);

  function setPrefetchedId(prefetchedId: string | undefined) {
    isPrefetchPendingRef.current = prefetchedId !== undefined;
    setTouchedId(prefetchedId);
  }

  function openDashboard() {
    const navigate = () => navigation.navigate('Dashboard', { dashboardId });
    // A tap that is shorter than the delay reports its touch-down only now, and the call must leave first.
    if (isPrefetchPendingRef.current) requestAnimationFrame(navigate);
    else navigate();
  }

  return (
    <>
      <Touchable
        {...props}
        unstable_pressDelay={PRESS_DELAY_MS}
        onPressIn={() => setPrefetchedId(dashboardId)}
        onPress={openDashboard}
      />
      {touchedId !== undefined && (
        <DashboardPrefetcher dashboardId={touchedId} onDone={() => setPrefetchedId(undefined)} />
      )}
    </>
  );
}
