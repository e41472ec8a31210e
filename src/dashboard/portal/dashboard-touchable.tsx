import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useEffect, useMemo, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { DataAgeProvider } from '@/contexts/data-age-context';
import { useDashboard } from '@/hooks/use-dashboard';
import { usePrefetchedDatasetQueries } from '@/hooks/use-dataset-query';

import { useDashboardView } from '../view/use-dashboard-view';
import { getDashboardQueries } from '../widget-query';

/** A touch that becomes a scroll within this time costs no reads. */
const PRESS_DELAY_MS = 60;
/** By then the dashboard's screen shares the listeners and the queries. */
const PREFETCH_DURATION_MS = 3_000;

function DashboardPrefetcher({ dashboardId }: { dashboardId: string }) {
  const widgets = useDashboard(dashboardId).data?.widgets;
  const view = useDashboardView(dashboardId);
  usePrefetchedDatasetQueries(
    useMemo(() => (widgets && view.isReady ? getDashboardQueries(widgets, view) : []), [widgets, view]),
  );
  return null;
}

interface DashboardTouchableProps {
  dashboardId: string;
  style?: StyleProp<ViewStyle>;
}

/** Opens a dashboard, and starts its reads on touch-down, so that they overlap the rendering of its screen. */
export function DashboardTouchable({ dashboardId, ...props }: PropsWithChildren<DashboardTouchableProps>) {
  const navigation = useNavigation();
  // An id and not a flag, because a list recycles this component for other dashboards.
  const [touchedId, setTouchedId] = useState<string>();
  useEffect(() => {
    if (touchedId === undefined) return;
    const timer = setTimeout(() => setTouchedId(undefined), PREFETCH_DURATION_MS);
    return () => clearTimeout(timer);
  }, [touchedId]);
  // After a quick return, a load must not refetch the dashboard that was left.
  useEffect(() => navigation.addListener('focus', () => setTouchedId(undefined)), [navigation]);

  return (
    <>
      <Touchable
        {...props}
        unstable_pressDelay={PRESS_DELAY_MS}
        onPressIn={() => setTouchedId(dashboardId)}
        onPress={() => navigation.navigate('Dashboard', { dashboardId })}
      />
      {touchedId === dashboardId && (
        // Its reads are not on this screen, so their age must not reach this screen's offline banner.
        <DataAgeProvider>
          <DashboardPrefetcher dashboardId={dashboardId} />
        </DataAgeProvider>
      )}
    </>
  );
}
