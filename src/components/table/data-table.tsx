import { bisectRight, cumsum } from 'd3-array';
import { useDeferredValue, useMemo, useState } from 'react';
import { Animated, ScrollView, useWindowDimensions, View } from 'react-native';

import type { CellValue } from '@core/datasets/fields';

import { useFormatters } from '@/i18n/use-formatters';
import { typography } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { useChartFontScale } from '@/hooks/use-chart-font-scale';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { formatRows, type TableColumn } from './format-rows';
import { HeaderCell, type SortProps } from './header-cell';
import { getColumnWidths, shrinkTextColumns } from './table-layout';
import { TableRows } from './table-rows';
import { usePinnedScroll } from './use-pinned-scroll';

interface DataTableProps extends SortProps {
  columns: readonly TableColumn[];
  rows: readonly CellValue[][];
  /** One line per row, and as tall as its rows. Otherwise it fills its parent and scrolls. */
  isInline?: boolean;
  /** For an image, which cannot scroll: text wraps, so that all columns fit. */
  isStatic?: boolean;
}

/** Columns are mounted this many at a time, as they near the viewport. */
const COLUMN_BATCH_SIZE = 6;
const MIN_ROW_HEIGHT = 36;

/** Rows under a pinned header, with a pinned first column. */
export function DataTable({
  columns,
  rows,
  isInline = false,
  isStatic = false,
  ...sortProps
}: DataTableProps) {
  const styles = useStyles();
  const formatters = useFormatters();
  const fontSize = typography.small.fontSize * useChartFontScale();
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const { width, layoutProps } = useLayoutSize();
  const tableWidth = width || windowWidth;
  const cellTexts = useMemo(() => formatRows(columns, rows, formatters), [columns, rows, formatters]);
  const widths = useMemo(() => {
    const contentWidths = getColumnWidths(columns, cellTexts, tableWidth, fontSize);
    return isStatic ? shrinkTextColumns(columns, contentWidths, tableWidth) : contentWidths;
  }, [columns, cellTexts, tableWidth, fontSize, isStatic]);

  const columnEnds = cumsum(widths);
  const countNeededColumns = (offset: number) =>
    Math.ceil((bisectRight(columnEnds, offset + 2 * tableWidth) + 1) / COLUMN_BATCH_SIZE) * COLUMN_BATCH_SIZE;
  const [reachedColumnCount, setReachedColumnCount] = useState(0);
  const mountedColumns = columns.slice(0, Math.max(reachedColumnCount, countNeededColumns(0)));
  // The rows beyond the first screen mount in a background render.
  const mountedRowCount = useDeferredValue(
    Infinity,
    isInline ? Infinity : Math.ceil(windowHeight / MIN_ROW_HEIGHT),
  );

  const { bodyProps, verticalScrollRef, pinnedStyle, followingStyle } = usePinnedScroll(
    cellTexts[0]?.join(),
    (offset) => {
      const neededCount = countNeededColumns(offset);
      if (neededCount > reachedColumnCount) setReachedColumnCount(neededCount);
    },
  );

  const [firstHeader, ...otherHeaders] = mountedColumns.map((column, index) => (
    <HeaderCell key={index} column={column} width={widths[index]} {...sortProps} />
  ));
  const body = (
    <Animated.ScrollView {...bodyProps}>
      <View style={{ width: columnEnds.at(-1) }}>
        <TableRows
          columns={mountedColumns}
          widths={widths}
          cellTexts={cellTexts.slice(0, mountedRowCount)}
          maxLineCount={isInline && !isStatic ? 1 : 4}
          pinnedStyle={pinnedStyle}
        />
      </View>
    </Animated.ScrollView>
  );

  return (
    <View role="table" {...layoutProps} style={!isInline && styles.fill}>
      <View role="row" style={styles.header}>
        <View style={styles.pinnedHeader}>{firstHeader}</View>
        <Animated.View style={[styles.headerCells, followingStyle]}>{otherHeaders}</Animated.View>
      </View>
      {isInline ? (
        body
      ) : (
        <ScrollView ref={verticalScrollRef} nestedScrollEnabled style={styles.fill}>
          {body}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  pinnedHeader: { zIndex: 1, flexDirection: 'row', backgroundColor: colors.card },
  headerCells: { flexDirection: 'row' },
}));
