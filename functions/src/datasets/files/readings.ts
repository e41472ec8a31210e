/**
 * A cell's value under each of two conventions, in the order of `READ_OPTION_CHOICES`: decimal point and
 * decimal comma, or day first and month first. NaN where the text is not valid under that convention.
 */
export type Readings = readonly [number, number];

export const INVALID_READINGS: Readings = [NaN, NaN];
