import { cumsum, pairs } from 'd3-array';

import type { WaterfallValues } from '@core/queries/waterfall';

/** Positions are fractions of the track. */
export interface WaterfallBar {
  /** The level that it starts from. A total starts from zero, or from the edge of a cut scale. */
  from: number;
  to: number;
}

/** If the steps span less than this fraction of the totals, the scale leaves out zero so that they can be read. */
const MIN_STEP_SPAN = 0.4;
/** What a cut scale keeps of the totals, as a fraction of the steps' span. */
const KEPT_TOTAL_LENGTH = 0.45;

/** `bars` are the base, each step, and the current total. */
export function layOutWaterfall(
  total: WaterfallValues,
  steps: readonly WaterfallValues[],
): { bars: WaterfallBar[]; isCut: boolean } {
  const levels = [...cumsum([total.base, ...steps.map(({ base, current }) => current - base)])];
  const [min, max] = [Math.min(...levels, total.current), Math.max(...levels, total.current)];
  const span = max - min;
  const isCut = steps.length > 0 && span > 0 && span < MIN_STEP_SPAN * Math.max(max, -min);
  const margin = KEPT_TOTAL_LENGTH * span;
  const cutOrigin = min > 0 ? min - margin : max + margin;
  const origin = isCut ? cutOrigin : 0;
  const [start, end] = [Math.min(min, origin), Math.max(max, origin)];
  const toFraction = (value: number) => (value - start) / (end - start) || 0;
  const ranges: [number, number][] = [[origin, total.base], ...pairs(levels), [origin, total.current]];
  return { bars: ranges.map(([from, to]) => ({ from: toFraction(from), to: toFraction(to) })), isCut };
}
