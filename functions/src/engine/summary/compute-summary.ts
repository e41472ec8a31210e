import { ROWS_PER_PAGE } from '@core/common/limits';
import type { Query } from '@core/queries/query';
import type { ResultHeader, SummaryResult, SummaryRow } from '@core/queries/results';

import { aggregateRows, computeTotal, toResultValue } from '../aggregate';
import { decodeLabel } from '../dictionary';
import { filterCounted, listAllRows } from '../kernels/filter-rows';
import { sortRange } from '../kernels/sort-range';
import { describeMetric, type Metric } from '../metrics/metric';
import type { Selection } from '../selection';
import type { Steps } from '../steps';
import type { Column, Table } from '../table';
import { clampPageIndex } from '../table-page';
import { countShownRows, describeTargets } from '../targets/target-notes';
import { createGroupComparator } from './group-order';
import { computeLevelValues, type Level, nestColumns } from './levels';

export type SummaryData = Omit<SummaryResult, keyof ResultHeader>;

interface SummaryInput extends Pick<Query<'summary'>, 'order' | 'pageIndex' | 'includeSubtotals'> {
  /** One for each dimension. */
  columns: Column[];
  metrics: Metric[];
}

/** A row without values for each group of `levels[index]` that holds any of `pageGroups`, by that group. */
function createLevelRows(levels: Level[], index: number, pageGroups: Int32Array): Map<number, SummaryRow> {
  const rows = new Map<number, SummaryRow>();
  for (const group of pageGroups) {
    const labels = levels
      .slice(0, index + 1)
      .map(({ column, groups, valueCodes }) => decodeLabel(column, valueCodes[groups.codes[group]!]!));
    rows.set(levels[index]!.groups.codes[group]!, { labels, values: [] });
  }
  return rows;
}

/** One page of all groups that have rows. Totals and subtotals cover the groups of every page. */
export function* computeSummary(table: Table, selection: Selection, input: SummaryInput): Steps<SummaryData> {
  const { columns, metrics, order, includeSubtotals } = input;
  const { byRow, levels } = nestColumns(columns, table.rowCount);
  const aggregateMetric = (metric: Metric) => aggregateRows(table, selection, byRow, metric);
  const targetNotes = describeTargets({ table, selection, grouping: byRow });
  const descriptions = { metrics: metrics.map(describeMetric), ...(targetNotes && { targetNotes }) };
  const totals: SummaryData['totals'] = [];
  if (levels.length === 0) {
    for (const metric of metrics) {
      yield;
      totals.push(computeTotal(aggregateMetric(metric)));
    }
    const rows = [{ labels: [], values: totals }];
    return {
      rows,
      ...(includeSubtotals && { subtotals: [] }),
      totals,
      groupCount: 1,
      pageIndex: 0,
      ...descriptions,
    };
  }

  const rowCounts = countShownRows({ table, selection, grouping: byRow });
  const groups = filterCounted(listAllRows(byRow.groupCount), rowCounts);
  const sortMetric = metrics[order?.by === 'metric' ? order.index : 0];
  const sortAggregate = sortMetric && aggregateMetric(sortMetric);
  yield;
  const compareGroups = createGroupComparator(levels, order, sortAggregate);
  const pageIndex = clampPageIndex(input.pageIndex, groups.length, ROWS_PER_PAGE);
  const start = pageIndex * ROWS_PER_PAGE;
  const pageGroups = sortRange(groups, compareGroups, start, start + ROWS_PER_PAGE);

  const shownLevels = levels
    .map((level, index) => ({ level, rows: createLevelRows(levels, index, pageGroups) }))
    .slice(includeSubtotals ? 0 : -1);
  // One metric at a time, so that the states of the others can be freed.
  for (const metric of metrics) {
    yield;
    const aggregate = (metric === sortMetric && sortAggregate) || aggregateMetric(metric);
    totals.push(computeTotal(aggregate));
    for (const { level, rows } of shownLevels) {
      yield;
      const values = computeLevelValues(aggregate, levels, level);
      for (const [group, row] of rows) row.values.push(toResultValue(values[group]!));
    }
  }

  const rowLists = shownLevels.map(({ rows }) => [...rows.values()]);
  return {
    rows: rowLists.at(-1)!,
    ...(includeSubtotals && { subtotals: rowLists.slice(0, -1).flat() }),
    totals,
    groupCount: groups.length,
    pageIndex,
    ...descriptions,
  };
}
