import type { Field } from '@core/datasets/fields';
import { findBudgetField } from '@core/metrics/budget-fields';

import type { Metric } from '../engine/metrics/metric';
import type { Predicate } from '../engine/predicates';
import type { Table } from '../engine/table';
import { alignTargets, listAlignedFields } from '../engine/targets/align-targets';
import { getTargetKey } from '../engine/targets/budget';
import { createTargetUse } from '../engine/targets/target-use';
import type { DataSource } from './data-source';
import { loadBudgets } from './load-budgets';

interface ChangeInputs {
  table: Table;
  metric: Metric;
  dateField: Field;
  predicates: Predicate[];
  /** The fields that may explain the change. */
  fields: Field[];
}

/** `table` with the targets that the metric reads, and those of `fields` by which all of them can be split. */
export async function alignChangeTargets(source: DataSource, inputs: ChangeInputs) {
  const { table, metric, dateField, predicates } = inputs;
  const { mainDate, calendar } = source;
  const scope = { mainDate, calendar, predicates };
  const createUse = (otherFields: Field[]) =>
    createTargetUse([metric], { dimensions: [dateField], otherFields, mergesValues: true });
  const { targets } = createUse([]);
  const { budgets, stamp } = await loadBudgets(source, {
    targets,
    fields: listAlignedFields(createUse(inputs.fields), scope),
    comparedPredicates: predicates,
  });
  const fields = inputs.fields.filter((field) =>
    targets.every((target) => {
      const budget = budgets.get(getTargetKey(target));
      return budget && findBudgetField(budget, field, mainDate);
    }),
  );
  return { table: alignTargets(table, budgets, createUse(fields), scope), fields, stamp };
}
