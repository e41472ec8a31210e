import { Path } from 'react-native-svg';

import type { Group } from '@core/queries/results';

import type { ChartSeries } from '../charts/chart-series';
import { getX, getY, type PlotFrame } from '../charts/plot-layout';

const BAND_OPACITY = 0.16;
const LINE_DASH = '3 4';

interface ForecastMarksProps {
  frame: PlotFrame;
  periods: readonly Group[];
  /** The line that the forecast continues. */
  series: ChartSeries;
}

/** The values that the axis must hold. */
export function listForecastBounds(periods: readonly Group[]): number[] {
  return periods.flatMap(({ forecast }) => (forecast ? [forecast.lower, forecast.upper] : []));
}

/** A dashed line within its band. Both open from the last complete period. */
export function ForecastMarks({ frame, periods, series: { color, values } }: ForecastMarksProps) {
  const points = periods.flatMap(({ forecast }, index) => (forecast ? [{ index, ...forecast }] : []));
  const [first] = points;
  if (!first) return null;
  const startIndex = periods.map(({ partial }) => !partial).lastIndexOf(true);
  const value = values[startIndex] ?? null;
  points.unshift(
    value === null
      ? { ...first, index: first.index - 0.5 }
      : { index: startIndex, value, lower: value, upper: value },
  );

  const listVertices = (key: 'value' | 'lower' | 'upper') =>
    points.map((point) => `${getX(frame, point.index)} ${getY(frame, point[key])}`);
  return (
    <>
      <Path
        testID="forecast-band"
        d={`M${[...listVertices('upper'), ...listVertices('lower').reverse()].join('L')}Z`}
        fill={color}
        fillOpacity={BAND_OPACITY}
      />
      <Path
        d={`M${listVertices('value').join('L')}`}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeDasharray={LINE_DASH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
