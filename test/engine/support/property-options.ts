/** PROPERTY_RUNS sets the number of datasets for each property, and PROPERTY_SEED selects other ones. */
export const RUN_OPTIONS = {
  numRuns: Number(process.env.PROPERTY_RUNS ?? 30),
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  // Shrinking would take thousands of DuckDB queries, and the error already names the failing query.
  endOnFailure: true,
};

export const TEST_OPTIONS = { timeout: 10_000 * RUN_OPTIONS.numRuns };
