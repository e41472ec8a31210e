import { divideFixedPoint, mergeFixedPoint } from '../fixed-point';
import { getNumberColumn } from '../formulas/formula-columns';
import { copyToFloat64 } from '../pooled-arrays';
import { scanSums } from '../scans';
import type { AggregateFunction } from './aggregate-function';
import { createAggregate } from './states/algebraic';
import { scanCounts } from './states/counts';

export const AVERAGE: AggregateFunction = {
  signatures: { number: 'number', condition: 'number' },
  example: 'avg([amount])',
  toQuotient: (measure) => [
    ['sum', measure],
    ['count', measure],
  ],
  aggregate({ table, selection, grouping }, measure) {
    const column = getNumberColumn(table, measure);
    return createAggregate(scanCounts(selection, grouping, column), scanSums(selection, grouping, column), {
      mergeState: mergeFixedPoint,
      computeValues: (sums, valueCounts) =>
        divideFixedPoint(sums, { limbs: [copyToFloat64(valueCounts)], places: 0 }),
    });
  },
};
