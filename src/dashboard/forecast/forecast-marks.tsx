import { Path } from 'react-native-svg';

import type { Group } from '@core/queries/results';

import { applyOpacity } from '@/theme/themes';

import type { ChartSeries } from '../charts/chart-series';
import { getColumnWidth } from '../charts/column-series';
import { ColumnMark } from '../charts/marks';
import { getX, getY, type PlotFrame } from '../charts/plot-layout';

const BAND_OPACITY = 0.16;
const LINE_DASH = '3 4';
const COLUMN_OPACITY = 0.22;
const MAX_CAP_WIDTH = 6;

interface ForecastMarksProps {
  frame: PlotFrame;
  periods: readonly Group[];
  /** The series that the forecast continues. */
  series: ChartSeries;
}

function listPoints(periods: readonly Group[]) {
  return periods.flatMap(({ forecast }, index) => (forecast ? [{ index, ...forecast }] : []));
}

/** The values that the axis must hold. */
export function listForecastBounds(periods: readonly Group[]): number[] {
  return periods.flatMap(({ forecast }) => (forecast ? [forecast.lower, forecast.upper] : []));
}

/** A dashed line within its band. Both open from the last complete period. */
export function ForecastMarks({ frame, periods, series: { color, values } }: ForecastMarksProps) {
  const points = listPoints(periods);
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

/** A pale column for each forecast, with a whisker for its band. */
export function ForecastColumns({ frame, periods, series: { color } }: ForecastMarksProps) {
  const points = listPoints(periods);
  if (points.length === 0) return null;
  const columnWidth = getColumnWidth(frame, periods, 1);
  const capWidth = Math.min(columnWidth, MAX_CAP_WIDTH);
  const whiskers = points.map(({ index, lower, upper }) => {
    const [x, top, bottom] = [getX(frame, index), getY(frame, upper), getY(frame, lower)];
    const drawCap = (y: number) => `M${x - capWidth / 2} ${y}h${capWidth}`;
    return `M${x} ${top}V${bottom}${drawCap(top)}${drawCap(bottom)}`;
  });
  return (
    <>
      <ColumnMark
        frame={frame}
        columns={points.map(({ index, value }) => ({ x: index, from: 0, to: value }))}
        columnWidth={columnWidth}
        color={applyOpacity(color, COLUMN_OPACITY)}
      />
      <Path testID="forecast-band" d={whiskers.join('')} stroke={color} strokeWidth={1.5} />
    </>
  );
}
