import type { ErrorTable } from './error-table';

export const SIGN_IN_ERRORS = {} satisfies ErrorTable;
