import type { Field } from '@core/datasets/fields';
import { type AggregateName, AGGREGATION_TRAITS } from '@core/queries/aggregations';

import type { Aggregate } from '../aggregate';
import type { GroupedRows } from '../aggregations/aggregate-function';
import { AGGREGATE_FUNCTIONS } from '../aggregations/registry';
import type { Formula } from '../formulas/compile-formula';
import { getNumberColumn } from '../formulas/formula-columns';
import { filterRows } from '../selection';
import type { Table } from '../table';
import { aggregateClosing, type Closing } from './closing';

/** Which of a group's rows a term reads. */
export type Restriction = { kind: 'where'; condition: Formula } | Closing;

/** One aggregate in a metric, such as `sum([amount])`, with the `where` and `closing` calls around it. */
export interface Term {
  name: AggregateName;
  /** The first, if there is one, is the measure. */
  operands: Formula[];
  /** Outermost first. */
  restrictions: Restriction[];
}

export function listTermFields({ operands, restrictions }: Term): Field[] {
  const fields: Field[] = [];
  for (const operand of operands) fields.push(...operand.inputs);
  for (const restriction of restrictions) {
    if (restriction.kind === 'where') fields.push(...restriction.condition.inputs);
    else fields.push(restriction.dateField);
  }
  return fields;
}

/** The decimal places of the values that a term aggregates; 0 if it only counts them. */
export function getMeasurePlaces(table: Table, { name, operands: [measure] }: Term): number {
  if (!measure || AGGREGATION_TRAITS[name].precision === 'integer') return 0;
  return getNumberColumn(table, measure).decimalPlaces;
}

/** The most decimal places that a term's value can have, which may be infinite. */
export function getTermPlaces(table: Table, term: Term): number {
  return AGGREGATION_TRAITS[term.name].precision === 'unbounded' ? Infinity : getMeasurePlaces(table, term);
}

export function aggregateTerm(rows: GroupedRows, term: Term): Aggregate {
  const [restriction] = term.restrictions;
  if (!restriction) return AGGREGATE_FUNCTIONS[term.name].aggregate(rows, ...term.operands);

  const innerTerm = { ...term, restrictions: term.restrictions.slice(1) };
  if (restriction.kind === 'closing') {
    return aggregateClosing(rows, restriction, (grouping) => aggregateTerm({ ...rows, grouping }, innerTerm));
  }
  const outcomes = getNumberColumn(rows.table, restriction.condition);
  const selection = filterRows(rows.selection, outcomes, { op: 'in', values: [1], isExcluded: false });
  return aggregateTerm({ ...rows, selection }, innerTerm);
}
