import { bisectLeft, bisectRight, cumsum } from 'd3-array';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { isSupported, type StoredDefinition, type StoredWidget } from '@core/widgets/stored-widgets';

import { UNSUPPORTED_BODY_HEIGHT } from './components/unsupported-tile';
import { WIDGET_MODULES } from './widgets/widget-modules';

/** Below this window width, divided by the text scale, a KPI needs the whole row. */
const MIN_PAIRING_WIDTH = 280;
/** The status bar, header and filter bar above the stack. */
const TYPICAL_TOP_INSET = 136;
const TILE_HEADER_HEIGHT = 51;

function isHalfWidth(widget: StoredWidget): boolean {
  return isSupported(widget) && WIDGET_MODULES[widget.type].isHalfWidth === true;
}

/** The rows of the vertical stack. With `allowsPairs`, two neighbouring half-width widgets share a row. */
export function arrangeWidgetRows(widgets: readonly StoredWidget[], allowsPairs: boolean): StoredWidget[][] {
  const rows: StoredWidget[][] = [];
  for (const widget of widgets) {
    const lastRow = rows.at(-1);
    const joinsLastRow = allowsPairs && lastRow?.length === 1 && [...lastRow, widget].every(isHalfWidth);
    if (joinsLastRow) lastRow.push(widget);
    else rows.push([widget]);
  }
  return rows;
}

export function estimateTileHeight(widget: StoredDefinition): number {
  const bodyHeight = isSupported(widget)
    ? WIDGET_MODULES[widget.type].typicalHeight
    : UNSUPPORTED_BODY_HEIGHT;
  return TILE_HEADER_HEIGHT + bodyHeight;
}

export function estimateRowHeight(row: readonly StoredWidget[]): number {
  return Math.max(...row.map(estimateTileHeight));
}

/** Inclusive indexes. */
export interface RowRange {
  first: number;
  last: number;
}

export function findVisibleRows(rowHeights: number[], offset: number, viewportHeight: number): RowRange {
  const rowEnds = cumsum(rowHeights);
  return { first: bisectRight(rowEnds, offset), last: bisectLeft(rowEnds, offset + viewportHeight) };
}

/** The stack's rows, and by their typical heights those that are on screen when it opens. */
export function useWidgetLayout(widgets: readonly StoredWidget[] | undefined) {
  const { width, height, fontScale } = useWindowDimensions();
  const allowsPairs = width / fontScale >= MIN_PAIRING_WIDTH;
  return useMemo(() => {
    const rows = arrangeWidgetRows(widgets ?? [], allowsPairs);
    const viewportHeight = height - TYPICAL_TOP_INSET;
    const firstRowCount = findVisibleRows(rows.map(estimateRowHeight), 0, viewportHeight).last + 1;
    return { rows, viewportHeight, firstWidgets: rows.slice(0, firstRowCount).flat() };
  }, [widgets, allowsPairs, height]);
}

export type WidgetLayout = ReturnType<typeof useWidgetLayout>;
