import { roundToPlaces } from '../decimals';
import { decodeFixedPoint, mergeFixedPoint } from '../fixed-point';
import { getNumberColumn } from '../formulas/formula-columns';
import { scanSums } from '../scans';
import type { AggregateFunction } from './aggregate-function';
import { clearGroupsWithoutValues, createAggregate } from './states/algebraic';
import { scanCounts } from './states/counts';

export const SUM: AggregateFunction = {
  signatures: { number: 'number', condition: 'number' },
  example: 'sum([price] * [quantity])',
  aggregate({ table, selection, grouping }, measure) {
    const column = getNumberColumn(table, measure);
    const { decimalPlaces } = column;
    return createAggregate(scanCounts(selection, grouping, column), scanSums(selection, grouping, column), {
      mergeState: mergeFixedPoint,
      computeValues(sums, valueCounts) {
        const values = clearGroupsWithoutValues(decodeFixedPoint(sums), valueCounts);
        const hasGuardDigits = sums.places > decimalPlaces;
        return hasGuardDigits ? values.map((value) => roundToPlaces(value, decimalPlaces)) : values;
      },
    });
  },
};
