import {
  MIN_FIT_POINTS,
  type ScatterBin,
  type ScatterPoint,
  type ScatterResult,
} from '@core/queries/scatter';
import { listWidgetMeasures } from '@core/widgets/widget-measures';
import type { WidgetDefinition } from '@core/widgets/widgets';
import type { Sentence } from '@core/wording/sentence';

import { truncateText } from '@core/common/truncate-text';

import { createLabelFilter, createValueFilter } from '@/utils/group-filters';

import { createMetricPresenter, type MetricPresenter } from '@core/wording/metric-presenter';
import { formatCategoryLabel, type Wording } from '@core/wording/value-presenter';
import { removeCellResidue } from '../../charts/chart-export';
import type { ChartTableContent } from '../../charts/chart-table';
import { formatTicks } from '../../charts/value-axis';
import type { MarkSelection } from '../../hooks/use-mark-actions';

const STRONG_CORRELATION = 0.7;
const MAX_NAME_LENGTH = 30;

/** Words and formats one scatter, so that its plot, tooltips, table and file agree. */
export function createScatterPresenter(widget: WidgetDefinition, result: ScatterResult, wording: Wording) {
  const { t, formatters } = wording;
  const { points, bins, fit, outlierCount, groupCount, omittedCount } = result;
  const [dimension] = result.dimensions;
  const [yEntry, xEntry] = listWidgetMeasures(widget);
  const addTicks = (metric: MetricPresenter) => ({
    ...metric,
    formatTicks: (values: number[]) => formatTicks(values, metric.format, formatters),
  });
  const x = addTicks(createMetricPresenter(xEntry!, result.metrics[0], wording));
  const y = addTicks(createMetricPresenter(yEntry!, result.metrics[1], wording));

  function getName(point: ScatterPoint): string {
    return dimension.grain && point.label
      ? formatters.formatPeriod(point.label, dimension.grain, 'long')
      : formatCategoryLabel(point, dimension, t, formatters);
  }

  function describeRelation(): string {
    if (!fit) return groupCount < MIN_FIT_POINTS ? '' : t('scatter.noRelation', { ns: 'plots' });
    const strength = Math.abs(fit.correlation) >= STRONG_CORRELATION ? 'strong' : 'weak';
    return t(`scatter.${fit.slope > 0 ? 'rises' : 'falls'}.${strength}`, {
      ns: 'plots',
      x: x.name,
      y: y.name,
    });
  }

  function summarize(): Sentence | null {
    const emphasis = points
      .slice(0, outlierCount)
      .map((point) => truncateText(getName(point), MAX_NAME_LENGTH))
      .join(', ');
    const text = [
      describeRelation(),
      emphasis && t('scatter.outliers', { ns: 'plots', count: outlierCount, names: emphasis }),
    ]
      .filter(Boolean)
      .join(' ');
    return text ? { text, emphasis } : null;
  }

  const formatRange = ({ formatShort }: MetricPresenter, [from, to]: [number, number]) =>
    `${formatShort(from)} – ${formatShort(to)}`;
  const getBinName = (bin: ScatterBin) => t('scatter.bin', { ns: 'plots', count: bin.groupCount });

  /** One filter can list any values or days, but no longer or shorter periods. */
  function selectBin({ labels }: ScatterBin): MarkSelection {
    if (!labels || (dimension.grain ?? 'day') !== 'day')
      return { hasRows: true, drillFilters: [], furtherFilters: null };
    return {
      hasRows: true,
      drillFilters: [
        createValueFilter(
          dimension,
          labels.map((label) => ({ label })),
        ),
      ],
    };
  }

  /** A bin is one row, at its centre. With `isExport`, periods stay ISO dates. */
  function getTable(isExport = false): ChartTableContent {
    const hasBins = bins.length > 0;
    const getCenter = ([from, to]: [number, number]) => (from + to) / 2;
    const rows = [
      ...points.map((point) => [
        isExport && dimension.grain ? point.label : getName(point),
        point.y,
        point.x,
        ...(hasBins ? [1] : []),
      ]),
      ...bins.map((bin) => [getBinName(bin), getCenter(bin.y), getCenter(bin.x), bin.groupCount]),
    ];
    return {
      columns: [
        { name: dimension.name, type: isExport && dimension.grain ? 'date' : 'text' },
        y.column,
        x.column,
        ...(hasBins ? [{ name: t('scatter.points', { ns: 'plots' }), type: 'number' as const }] : []),
      ],
      rows: rows.map((row) => row.map(removeCellResidue)),
    };
  }

  return {
    x,
    y,
    getName,
    getTable,
    sentence: summarize(),
    notes: [
      t(bins.length > 0 ? 'scatter.binned' : 'scatter.perGroup', {
        ns: 'plots',
        dimension: dimension.name,
        groupCount,
      }),
      omittedCount > 0 && t('scatter.omitted', { ns: 'plots', omittedCount }),
    ],
    describePoint: (point: ScatterPoint) => ({
      title: `${y.name}, ${getName(point)}`,
      valueText: y.formatExact(point.y),
      rows: [
        { label: x.name, valueText: x.formatExact(point.x) },
        { label: t('measures.rows'), valueText: formatters.formatCount(point.rowCount) },
      ],
    }),
    selectPoint: (point: ScatterPoint): MarkSelection => ({
      hasRows: true,
      drillFilters: [createLabelFilter(dimension, point, [])],
    }),
    selectBin,
    describeBin: (bin: ScatterBin) => ({
      title: `${y.name}, ${t('scatter.pointCount', { ns: 'plots', groupCount: bin.groupCount })}`,
      valueText: formatRange(y, bin.y),
      rows: [{ label: x.name, valueText: formatRange(x, bin.x) }],
    }),
  };
}
