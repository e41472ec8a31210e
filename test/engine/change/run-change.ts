import { explainChange } from '@server/engine/change/explain-change';
import { pickExplanatoryFields } from '@server/engine/change/explanatory-fields';
import { resolveMeasure } from '@server/engine/measure';
import { createScanCache } from '@server/engine/memoize';
import { selectRows } from '@server/engine/selection';

/** Compares the rows whose number field `period` is 1 with those where it is 0. */
export function runChange(table, widget = {}) {
  const scans = createScanCache();
  const field = { name: 'period', type: 'number' };
  const selectPeriod = (period) =>
    selectRows(table, [{ field, op: 'in', values: [period], isExcluded: false }], scans);
  const measure = resolveMeasure(
    { aggregation: 'sum', measure: 'amount', options: {}, ...widget },
    table.fields,
  );
  const selections = { previous: selectPeriod(0), current: selectPeriod(1) };
  return explainChange({ table, measure, selections }, pickExplanatoryFields(table, table.fields));
}
