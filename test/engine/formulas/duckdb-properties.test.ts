import { formatIsoDateTime, parseIsoDateTime } from '@core/time/date-time';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';

import { createDatasetArbitrary, loadInParts } from '../support/arbitraries';
import { createOracle } from '../support/duckdb-oracle';
import { createTable } from '../support/run-widget';
import { listCells } from './run-formula';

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
    expect(listCells(formula, loadInParts(dataset))).toEqual(expected.map(({ value }) => roundValue(value)));
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});

const anyTime = fc.option(
  fc
    .integer({ min: parseIsoDateTime('1968-01-01'), max: parseIsoDateTime('2030-01-01') })
    .map(formatIsoDateTime),
);
const anyText = fc.option(fc.constantFrom('North', 'north', 'São Paulo', 'a-b-c', '😀-x', '$&'));
const anyRows = fc.array(fc.tuple(anyTime, anyTime, anyText, anyText), { minLength: 1, maxLength: 12 });

const storedTexts = fc.oneof(combine('[a]', "coalesce(a, '')"), combine('[b]', "coalesce(b, '')"));
const storedTimes = fc.oneof(combine('[opened]', 'opened'), combine('[closed]', 'closed'));
const times = fc.oneof(
  storedTimes,
  combine('$0 - 1.25', '$0 - INTERVAL 30 HOUR', storedTimes),
  combine('first($0, $1)', 'min($0) OVER (PARTITION BY $1)', storedTimes, storedTexts),
  combine('last($0, lower($1))', 'max($0) OVER (PARTITION BY lower($1))', storedTimes, storedTexts),
  combine('last($0, weekday($1))', 'max($0) OVER (PARTITION BY isodow($1))', storedTimes, storedTimes),
);
const texts = fc.oneof(
  storedTexts,
  combineAlike(
    ['upper($0)', 'lower($0)', 'left($0, 1)', 'right($0, 3)', "replace($0, '-', $1)", "concat($0, '/', $1)"],
    storedTexts,
    storedTexts,
  ),
  combine('mid($0, 2, 2)', 'substring($0, 2, 2)', storedTexts),
  combine('split($0, "-", 2)', "split_part($0, '-', 2)", storedTexts),
  combine('weekdayname($0)', "coalesce(dayname($0), '')", times),
  combine('monthname($0) & year($0)', 'concat(monthname($0), year($0))', times),
);
const timeAndTextFormulas = fc.oneof(
  times,
  texts,
  combineAlike(['year($0)', 'quarter($0)', 'month($0)', 'day($0)', 'hour($0)', 'minute($0)'], times),
  combine('weekday($0)', 'isodow($0)', times),
  ...['month', 'quarter', 'year'].map((unit) =>
    combine(`startof${unit}($0)`, `date_trunc('${unit}', $0)::DATE`, times),
  ),
  combine('days($0, $1)', '$1::DATE - $0::DATE', times, times),
  combine('months($0, $1)', "date_diff('month', $0::DATE, $1::DATE)", times, times),
  combine('round(hours($0, $1) * 3600)', '(epoch($1) - epoch($0))::BIGINT', times, times),
  combine('$0 < $1', '($0 < $1)::INT', times, times),
  combine('len($0)', 'length($0)', texts),
  combine('contains($0, $1)', 'contains(lower($0), lower($1))::INT', texts, texts),
  combine('startswith($0, $1)', 'starts_with(lower($0), lower($1))::INT', texts, texts),
  combine('endswith($0, $1)', 'ends_with(lower($0), lower($1))::INT', texts, texts),
);

function toSqlRow(cells, index) {
  const [opened, closed, a, b] = cells.map((cell) => (cell === null ? 'NULL' : `'${cell}'`));
  return `(${index}, ${opened}::TIMESTAMP, ${closed}::TIMESTAMP, ${a}::TEXT, ${b}::TEXT)`;
}

test('date, time and text functions give the values that DuckDB computes', async () => {
  const oracle = await createOracle();
  onTestFinished(() => oracle.close());
  const property = fc.asyncProperty(anyRows, timeAndTextFormulas, async (rows, { formula, sql }) => {
    const expected = await oracle.queryRows(
      `SELECT nullif(${sql}::TEXT, '') AS value
       FROM (VALUES ${rows.map(toSqlRow).join()}) AS tickets(id, opened, closed, a, b) ORDER BY id`,
    );
    const table = createTable({ opened: 'datetime', closed: 'datetime', a: 'text', b: 'text' }, rows);
    expect(listCells(formula, table).map((cell) => cell?.toString() ?? null)).toEqual(
      expected.map(({ value }) => value),
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
