import { z } from 'zod';

export const FORMAT_VERSION = 1;

/** Consecutive rows, stored column by column. A run never changes once it is written. */
const runSchema = z.object({
  id: z.string(),
  rowCount: z.int(),
  /** By column index: the number of segment documents that hold the column. */
  segmentCounts: z.array(z.int()),
});
export type Run = z.infer<typeof runSchema>;

/** The rows of one version of a dataset. */
export const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  /** In row order. */
  runs: z.array(runSchema),
  /** Shared by the loads that these rows come from. A replacement starts a new lineage. */
  lineageId: z.string().nullable(),
  /** The content digest of the latest of those loads. */
  latestDigest: z.string().nullable(),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const EMPTY_MANIFEST: Manifest = {
  formatVersion: FORMAT_VERSION,
  runs: [],
  lineageId: null,
  latestDigest: null,
};

export function countRows(runs: readonly Run[]): number {
  return runs.reduce((rowCount, run) => rowCount + run.rowCount, 0);
}
