import { nice, ticks } from 'd3-array';

import type { ValueFormat } from '@core/widgets/widgets';

import type { Formatters } from '@/i18n/use-formatters';

interface ValueAxis {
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
/** The limit of Intl.NumberFormat. */
const MAX_DECIMALS = 20;
/** The magnitudes at which a suffix such as M exists and shortens a label of any precision. */
const SUFFIXED_MAGNITUDES = { min: 1e4, max: 1e15 };

function getExponent(value: number): number {
  return Number(value.toExponential().split('e')[1]);
}

/** Compact labels, with as many digits as it takes to state each tick exactly. */
export function formatTicks(
  values: readonly number[],
  format: ValueFormat,
  formatters: Formatters,
): string[] {
  const [first = 0, second = 1] = values;
  const stepExponent = getExponent(Number((second - first).toPrecision(1)));
  const magnitude = Math.max(...values.map(Math.abs));
  const digitCount = Math.max(getExponent(magnitude) - stepExponent + 1, COMPACT_DIGIT_COUNT);
  const isPercent = format.style === 'percent';
  const hasSuffix = !isPercent && magnitude >= SUFFIXED_MAGNITUDES.min && magnitude < SUFFIXED_MAGNITUDES.max;

  if (hasSuffix || digitCount === COMPACT_DIGIT_COUNT) {
    return values.map((value) =>
      formatters.formatCompact(value, { ...format, decimals: undefined }, digitCount),
    );
  }
  const decimals = Math.min(Math.max(-stepExponent - (isPercent ? 2 : 0), 0), MAX_DECIMALS);
  return values.map((value) => formatters.formatValue(value, { ...format, decimals }));
}
