import type { Size } from '@/lib/size';
import { spacing } from '@/theme/tokens';

/** Leaves the marker of a point visible. */
const POINT_GAP = 10;
/** How far a tooltip may reach into the tile's padding. */
const MAX_SIDE_OVERHANG = spacing.sm;
/** A cursor that is nearer to the tooltip than this has its markers covered. */
const MIN_CURSOR_DISTANCE = 4;

export interface Cursor {
  x: number;
  /** The vertical positions of the points that it marks. */
  pointYs: number[];
  /** Keeps the tooltip level with the first point, for a canvas that may be taller than the screen. */
  isAnchored?: boolean;
}

/** Below the points if the plot has room there, or else above them. 0 if neither fits. */
function findTopClearOfPoints(pointYs: number[], tooltip: Size, plot: Size, maxTopOverhang: number): number {
  const topIfAbove = Math.min(...pointYs) - POINT_GAP - tooltip.height;
  if (topIfAbove >= 0) return 0;
  const topIfBelow = Math.max(...pointYs) + POINT_GAP;
  if (topIfBelow + tooltip.height <= plot.height) return topIfBelow;
  return topIfAbove >= -maxTopOverhang ? topIfAbove : 0;
}

function findAnchoredTop(y: number, tooltip: Size, plot: Size, coversCursor: boolean): number {
  const clearTop = y > plot.height / 2 ? y - POINT_GAP - tooltip.height : y + POINT_GAP;
  const preferredTop = coversCursor ? clearTop : y - tooltip.height / 2;
  return Math.min(Math.max(preferredTop, 0), plot.height - tooltip.height);
}

/** Beside the cursor at the top of the plot. In a plot that is too narrow for that, it moves off the points. */
export function getTooltipPosition(
  { x, pointYs, isAnchored }: Cursor,
  tooltip: Size,
  plot: Size,
  maxTopOverhang: number,
) {
  const preferredLeft = x > plot.width / 2 ? x - POINT_GAP - tooltip.width : x + POINT_GAP;
  const maxLeft = plot.width - tooltip.width + MAX_SIDE_OVERHANG;
  const left = Math.min(Math.max(preferredLeft, -MAX_SIDE_OVERHANG), maxLeft);
  const coversCursor = Math.max(left - x, x - left - tooltip.width) < MIN_CURSOR_DISTANCE;
  if (isAnchored) return { left, top: findAnchoredTop(pointYs[0] ?? 0, tooltip, plot, coversCursor) };
  return { left, top: coversCursor ? findTopClearOfPoints(pointYs, tooltip, plot, maxTopOverhang) : 0 };
}
