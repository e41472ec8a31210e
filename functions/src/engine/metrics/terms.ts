import type { Field } from '@core/datasets/fields';
import type { MetricTarget } from '@core/metrics/targets';
import { type AggregateName, AGGREGATION_TRAITS } from '@core/queries/aggregations';

import type { Aggregate } from '../aggregate';
import type { GroupedRows } from '../aggregations/aggregate-function';
import { AGGREGATE_FUNCTIONS } from '../aggregations/registry';
import type { Formula } from '../formulas/compile-formula';
import { getNumberColumn } from '../formulas/formula-columns';
import { filterRows, type Selection } from '../selection';
import type { Table } from '../table';
import { aggregateClosing, type Closing } from './closing';

/** Which of a group's rows a term reads. */
export type Restriction = { kind: 'where'; condition: Formula } | Closing;

/** One aggregate in a metric, such as `sum([amount])`, with the `where` and `closing` calls around it. */
export interface RowTerm {
  name: AggregateName;
  /** The first, if there is one, is the measure. */
  operands: Formula[];
  /** Outermost first. */
  restrictions: Restriction[];
}

/** A `target` call that is aggregated from a budget, with the `where` calls around it. */
export interface TargetTerm {
  name: 'target';
  target: MetricTarget;
  restrictions: Restriction[];
  /** A group without a budget gets 0 and not the blank, so that the groups add up. */
  isAdditive?: boolean;
}

export type Term = RowTerm | TargetTerm;

/** The fields of the term's own dataset that it reads. */
export function listTermFields(term: Term): Field[] {
  const fields = term.name === 'target' ? [] : term.operands.flatMap(({ inputs }) => inputs);
  for (const restriction of term.restrictions) {
    if (restriction.kind === 'where') fields.push(...restriction.condition.inputs);
    else fields.push(restriction.dateField);
  }
  return fields;
}

/** The decimal places of the values that a term aggregates; 0 if it only counts them. */
export function getMeasurePlaces(table: Table, { name, operands: [measure] }: RowTerm): number {
  if (!measure || AGGREGATION_TRAITS[name].precision === 'integer') return 0;
  return getNumberColumn(table, measure).decimalPlaces;
}

/** The most decimal places that a term's value can have, which may be infinite. */
export function getTermPlaces(table: Table, term: RowTerm): number {
  return AGGREGATION_TRAITS[term.name].precision === 'unbounded' ? Infinity : getMeasurePlaces(table, term);
}

export function applyCondition(table: Table, selection: Selection, condition: Formula): Selection {
  return filterRows(selection, getNumberColumn(table, condition), {
    op: 'in',
    values: [1],
    isExcluded: false,
  });
}

export function aggregateTerm(rows: GroupedRows, term: RowTerm): Aggregate {
  const [restriction] = term.restrictions;
  if (!restriction) return AGGREGATE_FUNCTIONS[term.name].aggregate(rows, ...term.operands);

  const innerTerm = { ...term, restrictions: term.restrictions.slice(1) };
  if (restriction.kind === 'closing') {
    return aggregateClosing(rows, restriction, (grouping) => aggregateTerm({ ...rows, grouping }, innerTerm));
  }
  const selection = applyCondition(rows.table, rows.selection, restriction.condition);
  return aggregateTerm({ ...rows, selection }, innerTerm);
}
