/** One value per consecutive period. Null is a gap, or a partial period that must not influence a fit. */
export type TimeSeries = readonly (number | null)[];

export interface Point {
  /** Position in the time series. */
  index: number;
  value: number;
}

export function toPoints(series: TimeSeries): Point[] {
  return series.flatMap((value, index) => (value === null ? [] : [{ index, value }]));
}

export function getValues(points: readonly Point[]): number[] {
  return points.map((point) => point.value);
}
