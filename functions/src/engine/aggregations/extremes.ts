import { getNumberColumn } from '../formulas/formula-columns';
import { type Extreme, mergeExtremes } from '../kernels/accumulate';
import { copyToFloat64 } from '../pooled-arrays';
import { scanExtreme } from '../scans';
import type { AggregateFunction } from './aggregate-function';
import { clearGroupsWithoutValues, createAggregate } from './states/algebraic';
import { scanCounts } from './states/counts';

function defineExtreme(extreme: Extreme): AggregateFunction {
  return {
    signatures: { number: 'number', date: 'date', datetime: 'datetime' },
    example: `${extreme}([amount])`,
    aggregate({ table, selection, grouping }, measure) {
      const column = getNumberColumn(table, measure);
      const extremes = scanExtreme(selection, grouping, column, extreme);
      return createAggregate(scanCounts(selection, grouping, column), extremes, {
        mergeState: (values, target) => mergeExtremes(values, target, extreme),
        computeValues: (values, valueCounts) => clearGroupsWithoutValues(copyToFloat64(values), valueCounts),
      });
    },
  };
}

export const MINIMUM = defineExtreme('min');
export const MAXIMUM = defineExtreme('max');
