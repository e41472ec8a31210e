import type { FormulaResult } from '@core/api/analysis';
import type { ParsedQueryRequest } from '@core/api/queries';
import type { CellValue } from '@core/datasets/fields';

import { listRowRange, takeRows } from '../../datasets/segments/column-values';
import { compileFormula, type Formula } from '../../engine/formulas/compile-formula';
import { evaluateFormula } from '../../engine/formulas/evaluate-formula';
import { containsCall, parseFormula } from '../../engine/formulas/syntax';
import { WINDOW_FUNCTION_NAMES } from '../../engine/formulas/window-functions';
import type { Steps } from '../../engine/steps';
import { getColumn, type Table } from '../../engine/table';
import { readRows } from '../../engine/table-page';
import { runInTimeSlices } from '../../platform/time-slices';
import type { QueryContext } from '../query-context';

const PREVIEW_ROW_COUNT = 5;

/** The formula's inputs and result in the first rows of `table`. */
function* computePreview(table: Table, formula: Formula, needsAllRows: boolean): Steps<CellValue[][]> {
  const rows = listRowRange(0, Math.min(table.rowCount, PREVIEW_ROW_COUNT));
  const columns = new Map(
    formula.inputs.map((field) => [field.name, takeRows(getColumn(table, field), rows)]),
  );
  const result = yield* evaluateFormula(
    formula,
    needsAllRows ? table : { ...table, rowCount: rows.length, columns },
  );
  return readRows([...columns.values(), result], rows);
}

export async function queryFormula(
  request: ParsedQueryRequest<'formula'>,
  context: QueryContext,
): Promise<FormulaResult> {
  const { stamp, calendar, listFormulaFields, loadTable } = await context.authorizeDataset(request.datasetId);
  const formula = compileFormula(request.formula, listFormulaFields(request.name), calendar.today);
  const { inputs, type } = formula;
  const needsAllRows = containsCall(parseFormula(request.formula), WINDOW_FUNCTION_NAMES);
  const table = await loadTable(inputs.map(({ name }) => name));
  const rows = await runInTimeSlices(computePreview(table, formula, needsAllRows));
  return { ...stamp, type, table: { columns: [...inputs, { name: '', type }], rows, pageIndex: 0 } };
}
