import { useEffect, useMemo, useState } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Group } from '@core/queries/results';

import { playHaptic } from '@/lib/haptics';
import { radius } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import type { ValueDetails } from '../details/value-details';
import type { ChartSeries } from './chart-series';
import { findNearestIndex, getX, getY, type PlotFrame } from './plot-layout';
import { PlotTooltip } from './plot-tooltip';

export interface PlotInteraction {
  /** The groups on the axis. */
  groups: readonly Group[];
  /** What a screen reader says for the whole chart. */
  summary: string;
  getDetails: (group: Group) => ValueDetails;
  /** The cursor marks its point on each of these. */
  lines: readonly ChartSeries[];
  onLongPress?: (group: Group) => void;
}

/** A drag scrubs if it travels this far sideways first, and scrolls the page if it does so vertically. */
const DRAG_THRESHOLD = 8;
const LONG_PRESS_MS = 450;
const POINT_SIZE = 12;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function listPoints(frame: PlotFrame, lines: readonly ChartSeries[], index: number) {
  return lines.flatMap(({ key, color, values }) => {
    const value = values[index];
    return typeof value === 'number' ? [{ key, color, y: getY(frame, value) }] : [];
  });
}

export function PlotCursor({
  frame,
  groups,
  summary,
  getDetails,
  lines,
  onLongPress,
}: PlotInteraction & { frame: PlotFrame }) {
  const styles = useStyles();
  const [index, setIndex] = useState<number | null>(null);
  const [isScrubbing, setIsScrubbing] = useState(false);

  useEffect(() => {
    if (index !== null) playHaptic('selection');
  }, [index]);

  // A new gesture object would reconfigure the native handlers at every point of a scrub.
  const gesture = useMemo(() => {
    const selectNearest = ({ x }: { x: number }) => setIndex(findNearestIndex(frame, x));
    return Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onStart((event) => {
          setIsScrubbing(true);
          selectNearest(event);
        })
        .onUpdate(selectNearest)
        .onFinalize(() => setIsScrubbing(false))
        .withTestId('scrub'),
      Gesture.LongPress()
        .runOnJS(true)
        .enabled(onLongPress !== undefined)
        .minDuration(LONG_PRESS_MS)
        .onStart(({ x }) => {
          const group = groups[findNearestIndex(frame, x)];
          if (group) onLongPress?.(group);
        }),
      Gesture.Tap()
        .runOnJS(true)
        .maxDistance(DRAG_THRESHOLD)
        .onStart(({ x }) => {
          const tappedIndex = findNearestIndex(frame, x);
          setIndex((currentIndex) => (currentIndex === tappedIndex ? null : tappedIndex));
        }),
    );
  }, [frame, groups, onLongPress]);

  function stepSelection({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    setIndex(index === null ? groups.length - 1 : Math.min(Math.max(index + step, 0), groups.length - 1));
  }

  const selectedGroup = index === null ? undefined : groups[index];
  const selection =
    index !== null && selectedGroup
      ? { x: getX(frame, index), points: listPoints(frame, lines, index), details: getDetails(selectedGroup) }
      : null;
  const { top, bottom } = frame.padding;

  return (
    <View style={styles.overlay}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          // `role="slider"` does not set the iOS trait that lets VoiceOver step through the points.
          accessibilityRole="adjustable"
          aria-label={summary}
          aria-valuemin={0}
          aria-valuemax={groups.length}
          aria-valuenow={index === null ? 0 : index + 1}
          aria-valuetext={
            selection ? `${selection.details.title}: ${selection.details.valueText}` : undefined
          }
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={stepSelection}
          style={{ height: frame.height }}
        />
      </GestureDetector>
      {selection && (
        <>
          <View
            style={[styles.line, { left: selection.x - 0.5, top, height: frame.height - top - bottom }]}
          />
          {selection.points.map(({ key, color, y }) => (
            <View key={key} style={[styles.point, { left: selection.x, top: y, backgroundColor: color }]} />
          ))}
          <PlotTooltip
            details={selection.details}
            cursor={{ x: selection.x, pointYs: selection.points.map(({ y }) => y) }}
            frame={frame}
            hasActions={!isScrubbing}
            onClose={() => setIndex(null)}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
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
