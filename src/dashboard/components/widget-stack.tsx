import { bisectLeft, cumsum } from 'd3-array';
import { memo, type ReactElement, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View, type ViewToken } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import { MAX_WIDGETS_PER_DASHBOARD } from '@core/common/limits';
import { isSupported, type StoredWidget } from '@core/widgets/stored-widgets';

import { PullToRefresh } from '@/components/screen/pull-to-refresh';
import { spacing } from '@/theme/tokens';
import type { DashboardView } from '../view/use-dashboard-view';

import { arrangeWidgetRows } from '../widget-rows';
import { DrawDelayContext, estimateTileHeight, StackedWidget, TilePlaceholder } from './stacked-widget';
import { UnsupportedTile } from './unsupported-tile';

/** Below this window width, divided by the text scale, a KPI needs the whole row. */
const MIN_PAIRING_WIDTH = 280;
/** Rows off screen are drawn one after another, once those on screen are done. */
const DRAW_DELAYS_MS = { first: 250, perRow: 50 };
/** The status bar, header and filter bar above the first row. */
const TYPICAL_HEADER_HEIGHT = 180;
const VIEWABILITY = { itemVisiblePercentThreshold: 0 };

interface RowTilesProps {
  widgets: StoredWidget[];
  /** Null only reserves the tiles' space. */
  view: DashboardView | null;
}

function renderTile(widget: StoredWidget, view: DashboardView | null) {
  if (!isSupported(widget)) return <UnsupportedTile widget={widget} />;
  return view ? <StackedWidget widget={widget} view={view} /> : <TilePlaceholder widget={widget} />;
}

const RowTiles = memo(function RowTiles({ widgets, view }: RowTilesProps) {
  return (
    <View style={styles.row}>
      {widgets.map((widget) => (
        <View key={widget.id + widget.key} testID="widget-slot" style={styles.slot}>
          {renderTile(widget, view)}
        </View>
      ))}
    </View>
  );
});

interface WidgetRowProps {
  widgets: StoredWidget[];
  rowIndex: number;
  view: DashboardView;
  /** A store, so that scrolling renders only the rows that enter or leave the screen. */
  visibleRows: StoreApi<{ first: number; last: number }>;
}

/** Off screen, a row takes up a new view in a background render, which the rows on screen can interrupt. */
function WidgetRow({ widgets, rowIndex, view, visibleRows }: WidgetRowProps) {
  const isVisible = useStore(visibleRows, ({ first, last }) => first <= rowIndex && rowIndex <= last);
  const deferredView = useDeferredValue<DashboardView | null>(view, null);
  return (
    <DrawDelayContext value={isVisible ? 0 : DRAW_DELAYS_MS.first + rowIndex * DRAW_DELAYS_MS.perRow}>
      <RowTiles widgets={widgets} view={isVisible ? view : deferredView} />
    </DrawDelayContext>
  );
}

interface WidgetStackProps {
  widgets: StoredWidget[];
  view: DashboardView;
  header: ReactElement;
}

export function WidgetStack({ widgets, view, header }: WidgetStackProps) {
  const { width, height, fontScale } = useWindowDimensions();
  const allowsPairs = width / fontScale >= MIN_PAIRING_WIDTH;
  const rows = useMemo(() => arrangeWidgetRows(widgets, allowsPairs), [widgets, allowsPairs]);

  // Until the list has measured its rows, their typical heights say which are on screen.
  const [visibleRows] = useState(() => {
    const rowEnds = cumsum(rows, (row) => Math.max(...row.map(estimateTileHeight)));
    return createStore(() => ({ first: 0, last: bisectLeft(rowEnds, height - TYPICAL_HEADER_HEIGHT) }));
  });
  const updateVisibleRows = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) => {
      const indexes = viewableItems.flatMap((token) => token.index ?? []);
      if (indexes.length > 0)
        visibleRows.setState({ first: Math.min(...indexes), last: Math.max(...indexes) });
    },
    [visibleRows],
  );

  return (
    <FlatList
      testID="widget-stack"
      data={rows}
      keyExtractor={([firstWidget]) => firstWidget?.id ?? ''}
      renderItem={({ item, index }) => (
        <WidgetRow widgets={item} rowIndex={index} view={view} visibleRows={visibleRows} />
      )}
      initialNumToRender={MAX_WIDGETS_PER_DASHBOARD}
      // A drill-down changes the height of tiles above the one that was pressed.
      maintainVisibleContentPosition={{ minIndexForVisible: 0 }}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={updateVisibleRows}
      refreshControl={<PullToRefresh />}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.md },
  slot: { flex: 1 },
});
