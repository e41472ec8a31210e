import type { ValueFormat } from '@core/datasets/value-format';

/** A percentage is typed as 95 and stored as 0.95. `unit` is the one to convert to. */
export function convertTypedValue(
  value: number,
  format: ValueFormat | null | undefined,
  unit: 'stored' | 'typed',
): number {
  if (format?.style !== 'percent') return value;
  // Rounding removes the float residue of the multiplication.
  return Number((unit === 'typed' ? value * 100 : value / 100).toPrecision(15));
}
