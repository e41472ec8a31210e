import IconCircleOff from '@tabler/icons-react-native/IconCircleOff';

import { ROWS_PER_PAGE } from '@core/common/limits';
import type { ScatterResult } from '@core/queries/scatter';

import { EmptyState } from '@/components/ui/empty-state';
import type { Size } from '@/lib/size';

import { createCenteredBox } from '../../charts/boxes';
import { CanvasLabels } from '../../charts/canvas-labels';
import { ChartCanvas } from '../../charts/chart-canvas';
import { ChartFrame, ChartNotes, getSpokenSummary } from '../../charts/chart-frame';
import { ChartTable, isTableDisplay } from '../../charts/chart-table';
import { MarkCursor } from '../../charts/mark-cursor';
import { PlotAxes } from '../../charts/plot-axes';
import { ThumbnailCanvas } from '../../charts/thumbnail-canvas';
import { createValueAxis } from '../../charts/value-axis';
import { useIsPhoneLandscape } from '../../components/rotate-button';
import { useMarkActions } from '../../hooks/use-mark-actions';
import { useWording } from '../../hooks/use-wording';
import { ThumbnailLayout } from '../../portal/thumbnail-layout';
import type { SnapshotViewProps, ThumbnailProps } from '../widget-module';
import { layOutScatter, listCoordinates, placeCloud, type ScatterLayout } from './scatter-layout';
import { ScatterMarks } from './scatter-marks';
import { createScatterPresenter } from './scatter-presenter';

const PLOT_HEIGHTS = { portrait: 250, landscape: 190 };
const POINT_SIZES = { few: 4.5, many: 3, thumbnail: 2 };
const MAX_FEW_POINTS = 60;
const RING_SIZE = 16;

export function ScatterView({
  snapshot,
  title,
  accent,
  display,
  controls,
}: SnapshotViewProps<ScatterResult>) {
  const { widget, result } = snapshot;
  const wording = useWording();
  const { t } = wording;
  const presenter = createScatterPresenter(widget, result, wording);
  const getActions = useMarkActions(snapshot, controls);
  const plotHeight = PLOT_HEIGHTS[useIsPhoneLandscape() ? 'landscape' : 'portrait'];

  if (result.groupCount === 0) {
    return (
      <EmptyState
        isCompact
        tone="neutral"
        icon={IconCircleOff}
        title={t('states.noValues')}
        message={t('scatter.omitted', { ns: 'plots', omittedCount: result.omittedCount })}
      />
    );
  }
  if (isTableDisplay(display)) {
    const { columns, rows: allRows } = presenter.getTable();
    const rows = display === 'table' ? allRows : allRows.slice(0, ROWS_PER_PAGE);
    return (
      <>
        <ChartTable display={display} table={{ columns, rows }} />
        <ChartNotes
          notes={[
            rows.length < allRows.length &&
              t('excerpt', { ns: 'plots', shownCount: rows.length, groupCount: allRows.length }),
          ]}
        />
      </>
    );
  }

  const renderCursor = ({ points, bins, size }: ScatterLayout & { size: Size }) => (
    <MarkCursor
      size={size}
      summary={getSpokenSummary(title, presenter.sentence)}
      marks={[
        ...points.map(({ point, position }) => ({
          point,
          box: createCenteredBox(position, 0),
          ring: createCenteredBox(position, RING_SIZE),
        })),
        ...bins,
      ]}
      describeMark={(mark) =>
        'bin' in mark ? presenter.describeBin(mark.bin) : presenter.describePoint(mark.point)
      }
      getActions={(mark) =>
        getActions('bin' in mark ? presenter.selectBin(mark.bin) : presenter.selectPoint(mark.point))
      }
    />
  );

  return (
    <ChartFrame sentence={presenter.sentence}>
      <ChartCanvas
        minHeight={plotHeight}
        createLayout={(size) => ({ ...layOutScatter(result, presenter, size), size })}
        renderAxes={(layout) => <PlotAxes layout={layout} />}
        renderMarks={(layout) => (
          <>
            <ScatterMarks
              cloud={layout}
              accent={accent}
              pointSize={POINT_SIZES[result.groupCount > MAX_FEW_POINTS ? 'many' : 'few']}
            />
            <CanvasLabels labels={layout.labels} fontSize={layout.fontSize} />
          </>
        )}
        renderCursor={renderCursor}
      >
        <ChartNotes notes={presenter.notes} />
      </ChartCanvas>
    </ChartFrame>
  );
}

export function ScatterThumbnail({ widget, result, accent }: ThumbnailProps<ScatterResult>) {
  const { y } = createScatterPresenter(widget, result, useWording());
  const getDomain = (axis: 'x' | 'y') => createValueAxis(listCoordinates(result, axis), false, 10).domain;
  const frame = {
    padding: { top: 4, right: 4, bottom: 4, left: 4 },
    domain: { x: getDomain('x'), y: getDomain('y') },
  };
  return (
    <ThumbnailLayout
      headline={{ label: y.name, valueText: y.formatShort(result.totals[1]), change: null }}
      rowCount={result.rowCount}
    >
      <ThumbnailCanvas
        renderMarks={(size) => (
          <ScatterMarks
            cloud={placeCloud(result, { ...frame, ...size })}
            accent={accent}
            pointSize={POINT_SIZES.thumbnail}
          />
        )}
      />
    </ThumbnailLayout>
  );
}
