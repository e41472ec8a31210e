import type { AggregateName } from '@core/queries/aggregations';

import type { Aggregate } from '../aggregate';
import type { Formula } from '../formulas/compile-formula';
import type { Operation } from '../formulas/vectors';
import type { Selection } from '../selection';
import type { Grouping, Table } from '../table';

export interface GroupedRows {
  table: Table;
  selection: Selection;
  /** Its codes are indexed by row. */
  grouping: Grouping;
}

/** The server's half of an aggregation. Its traits are in `AGGREGATION_TRAITS`. */
export interface AggregateFunction extends Pick<Operation, 'signatures' | 'example'> {
  /** A constraint on the operands beyond their types. */
  acceptsOperands?: (...operands: Formula[]) => boolean;
  /** The dividend and the divisor, if the result is a quotient of two other aggregates. */
  toQuotient?: (...operands: Formula[]) => [name: AggregateName, measure: Formula][];
  aggregate: (rows: GroupedRows, ...operands: Formula[]) => Aggregate;
}
