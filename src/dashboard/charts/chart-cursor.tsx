import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDebouncedCallback } from 'use-debounce';

import { playHaptic } from '@/lib/haptics';
import type { Size } from '@/lib/size';

import { prefetchActions, type ValueDetails } from '../details/value-details';
import { HOLD_DURATION_MS } from './drill-target';
import type { Position } from './plot-layout';
import { PlotTooltip } from './plot-tooltip';
import type { Cursor } from './tooltip-position';

export interface ChartCursorProps {
  size: Size;
  markCount: number;
  /** What a screen reader says for the whole chart. */
  summary: string;
  /** The mark that a screen reader reaches first. */
  firstIndex: number;
  findIndex: (position: Position) => number;
  getDetails: (index: number) => ValueDetails;
  getCursor: (index: number) => Cursor;
  renderHighlight: (index: number) => ReactNode;
  onLongPress?: (index: number) => void;
}

/** A drag scrubs if it travels this far sideways first, and scrolls the page if it does so vertically. */
const DRAG_THRESHOLD = 8;
const LONG_PRESS_MS = 450;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The index of a mark that is highlighted while none is selected. It gets no tooltip, which would cover the chart. */
export const InitialMarkContext = createContext<number | null>(null);

/** All that the tooltip shows, in reading order. */
function getSpokenDetails({ title, valueText, note, rows }: ValueDetails): string {
  const rowTexts = rows.map((row) => `${row.label}: ${row.valueText ?? row.change?.signedText ?? ''}`);
  return [`${title}: ${valueText}`, note, ...rowTexts].filter(Boolean).join('. ');
}

/** Selects one mark of a canvas by tap, drag or screen reader, and shows its tooltip. */
export function ChartCursor({
  size,
  markCount,
  summary,
  firstIndex,
  findIndex,
  getDetails,
  getCursor,
  renderHighlight,
  onLongPress,
}: ChartCursorProps) {
  const initialIndex = use(InitialMarkContext);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const index = selectedIndex ?? initialIndex;
  const [isScrubbing, setIsScrubbing] = useState(false);

  useEffect(() => {
    if (selectedIndex !== null) playHaptic('selection');
  }, [selectedIndex]);

  const reportHold = useDebouncedCallback(
    (position: Position) => prefetchActions(getDetails(findIndex(position)).actions),
    HOLD_DURATION_MS,
  );

  // A new gesture object would reconfigure the native handlers at every point of a scrub.
  const gesture = useMemo(() => {
    const selectNearest = (position: Position) => setSelectedIndex(findIndex(position));
    return Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        // Two fingers zoom.
        .maxPointers(1)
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
        .onBegin(({ x, y }) => reportHold({ x, y }))
        .onStart((event) => onLongPress?.(findIndex(event)))
        .onFinalize(() => reportHold.cancel()),
      Gesture.Tap()
        .runOnJS(true)
        .maxDistance(DRAG_THRESHOLD)
        .onStart((event) => {
          const tappedIndex = findIndex(event);
          setSelectedIndex((currentIndex) => (currentIndex === tappedIndex ? null : tappedIndex));
        }),
    );
  }, [findIndex, onLongPress, reportHold]);

  function stepSelection({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    setSelectedIndex(index === null ? firstIndex : Math.min(Math.max(index + step, 0), markCount - 1));
  }

  const selection = index !== null && index < markCount ? { index, details: getDetails(index) } : null;

  return (
    <View style={styles.overlay}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          // `role="slider"` does not set the iOS trait that lets VoiceOver step through the points.
          accessibilityRole="adjustable"
          aria-label={summary}
          aria-valuemin={0}
          aria-valuemax={markCount}
          aria-valuenow={selection ? selection.index + 1 : 0}
          aria-valuetext={selection ? getSpokenDetails(selection.details) : undefined}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={stepSelection}
          style={{ height: size.height }}
        />
      </GestureDetector>
      {selection && renderHighlight(selection.index)}
      {selection && selectedIndex !== null && (
        <PlotTooltip
          details={selection.details}
          cursor={getCursor(selection.index)}
          frame={size}
          hasActions={!isScrubbing}
          onClose={() => setSelectedIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' } });
