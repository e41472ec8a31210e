import { nice, ticks } from 'd3-array';

import type { ValueFormat } from '@core/widgets';

import type { Formatters } from '@/i18n/use-formatters';

export interface ValueAxis {
  domain: [number, number];
  ticks: number[];
}

/** A spread below this fraction of the magnitude is floating-point residue. */
const MIN_RELATIVE_SPREAD = 1e-12;

function getExtent(values: readonly number[], includesZero: boolean): [number, number] {
  if (values.every((value) => value === 0)) return [0, 1];
  const min = Math.min(...values);
  const max = Math.max(...values);
  const isConstant = max - min <= MIN_RELATIVE_SPREAD * Math.abs(max);
  return includesZero || isConstant ? [Math.min(min, 0), Math.max(max, 0)] : [min, max];
}

/** An axis that holds `values` and ends on round ticks. `intervalCount` is approximate. */
export function createValueAxis(
  values: readonly number[],
  includesZero: boolean,
  intervalCount: number,
): ValueAxis {
  const domain = nice(...getExtent(values, includesZero), intervalCount);
  const roundValues = ticks(...domain, intervalCount);
  // There is no such thing as half a row.
  const isWhole = values.every(Number.isInteger);
  return { domain, ticks: isWhole ? roundValues.filter(Number.isInteger) : roundValues };
}

const COMPACT_DIGIT_COUNT = 3;

/** Compact labels, unless rounding to them would misstate a tick. */
export function formatTicks(
  values: readonly number[],
  format: ValueFormat,
  formatters: Formatters,
): string[] {
  const fitsCompact = values.every((value) => Number(value.toPrecision(COMPACT_DIGIT_COUNT)) === value);
  if (fitsCompact)
    return values.map((value) => formatters.formatCompact(value, { ...format, decimals: undefined }));

  const [first = 0, second = 1] = values;
  const step = Math.abs(second - first) * (format.style === 'percent' ? 100 : 1);
  const decimals = Math.min(Math.max(0, -Math.floor(Math.log10(Number(step.toPrecision(1))))), 20);
  return values.map((value) => formatters.formatValue(value, { ...format, decimals }));
}
