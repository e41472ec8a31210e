import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Widget } from '@core/widgets';

import type { DashboardView } from '@/hooks/use-dashboard-view';

import { useWidgetControls } from '../hooks/use-widget-controls';
import { useWidgetRead } from '../hooks/use-widget-read';
import type { WidgetControls } from '../widget-actions';
import { WIDGET_CATALOG } from '../widget-catalog';
import { Delayed } from './delayed';
import { WidgetCard } from './widget-card';

const TILE_HEADER_HEIGHT = 51;

export function estimateTileHeight({ type }: Widget): number {
  return TILE_HEADER_HEIGHT + WIDGET_CATALOG[type].typicalHeight;
}

interface StackedWidgetProps {
  widget: Widget;
  view: DashboardView;
  /** How long drawing may lag behind the data. Zero while the tile is on screen. */
  drawDelayMs: number;
}

/** Always queries at once, so that the whole dashboard is one call and is cached for offline use. */
export function StackedWidget({ widget, view, drawDelayMs }: StackedWidgetProps) {
  const navigation = useNavigation();
  const read = useWidgetRead(widget, view.filters, view.grains[widget.key]);
  const viewControls = useWidgetControls(view, widget.key);
  const { dashboardId, key: widgetKey } = widget;
  const { rowSort } = read;
  const controls = useMemo(
    (): WidgetControls => ({
      ...viewControls,
      openFullScreen: (mode) =>
        navigation.navigate('Widget', {
          dashboardId,
          widgetKey,
          mode,
          ...(rowSort && { sortField: rowSort.field, sortDirection: rowSort.direction }),
        }),
    }),
    [viewControls, navigation, dashboardId, widgetKey, rowSort],
  );
  const card = useMemo(() => <WidgetCard read={read} controls={controls} />, [read, controls]);

  // An image has no query to wait for, and is cached for offline use only once it is drawn.
  const isQuerying = widget.type !== 'image' && read.status === 'loading';
  // Off screen, a spinner would only take time from the tiles that the user is waiting for.
  const delayMs = drawDelayMs > 0 && isQuerying ? Infinity : drawDelayMs;

  return (
    <View testID="widget-slot" style={styles.cell}>
      <Delayed
        delayMs={delayMs}
        placeholder={<View aria-busy style={{ height: estimateTileHeight(widget) }} />}
      >
        {card}
      </Delayed>
    </View>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 } });
