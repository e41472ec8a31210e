import { memo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import type { WidgetResult } from '@core/queries/results';

import { ResultCaption } from '@/components/captions/result-caption';
import { ErrorState } from '@/components/ui/error-state';
import { Spinner } from '@/components/ui/spinner';

import { isChartResult } from '../groups';
import type { WidgetRead } from '../hooks/use-widget-read';
import { useWidgetTitle } from '../hooks/use-widget-title';
import type { WidgetControls } from '../widget-actions';
import type { ResultViewProps, WidgetDisplay } from '../widgets/widget-module';
import { getQueryModule, WIDGET_MODULES } from '../widgets/widget-modules';
import { TimeControls } from './time-controls';
import { MissingResult, NoRows, RefreshFailure } from './widget-states';
import { WindowCaption } from './window-caption';

interface WidgetBodyProps {
  read: WidgetRead;
  display: WidgetDisplay;
  controls: WidgetControls | undefined;
}

/** Memoised, since dimming a stale tile must not redraw it. */
const ResultView = memo(function ResultView(props: Omit<ResultViewProps<WidgetResult>, 'title' | 'accent'>) {
  const { snapshot, controls } = props;
  const title = useWidgetTitle()(snapshot.widget);
  if (snapshot.result.rowCount === 0) {
    return <NoRows snapshot={snapshot} onClearFilters={controls?.clearFilters} />;
  }
  const widgetModule = getQueryModule(snapshot.widget);
  return (
    <>
      {!widgetModule.namesWindow && <WindowCaption result={snapshot.result} />}
      <widgetModule.View {...props} title={title} accent={widgetModule.accent} />
    </>
  );
});

/** A widget's result, or the state that stands in for it. */
export function WidgetBody({ read, display, controls }: WidgetBodyProps) {
  const { snapshot, isStale, freshness } = read;
  if (!snapshot) {
    return (
      <View
        style={[
          styles.grow,
          read.status === 'loading' && { minHeight: WIDGET_MODULES[read.widget.type].typicalHeight },
        ]}
      >
        <MissingResult read={read} />
      </View>
    );
  }

  const { result } = snapshot;
  const timeline = result.rowCount > 0 && isChartResult(result) && result.timeline;
  const isRenewing = freshness === 'renewing';
  const sizeStyle = display === 'table' ? styles.fill : styles.grow;
  return (
    <>
      <View aria-busy={isStale || isRenewing} style={sizeStyle}>
        <View style={[sizeStyle, isRenewing && styles.renewing, isStale && styles.stale]}>
          <ErrorBoundary fallback={<ErrorState isCompact />} resetKeys={[snapshot]}>
            <ResultView
              snapshot={snapshot}
              display={display}
              controls={controls}
              onPageChange={read.setPageIndex}
              onRowSortChange={read.setRowSort}
              onGroupSortChange={read.setGroupSort}
            />
          </ErrorBoundary>
        </View>
        {isStale && <Spinner style={StyleSheet.absoluteFill} />}
      </View>
      <ResultCaption result={result} variant="tile" freshness={freshness} />
      {read.error && <RefreshFailure read={read} />}
      {timeline && controls && (
        <TimeControls read={read} timeline={timeline} onGrainChange={controls.setGrain} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  // A table scrolls inside the space that it is given.
  fill: { flex: 1 },
  renewing: { opacity: 0.5 },
  stale: { opacity: 0.35, pointerEvents: 'none' },
});
