import { runSummary } from '../support/run-widget';

/** Gives every metric, by default the sum of `amount`, a column for each of `calculations`. */
export function runCrosstab(
  table,
  { metrics = ['sum([amount])'], calculations = ['value'], ...query },
  request = {},
) {
  const columns = metrics.flatMap((_formula, metricIndex) =>
    calculations.map((calculation) => ({ metricIndex, calculation })),
  );
  return runSummary(table, { shape: 'crosstab', metrics, columns, ...query }, request);
}

/** Each row as its labels and then its values. */
export function listRows({ rows }) {
  return rows.map(({ labels, values }) => [...labels, ...values]);
}

export function findRow({ rows }, ...labels) {
  return rows.find((row) => JSON.stringify(row.labels) === JSON.stringify(labels));
}
