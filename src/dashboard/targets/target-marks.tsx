import { useState } from 'react';
import { Path } from 'react-native-svg';

import { toPoints } from '@/utils/points';

import { useTheme } from '@/theme/use-theme';

import { getSeriesLayout } from '@core/wording/series-layout';
import { getTargetNoun } from '@core/wording/target-wording';
import type { WidgetPresenter } from '@core/wording/widget-presenter';
import type { ChartMark } from '../charts/chart-props';
import { getStepWidth, getX, getY, type PlotFrame } from '../charts/plot-layout';
import { getAxisGroups } from '../groups';

const LINE_DASH = '5 2';
/** A tick is a little wider than its column. */
const TICK_FILL_RATIO = 0.86;
const MAX_TICK_WIDTH = 54;

/** The groups' targets as one legend item, or none where no mark of the chart could be held against them. */
export function useTargetLines(presenter: WidgetPresenter, mark: ChartMark) {
  const { widget, result } = presenter;
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(true);
  const values = getAxisGroups(result).map(({ target }) =>
    target?.actual === undefined ? (target?.value ?? null) : null,
  );
  const showsTotals = !result.split || (mark === 'bar' && getSeriesLayout(widget) === 'stacked');
  const line = {
    key: 'target',
    label: getTargetNoun(presenter),
    color: colors.text,
    dash: mark === 'line' ? LINE_DASH : undefined,
    values,
    isVisible,
  };
  return {
    targetLines: showsTotals && toPoints(values).length > 0 ? [line] : [],
    toggleTarget: () => setIsVisible(!isVisible),
  };
}

type TargetLine = ReturnType<typeof useTargetLines>['targetLines'][number];

/** A tick across each column, or a dashed line. A target without a neighbour is a tick on a line too. */
export function TargetMarks({
  frame,
  line: { values, color, dash },
}: {
  frame: PlotFrame;
  line: TargetLine;
}) {
  const tickWidth = Math.min(getStepWidth(frame) * TICK_FILL_RATIO, MAX_TICK_WIDTH);
  const isJoined = (index: number) => dash !== undefined && typeof values[index] === 'number';
  const commands = values.map((value, index) => {
    if (value === null) return '';
    const [x, y] = [getX(frame, index), getY(frame, value)];
    if (isJoined(index - 1)) return `L${x} ${y}`;
    return isJoined(index + 1) ? `M${x} ${y}` : `M${x - tickWidth / 2} ${y}h${tickWidth}`;
  });
  return (
    <Path
      testID="target-marks"
      d={commands.join('')}
      fill="none"
      stroke={color}
      strokeWidth={dash ? 1.5 : 2}
      strokeDasharray={dash}
    />
  );
}
