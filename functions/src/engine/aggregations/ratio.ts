import { divideFixedPoint, mergeFixedPoint } from '../fixed-point';
import { getNumberColumn } from '../formulas/formula-columns';
import { scanSums } from '../scans';
import type { AggregateFunction } from './aggregate-function';
import { clearGroupsWithoutValues, createAggregate } from './states/algebraic';
import { scanCounts } from './states/counts';

/** One sum divided by another, before either is rounded. */
export const RATIO: AggregateFunction = {
  signatures: { 'number,number': 'number' },
  example: 'ratio([profit], [amount])',
  toQuotient: (measure, denominator) => [
    ['sum', measure],
    ['sum', denominator],
  ],
  aggregate({ table, selection, grouping }, measure, denominator) {
    const column = getNumberColumn(table, measure);
    const sums = {
      dividends: scanSums(selection, grouping, column),
      divisors: scanSums(selection, grouping, getNumberColumn(table, denominator)),
    };
    return createAggregate(scanCounts(selection, grouping, column), sums, {
      mergeState: ({ dividends, divisors }, target) => ({
        dividends: mergeFixedPoint(dividends, target),
        divisors: mergeFixedPoint(divisors, target),
      }),
      computeValues: ({ dividends, divisors }, valueCounts) =>
        clearGroupsWithoutValues(divideFixedPoint(dividends, divisors), valueCounts),
    });
  },
};
