import { getFormulaColumn } from '../formulas/formula-columns';
import { copyToFloat64 } from '../pooled-arrays';
import type { AggregateFunction } from './aggregate-function';
import { createAggregate } from './states/algebraic';
import { scanCounts } from './states/counts';

/** Counts rows or, given an operand, its non-blank values. */
export const COUNT: AggregateFunction = {
  signatures: { '': 'number', number: 'number', text: 'number', date: 'number', datetime: 'number' },
  example: 'where(count(), [amount] > 100)',
  aggregate({ table, selection, grouping }, ...[measure]) {
    const column = measure ? getFormulaColumn(table, measure) : null;
    return createAggregate(scanCounts(selection, grouping, column), null, {
      mergeState: () => null,
      computeValues: (_state, valueCounts) => copyToFloat64(valueCounts),
    });
  },
};
