import { useEffect, useRef, useState } from 'react';
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_EDITABLE_ROWS } from '@core/common/limits';

import { GridHeader, GridRowView, ROW_HEIGHT, ROW_NUMBER_WIDTH } from './grid-row-view';
import { BLANK_ROW, type GridRow } from './grid-rows';
import type { RowGridState } from './use-row-grid';

const MIN_COLUMN_WIDTH = 112;
const MIN_TIME_COLUMN_WIDTH = 176;
const MIN_ROW_COUNT = 20;

function getRowLayout(_rows: unknown, index: number) {
  return { index, length: ROW_HEIGHT, offset: index * ROW_HEIGHT };
}

/** Always ends in a blank row, and keeps the active cell in the middle of the visible area. */
export function RowGrid({ grid }: { grid: RowGridState }) {
  const { fields, rows, activeCell, selectCell, parseCell } = grid;
  const { fontScale } = useWindowDimensions();
  const columnScrollRef = useRef<ScrollView>(null);
  const rowListRef = useRef<FlatList<GridRow>>(null);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  const minColumnWidth = fields.some(({ type }) => type === 'datetime')
    ? MIN_TIME_COLUMN_WIDTH
    : MIN_COLUMN_WIDTH;
  const columnWidth = Math.max(minColumnWidth * fontScale, (width - ROW_NUMBER_WIDTH) / fields.length);
  const rowCount = Math.max(
    rows.length,
    MIN_ROW_COUNT,
    Math.min(rows.length + 1, MAX_EDITABLE_ROWS),
    (activeCell?.rowIndex ?? 0) + 1,
  );

  useEffect(() => {
    if (!activeCell) return;
    const centerX = ROW_NUMBER_WIDTH + (activeCell.columnIndex + 0.5) * columnWidth;
    const centerY = (activeCell.rowIndex + 1) * ROW_HEIGHT;
    columnScrollRef.current?.scrollTo({ x: Math.max(0, centerX - width / 2), animated: false });
    rowListRef.current?.scrollToOffset({ offset: Math.max(0, centerY - height / 2), animated: false });
  }, [activeCell, columnWidth, width, height]);

  return (
    <ScrollView
      ref={columnScrollRef}
      horizontal
      bounces={false}
      keyboardShouldPersistTaps="always"
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={styles.grid}
    >
      <View>
        <GridHeader fields={fields} columnWidth={columnWidth} />
        <FlatList
          ref={rowListRef}
          data={Array.from({ length: rowCount }, (_row, rowIndex) => rows[rowIndex] ?? BLANK_ROW)}
          getItemLayout={getRowLayout}
          initialNumToRender={14}
          windowSize={3}
          keyboardShouldPersistTaps="always"
          renderItem={({ item, index }) => (
            <GridRowView
              fields={fields}
              columnWidth={columnWidth}
              row={item}
              rowIndex={index}
              activeColumnIndex={activeCell?.rowIndex === index ? activeCell.columnIndex : null}
              parseCell={parseCell}
              onSelectCell={selectCell}
            />
          )}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grid: { flex: 1 } });
