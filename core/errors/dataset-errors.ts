import type { ErrorTable } from './error-table';

export const DATASET_ERRORS = {} satisfies ErrorTable;
