import { ROWS_PER_PAGE } from '@core/common/limits';
import type { CrosstabResult } from '@core/queries/crosstab';

import { Pager } from '@/components/ui/pager';
import { useIsOffline } from '@/hooks/use-is-offline';

import { isRowCount } from '@core/wording/measure-label';
import { ChartFrame, ChartNotes, getSpokenSummary } from '../../charts/chart-frame';
import { HeatCells } from '../../charts/heat/heat-cells';
import { HeatGrid } from '../../charts/heat/heat-grid';
import { placeCells } from '../../charts/heat/heat-layout';
import { ThumbnailCanvas } from '../../charts/thumbnail-canvas';
import { CrosstabImage } from '../../crosstab/crosstab-export';
import { listNotes } from '../../crosstab/crosstab-notes';
import { CrosstabView } from '../../crosstab/crosstab-view';
import { useCellActions } from '../../crosstab/use-cell-actions';
import { useCrosstabPresenter } from '../../crosstab/use-crosstab-presenter';
import { ThumbnailLayout } from '../../portal/thumbnail-layout';
import type { ResultViewProps, SnapshotViewProps, ThumbnailProps } from '../widget-module';
import { createHeatmapContent, type HeatmapCell, summarizeHeatmap } from './heatmap-content';

/** A tile shows all rows up to `whole`, which the hours of a day fit, and otherwise the first `excerpt`. */
const TILE_ROW_COUNTS = { whole: 24, excerpt: 12 };

function HeatmapChart({ snapshot, title, display, controls }: SnapshotViewProps<CrosstabResult>) {
  const presenter = useCrosstabPresenter(snapshot);
  const { getDrill, listActions } = useCellActions(presenter, snapshot, controls);
  const { widget, result, t, formatters } = presenter;
  const { groupCount } = result;
  const rows = result.rows.slice(
    0,
    display !== 'chart' && groupCount > TILE_ROW_COUNTS.whole ? TILE_ROW_COUNTS.excerpt : undefined,
  );
  const content = createHeatmapContent(presenter, rows);
  const sentence = summarizeHeatmap(presenter);

  function describeMark({ rowEntry, columnEntry }: HeatmapCell) {
    const cell = rowEntry.source && columnEntry.source?.getCell(rowEntry.source);
    return {
      title: t('heatmap.cell', { ns: 'plots', row: rowEntry.name, column: columnEntry.name }),
      valueText: cell?.rowCount
        ? content.metric.formatExact(cell.values[0] ?? null)
        : t('heatmap.noRows', { ns: 'plots' }),
      rows:
        cell?.rowCount && !isRowCount(widget)
          ? [{ label: t('measures.rows'), valueText: formatters.formatCount(cell.rowCount) }]
          : [],
    };
  }

  function getActions({ rowEntry: { source: row }, columnEntry: { source: block } }: HeatmapCell) {
    return row && block
      ? { onDrill: getDrill(row, block), actions: listActions({ row, block, column: presenter.columns[0]! }) }
      : { actions: [] };
  }

  return (
    <ChartFrame sentence={sentence}>
      <HeatGrid
        content={content}
        formatValue={content.metric.formatShort}
        summary={getSpokenSummary(title, sentence)}
        describeMark={describeMark}
        getActions={getActions}
      >
        <ChartNotes
          notes={[
            rows.length < groupCount && t('excerpt', { ns: 'plots', shownCount: rows.length, groupCount }),
            ...listNotes(presenter),
            presenter.blocks.some(({ header }) => header?.other) && t('heatmap.uncolored', { ns: 'plots' }),
          ]}
        />
      </HeatGrid>
    </ChartFrame>
  );
}

export function HeatmapView(props: ResultViewProps<CrosstabResult>) {
  const { groupCount, pageIndex } = props.snapshot.result;
  const isOffline = useIsOffline();
  if (props.display === 'table') return <CrosstabView {...props} />;
  return (
    <>
      <HeatmapChart {...props} />
      {props.display === 'chart' && groupCount > ROWS_PER_PAGE && (
        <Pager
          pageIndex={pageIndex}
          rowCount={groupCount}
          isDisabled={isOffline}
          onPageChange={props.onPageChange}
        />
      )}
    </>
  );
}

export function HeatmapImage(props: SnapshotViewProps<CrosstabResult>) {
  return props.display === 'table-image' ? <CrosstabImage {...props} /> : <HeatmapChart {...props} />;
}

export function HeatmapThumbnail({ widget, result }: ThumbnailProps<CrosstabResult>) {
  const content = createHeatmapContent(
    useCrosstabPresenter({ widget, result }),
    result.rows.slice(0, TILE_ROW_COUNTS.excerpt),
  );
  const { name, formatShort } = content.metric;
  return (
    <ThumbnailLayout
      headline={{
        label: widget.title || name,
        valueText: formatShort(result.total.values[0] ?? null),
        change: null,
      }}
      rowCount={result.rowCount}
    >
      <ThumbnailCanvas
        renderMarks={(size) => <HeatCells cells={placeCells(content, { x: 0, y: 0, ...size })} />}
      />
    </ThumbnailLayout>
  );
}
