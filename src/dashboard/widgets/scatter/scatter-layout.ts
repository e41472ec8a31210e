import { max } from 'd3-array';

import type { ScatterBin, ScatterFit, ScatterPoint, ScatterResult } from '@core/queries/scatter';

import { fitText } from '@/utils/fit-text';
import { estimateMaxTextWidth, estimateTextWidth } from '@/utils/text-width';

import { areOverlapping, type Box, type CanvasLabel, createCenteredBox } from '../../charts/boxes';
import {
  type CanvasSize,
  createPlotLayout,
  getX,
  getY,
  type PlotFrame,
  type PlotLayout,
  type Position,
} from '../../charts/plot-layout';
import { createValueAxis } from '../../charts/value-axis';

type Cloud = Pick<ScatterResult, 'points' | 'bins' | 'fit' | 'outlierCount'>;

interface ScatterAxis {
  name: string;
  formatTicks: (values: number[]) => string[];
}

export interface PlacedCloud {
  points: { point: ScatterPoint; position: Position; isOutlier: boolean }[];
  /** `density` runs up to 1 for the fullest bin. */
  bins: { bin: ScatterBin; box: Box; density: number }[];
  fitLine: [Position, Position] | undefined;
}

export interface ScatterLayout extends PlotLayout, PlacedCloud {
  labels: CanvasLabel[];
}

const TITLE_LINE_EM = 1.6;
const MIN_TICK_SPACING_EM = 4;
const INTERVAL_COUNTS = { min: 2, max: 8 };
const MAX_NAME_WIDTH_EM = 10;
const NAME_GAP = 8;
/** In a cloud of at most this many points each is named, and otherwise only the outliers. */
const MAX_NAMED_COUNT = 12;

export function listCoordinates({ points, bins }: Cloud, axis: 'x' | 'y'): number[] {
  return [...points.map((point) => point[axis]), ...bins.flatMap((bin) => bin[axis])];
}

/** The ends of the line, cut where it would leave the plot. A fit is never level. */
function placeFit({ slope, intercept, x }: ScatterFit, frame: PlotFrame): [Position, Position] {
  const placeEnd = (end: number) => {
    const y = Math.min(Math.max(intercept + slope * end, frame.domain.y[0]), frame.domain.y[1]);
    return { x: getX(frame, (y - intercept) / slope), y: getY(frame, y) };
  };
  return [placeEnd(x[0]), placeEnd(x[1])];
}

export function placeCloud({ points, bins, fit, outlierCount }: Cloud, frame: PlotFrame): PlacedCloud {
  const maxCount = max(bins, ({ groupCount }) => groupCount) ?? 1;
  return {
    points: points.map((point, index) => ({
      point,
      position: { x: getX(frame, point.x), y: getY(frame, point.y) },
      isOutlier: index < outlierCount,
    })),
    bins: bins.map((bin) => {
      const [x, y] = [getX(frame, bin.x[0]), getY(frame, bin.y[1])];
      const box = { x, y, width: getX(frame, bin.x[1]) - x, height: getY(frame, bin.y[0]) - y };
      return { bin, box, density: Math.log(bin.groupCount) / Math.log(maxCount) };
    }),
    fitLine: fit && placeFit(fit, frame),
  };
}

/** Each name goes to the first side of its point where it covers no other name or named point. */
function placeNames(
  points: PlacedCloud['points'],
  getName: (point: ScatterPoint) => string,
  { frame, fontSize }: PlotLayout,
): CanvasLabel[] {
  const { padding } = frame;
  const occupied = points.map(({ position }) => createCenteredBox(position, NAME_GAP));
  const isFree = (box: Box) =>
    box.x >= padding.left &&
    box.x + box.width <= frame.width &&
    box.y >= padding.top - fontSize &&
    box.y + box.height <= frame.height - padding.bottom + fontSize / 2 &&
    !occupied.some((other) => areOverlapping(box, other));

  return points.flatMap(({ point, position: { x, y } }): CanvasLabel[] => {
    const text = fitText(getName(point), MAX_NAME_WIDTH_EM * fontSize, fontSize);
    const size = { width: estimateTextWidth(text, fontSize), height: fontSize };
    const candidates = [0, -1, 1].flatMap((line) => {
      const top = y + (1.2 * line - 0.5) * fontSize;
      return [
        { ...size, x: x + NAME_GAP, y: top },
        { ...size, x: x - NAME_GAP - size.width, y: top },
      ];
    });
    const box = candidates.find(isFree);
    if (!box) return [];
    occupied.push(box);
    const isLeft = box.x < x;
    return [
      {
        text,
        x: isLeft ? box.x + box.width : box.x,
        y: box.y + 0.85 * fontSize,
        anchor: isLeft ? 'end' : 'start',
        isStrong: true,
      },
    ];
  });
}

export function layOutScatter(
  cloud: Cloud,
  { x, y, getName }: { x: ScatterAxis; y: ScatterAxis; getName: (point: ScatterPoint) => string },
  size: CanvasSize,
): ScatterLayout {
  const { width, height, fontSize } = size;
  const titleHeight = TITLE_LINE_EM * fontSize;
  const vertical = createPlotLayout(
    {
      labels: [],
      cycleLength: 1,
      labelAlignment: 'center',
      values: listCoordinates(cloud, 'y'),
      includesZero: false,
      formatTicks: y.formatTicks,
    },
    { ...size, height: height - titleHeight },
  );
  const { padding, domain } = vertical.frame;
  const fittingCount = Math.floor((width - padding.left) / (MIN_TICK_SPACING_EM * fontSize));
  const xAxis = createValueAxis(
    listCoordinates(cloud, 'x'),
    false,
    Math.min(Math.max(fittingCount, INTERVAL_COUNTS.min), INTERVAL_COUNTS.max),
  );
  const frame: PlotFrame = {
    ...vertical.frame,
    padding: { ...padding, top: padding.top + titleHeight, right: NAME_GAP },
    domain: { ...domain, x: xAxis.domain },
  };

  const tickTexts = x.formatTicks(xAxis.ticks);
  const tickSpacing = (width - padding.left) / Math.max(1, xAxis.ticks.length - 1);
  const stride = Math.ceil((1.5 * estimateMaxTextWidth(tickTexts, fontSize)) / tickSpacing);
  const axisLabels = xAxis.ticks
    .map((value, index) => {
      const text = tickTexts[index]!;
      const textWidth = estimateTextWidth(text, fontSize);
      return {
        text,
        width: textWidth,
        tickX: getX(frame, value),
        x: Math.min(getX(frame, value), width - textWidth / 2),
      };
    })
    .filter((_label, index) => (index - Math.max(0, xAxis.ticks.indexOf(0))) % stride === 0);

  const layout = { ...vertical, frame, axisLabels };
  const placed = placeCloud(cloud, frame);
  const namesAll = cloud.bins.length === 0 && cloud.points.length <= MAX_NAMED_COUNT;
  const namedPoints = placed.points.filter(({ isOutlier }) => namesAll || isOutlier);
  const titles: CanvasLabel[] = [
    { text: fitText(`↑ ${y.name}`, width, fontSize), x: 0, y: 1.2 * fontSize, anchor: 'start' },
    { text: fitText(`${x.name} →`, width, fontSize), x: width, y: height - fontSize / 2, anchor: 'end' },
  ];
  return {
    ...layout,
    ...placed,
    labels: [...titles, ...placeNames(namedPoints, getName, layout)],
  };
}
