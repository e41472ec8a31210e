import { readCell } from '@server/engine/dictionary';
import { compileFormula } from '@server/engine/formulas/compile-formula';
import { evaluateFormula } from '@server/engine/formulas/evaluate-formula';
import { runSteps } from '@server/engine/steps';

import { createScope } from '../support/run-widget';

export function runFormula(formula, table) {
  return runSteps(
    evaluateFormula(compileFormula(formula, table.fields, createScope(table).calendar.today), table),
  );
}

export function listCells(formula, table) {
  const column = runFormula(formula, table);
  return Array.from({ length: table.rowCount }, (_value, row) => readCell(column, row));
}
