import type { FormulaResult } from '@core/api/analysis';
import type { ParsedQueryRequest } from '@core/api/queries';
import { range } from 'd3-array';

import { compileFormula } from '../../engine/formulas/compile-formula';
import { evaluateFormula } from '../../engine/formulas/evaluate-formula';
import { type Column, getColumn } from '../../engine/table';
import { readRows } from '../../engine/table-page';
import type { QueryContext } from '../query-context';

const PREVIEW_ROW_COUNT = 5;

function takeFirstRows(column: Column, rowCount: number): Column {
  if (column.type === 'number') return { ...column, values: column.values.subarray(0, rowCount) };
  return { ...column, codes: column.codes.subarray(0, rowCount) };
}

export async function queryFormula(
  request: ParsedQueryRequest<'formula'>,
  context: QueryContext,
): Promise<FormulaResult> {
  const { stamp, listFormulaFields, loadTable } = await context.authorizeDataset(request.datasetId);
  const formula = compileFormula(request.formula, listFormulaFields(request.name));
  const fields = formula.inputs;
  const table = await loadTable(fields.map(({ name }) => name));

  const rowCount = Math.min(table.rowCount, PREVIEW_ROW_COUNT);
  const inputs = new Map(
    fields.map((field) => [field.name, takeFirstRows(getColumn(table, field), rowCount)]),
  );
  const columns = [...inputs.values(), evaluateFormula(formula, { rowCount, fields, columns: inputs })];
  return {
    ...stamp,
    type: formula.type,
    table: {
      columns: [...fields, { name: '', type: formula.type }],
      rows: readRows(columns, range(rowCount)),
      pageIndex: 0,
    },
  };
}
