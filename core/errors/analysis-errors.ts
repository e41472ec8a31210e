import type { ErrorTable } from './error-table';

export const ANALYSIS_ERRORS = {} satisfies ErrorTable;
