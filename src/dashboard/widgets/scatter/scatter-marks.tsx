import { groups } from 'd3-array';
import { Line, Path } from 'react-native-svg';

import { type AccentName, applyOpacity } from '@/theme/themes';
import { useTheme } from '@/theme/use-theme';

import { toBoxPath } from '../../charts/boxes';
import { PointMark } from '../../charts/marks';
import type { PlacedCloud } from './scatter-layout';

const BIN_OPACITIES = [0.25, 0.4, 0.55, 0.7, 0.85, 1];
const POINT_OPACITY = 0.65;

interface ScatterMarksProps {
  cloud: PlacedCloud;
  accent: AccentName;
  pointSize: number;
}

/** Outliers are amber, as unusual periods are on a line. */
export function ScatterMarks({ cloud: { points, bins, fitLine }, accent, pointSize }: ScatterMarksProps) {
  const { colors, accents } = useTheme();
  const color = accents[accent].base;
  return (
    <>
      {groups(bins, ({ density }) => BIN_OPACITIES[Math.ceil(density * BIN_OPACITIES.length) - 1]!).map(
        ([opacity, members]) => (
          <Path
            key={opacity}
            d={toBoxPath(
              members.map(({ box }) => box),
              2,
            )}
            fill={applyOpacity(color, opacity)}
          />
        ),
      )}
      {[...points]
        .reverse()
        .map(({ position, isOutlier }, index) =>
          isOutlier ? (
            <PointMark
              key={index}
              {...position}
              size={pointSize + 1}
              fill={colors.warning}
              outline={colors.card}
            />
          ) : (
            <PointMark key={index} {...position} size={pointSize} fill={applyOpacity(color, POINT_OPACITY)} />
          ),
        )}
      {fitLine && (
        <Line
          testID="fit-line"
          x1={fitLine[0].x}
          y1={fitLine[0].y}
          x2={fitLine[1].x}
          y2={fitLine[1].y}
          stroke={colors.text}
          strokeWidth={1.25}
          strokeDasharray="4 4"
        />
      )}
    </>
  );
}
