import { range } from 'd3-array';

import { estimateMaxTextWidth } from '@/utils/text-width';

import {
  type CanvasSize,
  placeAxisLabels,
  type PlotContent,
  type PlotFrame,
  type PlotLayout,
  type Position,
  TICK_LABEL_GAP,
} from '../../charts/plot-layout';
import { createValueAxis } from '../../charts/value-axis';

/** Its frame is relative to `origin`. */
export interface Panel extends PlotLayout {
  origin: Position;
}

const MIN_PANEL_WIDTH = 190;
const COLUMN_COUNTS = { min: 2, max: 4 };
const COLUMN_GAP = 12;
/** In units of the font size. `header` is part of `panel`; only the panels at the bottom have an `axis`. */
const HEIGHTS = { panel: 9, maxPanel: 18, header: 3, axis: 2.25 };

export function countColumns(panelCount: number, windowWidth: number): number {
  const fittingCount = Math.max(COLUMN_COUNTS.min, Math.floor(windowWidth / MIN_PANEL_WIDTH));
  return Math.max(1, Math.min(panelCount, fittingCount, COLUMN_COUNTS.max));
}

export function getMinMultiplesHeight(panelCount: number, columnCount: number, fontSize: number): number {
  return (Math.max(1.5, Math.ceil(panelCount / columnCount)) * HEIGHTS.panel + HEIGHTS.axis) * fontSize;
}

/** All panels share the scale of `content.values`, which is labelled at the start of each row. */
export function layOutMultiples(
  content: PlotContent,
  { panelCount, columnCount }: { panelCount: number; columnCount: number },
  { width, height, fontSize }: CanvasSize,
): Panel[] {
  const axis = createValueAxis(content.values, content.includesZero, 2);
  const tickTexts = content.formatTicks(axis.ticks);
  const left = estimateMaxTextWidth(tickTexts, fontSize) + TICK_LABEL_GAP;
  const axisHeight = HEIGHTS.axis * fontSize;
  const columnWidth = (width - left + COLUMN_GAP) / columnCount;
  const rowHeight = Math.min(
    (height - axisHeight) / Math.ceil(panelCount / columnCount),
    HEIGHTS.maxPanel * fontSize,
  );
  const frame: PlotFrame = {
    width: columnWidth - COLUMN_GAP,
    height: rowHeight + axisHeight,
    padding: { top: HEIGHTS.header * fontSize, right: 2, bottom: axisHeight, left: 0 },
    domain: { x: [-0.5, content.labels.length - 0.5], y: axis.domain },
  };
  const axisLabels = placeAxisLabels(frame, content, fontSize);

  return range(panelCount).map((index) => {
    const column = index % columnCount;
    return {
      frame,
      fontSize,
      origin: { x: left + column * columnWidth, y: Math.floor(index / columnCount) * rowHeight },
      valueTicks: axis.ticks.map((value, tick) => ({ value, text: column === 0 ? tickTexts[tick]! : '' })),
      axisLabels: index + columnCount >= panelCount ? axisLabels : [],
    };
  });
}
