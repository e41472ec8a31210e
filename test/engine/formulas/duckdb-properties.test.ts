import { readCell } from '@server/engine/dictionary';
import { compileFormula } from '@server/engine/formulas/compile-formula';
import { evaluateFormula } from '@server/engine/formulas/evaluate-formula';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';

import { createDatasetArbitrary, loadInParts } from '../support/arbitraries';
import { createOracle } from '../support/duckdb-oracle';

/** Fills `$0`, `$1`, … of a formula and of its SQL counterpart with generated operands. */
function combine(formulaTemplate, sqlTemplate, ...operandArbitraries) {
  return fc.tuple(...operandArbitraries).map((operands) => {
    const fill = (template, dialect) =>
      `(${template.replace(/\$(\d)/g, (_match, index) => operands[index][dialect])})`;
    return { formula: fill(formulaTemplate, 'formula'), sql: fill(sqlTemplate, 'sql') };
  });
}

function combineAlike(templates, ...operandArbitraries) {
  return fc.oneof(...templates.map((template) => combine(template, template, ...operandArbitraries)));
}

const operands = fc.oneof(
  combine('[amount]', 'amount::DECIMAL(19, 3)'),
  combine('[size]', 'size::DECIMAL(19, 3)'),
  combine('days("2026-01-01", [day])', "day - DATE '2026-01-01'"),
  combineAlike(['0', '2', '-0.1']),
);
const sums = fc.oneof(
  operands,
  combineAlike(['$0 + $1', '$0 - $1', 'abs($0)', 'round($0, 1)'], operands, operands),
);
const products = fc.oneof(sums, combineAlike(['$0 * $1 - $2'], sums, operands, operands));
const comparisons = fc.oneof(
  combineAlike(['$0 = $1', '$0 <> $1', '$0 < $1', '$0 <= $1', '$0 > $1', '$0 >= $1'], products, sums),
  combine('isblank($0)', '$0 IS NULL', operands),
  combine('isblank([category])', 'category IS NULL'),
);
const conditions = fc.oneof(
  comparisons,
  combineAlike(['$0 and $1', '$0 or $1', 'not($0)'], comparisons, comparisons),
);
const formulas = fc.oneof(
  products,
  combine('$0 / $1', '$0 / nullif($1, 0)', products, sums),
  combine(
    'if($0, $1, $2)',
    'CASE WHEN $0 THEN $1::DOUBLE WHEN NOT $0 THEN $2::DOUBLE END',
    conditions,
    products,
    sums,
  ),
);

function roundValue(value) {
  return value === null ? null : expect.closeTo(value, 12 - Math.log10(Math.abs(value) + 1));
}

test('formulas give the values that DuckDB computes with decimals', async () => {
  const oracle = await createOracle();
  onTestFinished(() => oracle.close());
  const property = fc.asyncProperty(createDatasetArbitrary(), formulas, async (dataset, { formula, sql }) => {
    await oracle.loadRows(dataset.rows);
    const expected = await oracle.queryRows(`SELECT ${sql}::DOUBLE AS value FROM facts ORDER BY rowid`);
    const table = loadInParts(dataset);
    const column = evaluateFormula(compileFormula(formula, table.fields), table);
    expect(dataset.rows.map((_row, index) => readCell(column, index))).toEqual(
      expected.map(({ value }) => roundValue(value)),
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
