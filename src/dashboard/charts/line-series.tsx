import type { ChartResult, Group } from '@core/queries/results';

import { useTheme } from '@/theme/use-theme';
import type { TimeSeries } from '@/utils/points';

import { getAxisGroups } from '../groups';
import type { ChartSeries } from './chart-series';
import { LineMark, PointMark } from './marks';
import { getX, getY, type PlotFrame } from './plot-layout';
import { isInGap } from './trend-summary';

const LINE_WIDTH = 2;
const PARTIAL_DASH = '0.5 4';

interface LineSeriesProps {
  frame: PlotFrame;
  /** The groups on the axis. */
  groups: readonly Group[];
  series: Pick<ChartSeries, 'color' | 'symbol' | 'values'>;
}

/** `values` without those of gaps, and of an unfinished period for which a forecast is drawn instead. */
export function listLineValues(
  result: ChartResult,
  values: TimeSeries,
  { isForecast = true } = {},
): TimeSeries {
  return getAxisGroups(result).map((group, index) =>
    isInGap(group, result.trend) || (isForecast && group.forecast && !group.future)
      ? null
      : (values[index] ?? null),
  );
}

/**
 * A solid line through whole periods. A partial period is a hollow point at the end of a dotted segment. Periods
 * after today are joined only to each other.
 */
export function LineSeries({ frame, groups, series }: LineSeriesProps) {
  const { colors } = useTheme();
  const { color, symbol } = series;
  const values = series.values.slice(0, groups.length);
  const isPartial = (index: number) => groups[index]?.partial === true;
  const isFuture = (index: number) => groups[index]?.future === true;
  const hasValue = (index: number) => typeof values[index] === 'number';
  // A line cannot show a value between two gaps.
  const hasPoint = (index: number) =>
    index === values.length - 1 || isPartial(index) || (!hasValue(index - 1) && !hasValue(index + 1));

  return (
    <>
      {values.length > 1 && (
        <LineMark
          frame={frame}
          values={values.map((value, index) => (isPartial(index) ? null : value))}
          stroke={{ color, width: LINE_WIDTH }}
        />
      )}
      {isFuture(values.length - 2) && (
        <LineMark
          frame={frame}
          values={values.map((value, index) => (isFuture(index) ? value : null))}
          stroke={{ color, width: LINE_WIDTH, dash: PARTIAL_DASH }}
        />
      )}
      {groups.map(
        (group, partialIndex) =>
          group.partial &&
          !group.future &&
          values.length > 1 && (
            <LineMark
              key={group.label}
              frame={frame}
              values={values.map((value, index) =>
                Math.abs(index - partialIndex) <= 1 && !isFuture(index) ? value : null,
              )}
              stroke={{ color, width: LINE_WIDTH, dash: PARTIAL_DASH }}
            />
          ),
      )}
      {values.map(
        (value, index) =>
          value !== null &&
          hasPoint(index) && (
            <PointMark
              key={index}
              x={getX(frame, index)}
              y={getY(frame, value)}
              size={3}
              symbol={symbol}
              fill={isPartial(index) ? colors.card : color}
              outline={color}
            />
          ),
      )}
    </>
  );
}
