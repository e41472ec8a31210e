import { memo, type ReactElement, useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import { isSupported, type StoredWidget } from '@core/widgets/stored-widgets';

import { PullToRefresh } from '@/components/screen/pull-to-refresh';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

import type { DashboardView } from '../view/use-dashboard-view';
import { estimateRowHeight, findVisibleRows, type RowRange, type WidgetLayout } from '../widget-rows';
import { DrawDelayContext, StackedWidget } from './stacked-widget';
import { UnsupportedTile } from './unsupported-tile';

/** Rows off screen are drawn one after another, once those on screen are done. */
const DRAW_DELAYS_MS = { first: 250, perRow: 50 };
const HEADER_HEIGHT = MIN_TOUCH_SIZE;
const SCROLL_EVENT_INTERVAL_MS = 50;

function getRowKey([firstWidget]: StoredWidget[]): string {
  return firstWidget?.id ?? '';
}

interface RowTilesProps {
  widgets: StoredWidget[];
  /** Null only reserves the tiles' space. */
  view: DashboardView | null;
  onHeightChange: (rowKey: string, height: number) => void;
}

function estimateSpacedHeight(row: StoredWidget[]): number {
  return estimateRowHeight(row) + spacing.md;
}

/** Reserved space is not measured, since each report makes every row check whether it is on screen. */
const RowTiles = memo(function RowTiles({ widgets, view, onHeightChange }: RowTilesProps) {
  return (
    <View
      aria-busy={view === null}
      collapsable={false}
      style={!view && { height: estimateSpacedHeight(widgets) }}
    >
      {view && (
        <View
          onLayout={(event) => onHeightChange(getRowKey(widgets), event.nativeEvent.layout.height)}
          style={styles.row}
        >
          {widgets.map((widget) => (
            <View key={widget.id + widget.key} testID="widget-slot" style={styles.slot}>
              {isSupported(widget) ? (
                <StackedWidget widget={widget} view={view} />
              ) : (
                <UnsupportedTile widget={widget} />
              )}
            </View>
          ))}
        </View>
      )}
    </View>
  );
});

interface ScrollState {
  rowHeights: Partial<Record<string, number>>;
  offset: number;
  viewportHeight: number;
}

interface ViewProps {
  view: DashboardView;
  /** The last fully answered view. Rows off screen render it, so that they do not delay the visible rows. */
  answeredView: DashboardView | null;
}

interface WidgetRowProps extends ViewProps {
  rows: StoredWidget[][];
  rowIndex: number;
  /** A store, so that scrolling renders only the rows that enter or leave the screen. */
  scrollStore: StoreApi<ScrollState>;
}

function selectVisibleRows(rows: StoredWidget[][], state: ScrollState): RowRange {
  const heights = rows.map((row) => state.rowHeights[getRowKey(row)] ?? estimateSpacedHeight(row));
  return findVisibleRows(heights, state.offset - HEADER_HEIGHT, state.viewportHeight);
}

const WidgetRow = memo(function WidgetRow({
  rows,
  rowIndex,
  view,
  answeredView,
  scrollStore,
}: WidgetRowProps) {
  const isVisible = useStore(scrollStore, (state) => {
    const { first, last } = selectVisibleRows(rows, state);
    return first <= rowIndex && rowIndex <= last;
  });
  const setRowHeight = useCallback(
    (rowKey: string, height: number) => {
      // A screen under another one reports no size.
      if (height === 0) return;
      scrollStore.setState(({ rowHeights }) => ({ rowHeights: { ...rowHeights, [rowKey]: height } }));
    },
    [scrollStore],
  );
  return (
    <DrawDelayContext value={isVisible ? 0 : DRAW_DELAYS_MS.first + rowIndex * DRAW_DELAYS_MS.perRow}>
      <RowTiles
        widgets={rows[rowIndex]!}
        view={isVisible ? view : answeredView}
        onHeightChange={setRowHeight}
      />
    </DrawDelayContext>
  );
});

interface WidgetStackProps extends ViewProps {
  layout: WidgetLayout;
  header: ReactElement;
  onScroll: (visibleWidgets: StoredWidget[]) => void;
}

export function WidgetStack({ layout, header, onScroll, ...viewProps }: WidgetStackProps) {
  const { rows, viewportHeight } = layout;
  const [scrollStore] = useState(() =>
    createStore<ScrollState>(() => ({ rowHeights: {}, offset: 0, viewportHeight })),
  );

  return (
    <ScrollView
      testID="widget-stack"
      // A drill-down changes the height of tiles above the one that was pressed.
      maintainVisibleContentPosition={{ minIndexForVisible: 1 }}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={({ nativeEvent }) => {
        scrollStore.setState({ offset: nativeEvent.contentOffset.y });
        const { first, last } = selectVisibleRows(rows, scrollStore.getState());
        onScroll(rows.slice(first, last + 1).flat());
      }}
      onLayout={({ nativeEvent }) => {
        if (nativeEvent.layout.height > 0)
          scrollStore.setState({ viewportHeight: nativeEvent.layout.height });
      }}
      refreshControl={<PullToRefresh />}
      contentContainerStyle={styles.content}
    >
      <View>{header}</View>
      {rows.map((row, rowIndex) => (
        <WidgetRow
          {...viewProps}
          key={getRowKey(row)}
          rows={rows}
          rowIndex={rowIndex}
          scrollStore={scrollStore}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.md },
  slot: { flex: 1 },
});
