/**
 * A cell's value under each convention, in the order of `READ_OPTION_CHOICES`: decimal point and decimal comma,
 * or day, month and year first. NaN where the text is not valid under that convention.
 */
export type Readings = readonly number[];

export interface ParsedCell {
  /** A single value holds under every convention. */
  readings: Readings;
  /** A currency code or `%`. */
  unit?: string;
  /** The amount is marked CR or DR. */
  entry?: 'credit' | 'debit';
}

export const INVALID_CELL: ParsedCell = { readings: [NaN] };

const MISSING_VALUE_MARKER = /^(n[/.]?a\.?|nan|nat|\(?null\)?|nil|none|\\N|[-–—]+)$/i;

export function hasReading({ readings }: ParsedCell): boolean {
  return !readings.every(Number.isNaN);
}

/** Among numbers and dates, these are blanks. */
export function isMissingValueMarker(text: string): boolean {
  return MISSING_VALUE_MARKER.test(text);
}
