import type { Aggregate } from '../aggregate';
import { getPairs, hasFewPairs } from '../composite-groupings';
import { BLANK_CODE, groupByValue } from '../dictionary';
import { getFormulaColumn } from '../formulas/formula-columns';
import { accumulateRowCounts, mergeCounts } from '../kernels/accumulate';
import { listAllRows } from '../kernels/filter-rows';
import { countRows, countSelectedRows, sortByValue } from '../scans';
import type { Selection } from '../selection';
import type { Grouping } from '../table';
import { getExactColumn } from '../time-columns';
import type { AggregateFunction } from './aggregate-function';
import { scanCounts } from './states/counts';
import { aggregateSortedRows, type GroupReducer } from './states/holistic';

function countCodeChanges(codes: Uint32Array, rows: Int32Array, start: number, end: number): number {
  let changeCount = 0;
  for (let i = start, previousCode = -1; i < end; i++) {
    const code = codes[rows[i]!]!;
    changeCount += +(code !== previousCode);
    previousCode = code;
  }
  return changeCount;
}

function createDistinctCounter({ codes }: Grouping): GroupReducer {
  return (rows, start, end) => countCodeChanges(codes, rows, start, end);
}

/** Repeats do not matter to a distinct count, so the pairs of value and group that occur stand in for the rows. */
function aggregateDistinctPairs(selection: Selection, grouping: Grouping, byValue: Grouping): Aggregate {
  const { byRow, toOuter: pairsByValue, toInner: pairsByGroup } = getPairs(byValue, grouping);
  const pairCounts = countRows(selection, byRow);
  const pairs = listAllRows(pairCounts.length).filter(
    (pair) => pairCounts[pair]! > 0 && pairsByValue.codes[pair] !== BLANK_CODE,
  );
  const counts = {
    rowCounts: mergeCounts(pairCounts, pairsByGroup),
    valueCounts: accumulateRowCounts(pairs, pairsByGroup),
  };
  return aggregateSortedRows(pairs, pairsByGroup, counts, createDistinctCounter(pairsByValue));
}

/** Counts the different non-blank values. */
export const DISTINCT: AggregateFunction = {
  signatures: { number: 'number', text: 'number', date: 'number', datetime: 'number' },
  example: 'distinct([customer])',
  aggregate({ table, selection, grouping }, measure) {
    const column = getExactColumn(getFormulaColumn(table, measure));
    const byValue = groupByValue(column);
    if (hasFewPairs(byValue, grouping, countSelectedRows(selection))) {
      return aggregateDistinctPairs(selection, grouping, byValue);
    }
    const counts = scanCounts(selection, grouping, column);
    return aggregateSortedRows(
      sortByValue(selection, column),
      grouping,
      counts,
      createDistinctCounter(byValue),
    );
  },
};
