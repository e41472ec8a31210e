import { Fragment } from 'react';

import type { Point } from '@core/trend/points';

import { applyOpacity } from '@/theme/themes';
import { useTheme } from '@/theme/use-theme';

import { PointMark } from './marks';
import { getX, getY, type PlotFrame } from './plot-layout';

export function OutlierMarks({ frame, points }: { frame: PlotFrame; points: readonly Point[] }) {
  const { colors } = useTheme();
  return points.map(({ index, value }) => {
    const position = { x: getX(frame, index), y: getY(frame, value) };
    return (
      <Fragment key={index}>
        <PointMark {...position} size={7} fill={applyOpacity(colors.warning, 0.35)} />
        <PointMark {...position} size={4} fill={colors.warning} outline={colors.card} />
      </Fragment>
    );
  });
}
