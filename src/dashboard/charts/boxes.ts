import { minIndex } from 'd3-array';

import type { Size } from '@/lib/size';

import type { Position } from './plot-layout';

export interface Box extends Position, Size {}

/** A text on a canvas. `y` is its baseline. */
export interface CanvasLabel extends Position {
  text: string;
  anchor: 'start' | 'middle' | 'end';
  /** In degrees, clockwise around its position. */
  rotation?: number;
  isStrong?: boolean;
}

export function createCenteredBox({ x, y }: Position, size: number): Box {
  return { x: x - size / 2, y: y - size / 2, width: size, height: size };
}

/** 0 inside the box. */
function getDistance(box: Box, { x, y }: Position): number {
  return Math.hypot(
    Math.max(box.x - x, 0, x - box.x - box.width),
    Math.max(box.y - y, 0, y - box.y - box.height),
  );
}

export function findNearestBox(boxes: readonly Box[], position: Position): number {
  return minIndex(boxes, (box) => getDistance(box, position));
}

export function areOverlapping(first: Box, second: Box): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** One SVG path for all `boxes`, since each element is a native view. */
export function toBoxPath(boxes: readonly Box[], maxRadius: number): string {
  const commands = boxes.map(({ x, y, width, height }) => {
    const radius = Math.min(maxRadius, width / 4, height / 4);
    const formatCorner = (xSign: number, ySign: number) =>
      `a${radius} ${radius} 0 0 1 ${xSign * radius} ${ySign * radius}`;
    const [across, down] = [width - 2 * radius, height - 2 * radius];
    return `M${x + radius} ${y}h${across}${formatCorner(1, 1)}v${down}${formatCorner(-1, 1)}h${-across}${formatCorner(-1, -1)}v${-down}${formatCorner(1, -1)}z`;
  });
  return commands.join('');
}
