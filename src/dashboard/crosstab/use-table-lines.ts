import { isEqual } from 'ohash';
import { useState } from 'react';

import type { QueryRequest } from '@core/api/queries';
import { type CrosstabResult, type CrosstabRow, isCrosstabResult } from '@core/queries/crosstab';
import { getGroupKey } from '@core/queries/group-key';

import type { CachedReadState } from '@/hooks/use-cached-read';
import { useDatasetQueries } from '@/hooks/use-dataset-query';

import type { WidgetSnapshot } from '../widget-actions';
import { getWidgetDatasetQuery, getWidgetQuery } from '../widget-query';

export interface RowLine {
  kind: 'row';
  key: string;
  row: CrosstabRow;
  /** For an outer group that has inner ones. */
  disclosure?: { isExpanded: boolean; onToggle: () => void };
}

/** Follows the inner groups of an outer group that has more of them. */
export interface PagingLine {
  kind: 'paging';
  key: string;
  childCount: number;
  /** The page that is shown. Absent while only the first few groups are. */
  pageIndex?: number;
  /** The request for a page, once the reader has asked for one. */
  read?: Pick<CachedReadState<unknown>, 'status' | 'error' | 'retry'>;
  onPageChange: (pageIndex: number) => void;
}

export type TableLine = RowLine | PagingLine;

/** The request for the first page of the table on screen. */
export function getCrosstabRequest({
  widget,
  filters,
  grain,
  result,
}: WidgetSnapshot<CrosstabResult>): QueryRequest<'widget'> {
  return {
    ...getWidgetQuery(widget, filters, { grain, comparison: result.comparisonChoice }),
    groupSort: result.order,
  };
}

function getParentKey({ labels }: CrosstabRow): string {
  return getGroupKey({ label: labels[0] ?? null });
}

export function toRowLine(row: CrosstabRow): RowLine {
  return { kind: 'row', key: JSON.stringify(row.labels), row };
}

/** `outerRows` with the inner groups of those that the reader has expanded. */
export function useTableLines(
  snapshot: WidgetSnapshot<CrosstabResult>,
  outerRows: readonly CrosstabRow[],
): TableLine[] {
  const { widget, filters, result } = snapshot;
  // By the key of each expanded group: the page asked for, or null for the groups that came with the result.
  const [pageIndexes, setPageIndexes] = useState<Record<string, number | null | undefined>>({});
  const pagedKeys = outerRows.map(getParentKey).filter((key) => typeof pageIndexes[key] === 'number');
  const reads = useDatasetQueries<'widget'>(
    pagedKeys.map((parentKey) => ({
      ...getWidgetDatasetQuery(widget, filters),
      request: { ...getCrosstabRequest(snapshot), parentKey, pageIndex: pageIndexes[parentKey] ?? 0 },
    })),
  );

  return outerRows.flatMap((parent): TableLine[] => {
    const { childCount } = parent;
    if (!childCount) return [toRowLine(parent)];
    const key = getParentKey(parent);
    const setPageIndex = (pageIndex: number | null | undefined) =>
      setPageIndexes({ ...pageIndexes, [key]: pageIndex });
    const isExpanded = pageIndexes[key] !== undefined;
    const parentLine = {
      ...toRowLine(parent),
      disclosure: { isExpanded, onToggle: () => setPageIndex(isExpanded ? undefined : null) },
    };
    if (!isExpanded) return [parentLine];

    const read = reads[pagedKeys.indexOf(key)];
    // A cached page of other data would not add up to its subtotal.
    const page =
      read?.data?.datasetVersion === result.datasetVersion &&
      isEqual(read.data.lookupVersions, result.lookupVersions) &&
      isCrosstabResult(read.data)
        ? read.data
        : undefined;
    const children =
      page?.rows ?? result.rows.filter((row) => row.labels.length > 1 && getParentKey(row) === key);
    const lines = [parentLine, ...children.map(toRowLine)];
    if (children.length >= childCount) return lines;
    return [
      ...lines,
      { kind: 'paging', key, childCount, pageIndex: page?.pageIndex, read, onPageChange: setPageIndex },
    ];
  });
}
