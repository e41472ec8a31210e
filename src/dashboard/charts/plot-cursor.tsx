import { View } from 'react-native';

import { getGroupKey } from '@core/queries/group-key';
import type { Group } from '@core/queries/results';

import { radius } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import type { ValueDetails } from '../details/value-details';
import { ChartCursor } from './chart-cursor';
import type { ChartSeries } from './chart-series';
import { findNearestIndex, getX, getY, type PlotFrame } from './plot-layout';

/** `frame` is given for a line that has a scale of its own. */
type CursorLine = ChartSeries & { frame?: PlotFrame };

export interface PlotInteraction {
  /** The groups on the axis. */
  groups: readonly Group[];
  /** What a screen reader says for the whole chart. */
  summary: string;
  getDetails: (group: Group) => ValueDetails;
  /** The cursor marks its point on each of these. */
  lines: readonly CursorLine[];
  onLongPress?: (group: Group) => void;
}

const POINT_SIZE = 12;

export function PlotCursor({
  frame,
  groups,
  summary,
  getDetails,
  lines,
  onLongPress,
}: PlotInteraction & { frame: PlotFrame }) {
  const styles = useStyles();
  const { top, bottom } = frame.padding;

  const listPoints = (index: number) =>
    lines.flatMap(({ key, color, values, frame: lineFrame = frame }) => {
      const value = values[index];
      return typeof value === 'number' ? [{ key, color, y: getY(lineFrame, value) }] : [];
    });

  const renderHighlight = (index: number) => (
    <>
      <View
        style={[styles.line, { left: getX(frame, index) - 0.5, top, height: frame.height - top - bottom }]}
      />
      {listPoints(index).map(({ key, color, y }) => (
        <View
          key={key}
          style={[styles.point, { left: getX(frame, index), top: y, backgroundColor: color }]}
        />
      ))}
    </>
  );

  return (
    <ChartCursor
      // A selection outlives new values, but not new points.
      key={groups.map(getGroupKey).join()}
      size={frame}
      markCount={groups.length}
      summary={summary}
      firstIndex={groups.length - 1}
      findIndex={({ x }) => findNearestIndex(frame, x)}
      getDetails={(index) => getDetails(groups[index]!)}
      getCursor={(index) => ({ x: getX(frame, index), pointYs: listPoints(index).map(({ y }) => y) })}
      renderHighlight={renderHighlight}
      onLongPress={onLongPress && ((index) => onLongPress(groups[index]!))}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { position: 'absolute', width: 1, backgroundColor: colors.borderStrong, pointerEvents: 'none' },
  point: {
    position: 'absolute',
    width: POINT_SIZE,
    height: POINT_SIZE,
    margin: -POINT_SIZE / 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    pointerEvents: 'none',
  },
}));
