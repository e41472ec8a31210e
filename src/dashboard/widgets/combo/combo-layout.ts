// Scales are stacked over one axis of groups. Laid over each other, their lines would cross at meaningless points.
import { sum } from 'd3-array';

import { fitText } from '@/utils/fit-text';
import { estimateMaxTextWidth } from '@/utils/text-width';

import type { CanvasLabel } from '../../charts/boxes';
import type { GroupAxis } from '../../charts/group-axis';
import {
  type CanvasSize,
  placeAxisLabels,
  type PlotContent,
  type PlotFrame,
  type PlotLayout,
  TICK_LABEL_GAP,
} from '../../charts/plot-layout';
import { createValueAxis } from '../../charts/value-axis';

interface ScaleContent extends Pick<PlotContent, 'values' | 'includesZero' | 'formatTicks'> {
  title: string;
}

export interface ComboLayout {
  /** Spans all panes. */
  frame: PlotFrame;
  fontSize: number;
  /** Parallel to the scales. The first is at the bottom, and has the labels of the groups. */
  panes: PlotLayout[];
  titles: CanvasLabel[];
}

/** In units of the font size. */
const HEIGHTS = { firstPane: 10, otherPane: 5, title: 3.7, axis: 2.25, minTotal: 16, tickSpacing: 3.2 };
/** Two panes and their axis then fit a phone on its side. */
const LANDSCAPE_FACTOR = 0.75;

function getPaneWeight(index: number): number {
  return index === 0 ? HEIGHTS.firstPane : HEIGHTS.otherPane;
}

export function getMinComboHeight(scaleCount: number, fontSize: number, isLandscape: boolean): number {
  const paneHeights =
    (HEIGHTS.firstPane + (scaleCount - 1) * HEIGHTS.otherPane) * (isLandscape ? LANDSCAPE_FACTOR : 1);
  return Math.max(HEIGHTS.minTotal, paneHeights + scaleCount * HEIGHTS.title + HEIGHTS.axis) * fontSize;
}

export function layOutCombo(
  groupAxis: GroupAxis,
  scales: readonly ScaleContent[],
  { width, height, fontSize }: CanvasSize,
): ComboLayout {
  const hasTitles = scales.length > 1;
  const gap = (hasTitles ? HEIGHTS.title : 1) * fontSize;
  const axisHeight = HEIGHTS.axis * fontSize;
  const heightPerWeight = (height - axisHeight - scales.length * gap) / sum(scales.keys(), getPaneWeight);
  const paneHeights = scales.map((_scale, index) => getPaneWeight(index) * heightPerWeight);
  const axes = scales.map(({ values, includesZero, formatTicks }, index) => {
    const intervalCount = Math.floor(paneHeights[index]! / (HEIGHTS.tickSpacing * fontSize));
    const axis = createValueAxis(values, includesZero, Math.min(Math.max(intervalCount, 2), 5));
    return { ...axis, texts: formatTicks(axis.ticks) };
  });
  const left =
    estimateMaxTextWidth(
      axes.flatMap(({ texts }) => texts),
      fontSize,
    ) + TICK_LABEL_GAP;

  const panes = axes.map(({ domain, ticks, texts }, index): PlotLayout => {
    const bottom = axisHeight + sum(paneHeights.slice(0, index)) + index * gap;
    const frame: PlotFrame = {
      width,
      height,
      padding: { top: height - bottom - paneHeights[index]!, right: 4, bottom, left },
      domain: { x: [-0.5, groupAxis.labels.length - 0.5], y: domain },
    };
    const valueTicks = ticks.map((value, tick) => ({ value, text: texts[tick]! }));
    return {
      frame,
      fontSize,
      valueTicks,
      axisLabels: index === 0 ? placeAxisLabels(frame, groupAxis, fontSize) : [],
    };
  });
  const titles = scales.map(({ title }, index): CanvasLabel => ({
    text: fitText(title, width, fontSize),
    x: 0,
    y: panes[index]!.frame.padding.top - 1.15 * fontSize,
    anchor: 'start',
    isStrong: true,
  }));
  const { frame } = panes[0]!;
  return {
    frame: { ...frame, padding: { ...frame.padding, top: gap } },
    fontSize,
    panes,
    titles: hasTitles ? titles : [],
  };
}
