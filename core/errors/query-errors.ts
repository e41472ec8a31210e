import type { ErrorTable } from './error-table';

export const QUERY_ERRORS = {} satisfies ErrorTable;
