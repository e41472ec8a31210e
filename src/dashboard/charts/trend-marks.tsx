import { Fragment } from 'react';

import type { Group } from '@core/queries/results';
import type { Trend } from '@core/trend/trend';
import { getShownStretch } from './describe-trend';

import { applyOpacity } from '@/theme/themes';
import { useTheme } from '@/theme/use-theme';

import { PointMark } from './marks';
import { getX, getY, type PlotFrame } from './plot-layout';

interface TrendMarksProps {
  frame: PlotFrame;
  periods: readonly Group[];
  trend: Trend;
  /** Of the ring on the turn or step. Columns have none. */
  lineColor: string | undefined;
}

/** An amber dot on each unusual period, and a ring where the latest stretch began. */
export function TrendMarks({ frame, periods, trend, lineColor }: TrendMarksProps) {
  const { colors } = useTheme();
  const stretch = getShownStretch({ trend, periods });
  return periods.map(({ label, value }, index) => {
    if (label === null || value === null) return null;
    const position = { x: getX(frame, index), y: getY(frame, value) };
    if (trend.unusual.includes(label)) {
      return (
        <Fragment key={label}>
          <PointMark {...position} size={7} fill={applyOpacity(colors.warning, 0.35)} />
          <PointMark {...position} size={4} fill={colors.warning} outline={colors.card} />
        </Fragment>
      );
    }
    const isOnset = lineColor !== undefined && stretch?.onset !== undefined && stretch.from === label;
    return (
      isOnset && <PointMark key={label} {...position} size={4.5} fill={colors.card} outline={lineColor} />
    );
  });
}
