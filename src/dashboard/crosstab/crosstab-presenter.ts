import { extent } from 'd3-array';

import type {
  CrosstabCell,
  CrosstabResult,
  CrosstabRow,
  PivotHeader,
  ResultDimension,
} from '@core/queries/crosstab';
import { listWidgetMeasures } from '@core/widgets/widget-measures';
import type { WidgetDefinition } from '@core/widgets/widgets';

import { formatCategoryLabel, type Wording } from '@core/wording/value-presenter';
import { createColumnPresenter } from './column-presenter';

/** The columns under one pivot header, or those of the rows' own values. */
export interface Block {
  /** Absent for the rows' own values. */
  header?: PivotHeader;
  /** Both are empty without a pivot. */
  shortName: string;
  name: string;
  getCell: (row: CrosstabRow) => CrosstabCell;
}

export const PARTIAL_MARK = '*';

/** Words and formats one crosstab, so that its table, tooltips, picture and file agree. */
export function createCrosstabPresenter(widget: WidgetDefinition, result: CrosstabResult, wording: Wording) {
  const { t, formatters } = wording;
  const { pivot, dimensions, rows, total } = result;
  const measures = listWidgetMeasures(widget);
  const totalName = t('total', { ns: 'crosstabs' });

  function formatLabel(dimension: ResultDimension, group: PivotHeader, length: 'short' | 'long'): string {
    const { label, other, partial } = group;
    if (!dimension.grain) return formatCategoryLabel(group, dimension, t, formatters);
    if (other) return t('earlier', { ns: 'crosstabs' });
    if (label === null) return t('noDate');
    const period = formatters.formatPeriod(label, dimension.grain, length);
    if (!partial) return period;
    return length === 'short' ? period + PARTIAL_MARK : t('table.partialLabel', { label: period });
  }

  /** The row's labels, outer first. */
  function listRowNames({ labels, partial }: CrosstabRow, length: 'short' | 'long' = 'long'): string[] {
    if (labels.length === 0) return [totalName];
    return labels.map((label, depth) =>
      formatLabel(
        dimensions[depth]!,
        { label, partial: depth === labels.length - 1 ? partial : undefined },
        length,
      ),
    );
  }

  const headerBlocks = (pivot?.headers ?? []).map((header, index): Block => ({
    header,
    shortName: formatLabel(pivot!.dimension, header, 'short'),
    name:
      formatLabel(pivot!.dimension, header, 'long') +
      (header.other ? ` (${formatters.formatCount(pivot!.otherCount)})` : ''),
    getCell: (row) => row.cells![index]!,
  }));
  const ownName = pivot ? totalName : '';
  const blocks: Block[] = [...headerBlocks, { shortName: ownName, name: ownName, getCell: (row) => row }];

  const columns = result.columns.map(({ metricIndex }, index) => {
    // A variance is as compact as the values that it lies between.
    const peers = extent(
      [...rows, total],
      ({ values, operands }) => operands?.[index]?.base ?? values[index],
    );
    return createColumnPresenter(
      result,
      index,
      measures[metricIndex]!,
      peers.filter((peer) => peer !== undefined),
      wording,
    );
  });

  const [currency, otherCurrency] = new Set(columns.flatMap((column) => column.currency ?? []));

  return {
    ...wording,
    widget,
    result,
    columns,
    blocks,
    /** Present if all amounts of money have the same one. */
    currency: otherCurrency ? undefined : currency,
    listRowNames,
  };
}

export type CrosstabPresenter = ReturnType<typeof createCrosstabPresenter>;

export function listOuterRows({ rows }: CrosstabResult): CrosstabRow[] {
  return rows.filter(({ labels }) => labels.length === 1);
}
