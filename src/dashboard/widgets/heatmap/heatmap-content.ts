import { sort } from 'd3-array';

import type { CrosstabRow } from '@core/queries/crosstab';
import { listWidgetMeasures } from '@core/widgets/widget-measures';
import type { Sentence } from '@core/wording/sentence';

import { createMetricPresenter, type MetricPresenter } from '@core/wording/metric-presenter';
import type { HeatCell, HeatContent } from '../../charts/heat/heat-layout';
import type { Block, CrosstabPresenter } from '../../crosstab/crosstab-presenter';
import { type AxisEntry, createHeatAxis, HOURS_PER_DAY } from './heatmap-axes';

export interface HeatmapCell extends HeatCell {
  rowEntry: AxisEntry<CrosstabRow>;
  columnEntry: AxisEntry<Block>;
}

interface HeatmapContent extends HeatContent<HeatmapCell> {
  metric: MetricPresenter;
  /** It has weekdays down the side and hours across. */
  isWeek: boolean;
}

/** Other is left out of the scale, since it would make every other column pale. */
export function createHeatmapContent(
  presenter: CrosstabPresenter,
  rows: readonly CrosstabRow[],
): HeatmapContent {
  const { widget, result, formatters, listRowNames } = presenter;
  const columnDimension = result.pivot!.dimension;
  const metric = createMetricPresenter(listWidgetMeasures(widget)[0]!, result.metrics[0]!, presenter);
  const rowAxis = createHeatAxis(
    result.dimensions[0]!,
    rows.map((row) => ({
      source: row,
      label: row.labels[0] ?? null,
      shortName: listRowNames(row, 'short')[0]!,
      name: listRowNames(row)[0]!,
    })),
    formatters,
  );
  const columnAxis = createHeatAxis(
    columnDimension,
    presenter.blocks.flatMap((block) =>
      block.header ? { ...block, source: block, label: block.header.other ? null : block.header.label } : [],
    ),
    formatters,
  );

  const cells = rowAxis.entries.flatMap((rowEntry, row) =>
    columnAxis.entries.map((columnEntry, column): HeatmapCell => {
      const value = (rowEntry.source && columnEntry.source?.getCell(rowEntry.source).values[0]) ?? null;
      const text = formatters.formatCompact(value, metric.format);
      return {
        row,
        column,
        rowEntry,
        columnEntry,
        text,
        isPartial: rowEntry.source?.partial ?? columnEntry.source?.header?.partial,
        value: columnEntry.source?.header?.other ? null : value,
      };
    }),
  );
  const hasOrderedColumns = columnDimension.type !== 'text';
  return {
    metric,
    cells,
    rowLabels: rowAxis.entries.map(({ shortName }) => shortName),
    columnLabels: columnAxis.entries.map(({ shortName }) => shortName),
    ...(hasOrderedColumns && { columnCycleLength: columnAxis.kind === 'hours' ? HOURS_PER_DAY : 1 }),
    isWeek: rowAxis.kind === 'weekdays' && columnAxis.kind === 'hours',
  };
}

/** Whether a value that was merged into Other could exceed `value`. */
function canOtherExceed({ result, blocks }: CrosstabPresenter, value: number): boolean {
  const other = blocks.find(({ header }) => header?.other);
  if (!other) return false;
  const hasNegativeCell = result.rows.some(({ cells = [] }) =>
    cells.some(({ values }) => (values[0] ?? 0) < 0),
  );
  return (
    !result.metrics[0]!.isAdditive ||
    hasNegativeCell ||
    result.rows.some((row) => (other.getCell(row).values[0] ?? 0) >= value)
  );
}

/** Names the highest cell. Null if it is tied, or a cell that the result does not show could be higher. */
export function summarizeHeatmap(presenter: CrosstabPresenter): Sentence | null {
  const { widget, result, t } = presenter;
  const { cells, metric, isWeek } = createHeatmapContent(presenter, result.rows);
  const [highest, second] = sort(
    cells.filter(({ value }) => value !== null),
    ({ value }) => -value!,
  );
  if (!highest || !second || highest.value === second.value) return null;
  if (result.groupCount > result.rows.length || canOtherExceed(presenter, highest.value!)) return null;

  const names = { ns: 'plots', row: highest.rowEntry.name, column: highest.columnEntry.name } as const;
  const isTimeOfWeek = isWeek && highest.rowEntry.label !== null && highest.columnEntry.label !== null;
  const emphasis = t(isTimeOfWeek ? 'heatmap.timeOfWeek' : 'heatmap.cell', names);
  const isCount = widget.aggregation === 'count' && widget.options.metric === undefined;
  return {
    text: t(isTimeOfWeek && isCount ? 'heatmap.busiest' : 'heatmap.highest', {
      ns: 'plots',
      cell: emphasis,
      value: metric.formatShort(highest.value),
    }),
    emphasis,
  };
}
