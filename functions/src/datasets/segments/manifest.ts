import { sum } from 'd3-array';
import { z } from 'zod';

export const FORMAT_VERSION = 2;
/** With the blank, a run's dictionary codes fit 16 bits. */
export const MAX_RUN_ROWS = 65_535;
export const MAX_RUN_BYTES = 64 * 1024 * 1024;
/** The size of rows is this much for each cell, plus the UTF-8 length of each text cell. */
export const CELL_BYTES = 8;

/** Consecutive rows, stored column by column. A run never changes once it is written. */
const runSchema = z.object({
  id: z.string(),
  rowCount: z.int(),
  byteCount: z.int(),
  /** It may hold the values of a field that has since been deleted or given another type. */
  isOutdated: z.boolean().optional(),
  /** Present if format 1 wrote the run, which then has no bounds and no document of its own. */
  format1: z
    .object({ segmentCounts: z.array(z.int()), lineageId: z.string().nullable(), firstPosition: z.int() })
    .optional(),
});
export type Run = z.infer<typeof runSchema>;

/** The rows of one version of a dataset. */
const currentManifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  /** In row order. */
  runs: z.array(runSchema),
  /** Appends and merges keep it. Of two manifests with one lineage, the shorter is the start of the longer. */
  lineageId: z.string().nullable(),
  /** The content digest of the latest load, if its rows are the last ones. */
  latestDigest: z.string().nullable(),
  /** When the latest rows came, in epoch milliseconds, if an edit, backfill or undo followed. Default: `updatedAt`. */
  loadedAt: z.number().nullish(),
});
export type Manifest = z.infer<typeof currentManifestSchema>;

const format1ManifestSchema = currentManifestSchema
  .extend({
    formatVersion: z.literal(1),
    runs: z.array(z.object({ id: z.string(), rowCount: z.int(), segmentCounts: z.array(z.int()) })),
  })
  .transform(({ runs, lineageId, latestDigest }): Manifest => ({
    formatVersion: FORMAT_VERSION,
    lineageId,
    latestDigest,
    runs: runs.map(({ id, rowCount, segmentCounts }, runIndex) => ({
      id,
      rowCount,
      // Text is not counted until a job rewrites the run.
      byteCount: rowCount * segmentCounts.length * CELL_BYTES,
      format1: { segmentCounts, lineageId, firstPosition: countRows(runs.slice(0, runIndex)) },
    })),
  }));

export const manifestSchema = z.union([currentManifestSchema, format1ManifestSchema]);

export const EMPTY_MANIFEST: Manifest = {
  formatVersion: FORMAT_VERSION,
  runs: [],
  lineageId: null,
  latestDigest: null,
};

export function countRows(runs: readonly Pick<Run, 'rowCount'>[]): number {
  return sum(runs, (run) => run.rowCount);
}

export function countBytes(runs: readonly Run[]): number {
  return sum(runs, (run) => run.byteCount);
}

/** Each run with the positions of its rows in the dataset. `endPosition` is exclusive. */
export function locateRuns(runs: readonly Run[]): { run: Run; firstPosition: number; endPosition: number }[] {
  let position = 0;
  return runs.map((run) => ({ run, firstPosition: position, endPosition: (position += run.rowCount) }));
}
