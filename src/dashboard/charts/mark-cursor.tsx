import { View } from 'react-native';

import { createThemedStyles } from '@/theme/use-theme';

import type { ValueDetails } from '../details/value-details';
import type { MarkActions } from '../hooks/use-mark-actions';
import { type Box, findNearestBox } from './boxes';
import { ChartCursor, type ChartCursorProps } from './chart-cursor';

interface CursorMark {
  /** A touch selects the mark whose box is nearest. */
  box: Box;
  /** Of a point: the circle to draw around it, in place of an outline of `box`. */
  ring?: Box;
}

export interface MarkInteraction<Mark> {
  summary: string;
  describeMark: (mark: Mark) => Omit<ValueDetails, 'actions'>;
  getActions: (mark: Mark) => MarkActions;
}

interface MarkCursorProps<Mark> extends MarkInteraction<Mark>, Pick<ChartCursorProps, 'size'> {
  /** In a screen reader's order. */
  marks: readonly Mark[];
}

/** The cursor of a chart whose marks spread in both directions. */
export function MarkCursor<Mark extends CursorMark>({
  marks,
  describeMark,
  getActions,
  ...cursorProps
}: MarkCursorProps<Mark>) {
  const styles = useStyles();
  const getOutline = (index: number) => marks[index]!.ring ?? marks[index]!.box;

  function getCursor(index: number) {
    const { x, y, width, height } = getOutline(index);
    return { x: x + width / 2, pointYs: [y + height / 2], isAnchored: true };
  }

  function renderHighlight(index: number) {
    const { x: left, y: top, width, height } = getOutline(index);
    return (
      <View
        style={[styles.outline, { left, top, width, height }, marks[index]!.ring && { borderRadius: width }]}
      />
    );
  }

  if (marks.length === 0) return null;
  return (
    <ChartCursor
      {...cursorProps}
      // After a drill-down, the selected index would stand for another mark.
      key={`${marks.length}:${cursorProps.summary}`}
      markCount={marks.length}
      firstIndex={0}
      findIndex={(position) =>
        findNearestBox(
          marks.map(({ box }) => box),
          position,
        )
      }
      getDetails={(index) => ({ ...describeMark(marks[index]!), actions: getActions(marks[index]!).actions })}
      getCursor={getCursor}
      renderHighlight={renderHighlight}
      onLongPress={(index) => getActions(marks[index]!).onDrill?.()}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  outline: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: 3,
    borderColor: colors.text,
    pointerEvents: 'none',
  },
}));
