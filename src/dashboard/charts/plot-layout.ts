import { pairs, range } from 'd3-array';

import type { Size } from '@/lib/size';
import { truncateText } from '@core/common/truncate-text';

import { estimateMaxTextWidth, estimateTextWidth } from '@/utils/text-width';
import { createValueAxis } from './value-axis';

export interface CanvasSize extends Size {
  fontSize: number;
}

export interface Position {
  x: number;
  y: number;
}

/** The props that place a Victory mark. Point `index` sits at x = `index`. */
export interface PlotFrame {
  width: number;
  height: number;
  padding: { top: number; right: number; bottom: number; left: number };
  domain: { x: [number, number]; y: [number, number] };
}

interface AxisLabel {
  text: string;
  /** The position that the label names. */
  tickX: number;
  /** The label's centre, which is further inwards at an edge. */
  x: number;
  width: number;
}

export interface PlotLayout {
  frame: PlotFrame;
  fontSize: number;
  valueTicks: { value: number; text: string }[];
  axisLabels: AxisLabel[];
}

export interface PlotContent {
  /** One per point. */
  labels: readonly string[];
  /** Labels are spaced in step with this many points, such as the 7 days of a week. */
  cycleLength: number;
  /** `start` puts each label at its column's left edge, as bin boundaries need. */
  labelAlignment: 'center' | 'start';
  /** Every value that the plot must hold. */
  values: readonly number[];
  includesZero: boolean;
  formatTicks: (values: number[]) => string[];
}

export const TICK_LABEL_GAP = 6;
const MIN_LABEL_GAP = 8;
const MAX_LABEL_LENGTH = 16;
const MIN_TICK_SPACING_EM = 4;

export function getStepWidth({ width, padding, domain }: PlotFrame): number {
  return (width - padding.left - padding.right) / (domain.x[1] - domain.x[0]);
}

export function getX(frame: PlotFrame, index: number): number {
  return frame.padding.left + (index - frame.domain.x[0]) * getStepWidth(frame);
}

export function getY({ height, padding, domain }: PlotFrame, value: number): number {
  const fraction = (value - domain.y[0]) / (domain.y[1] - domain.y[0]);
  return height - padding.bottom - fraction * (height - padding.top - padding.bottom);
}

export function findNearestIndex(frame: PlotFrame, x: number): number {
  const index = Math.round(frame.domain.x[0] + (x - frame.padding.left) / getStepWidth(frame));
  return Math.max(0, Math.min(index, Math.floor(frame.domain.x[1])));
}

/** Every nth label, for the smallest n at which none touch.  */
export function placeAxisLabels(
  frame: PlotFrame,
  { labels, cycleLength, labelAlignment }: Pick<PlotContent, 'labels' | 'cycleLength' | 'labelAlignment'>,
  fontSize: number,
): AxisLabel[] {
  const candidates = labels.map((label, index) => {
    const text = truncateText(label, MAX_LABEL_LENGTH);
    const width = estimateTextWidth(text, fontSize);
    const tickX = getX(frame, labelAlignment === 'start' ? index - 0.5 : index);
    return { text, width, tickX, x: Math.min(Math.max(tickX, width / 2), frame.width - width / 2) };
  });
  const isApart = ([left, right]: [AxisLabel, AxisLabel]) =>
    right.x - left.x >= (left.width + right.width) / 2 + MIN_LABEL_GAP;

  const strides = range(1, labels.length + cycleLength).filter(
    (stride) => labels.length <= cycleLength || cycleLength % stride === 0 || stride % cycleLength === 0,
  );
  for (const stride of strides) {
    // The latest period is named if that costs no label.
    for (const anchorIndex of [labels.length - 1, 0]) {
      const placed = candidates.filter((_label, index) => (anchorIndex - index) % stride === 0);
      if (pairs(placed).every(isApart)) return placed;
    }
  }
  return [];
}

export function createPlotLayout(content: PlotContent, { width, height, fontSize }: CanvasSize): PlotLayout {
  const top = fontSize;
  const bottom = fontSize * 2.25;
  const intervalCount = Math.floor((height - top - bottom) / (fontSize * MIN_TICK_SPACING_EM));
  const axis = createValueAxis(content.values, content.includesZero, Math.min(Math.max(intervalCount, 2), 6));
  const tickTexts = content.formatTicks(axis.ticks);
  const frame: PlotFrame = {
    width,
    height,
    padding: { top, bottom, right: 4, left: estimateMaxTextWidth(tickTexts, fontSize) + TICK_LABEL_GAP },
    domain: { x: [-0.5, content.labels.length - 0.5], y: axis.domain },
  };
  return {
    frame,
    fontSize,
    valueTicks: axis.ticks.map((value, index) => ({ value, text: tickTexts[index] ?? '' })),
    axisLabels: placeAxisLabels(frame, content, fontSize),
  };
}
