import { explainChange } from '@server/engine/change/explain-change';
import { listCandidateFields, pickExplanatoryFields } from '@server/engine/change/explanatory-fields';
import { createScanCache } from '@server/engine/memoize';
import { compileMetric } from '@server/engine/metrics/compile-metric';
import { selectRows } from '@server/engine/selection';
import { runSteps } from '@server/engine/steps';

import { createScope, createWidgetQuery } from '../support/run-widget';

/** Compares the rows whose number field `period` is 1 with those where it is 0. */
export function runChange(table, widget = {}) {
  const scans = createScanCache();
  const field = { name: 'period', type: 'number' };
  const selectPeriod = (period) =>
    selectRows(table, [{ field, op: 'in', values: [period], isExcluded: false }], scans);
  const [formula] = createWidgetQuery({ type: 'kpi', ...widget }).metrics;
  const metric = compileMetric(formula, createScope(table));
  const selections = { previous: selectPeriod(0), current: selectPeriod(1) };
  return runSteps(
    explainChange(
      { table, metric, selections, references: [], history: [], lengthRatio: 1 },
      pickExplanatoryFields(table, listCandidateFields(table.fields, metric)),
    ),
  );
}
