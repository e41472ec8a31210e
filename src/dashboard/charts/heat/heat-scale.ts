import { extent, range } from 'd3-array';

import { applyOpacity, type Theme } from '@/theme/themes';

/** By step, from the first. The last one skips the shades on which neither dark nor white text reads well. */
const OPACITIES = [0.1, 0.21, 0.33, 0.45, 0.59, 0.76, 1];
/** The first step on which text needs the opposite colour to keep a contrast of 4.5:1. */
const INVERTED_STEPS = { light: 7, dark: 5 };

export interface HeatScale {
  min: number;
  max: number;
  /** From 1 for the palest colour. Values below zero get negative steps, in a colour of their own. */
  getStep: (value: number) => number;
}

/** It spans `values`, and is symmetric around zero if any is negative. */
export function createHeatScale(values: readonly number[]): HeatScale {
  const [min = 0, max = 0] = extent(values);
  function getStep(value: number): number {
    const fraction = min < 0 ? Math.abs(value) / Math.max(-min, max) : (value - min) / (max - min);
    const step =
      Number.isNaN(fraction) && value !== 0
        ? Math.ceil(OPACITIES.length / 2)
        : Math.ceil(fraction * OPACITIES.length) || 1;
    return value < 0 ? -step : step;
  }
  return { min, max, getStep };
}

export function listSteps({ min, max, getStep }: HeatScale): number[] {
  return range(getStep(min), getStep(max) + 1).filter((step) => step !== 0);
}

/** Step 0 is a cell outside the scale. */
export function getStepColors(step: number, { heat, colors, isDark }: Theme): { fill: string; text: string } {
  if (step === 0) return { fill: colors.surface, text: colors.mutedText };
  const isInverted = Math.abs(step) >= INVERTED_STEPS[isDark ? 'dark' : 'light'];
  return {
    fill: applyOpacity(step < 0 ? heat.negative : heat.positive, OPACITIES[Math.abs(step) - 1]!),
    text: isInverted === isDark ? heat.darkText : colors.onSolid,
  };
}
