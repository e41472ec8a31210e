import { range } from 'd3-array';

import { fitText } from '@/utils/fit-text';
import { estimateMaxTextWidth, estimateTextWidth } from '@/utils/text-width';

import type { CanvasLabel } from '../../charts/boxes';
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
const INTERVAL_COUNT = 4;
/** In units of the font size. `header` is part of `panel`; only the panels at the bottom have an `axis`. */
const HEIGHTS = { panel: 9.8, maxPanel: 18, header: 3.8, axis: 2.25 };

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
  const axis = createValueAxis(content.values, content.includesZero, INTERVAL_COUNT);
  const tickTexts = content.formatTicks(axis.ticks);
  // A panel has room for the ends of the scale and for zero.
  const valueTicks = axis.ticks
    .map((value, index) => ({ value, text: tickTexts[index]! }))
    .filter(({ value }, index) => value === 0 || index === 0 || index === axis.ticks.length - 1);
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
      valueTicks: column === 0 ? valueTicks : valueTicks.map(({ value }) => ({ value, text: '' })),
      axisLabels: index + columnCount >= panelCount ? axisLabels : [],
    };
  });
}

/** The name and the value of the panel at `index`. They share a line if those of all panels can. */
export function placeHeader(
  { frame, fontSize }: Panel,
  headers: readonly { name: string; valueText: string }[],
  index: number,
): CanvasLabel[] {
  const { name, valueText } = headers[index]!;
  const isStacked = headers.some(
    (header) =>
      header.valueText !== '' &&
      estimateTextWidth(header.name + header.valueText, fontSize) + COLUMN_GAP > frame.width,
  );
  const y = frame.padding.top - 0.6 * fontSize;
  return [
    {
      text: fitText(name, frame.width - TICK_LABEL_GAP, fontSize),
      x: 0,
      y: isStacked ? y - 1.2 * fontSize : y,
      anchor: 'start',
      isStrong: true,
    },
    { text: valueText, x: isStacked ? 0 : frame.width, y, anchor: isStacked ? 'start' : 'end' },
  ];
}
