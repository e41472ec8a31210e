import { describe, expect, it } from 'vitest';

import { getTooltipPosition } from '@/dashboard/charts/tooltip-position';

const TOOLTIP = { width: 168, height: 110 };
const PLOT = { width: 260, height: 176 };
const MAX_TOP_OVERHANG = 56;

const getPosition = (x, pointYs) => getTooltipPosition({ x, pointYs }, TOOLTIP, PLOT, MAX_TOP_OVERHANG);

describe('a tooltip with room beside the cursor', () => {
  it('is to the right of a cursor in the left half', () => {
    expect(getPosition(40, [20])).toEqual({ left: 50, top: 0 });
  });

  it('is to the left of a cursor in the right half', () => {
    expect(getPosition(240, [20])).toEqual({ left: 62, top: 0 });
  });
});

describe('a tooltip that overlaps the cursor', () => {
  it.each([
    ['stays at the top over a low point', [150], 0],
    ['moves below a high point', [20], 30],
    ['overhangs the plot above a middle point', [90], -30],
    ['stays at the top if it cannot clear all points', [20, 150], 0],
    ['stays at the top if the cursor marks no point', [], 0],
  ])('%s', (_description, pointYs, expectedTop) => {
    expect(getPosition(130, pointYs).top).toBe(expectedTop);
  });
});
