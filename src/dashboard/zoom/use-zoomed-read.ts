import { useMemo, useState } from 'react';

import type { TimeGrain } from '@core/time/date-time';
import type { Widget } from '@core/widgets/widgets';

import { useWorkspace } from '@/contexts/workspace-context';
import { useIsOffline } from '@/hooks/use-is-offline';
import { getFilterListSignature } from '@/utils/filter-signature';

import { isChartResult } from '../groups';
import { useWidgetControls } from '../hooks/use-widget-controls';
import { useWidgetRead, type WidgetPage } from '../hooks/use-widget-read';
import type { DashboardView } from '../view/use-dashboard-view';
import { getReaderOptions } from '../widget-query';
import { createTimeZoom, getFocusDay, scaleZoom, shiftZoom, type TimeZoom, toZoomFilter } from './time-zoom';

interface ZoomState {
  zoom: TimeZoom;
  /** The reader's choice while zoomed, in place of the zoom's own. */
  grain?: TimeGrain;
  /** Of the view's filters. Other filters end the zoom. */
  filterSignature: string;
}

export interface ZoomControls {
  /** Null while the whole chart is in view. */
  zoom: TimeZoom | null;
  /** Null while the chart cannot be zoomed. Without `groupIndex`, the latest period keeps its place. */
  scaleBy: ((scale: number, groupIndex?: number) => void) | null;
  shiftBy: (direction: -1 | 1) => void;
  reset: () => void;
}

/** A widget's read and controls under a zoom in time, which belongs to the calling screen and not to the dashboard. */
export function useZoomedRead(widget: Widget, view: DashboardView, initialPage: Partial<WidgetPage>) {
  const { calendar } = useWorkspace();
  const isOffline = useIsOffline();
  const filterSignature = getFilterListSignature(view.filters);
  const [state, setState] = useState<ZoomState | null>(null);
  if (state && state.filterSignature !== filterSignature) setState(null);
  const zoom = state?.zoom ?? null;

  const filters = useMemo(
    () => (zoom ? [...view.filters, toZoomFilter(zoom)] : view.filters),
    [view.filters, zoom],
  );
  const options = {
    ...getReaderOptions(widget, view),
    ...(state && { grain: state.grain ?? state.zoom.grain }),
  };
  const read = useWidgetRead(widget, filters, options, initialPage);
  const viewControls = useWidgetControls(view, widget.key);
  const controls = useMemo(
    () =>
      state
        ? { ...viewControls, setGrain: (grain: TimeGrain) => setState({ ...state, grain }) }
        : viewControls,
    [viewControls, state],
  );

  const result = read.snapshot?.result;
  const zoomControls = useMemo((): ZoomControls => {
    const setZoom = (next: TimeZoom | null) => setState(next && { zoom: next, filterSignature });
    const chart = result && isChartResult(result) ? result : null;
    const shown = zoom ?? (chart && createTimeZoom(widget, chart));
    return {
      zoom,
      scaleBy:
        chart && shown && !isOffline
          ? (scale, groupIndex = Infinity) =>
              setZoom(scaleZoom(shown, scale, getFocusDay(chart, groupIndex), calendar))
          : null,
      shiftBy: (direction) => setZoom(zoom && shiftZoom(zoom, direction, calendar)),
      reset: () => setZoom(null),
    };
  }, [widget, result, zoom, filterSignature, isOffline, calendar]);

  return { read, controls, zoomControls };
}
