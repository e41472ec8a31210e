import type { FormulaResult } from '@core/api/analysis';
import type { ParsedQueryRequest } from '@core/api/queries';
import type { CellValue } from '@core/datasets/fields';
import { range } from 'd3-array';

import { compileFormula, type Formula } from '../../engine/formulas/compile-formula';
import { evaluateFormula } from '../../engine/formulas/evaluate-formula';
import { containsCall, parseFormula } from '../../engine/formulas/syntax';
import { WINDOW_FUNCTION_NAMES } from '../../engine/formulas/window-functions';
import type { Steps } from '../../engine/steps';
import { type Column, getColumn, type Table } from '../../engine/table';
import { readRows } from '../../engine/table-page';
import { runInTimeSlices } from '../../platform/time-slices';
import type { QueryContext } from '../query-context';

const PREVIEW_ROW_COUNT = 5;

function takeFirstRows(column: Column, rowCount: number): Column {
  if (column.type === 'number') return { ...column, values: column.values.subarray(0, rowCount) };
  return { ...column, codes: column.codes.subarray(0, rowCount) };
}

/** The formula's inputs and result in the first rows of `table`. */
function* computePreview(table: Table, formula: Formula, needsAllRows: boolean): Steps<CellValue[][]> {
  const rowCount = Math.min(table.rowCount, PREVIEW_ROW_COUNT);
  const columns = new Map(
    formula.inputs.map((field) => [field.name, takeFirstRows(getColumn(table, field), rowCount)]),
  );
  const result = yield* evaluateFormula(formula, needsAllRows ? table : { ...table, rowCount, columns });
  return readRows([...columns.values(), result], range(rowCount));
}

export async function queryFormula(
  request: ParsedQueryRequest<'formula'>,
  context: QueryContext,
): Promise<FormulaResult> {
  const { stamp, calendar, listFormulaFields, withTable } = await context.authorizeDataset(request.datasetId);
  const formula = compileFormula(request.formula, listFormulaFields(request.name), calendar.today);
  const { inputs, type } = formula;
  const needsAllRows = containsCall(parseFormula(request.formula), WINDOW_FUNCTION_NAMES);
  const rows = await withTable(
    inputs.map(({ name }) => name),
    (table) => runInTimeSlices(computePreview(table, formula, needsAllRows)),
  );
  return { ...stamp, type, table: { columns: [...inputs, { name: '', type }], rows, pageIndex: 0 } };
}
