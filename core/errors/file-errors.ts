import type { ErrorTable } from './error-table';

export const FILE_ERRORS = {} satisfies ErrorTable;
