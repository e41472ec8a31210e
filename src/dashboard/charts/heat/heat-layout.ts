import { fitText } from '@/utils/fit-text';
import { estimateMaxTextWidth } from '@/utils/text-width';

import type { Box, CanvasLabel } from '../boxes';
import { type CanvasSize, placeAxisLabels, type PlotFrame, TICK_LABEL_GAP } from '../plot-layout';
import { createHeatScale, type HeatScale } from './heat-scale';

export interface HeatCell {
  row: number;
  column: number;
  /** Null for a cell that takes no part in the scale. */
  value: number | null;
  text: string;
  isPartial?: boolean;
}

export interface HeatContent<Cell extends HeatCell = HeatCell> {
  rowLabels: string[];
  columnLabels: string[];
  /** Set if the columns run in a known order, so that some labels may be left out. As in `PlotContent`. */
  columnCycleLength?: number;
  /** Puts the column labels above the grid, for one whose columns differ in length. */
  hasLabelsAbove?: boolean;
  /** In reading order. A position without a cell stays empty. */
  cells: Cell[];
}

export type PlacedCell<Cell extends HeatCell = HeatCell> = Cell & { box: Box; step: number };

export interface HeatLayout<Cell extends HeatCell> extends CanvasSize {
  cells: PlacedCell<Cell>[];
  labels: CanvasLabel[];
  /** Whether every cell has room for its text. */
  showsTexts: boolean;
}

const MAX_ROW_LABEL_FRACTION = 0.3;
const ROW_HEIGHTS_EM = { min: 2.1, max: 5 };
const SLANTED_LABEL = { rotation: -45, maxWidthEm: 8 };
const LABEL_LINE_EM = 1.7;
const MAX_CELL_GAP = 2;
/** Sets the grid off from the sentence above it. */
const TOP_MARGIN = 6;

export function getContentScale({ cells }: HeatContent): HeatScale {
  return createHeatScale(cells.flatMap(({ value }) => value ?? []));
}

/** Fills `area` with the cells. */
export function placeCells<Cell extends HeatCell>(content: HeatContent<Cell>, area: Box): PlacedCell<Cell>[] {
  const { getStep } = getContentScale(content);
  const width = area.width / content.columnLabels.length;
  const height = area.height / content.rowLabels.length;
  const gap = Math.min(MAX_CELL_GAP, width / 8, height / 8);
  return content.cells.map((cell) => ({
    ...cell,
    step: cell.value === null ? 0 : getStep(cell.value),
    box: {
      x: area.x + cell.column * width + gap / 2,
      y: area.y + cell.row * height + gap / 2,
      width: width - gap,
      height: height - gap,
    },
  }));
}

function measureMargins(
  { rowLabels, columnLabels, columnCycleLength, hasLabelsAbove }: HeatContent,
  width: number,
  fontSize: number,
) {
  const left =
    Math.min(estimateMaxTextWidth(rowLabels, fontSize), width * MAX_ROW_LABEL_FRACTION) + TICK_LABEL_GAP;
  const labelWidth = Math.min(
    estimateMaxTextWidth(columnLabels, fontSize),
    SLANTED_LABEL.maxWidthEm * fontSize,
  );
  const isSlanted = columnCycleLength === undefined && labelWidth > (width - left) / columnLabels.length;
  const slantedHeight = isSlanted ? labelWidth * Math.SQRT1_2 : 0;
  const labelHeight = LABEL_LINE_EM * fontSize + slantedHeight;
  return {
    left,
    top: TOP_MARGIN + (hasLabelsAbove ? labelHeight : 0),
    bottom: hasLabelsAbove ? 0 : labelHeight,
    isSlanted,
  };
}

function measureCellTexts({ cells }: HeatContent, fontSize: number): number {
  return estimateMaxTextWidth(
    cells.map(({ text }) => text),
    fontSize,
  );
}

/** How many columns `width` holds, if each cell is to show its text. */
export function countFittingColumns(content: HeatContent, width: number, fontSize: number): number {
  const gridWidth = width - measureMargins(content, width, fontSize).left;
  return Math.floor(gridWidth / (measureCellTexts(content, fontSize) + MAX_CELL_GAP));
}

export function getMinHeatHeight(content: HeatContent, width: number, fontSize: number): number {
  const { top, bottom } = measureMargins(content, width, fontSize);
  return top + content.rowLabels.length * ROW_HEIGHTS_EM.min * fontSize + bottom;
}

function placeColumnLabels(
  { columnLabels, columnCycleLength, hasLabelsAbove }: HeatContent,
  area: Box,
  fontSize: number,
  isSlanted: boolean,
): CanvasLabel[] {
  const y = hasLabelsAbove ? area.y - 0.5 * fontSize : area.y + area.height + 1.25 * fontSize;
  if (columnCycleLength !== undefined) {
    const frame: PlotFrame = {
      width: area.x + area.width,
      height: area.height,
      padding: { top: 0, right: 0, bottom: 0, left: area.x },
      domain: { x: [-0.5, columnLabels.length - 0.5], y: [0, 1] },
    };
    const axis = { labels: columnLabels, cycleLength: columnCycleLength, labelAlignment: 'center' } as const;
    return placeAxisLabels(frame, axis, fontSize).map(({ text, x }) => ({ text, x, y, anchor: 'middle' }));
  }
  const columnWidth = area.width / columnLabels.length;
  return columnLabels.map((text, column) => {
    const x = area.x + (column + 0.5) * columnWidth;
    if (!isSlanted) return { text: fitText(text, columnWidth, fontSize), x, y, anchor: 'middle' };
    const maxWidth = Math.min(SLANTED_LABEL.maxWidthEm * fontSize, x * Math.SQRT2);
    return {
      text: fitText(text, maxWidth, fontSize),
      x: x + fontSize / 3,
      y: y - fontSize / 3,
      anchor: 'end',
      rotation: SLANTED_LABEL.rotation,
    };
  });
}

export function layOutHeat<Cell extends HeatCell>(
  content: HeatContent<Cell>,
  size: CanvasSize,
): HeatLayout<Cell> {
  const { width, height, fontSize } = size;
  const { left, top, bottom, isSlanted } = measureMargins(content, width, fontSize);
  const rowHeight = Math.min(
    (height - top - bottom) / content.rowLabels.length,
    ROW_HEIGHTS_EM.max * fontSize,
  );
  const gridHeight = rowHeight * content.rowLabels.length;
  const area = {
    x: left,
    y: (height + top - bottom - gridHeight) / 2,
    width: width - left,
    height: gridHeight,
  };
  const cells = placeCells(content, area);
  const rowLabels = content.rowLabels.map((label, row): CanvasLabel => ({
    text: fitText(label, left - TICK_LABEL_GAP, fontSize),
    x: left - TICK_LABEL_GAP,
    y: area.y + (row + 0.5) * rowHeight + fontSize / 3,
    anchor: 'end',
  }));
  return {
    ...size,
    cells,
    labels: [...rowLabels, ...placeColumnLabels(content, area, fontSize, isSlanted)],
    showsTexts: measureCellTexts(content, fontSize) <= area.width / content.columnLabels.length,
  };
}
