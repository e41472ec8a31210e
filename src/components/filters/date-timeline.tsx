import IconZoomIn from '@tabler/icons-react-native/IconZoomIn';
import IconZoomOut from '@tabler/icons-react-native/IconZoomOut';
import { sum } from 'd3-array';
import { createContext, startTransition, use, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { DateFacet, FacetTimeline, TimelineZoom } from '@core/api/facets';
import { isDateRangeFilter, resolveDateBounds } from '@core/queries/date-filters';
import { formatIsoDate } from '@core/time/calendar';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useWorkspace } from '@/contexts/workspace-context';
import { useFilterDescriber } from '@/hooks/use-filter-description';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useFormatters } from '@/i18n/use-formatters';
import { playHaptic } from '@/lib/haptics';
import { PinnedFontScale } from '@/theme/font-scale';
import { spacing } from '@/theme/tokens';

import { createRangeSelection, isValidSelection, type SelectionProps } from './selections';
import { TIMELINE_HEIGHT, TimelineBars } from './timeline-bars';
import { CountsKnownContext } from './use-count-labels';
import { FacetMetricContext } from './use-figure-labels';
import { getShownNumber } from './value-rows';

/** A drag picks a range if it travels this far sideways first, and scrolls the sheet if it does so vertically. */
const DRAG_THRESHOLD = 8;

type IndexRange = readonly [number, number];

export const TimelineZoomContext = createContext<{
  zoom: TimelineZoom | undefined;
  setZoom: (zoom: TimelineZoom | undefined) => void;
} | null>(null);

/** Where a drag began. A shared value is written asynchronously, so it could return the previous drag's start. */
function createDragAnchor() {
  let anchorX = 0;
  return {
    get: () => anchorX,
    set: (x: number) => {
      anchorX = x;
    },
  };
}

/** The gestures that pick one or several of `count` equal slots across `width`, and the slots under a drag. */
function useRangeGesture(width: number, count: number, onPick: (indexes: IndexRange) => void) {
  const [anchorX] = useState(createDragAnchor);
  const [draggedIndexes, setDraggedIndexes] = useState<IndexRange | null>(null);

  // A new gesture object would reconfigure the native handlers at every step of a drag.
  const gesture = useMemo(() => {
    const getIndex = (x: number) => Math.max(0, Math.min(count - 1, Math.floor((x / width) * count)));
    const getIndexes = (x: number, otherX: number): IndexRange => [
      getIndex(Math.min(x, otherX)),
      getIndex(Math.max(x, otherX)),
    ];
    return Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onBegin(({ x }) => anchorX.set(x))
        .onUpdate(({ x }) => {
          const indexes = getIndexes(x, anchorX.get());
          setDraggedIndexes((current) => (current?.join() === indexes.join() ? current : indexes));
        })
        .onEnd(({ x }, isCompleted) => {
          if (isCompleted) startTransition(() => onPick(getIndexes(x, anchorX.get())));
        })
        .onFinalize(() => startTransition(() => setDraggedIndexes(null))),
      Gesture.Tap()
        .runOnJS(true)
        .maxDistance(DRAG_THRESHOLD)
        .onStart(({ x }) => onPick(getIndexes(x, x))),
    );
  }, [anchorX, width, count, onPick]);

  return { gesture, draggedIndexes };
}

interface TimelinePlotProps {
  timeline: FacetTimeline;
  selectedIndexes: IndexRange | null;
  onPick: (indexes: IndexRange) => void;
}

/** Holds the state of a drag, so that nothing else is redrawn until the finger lifts. */
function TimelinePlot({ timeline: { grain, periods }, selectedIndexes, onPick }: TimelinePlotProps) {
  const { t } = useTranslation(['sheet', 'common']);
  const { formatCompact, formatDate, formatPeriod } = useFormatters();
  const { describeMetric, describeDateBounds } = useFilterDescriber();
  const today = formatIsoDate(useWorkspace().calendar.today);
  const areFiguresKnown = use(CountsKnownContext);
  const facetMetric = use(FacetMetricContext);
  const metric = periods[0]?.metricValue === undefined ? undefined : facetMetric;
  const { width, layoutProps } = useLayoutSize();
  const { gesture, draggedIndexes } = useRangeGesture(width, periods.length, onPick);

  /** A total is given only where it follows from the periods' own figures. */
  function describeRange([first, last]: IndexRange): string {
    const dates = describeDateBounds({ from: periods[first]?.from ?? null, to: periods[last]?.to ?? null });
    if (!areFiguresKnown || metric?.isAdditive === false) return dates;
    const total = sum(periods.slice(first, last + 1), getShownNumber);
    const figure = metric
      ? formatCompact(total, metric.reference.format)
      : t('common:rowCount', { count: total });
    return `${dates} · ${figure}`;
  }

  const title = t(`timeline.${grain}`, {
    metric: metric ? describeMetric(metric.reference) : t('figures.rows'),
  });
  return (
    <View style={styles.plot}>
      <Text
        variant="caption"
        tone={draggedIndexes ? 'brand' : 'muted'}
        weight={draggedIndexes ? 'semibold' : undefined}
        numberOfLines={1}
      >
        {draggedIndexes ? describeRange(draggedIndexes) : t('timeline.hint', { title })}
      </Text>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View accessible role="img" aria-label={title} collapsable={false}>
          <View {...layoutProps} style={styles.bars}>
            <TimelineBars
              width={width}
              values={periods.map((period) => (areFiguresKnown ? getShownNumber(period) : 0))}
              selectedIndexes={draggedIndexes ?? selectedIndexes}
              firstOpenIndex={periods.filter(({ to }) => to < today).length}
            />
          </View>
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.axis}>
        {[periods[0]!.from, periods.at(-1)!.to].map((date, index) => (
          <Text key={index} variant="micro" tone="muted">
            {grain === 'day' || grain === 'week' ? formatDate(date) : formatPeriod(date, 'month', 'long')}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** The metric, or the row count, over time. A drag across it picks a range, and a tap one period. */
export function DateTimeline({ facet, selection, onChange }: SelectionProps & { facet: DateFacet }) {
  const { t } = useTranslation('sheet');
  const { calendar } = useWorkspace();
  const { zoom, setZoom } = use(TimelineZoomContext) ?? {};
  const { timeline, name: field } = facet;
  const periods = timeline?.periods ?? [];
  const isZoomed = zoom?.field === field;

  const isRange = selection && isDateRangeFilter(selection) && isValidSelection(selection);
  const bounds = isRange ? resolveDateBounds(selection, calendar) : null;
  const selectedPeriods = periods.filter(
    ({ from, to }) => bounds && (bounds.from ?? to) <= to && from <= (bounds.to ?? from),
  );
  const [first, last] = [selectedPeriods[0], selectedPeriods.at(-1)];
  const canZoomIn = timeline?.canZoom && selectedPeriods.length < periods.length;

  function pickRange([firstIndex, lastIndex]: IndexRange) {
    playHaptic('selection');
    onChange(createRangeSelection(facet, periods[firstIndex]!.from, periods[lastIndex]!.to));
  }

  if (periods.length < 2 && !isZoomed) return null;
  return (
    <PinnedFontScale>
      <View style={styles.container}>
        {timeline && (
          <TimelinePlot
            timeline={timeline}
            selectedIndexes={first && last ? [periods.indexOf(first), periods.indexOf(last)] : null}
            onPick={pickRange}
          />
        )}
        {isZoomed ? (
          <IconButton
            icon={IconZoomOut}
            label={t('timeline.zoomOut')}
            onPress={() => setZoom?.(undefined)}
            style={styles.zoom}
          />
        ) : (
          timeline?.canZoom && (
            <IconButton
              icon={IconZoomIn}
              label={t('timeline.zoomIn')}
              isDisabled={!first || !canZoomIn}
              onPress={() => setZoom?.(first && last && { field, from: first.from, to: last.to })}
              style={styles.zoom}
            />
          )
        )}
      </View>
    </PinnedFontScale>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xs },
  plot: { flex: 1, gap: spacing.xxs },
  bars: { height: TIMELINE_HEIGHT, pointerEvents: 'none' },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  zoom: { marginRight: -spacing.md },
});
