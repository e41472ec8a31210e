import { bisectRight, cumsum, sum } from 'd3-array';
import { useDeferredValue, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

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
import { PinnedView, TableRow, TableScrollView } from './table-scroll-view';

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

  function mountNeededColumns(offset: number) {
    const neededCount = countNeededColumns(offset);
    if (neededCount > mountedColumns.length && mountedColumns.length < columns.length)
      setReachedColumnCount(neededCount);
  }

  const [firstHeader, ...otherHeaders] = mountedColumns.map((column, index) => (
    <HeaderCell key={index} column={column} width={widths[index]} {...sortProps} />
  ));

  return (
    <View role="table" {...layoutProps} style={!isInline && styles.fill}>
      <TableScrollView
        contentWidth={sum(widths)}
        isInline={isInline}
        firstRowKey={cellTexts[0]?.join()}
        onOffsetChange={mountNeededColumns}
        header={
          <TableRow style={styles.header}>
            <PinnedView style={styles.pinnedHeader}>{firstHeader}</PinnedView>
            {otherHeaders}
          </TableRow>
        }
      >
        <TableRows
          columns={mountedColumns}
          widths={widths}
          cellTexts={cellTexts.slice(0, mountedRowCount)}
          maxLineCount={isInline && !isStatic ? 1 : 4}
        />
      </TableScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  header: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  pinnedHeader: { flexDirection: 'row', backgroundColor: colors.card },
}));
