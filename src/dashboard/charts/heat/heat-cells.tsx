import { flatGroup } from 'd3-array';
import { Path } from 'react-native-svg';

import { useTheme } from '@/theme/use-theme';

import { toBoxPath } from '../boxes';
import type { PlacedCell } from './heat-layout';
import { getStepColors } from './heat-scale';

const CORNER_RADIUS = 3;

/** A partial period has a dashed outline, as its column has in a bar chart. */
export function HeatCells({ cells }: { cells: readonly PlacedCell[] }) {
  const theme = useTheme();
  return flatGroup(
    cells,
    ({ step }) => step,
    ({ isPartial = false }) => isPartial,
  ).map(([step, isPartial, members]) => (
    <Path
      key={`${step}-${isPartial}`}
      d={toBoxPath(
        members.map(({ box }) => box),
        CORNER_RADIUS,
      )}
      fill={getStepColors(step, theme).fill}
      {...(isPartial && { stroke: theme.colors.borderStrong, strokeDasharray: '2 2' })}
    />
  ));
}
