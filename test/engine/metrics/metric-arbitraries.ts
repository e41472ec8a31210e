// A generated metric is `{formula, toSql}`. `toSql(rows)` is a scalar subquery over the relation `rows`, so the
// expected value of a group is computed from its rows alone.
import fc from 'fast-check';

/** Each is `[formula, sql]`. */
const SIZES = [
  ['[size]', 'size'],
  ['[size] * 0.3 + 1', 'size * 0.3 + 1'],
  ['days("2024-01-01", [day])', "day - DATE '2024-01-01'"],
];
const AMOUNTS = [
  ['[amount]', 'amount'],
  ['if([size] > 0, [amount], 0)', 'CASE WHEN size > 0 THEN amount WHEN size <= 0 THEN 0 END'],
];
const LABELS = [
  ['[category]', 'category'],
  ['[day]', 'day'],
];
const CONDITIONS = [
  ['[size] > 1', 'size > 1'],
  ['[segment] <> "A"', "segment IS DISTINCT FROM 'a'"],
  ['[day] <= "2024-03-08" or isblank([amount])', "day <= '2024-03-08' OR amount IS NULL"],
];

/** `measures` lists what makes a row count as data for `closing`. */
function createTerm(formula, sql, measure) {
  return { formula, measures: [measure], toSql: (rows) => `(SELECT (${sql})::VARCHAR::DOUBLE FROM ${rows})` };
}

function createTerms(names, operands) {
  return fc
    .tuple(fc.constantFrom(...names), fc.constantFrom(...operands))
    .map(([name, [formula, sql]]) =>
      createTerm(
        `${name}(${formula})`,
        name === 'distinct' ? `count(DISTINCT ${sql})` : `${name}(${sql})`,
        sql,
      ),
    );
}

const percentiles = fc
  .tuple(fc.constantFrom(...SIZES), fc.constantFrom(0, 0.25, 0.5, 0.9, 0.999, 1))
  .map(([[formula, sql], fraction]) =>
    createTerm(
      fraction === 0.5 ? `median(${formula})` : `percentile(${formula}, ${fraction})`,
      `quantile_cont((${sql})::DOUBLE, ${fraction})`,
      sql,
    ),
  );

function applyWhere([metric, [formula, sql]]) {
  return {
    ...metric,
    formula: `where(${metric.formula}, ${formula})`,
    toSql: (rows) => metric.toSql(`(FROM ${rows} WHERE ${sql})`),
  };
}

function applyClosing(metric) {
  const hasData = metric.measures.map((measure) => `(${measure}) IS NOT NULL`).join(' OR ');
  return {
    ...metric,
    formula: `closing(${metric.formula})`,
    toSql: (rows) => metric.toSql(`(FROM ${rows} QUALIFY day = max(if(${hasData}, day, NULL)) OVER ())`),
  };
}

function addConditions(metrics) {
  return fc.oneof(metrics, fc.tuple(metrics, fc.constantFrom(...CONDITIONS)).map(applyWhere));
}

function combineMetrics(operator, leftMetrics, rightMetrics, combineSql) {
  return fc.tuple(leftMetrics, rightMetrics).map(([left, right]) => ({
    formula: `(${left.formula} ${operator} ${right.formula})`,
    measures: [...left.measures, ...right.measures],
    toSql: (rows) => `(${combineSql(left.toSql(rows), right.toSql(rows))})`,
  }));
}

// DuckDB subtracts in doubles here, so differences leave out the amounts, which may be huge.
const totals = addConditions(
  fc.oneof(fc.constant(createTerm('count()', 'count(*)', '1')), createTerms(['sum', 'count'], SIZES)),
);
const terms = addConditions(
  fc.oneof(
    createTerms(['sum', 'avg', 'min', 'max'], [...SIZES, ...AMOUNTS]),
    createTerms(['count', 'distinct'], [...SIZES, ...LABELS]),
    percentiles,
  ),
);
const formulas = fc.oneof(
  totals,
  terms,
  combineMetrics('-', totals, totals, (left, right) => `list_sum([${left}, -${right}])`),
  combineMetrics('*', terms, totals, (left, right) => `${left} * ${right}`),
  combineMetrics('/', terms, totals, (left, right) => `${left} / nullif(${right}, 0)`),
);

export const anyMetric = addConditions(fc.oneof(formulas, formulas, formulas.map(applyClosing)));
