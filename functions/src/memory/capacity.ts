import { MAX_ROWS_PER_DATASET, MEBIBYTE } from '@core/common/limits';
import { z } from 'zod';

const MAX_CONFIGURABLE_ROWS = 5_000_000;

const settingsSchema = z.object({
  MAX_DATASET_ROWS: z.coerce.number().int().min(1).max(MAX_CONFIGURABLE_ROWS).default(MAX_ROWS_PER_DATASET),
});

/** The limits that follow from a deployment's `MAX_DATASET_ROWS`. */
export interface Capacity {
  maxDatasetRows: number;
  maxDatasetBytes: number;
  /** The sum over a workspace's datasets, archived ones included. */
  maxWorkspaceBytes: number;
  /** The budget that all caches of one instance share. */
  cacheBytes: number;
  /** What one call may keep of its selections and their states. */
  scanCacheBytes: number;
  /** The buffer into which all calls gather their selected rows. */
  gatherBytes: number;
  /** The memory that the columns which one query filters, groups, sorts or aggregates may take. */
  maxQueryBytes: number;
}

export const GIBIBYTE = 1024 * MEBIBYTE;
const STANDARD_LIMITS = {
  maxDatasetBytes: GIBIBYTE / 2,
  maxWorkspaceBytes: 10 * GIBIBYTE,
  // The allocator keeps the memory of evicted arrays, which text cannot reuse, so this and `maxQueryBytes` add up.
  cacheBytes: 256 * MEBIBYTE,
  scanCacheBytes: 12 * MEBIBYTE,
  gatherBytes: 12 * MEBIBYTE,
  maxQueryBytes: 400 * MEBIBYTE,
};
const RAISED_LIMITS = {
  maxDatasetBytes: 2 * GIBIBYTE,
  maxWorkspaceBytes: 40 * GIBIBYTE,
  cacheBytes: 1.5 * GIBIBYTE,
  scanCacheBytes: 80 * MEBIBYTE,
  gatherBytes: 128 * MEBIBYTE,
  maxQueryBytes: 1.5 * GIBIBYTE,
};

let cachedCapacity: { setting: string | undefined; capacity: Capacity } | undefined;

/** Reads the environment on each call, because the CLI loads this code without settings to discover it. */
export function getCapacity(): Capacity {
  const setting = process.env.MAX_DATASET_ROWS;
  if (!cachedCapacity || cachedCapacity.setting !== setting) {
    const maxDatasetRows = settingsSchema.parse(process.env).MAX_DATASET_ROWS;
    const limits = maxDatasetRows > MAX_ROWS_PER_DATASET ? RAISED_LIMITS : STANDARD_LIMITS;
    cachedCapacity = { setting, capacity: { maxDatasetRows, ...limits } };
  }
  return cachedCapacity.capacity;
}
