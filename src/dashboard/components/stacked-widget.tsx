import { useNavigation } from '@react-navigation/native';
import { createContext, use, useMemo } from 'react';
import { View } from 'react-native';

import { hasQuery, type Widget, type WidgetDefinition } from '@core/widgets/widgets';

import type { DashboardView } from '../view/use-dashboard-view';

import { useWidgetControls } from '../hooks/use-widget-controls';
import { useWidgetRead, type WidgetRead } from '../hooks/use-widget-read';
import type { WidgetControls } from '../widget-actions';
import { getReaderOptions } from '../widget-query';
import { estimateTileHeight } from '../widget-rows';
import { Delayed } from './delayed';
import { WidgetCard } from './widget-card';

/** How long a tile's drawing may lag behind its data, in milliseconds. Zero while it is on screen. */
export const DrawDelayContext = createContext(0);

function TilePlaceholder({ widget }: { widget: WidgetDefinition }) {
  return <View aria-busy style={{ height: estimateTileHeight(widget) }} />;
}

function DelayedCard({ read, controls }: { read: WidgetRead; controls: WidgetControls }) {
  const drawDelayMs = use(DrawDelayContext);
  const card = useMemo(() => <WidgetCard read={read} controls={controls} />, [read, controls]);
  // An image has no query to wait for, and is cached for offline use only once it is drawn.
  const isQuerying = hasQuery(read.widget) && read.status === 'loading';
  // Off screen, a spinner would only take time from the tiles that the user is waiting for.
  const delayMs = drawDelayMs > 0 && isQuerying ? Infinity : drawDelayMs;

  return (
    <Delayed delayMs={delayMs} placeholder={<TilePlaceholder widget={read.widget} />}>
      {card}
    </Delayed>
  );
}

export function StackedWidget({ widget, view }: { widget: Widget; view: DashboardView }) {
  const navigation = useNavigation();
  const read = useWidgetRead(widget, view.filters, getReaderOptions(widget, view));
  const viewControls = useWidgetControls(view, widget.key);
  const { dashboardId, key: widgetKey } = widget;
  const { pageIndex, rowSort, groupSort } = read;
  const controls = useMemo(
    (): WidgetControls => ({
      ...viewControls,
      openFullScreen: (mode) =>
        navigation.navigate('Widget', {
          dashboardId,
          widgetKey,
          mode,
          ...(pageIndex > 0 && { pageIndex: String(pageIndex) }),
          ...(rowSort && { sortField: rowSort.field, sortDirection: rowSort.direction }),
          ...(groupSort && {
            sortColumn: groupSort.columnIndex?.toString(),
            sortHeader: groupSort.headerKey,
            sortDirection: groupSort.direction,
          }),
        }),
    }),
    [viewControls, navigation, dashboardId, widgetKey, pageIndex, rowSort, groupSort],
  );
  return <DelayedCard read={read} controls={controls} />;
}
