import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/ui/error-state';
import { Spinner } from '@/components/ui/spinner';

import type { WidgetRead } from '../hooks/use-widget-read';
import type { WidgetControls, WidgetSnapshot } from '../widget-actions';
import { WIDGET_CATALOG } from '../widget-catalog';
import { ChartView, type WidgetDisplay } from '../widgets/chart-view';
import { TableView } from '../widgets/table-view';
import { TimeControls } from './time-controls';
import { MissingResult, NoRows, NoValues, RefreshFailure } from './widget-states';

interface WidgetBodyProps {
  read: WidgetRead;
  display: WidgetDisplay;
  controls: WidgetControls | undefined;
}

function ResultView({ read, snapshot, display, controls }: WidgetBodyProps & { snapshot: WidgetSnapshot }) {
  const { table, rowCount, total, groups } = snapshot.result;
  if (rowCount === 0) return <NoRows snapshot={snapshot} onClearFilters={controls?.clearFilters} />;
  if (table) {
    const openFullScreen = controls?.openFullScreen;
    const onOpen = openFullScreen && (() => openFullScreen('table'));
    return (
      <TableView
        read={read}
        page={table}
        rowCount={rowCount}
        isFullScreen={display !== 'tile'}
        onOpen={onOpen}
      />
    );
  }
  const isAllBlank = total === null && groups.every((group) => group.value === null || group.rowCount === 0);
  if (isAllBlank) return <NoValues snapshot={snapshot} />;
  return <ChartView snapshot={snapshot} display={display} controls={controls} />;
}

/** A widget's result, or the state that stands in for it. */
export function WidgetBody(props: WidgetBodyProps) {
  const { read, display, controls } = props;
  const { snapshot, isStale } = read;
  if (!snapshot) {
    return (
      <View
        style={[
          styles.grow,
          read.status === 'loading' && { minHeight: WIDGET_CATALOG[read.widget.type].typicalHeight },
        ]}
      >
        <MissingResult read={read} />
      </View>
    );
  }

  const { timeline, rowCount } = snapshot.result;
  const sizeStyle = display === 'table' ? styles.fill : styles.grow;
  return (
    <>
      <View aria-busy={isStale} style={sizeStyle}>
        <View style={[sizeStyle, isStale && styles.stale]}>
          <ErrorBoundary fallback={<ErrorState isCompact />} resetKeys={[snapshot]}>
            <ResultView {...props} snapshot={snapshot} />
          </ErrorBoundary>
        </View>
        {isStale && <Spinner style={StyleSheet.absoluteFill} />}
      </View>
      {read.error && <RefreshFailure read={read} />}
      {timeline && rowCount > 0 && controls && (
        <TimeControls read={read} timeline={timeline} onGrainChange={controls.setGrain} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  // A table scrolls inside the space that it is given.
  fill: { flex: 1 },
  stale: { opacity: 0.35, pointerEvents: 'none' },
});
