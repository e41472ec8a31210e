import { max } from 'd3-array';

import { BLANK_CODE } from '../dictionary';
import { getFormulaColumn } from '../formulas/formula-columns';
import { getObjectId } from '../memoize';
import { filterRows, narrowSelection, type Selection } from '../selection';
import { getColumn, type Table } from '../table';
import type { Closing } from './closing';
import { listRowTerms, type Metric } from './metric';
import { applyCondition, type Restriction } from './terms';

function keepClosingDate(table: Table, selection: Selection, closing: Closing): Selection {
  const { codes } = getColumn(table, { name: closing.dateField.name, type: 'date' });
  const lastCode = max(closing.measures, (measure) => {
    const { rows } = measure
      ? filterRows(selection, getFormulaColumn(table, measure), {
          op: 'in',
          values: [null],
          isExcluded: true,
        })
      : selection;
    return max(rows, (row) => codes[row]);
  });
  return narrowSelection(selection, `closing:${getObjectId(closing)}`, (rows) =>
    rows.filter((row) => codes[row] === lastCode && lastCode !== BLANK_CODE),
  );
}

/** The selected rows that `metric` reads: those that pass the `where` and `closing` calls of any of its terms. */
export function selectMetricRows(table: Table, selection: Selection, metric: Metric): Selection {
  const terms = listRowTerms(metric.expression);
  if (terms.length === 0 || terms.some(({ restrictions }) => restrictions.length === 0)) return selection;

  const applyRestriction = (outer: Selection, restriction: Restriction) =>
    restriction.kind === 'where'
      ? applyCondition(table, outer, restriction.condition)
      : keepClosingDate(table, outer, restriction);
  const isRead = new Uint8Array(table.rowCount);
  for (const { restrictions } of terms) {
    for (const row of restrictions.reduce(applyRestriction, selection).rows) isRead[row] = 1;
  }
  return narrowSelection(selection, `metric:${getObjectId(metric)}`, (rows) =>
    rows.filter((row) => isRead[row]),
  );
}
